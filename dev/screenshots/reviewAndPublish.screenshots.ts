import {DAY_MS} from '../../domain/common/time';
import {writeTeamDocuments} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {waitForPlayback} from '../../tests/support/embeddedVideo';
import {buildHighlight} from '../../tests/support/mediaFactories';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
  waitForText,
} from '../../tests/support/pageActions';
import {createReplayFixture} from '../../tests/support/replayFixture';
import {createTeamFixture} from '../../tests/support/teamFixture';
import {writeSampleRecording} from '../servers/video/writeSampleRecording';
import {buildLargeRoster} from './buildLargeRoster';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  captureSubmitStates,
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

test('drafts and their editors', async ({openApp}) => {
  const {coach, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await openTab(page, 'Watch');
  await waitForText(page, /^Started 5/);
  await captureScreen(page, 'watch', 'coach');
  await pressButton(page, /^Review and publish/);
  await waitForText(page, /drafts$/);
  await captureScreen(page, 'review-and-publish', 'drafts');

  await pressButton(page, /drafts$/);
  await captureScreen(page, 'game-review', 'drafts');
  await pressButton(page, /^Options for Save/);
  await captureScreen(page, 'game-review', 'menu', ['phone']);
  await pressButton(page, 'Publish highlight');
  await captureScreen(page, 'game-review', 'publish-dialog');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^1 Save/);
  await waitForPlayback(page);
  await captureScreen(page, 'highlight-editor', 'default', ALL_SIZE_NAMES);
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit replay');
  await waitForPlayback(page);
  await captureScreen(page, 'replay-editor', 'default', ALL_SIZE_NAMES);
  await suspendRequests(page, 'functions');
  await pressButton(page, 'Save');
  await captureScreen(page, 'replay-editor', 'saving');
  await pressButton(page, 'Back');

  await selectOption(page, 'Part 2');
  await pressButton(page, 'Publish all');
  await captureScreen(page, 'game-review', 'saving-with-missing-link');
  await pressButton(page, 'Add link');
  await captureScreen(page, 'facebook-link', 'default');
  await enterText(page, 'Video link', 'https://example.test/our-game');
  await pressButton(page, 'Save');
  await captureScreen(page, 'facebook-link', 'invalid');
  await enterText(
    page,
    'Video link',
    'https://www.facebook.com/hawks/videos/1234567890',
  );
  await captureSubmitStates(page, 'facebook-link');
});

test('the first video', async ({openApp}) => {
  const {coach, teamId, game} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Watch');
  await waitForText(page, 'Nothing to watch yet.');
  await captureScreen(page, 'watch', 'empty');
  await pressButton(page, 'Review and publish');
  await waitForText(page, 'Nothing to review yet.');
  await captureScreen(page, 'review-and-publish', 'empty');
  await pressButton(page, 'Add a video');
  await waitForText(page, 'No games played yet.');
  await captureScreen(page, 'add-video', 'no-games');
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, start: Date.now() - DAY_MS}],
  });
  await waitForText(page, 'Add as a draft');
  await captureScreen(page, 'add-video', 'default');
  await enterText(page, 'YouTube or Facebook link', 'https://fb.watch/abc');
  await pressButton(page, 'Add as a draft');
  await captureScreen(page, 'add-video', 'invalid');
  await enterText(
    page,
    'YouTube or Facebook link',
    `https://youtu.be/${SAMPLE_VIDEO_ID}`,
  );
  await captureSubmitStates(page, 'add-video', 'Add as a draft');
});

test('a large team with the longest text', async ({openApp}) => {
  const {coach, teamId, replay} = await createReplayFixture({
    title: LONGEST_TITLE,
    playbackId: SAMPLE_VIDEO_ID,
    recordingStartedAt: null,
  });
  const players = buildLargeRoster(teamId, 198);
  await writeTeamDocuments(teamId, {
    players: players.map((player, index) => ({
      ...player,
      isFilmingDeclined: index === 1,
    })),
    mediaItems: players.map(({id}, index) =>
      buildHighlight(replay, {
        title: LONGEST_TITLE,
        startSec: index * 15,
        playerIds: [id],
      }),
    ),
  });
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await openTab(page, 'Watch');
  await pressButton(page, /^Review and publish/);
  await pressButton(page, /^vs Oak Park.*drafts$/);
  await waitForText(page, 'Publish all');
  await captureScreen(page, 'game-review', 'longest-text');
  await pressButton(page, 'Edit replay');
  await waitForPlayback(page);
  await captureScreen(page, 'replay-editor', 'added-by-link');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cut a highlight');
  await waitForPlayback(page);
  await captureScreen(page, 'highlight-editor', 'large-team');
  await coach.callFunction('deleteMediaItem', {teamId, mediaItemId: replay.id});
  await waitForText(page, 'This video has been deleted.');
  await captureScreen(page, 'highlight-editor', 'deleted');
  await pressButton(page, 'Go back');
  await waitForText(page, 'This game has no videos.');
  await captureScreen(page, 'game-review', 'empty');
  await writeTeamDocuments(teamId, {
    memberships: [{id: coach.id, role: 'family'}],
  });
  await waitForText(page, "This isn't available to you.");
  await captureScreen(page, 'game-review', 'not-permitted');
});

test('reviewing offline', async ({openApp}) => {
  const {coach, teamId} = await createMediaSeasonFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Watch');
  await pressButton(page, /^Review and publish/);
  await pressButton(page, /^vs Northgate/);
  await waitForText(page, 'Hawks vs Northgate Rovers');
  await page.context().setOffline(true);
  await captureScreen(page, 'review-and-publish', 'offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Cut a highlight');
  await waitForPlayback(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'highlight-editor', 'offline');
});

test('Review and publish while loading', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Watch');
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Review and publish');
  await captureScreen(page, 'review-and-publish', 'loading');
});
