import {signInWithEmailAndPassword} from 'firebase/auth';
import {BackHandler, Linking} from 'react-native';
import {createApiClient, createApiUser} from '../../dev/apiClient';
import {TEST_PASSWORD} from '../../dev/testLogins';
import {SECOND_MS} from '../../domain/common/time';
import {getUserPath} from '../../domain/paths';
import {createInviteLink} from '../../domain/teams/inviteCode';
import {readDocument} from '../support/adminDatabase';
import {createJoinableTeam} from '../support/createJoinableTeam';
import {
  createEmailAddress,
  createIncorrectCode,
  readLatestCode,
} from '../support/oneTimeCodes';
import {renderApp, type TestApp} from '../support/renderApp';
import {enterMailedCode, signInByPassword} from '../support/signInActions';

async function openSignIn() {
  const app = await renderApp();
  await app.pressControl('Skip');
  await app.pressControl('Sign in', 'radio');
  return app;
}

async function requestCode(app: TestApp, email: string) {
  await app.enterText('E-mail address', email);
  await app.pressControl('E-mail me a code instead');
}

test('the introduction is not shown again after a restart', async () => {
  const app = await renderApp();
  await app.pressControl('Next');
  await app.pressControl('Next');
  await app.pressControl('Get started');
  await app.findByLabelText('E-mail address');
  app.unmount();

  const restartedApp = await renderApp({device: app.device});

  expect(
    await restartedApp.findByLabelText('E-mail address'),
  ).toBeOnTheScreen();
});

test('the introduction leads to Sign up', async () => {
  const app = await renderApp();

  await app.pressControl('Skip');

  expect(await app.findByRole('radio', {name: 'Sign up'})).toBeChecked();
});

test("Android's back button returns to the introduction's previous step", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp();
  await app.pressControl('Next');
  await app.findByLabelText('Step 2 of 3');

  addBackListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0});

  expect(await app.findByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

test('an incorrect password shows on its field and keeps the typed text', async () => {
  const {email} = await createApiUser();
  const app = await openSignIn();

  await signInByPassword(app, email, 'incorrect');

  expect(
    await app
      .getField('Password')
      .findByText("That e-mail and password don't match."),
  ).toBeOnTheScreen();
  expect(app.getByLabelText('Password')).toHaveDisplayValue('incorrect');
});

test('signing in without a connection says that one is required', async () => {
  const app = await openSignIn();
  app.device.setAirplaneMode(true);

  await signInByPassword(app, createEmailAddress());

  expect(
    await app.findByText('Internet connection required.'),
  ).toBeOnTheScreen();
});

test('a sign-up by code asks for a name and stores the profile', async () => {
  const email = createEmailAddress();
  const app = await openSignIn();

  await requestCode(app, email);
  await enterMailedCode(app, email);
  await app.enterText('Your name', 'Robin Ames');
  await app.pressControl('Continue');

  await app.findByText('Create or join a team.');
  const userId = app.services.firebase.auth.currentUser?.uid ?? '';
  expect(await readDocument(getUserPath(userId))).toEqual({
    id: userId,
    email,
    displayName: 'Robin Ames',
    createdAt: expect.any(Number),
  });
});

test('a code that is pasted after an incorrect one replaces it', async () => {
  const {email} = await createApiUser();
  const app = await openSignIn();
  await requestCode(app, email);
  await app.findByText(/^Send a new code in/);
  const code = await readLatestCode(email);
  await app.enterText('Six-digit code', createIncorrectCode(code));
  await app.findByText(/^That code isn't right/);

  await app.enterText('Six-digit code', `${createIncorrectCode(code)} ${code}`);

  expect(await app.findByText('Create or join a team.')).toBeOnTheScreen();
});

test('a new code can be sent after the countdown', async () => {
  const {email} = await createApiUser();
  const app = await openSignIn();
  await requestCode(app, email);
  await app.findByText(/^Send a new code in/);
  const countdownEnd = Date.now() + 30 * SECOND_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(countdownEnd);

  await app.pressControl('Send a new code').finally(() => clock.mockRestore());
  await app.findByText('We sent a new code.');
  await enterMailedCode(app, email);

  expect(await app.findByText('Create or join a team.')).toBeOnTheScreen();
});

test('a code sign-in to an unverified account offers a new password', async () => {
  const {email} = await createApiUser({isEmailVerified: false});
  const app = await openSignIn();

  await requestCode(app, email);
  await enterMailedCode(app, email);

  expect(await app.findByText(/we removed its old password/)).toBeOnTheScreen();
});

test('Forgot password sets a new password after a code', async () => {
  const {id, email} = await createApiUser();
  const newPassword = `${TEST_PASSWORD}-2`;
  const app = await openSignIn();

  await app.enterText('E-mail address', email);
  await app.pressControl('Forgot password?');
  await app.pressControl('E-mail me a code');
  await enterMailedCode(app, email);
  await app.enterText('New password', newPassword);
  await app.pressControl('Save password');

  await app.findByText('Create or join a team.');
  const {user} = await signInWithEmailAndPassword(
    createApiClient().auth,
    email,
    newPassword,
  );
  expect(user.uid).toBe(id);
});

test('an invite link that was opened before sign-in fills in the invite code', async () => {
  const {inviteCode} = await createJoinableTeam();
  const {email} = await createApiUser();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(createInviteLink(inviteCode));
  const app = await openSignIn();

  await signInByPassword(app, email);
  await app.pressControl('Join team');

  expect(
    await app.findByLabelText('Lakeside Otters, switch team'),
  ).toBeOnTheScreen();
});
