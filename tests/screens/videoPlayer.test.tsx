import {fireEvent} from '@testing-library/react-native';
import {MINUTE_MS} from '../../domain/common/time';
import type {Broadcast} from '../../domain/broadcasts/models';
import type {EmbedEvent} from '../../src/services/video/VideoWebView';
import {writeTeamDocuments} from '../support/adminDatabase';
import {
  buildHighlight,
  FACEBOOK_VIDEO_URL,
  UNLINKED_FACEBOOK_FIELDS,
} from '../support/mediaFactories';
import {renderApp, type TestApp} from '../support/renderApp';
import {createReplayFixture} from '../support/replayFixture';
import {buildScoreEvent} from '../support/scoringFactories';
import {buildBroadcast} from '../support/streamingFactories';
import {createTeamFixture, type TeamFixture} from '../support/teamFixture';

async function openVideo({family, teamId}: TeamFixture, name: string | RegExp) {
  const app = await renderApp({user: family, teamId});
  await app.openTab('Watch');
  await app.pressControl(name);
  return app;
}

async function sendEmbedEvent(app: TestApp, embedEvent: EmbedEvent) {
  fireEvent(await app.findByLabelText('Video'), 'event', embedEvent);
}

function sendProgress(app: TestApp, positionSec: number) {
  return sendEmbedEvent(app, {
    type: 'progress',
    positionSec,
    durationSec: 3600,
  });
}

async function createLiveFixture(overrides: Partial<Broadcast> = {}) {
  const fixture = await createTeamFixture();
  const {teamId, game} = fixture;
  const broadcast = buildBroadcast({teamId, eventId: game.id, ...overrides});
  await writeTeamDocuments(teamId, {
    broadcasts: [broadcast],
    scoreEvents: [buildScoreEvent({eventId: game.id})],
  });
  return {...fixture, broadcast};
}

test('a Facebook highlight pauses at its end', async () => {
  const fixture = await createReplayFixture({
    published: true,
    platform: 'facebook_page',
    playbackId: FACEBOOK_VIDEO_URL,
  });
  const app = await openVideo(fixture, /^Goal/);
  await app.findByText(`Playing ${FACEBOOK_VIDEO_URL} from 100 s`);

  await sendProgress(app, 125.1);

  expect(app.getByText('Paused')).toBeOnTheScreen();
});

test('"Play all" goes on to the next highlight of the game', async () => {
  const fixture = await createReplayFixture({published: true});
  await writeTeamDocuments(fixture.teamId, {
    mediaItems: [
      buildHighlight(fixture.replay, {title: 'Save', startSec: 900}),
    ],
  });
  const app = await openVideo(fixture, /^Save/);
  await app.pressControl('Play all');
  await app.findByText('Playing video000001 from 100 s');

  await sendProgress(app, 125);

  expect(
    await app.findByText('Playing video000001 from 900 s'),
  ).toBeOnTheScreen();
});

test('a chapter plays the replay from before its play', async () => {
  const fixture = await createReplayFixture({
    published: true,
    recordingStartedAt: 0,
  });
  await writeTeamDocuments(fixture.teamId, {
    scoreEvents: [
      buildScoreEvent({eventId: fixture.game.id, createdAt: 5 * MINUTE_MS}),
    ],
  });
  const app = await openVideo(fixture, /^Hawks vs/);
  await app.findByLabelText('Video');

  await app.pressControl(/4:40/);

  expect(
    await app.findByText('Playing video000001 from 280 s'),
  ).toBeOnTheScreen();
});

test("an away game's thumbnail shows the home score first, as its plays do", async () => {
  const {family, teamId, game} = await createReplayFixture({published: true});
  await writeTeamDocuments(teamId, {
    events: [
      {
        id: game.id,
        isHome: false,
        status: 'final',
        result: {teamScore: 3, opponentScore: 1},
      },
    ],
  });
  const app = await renderApp({user: family, teamId});

  await app.openTab('Watch');

  expect(
    await app.findByText('1–3', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('Share sends the link of a highlight with its offset', async () => {
  const app = await openVideo(
    await createReplayFixture({published: true}),
    /^Goal/,
  );

  await app.pressControl('Share');

  expect(app.services.externalApps.shareText).toHaveBeenCalledWith(
    'Goal · Maya Chen\nhttps://www.youtube.com/watch?v=video000001&t=100',
  );
});

test('a video that is not embeddable opens in YouTube', async () => {
  const app = await openVideo(
    await createReplayFixture({published: true}),
    /^Hawks vs/,
  );
  await sendEmbedEvent(app, {type: 'error', error: 'notEmbeddable'});

  await app.pressControl('Open in YouTube');

  expect(app.services.externalApps.openUrl).toHaveBeenCalledWith(
    'https://www.youtube.com/watch?v=video000001',
  );
});

test('a replay stops when it is unpublished', async () => {
  const fixture = await createReplayFixture({published: true});
  const app = await openVideo(fixture, /^Hawks vs/);
  await app.findByLabelText('Video');

  await fixture.coach.callFunction('unpublishMediaItem', {
    teamId: fixture.teamId,
    mediaItemId: fixture.replay.id,
  });

  await app.findByText("This video isn't available any more.");
  expect(app.queryByLabelText('Video')).toBeNull();
});

test('live video hides the plays until the viewer asks for them', async () => {
  const app = await openVideo(await createLiveFixture(), /^Watch Hawks/);
  await app.findByText('Score hidden');
  expect(app.queryByText('1–0')).toBeNull();

  await app.pressControl('Show score and plays');

  expect(await app.findByText('1–0')).toBeOnTheScreen();
});

test('the delayed video of an ended broadcast plays to its end', async () => {
  const fixture = await createLiveFixture();
  const app = await openVideo(fixture, /^Watch Hawks/);
  await writeTeamDocuments(fixture.teamId, {
    broadcasts: [{id: fixture.broadcast.id, state: 'ended', playbackId: null}],
  });
  await app.findByText('Ending');

  await sendEmbedEvent(app, {type: 'ended'});

  expect(await app.findByText('This stream has ended.')).toBeOnTheScreen();
});

test('the player follows a restarted broadcast of the same game', async () => {
  const fixture = await createLiveFixture();
  const {teamId, game, broadcast} = fixture;
  const app = await openVideo(fixture, /^Watch Hawks/);
  await writeTeamDocuments(teamId, {
    broadcasts: [{id: broadcast.id, state: 'failed', playbackId: null}],
  });
  await app.findByText('Ending');
  await sendEmbedEvent(app, {type: 'ended'});

  await writeTeamDocuments(teamId, {
    broadcasts: [
      buildBroadcast({teamId, eventId: game.id, playbackId: 'video000002'}),
    ],
  });

  expect(
    await app.findByText('Playing video000002 from 0 s'),
  ).toBeOnTheScreen();
});

test('a Facebook stream without a link opens the Page', async () => {
  const app = await openVideo(
    await createLiveFixture(UNLINKED_FACEBOOK_FIELDS),
    'Watch on Facebook',
  );

  expect(app.services.externalApps.openUrl).toHaveBeenCalledWith(
    UNLINKED_FACEBOOK_FIELDS.pageUrl,
  );
});
