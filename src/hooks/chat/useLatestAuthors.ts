import {useStore} from 'zustand';
import type {Membership} from '../../../domain/teams/models';
import {createLatestAuthorsQuery} from '../../services/queries/chatQueries';
import {createMembersQuery} from '../../services/queries/teamQueries';
import {useSession, useTeam} from '../contexts';
import {useQuerySubscriptions} from '../useQuery';
import {useAnnouncement} from './useAnnouncement';
import {useLatestMessages} from './useLatestMessages';

/** Reads a cached result without starting its listener. */
function useCachedMemberships({key}: {key: string}) {
  return useStore(
    useSession().queryCache,
    entries => entries[key]?.documents as Membership[] | undefined,
  );
}

/**
 * Caches the latest messages, the announcement and their authors for offline reading. It reads only the
 * authors whom the cached member list lacks, because that list is too large to read at each app start.
 */
export function useLatestAuthorsPrefetch(): void {
  const teamId = useTeam().team.id;
  const {documents: messages} = useLatestMessages();
  const {announcement} = useAnnouncement();
  const posts = announcement ? [...messages, announcement] : messages;
  const members = useCachedMemberships(createMembersQuery(teamId));
  const authorIds = [...new Set(posts.map(({authorId}) => authorId))]
    .filter(authorId => !members?.some(({userId}) => userId === authorId))
    .sort();
  useQuerySubscriptions(
    authorIds.length > 0 ? [createLatestAuthorsQuery(teamId, authorIds)] : [],
  );
}

export function usePrefetchedAuthors(): Membership[] | undefined {
  return useCachedMemberships(createLatestAuthorsQuery(useTeam().team.id, []));
}
