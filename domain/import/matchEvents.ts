import type {EventDetails} from '../schedule/eventDetails';
import {getStartDate} from '../schedule/eventPeriod';
import type {TeamEvent} from '../schedule/models';
import {getStartOfDate} from '../schedule/zonedTime';
import {normalizeName} from './cellText';
import type {ImportedEvent} from './contract';
import {groupByKey, matchRecords} from './matchRecords';
import type {ImportContext} from './models';

const UID_KEY_PREFIX = 'uid:';
const ROW_KEY_PREFIX = 'row:';

export type MatchContext = Pick<ImportContext, 'timeZone' | 'today'>;

function getSubjectKey({type, opponent, title}: EventDetails): string {
  return `${type}:${normalizeName(opponent ?? title)}`;
}

/** Equal for two events with the same opponent or title at the same time. */
export function getOccurrenceKey(details: EventDetails): string {
  return `${details.start}:${getSubjectKey(details)}`;
}

export function getImportKey({uid, details}: ImportedEvent): string {
  return uid
    ? UID_KEY_PREFIX + uid
    : ROW_KEY_PREFIX + getOccurrenceKey(details);
}

/** A table row does not replace the key by which a feed follows the same event. */
export function chooseImportKey(
  importedEvent: ImportedEvent,
  storedEvent?: TeamEvent,
): string {
  return !importedEvent.uid &&
    storedEvent?.importKey?.startsWith(UID_KEY_PREFIX)
    ? storedEvent.importKey
    : getImportKey(importedEvent);
}

/**
 * The upcoming events of earlier imports that a source no longer lists. A source that has fewer than half
 * of those of one type is another schedule, such as a cup's, and not a revision, so none is missing from it.
 */
export function listMissingEvents(
  storedEvents: readonly TeamEvent[],
  matchedEvents: ReadonlySet<TeamEvent | undefined>,
  {timeZone, today}: MatchContext,
): TeamEvent[] {
  const startOfToday = getStartOfDate(today, timeZone);
  const upcomingEvents = storedEvents.filter(
    ({importKey, status, start}) =>
      importKey && status === 'scheduled' && start >= startOfToday,
  );
  return [...groupByKey(upcomingEvents, ({type}) => type).values()]
    .flatMap(events => {
      const unmatchedEvents = events.filter(event => !matchedEvents.has(event));
      return unmatchedEvents.length <= events.length / 2 ? unmatchedEvents : [];
    })
    .sort((first, second) => first.start - second.start);
}

function getFixtureKey({opponent, isHome}: EventDetails): string | null {
  return opponent && `${isHome}:${normalizeName(opponent)}`;
}

/** Pairs a new game with a missing one where each is the only one with that opponent and venue. */
function matchRescheduledGames(
  newEvents: ImportedEvent[],
  missingEvents: TeamEvent[],
): Map<ImportedEvent, TeamEvent> {
  const missingEventsByKey = groupByKey(missingEvents, getFixtureKey);
  const newEventsByKey = groupByKey(newEvents, ({details}) =>
    getFixtureKey(details),
  );
  const matches = new Map<ImportedEvent, TeamEvent>();
  for (const [key, [newGame, otherNewGame]] of newEventsByKey) {
    const [missingGame, otherMissingGame] = missingEventsByKey.get(key) ?? [];
    if (key && newGame && missingGame && !otherNewGame && !otherMissingGame) {
      matches.set(newGame, missingGame);
    }
  }
  return matches;
}

/** The stored event that each imported event corresponds to, if there is one. */
export function matchEvents(
  importedEvents: readonly ImportedEvent[],
  storedEvents: readonly TeamEvent[],
  context: MatchContext,
): Map<ImportedEvent, TeamEvent> {
  const getDayKey = (details: EventDetails) =>
    `${getStartDate(details, context.timeZone)}:${getSubjectKey(details)}`;
  const activeEvents = importedEvents.filter(({isCancelled}) => !isCancelled);
  const matches = matchRecords(
    // A source can list an event as cancelled and again as its replacement, which then takes the match.
    [...activeEvents, ...importedEvents.filter(({isCancelled}) => isCancelled)],
    [...storedEvents].sort((first, second) => first.start - second.start),
    [
      {getImportedKey: getImportKey, getStoredKey: ({importKey}) => importKey},
      {
        getImportedKey: ({details}) => getOccurrenceKey(details),
        getStoredKey: getOccurrenceKey,
      },
      // A table has no UID, so a row whose time changed is recognised by its day. A cancelled row at
      // another time could be the other game of a doubleheader.
      {
        getImportedKey: ({details, isCancelled}) =>
          isCancelled && details.timing === 'timed' ? null : getDayKey(details),
        getStoredKey: stored =>
          stored.importKey?.startsWith(ROW_KEY_PREFIX) ||
          stored.timing === 'timeToBeDecided'
            ? getDayKey(stored)
            : null,
      },
    ],
  );
  const rescheduledGames = matchRescheduledGames(
    activeEvents.filter(event => !matches.has(event)),
    listMissingEvents(storedEvents, new Set(matches.values()), context),
  );
  return new Map([...matches, ...rescheduledGames]);
}
