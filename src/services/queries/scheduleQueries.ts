import {compareText} from '../../../domain/common/compareText';
import {LIMITS} from '../../../domain/common/limits';
import type {EpochMs} from '../../../domain/common/time';
import type {TeamEvent} from '../../../domain/schedule/models';
import {createTeamQuery} from '../firebase/queryDescriptor';

/** At most 30, the number of values that Firestore accepts in an `in` filter. */
const EVENT_PAGE_SIZE = 20;

export type EventListName = 'upcoming' | 'past';

export function createUpcomingEventsQuery(
  teamId: string,
  startOfToday: EpochMs,
) {
  return createTeamQuery(teamId, 'events', 'upcoming', {
    filters: [['end', '>', startOfToday]],
    order: ['end', 'asc'],
    limit: EVENT_PAGE_SIZE,
  });
}

export function createPastEventsQuery(teamId: string, startOfToday: EpochMs) {
  return createTeamQuery(teamId, 'events', 'past', {
    filters: [['end', '<=', startOfToday]],
    order: ['end', 'desc'],
    limit: EVENT_PAGE_SIZE,
  });
}

export function createEventAvailabilityQuery(teamId: string, eventId: string) {
  return createTeamQuery(teamId, 'availability', `event=${eventId}`, {
    filters: [['eventId', '==', eventId]],
    limit: LIMITS.playersPerTeam,
  });
}

/**
 * The answers of `playerIds` to a list's events, as one query per player and page. The keys name the page
 * and not its events, so stored answers stay visible while the list changes. Callers therefore share
 * listeners, and each must pass all loaded events of the list.
 */
export function createPlayerAvailabilityQueries(
  teamId: string,
  playerIds: readonly string[],
  events: readonly TeamEvent[],
  listName: EventListName = 'upcoming',
) {
  const direction = listName === 'upcoming' ? 1 : -1;
  const eventIds = [...events]
    .sort(
      (first, second) =>
        direction * (first.end - second.end) ||
        compareText(first.id, second.id),
    )
    .map(({id}) => id);
  const pages = Array.from(
    {length: Math.ceil(eventIds.length / EVENT_PAGE_SIZE)},
    (_, pageIndex) =>
      eventIds.slice(
        pageIndex * EVENT_PAGE_SIZE,
        (pageIndex + 1) * EVENT_PAGE_SIZE,
      ),
  );
  return playerIds.flatMap(playerId =>
    pages.map((pageEventIds, pageIndex) =>
      createTeamQuery(
        teamId,
        'availability',
        `player=${playerId}&${listName}=${pageIndex}`,
        {
          filters: [
            ['playerId', '==', playerId],
            ['eventId', 'in', pageEventIds],
          ],
          limit: EVENT_PAGE_SIZE,
        },
      ),
    ),
  );
}
