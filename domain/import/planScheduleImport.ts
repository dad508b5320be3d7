import {pickChangedDetails} from '../schedule/eventChanges';
import type {EventDetails} from '../schedule/eventDetails';
import {getStartDate} from '../schedule/eventPeriod';
import type {TeamEvent} from '../schedule/models';
import {normalizeName} from './cellText';
import type {ImportedEvent} from './contract';
import {matchRecords} from './matchRecords';
import type {ImportAction} from './models';

const UID_KEY_PREFIX = 'uid:';
const ROW_KEY_PREFIX = 'row:';

export interface PlannedEvent {
  action: ImportAction;
  details: EventDetails;
  importKey: string;
  storedEvent?: TeamEvent;
  /** What an update changes in `storedEvent`. */
  changes: Partial<EventDetails>;
}

function getSubjectKey({type, opponent, title}: EventDetails): string {
  return `${type}:${normalizeName(opponent ?? title)}`;
}

/** Equal for two events with the same opponent or title at the same time. */
export function getOccurrenceKey(details: EventDetails): string {
  return `${details.start}:${getSubjectKey(details)}`;
}

function getImportKey({uid, details}: ImportedEvent): string {
  return uid
    ? UID_KEY_PREFIX + uid
    : ROW_KEY_PREFIX + getOccurrenceKey(details);
}

/** A table row does not replace the key by which a feed follows the same event. */
function chooseImportKey(
  importedEvent: ImportedEvent,
  storedEvent?: TeamEvent,
): string {
  return !importedEvent.uid &&
    storedEvent?.importKey?.startsWith(UID_KEY_PREFIX)
    ? storedEvent.importKey
    : getImportKey(importedEvent);
}

function resolveDetails(
  {isEndInferred, details}: ImportedEvent,
  storedEvent?: TeamEvent,
): EventDetails {
  return isEndInferred && storedEvent?.timing === 'timed'
    ? {...details, end: details.start + storedEvent.end - storedEvent.start}
    : details;
}

function listChanges(
  storedEvent: TeamEvent,
  importedEvent: ImportedEvent,
): Partial<EventDetails> {
  const {uid, details} = importedEvent;
  // A row's key holds its start, so the same key with another start means that a coach moved the event.
  const wasMovedInApp =
    !uid &&
    storedEvent.importKey === getImportKey(importedEvent) &&
    storedEvent.start !== details.start;
  if (storedEvent.status !== 'scheduled' || wasMovedInApp) {
    return {};
  }

  // A blank in the source, or a type that it does not name, keeps what a coach has entered.
  const statedDetails = Object.entries(
    resolveDetails(importedEvent, storedEvent),
  ).filter(
    ([fieldName, value]) =>
      value !== null && !(fieldName === 'type' && value === 'other'),
  );
  return pickChangedDetails(storedEvent, Object.fromEntries(statedDetails));
}

/** Decides, for each imported event in order, whether it is new or corresponds to a stored event. */
export function planScheduleImport(
  importedEvents: readonly ImportedEvent[],
  storedEvents: readonly TeamEvent[],
  timeZone: string,
): PlannedEvent[] {
  const getDayKey = (details: EventDetails) =>
    `${getStartDate(details, timeZone)}:${getSubjectKey(details)}`;
  const matches = matchRecords(
    importedEvents,
    [...storedEvents].sort((first, second) => first.start - second.start),
    [
      {getImportedKey: getImportKey, getStoredKey: ({importKey}) => importKey},
      {
        getImportedKey: ({details}) => getOccurrenceKey(details),
        getStoredKey: getOccurrenceKey,
      },
      // A table has no UID, so a row whose time changed is recognised by its day.
      {
        getImportedKey: ({details}) => getDayKey(details),
        getStoredKey: stored =>
          stored.importKey?.startsWith(ROW_KEY_PREFIX) ||
          stored.timing === 'timeToBeDecided'
            ? getDayKey(stored)
            : null,
      },
    ],
  );
  return importedEvents.map(importedEvent => {
    const storedEvent = matches.get(importedEvent);
    const changes = storedEvent ? listChanges(storedEvent, importedEvent) : {};
    const storedAction = Object.keys(changes).length > 0 ? 'update' : 'none';
    return {
      action: storedEvent ? storedAction : 'add',
      details: resolveDetails(importedEvent, storedEvent),
      importKey: chooseImportKey(importedEvent, storedEvent),
      storedEvent,
      changes,
    };
  });
}
