import {waitFor} from '@testing-library/react-native';
import {signInWithEmailAndPassword, signOut} from 'firebase/auth';
import {
  createApiClient,
  createApiUser,
  updateAccount,
} from '../../dev/apiClient';
import {createFakePushService} from '../../dev/fakes/createFakePushService';
import {TEST_PASSWORD} from '../../dev/testLogins';
import {MINUTE_MS, SECOND_MS} from '../../domain/common/time';
import {
  readTeamCollection,
  readTeamDocument,
  writeDocuments,
  writeTeamDocuments,
} from '../support/adminDatabase';
import {createJoinableTeam} from '../support/createJoinableTeam';
import {readDeviceStorage} from '../support/readDeviceStorage';
import {renderApp, type TestApp} from '../support/renderApp';
import {enterMailedCode, signInByPassword} from '../support/signInActions';
import {createTeamFixture} from '../support/teamFixture';

async function openAccount(app: TestApp) {
  await app.pressControl(/switch team$/);
  await app.pressControl('Account');
}

async function queueAnswerOffline(app: TestApp) {
  await app.findByLabelText('Maya Chen: Going');
  app.device.setAirplaneMode(true);
  await app.pressControl('Maya Chen: Going', 'radio');
}

test("the next user of a device finds none of the previous user's data", async () => {
  const {family, teamId} = await createTeamFixture();
  const nextUser = await createApiUser();
  const clearAll = jest.fn(async () => {});
  const app = await renderApp({
    user: family,
    teamId,
    services: {
      createPushService: context => ({
        ...createFakePushService(context),
        clearAll,
      }),
    },
  });
  await app.findByLabelText('Maya Chen: Going');
  await app.device.secretStorage.setSecret(family.id, 'streamKey', 'secret');
  await openAccount(app);

  await app.pressControl(/^Sign out/);
  await app.findByText('Sign out of Fieldlight?');
  await app.pressControl('Sign out');
  await signInByPassword(app, nextUser.email);

  await app.findByText('Create or join a team.');
  expect(await readDeviceStorage(app.device)).not.toMatch(
    new RegExp([family.id, family.email, teamId, 'Maya'].join('|')),
  );
  expect(
    await app.device.secretStorage.getSecret(family.id, 'streamKey'),
  ).toBeNull();
  expect(clearAll).toHaveBeenCalled();
});

test('signing out warns about an unsent change', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await queueAnswerOffline(app);
  await openAccount(app);

  await app.pressControl(/^Sign out/);

  expect(await app.findByText(/^1 change hasn't been sent/)).toBeOnTheScreen();
});

test('a change that was queued before the sign-in expired is sent after the next sign-in', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await queueAnswerOffline(app);
  // Firebase Auth does the same when it finds that the refresh token is revoked.
  await signOut(app.services.firebase.auth);
  await app.findByLabelText('E-mail address');
  app.device.setAirplaneMode(false);

  await signInByPassword(app, family.email);

  await waitFor(async () =>
    expect(await readTeamCollection(teamId, 'availability')).toMatchObject([
      {status: 'going'},
    ]),
  );
});

test('a sign-in that is revoked elsewhere ends and leaves no team data on the device', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await app.findByLabelText('Maya Chen: Going');
  const validAfterSec = Math.round((Date.now() + MINUTE_MS) / SECOND_MS);

  await updateAccount(family.id, {validSince: String(validAfterSec)});
  await writeDocuments({[`tokenRevocations/${family.id}`]: {validAfterSec}});
  // Firestore checks a listener against the rules again when it has a change to deliver.
  await writeTeamDocuments(teamId, {
    memberships: [{id: family.id, displayName: 'Robin Ames'}],
  });

  await app.findByLabelText('E-mail address');
  await waitFor(async () =>
    expect(await readDeviceStorage(app.device)).not.toMatch(/Maya|Hawks/),
  );
});

test('a new member is prompted to verify their address', async () => {
  const {teamId, inviteCode} = await createJoinableTeam();
  const user = await createApiUser({isEmailVerified: false});
  const app = await renderApp({user});
  await app.pressControl('Join a team');
  await app.enterText('Invite code', inviteCode);
  await app.pressControl('Join team');

  await app.pressControl('Verify e-mail');
  await enterMailedCode(app, user.email);

  await app.findByText('E-mail address verified');
  expect(await readTeamDocument(teamId, 'memberships', user.id)).toMatchObject({
    isEmailVerified: true,
  });
});

test('a changed name appears on the Account screen', async () => {
  const app = await renderApp({user: await createApiUser()});
  await app.pressControl('Account');

  await app.pressControl(/^Name/);
  await app.enterText('Your name', 'Robin Ames');
  await app.pressControl('Save');

  expect(
    await app.findByRole('button', {name: /Robin Ames/}),
  ).toBeOnTheScreen();
});

test('the current password authorizes a new one', async () => {
  const user = await createApiUser();
  const newPassword = `${TEST_PASSWORD}-2`;
  const app = await renderApp({user});
  await app.pressControl('Account');

  await app.pressControl(/^Password/);
  await app.enterText('Current password', TEST_PASSWORD);
  await app.enterText('New password', newPassword);
  await app.pressControl('Save password');

  await app.findByText('Password saved');
  await expect(
    signInWithEmailAndPassword(createApiClient().auth, user.email, newPassword),
  ).resolves.toBeDefined();
});

test('a code authorizes a new password', async () => {
  const user = await createApiUser();
  const newPassword = `${TEST_PASSWORD}-2`;
  const app = await renderApp({user});
  await app.pressControl('Account');

  await app.pressControl(/^Password/);
  await app.pressControl('E-mail me a code instead');
  await enterMailedCode(app, user.email);
  await app.enterText('New password', newPassword);
  await app.pressControl('Save password');

  await app.waitForTextRemoval('Choose a new password');
  await expect(
    signInWithEmailAndPassword(createApiClient().auth, user.email, newPassword),
  ).resolves.toBeDefined();
});

test('deleting the account returns to Sign in and clears the device', async () => {
  const {family, teamId} = await createTeamFixture();
  const app = await renderApp({user: family, teamId});
  await openAccount(app);

  await app.pressControl(/^Delete account/);
  await app.pressControl('Delete my account');

  await app.findByLabelText('E-mail address');
  expect(await readDeviceStorage(app.device)).not.toContain(family.id);
});

test('a last coach is asked to hand over or delete the team before deleting the account', async () => {
  const {coach} = await createJoinableTeam();
  const app = await renderApp({user: coach});
  await app.pressControl('Account');

  await app.pressControl(/First hand over or delete Lakeside Otters/);

  expect(
    await app.findByText(/^You're the only coach of Lakeside Otters/),
  ).toBeOnTheScreen();
});
