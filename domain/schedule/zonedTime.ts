import {DAY_MS, type EpochMs} from '../common/time';
import {getZoneOffsetMs} from './zoneOffsets';

/** A day without a zone, as `yyyy-MM-dd`. Two of them compare correctly as strings. */
export type CalendarDate = string;

/** What a calendar and a clock show in some zone. */
export interface WallClock {
  date: CalendarDate;
  /** `HH:mm` */
  time: string;
}

/** The instant at which UTC shows this wall clock. UTC has no clock changes, so it suits date arithmetic. */
export function parseAsUtc(date: CalendarDate, time = '00:00'): EpochMs {
  return Date.parse(`${date}T${time}:00Z`);
}

export function toWallClock(instant: EpochMs, timeZone: string): WallClock {
  const isoText = new Date(
    instant + getZoneOffsetMs(instant, timeZone),
  ).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
}

/**
 * A wall clock that a clock change skips or repeats takes the offset from before the change, as in
 * iCalendar: a skipped 02:30 becomes 03:30, and a repeated 01:30 is the first one.
 */
export function toInstant({date, time}: WallClock, timeZone: string): EpochMs {
  const wallClockMs = parseAsUtc(date, time);
  const earlierOffsetMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  const matchingOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => getZoneOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (matchingOffsetMs ?? earlierOffsetMs);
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
