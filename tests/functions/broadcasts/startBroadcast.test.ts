import {
  buildStartRequest,
  startDevBroadcast,
} from '../../../dev/servers/streaming/startDevBroadcast';
import {
  MAX_BROADCASTS_PER_GAME,
  MAX_YOUTUBE_STARTS_PER_HOUR,
} from '../../../domain/broadcasts/models';
import {DEFAULT_FACEBOOK_INGEST_URL} from '../../../domain/destinations/facebookPage';
import type {UserNotification} from '../../../domain/notifications/models';
import {getNotificationsPath} from '../../../domain/paths';
import {
  readCollection,
  readTeamDocument,
  writeTeamDocuments,
} from '../../support/adminDatabase';
import {readDevChannel} from '../../support/devYouTube';
import {getErrorCode} from '../../support/getErrorCode';
import {buildBroadcast} from '../../support/streamingFactories';
import {
  addFacebookPage,
  createStreamingFixture,
  expireHeartbeat,
} from '../../support/streamingFixture';
import {waitForNotificationDelivery} from '../../support/waitForNotificationDelivery';

test('startBroadcast creates a bound YouTube broadcast with the chosen settings', async () => {
  const {broadcaster, channelId, startFields} = await createStreamingFixture();

  const {streamKey} = await broadcaster.callFunction(
    'startBroadcast',
    buildStartRequest({
      ...startFields,
      title: 'Cup final',
      privacyStatus: 'public',
      isMadeForKids: true,
    }),
  );

  expect(await readDevChannel(channelId)).toMatchObject({
    streams: [{streamKey}],
    broadcasts: [
      {
        snippet: {title: 'Cup final'},
        status: {
          lifeCycleStatus: 'ready',
          privacyStatus: 'public',
          selfDeclaredMadeForKids: true,
        },
      },
    ],
  });
});

test("startBroadcast returns a Facebook Page's ingest URL without its saved key", async () => {
  const {teamId, broadcaster, startFields} = await createStreamingFixture();
  const destinationId = await addFacebookPage(broadcaster, teamId, {
    streamKey: 'FB-1-0-saved',
  });

  const response = await broadcaster.callFunction(
    'startBroadcast',
    buildStartRequest({...startFields, destinationId}),
  );

  expect(response).toEqual({
    ingestUrl: DEFAULT_FACEBOOK_INGEST_URL,
    streamKey: null,
  });
});

test('the first heartbeat with video makes the broadcast and the game live', async () => {
  const {teamId, game, broadcaster, startFields} =
    await createStreamingFixture();

  const broadcastId = await startDevBroadcast(broadcaster, startFields);

  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({
    state: 'live',
    playbackId: expect.stringMatching(/^\w{11}$/),
  });
  expect(await readTeamDocument(teamId, 'events', game.id)).toMatchObject({
    status: 'live',
  });
});

test('members are notified of the first broadcast and not of its restart', async () => {
  const {teamId, broadcaster, family, startFields} =
    await createStreamingFixture();
  const broadcastId = await startDevBroadcast(broadcaster, startFields);
  await broadcaster.callFunction('endBroadcast', {
    teamId,
    broadcastId,
    finalState: 'failed',
  });

  await startDevBroadcast(broadcaster, startFields);

  await waitForNotificationDelivery(teamId);
  expect(
    await readCollection<UserNotification>(getNotificationsPath(family.id)),
  ).toMatchObject([{content: {kind: 'liveNow', broadcastId}}]);
});

test('a game that is being prepared refuses a second broadcast', async () => {
  const {broadcaster, coach, startFields} = await createStreamingFixture();
  await broadcaster.callFunction(
    'startBroadcast',
    buildStartRequest(startFields),
  );

  expect(await getErrorCode(startDevBroadcast(coach, startFields))).toBe(
    'alreadyLive',
  );
});

test('startBroadcast replaces a stale broadcast', async () => {
  const {teamId, broadcaster, coach, startFields} =
    await createStreamingFixture();
  const staleId = await startDevBroadcast(broadcaster, startFields);
  await expireHeartbeat(teamId, staleId);

  const broadcastId = await startDevBroadcast(coach, startFields);

  expect(await readTeamDocument(teamId, 'broadcasts', staleId)).toMatchObject({
    state: 'failed',
  });
  expect(
    await readTeamDocument(teamId, 'broadcasts', broadcastId),
  ).toMatchObject({state: 'live'});
});

test.each([{teamShared: false}, {approvedBy: null}])(
  "another member's destination with %j is refused",
  async changes => {
    const {teamId, broadcaster, destinationId, startFields} =
      await createStreamingFixture();
    await writeTeamDocuments(teamId, {
      destinations: [{id: destinationId, ...changes}],
    });

    expect(
      await getErrorCode(startDevBroadcast(broadcaster, startFields)),
    ).toBe('destinationNotApproved');
  },
);

test.each([{status: 'cancelled'}, {type: 'practice'}] as const)(
  'an event with %j is refused',
  async changes => {
    const {teamId, game, broadcaster, startFields} =
      await createStreamingFixture();
    await writeTeamDocuments(teamId, {events: [{id: game.id, ...changes}]});

    expect(
      await getErrorCode(startDevBroadcast(broadcaster, startFields)),
    ).toBe('eventNotStreamable');
  },
);

test('a broadcast beyond the limit is refused with the limit', async () => {
  const {teamId, game, broadcaster, startFields} =
    await createStreamingFixture();
  await writeTeamDocuments(teamId, {
    broadcasts: Array.from({length: MAX_BROADCASTS_PER_GAME}, () =>
      buildBroadcast({teamId, eventId: game.id, state: 'ended'}),
    ),
  });

  await expect(
    startDevBroadcast(broadcaster, startFields),
  ).rejects.toMatchObject({
    details: {
      code: 'broadcastLimitReached',
      values: {limit: MAX_BROADCASTS_PER_GAME},
    },
  });
});

test("a start beyond the team's hourly YouTube limit is refused", async () => {
  const {teamId, broadcaster, startFields} = await createStreamingFixture();
  for (let index = 0; index < MAX_YOUTUBE_STARTS_PER_HOUR; index++) {
    const request = buildStartRequest(startFields);
    await broadcaster.callFunction('startBroadcast', request);
    await broadcaster.callFunction('endBroadcast', {
      teamId,
      broadcastId: request.broadcastId,
    });
  }

  const request = startDevBroadcast(broadcaster, startFields);

  expect(await getErrorCode(request)).toBe('rateLimited');
});
