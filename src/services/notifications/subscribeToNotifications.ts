import type {EpochMs} from '../../../domain/common/time';
import type {UserNotification} from '../../../domain/notifications/models';
import type {Unsubscribe} from '../deviceServices';
import type {Database} from '../firebase/database';
import {createNotificationsQuery} from '../queries/notificationQueries';
import type {UserContext} from '../UserContext';

const CURSOR_KEY = 'notificationCursor';

export interface PushContext extends Pick<
  UserContext,
  'userId' | 'storage' | 'crashReporter'
> {
  database: Pick<Database, 'subscribeToQuery'>;
}

/**
 * The cursor is the `createdAt` of the newest notification that this device has handled. It starts at the
 * user's first sign-in here, so a new device shows no old notifications.
 */
export function subscribeToNotifications(
  {userId, database, storage, crashReporter}: PushContext,
  listener: (notification: UserNotification) => void,
): Unsubscribe {
  const handledIds = new Set<string>();
  let isActive = true;
  let stopListener: Unsubscribe | undefined;

  function storeCursor(cursor: EpochMs) {
    storage.writeRecord(CURSOR_KEY, cursor).catch(crashReporter.recordError);
  }

  function handleNotifications(notifications: UserNotification[]) {
    const newNotifications = notifications
      .filter(({id}) => !handledIds.has(id))
      .reverse();
    for (const notification of newNotifications) {
      handledIds.add(notification.id);
      // The TTL policy deletes a document some time after its expiry.
      const isExpired = notification.expiresAt <= Date.now();
      if (!isExpired && !notification.isMuted) {
        listener(notification);
      }
    }
    if (notifications[0]) {
      storeCursor(notifications[0].createdAt);
    }
  }

  async function startListener() {
    const cursor =
      (await storage.readRecord<EpochMs>(CURSOR_KEY)) ?? Date.now();
    if (!isActive) {
      return;
    }
    storeCursor(cursor);
    stopListener = database.subscribeToQuery(
      createNotificationsQuery(userId, cursor),
      handleNotifications,
      error => {
        // Rules deny the listener once the sign-in has ended, which also ends the session.
        if (error.details.code !== 'notPermitted') {
          crashReporter.recordError(error);
        }
      },
    );
  }

  startListener().catch(crashReporter.recordError);
  return () => {
    isActive = false;
    stopListener?.();
  };
}
