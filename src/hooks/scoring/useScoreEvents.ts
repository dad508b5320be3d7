import {createScoreEventsQuery} from '../../services/queries/scoringQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

/** A game's score events, oldest first, including the undone ones. */
export function useScoreEvents(eventId: string | null) {
  const {team} = useTeam();
  return useQuery(eventId ? createScoreEventsQuery(team.id, eventId) : null);
}
