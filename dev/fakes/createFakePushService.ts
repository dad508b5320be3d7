import {createPushService} from '../../src/services/notifications/createPushService';
import type {DeviceAlert} from '../../src/services/notifications/NotificationCenter';
import type {PushService} from '../../src/services/notifications/PushService';
import type {UserContext} from '../../src/services/UserContext';
import {
  createFakeNotificationCenter,
  type FakeNotificationOptions,
} from './createFakeNotificationCenter';

function logAlert({title, body}: DeviceAlert) {
  if (process.env.NODE_ENV !== 'test') {
    console.info(`Notification: ${title} — ${body}`);
  }
}

/** Writes each alert to the console instead of the device's notification centre. */
export function createFakePushService(
  context: UserContext,
  options?: FakeNotificationOptions,
): PushService {
  return createPushService(
    context,
    createFakeNotificationCenter({onDisplay: logAlert, ...options}),
  );
}
