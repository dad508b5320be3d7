import * as z from 'zod';
import {DomainError} from '../common/errors';
import type {EventDetails} from './eventDetails';
import {
  getStartDate,
  toEventPeriod,
  toWallClockPeriod,
  type EventPeriod,
} from './eventPeriod';
import {
  addCalendarDays,
  countDaysBetween,
  getWeekday,
  type CalendarDate,
} from './zonedTime';

export const MAX_SERIES_LENGTH = 200;

export const recurrenceSchema = z.strictObject({
  /** 0 for Sunday to 6 for Saturday, in the team's zone. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  /** The last day on which an occurrence can start. */
  untilDate: z.iso.date(),
});

export type Recurrence = z.output<typeof recurrenceSchema>;

/** Stops at one date beyond `MAX_SERIES_LENGTH`, which is enough to tell that a series is too long. */
export function listOccurrenceDates(
  firstDate: CalendarDate,
  {weekdays, untilDate}: Recurrence,
): CalendarDate[] {
  const dayCount = Math.min(
    countDaysBetween(firstDate, untilDate) + 1,
    7 * (MAX_SERIES_LENGTH + 1),
  );
  return Array.from({length: dayCount}, (_, dayIndex) =>
    addCalendarDays(firstDate, dayIndex),
  )
    .filter(date => weekdays.includes(getWeekday(date)))
    .slice(0, MAX_SERIES_LENGTH + 1);
}

/** The period with the same wall-clock times and number of days, starting on `startDate`. */
export function movePeriodToDate(
  period: EventPeriod,
  startDate: CalendarDate,
  timeZone: string,
): EventPeriod {
  const {start, end, timing} = toWallClockPeriod(period, timeZone);
  const endDate = addCalendarDays(
    startDate,
    countDaysBetween(start.date, end.date),
  );
  const moved = toEventPeriod(
    {timing, start: {...start, date: startDate}, end: {...end, date: endDate}},
    timeZone,
  );
  // A start inside an hour that a clock change skips can resolve to after the end.
  return moved.end > moved.start
    ? moved
    : {...moved, end: moved.start + period.end - period.start};
}

/** The occurrences of a weekly series, in date order. There is at least one. */
export function expandSeries(
  details: EventDetails,
  recurrence: Recurrence,
  timeZone: string,
): EventDetails[] {
  const firstDate = getStartDate(details, timeZone);
  const dates = listOccurrenceDates(firstDate, recurrence);
  if (dates.length === 0) {
    throw new DomainError(
      'seriesEmpty',
      `weekdays [${recurrence.weekdays}] match no date from ${firstDate} to untilDate ${recurrence.untilDate}`,
      {field: 'recurrence'},
    );
  }
  if (dates.length > MAX_SERIES_LENGTH) {
    throw new DomainError(
      'seriesTooLong',
      `untilDate ${recurrence.untilDate} gives more than ${MAX_SERIES_LENGTH} occurrences`,
      {field: 'recurrence', values: {limit: MAX_SERIES_LENGTH}},
    );
  }
  return dates.map(date => ({
    ...details,
    ...movePeriodToDate(details, date, timeZone),
  }));
}
