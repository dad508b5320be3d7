import {runStaleBroadcastSweep} from '../../../dev/backend/staleBroadcastSweep';
import {buildStartRequest} from '../../../dev/servers/streaming/startDevBroadcast';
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
  createLiveFixture,
  createStreamingFixture,
  expireHeartbeat,
  getHeartbeatPath,
} from '../../support/streamingFixture';

test('the sweep leaves a broadcast whose heartbeat is current', async () => {
  const {teamId, broadcastId} = await createLiveFixture();

  await runStaleBroadcastSweep();

  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({state: 'live'});
});

test('the sweep fails a stale broadcast as of its last video', async () => {
  const {teamId, broadcastId} = await createLiveFixture();
  const heartbeat = await readDocument<{lastVideoAt: number}>(
    getHeartbeatPath(teamId, broadcastId),
  );
  await expireHeartbeat(teamId, broadcastId);

  await runStaleBroadcastSweep();

  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({state: 'failed', endedAt: heartbeat?.lastVideoAt});
});

test('the sweep fails a broadcast that is stuck in preparing, without a replay', async () => {
  const {teamId, broadcaster, startFields} = await createStreamingFixture();
  const request = buildStartRequest(startFields);
  await broadcaster.callFunction('startBroadcast', request);
  await expireHeartbeat(teamId, request.broadcastId);

  await runStaleBroadcastSweep();

  expect(await readTeamCollection(teamId, 'broadcasts')).toMatchObject([
    {state: 'failed'},
  ]);
  expect(await readTeamCollection(teamId, 'mediaItems')).toEqual([]);
});

test('the sweep keeps the footage of a device whose heartbeats never arrived', async () => {
  const {teamId, broadcaster, channelId, startFields} =
    await createStreamingFixture();
  const request = buildStartRequest(startFields);
  await broadcaster.callFunction('startBroadcast', request);
  await simulateAutoStart(channelId);
  await expireHeartbeat(teamId, request.broadcastId);

  await runStaleBroadcastSweep();

  expect(await readTeamCollection(teamId, 'mediaItems')).toMatchObject([
    {kind: 'replay'},
  ]);
});

test.each(['invalidTransition', 'errorStreamInactive', 'quotaExceeded'])(
  'after %s, the sweep completes a broadcast that is still live on YouTube',
  async reason => {
    const {teamId, broadcaster, broadcastId, channelId} =
      await createLiveFixture();
    await injectYouTubeError(channelId, {
      operation: 'liveBroadcasts.transition',
      reason,
    });
    await broadcaster.callFunction('endBroadcast', {teamId, broadcastId});
    await expireHeartbeat(teamId, broadcastId);

    await runStaleBroadcastSweep();

    expect((await readDevChannel(channelId)).broadcasts).toMatchObject([
      {status: {lifeCycleStatus: 'complete'}},
    ]);
  },
);

test('the sweep deletes a broadcast whose insert response was lost in an outage', async () => {
  const {teamId, broadcaster, channelId, startFields} =
    await createStreamingFixture();
  const outage = {reason: 'backendError', count: 10};
  await updateDevChannel(channelId, {
    injectedErrors: [
      {...outage, operation: 'liveBroadcasts.insert', isApplied: true},
      {...outage, operation: 'liveBroadcasts.list'},
    ],
  });
  const request = buildStartRequest(startFields);
  await getErrorCode(broadcaster.callFunction('startBroadcast', request));
  await updateDevChannel(channelId, {injectedErrors: []});
  await expireHeartbeat(teamId, request.broadcastId);

  await runStaleBroadcastSweep();

  expect((await readDevChannel(channelId)).broadcasts).toEqual([]);
});
