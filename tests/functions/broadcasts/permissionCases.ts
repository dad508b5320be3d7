import {buildStartRequest} from '../../../dev/servers/streaming/startDevBroadcast';
import type {broadcastRequestSchemas} from '../../../domain/broadcasts/contract';
import {EMPTY_TIMELINE} from '../../../domain/broadcasts/timeline';
import {DEFAULT_FACEBOOK_INGEST_URL} from '../../../domain/destinations/facebookPage';
import {writeTeamDocuments} from '../../support/adminDatabase';
import {STAFF, type PermissionCases} from '../../support/callablePermissions';
import {buildDestination} from '../../support/streamingFactories';
import type {TeamFixture} from '../../support/teamFixture';

async function createStartRequest({teamId, game, coach}: TeamFixture) {
  const destination = buildDestination({
    teamId,
    ownerUserId: coach.id,
    platform: 'facebook_page',
    ingestUrl: DEFAULT_FACEBOOK_INGEST_URL,
    teamShared: true,
    approvedBy: coach.id,
  });
  await writeTeamDocuments(teamId, {destinations: [destination]});
  return buildStartRequest({
    teamId,
    eventId: game.id,
    destinationId: destination.id,
  });
}

async function startAsBroadcaster(fixture: TeamFixture) {
  const request = await createStartRequest(fixture);
  await fixture.broadcaster.callFunction('startBroadcast', request);
  return {teamId: request.teamId, broadcastId: request.broadcastId};
}

export const broadcastPermissionCases: PermissionCases<
  typeof broadcastRequestSchemas
> = {
  startBroadcast: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: createStartRequest,
  },
  sendBroadcastHeartbeat: {
    allowedActors: ['broadcaster'],
    createRequest: async fixture => ({
      ...(await startAsBroadcaster(fixture)),
      timeline: EMPTY_TIMELINE,
    }),
  },
  endBroadcast: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: startAsBroadcaster,
  },
  setBroadcastVideoLink: {
    allowedActors: [...STAFF, 'broadcaster'],
    createRequest: async fixture => ({
      ...(await startAsBroadcaster(fixture)),
      videoLink: 'https://www.facebook.com/hawks/videos/1/',
    }),
  },
};
