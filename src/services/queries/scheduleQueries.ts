import {LIMITS} from '../../../domain/common/limits';
import type {EpochMs} from '../../../domain/common/time';
import {createTeamQuery} from '../firebase/queryDescriptor';

const EVENT_PAGE_SIZE = 20;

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

export function createEventAvailabilityQuery(teamId: string, eventId: string) {
  return createTeamQuery(teamId, 'availability', `event=${eventId}`, {
    filters: [['eventId', '==', eventId]],
    limit: LIMITS.playersPerTeam,
  });
}
