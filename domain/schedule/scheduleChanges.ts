import type {EpochMs} from '../common/time';
import {
  summarizeEvent,
  type NotificationContent,
} from '../notifications/models';
import {isEventMoved, type EventChange} from './eventChanges';
import type {TeamEvent} from './models';

export interface ScheduleChanges {
  addedEvents?: readonly TeamEvent[];
  edits?: readonly EventChange[];
  /** As they were before the cancellation. */
  cancelledEvents?: readonly TeamEvent[];
}

function listUpcomingEvents(events: readonly TeamEvent[], now: EpochMs) {
  return events
    .filter(({end, status}) => end > now && status !== 'final')
    .sort((first, second) => first.start - second.start);
}

function listUpcomingMoves(edits: readonly EventChange[], now: EpochMs) {
  return edits
    .filter(isEventMoved)
    .filter(
      ({event, previousEvent}) =>
        (event.status === 'scheduled' || event.status === 'live') &&
        Math.max(event.end, previousEvent.end) > now,
    )
    .sort((first, second) => first.event.start - second.event.start);
}

/**
 * The one notification for all changes to events that are not over, or `null` if there are none. It is
 * about the cancellations, or else the moves, or else the additions, and it counts the rest.
 */
export function summarizeScheduleChanges(
  {addedEvents = [], edits = [], cancelledEvents = []}: ScheduleChanges,
  now: EpochMs,
): NotificationContent | null {
  const cancellations = listUpcomingEvents(cancelledEvents, now);
  const moves = listUpcomingMoves(edits, now);
  const additions = listUpcomingEvents(addedEvents, now);
  const movedCount = moves.length;
  const addedCount = additions.length;

  if (cancellations[0]) {
    return {
      kind: 'eventCancelled',
      event: summarizeEvent(cancellations[0]),
      eventCount: cancellations.length,
      ...(movedCount + addedCount > 0 && {
        otherChanges: {movedCount, addedCount},
      }),
    };
  }
  if (moves[0]) {
    return {
      kind: 'eventMoved',
      event: summarizeEvent(moves[0].event),
      previousEvent: summarizeEvent(moves[0].previousEvent),
      eventCount: movedCount,
      ...(addedCount > 0 && {otherChanges: {movedCount: 0, addedCount}}),
    };
  }
  if (additions[0]) {
    return {
      kind: 'eventAdded',
      event: summarizeEvent(additions[0]),
      eventCount: addedCount,
    };
  }
  return null;
}

/** The one notification for the restored events that are not over, or `null` if there are none. */
export function summarizeRestoredEvents(
  restoredEvents: readonly TeamEvent[],
  now: EpochMs,
): NotificationContent | null {
  const events = listUpcomingEvents(restoredEvents, now);
  if (!events[0]) {
    return null;
  }
  return {
    kind: 'eventRestored',
    event: summarizeEvent(events[0]),
    eventCount: events.length,
  };
}
