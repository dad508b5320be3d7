import {createFirstCoachesQuery} from '../../services/queries/teamQueries';
import {useQueries} from '../useQuery';
import {useOwnMemberships} from './useOwnMemberships';

/** The teams that the user is known to be the only coach of, and so cannot leave. */
export function useLastCoachTeamIds(): string[] {
  const coachedTeamIds = useOwnMemberships()
    .documents.filter(({role}) => role === 'coach')
    .map(({teamId}) => teamId);
  const {documents: coaches} = useQueries(
    coachedTeamIds.map(createFirstCoachesQuery),
  );
  return coachedTeamIds.filter(
    teamId => coaches.filter(coach => coach.teamId === teamId).length === 1,
  );
}
