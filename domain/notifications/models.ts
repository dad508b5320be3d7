import type {EpochMs} from '../common/time';
import type {GameResult, TeamEvent} from '../schedule/models';

/** The state of an event at the time of a notification. */
export type EventSummary = Pick<
  TeamEvent,
  'id' | 'title' | 'start' | 'timing' | 'location'
>;

/** `eventCount` is above 1 for a series or an import, and `event` is then the earliest one. */
export type NotificationContent =
  | {kind: 'eventAdded'; event: EventSummary; eventCount: number}
  | {
      kind: 'eventMoved';
      event: EventSummary;
      previousEvent: EventSummary;
      eventCount: number;
    }
  | {kind: 'eventCancelled'; event: EventSummary; eventCount: number}
  | {kind: 'replyNeeded'; event: EventSummary}
  | {kind: 'announcement'; body: string}
  | {kind: 'memberJoined'; displayName: string}
  | {kind: 'liveNow'; event: EventSummary; broadcastId: string}
  | {kind: 'finalScore'; event: EventSummary; result: GameResult}
  | {kind: 'replayPublished'; mediaItemId: string; title: string};

/** Chat alerts come from the messages themselves and have no notification document. */
export type NotificationKind = NotificationContent['kind'] | 'chat';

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

export function summarizeEvent({
  id,
  title,
  start,
  timing,
  location,
}: TeamEvent): EventSummary {
  return {id, title, start, timing, location};
}
