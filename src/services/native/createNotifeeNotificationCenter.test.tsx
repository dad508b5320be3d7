import {NativeModules} from 'react-native';
import {HOUR_MS} from '../../../domain/common/time';
import type {Reminder} from '../notifications/NotificationCenter';
import {createNotifeeNotificationCenter} from './createNotifeeNotificationCenter';

// Only the native module is replaced, so notifee's own validation runs on each call.
jest.mock('react-native', () => ({
  Platform: {OS: 'android'},
  AppRegistry: {registerHeadlessTask: jest.fn()},
  NativeEventEmitter: jest.fn(() => ({addListener: jest.fn()})),
  NativeModules: {
    NotifeeApiModule: {
      createChannel: jest.fn(async () => {}),
      displayNotification: jest.fn(async () => {}),
      createTriggerNotification: jest.fn(async () => {}),
      getTriggerNotifications: jest.fn(),
    },
  },
}));

const nativeModule = NativeModules.NotifeeApiModule;
const center = createNotifeeNotificationCenter({recordError: jest.fn()});

const reminder: Reminder = {
  id: 'eventReminder/team/event',
  kind: 'eventReminder',
  kindLabel: 'Event reminders',
  title: 'Hawks & Owls',
  body: 'Ages <12\nBring water',
  target: {teamId: 'team', screen: 'event', eventId: 'event'},
  triggerAt: Date.now() + HOUR_MS,
};

test("displayAlert escapes a member's text for Android's HTML parser", async () => {
  await center.displayAlert(reminder);

  expect(nativeModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Hawks &amp; Owls',
      body: 'Ages &lt;12<br>Bring water',
    }),
  );
});

test('listReminders reads back what scheduleReminder stored', async () => {
  await center.scheduleReminder(reminder);
  const [notification, trigger] =
    nativeModule.createTriggerNotification.mock.lastCall;
  nativeModule.getTriggerNotifications.mockResolvedValue([
    {notification, trigger},
  ]);

  expect(await center.listReminders()).toEqual([reminder]);
});
