import {LIMITS} from '../../../domain/common/limits';
import {MAX_LINK_REQUESTS_PER_MEMBER} from '../../../domain/roster/models';
import {createTeamQuery} from '../firebase/queryDescriptor';

export function createPlayersQuery(teamId: string) {
  return createTeamQuery(teamId, 'players', 'all', {
    limit: LIMITS.playersPerTeam,
  });
}

/** Staff resolve the oldest requests first, and later ones then move into the result. */
const LINK_REQUEST_PAGE_SIZE = 30;

export function createLinkRequestsQuery(teamId: string) {
  return createTeamQuery(teamId, 'playerLinkRequests', 'all', {
    order: ['createdAt', 'asc'],
    limit: LINK_REQUEST_PAGE_SIZE,
  });
}

export function createOwnLinkRequestsQuery(teamId: string, userId: string) {
  return createTeamQuery(teamId, 'playerLinkRequests', 'own', {
    filters: [['submittedBy', '==', userId]],
    limit: MAX_LINK_REQUESTS_PER_MEMBER,
  });
}
