import {readTeamCollection} from '../support/adminDatabase';
import {renderApp} from '../support/renderApp';
import {
  createEmptyTeamFixture,
  createTeamFixture,
} from '../support/teamFixture';

const GAME_ROW_NAME = /^vs Oak Park United/;

test('acceptance 2: an event that ends before its start is not saved, and the end field shows an error', async () => {
  const {coach, teamId} = await createEmptyTeamFixture();
  const app = await renderApp({user: coach, teamId});
  await app.pressControl('New event');
  await app.enterText('Title', 'Season opener');
  await app.pickDateTime('Start time', '10:00');
  await app.pickDateTime('End time', '09:00');

  await app.pressControl('Save');

  expect(
    await app.getField('End').findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
  expect(await readTeamCollection(teamId, 'events')).toEqual([]);
});

test("acceptance 3: a family's Maybe raises the total, and reaches the coach within 5 seconds", async () => {
  const {coach, family, teamId} = await createTeamFixture();
  const coachApp = await renderApp({user: coach, teamId});
  const familyApp = await renderApp({user: family, teamId});
  for (const app of [coachApp, familyApp]) {
    await app.pressControl(GAME_ROW_NAME);
    await app.findByRole('heading', {name: 'Availability'});
    expect(app.getByLabelText('Maybe: 0')).toBeOnTheScreen();
  }

  await familyApp.pressControl('Maya Chen: Maybe', 'radio');

  expect(await familyApp.findByLabelText('Maybe: 1')).toBeOnTheScreen();
  expect(
    await coachApp.findByLabelText('Maybe: 1', {}, {timeout: 5000}),
  ).toBeOnTheScreen();
});

test('acceptance 4: a family has no availability control for a player who is not linked to them', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});

  await app.pressControl(GAME_ROW_NAME);

  expect(await app.findByText('Noor Haddad')).toBeOnTheScreen();
  expect(app.queryAllByRole('radio', {name: /^Noor Haddad/})).toHaveLength(0);
  expect(app.getAllByRole('radio', {name: /^Maya Chen/})).toHaveLength(3);
});
