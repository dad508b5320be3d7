import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {DAY_MS, type EpochMs} from '../common/time';

/** A day without a zone, as `yyyy-MM-dd`. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** What a calendar and a clock show in some zone. */
export interface WallClock {
  date: CalendarDate;
  /** `HH:mm` */
  time: string;
}

const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatByTimeZone.set(timeZone, format);
  return format;
}

/** The instant at which UTC shows this wall clock. UTC has no clock changes, so it suits date arithmetic. */
export function parseAsUtc(date: CalendarDate, time = '00:00'): EpochMs {
  return Date.parse(`${date}T${time}:00Z`);
}

/** date-fns-tz's `toZonedTime` is not used, because it is an hour off where the device's zone skips that hour. */
export function toWallClock(instant: EpochMs, timeZone: string): WallClock {
  const {year, month, day, hour, minute} = Object.fromEntries(
    getWallClockFormat(timeZone)
      .formatToParts(instant)
      .map(({type, value}) => [type, value]),
  );
  return {date: `${year}-${month}-${day}`, time: `${hour}:${minute}`};
}

/** A wall clock that a clock change skips resolves forwards: 02:30 becomes 03:30. */
export function toInstant({date, time}: WallClock, timeZone: string): EpochMs {
  const instant = fromZonedTime(`${date}T${time}`, timeZone).getTime();
  const resolved = toWallClock(instant, timeZone);
  const skippedMs =
    parseAsUtc(date, time) - parseAsUtc(resolved.date, resolved.time);
  return instant + skippedMs;
}

export function getStartOfDate(date: CalendarDate, timeZone: string): EpochMs {
  return toInstant({date, time: '00:00'}, timeZone);
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return new Date(parseAsUtc(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative if `toDate` is before `fromDate`. */
export function countDaysBetween(
  fromDate: CalendarDate,
  toDate: CalendarDate,
): number {
  return (parseAsUtc(toDate) - parseAsUtc(fromDate)) / DAY_MS;
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(parseAsUtc(date)).getUTCDay();
}
