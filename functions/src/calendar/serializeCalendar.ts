import {
  ICalCalendar,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';
import {HOUR_MS, SECOND_MS} from '../../../domain/common/time';
import {toWallClockPeriod} from '../../../domain/schedule/eventPeriod';
import {addCalendarDays, parseAsUtc} from '../../../domain/schedule/zonedTime';
import type {Team} from '../../../domain/teams/models';
import type {FeedEvent} from './feedCache';

const REFRESH_INTERVAL_SEC = HOUR_MS / SECOND_MS;

function formatSummary(team: Team, {title, status, timing}: FeedEvent) {
  // Some calendar apps ignore STATUS in a subscription, so the summary repeats it.
  const prefix = status === 'cancelled' ? 'Cancelled: ' : '';
  const suffix = timing === 'timeToBeDecided' ? ' (time TBD)' : '';
  return `${prefix}${team.name} · ${title}${suffix}`;
}

function formatDescription({arrivalMinutes, uniform}: FeedEvent) {
  const lines = [
    arrivalMinutes && `Arrive ${arrivalMinutes} min early.`,
    uniform && `Uniform: ${uniform}`,
  ];
  return lines.filter(Boolean).join('\n') || null;
}

function getCalendarPeriod(event: FeedEvent, timeZone: string): ICalEventData {
  if (event.timing === 'timed') {
    return {start: new Date(event.start), end: new Date(event.end)};
  }
  // ical-generator writes the UTC date of an all-day bound, and DTEND is exclusive.
  const {start, end} = toWallClockPeriod(event, timeZone);
  return {
    allDay: true,
    start: new Date(parseAsUtc(start.date)),
    end: new Date(parseAsUtc(addCalendarDays(end.date, 1))),
  };
}

export function serializeCalendar(
  team: Team,
  events: readonly FeedEvent[],
): string {
  return new ICalCalendar({
    name: team.name,
    prodId: {company: 'Fieldlight', product: 'Schedule'},
    ttl: REFRESH_INTERVAL_SEC,
    events: events.map(event => ({
      ...getCalendarPeriod(event, team.timeZone),
      id: `${event.id}.${team.id}@fieldlight`,
      sequence: event.sequence,
      stamp: new Date(event.updatedAt),
      summary: formatSummary(team, event),
      description: formatDescription(event),
      location: event.location,
      status:
        event.status === 'cancelled'
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
    })),
  }).toString();
}
