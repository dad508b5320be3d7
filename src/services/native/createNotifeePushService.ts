import {createPushService} from '../notifications/createPushService';
import type {PushService} from '../notifications/PushService';
import type {UserContext} from '../UserContext';
import {createNotifeeNotificationCenter} from './createNotifeeNotificationCenter';

export function createNotifeePushService(context: UserContext): PushService {
  return createPushService(
    context,
    createNotifeeNotificationCenter(context.crashReporter),
  );
}
