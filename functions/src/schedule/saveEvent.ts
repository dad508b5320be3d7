import {DomainError} from '../../../domain/common/errors';
import {
  createEventRecord,
  deriveOccurrenceChanges,
  pickChangedDetails,
  reviseEvent,
  type EventChange,
} from '../../../domain/schedule/eventChanges';
import type {EventDetails} from '../../../domain/schedule/eventDetails';
import type {SeriesScope} from '../../../domain/schedule/models';
import {
  expandSeries,
  type Recurrence,
} from '../../../domain/schedule/recurrence';
import {getTeamSide} from '../../../domain/scoring/sides';
import {getTeamCollection, readOptionalDocument} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {assertEventCapacity} from './eventLimit';
import {notifyOfEvents, notifyOfMoves} from './eventNotifications';
import {readGameStates, readScopedEvents, writeEvents} from './eventRecords';

/** A stored score is by home and away, so changing either field would change what it means. */
function findChangedScoreField({previousEvent, event}: EventChange) {
  if (event.type !== previousEvent.type) {
    return 'type';
  }
  return getTeamSide(event) === getTeamSide(previousEvent) ? null : 'isHome';
}

async function assertScoresUnaffected(
  context: TeamTransaction,
  changes: EventChange[],
) {
  const gameStateByEventId = await readGameStates(
    context,
    changes.filter(findChangedScoreField).map(change => change.previousEvent),
  );
  for (const change of changes) {
    const field = findChangedScoreField(change);
    if (field && gameStateByEventId.has(change.event.id)) {
      throw new DomainError(
        'scoredGameFieldLocked',
        `${field} cannot change because eventId ${change.event.id} has a game state`,
        {field},
      );
    }
  }
}

async function editEvents(
  context: TeamTransaction,
  eventId: string,
  details: EventDetails,
  scope: SeriesScope,
) {
  const {team, now} = context;
  const events = await readScopedEvents(context, {eventId, scope});
  const [editedEvent] = events;
  const changes = events.flatMap(previousEvent => {
    const changedDetails = pickChangedDetails(
      previousEvent,
      previousEvent === editedEvent
        ? details
        : deriveOccurrenceChanges(
            previousEvent,
            editedEvent,
            details,
            team.timeZone,
          ),
    );
    return Object.keys(changedDetails).length > 0
      ? {previousEvent, event: reviseEvent(previousEvent, changedDetails, now)}
      : [];
  });
  await assertScoresUnaffected(context, changes);
  writeEvents(
    context,
    changes.map(change => change.event),
  );
  notifyOfMoves(context, changes);
}

async function createEvents(
  context: TeamTransaction,
  eventId: string,
  details: EventDetails,
  recurrence: Recurrence | null,
) {
  const {transaction, team, now} = context;
  const occurrences = recurrence
    ? expandSeries(details, recurrence, team.timeZone)
    : [details];
  const reference = getTeamCollection(team.id, 'events').doc(eventId);
  if (await readOptionalDocument(transaction, reference)) {
    // A retry after a lost response. The form may have changed since the first attempt.
    return editEvents(context, eventId, occurrences[0] ?? details, 'following');
  }

  await assertEventCapacity(context, occurrences.length);
  const events = occurrences.map((occurrence, index) =>
    createEventRecord(
      occurrence,
      {
        id: index === 0 ? eventId : reference.parent.doc().id,
        teamId: team.id,
        seriesId: recurrence ? eventId : null,
        importKey: null,
      },
      now,
    ),
  );
  writeEvents(context, events);
  notifyOfEvents(context, 'eventAdded', events);
}

export const saveEvent = createTeamCallable(
  'saveEvent',
  'manageTeam',
  ({eventId, details, recurrence, editScope}, context) =>
    editScope
      ? editEvents(context, eventId, details, editScope)
      : createEvents(context, eventId, details, recurrence),
);
