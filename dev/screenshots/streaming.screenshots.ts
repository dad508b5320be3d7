import type {Page} from '@playwright/test';
import {MAX_CONNECTION_GAP_MS} from '../../domain/broadcasts/timeline';
import {getTeamDocumentPath} from '../../domain/paths';
import {
  deleteDocument,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {
  openTab,
  pressButton,
  waitForText,
} from '../../tests/support/pageActions';
import {createScoringClient} from '../../tests/support/scoringClient';
import {buildGameState} from '../../tests/support/scoringFactories';
import {buildDestination} from '../../tests/support/streamingFactories';
import {
  addFacebookPage,
  addTeamChannel,
  createLiveFixture,
  createStreamingFixture,
} from '../../tests/support/streamingFixture';
import {createTeamFixture} from '../../tests/support/teamFixture';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  captureSubmitStates,
  failQueries,
  suspendRequests,
} from './captureScreen';

const LONG_NAME = 'Northwestern Metropolitan Thunderbirds Development Academy';

async function captureGoLive(
  page: Page,
  stateName: string,
  expectedText: string | RegExp,
) {
  await page
    .getByText(expectedText)
    .filter({visible: true})
    .first()
    .waitFor({timeout: 2 * MAX_CONNECTION_GAP_MS});
  await captureScreen(page, 'go-live', stateName, ALL_SIZE_NAMES);
}

test('Go live on YouTube', async ({openApp}) => {
  const fixture = await createStreamingFixture();
  const {coach, teamId, linkedPlayer, otherPlayer} = fixture;
  await addFacebookPage(coach, teamId);
  await writeTeamDocuments(teamId, {
    players: [{id: linkedPlayer.id, isFilmingDeclined: true}],
  });
  await createScoringClient(fixture).sendChanges(
    {type: 'playerScore', playerId: linkedPlayer.id, points: 1},
    {type: 'score', side: 'away', points: 1},
    {type: 'period', step: 1},
    {type: 'playerAction', playerId: otherPlayer.id, actionType: 'save'},
    {type: 'playerScore', playerId: linkedPlayer.id, points: 1},
  );
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  await captureGoLive(page, 'setup', 'Who can watch');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'on-air', /^ON AIR/);
  await page.context().setOffline(true);
  await captureGoLive(page, 'reconnecting', 'Reconnecting…');
  await captureGoLive(page, 'failed', 'The stream failed.');
  await page.context().setOffline(false);
  await pressButton(page, 'Restart');
  await page.getByText(/^ON AIR/).waitFor();
  await pressButton(page, 'Stop');
  await captureGoLive(page, 'stop-confirmation', 'Stop the stream?');
  await pressButton(page, 'Stop stream');
  await captureGoLive(page, 'ended', 'Stream ended.');
});

test('Go live on Facebook with the longest text', async ({openApp}) => {
  const fixture = await createTeamFixture({
    name: LONG_NAME,
    sport: 'basketball',
    color: 'maroon',
  });
  const {coach, teamId, game} = await addTeamChannel(fixture);
  await addFacebookPage(coach, teamId, {label: LONG_NAME});
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, opponent: LONG_NAME, title: `vs ${LONG_NAME}`}],
    gameStates: [
      buildGameState({
        eventId: game.id,
        homeScore: 108,
        awayScore: 102,
        periodLabel: '1st quarter',
      }),
    ],
  });
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  await page.getByRole('radio', {name: /Facebook Page/}).click();
  await captureGoLive(page, 'facebook', 'Stream key');
  await page.getByLabel('Stream key').fill('wrong-key');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'key-rejected', /refused the stream key/);
  await pressButton(page, 'Change settings');
  await page.getByLabel('Stream key').fill(`FB-${Date.now()}-0-key`);
  await pressButton(page, 'Mute');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'longest-text', /^ON AIR/);
  await pressButton(page, 'Add video link');
  await captureGoLive(page, 'video-link', 'Facebook video link');
});

test('Go live refusals', async ({openApp}) => {
  const {broadcaster, teamId, game} = await createStreamingFixture({
    isLiveEnabled: false,
  });
  const page = await openApp({
    user: broadcaster,
    teamId,
    parameters: {denyCapture: ''},
  });
  await pressButton(page, 'Go live');
  await captureGoLive(page, 'capture-denied', 'Open settings');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'error', /isn't enabled/);
  await page.context().setOffline(true);
  await captureGoLive(page, 'offline', 'Internet connection required.');
  await page.context().setOffline(false);
  await suspendRequests(page, 'functions');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'starting', 'Who can watch');
  await deleteDocument(getTeamDocumentPath(teamId, 'events', game.id));
  await captureGoLive(page, 'deleted', 'This game has been deleted.');
});

test('Go live with an encoder that fails', async ({openApp}) => {
  const {broadcaster, teamId} = await createStreamingFixture();
  const page = await openApp({user: broadcaster, teamId});
  await page.route('**/sessions/*', route =>
    route.fulfill({json: [{type: 'encoderFailed'}]}),
  );
  await pressButton(page, 'Go live');
  await pressButton(page, 'Start');
  await captureGoLive(page, 'encoder-failed', "The camera couldn't start.");
  await writeTeamDocuments(teamId, {
    memberships: [{id: broadcaster.id, isBroadcaster: false}],
  });
  await captureGoLive(page, 'not-permitted', "This isn't available to you.");
});

test('Destinations that have not loaded', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await failQueries(page, 'destinations');
  await openTab(page, 'Team settings');
  await pressButton(page, 'Destinations');
  await waitForText(page, 'Try again');
  await captureScreen(page, 'destinations', 'error');
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'destinations', 'loading');
  await page.context().setOffline(true);
  await captureScreen(page, 'destinations', 'offline');
});

test('Go live with destinations that have not loaded', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await failQueries(page, 'destinations');
  await pressButton(page, 'Go live');
  await captureGoLive(page, 'load-error', 'Try again');
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'go-live', 'loading', ALL_SIZE_NAMES);
});

test('Go live while another device is live', async ({openApp}) => {
  const {coach, teamId} = await createLiveFixture();
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  await captureGoLive(page, 'already-live', 'Already live.');
});

test('Destinations', async ({openApp}) => {
  const {coach, broadcaster, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  await captureGoLive(
    page,
    'no-destination',
    'Connect a destination to go live.',
  );
  await pressButton(page, 'Connect a destination');
  await page.getByText('No destinations yet.').waitFor();
  await captureScreen(page, 'destinations', 'empty');

  await addFacebookPage(coach, teamId);
  await writeTeamDocuments(teamId, {
    destinations: [
      buildDestination({
        teamId,
        ownerUserId: coach.id,
        teamShared: true,
        approvedBy: coach.id,
      }),
      buildDestination({
        teamId,
        ownerUserId: coach.id,
        label: LONG_NAME,
        status: 'needs_reconnect',
      }),
      buildDestination({
        teamId,
        ownerUserId: broadcaster.id,
        label: 'Touchline TV',
        teamShared: true,
      }),
    ],
  });
  await page.getByText('Awaiting approval').waitFor();
  await captureScreen(page, 'destinations', 'filled');
});

test('Facebook Page form', async ({openApp}) => {
  const {broadcaster, teamId} = await createTeamFixture();
  const destinationId = await addFacebookPage(broadcaster, teamId);
  const page = await openApp({user: broadcaster, teamId});
  await pressButton(page, 'Go live');
  await pressButton(page, 'Manage destinations');
  await pressButton(page, 'Edit Hawks Families');
  await page.getByLabel('Page link').waitFor();
  await captureScreen(page, 'facebook-page-form', 'filled');
  await captureSubmitStates(page, 'facebook-page-form');
  await deleteDocument(
    getTeamDocumentPath(teamId, 'destinations', destinationId),
  );
  await page.getByLabel('Page link').waitFor({state: 'detached'});
  await captureScreen(page, 'facebook-page-form', 'deleted');

  await pressButton(page, 'Back to Destinations');
  await pressButton(page, 'Add Facebook Page');
  await page.getByLabel('Page link').fill('instagram.com/hawks');
  await pressButton(page, 'Save');
  await waitForText(page, 'Fill this in.');
  await captureScreen(page, 'facebook-page-form', 'invalid');
});
