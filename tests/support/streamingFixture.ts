import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../../dev/apiClient';
import {
  connectDevYouTubeChannel,
  type DevChannelOptions,
} from '../../dev/servers/streaming/connectDevYouTubeChannel';
import {startDevBroadcast} from '../../dev/servers/streaming/startDevBroadcast';
import type {CallableRequest} from '../../domain/contract';
import {DEFAULT_FACEBOOK_INGEST_URL} from '../../domain/destinations/facebookPage';
import type {TeamEvent} from '../../domain/schedule/models';
import {writeDocuments} from './adminDatabase';
import {simulateAutoStart} from './devYouTube';
import {createTeamFixture, type EmptyTeamFixture} from './teamFixture';

type FacebookRequest = CallableRequest<'saveFacebookDestination'>;

export function buildFacebookRequest(
  teamId: string,
  overrides: Partial<FacebookRequest> = {},
): FacebookRequest {
  return {
    teamId,
    destinationId: randomUUID(),
    label: 'Hawks Families',
    pageUrl: 'https://www.facebook.com/riversidehawks',
    ingestUrl: DEFAULT_FACEBOOK_INGEST_URL,
    streamKey: null,
    ...overrides,
  };
}

/** Returns the destination's ID. */
export async function addFacebookPage(
  user: ApiClient,
  teamId: string,
  overrides?: Partial<FacebookRequest>,
): Promise<string> {
  const request = buildFacebookRequest(teamId, overrides);
  await user.callFunction('saveFacebookDestination', request);
  return request.destinationId;
}

/** Adds the manager's YouTube channel, "Riverside Hawks TV", shared and approved. */
export async function addTeamChannel<
  Fixture extends EmptyTeamFixture & {game: TeamEvent},
>(fixture: Fixture, channelOptions: DevChannelOptions = {}) {
  const {teamId, manager, game} = fixture;
  const channelId = `UC${randomUUID()}`;
  const destinationId = await connectDevYouTubeChannel(manager, teamId, {
    channelId,
    ...channelOptions,
  });
  await manager.callFunction('setDestinationSharing', {
    teamId,
    destinationId,
    teamShared: true,
  });
  await manager.callFunction('setDestinationApproval', {
    teamId,
    destinationId,
    isApproved: true,
  });
  return {
    ...fixture,
    channelId,
    destinationId,
    startFields: {teamId, eventId: game.id, destinationId},
  };
}

export type StreamingFixture = Awaited<
  ReturnType<typeof createStreamingFixture>
>;

export async function createStreamingFixture(
  channelOptions?: DevChannelOptions,
) {
  return addTeamChannel(await createTeamFixture(), channelOptions);
}

/** The broadcaster is live on the team's channel. */
export async function createLiveFixture() {
  const fixture = await createStreamingFixture();
  const broadcastId = await startDevBroadcast(
    fixture.broadcaster,
    fixture.startFields,
  );
  await simulateAutoStart(fixture.channelId);
  return {...fixture, broadcastId};
}

export function getHeartbeatPath(teamId: string, broadcastId: string): string {
  return `broadcastHeartbeats/${teamId}:${broadcastId}`;
}

export function getSecretPath(teamId: string, destinationId: string): string {
  return `destinationSecrets/${teamId}:${destinationId}`;
}

/** Makes the broadcast look as it does when its device has stopped reporting. */
export function expireHeartbeat(
  teamId: string,
  broadcastId: string,
): Promise<void> {
  return writeDocuments({
    [getHeartbeatPath(teamId, broadcastId)]: {staleAt: Date.now() - 1},
  });
}
