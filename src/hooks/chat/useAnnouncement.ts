import {createAnnouncementQuery} from '../../services/queries/chatQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

export function useAnnouncement() {
  const {team} = useTeam();
  const {documents, isLoading} = useQuery(
    team.features.chat ? createAnnouncementQuery(team.id) : null,
  );
  return {announcement: documents[0] ?? null, isLoading};
}
