import {DAY_MS} from '../../domain/common/time';
import type {Replay} from '../../domain/media/models';
import {
  readTeamCollection,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {waitForPlayback} from '../../tests/support/embeddedVideo';
import {UNLINKED_FACEBOOK_FIELDS} from '../../tests/support/mediaFactories';
import {
  openTab,
  pressButton,
  selectOption,
  waitForText,
} from '../../tests/support/pageActions';
import {
  addReplay,
  createReplayFixture,
} from '../../tests/support/replayFixture';
import {buildBroadcast} from '../../tests/support/streamingFactories';
import {createTeamFixture} from '../../tests/support/teamFixture';
import {WINDOW_SIZES} from '../../tests/support/windowSizes';
import {writeSampleRecording} from '../servers/video/writeSampleRecording';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  failQueries,
  suspendRequests,
} from './captureScreen';
import {
  createMediaSeasonFixture,
  LONGEST_TITLE,
  SAMPLE_DURATION_SEC,
  SAMPLE_VIDEO_ID,
} from './mediaSeasonFixture';

test.beforeAll(() =>
  writeSampleRecording(SAMPLE_VIDEO_ID, SAMPLE_DURATION_SEC),
);

test('Watch and the video player', async ({openApp}) => {
  const {family, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Watch');
  await page.getByText(/^Started 5/).waitFor();
  await captureScreen(page, 'watch', 'family');

  await pressButton(page, /^Watch Hawks/);
  await waitForPlayback(page);
  await captureScreen(page, 'video-player', 'live', ALL_SIZE_NAMES);
  await pressButton(page, 'Show score and plays');
  await captureScreen(page, 'video-player', 'live-with-score');
  await pressButton(page, 'Back');

  await openTab(page, 'Roster');
  await pressButton(page, /^Maya Chen/);
  await page.getByText('Play all').scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster', 'player-highlights', ['tablet']);
  await openTab(page, 'Watch');

  await pressButton(page, 'See all highlights');
  await captureScreen(page, 'media-list', 'highlights');
  await pressButton(page, /^Goal.*Eastside/);
  await waitForPlayback(page);
  await captureScreen(page, 'video-player', 'highlight');
  await page.setViewportSize(WINDOW_SIZES.tabletPortrait);
  await page.getByText('#1 Noor Haddad').scrollIntoViewIfNeeded();
  await captureScreen(page, 'video-player', 'statistics', ['tabletPortrait']);
  await page.setViewportSize(WINDOW_SIZES.tablet);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all replays');
  await captureScreen(page, 'media-list', 'replays');

  await pressButton(page, /Part 1 · Draw/);
  await pressButton(page, /^Save/);
  await waitForPlayback(page);
  await captureScreen(page, 'video-player', 'replay', ALL_SIZE_NAMES);
  await selectOption(page, 'Highlights');
  await pressButton(page, 'Play all');
  await waitForPlayback(page);
  await captureScreen(page, 'video-player', 'play-all');
  await pressButton(page, 'Full screen');
  await captureScreen(page, 'video-player', 'full-screen', [
    'tablet',
    'phoneLandscape',
  ]);
});

test('a stream without scorekeeping that ends', async ({openApp}) => {
  const {coach, teamId, broadcast} = await createMediaSeasonFixture({
    features: {chat: true, streaming: true, scorekeeping: false},
  });
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Watch');
  await pressButton(page, /^Watch Hawks/);
  await waitForPlayback(page);
  await captureScreen(page, 'video-player', 'live-without-scorekeeping');
  await writeTeamDocuments(teamId, {
    broadcasts: [{id: broadcast.id, state: 'preparing'}],
  });
  await waitForText(page, 'The stream is about to start.');
  await captureScreen(page, 'video-player', 'starting');
  await writeTeamDocuments(teamId, {
    broadcasts: [{id: broadcast.id, state: 'ended'}],
  });
  await waitForText(page, 'This stream has ended.');
  await captureScreen(page, 'video-player', 'stream-ended');
});

test('the video player while loading', async ({openApp}) => {
  const {family, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Watch');
  await waitForText(page, /^Part 1 · Draw/);
  await suspendRequests(page, 'firestore');
  await page.route('**/iframe_api', () => {});
  await pressButton(page, /Part 1 · Draw/);
  await captureScreen(page, 'video-player', 'loading');
});

test('the replays while offline', async ({openApp}) => {
  const {family, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Watch');
  await pressButton(page, 'See all replays');
  await page.context().setOffline(true);
  await captureScreen(page, 'media-list', 'offline');
});

test('replays that are unpublished while their list is open', async ({
  openApp,
}) => {
  const {family, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Watch');
  await pressButton(page, 'See all replays');
  const mediaItems = await readTeamCollection(teamId, 'mediaItems');
  await writeTeamDocuments(teamId, {
    mediaItems: mediaItems.map(({id}) => ({id, published: false})),
  });
  await page.getByRole('heading', {name: 'Nothing to watch yet.'}).waitFor();
  await captureScreen(page, 'media-list', 'empty');
});

test('a video that cannot load', async ({openApp}) => {
  const {family, teamId, replay} = await createReplayFixture({published: true});
  const page = await openApp({user: family, teamId});
  await failQueries(page, `mediaItems(?=%2F${replay.id})`);
  await openTab(page, 'Watch');
  await pressButton(page, /^Hawks vs/);
  await waitForText(page, 'Try again');
  await captureScreen(page, 'video-player', 'error');
});

test('Watch while loading', async ({openApp}) => {
  const {family, teamId} = await createTeamFixture();
  const page = await openApp({user: family, teamId});
  await page.getByRole('tab', {name: 'Watch'}).waitFor();
  await suspendRequests(page, 'firestore');
  await openTab(page, 'Watch');
  await captureScreen(page, 'watch', 'loading');
});

test('Watch that cannot load', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await failQueries(page, 'mediaItems');
  await openTab(page, 'Watch');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'watch', 'error');
  await pressButton(page, /^Review and publish/);
  await waitForText(page, 'Try again');
  await captureScreen(page, 'review-and-publish', 'error');
});

test('Watch with the longest text', async ({openApp}) => {
  const fixture = await createTeamFixture({sport: 'baseball', color: 'maroon'});
  const {broadcaster, teamId, game, highlight} = await addReplay(fixture, {
    title: LONGEST_TITLE,
    published: true,
  });
  const fields = {
    ...UNLINKED_FACEBOOK_FIELDS,
    teamId,
    eventId: game.id,
    broadcasterId: broadcaster.id,
  };
  await writeTeamDocuments(teamId, {
    mediaItems: [{id: highlight.id, title: LONGEST_TITLE}],
    broadcasts: [
      buildBroadcast({...fields, title: LONGEST_TITLE}),
      buildBroadcast({...fields, state: 'ended', isReplayLinkMissing: true}),
    ],
  });
  const page = await openApp({user: broadcaster, teamId});
  await openTab(page, 'Watch');
  await page.getByText('Add link').waitFor();
  await captureScreen(page, 'watch', 'longest-text');
  await page.context().setOffline(true);
  await captureScreen(page, 'watch', 'offline');
  await pressButton(page, /^Regional.*, [A-Z][a-z]+ \d+$/);
  await captureScreen(page, 'video-player', 'offline');
});

test('videos that cannot play', async ({openApp}) => {
  const {family, teamId, replay} = await createReplayFixture({
    published: true,
    playbackId: 'missing0001',
  });
  const page = await openApp({user: family, teamId});
  await openTab(page, 'Watch');
  await pressButton(page, /^Hawks vs/);
  const states: [string, Partial<Replay>, string][] = [
    ['removed', {}, 'has been removed'],
    ['processing', {createdAt: Date.now()}, 'still processing'],
    [
      'link-missing',
      {...UNLINKED_FACEBOOK_FIELDS, availableUntil: Date.now() + 9 * DAY_MS},
      'on the Facebook Page',
    ],
    ['expired', {availableUntil: Date.now() - DAY_MS}, 'has expired'],
    ['unpublished', {published: false}, "isn't available any more"],
  ];
  for (const [stateName, fields, expectedText] of states) {
    await writeTeamDocuments(teamId, {
      mediaItems: [{id: replay.id, ...fields}],
    });
    await page.getByText(expectedText).waitFor();
    await captureScreen(page, 'video-player', stateName);
  }
});
