import {LIMITS} from '../../../domain/common/limits';
import {createTeamQuery} from '../firebase/queryDescriptor';

export function createScoreEventsQuery(teamId: string, eventId: string) {
  return createTeamQuery(teamId, 'scoreEvents', `event=${eventId}`, {
    filters: [['eventId', '==', eventId]],
    order: ['version', 'asc'],
    limit: LIMITS.scoreEventsPerGame,
    isTransient: true,
  });
}
