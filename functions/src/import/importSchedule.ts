import {planScheduleImport} from '../../../domain/import/planScheduleImport';
import {
  createEventRecord,
  isEventMoved,
  reviseEvent,
  type EventChange,
} from '../../../domain/schedule/eventChanges';
import type {TeamEvent} from '../../../domain/schedule/models';
import {getTeamCollection, readDocuments} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {assertEventCapacity} from '../schedule/eventLimit';
import {notifyOfEvents, notifyOfMoves} from '../schedule/eventNotifications';
import {writeEvents} from '../schedule/eventRecords';

/** An import sends one notification. Moves take precedence, because families have planned for the old times. */
function notifyOfImport(
  context: TeamTransaction,
  addedEvents: TeamEvent[],
  updates: EventChange[],
) {
  const hasUpcomingMove = updates.some(
    update =>
      isEventMoved(update) &&
      Math.max(update.event.end, update.previousEvent.end) > context.now,
  );
  if (hasUpcomingMove) {
    notifyOfMoves(context, updates);
  } else {
    notifyOfEvents(context, 'eventAdded', addedEvents);
  }
}

export const importSchedule = createTeamCallable(
  'importSchedule',
  'manageTeam',
  async ({teamId, events}, context) => {
    const {transaction, team, now} = context;
    const collection = getTeamCollection(teamId, 'events');
    const plan = planScheduleImport(
      events,
      await readDocuments(transaction, collection),
      team.timeZone,
    );

    const addedEvents: TeamEvent[] = [];
    const updates: EventChange[] = [];
    const rekeyedEvents: TeamEvent[] = [];
    for (const {action, details, importKey, storedEvent, changes} of plan) {
      if (!storedEvent) {
        addedEvents.push(
          createEventRecord(
            details,
            {id: collection.doc().id, teamId, seriesId: null, importKey},
            now,
          ),
        );
      } else if (action === 'update') {
        updates.push({
          previousEvent: storedEvent,
          event: reviseEvent(storedEvent, {...changes, importKey}, now),
        });
      } else if (storedEvent.importKey !== importKey) {
        // The key lets the next import follow this event when it moves.
        rekeyedEvents.push({...storedEvent, importKey});
      }
    }

    await assertEventCapacity(context, addedEvents.length);
    writeEvents(context, [
      ...addedEvents,
      ...updates.map(update => update.event),
      ...rekeyedEvents,
    ]);
    notifyOfImport(context, addedEvents, updates);
    return {addedCount: addedEvents.length, updatedCount: updates.length};
  },
);
