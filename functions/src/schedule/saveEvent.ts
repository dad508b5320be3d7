import type {ParsedRequest} from '../../../domain/contract';
import {
  createEventChange,
  deriveOccurrenceChanges,
  mergeEventEdit,
} from '../../../domain/schedule/eventChanges';
import type {SeriesScope} from '../../../domain/schedule/models';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {assertScoresUnaffected} from './assertScoresUnaffected';
import {createEvents} from './createEvents';
import {readScopedEvents, writeEvents} from './eventRecords';
import {notifyOfScheduleChanges} from './notifyOfScheduleChanges';

async function editEvents(
  context: TeamTransaction,
  {eventId, details: sentDetails, editedFields}: ParsedRequest<'saveEvent'>,
  scope: SeriesScope,
) {
  const {team, now} = context;
  const [editedEvent, ...laterEvents] = await readScopedEvents(context, {
    eventId,
    scope,
  });
  const details = mergeEventEdit(sentDetails, editedFields, editedEvent);
  const edits = [
    createEventChange(editedEvent, details, now),
    ...laterEvents.map(event =>
      createEventChange(
        event,
        deriveOccurrenceChanges(event, editedEvent, details, team.timeZone),
        now,
      ),
    ),
  ].filter(edit => edit !== null);

  await assertScoresUnaffected(context, edits);
  writeEvents(
    context,
    edits.map(({event}) => event),
  );
  notifyOfScheduleChanges(context, {edits});
}

export const saveEvent = createTeamCallable(
  'saveEvent',
  'manageTeam',
  (request, context) =>
    request.editScope
      ? editEvents(context, request, request.editScope)
      : createEvents(context, request),
);
