import {fireEvent, waitFor} from '@testing-library/react-native';
import {createFirestoreMediaStore} from '../../src/services/media/createFirestoreMediaStore';
import {readTeamCollection} from '../support/adminDatabase';
import {renderApp, type TestApp} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';
import {createJpegBase64} from '../support/testImages';
import {waitUntil} from '../support/waitUntil';
import {createMessage} from '../support/writeMessages';

const photoServices = {photoPicker: {pickPhoto: createJpegBase64}};

async function openProfile(app: TestApp, playerName: string) {
  await app.openTab('Roster');
  await app.pressControl(new RegExp(`^${playerName} · Number`));
}

async function choosePhoto(app: TestApp) {
  await app.pressControl('Add photo');
  await app.pressControl('Choose from library');
}

test('search narrows the roster', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.openTab('Roster');

  await app.enterText('Search players', 'hadad');

  expect(await app.findByText('1 player')).toBeOnTheScreen();
  expect(app.getByText('Noor Haddad')).toBeOnTheScreen();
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

test(`a family marks their player "Don't film"`, async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await openProfile(app, 'Maya Chen');

  fireEvent(
    await app.findByRole('switch', {name: "Don't film"}),
    'valueChange',
    true,
  );
  await app.pressControl("Don't film");

  expect(await app.findByRole('switch', {checked: true})).toBeOnTheScreen();
});

test('a photo chosen offline shows at once', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId, services: photoServices});
  await openProfile(app, 'Maya Chen');
  app.device.setAirplaneMode(true);

  await choosePhoto(app);

  expect(await app.findByLabelText('Photo of Maya Chen')).toBeOnTheScreen();
});

test('a photo upload survives a restart', async () => {
  const {family, teamId, linkedPlayer} = await createTeamFixture();
  const app = await renderApp({user: family, teamId, services: photoServices});
  await openProfile(app, 'Maya Chen');
  app.device.setAirplaneMode(true);
  await choosePhoto(app);
  await app.findByText("Uploads when you're online");

  app.unmount();
  await renderApp({device: app.device});
  app.device.setAirplaneMode(false);

  const photo = await waitUntil(
    async () => (await readTeamCollection(teamId, 'playerPhotos'))[0],
  );
  expect(photo.playerId).toBe(linkedPlayer.id);
});

describe('a device that has only opened Schedule', () => {
  const services = {createMediaStore: createFirestoreMediaStore};

  async function hasStoredRecord({device}: TestApp, keySuffix: string) {
    return (await device.storage.getAllKeys()).some(key =>
      key.endsWith(keySuffix),
    );
  }

  async function openSchedule() {
    const fixture = await createTeamFixture();
    const {coach, family, teamId, otherPlayer} = fixture;
    await coach.callFunction('setPlayerPhoto', {
      teamId,
      playerId: otherPlayer.id,
      photoKey: 'portrait',
      imageBase64: await createJpegBase64(),
    });
    await createMessage({teamId, authorId: coach.id, body: 'Bring water'});
    const app = await renderApp({user: family, teamId, services});
    for (const keySuffix of [
      'photos/portrait',
      'messages?latest',
      'events?upcoming',
    ]) {
      await waitUntil(() => hasStoredRecord(app, keySuffix));
    }
    return {...fixture, app};
  }

  test('shows the schedule, chat, roster, photos and teams after a restart in airplane mode', async () => {
    const {
      app: {device, unmount},
    } = await openSchedule();
    unmount();
    device.setAirplaneMode(true);

    const app = await renderApp({device, services});

    expect(await app.findByText('vs Oak Park United')).toBeOnTheScreen();
    await app.openTab('Chat');
    expect(await app.findByText('Bring water')).toBeOnTheScreen();
    await openProfile(app, 'Noor Haddad');
    expect(await app.findByLabelText('Photo of Noor Haddad')).toBeOnTheScreen();
    await app.pressControl('Back');
    await app.pressControl('Riverside Hawks, switch team');
    expect(await app.findByText('Riverside Hawks')).toBeOnTheScreen();
  });

  test('deletes the photo of a player whom a coach removes', async () => {
    const {app, coach, teamId, otherPlayer} = await openSchedule();

    await coach.callFunction('removePlayer', {
      teamId,
      playerId: otherPlayer.id,
    });

    await waitFor(async () =>
      expect(await hasStoredRecord(app, 'photos/portrait')).toBe(false),
    );
  });
});
