import type {EpochMs} from '../common/time';
import type {GameResult, TeamEvent} from '../schedule/models';

/** The state of an event at the time of a notification. */
export type EventSummary = Pick<
  TeamEvent,
  'id' | 'title' | 'start' | 'timing' | 'location'
>;

/** What one import or series changed besides the events that its notification is about. */
export interface OtherScheduleChanges {
  movedCount: number;
  addedCount: number;
}

/** `eventCount` is above 1 for a series or an import, and `event` is then the earliest one. */
export type NotificationContent =
  | {kind: 'eventAdded'; event: EventSummary; eventCount: number}
  | {
      kind: 'eventMoved';
      event: EventSummary;
      previousEvent: EventSummary;
      eventCount: number;
      otherChanges?: OtherScheduleChanges;
    }
  | {
      kind: 'eventCancelled';
      event: EventSummary;
      eventCount: number;
      otherChanges?: OtherScheduleChanges;
    }
  | {kind: 'eventRestored'; event: EventSummary; eventCount: number}
  | {kind: 'replyNeeded'; event: EventSummary}
  | {kind: 'announcement'; body: string}
  | {kind: 'memberJoined'; displayName: string}
  | {kind: 'liveNow'; event: EventSummary; broadcastId: string}
  | {kind: 'finalScore'; event: EventSummary; result: GameResult}
  | {kind: 'replayPublished'; mediaItemId: string; title: string};

/** The device derives `chat` and `eventReminder` from messages and events, so they have no document. */
export type NotificationKind =
  NotificationContent['kind'] | 'chat' | 'eventReminder';

/** An outbox entry, written in the transaction that makes the change and deleted after delivery. */
export interface NotificationJob {
  id: string;
  teamId: string;
  content: NotificationContent;
  /** The member who made the change. That member is not notified. */
  actorUserId: string | null;
  /** `null` addresses every member. */
  recipientUserIds: string[] | null;
  createdAt: EpochMs;
}

/** One member's copy of a job. `id` equals the job's ID, so a repeated delivery adds no second copy. */
export interface UserNotification {
  id: string;
  teamId: string;
  teamName: string;
  teamTimeZone: string;
  content: NotificationContent;
  actorUserId: string | null;
  /** A muted notification exists only for its e-mail, and no device displays it. */
  isMuted: boolean;
  isEmailPending: boolean;
  createdAt: EpochMs;
  /** Stored as a Timestamp for the TTL policy. The app's Firestore reader converts it. */
  expiresAt: EpochMs;
}

export function summarizeEvent({
  id,
  title,
  start,
  timing,
  location,
}: TeamEvent): EventSummary {
  return {id, title, start, timing, location};
}
