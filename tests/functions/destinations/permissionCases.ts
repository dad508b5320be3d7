import type {destinationRequestSchemas} from '../../../domain/destinations/contract';
import {writeTeamDocuments} from '../../support/adminDatabase';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {buildDestination} from '../../support/streamingFactories';
import {buildFacebookRequest} from '../../support/streamingFixture';
import type {TeamFixture} from '../../support/teamFixture';

async function writeBroadcasterDestination({teamId, broadcaster}: TeamFixture) {
  const destination = buildDestination({
    teamId,
    ownerUserId: broadcaster.id,
    platform: 'facebook_page',
    teamShared: true,
  });
  await writeTeamDocuments(teamId, {destinations: [destination]});
  return {teamId, destinationId: destination.id};
}

export const destinationPermissionCases: PermissionCases<
  typeof destinationRequestSchemas
> = {
  startYouTubeConnection: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: ({teamId}) => ({teamId}),
    foreignIdErrorCode: null,
  },
  saveFacebookDestination: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: ({teamId}) => buildFacebookRequest(teamId),
    foreignIdErrorCode: null,
  },
  setDestinationSharing: {
    allowedActors: ['broadcaster'],
    createRequest: async fixture => ({
      ...(await writeBroadcasterDestination(fixture)),
      teamShared: true,
    }),
  },
  setDestinationApproval: {
    allowedActors: STAFF,
    createRequest: async fixture => ({
      ...(await writeBroadcasterDestination(fixture)),
      isApproved: true,
    }),
  },
  disconnectDestination: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: writeBroadcasterDestination,
  },
};
