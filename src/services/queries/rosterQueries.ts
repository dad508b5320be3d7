import {LIMITS} from '../../../domain/common/limits';
import {createTeamQuery} from '../firebase/queryDescriptor';

export function createPlayersQuery(teamId: string) {
  return createTeamQuery(teamId, 'players', 'all', {
    limit: LIMITS.playersPerTeam,
  });
}
