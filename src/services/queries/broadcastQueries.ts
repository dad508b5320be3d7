import {ACTIVE_BROADCAST_STATES} from '../../../domain/broadcasts/models';
import {createTeamQuery} from '../firebase/queryDescriptor';

const MAX_ACTIVE_BROADCAST_COUNT = 20;

export function createActiveBroadcastsQuery(teamId: string) {
  return createTeamQuery(teamId, 'broadcasts', 'active', {
    filters: [['state', 'in', ACTIVE_BROADCAST_STATES]],
    limit: MAX_ACTIVE_BROADCAST_COUNT,
    isTransient: true,
  });
}
