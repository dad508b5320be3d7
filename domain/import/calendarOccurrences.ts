import type ICAL from 'ical.js';
import {addCalendarDays, type CalendarDate} from '../schedule/zonedTime';
import {assertRowLimit} from './importLimits';

/** A repeat without an end is imported for this long. */
const ENDLESS_REPEAT_DAY_COUNT = 365;

export interface Occurrence {
  item: ICAL.Event;
  startDate: ICAL.Time;
  endDate: ICAL.Time;
  /** The original start within a series, which stays the same when the occurrence is moved. */
  recurrenceId: ICAL.Time | null;
}

export function getCalendarDate(time: ICAL.Time): CalendarDate {
  return time.toString().slice(0, 10);
}

function listRules({component}: ICAL.Event): ICAL.Recur[] {
  return component
    .getAllProperties('rrule')
    .map(property => property.getFirstValue() as ICAL.Recur);
}

export function isEndless(calendarEvent: ICAL.Event): boolean {
  return listRules(calendarEvent).some(rule => !rule.isFinite());
}

/**
 * Whether each rule has a form that calendar apps write. ical.js searches without limit for the next
 * occurrence, so a rule whose filters exclude every date, such as daily on 30 February, would never return.
 */
export function hasSupportedRules(calendarEvent: ICAL.Event): boolean {
  return listRules(calendarEvent).every(({freq, interval, parts}) => {
    if (freq === 'MONTHLY' || freq === 'YEARLY') {
      return !parts.BYWEEKNO && !parts.BYYEARDAY;
    }
    const hasOnlyWeekdays =
      Object.keys(parts).every(partName => partName === 'BYDAY') &&
      !/\d/.test(String(parts.BYDAY));
    const canMissWeekdays =
      freq === 'DAILY' && interval % 7 === 0 && parts.BYDAY !== undefined;
    return (
      (freq === 'WEEKLY' || freq === 'DAILY') &&
      hasOnlyWeekdays &&
      !canMissWeekdays
    );
  });
}

export function getFirstOccurrence(item: ICAL.Event): Occurrence {
  const {startDate, endDate, recurrenceId} = item;
  return {item, startDate, endDate, recurrenceId};
}

/** Every occurrence of a finite series, or the coming year of an endless one. */
export function listOccurrences(
  calendarEvent: ICAL.Event,
  today: CalendarDate,
): Occurrence[] {
  const isBounded = !isEndless(calendarEvent);
  const seriesStartDate = getCalendarDate(calendarEvent.startDate);
  const firstDate = seriesStartDate > today ? seriesStartDate : today;
  const endDate = addCalendarDays(firstDate, ENDLESS_REPEAT_DAY_COUNT);

  // ical.js omits DTSTART from a series that has only RDATE values.
  const {component, startDate} = calendarEvent;
  if (!component.hasProperty('rrule')) {
    component.addPropertyWithValue('rdate', startDate);
  }

  const occurrenceByStart = new Map<number, Occurrence>();
  const iterator = calendarEvent.iterator();
  for (
    let time = iterator.next();
    time && (isBounded || getCalendarDate(time) < endDate);
    time = iterator.next()
  ) {
    if (isBounded || getCalendarDate(time) >= firstDate) {
      occurrenceByStart.set(
        time.toUnixTime(),
        calendarEvent.getOccurrenceDetails(time),
      );
      assertRowLimit(occurrenceByStart.size);
    }
  }
  return [...occurrenceByStart.values()];
}
