import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import type {DevBroadcast} from '../../../dev/servers/streaming/youtubeState';
import {
  readDocument,
  readTeamCollection,
  readTeamDocument,
} from '../../support/adminDatabase';
import {
  injectYouTubeError,
  readDevChannel,
  simulateAutoStart,
  updateDevChannel,
} from '../../support/devYouTube';
import {getErrorCode} from '../../support/getErrorCode';
import {
  createStreamingFixture,
  getHeartbeatPath,
} from '../../support/streamingFixture';

describe('when starting', () => {
  test.each([
    ['liveStreamingNotEnabled', 'liveStreamingNotEnabled'],
    ['livePermissionBlocked', 'liveStreamingNotEnabled'],
    ['insufficientLivePermissions', 'destinationNeedsReconnect'],
    ['quotaExceeded', 'youtubeQuotaExceeded'],
    ['userBroadcastsExceedLimit', 'youtubeBroadcastLimitReached'],
    ['userRequestsExceedRateLimit', 'youtubeRateLimited'],
    ['backendError', 'youtubeUnavailable'],
  ])('reason %s gives error code %s', async (reason, expectedCode) => {
    const {broadcaster, channelId, startFields} =
      await createStreamingFixture();
    await injectYouTubeError(channelId, {
      operation: 'liveBroadcasts.insert',
      reason,
      count: 10,
    });

    expect(
      await getErrorCode(startDevBroadcast(broadcaster, startFields)),
    ).toBe(expectedCode);
  });

  test('a rate limit that passes is retried', async () => {
    const {broadcaster, channelId, startFields} =
      await createStreamingFixture();
    await injectYouTubeError(channelId, {
      operation: 'liveBroadcasts.insert',
      reason: 'userRequestsExceedRateLimit',
    });

    expect(
      await getErrorCode(startDevBroadcast(broadcaster, startFields)),
    ).toBeNull();
  });

  test('invalid_grant marks the destination needs_reconnect', async () => {
    const {teamId, broadcaster, channelId, destinationId, startFields} =
      await createStreamingFixture();
    await updateDevChannel(channelId, {tokens: null});

    expect(
      await getErrorCode(startDevBroadcast(broadcaster, startFields)),
    ).toBe('destinationNeedsReconnect');
    expect(
      await readTeamDocument(teamId, 'destinations', destinationId),
    ).toMatchObject({status: 'needs_reconnect'});
  });

  test('invalidEmbedSetting gives a broadcast that is not embeddable', async () => {
    const {teamId, broadcaster, startFields} = await createStreamingFixture({
      isEmbeddingAllowed: false,
    });

    const broadcastId = await startDevBroadcast(broadcaster, startFields);

    expect(
      await readTeamDocument(teamId, 'broadcasts', broadcastId),
    ).toMatchObject({state: 'live', isEmbeddable: false});
  });

  test.each(['liveStreams.insert', 'liveBroadcasts.bind'] as const)(
    'a failure of %s leaves nothing on YouTube',
    async operation => {
      const {teamId, broadcaster, channelId, startFields} =
        await createStreamingFixture();
      await injectYouTubeError(channelId, {operation, reason: 'backendError'});

      await getErrorCode(startDevBroadcast(broadcaster, startFields));

      expect(await readDevChannel(channelId)).toMatchObject({
        broadcasts: [],
        streams: [],
      });
      expect(await readTeamCollection(teamId, 'broadcasts')).toMatchObject([
        {state: 'failed'},
      ]);
    },
  );

  test('a lost liveBroadcasts.insert response deletes only the broadcast that it created', async () => {
    const {broadcaster, channelId, startFields} =
      await createStreamingFixture();
    const title = 'Hawks vs Rovers';
    const scheduledBroadcast: DevBroadcast = {
      id: 'scheduled',
      snippet: {title, scheduledStartTime: '2100-01-01T00:00:00Z'},
      status: {lifeCycleStatus: 'created', privacyStatus: 'public'},
      contentDetails: {},
    };
    await updateDevChannel(channelId, {broadcasts: [scheduledBroadcast]});
    await injectYouTubeError(channelId, {
      operation: 'liveBroadcasts.insert',
      reason: 'backendError',
      isApplied: true,
    });

    await getErrorCode(startDevBroadcast(broadcaster, {...startFields, title}));

    expect((await readDevChannel(channelId)).broadcasts).toEqual([
      scheduledBroadcast,
    ]);
  });
});

describe('when ending', () => {
  async function endWithTransitionError(reason: string) {
    const {teamId, broadcaster, channelId, startFields} =
      await createStreamingFixture();
    const broadcastId = await startDevBroadcast(broadcaster, startFields);
    await simulateAutoStart(channelId);
    await injectYouTubeError(channelId, {
      operation: 'liveBroadcasts.transition',
      reason,
    });
    await broadcaster.callFunction('endBroadcast', {teamId, broadcastId});
    return {teamId, broadcastId};
  }

  test('redundantTransition counts as success', async () => {
    const {teamId, broadcastId} = await endWithTransitionError(
      'redundantTransition',
    );

    expect(
      await readDocument(getHeartbeatPath(teamId, broadcastId)),
    ).toBeUndefined();
  });

  test('an outage at YouTube still ends the broadcast', async () => {
    const {teamId, broadcastId} = await endWithTransitionError('backendError');

    expect(
      await readTeamDocument(teamId, 'broadcasts', broadcastId),
    ).toMatchObject({state: 'ended'});
  });
});
