import {DAY_MS, HOUR_MS} from '../../domain/common/time';
import {getTeamPath} from '../../domain/paths';
import {
  writeDocuments,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {expect, test} from '../../tests/support/browserTest';
import {buildEvent} from '../../tests/support/factories';
import {pressButton} from '../../tests/support/pageActions';
import {buildGameState} from '../../tests/support/scoringFactories';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {
  createEmptyTeamFixture,
  createTeamFixture,
} from '../../tests/support/teamFixture';
import {
  ALL_SIZE_NAMES,
  captureScreen,
  failQueries,
  suspendRequests,
} from './captureScreen';

const GAME_ROW = {name: /^vs Oak Park United/};

test('schedule of a manager', async ({openApp}) => {
  const {manager, teamId, events} = await createSeasonFixture();
  await writeTeamDocuments(teamId, {
    events: events
      .filter(({title}) => title === 'Set pieces')
      .map(({id}) => ({id, status: 'cancelled'})),
  });
  const page = await openApp({user: manager, teamId});
  await page.getByText('Noor Haddad').waitFor();
  await captureScreen(page, 'schedule', 'staff', ALL_SIZE_NAMES);

  await page.getByRole('radio', {name: 'Past'}).click();
  await page.getByText('at Hillcrest SC').waitFor();
  await captureScreen(page, 'schedule', 'past');

  await page.getByRole('button', {name: 'More options'}).click();
  await captureScreen(page, 'schedule', 'menu');

  await page.getByRole('button', {name: 'Availability grid'}).click();
  await page.getByText('Player', {exact: true}).waitFor();
  await captureScreen(page, 'availability-grid', 'filled', ALL_SIZE_NAMES);

  await page.context().setOffline(true);
  await page
    .getByText(/You're offline/)
    .last()
    .waitFor();
  await captureScreen(page, 'availability-grid', 'offline');
});

test('schedule of a parent of two players', async ({openApp}) => {
  const {family, teamId} = await createSeasonFixture();
  const page = await openApp({user: family, teamId});
  await page.getByText('Noor Haddad').waitFor();
  await captureScreen(page, 'schedule', 'family');

  await page
    .getByRole('button', {name: /Answer for/})
    .nth(1)
    .click();
  await captureScreen(page, 'schedule', 'answering');

  await page.getByRole('button', {name: 'Done'}).click();
  await page.context().setOffline(true);
  await page.getByText(/You're offline/).waitFor();
  await captureScreen(page, 'schedule', 'offline');
});

test('schedule with a live game, seen from another time zone', async ({
  openApp,
}) => {
  const {scorekeeper, teamId, game} = await createSeasonFixture();
  const start = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  await writeTeamDocuments(teamId, {
    events: [{id: game.id, status: 'live', start, end: start + 2 * HOUR_MS}],
    gameStates: [
      buildGameState({eventId: game.id, homeScore: 2, awayScore: 1}),
    ],
  });
  const page = await openApp({
    user: scorekeeper,
    teamId,
    timezoneId: 'America/New_York',
  });
  await page.getByRole('button', GAME_ROW).waitFor();
  await captureScreen(page, 'schedule', 'live-in-another-zone');
});

test('schedule while loading', async ({openApp}) => {
  const {family, teamId} = await createSeasonFixture();
  const page = await openApp({user: family, teamId});
  await page.getByRole('button', GAME_ROW).waitFor();
  await suspendRequests(page, 'firestore');
  await page.getByRole('radio', {name: 'Past'}).click();
  await captureScreen(page, 'schedule', 'loading');
});

test('schedule that fails to load', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId});
  await page.getByRole('button', GAME_ROW).waitFor();
  await failQueries(page, 'events');
  await page.getByText('Try again', {exact: true}).waitFor();
  await captureScreen(page, 'schedule', 'error');
});

test('availability grid whose answers fail to load', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await page.getByRole('button', GAME_ROW).waitFor();
  await failQueries(page, 'availability');
  await pressButton(page, 'More options');
  await pressButton(page, /^Availability grid/);
  await page.getByText('Try again', {exact: true}).waitFor();
  await captureScreen(page, 'availability-grid', 'error');
});

test('schedule of a relative with a 24-hour clock in another time zone', async ({
  openApp,
}) => {
  const {family, teamId} = await createSeasonFixture();
  const page = await openApp({
    user: family,
    teamId,
    timezoneId: 'Europe/Berlin',
    locale: 'de-DE',
  });
  await page.getByText('Noor Haddad').waitFor();
  await captureScreen(page, 'schedule', 'another-locale');
});

for (const memberName of ['coach', 'family'] as const) {
  test(`empty schedule of a ${memberName}`, async ({openApp}) => {
    const fixture = await createEmptyTeamFixture();
    const page = await openApp({
      user: fixture[memberName],
      teamId: fixture.teamId,
    });
    await page.getByText('No events yet.').waitFor();
    await captureScreen(page, 'schedule', `empty-${memberName}`);
  });
}

test('schedule after the last event', async ({openApp}) => {
  const {family, teamId, game} = await createTeamFixture();
  await writeDocuments({
    [getTeamPath(teamId)]: {record: {wins: 9, losses: 3, draws: 2}},
  });
  await writeTeamDocuments(teamId, {
    events: [buildEvent({id: game.id, teamId, start: Date.now() - 3 * DAY_MS})],
  });
  const page = await openApp({user: family, teamId});
  await page.getByText('See past events').waitFor();
  await captureScreen(page, 'schedule', 'season-over');
});

test('calendar subscription', async ({openApp}) => {
  const {family, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: family, teamId});
  await page.getByRole('button', {name: 'Add to my calendar'}).click();
  await page.getByText('Copy link').waitFor();
  await captureScreen(page, 'calendar', 'default');

  await suspendRequests(page, 'functions');
  await pressButton(page, 'Copy link');
  await captureScreen(page, 'calendar', 'loading');
});

test('availability grid while loading', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId});
  await page.getByText('Noor Haddad').waitFor();
  await suspendRequests(page, 'firestore');
  await pressButton(page, 'More options');
  await pressButton(page, /^Availability grid/);
  await captureScreen(page, 'availability-grid', 'loading');
});

test('availability grid without events', async ({openApp}) => {
  const {coach, teamId} = await createEmptyTeamFixture();
  const page = await openApp({user: coach, teamId});
  await pressButton(page, 'More options');
  await pressButton(page, /^Availability grid/);
  await page.getByRole('button', {name: 'Back'}).waitFor();
  await captureScreen(page, 'availability-grid', 'empty');
});

test('a long season, scrolled into its second page', async ({openApp}) => {
  const {family, teamId, game} = await createTeamFixture();
  await writeTeamDocuments(teamId, {
    events: Array.from({length: 600}, (_, index) =>
      buildEvent({
        teamId,
        title: `Round ${index + 1}`,
        start: game.start + (index + 1) * DAY_MS,
      }),
    ),
  });
  const page = await openApp({user: family, teamId});
  await page.getByRole('button', GAME_ROW).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByText('Round 30').count()).toBe(1);
  }).toPass();
  await captureScreen(page, 'schedule', 'large-team');
});
