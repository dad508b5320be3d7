import type {EpochMs} from '../../../domain/common/time';
import type {UserNotification} from '../../../domain/notifications/models';
import {getNotificationsPath} from '../../../domain/paths';
import type {QueryDescriptor} from '../firebase/queryDescriptor';

/** Of the notifications that arrived while the app was closed, only this many of the newest are shown. */
const MAX_BACKLOG_LENGTH = 10;

export function createNotificationsQuery(
  userId: string,
  cursor: EpochMs,
): QueryDescriptor<UserNotification> {
  const path = getNotificationsPath(userId);
  return {
    key: path,
    source: 'collection',
    path,
    filters: [['createdAt', '>', cursor]],
    order: ['createdAt', 'desc'],
    limit: MAX_BACKLOG_LENGTH,
  };
}
