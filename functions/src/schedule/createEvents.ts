import type {ParsedRequest} from '../../../domain/contract';
import {
  createEventChange,
  createEventRecord,
  type EventChange,
} from '../../../domain/schedule/eventChanges';
import {getStartDate} from '../../../domain/schedule/eventPeriod';
import type {TeamEvent} from '../../../domain/schedule/models';
import {expandSeries} from '../../../domain/schedule/recurrence';
import {
  getTeamCollection,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';
import {assertScoresUnaffected} from './assertScoresUnaffected';
import {assertEventCapacity} from './eventLimit';
import {writeEvents} from './eventRecords';
import {notifyOfScheduleChanges} from './notifyOfScheduleChanges';

/** What an earlier request with this `eventId` stored. */
async function readEarlierAttempt(
  {transaction, team}: TeamTransaction,
  eventId: string,
) {
  const collection = getTeamCollection(team.id, 'events');
  const firstEvent = await readOptionalDocument(
    transaction,
    collection.doc(eventId),
  );
  const series = firstEvent
    ? await readDocuments(
        transaction,
        collection.where('seriesId', '==', eventId),
      )
    : [];
  const laterEventByDate = new Map(
    series
      .filter(({id}) => id !== eventId)
      .map(event => [getStartDate(event, team.timeZone), event]),
  );
  return {firstEvent, laterEventByDate};
}

/** It reads and then writes, so call it after all other reads. */
async function deleteWithAnswers(
  {transaction, team}: TeamTransaction,
  events: TeamEvent[],
) {
  const answerSnapshots = await Promise.all(
    events.map(({id}) =>
      transaction.get(
        getTeamCollection(team.id, 'availability').where('eventId', '==', id),
      ),
    ),
  );
  answerSnapshots
    .flatMap(({docs}) => docs)
    .forEach(({ref}) => transaction.delete(ref));
  events.forEach(({id}) =>
    transaction.delete(getTeamCollection(team.id, 'events').doc(id)),
  );
}

/**
 * Creates an event or a series. The form can change before a retry that follows a lost response, so the
 * events of the earlier attempt are edited, added to and deleted until they match this request.
 */
export async function createEvents(
  context: TeamTransaction,
  {eventId, details, recurrence}: ParsedRequest<'saveEvent'>,
): Promise<void> {
  const {team, now} = context;
  const occurrences = recurrence
    ? expandSeries(details, recurrence, team.timeZone)
    : [details];
  const seriesId = recurrence ? eventId : null;
  const {firstEvent, laterEventByDate} = await readEarlierAttempt(
    context,
    eventId,
  );

  const addedEvents: TeamEvent[] = [];
  const edits: EventChange[] = [];
  const unmatchedEvents = new Set(laterEventByDate.values());
  for (const [index, occurrence] of occurrences.entries()) {
    const storedEvent =
      index === 0
        ? firstEvent
        : laterEventByDate.get(getStartDate(occurrence, team.timeZone));
    if (!storedEvent) {
      const id =
        index === 0 ? eventId : getTeamCollection(team.id, 'events').doc().id;
      addedEvents.push(
        createEventRecord(
          occurrence,
          {id, teamId: team.id, seriesId, importKey: null},
          now,
        ),
      );
      continue;
    }
    unmatchedEvents.delete(storedEvent);
    const edit = createEventChange(storedEvent, {...occurrence, seriesId}, now);
    if (edit) {
      edits.push(edit);
    }
  }
  const surplusEvents = [...unmatchedEvents].filter(
    ({status}) => status === 'scheduled',
  );

  await assertEventCapacity(context, addedEvents.length - surplusEvents.length);
  await assertScoresUnaffected(context, edits);
  await deleteWithAnswers(context, surplusEvents);
  writeEvents(context, [...addedEvents, ...edits.map(({event}) => event)]);
  notifyOfScheduleChanges(context, {
    addedEvents,
    edits,
    cancelledEvents: surplusEvents,
  });
}
