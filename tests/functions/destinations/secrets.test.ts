import assert from 'node:assert';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {BACKEND_LOG_PATH} from '../../../dev/config';
import {submitDevConsent} from '../../../dev/servers/streaming/connectDevYouTubeChannel';
import {buildStartRequest} from '../../../dev/servers/streaming/startDevBroadcast';
import type {CallableName, CallableRequest} from '../../../domain/contract';
import {EMPTY_TIMELINE} from '../../../domain/broadcasts/timeline';
import {
  getNotificationsPath,
  getTeamCollectionPath,
} from '../../../domain/paths';
import {readCollection} from '../../support/adminDatabase';
import {
  injectYouTubeError,
  readDevChannel,
  simulateAutoStart,
  updateDevChannel,
} from '../../support/devYouTube';
import {
  buildFacebookRequest,
  createStreamingFixture,
  type StreamingFixture,
} from '../../support/streamingFixture';
import {waitUntil} from '../../support/waitUntil';

const secrets = {
  facebookKey: `FB-1-0-${randomUUID()}`,
  refreshToken: '',
  youtubeKey: '',
};
const responses: string[] = [];
let fixture: StreamingFixture;

async function recordCall<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) {
  const response = await fixture.manager
    .callFunction(name, request)
    .catch(({message, details}) => ({message, details}));
  responses.push(JSON.stringify(response));
}

async function recordBroadcast(
  destinationId: string,
  beforeEnd?: () => Promise<void>,
) {
  const request = buildStartRequest({...fixture.startFields, destinationId});
  const {teamId, broadcastId} = request;
  await recordCall('startBroadcast', request);
  await recordCall('sendBroadcastHeartbeat', {
    teamId,
    broadcastId,
    timeline: {...EMPTY_TIMELINE, startedAt: Date.now()},
  });
  await beforeEnd?.();
  await recordCall('endBroadcast', {teamId, broadcastId});
}

// Uses each secret on its success path and on its failure paths.
beforeAll(async () => {
  fixture = await createStreamingFixture();
  const {teamId, manager, channelId, destinationId} = fixture;
  const {authorizationUrl} = await manager.callFunction(
    'startYouTubeConnection',
    {teamId},
  );
  responses.push(
    await (await submitDevConsent(authorizationUrl, {channelId})).text(),
  );

  const facebookRequest = buildFacebookRequest(teamId, {
    streamKey: secrets.facebookKey,
  });
  await recordCall('saveFacebookDestination', {
    ...facebookRequest,
    streamKey: `${secrets.facebookKey} invalid`,
  });
  await recordCall('saveFacebookDestination', facebookRequest);
  await recordBroadcast(facebookRequest.destinationId);

  await injectYouTubeError(channelId, {
    operation: 'liveBroadcasts.transition',
    reason: 'quotaExceeded',
  });
  await recordBroadcast(destinationId, () => simulateAutoStart(channelId));
  const {
    tokens,
    streams: [stream],
  } = await readDevChannel(channelId);
  assert(tokens && stream);
  secrets.refreshToken = tokens.refreshToken;
  secrets.youtubeKey = stream.streamKey;

  await updateDevChannel(channelId, {tokens: null});
  await recordBroadcast(destinationId);
});

test.each(['facebookKey', 'refreshToken'] as const)(
  'no response holds the saved %s',
  secretName => {
    expect(responses.join()).not.toContain(secrets[secretName]);
  },
);

test('no document holds a secret in plain text', async () => {
  const paths = [
    ...(['destinations', 'broadcasts', 'mediaItems', 'events'] as const).map(
      name => getTeamCollectionPath(fixture.teamId, name),
    ),
    getNotificationsPath(fixture.family.id),
    'destinationSecrets',
    'broadcastHeartbeats',
  ];

  const documentsJson = JSON.stringify(
    await Promise.all(paths.map(path => readCollection(path))),
  );

  expect(
    Object.values(secrets).filter(secret => documentsJson.includes(secret)),
  ).toEqual([]);
});

test('the log holds no secret, including after a failed revocation', async () => {
  const {teamId, destinationId} = fixture;
  const readLog = () => readFileSync(BACKEND_LOG_PATH, 'utf8');

  await recordCall('disconnectDestination', {teamId, destinationId});

  await waitUntil(() =>
    readLog().includes(
      `token of destinationId ${destinationId} was not revoked`,
    ),
  );
  expect(
    Object.values(secrets).filter(secret => readLog().includes(secret)),
  ).toEqual([]);
});
