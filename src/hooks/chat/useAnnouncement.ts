import type {Announcement} from '../../../domain/chat/models';
import {createAnnouncementQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export function useAnnouncement(): Announcement | null {
  const {team} = useTeam();
  const {documents} = useQuery(
    team.features.chat ? createAnnouncementQuery(team.id) : null,
  );
  return documents[0] ?? null;
}
