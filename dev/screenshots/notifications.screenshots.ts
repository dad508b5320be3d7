import {expect, test} from '../../tests/support/browserTest';
import {openTab, pressButton} from '../../tests/support/pageActions';
import {createSeasonFixture} from '../../tests/support/seasonFixture';
import {captureScreen} from './captureScreen';

test('notification permission and settings', async ({openApp}) => {
  const {family, teamId} = await createSeasonFixture();
  const page = await openApp({
    user: family,
    teamId,
    parameters: {denyNotifications: ''},
  });
  await expect(page.getByText("Don't miss a change")).toBeVisible();
  await captureScreen(page, 'schedule', 'notification-offer');

  await openTab(page, 'Chat');
  await captureScreen(page, 'chat', 'notification-offer');

  await pressButton(page, 'Turn on');
  await openTab(page, 'Team settings');
  await pressButton(page, /^Notifications/);
  await page.getByRole('switch').first().click();
  await expect(page.getByText('Open settings')).toBeVisible();
  await captureScreen(page, 'notification-settings', 'permission-denied');
});

test("a coach's notification settings", async ({openApp}) => {
  const {coach, teamId} = await createSeasonFixture();
  const page = await openApp({user: coach, teamId});
  await openTab(page, 'Team settings');
  await pressButton(page, /^Notifications/);
  await expect(page.getByRole('switch').first()).toBeEnabled();
  await captureScreen(page, 'notification-settings', 'coach');
});
