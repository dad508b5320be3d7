import {startDevBroadcast} from '../../../dev/servers/streaming/startDevBroadcast';
import {EMPTY_TIMELINE} from '../../../domain/broadcasts/timeline';
import {
  readTeamCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {simulateAutoStart} from '../../support/devYouTube';
import {getErrorCode} from '../../support/getErrorCode';
import {HOME_POINT} from '../../support/localGame';
import {createScoringClient} from '../../support/scoringClient';
import {
  addFacebookPage,
  createLiveFixture,
  createStreamingFixture,
} from '../../support/streamingFixture';

const FACEBOOK_VIDEO_URL =
  'https://www.facebook.com/riversidehawks/videos/123/';

async function createFacebookBroadcast() {
  const fixture = await createStreamingFixture();
  const {teamId, broadcaster, startFields} = fixture;
  const destinationId = await addFacebookPage(broadcaster, teamId);
  return {
    ...fixture,
    broadcastId: await startDevBroadcast(broadcaster, {
      ...startFields,
      destinationId,
    }),
  };
}

test('an ended broadcast no longer holds its video IDs', async () => {
  const {teamId, broadcaster, broadcastId} = await createLiveFixture();

  await broadcaster.callFunction('endBroadcast', {teamId, broadcastId});

  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({state: 'ended', playbackId: null, streamProviderId: null});
});

test("ending gives one unpublished replay that starts at YouTube's actual start time", async () => {
  const {teamId, broadcaster, broadcastId, channelId} =
    await createLiveFixture();
  const actualStartTime = Date.now();
  await simulateAutoStart(channelId, actualStartTime);

  await broadcaster.callFunction('endBroadcast', {teamId, broadcastId});
  await broadcaster.callFunction('endBroadcast', {teamId, broadcastId});

  expect(await readTeamCollection(teamId, 'mediaItems')).toMatchObject([
    {kind: 'replay', published: false, recordingStartedAt: actualStartTime},
  ]);
});

test('a failed broadcast and its restart give numbered parts', async () => {
  const {teamId, broadcaster, broadcastId, startFields} =
    await createLiveFixture();

  await broadcaster.callFunction('endBroadcast', {
    teamId,
    broadcastId,
    finalState: 'failed',
  });
  const restartId = await startDevBroadcast(broadcaster, startFields);
  await broadcaster.callFunction('endBroadcast', {
    teamId,
    broadcastId: restartId,
  });

  expect(
    await readTeamDocument(teamId, 'mediaItems', broadcastId),
  ).toMatchObject({partNumber: 1});
  expect(await readTeamDocument(teamId, 'mediaItems', restartId)).toMatchObject(
    {partNumber: 2},
  );
});

test('a late heartbeat does not revive an ended broadcast', async () => {
  const {teamId, broadcaster, coach, broadcastId} = await createLiveFixture();
  await coach.callFunction('endBroadcast', {teamId, broadcastId});

  const response = await broadcaster.callFunction('sendBroadcastHeartbeat', {
    teamId,
    broadcastId,
    timeline: EMPTY_TIMELINE,
  });

  expect(response).toEqual({state: 'ended'});
});

describe('a Facebook broadcast', () => {
  test('passes a link that was pasted during the game to its replay', async () => {
    const {teamId, coach, broadcastId} = await createFacebookBroadcast();

    await coach.callFunction('setBroadcastVideoLink', {
      teamId,
      broadcastId,
      videoLink: `${FACEBOOK_VIDEO_URL}?ref=share`,
    });
    await coach.callFunction('endBroadcast', {teamId, broadcastId});

    expect(
      await readTeamDocument(teamId, 'mediaItems', broadcastId),
    ).toMatchObject({playbackId: FACEBOOK_VIDEO_URL});
  });

  test('records that its replay has no link', async () => {
    const {teamId, coach, broadcastId} = await createFacebookBroadcast();

    await coach.callFunction('endBroadcast', {teamId, broadcastId});

    expect(
      await readTeamDocument(teamId, 'broadcasts', broadcastId),
    ).toMatchObject({isReplayLinkMissing: true});
  });

  test('refuses a YouTube link', async () => {
    const {teamId, coach, broadcastId} = await createFacebookBroadcast();

    const request = coach.callFunction('setBroadcastVideoLink', {
      teamId,
      broadcastId,
      videoLink: 'https://youtu.be/video000001',
    });

    expect(await getErrorCode(request)).toBe('invalidRequest');
  });
});

test('a YouTube broadcast refuses a Facebook link', async () => {
  const {teamId, coach, broadcastId} = await createLiveFixture();

  const request = coach.callFunction('setBroadcastVideoLink', {
    teamId,
    broadcastId,
    videoLink: FACEBOOK_VIDEO_URL,
  });

  expect(await getErrorCode(request)).toBe('invalidRequest');
});

describe('event status', () => {
  async function createStreamedGame() {
    const fixture = await createLiveFixture();
    const {teamId, broadcaster, broadcastId} = fixture;
    return {
      ...fixture,
      ...createScoringClient(fixture),
      endBroadcast: () =>
        broadcaster.callFunction('endBroadcast', {teamId, broadcastId}),
    };
  }

  test('a stream that ends before the start makes the game scheduled again', async () => {
    const {endBroadcast, readEvent} = await createStreamedGame();

    await endBroadcast();

    expect(await readEvent()).toMatchObject({status: 'scheduled'});
  });

  test('a stream that ends after the start leaves the game live', async () => {
    const {teamId, game, endBroadcast, readEvent} = await createStreamedGame();
    await writeTeamDocuments(teamId, {
      events: [{id: game.id, start: Date.now()}],
    });

    await endBroadcast();

    expect(await readEvent()).toMatchObject({status: 'live'});
  });

  test('a stream that ends before the start leaves a scored game live', async () => {
    const {sendChange, endBroadcast, readEvent} = await createStreamedGame();
    await sendChange(HOME_POINT);

    await endBroadcast();

    expect(await readEvent()).toMatchObject({status: 'live'});
  });

  test("undoing a trial stream's only score makes the game scheduled again", async () => {
    const {sendChange, endBroadcast, readEvent} = await createStreamedGame();
    const scoreEventId = await sendChange(HOME_POINT);
    await endBroadcast();

    await sendChange({type: 'undo', scoreEventId});

    expect(await readEvent()).toMatchObject({status: 'scheduled'});
  });
});
