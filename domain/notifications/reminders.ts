import type {ReplyStatus} from '../availability/models';
import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from '../common/time';
import type {TeamEvent} from '../schedule/models';
import type {Membership} from '../teams/models';
import {isStaff} from '../teams/permissions';
import type {NotificationKind} from './models';

const LEAD_TIME_MS_BY_KIND = {
  eventReminder: 2 * HOUR_MS,
  replyNeeded: 2 * DAY_MS,
};

/** An event without a time starts at midnight. It counts as 10 AM, so that no reminder fires at night. */
const UNTIMED_EVENT_OFFSET_MS = 10 * HOUR_MS;

type ReminderKind = keyof typeof LEAD_TIME_MS_BY_KIND;

export interface PlannedReminder {
  kind: ReminderKind;
  event: TeamEvent;
  triggerAt: EpochMs;
}

interface ReminderInputs {
  events: readonly TeamEvent[];
  membership: Pick<Membership, 'role'>;
  mutedKinds: readonly NotificationKind[];
  now: EpochMs;
  /** One status for each player who is linked to the member. */
  listOwnReplies(eventId: string): ReplyStatus[];
}

function getArrivalTime({start, timing, arrivalMinutes}: TeamEvent): EpochMs {
  return timing === 'timed'
    ? start - (arrivalMinutes ?? 0) * MINUTE_MS
    : start + UNTIMED_EVENT_OFFSET_MS;
}

function listReminderKinds(
  membership: Pick<Membership, 'role'>,
  ownReplies: ReplyStatus[],
) {
  const kinds: ReminderKind[] = [];
  const hasDeclined =
    ownReplies.length > 0 && ownReplies.every(reply => reply === 'cant_go');
  if (ownReplies.includes('no_reply')) {
    kinds.push('replyNeeded');
  }
  if (isStaff(membership) || !hasDeclined) {
    kinds.push('eventReminder');
  }
  return kinds;
}

/** The future reminders of one member in one team. */
export function planReminders({
  events,
  membership,
  mutedKinds,
  now,
  listOwnReplies,
}: ReminderInputs): PlannedReminder[] {
  return events
    .filter(event => event.status === 'scheduled')
    .flatMap(event =>
      listReminderKinds(membership, listOwnReplies(event.id)).map(kind => ({
        kind,
        event,
        triggerAt: getArrivalTime(event) - LEAD_TIME_MS_BY_KIND[kind],
      })),
    )
    .filter(
      ({kind, triggerAt}) => triggerAt > now && !mutedKinds.includes(kind),
    );
}
