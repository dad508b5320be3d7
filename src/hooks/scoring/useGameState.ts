import {createTeamDocumentQuery} from '../../services/firebase/queryDescriptor';
import {useTeam} from '../contexts';
import {useDocument} from '../useQuery';

/** `data` is `null` for a game that nobody has scored. */
export function useGameState(eventId: string | null) {
  const {team} = useTeam();
  return useDocument(
    eventId ? createTeamDocumentQuery(team.id, 'gameStates', eventId) : null,
  );
}
