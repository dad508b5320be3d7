import {expect, type Page} from '@playwright/test';
import {HOUR_MS} from '../../domain/common/time';
import {getTeamDocumentPath} from '../../domain/paths';
import {
  deleteDocument,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {test, type OpenApp} from '../../tests/support/browserTest';
import {
  pressButton,
  selectOption,
  waitForText,
} from '../../tests/support/pageActions';
import {buildPlayer} from '../../tests/support/factories';
import {FINAL, HOME_POINT} from '../../tests/support/localGame';
import {
  createSeasonFixture,
  type SeasonFixture,
} from '../../tests/support/seasonFixture';
import {addTeamChannel} from '../../tests/support/streamingFixture';
import {waitForElapsedSec} from '../../tests/support/streamingPageActions';
import {WINDOW_SIZES} from '../../tests/support/windowSizes';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  failQueries,
  suspendRequests,
} from './captureScreen';
import {createLiveGameFixture} from './scoredGames';

async function openScoreboard(
  openApp: OpenApp,
  {coach, teamId}: SeasonFixture,
) {
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Keep score');
  await page.getByRole('radio', {name: '#9 Maya Chen', exact: true}).waitFor();
  return page;
}

/** Opens the game as its own screen, which then stays open at every size. */
async function openGameScreen(page: Page) {
  await page.setViewportSize(WINDOW_SIZES.phone);
  await page.getByText('Play by play').waitFor({state: 'detached'});
  await pressButton(page, /vs Oak Park United/);
}

async function captureGameReport(
  page: Page,
  stateName: string,
  lastHeading: string | RegExp,
) {
  await page.getByRole('heading', {name: lastHeading}).hover();
  await page.mouse.wheel(0, 240);
  await captureScreen(page, 'game-report', stateName);
}

function captureScoreboard(page: Page, stateName: string) {
  return captureScreen(page, 'scoreboard', stateName, ALL_SIZE_NAMES);
}

test('Scoreboard during a game', async ({openApp}) => {
  const page = await openScoreboard(openApp, await createLiveGameFixture());
  await captureScoreboard(page, 'live');
  await page.getByRole('radio', {name: '#9 Maya Chen'}).click();
  await captureScoreboard(page, 'player-selected');
  await pressButton(page, 'Assist');
  await pressButton(page, 'Home +1');
  await pressButton(page, /Who scored/);
  await captureScoreboard(page, 'who-scored');
  await pressButton(page, 'Close');
  await pressButton(page, 'Final');
  await captureScoreboard(page, 'confirm-final');
  await pressButton(page, 'End game');
  await page.getByRole('button', {name: 'Reopen game'}).waitFor();
  await captureScoreboard(page, 'final');
});

for (const sport of ['basketball', 'baseball', 'volleyball'] as const) {
  test(`a ${sport} game`, async ({openApp}) => {
    const page = await openScoreboard(
      openApp,
      await createLiveGameFixture(sport),
    );
    await captureScoreboard(page, sport);
    await pressButton(page, 'Back');
    await captureScreen(page, 'game-summary', sport);
    await openGameScreen(page);
    await captureGameReport(page, sport, /^Score by/);
  });
}

test('Scoreboard on a bad connection', async ({openApp}) => {
  const fixture = await createLiveGameFixture();
  const page = await openScoreboard(openApp, fixture);
  await page.route(
    '**/applyScoreChange',
    async route => {
      await fixture.sendChange(HOME_POINT);
      await route.continue();
    },
    {times: 1},
  );
  await pressButton(page, 'Away +1');
  await page.getByText('Score was updated by someone else.').waitFor();
  await captureScoreboard(page, 'conflict');

  await pressButton(page, 'Back');
  await waitForText(page, "1 score change wasn't saved.");
  await captureScreen(page, 'schedule', 'score-not-saved');

  await pressButton(page, 'OK');
  await pressButton(page, 'Keep score');
  await suspendRequests(page, 'functions');
  await pressButton(page, 'Away +1');
  await expect(page.getByLabel('Saving').locator('..')).toHaveCSS(
    'opacity',
    '1',
  );
  await captureScoreboard(page, 'saving');

  await page.context().setOffline(true);
  await page.getByText('Offline – changes paused.').waitFor();
  await captureScoreboard(page, 'offline');
});

test('Scoreboard without a game to score', async ({openApp}) => {
  const fixture = await createSeasonFixture();
  const {teamId, game, coach} = fixture;
  const page = await openScoreboard(openApp, fixture);
  await captureScoreboard(page, 'empty');
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, status: 'cancelled'}],
  });
  await page.getByText('This game is cancelled.').waitFor();
  await captureScoreboard(page, 'cancelled');
  await deleteDocument(getTeamDocumentPath(teamId, 'events', game.id));
  await page.getByText('This game has been deleted.').waitFor();
  await captureScoreboard(page, 'deleted');
  await writeTeamDocuments(teamId, {
    memberships: [{id: coach.id, isScorekeeper: false}],
  });
  await page.getByText("This isn't available to you.").waitFor();
  await captureScoreboard(page, 'not-permitted');
});

test('Scoreboard while loading', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId});
  await page.getByRole('button', {name: 'Keep score'}).waitFor();
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Keep score');
  await captureScoreboard(page, 'loading');
});

test('Scoreboard that cannot load', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId});
  await failQueries(page, 'gameStates');
  await pressButton(page, 'Keep score');
  await waitForText(page, 'Try again');
  await captureScoreboard(page, 'error');
});

test('Scoreboard with the longest names and a large team', async ({
  openApp,
}) => {
  const fixture = await createLiveGameFixture('soccer', {
    name: 'Riverside Community Recreation Association Thunderhawks',
  });
  const {teamId, game} = fixture;
  await writeTeamDocuments(teamId, {
    events: [
      {
        id: game.id,
        opponent: 'Oak Park and Surrounding Districts Intercontinentals',
      },
    ],
    players: Array.from({length: 188}, (_, index) =>
      buildPlayer({
        teamId,
        firstName: 'Alexandria-Josephine',
        lastName: 'Montgomery-Featherstonehaugh',
        number: index < 70 ? index + 30 : null,
      }),
    ),
  });
  const page = await openScoreboard(openApp, fixture);
  await captureScoreboard(page, 'large-team');
  await pressButton(page, 'Back');
  await captureScreen(page, 'game-summary', 'longest-text');
});

test('a game report as a family sees it', async ({openApp}) => {
  const {coach, family, teamId, players, sendChange} =
    await createLiveGameFixture();
  const page = await openApp({user: family, teamId});
  await page.getByText('Goal · #9 Maya Chen').waitFor();
  await captureScreen(page, 'game-summary', 'live');
  await sendChange(FINAL);
  await openGameScreen(page);
  await waitForText(page, 'Player totals');
  await captureScreen(page, 'game-summary', 'final');
  await captureGameReport(page, 'final', 'Player totals');
  const scorerId = players.find(({number}) => number === 9)?.id ?? '';
  await coach.callFunction('removePlayer', {teamId, playerId: scorerId});
  await waitForText(page, 'Former player');
  await captureGameReport(page, 'removed-player', 'Player totals');
});

test('season totals', async ({openApp}) => {
  const {family, teamId, sendChange} = await createLiveGameFixture();
  await sendChange(FINAL);
  const page = await openApp({user: family, teamId});
  await page.getByRole('radio', {name: 'Past'}).click();
  await page.getByText('Season record').waitFor();
  await captureScreen(page, 'schedule', 'season-record');
  await page.getByRole('tab', {name: 'Roster'}).click();
  await pressButton(page, /Maya Chen/);
  await page.getByText('Season totals').waitFor();
  await captureScreen(page, 'player-profile', 'season-totals');
});

test('entering a result', async ({openApp}) => {
  const {coach, teamId, game} = await createSeasonFixture();
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, start: Date.now(), end: Date.now() + HOUR_MS}],
  });
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await pressButton(page, /vs Oak Park United/);
  await page.getByText('Enter result').waitFor();
  await captureScreen(page, 'game-report', 'not-scored');
  await pressButton(page, /^Enter result/);
  await page.getByRole('textbox', {name: 'Riverside Hawks'}).fill('3');
  await pressButton(page, 'Save result');
  await captureScreen(page, 'game-report', 'result-form-error');
});

test('scoring a basketball game on Go live', async ({openApp}) => {
  const {coach, teamId} = await addTeamChannel(
    await createLiveGameFixture('basketball'),
  );
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'Go live');
  await pressButton(page, 'Start');
  await waitForElapsedSec(page, 3);
  await captureScreen(page, 'go-live', 'basketball', ALL_SIZE_NAMES);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {left: 47, right: 47, bottom: 21},
  });
  await captureScreen(page, 'go-live', 'safe-area-insets', ['phoneLandscape']);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {insets: {}});
  await pressButton(page, /more scoring controls/);
  await captureScreen(page, 'go-live', 'scoring-sheet', ALL_SIZE_NAMES);
  await selectOption(page, '#9 Maya Chen');
  await captureScreen(page, 'go-live', 'player-action', ALL_SIZE_NAMES);
});
