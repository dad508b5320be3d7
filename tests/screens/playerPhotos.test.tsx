import {waitFor} from '@testing-library/react-native';
import {createFirestoreMediaStore} from '../../src/services/media/createFirestoreMediaStore';
import {readTeamCollection} from '../support/adminDatabase';
import {openProfile} from '../support/openProfile';
import {renderApp, type TestApp} from '../support/renderApp';
import {createTeamFixture} from '../support/teamFixture';
import {createJpegBase64} from '../support/testImages';
import {waitUntil} from '../support/waitUntil';
import {createMessage} from '../support/writeMessages';

const photoServices = {photoPicker: {pickPhoto: createJpegBase64}};

async function choosePhoto(app: TestApp) {
  await app.pressControl('Add photo');
  await app.pressControl('Choose from library');
}

test('a photo chosen offline shows at once', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId, services: photoServices});
  await openProfile(app, 'Maya Chen');
  app.device.setAirplaneMode(true);

  await choosePhoto(app);

  expect(await app.findByLabelText('Photo of Maya Chen')).toBeOnTheScreen();
});

test('the player form shows a photo that is waiting to upload', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId, services: photoServices});
  await openProfile(app, 'Maya Chen');
  app.device.setAirplaneMode(true);
  await choosePhoto(app);
  await app.findByText("Uploads when you're online");

  await app.pressControl('Edit player');

  await app.findByLabelText('First name');
  expect(app.getByText('Change photo')).toBeOnTheScreen();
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
