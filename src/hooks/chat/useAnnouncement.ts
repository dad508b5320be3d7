import type {Announcement} from '../../../domain/chat/models';
import {createAnnouncementQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export function useAnnouncement(): Announcement | null {
  return (
    useQuery(createAnnouncementQuery(useTeam().team.id)).documents[0] ?? null
  );
}
