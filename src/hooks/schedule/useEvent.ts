import {createTeamDocumentQuery} from '../../services/firebase/queryDescriptor';
import {useTeam} from '../contexts';
import {useDocument} from '../useQuery';

export function useEvent(eventId: string | null) {
  const {team} = useTeam();
  return useDocument(
    eventId ? createTeamDocumentQuery(team.id, 'events', eventId) : null,
  );
}
