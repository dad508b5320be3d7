import {DAY_MS} from '../../domain/common/time';
import {getTeamDocumentPath} from '../../domain/paths';
import {
  deleteDocument,
  writeTeamDocuments,
} from '../../tests/support/adminDatabase';
import {test} from '../../tests/support/browserTest';
import {buildAvailability} from '../../tests/support/factories';
import {pressButton} from '../../tests/support/pageActions';
import {writePracticeSeries} from '../../tests/support/scheduleFixture';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {createTeamFixture} from '../../tests/support/teamFixture';
import {buildLargeRoster} from './buildLargeRoster';
import {captureScreen, failQueries, suspendRequests} from './captureScreen';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, `${text} `);
}

test('event detail of a family', async ({openApp}) => {
  const {family, teamId, game} = await createSeasonFixture();
  const page = await openApp({user: family, teamId, windowSize: 'phone'});
  await page.getByRole('button', {name: /^vs Oak Park United/}).click();
  await page.getByRole('heading', {name: 'Availability'}).waitFor();
  await captureScreen(page, 'event-detail', 'family');

  await page.getByRole('radio', {name: 'Maya Chen: Maybe'}).click();
  await page.getByRole('button', {name: 'Note for Maya Chen'}).click();
  await page.getByRole('textbox', {name: 'Note'}).fill('Dentist until 9:45');
  await captureScreen(page, 'event-detail', 'note');

  await page.getByRole('button', {name: 'Save note'}).click();
  await page.getByRole('link', {name: /^Directions/}).hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'event-detail', 'names-by-answer');

  await deleteDocument(getTeamDocumentPath(teamId, 'events', game.id));
  await page.getByText('This event was deleted.').waitFor();
  await captureScreen(page, 'event-detail', 'deleted');
});

test('event detail of a coach', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await page.getByRole('button', {name: /^Passing and shape/}).click();
  await page.getByText('Noor Haddad').waitFor();
  await captureScreen(page, 'event-detail', 'staff');

  await page.getByRole('button', {name: 'Event options'}).click();
  await page.getByRole('button', {name: 'Cancel event'}).click();
  await page
    .getByRole('dialog', {name: 'Cancel this event?'})
    .getByRole('button', {name: 'Cancel event'})
    .click();
  await page.getByText('This event is cancelled.').waitFor();
  await captureScreen(page, 'event-detail', 'cancelled');
});

test('the longest text in a large team', async ({openApp}) => {
  const {coach, teamId, game, otherPlayer} = await createTeamFixture();
  await writeTeamDocuments(teamId, {
    events: [
      {
        id: game.id,
        end: game.end + 2 * DAY_MS,
        seriesId: game.id,
        title: repeatToLength('Northern California Invitational', 80),
        opponent: repeatToLength('Wolverhampton Wanderers', 60),
        location: repeatToLength('1200 Alexandria Memorial Parkway,', 200),
        uniform: repeatToLength('Blue shirts and white socks,', 60),
        notes: repeatToLength('Bring water and shin guards.', 300),
      },
    ],
    players: [
      {id: otherPlayer.id, lastName: repeatToLength('Featherstonehaugh', 40)},
      ...buildLargeRoster(teamId, 198),
    ],
    availability: [
      buildAvailability({
        eventId: game.id,
        playerId: otherPlayer.id,
        note: repeatToLength('Arrives late from school.', 120),
      }),
    ],
  });
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await page.getByLabel('No reply: 199').waitFor();
  await captureScreen(page, 'schedule', 'longest-text');

  await page.getByRole('button', {name: /^Northern California/}).click();
  await captureScreen(page, 'event-detail', 'longest-text');

  await pressButton(page, 'Back');
  await pressButton(page, 'More options');
  await pressButton(page, /^Availability grid/);
  await page.getByText('Player', {exact: true}).waitFor();
  await captureScreen(page, 'availability-grid', 'large-team');
});

test('event detail without its answers', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId, windowSize: 'phone'});
  await page.getByText('Next up').waitFor();
  await failQueries(page, 'availability');
  await pressButton(page, /^Passing and shape/);
  await page.getByText('Try again', {exact: true}).waitFor();
  await captureScreen(page, 'event-detail', 'error');

  await suspendRequests(page, 'firestore');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'event-detail', 'loading');

  await page.context().setOffline(true);
  await captureScreen(page, 'event-detail', 'offline');

  await pressButton(page, 'Edit event');
  await pressButton(page, 'Save');
  await captureScreen(page, 'event-form', 'offline');
});

test('event form', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId});
  async function pickEndTime(time: string) {
    await page.getByRole('button', {name: /^End time/}).click();
    await page.getByLabel('Picker value').fill(time);
    await page.getByRole('button', {name: 'Done'}).click();
  }
  await page.getByRole('button', {name: 'New event'}).click();
  await page.getByRole('button', {name: 'Use Lakeview FC'}).waitFor();
  await captureScreen(page, 'event-form', 'new');

  await page.getByRole('radio', {name: 'Practice'}).click();
  await page.getByRole('switch').click();
  await pickEndTime('09:00');
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScreen(page, 'event-form', 'invalid-series');

  await pickEndTime('18:30');
  await suspendRequests(page, 'functions');
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScreen(page, 'event-form', 'saving');
});

test('event form of a series', async ({openApp}) => {
  const {coach, teamId} = await createTeamFixture();
  await writePracticeSeries(teamId);
  const page = await openApp({
    user: coach,
    teamId,
    timezoneId: 'Europe/London',
  });
  await page.getByRole('button', {name: /^Week 2/}).click();
  await captureScreen(page, 'schedule', 'rotated', ['tabletPortrait', 'phone']);

  await pressButton(page, 'Event options');
  await pressButton(page, 'Cancel event');
  await captureScreen(page, 'event-detail', 'cancelling-series');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Edit event');
  await captureScreen(page, 'event-form', 'editing-series');

  await writeTeamDocuments(teamId, {
    memberships: [{id: coach.id, role: 'family'}],
  });
  await page.getByText("This isn't available to you.").waitFor();
  await captureScreen(page, 'event-form', 'not-permitted');
});
