import {createActiveBroadcastsQuery} from '../../services/queries/broadcastQueries';
import {useTeam} from '../contexts';
import {useQuery} from '../useQuery';

/** The team's broadcasts in state `preparing` or `live`. There are none while streaming is turned off. */
export function useActiveBroadcasts() {
  const {team} = useTeam();
  return useQuery(
    team.features.streaming ? createActiveBroadcastsQuery(team.id) : null,
  );
}
