import type {DocumentReference, Timestamp} from 'firebase-admin/firestore';
import type {UserNotification} from '../../../domain/notifications/models';
import {getNotificationsPath} from '../../../domain/paths';
import {database} from '../common/database';

export interface StoredNotification extends Omit<
  UserNotification,
  'expiresAt'
> {
  expiresAt: Timestamp;
}

export function getNotificationReference(
  userId: string,
  notificationId: string,
) {
  return database
    .collection(getNotificationsPath(userId))
    .doc(notificationId) as DocumentReference<StoredNotification>;
}
