import {MAX_DESTINATIONS_PER_TEAM} from '../../../domain/destinations/models';
import {createTeamQuery} from '../firebase/queryDescriptor';

/** Only a coach or manager may read it. */
export function createAllDestinationsQuery(teamId: string) {
  return createTeamQuery(teamId, 'destinations', 'all', {
    limit: MAX_DESTINATIONS_PER_TEAM,
  });
}

export function createOwnDestinationsQuery(teamId: string, userId: string) {
  return createTeamQuery(teamId, 'destinations', 'own', {
    filters: [['ownerUserId', '==', userId]],
    limit: MAX_DESTINATIONS_PER_TEAM,
  });
}

/** Only a broadcaster may read it. */
export function createApprovedDestinationsQuery(teamId: string) {
  return createTeamQuery(teamId, 'destinations', 'approved', {
    filters: [
      ['teamShared', '==', true],
      ['approvedBy', '!=', null],
    ],
    limit: MAX_DESTINATIONS_PER_TEAM,
  });
}
