import {DAY_MS, HOUR_MS} from '../common/time';
import type {Membership} from '../teams/models';
import type {
  EventSummary,
  NotificationContent,
  NotificationJob,
  NotificationKind,
} from './models';

type EmailPolicy = 'always' | 'unlessMuted' | 'never';

/** A missed schedule change sends a family to the wrong place, so a mute does not stop its e-mail. */
const EMAIL_POLICY_BY_KIND: Partial<Record<NotificationKind, EmailPolicy>> = {
  eventMoved: 'always',
  eventCancelled: 'always',
  eventRestored: 'always',
  replyNeeded: 'unlessMuted',
  announcement: 'unlessMuted',
  liveNow: 'unlessMuted',
};

/** When `kind` also goes by e-mail, which reaches a member whose app is closed. */
export function getEmailPolicy(kind: NotificationKind): EmailPolicy {
  return EMAIL_POLICY_BY_KIND[kind] ?? 'never';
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

/** A notification that reports several kinds of change is muted only if each of those kinds is. */
export function isContentMuted(
  content: NotificationContent,
  mutedKinds: readonly NotificationKind[],
): boolean {
  const otherChanges = 'otherChanges' in content ? content.otherChanges : null;
  return (
    mutedKinds.includes(content.kind) &&
    (!otherChanges?.movedCount || mutedKinds.includes('eventMoved')) &&
    (!otherChanges?.addedCount || mutedKinds.includes('eventAdded'))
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
