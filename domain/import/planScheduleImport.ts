import {pickChangedDetails} from '../schedule/eventChanges';
import type {EventDetails} from '../schedule/eventDetails';
import type {TeamEvent} from '../schedule/models';
import type {ImportedEvent} from './contract';
import {
  chooseImportKey,
  getImportKey,
  matchEvents,
  type MatchContext,
} from './matchEvents';
import type {ImportAction} from './models';

interface PlannedEvent {
  action: ImportAction;
  details: EventDetails;
  importKey: string;
  storedEvent?: TeamEvent;
  /** What an update changes in `storedEvent`. */
  changes: Partial<EventDetails>;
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
  // A blank in the source, or a type that it does not name, keeps what a coach has entered.
  const statedDetails = Object.entries(
    resolveDetails(importedEvent, storedEvent),
  ).filter(
    ([fieldName, value]) =>
      value !== null && !(fieldName === 'type' && value === 'other'),
  );
  return pickChangedDetails(storedEvent, Object.fromEntries(statedDetails));
}

function chooseAction(
  storedEvent: TeamEvent,
  importedEvent: ImportedEvent,
  changes: Partial<EventDetails>,
): ImportAction {
  const {status, importKey} = storedEvent;
  const hasNewStart = 'start' in changes;
  // A row's key holds its start, so the same key with another start means that a coach moved the event.
  const wasMovedInApp =
    hasNewStart &&
    !importedEvent.uid &&
    importKey === getImportKey(importedEvent);
  if (wasMovedInApp || status === 'live' || status === 'final') {
    return 'none';
  }
  if (importedEvent.isCancelled) {
    return status === 'scheduled' ? 'cancel' : 'none';
  }
  // A postponed event is back on once the source gives it a new start.
  const shouldUpdate =
    status === 'cancelled' ? hasNewStart : Object.keys(changes).length > 0;
  return shouldUpdate ? 'update' : 'none';
}

/** Decides what saving does with each imported event, in order. */
export function planScheduleImport(
  importedEvents: readonly ImportedEvent[],
  storedEvents: readonly TeamEvent[],
  context: MatchContext,
): PlannedEvent[] {
  const matches = matchEvents(importedEvents, storedEvents, context);
  return importedEvents.map(importedEvent => {
    const storedEvent = matches.get(importedEvent);
    const changes = storedEvent ? listChanges(storedEvent, importedEvent) : {};
    const unmatchedAction = importedEvent.isCancelled ? 'none' : 'add';
    return {
      action: storedEvent
        ? chooseAction(storedEvent, importedEvent, changes)
        : unmatchedAction,
      details: resolveDetails(importedEvent, storedEvent),
      importKey: chooseImportKey(importedEvent, storedEvent),
      storedEvent,
      changes,
    };
  });
}
