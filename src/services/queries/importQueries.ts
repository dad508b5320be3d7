import {LIMITS} from '../../../domain/common/limits';
import {createTeamQuery} from '../firebase/queryDescriptor';

/** A feed event can have moved from any date, so the preview compares against the whole schedule. */
export function createAllEventsQuery(teamId: string) {
  return createTeamQuery(teamId, 'events', 'import', {
    limit: LIMITS.eventsPerTeam,
    isTransient: true,
  });
}
