import {expect, test} from '../../tests/support/browserTest';
import {
  createEmailAddress,
  createIncorrectCode,
  readLatestCode,
} from '../../tests/support/oneTimeCodes';
import {
  enterText,
  openTab,
  pressButton,
  selectOption,
} from '../../tests/support/pageActions';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {createApiUser} from '../apiClient';
import {TEST_PASSWORD} from '../testLogins';
import {ALL_SIZE_NAMES, captureScreen, suspendRequests} from './captureScreen';

test('introduction and sign-in', async ({openApp}) => {
  const page = await openApp();
  await expect(page.getByText("Know who's coming")).toBeVisible();
  await captureScreen(page, 'introduction', 'season', ALL_SIZE_NAMES);
  await pressButton(page, 'Next');
  await captureScreen(page, 'introduction', 'chat');
  await pressButton(page, 'Next');
  await captureScreen(page, 'introduction', 'game-day');
  await pressButton(page, 'Get started');
  await captureScreen(page, 'sign-up', 'empty');
  await selectOption(page, 'Sign in');
  await captureScreen(page, 'sign-in', 'empty', ALL_SIZE_NAMES);

  await enterText(page, 'E-mail address', 'dana@example.com');
  await enterText(page, 'Password', 'incorrect');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/don't match/)).toBeVisible();
  await captureScreen(page, 'sign-in', 'error');

  await pressButton(page, 'Privacy');
  await captureScreen(page, 'privacy', 'default');
  await pressButton(page, 'Back');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password', 'default');
  await pressButton(page, 'Back');

  await selectOption(page, 'Sign up');
  await page.context().setOffline(true);
  await pressButton(page, 'Create account');
  await expect(page.getByText('Internet connection required.')).toBeVisible();
  await captureScreen(page, 'sign-up', 'offline');

  await page.context().setOffline(false);
  await enterText(page, 'E-mail address', createEmailAddress());
  await enterText(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(page.getByText("What's your name?")).toBeVisible();
  await captureScreen(page, 'name-prompt', 'default');
});

test('sign-in by code', async ({openApp}) => {
  const {email} = await createApiUser({isEmailVerified: false});
  const page = await openApp();
  await pressButton(page, 'Skip');
  await enterText(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a code instead');
  await enterText(page, 'Six-digit code', '482');
  await captureScreen(page, 'sign-in-code', 'default');

  const code = await readLatestCode(email);
  await enterText(page, 'Six-digit code', createIncorrectCode(code));
  await expect(page.getByText(/code isn't right/)).toBeVisible();
  await captureScreen(page, 'sign-in-code', 'error');

  await enterText(page, 'Six-digit code', code);
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreen(page, 'password-prompt', 'removed');
});

test('account', async ({openApp}) => {
  const user = await createApiUser({
    displayName: 'Dana Chen',
    isEmailVerified: false,
  });
  const page = await openApp({user});
  await pressButton(page, 'Account');
  await captureScreen(page, 'account', 'unverified');

  await pressButton(page, /^Verify your e-mail/);
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await captureScreen(page, 'verify-email', 'default');
  await pressButton(page, 'Back');
  await pressButton(page, /^Name/);
  await enterText(
    page,
    'Your name',
    'Alexandria Montgomery-Featherstonehaugh de la Cruz-Whitfield',
  );
  await captureScreen(page, 'change-name', 'longest-text');
  await pressButton(page, 'Save');
  await expect(page.getByText('Name saved')).toBeInViewport();
  await expect(page.getByText('Name saved')).not.toBeInViewport();
  await captureScreen(page, 'account', 'longest-text');
  await pressButton(page, /^Password/);
  await pressButton(page, 'Save password');
  await captureScreen(page, 'change-password', 'error');
  await pressButton(page, 'Back');

  await pressButton(page, /^Delete account/);
  await captureScreen(page, 'account', 'confirm-deletion');
  await suspendRequests(page, 'functions');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account', 'deleting');
});

test('an invited parent on a shared device', async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const {inviteCode} = await coach.callFunction('regenerateInviteCode', {
    teamId,
  });
  const email = createEmailAddress();
  const page = await openApp({windowSize: 'phone'});
  await pressButton(page, 'Skip');
  await enterText(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a code instead');
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await enterText(page, 'Six-digit code', await readLatestCode(email));
  await enterText(page, 'Your name', 'Robin Ames');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Join a team');
  await enterText(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join team');
  await expect(page.getByRole('tab', {name: 'Schedule'})).toBeVisible();
  await captureScreen(page, 'schedule', 'new-member');

  await page.context().setOffline(true);
  await openTab(page, 'Chat');
  await enterText(page, 'Message', 'Hello from the Ames family!');
  await pressButton(page, 'Send');
  await captureScreen(page, 'chat', 'first-opened-offline');

  await pressButton(page, /switch team$/);
  await pressButton(page, 'Account');
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'account', 'sign-out-unsent');
});
