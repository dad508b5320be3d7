import {DAY_MS, HOUR_MS} from '../common/time';
import type {Membership} from '../teams/models';
import type {EventSummary, NotificationJob, NotificationKind} from './models';

const EMAIL_KINDS: readonly NotificationKind[] = [
  'eventMoved',
  'eventCancelled',
  'replyNeeded',
  'announcement',
  'liveNow',
];

/** Whether `kind` also goes by e-mail, which reaches a member whose app is closed. */
export function isSentByEmail(kind: NotificationKind): boolean {
  return EMAIL_KINDS.includes(kind);
}

/** How long a notification is still shown by a device that was not running when it was sent. */
export function getTimeToLiveMs(kind: NotificationKind): number {
  return kind === 'liveNow' ? 2 * HOUR_MS : 7 * DAY_MS;
}

export function isAddressedTo(
  {actorUserId, recipientUserIds, createdAt}: NotificationJob,
  {userId, joinedAt}: Membership,
): boolean {
  return (
    userId !== actorUserId &&
    joinedAt <= createdAt &&
    (recipientUserIds === null || recipientUserIds.includes(userId))
  );
}

export function hasTimeChanged(
  previousEvent: EventSummary,
  event: EventSummary,
): boolean {
  return (
    previousEvent.start !== event.start || previousEvent.timing !== event.timing
  );
}
