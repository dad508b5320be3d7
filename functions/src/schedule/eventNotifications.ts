import {summarizeEvent} from '../../../domain/notifications/models';
import {
  isEventMoved,
  type EventChange,
} from '../../../domain/schedule/eventChanges';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {TeamTransaction} from '../common/teamTransaction';
import {enqueueNotification} from '../notifications/enqueueNotification';

/** Sends one notification for all of `events` that are not over yet. */
export function notifyOfEvents(
  context: TeamTransaction,
  kind: 'eventAdded' | 'eventCancelled',
  events: readonly TeamEvent[],
): void {
  const upcomingEvents = events
    .filter(({end, status}) => end > context.now && status !== 'final')
    .sort((first, second) => first.start - second.start);
  const [earliestEvent] = upcomingEvents;
  if (earliestEvent) {
    enqueueNotification(context, {
      kind,
      event: summarizeEvent(earliestEvent),
      eventCount: upcomingEvents.length,
    });
  }
}

/** Sends one notification for all of `changes` that move a scheduled event from or to the future. */
export function notifyOfMoves(
  context: TeamTransaction,
  changes: readonly EventChange[],
): void {
  const moves = changes
    .filter(isEventMoved)
    .filter(
      ({event, previousEvent}) =>
        (event.status === 'scheduled' || event.status === 'live') &&
        Math.max(event.end, previousEvent.end) > context.now,
    )
    .sort((first, second) => first.event.start - second.event.start);
  const [earliestMove] = moves;
  if (earliestMove) {
    enqueueNotification(context, {
      kind: 'eventMoved',
      event: summarizeEvent(earliestMove.event),
      previousEvent: summarizeEvent(earliestMove.previousEvent),
      eventCount: moves.length,
    });
  }
}
