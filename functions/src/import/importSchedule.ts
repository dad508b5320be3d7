import type {ImportedEvent} from '../../../domain/import/contract';
import {planScheduleImport} from '../../../domain/import/planScheduleImport';
import {
  createEventRecord,
  reviseEvent,
  type EventChange,
} from '../../../domain/schedule/eventChanges';
import type {TeamEvent} from '../../../domain/schedule/models';
import {toWallClock} from '../../../domain/schedule/zonedTime';
import {
  reconcileStreaming,
  STREAMING_SECRETS,
} from '../broadcasts/reconcileStreaming';
import {createUserCallable} from '../common/callable';
import {getTeamCollection, readDocuments} from '../common/database';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {assertEventCapacity} from '../schedule/eventLimit';
import {writeEvents} from '../schedule/eventRecords';
import {notifyOfScheduleChanges} from '../schedule/notifyOfScheduleChanges';

async function saveImportedEvents(
  context: TeamTransaction,
  importedEvents: ImportedEvent[],
) {
  const {
    transaction,
    team: {id: teamId, timeZone},
    now,
  } = context;
  const collection = getTeamCollection(teamId, 'events');
  const plan = planScheduleImport(
    importedEvents,
    await readDocuments(transaction, collection),
    {timeZone, today: toWallClock(now, timeZone).date},
  );

  const addedEvents: TeamEvent[] = [];
  const edits: EventChange[] = [];
  const cancelledEvents: TeamEvent[] = [];
  const rekeyedEvents: TeamEvent[] = [];
  for (const {action, details, importKey, storedEvent, changes} of plan) {
    if (action === 'add') {
      addedEvents.push(
        createEventRecord(
          details,
          {id: collection.doc().id, teamId, seriesId: null, importKey},
          now,
        ),
      );
    } else if (storedEvent && action === 'update') {
      edits.push({
        previousEvent: storedEvent,
        event: reviseEvent(
          storedEvent,
          {...changes, importKey, status: 'scheduled'},
          now,
        ),
      });
    } else if (storedEvent && action === 'cancel') {
      cancelledEvents.push({...storedEvent, importKey});
    } else if (storedEvent && storedEvent.importKey !== importKey) {
      // The key lets the next import follow this event when it moves.
      rekeyedEvents.push({...storedEvent, importKey});
    }
  }

  await assertEventCapacity(context, addedEvents.length);
  writeEvents(context, [
    ...addedEvents,
    ...edits.map(({event}) => event),
    ...cancelledEvents.map(event =>
      reviseEvent(event, {status: 'cancelled'}, now),
    ),
    ...rekeyedEvents,
  ]);
  notifyOfScheduleChanges(context, {addedEvents, edits, cancelledEvents});
  return {addedEvents, edits, cancelledEvents};
}

export const importSchedule = createUserCallable(
  'importSchedule',
  async ({teamId, events}, {userId}) => {
    const {addedEvents, edits, cancelledEvents} = await runTeamTransaction(
      {teamId, userId, permission: 'manageTeam'},
      context => saveImportedEvents(context, events),
    );
    // A game that is still scheduled can have a broadcast in preparation.
    if (cancelledEvents.some(({type}) => type === 'game')) {
      await reconcileStreaming(teamId);
    }
    return {
      addedCount: addedEvents.length,
      updatedCount: edits.length + cancelledEvents.length,
    };
  },
  {secrets: STREAMING_SECRETS},
);
