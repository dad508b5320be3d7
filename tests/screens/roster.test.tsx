import {fireEvent, waitFor} from '@testing-library/react-native';
import {readTeamDocument} from '../support/adminDatabase';
import {openProfile} from '../support/openProfile';
import {renderApp, setWindowSize} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';

test('search narrows the roster', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.openTab('Roster');

  await app.enterText('Search players', 'hadad');

  expect(await app.findByText('1 player')).toBeOnTheScreen();
  expect(app.getByText('Noor Haddad')).toBeOnTheScreen();
});

describe('a profile that is open when a tablet turns to portrait', () => {
  async function openProfileAndRotate() {
    const fixture = await createTeamFixture();
    const app = await renderApp({
      user: fixture.family,
      teamId: fixture.teamId,
      windowSize: 'tablet',
    });
    await openProfile(app, 'Maya Chen');
    setWindowSize('tabletPortrait');
    await app.findByText('Player profile');
    return {...fixture, app};
  }

  test('stays open', async () => {
    const {app} = await openProfileAndRotate();

    expect(app.getByRole('heading', {name: 'Maya Chen'})).toBeOnTheScreen();
  });

  test('closes when the player is removed', async () => {
    const {app, coach, teamId, linkedPlayer} = await openProfileAndRotate();

    await coach.callFunction('removePlayer', {
      teamId,
      playerId: linkedPlayer.id,
    });

    expect(await app.findByText('1 player')).toBeOnTheScreen();
  });
});

test("the first player's profile stays open in portrait after it was touched", async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId, windowSize: 'tablet'});
  await app.openTab('Roster');
  fireEvent(await app.findByText('Jersey number'), 'touchStart');

  setWindowSize('tabletPortrait');

  expect(await app.findByText('Player profile')).toBeOnTheScreen();
});

test('a coach adds two players without leaving the form', async () => {
  const {coach, teamId} = await createTeamFixture();
  const app = await renderApp({user: coach, teamId});
  await app.openTab('Roster');
  await app.pressControl('New player');

  await app.enterText('First name', 'Ava');
  await app.pressControl('Save and add another');
  await app.findByText('Ava is on the roster.');
  await app.enterText('First name', 'Zoe');
  await app.pressControl('Save');

  expect(await app.findByText('4 players')).toBeOnTheScreen();
});

test('a taken number shows on its field and keeps the entry', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await openProfile(app, 'Maya Chen');
  await app.pressControl('Edit player');

  await app.enterText('Jersey number', '1');
  await app.pressControl('Save');

  const field = app.getField('Jersey number');
  expect(
    await field.findByText('Another player already has this number.'),
  ).toBeOnTheScreen();
  expect(field.getByDisplayValue('1')).toBeOnTheScreen();
});

test('a save that fails after the form was closed is reported', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await openProfile(app, 'Maya Chen');
  await app.pressControl('Edit player');
  app.device.proxy.setMode('dropTraffic');
  await app.pressControl('Save');
  await app.findByRole('button', {name: 'Save', busy: true});
  await app.pressControl('Back');
  await app.waitForTextRemoval('First name');

  app.device.setAirplaneMode(true);

  expect(
    await app.findByText('Internet connection required.'),
  ).toBeOnTheScreen();
});

test("a family has no edit control on another family's player", async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});

  await openProfile(app, 'Noor Haddad');

  await app.findByRole('button', {name: 'This is my player'});
  expect(app.queryByRole('button', {name: /Edit player|Add photo/})).toBeNull();
});

test('removing a player returns the coach to Roster', async () => {
  const {coach, teamId} = await createTeamFixture();
  const app = await renderApp({user: coach, teamId});
  await openProfile(app, 'Noor Haddad');
  await app.pressControl('Edit player');

  await app.pressControl('Remove player');
  await app.pressControl('Remove');

  expect(await app.findByText('1 player')).toBeOnTheScreen();
});

test('a family picks their player and a coach confirms in one tap', async () => {
  const {coach, unlinkedFamily, teamId} = await createTeamFixture();
  const familyApp = await renderApp({user: unlinkedFamily, teamId});
  const coachApp = await renderApp({user: coach, teamId});
  await familyApp.openTab('Roster');
  await coachApp.openTab('Roster');

  await familyApp.pressControl('Pick your player');
  await familyApp.pressControl('Choose Noor Haddad');
  await coachApp.pressControl('Confirm Erik Lind as family of Noor Haddad');

  expect(await familyApp.findByText('Your player')).toBeOnTheScreen();
});

test('a family with one linked player sees their request for another', async () => {
  const {family, teamId, otherPlayer} = await createTeamFixture();
  await family.callFunction('requestPlayerLink', {
    teamId,
    playerId: otherPlayer.id,
  });

  const app = await renderApp({user: family, teamId});

  expect(
    await app.findByLabelText('Withdraw the request for Noor'),
  ).toBeOnTheScreen();
});

test(`a family marks their player "Don't film"`, async () => {
  const {family, teamId, linkedPlayer} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await openProfile(app, 'Maya Chen');

  fireEvent(
    await app.findByRole('switch', {name: "Don't film"}),
    'valueChange',
    true,
  );
  await app.pressControl("Don't film");

  await waitFor(async () =>
    expect(
      await readTeamDocument(teamId, 'players', linkedPlayer.id),
    ).toMatchObject({isFilmingDeclined: true}),
  );
  expect(app.getByRole('switch')).toBeChecked();
});
