import {listEditedFields, mergeEditedFields} from '../common/editedFields';
import type {EpochMs} from '../common/time';
import type {EventDetails} from './eventDetails';
import {getStartDate} from './eventPeriod';
import type {TeamEvent} from './models';
import {movePeriodToDate} from './recurrence';
import {addCalendarDays, countDaysBetween} from './zonedTime';

/** Fields that are valid only together: one edit's `start` could be after another edit's `end`. */
const FIELD_GROUPS: (keyof EventDetails)[][] = [
  ['start', 'end', 'timing'],
  ['type', 'opponent', 'isHome'],
];

export interface EventChange {
  previousEvent: TeamEvent;
  event: TeamEvent;
}

export function createEventRecord(
  details: EventDetails,
  identity: Pick<TeamEvent, 'id' | 'teamId' | 'seriesId' | 'importKey'>,
  now: EpochMs,
): TeamEvent {
  return {
    ...details,
    ...identity,
    status: 'scheduled',
    result: null,
    sequence: 0,
    updatedAt: now,
  };
}

/** Applies `changes` as a new revision, which calendar apps recognise by its `sequence`. */
export function reviseEvent(
  event: TeamEvent,
  changes: Partial<TeamEvent>,
  now: EpochMs,
): TeamEvent {
  return {...event, ...changes, sequence: event.sequence + 1, updatedAt: now};
}

/** The entries of `details` whose values differ from those of `event`. */
export function pickChangedDetails(
  event: TeamEvent,
  details: Partial<EventDetails>,
): Partial<EventDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([fieldName, value]) => event[fieldName as keyof EventDetails] !== value,
    ),
  );
}

/**
 * What editing `editedEvent` to `details` changes in a later occurrence of its series. A field that the
 * edit leaves alone keeps the occurrence's own value, and a new date shifts it by as many days.
 */
export function deriveOccurrenceChanges(
  occurrence: TeamEvent,
  editedEvent: TeamEvent,
  details: EventDetails,
  timeZone: string,
): Partial<EventDetails> {
  const changes = pickChangedDetails(editedEvent, details);
  if (!('start' in changes || 'end' in changes || 'timing' in changes)) {
    return changes;
  }
  const dayOffset = countDaysBetween(
    getStartDate(editedEvent, timeZone),
    getStartDate(details, timeZone),
  );
  const startDate = addCalendarDays(
    getStartDate(occurrence, timeZone),
    dayOffset,
  );
  return {...changes, ...movePeriodToDate(details, startDate, timeZone)};
}

/** The change that `details` make to `previousEvent`, or `null` if they equal it. */
export function createEventChange(
  previousEvent: TeamEvent,
  details: Partial<TeamEvent>,
  now: EpochMs,
): EventChange | null {
  return listEditedFields(details, previousEvent).length > 0
    ? {previousEvent, event: reviseEvent(previousEvent, details, now)}
    : null;
}

/** As `mergeEditedFields`, but editing one field of a group counts as editing all of them. */
export function mergeEventEdit(
  details: EventDetails,
  editedFields: readonly (keyof EventDetails)[] | null,
  storedEvent: TeamEvent,
): EventDetails {
  const affectedFields = editedFields?.flatMap(
    fieldName =>
      FIELD_GROUPS.find(group => group.includes(fieldName)) ?? fieldName,
  );
  return mergeEditedFields(details, affectedFields ?? null, storedEvent);
}

/** Whether families must turn up at another time or location. */
export function isEventMoved({previousEvent, event}: EventChange): boolean {
  return (
    event.start !== previousEvent.start ||
    event.timing !== previousEvent.timing ||
    event.location !== previousEvent.location
  );
}
