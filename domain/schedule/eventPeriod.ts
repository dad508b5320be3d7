import {HOUR_MS} from '../common/time';
import type {TeamEvent} from './models';
import {
  addCalendarDays,
  getStartOfDate,
  toInstant,
  toWallClock,
  type CalendarDate,
  type WallClock,
} from './zonedTime';

export type EventPeriod = Pick<TeamEvent, 'start' | 'end' | 'timing'>;

/** A period as a coach enters it. Without a time of day, `end.date` is the last day and the times are unused. */
export interface WallClockPeriod extends Pick<TeamEvent, 'timing'> {
  start: WallClock;
  end: WallClock;
}

/** A whole day is read at its midpoint, so that it keeps its date when the team's zone is corrected. */
const HALF_DAY_MS = 12 * HOUR_MS;

export function getStartDate(
  {start, timing}: Pick<TeamEvent, 'start' | 'timing'>,
  timeZone: string,
): CalendarDate {
  return toWallClock(timing === 'timed' ? start : start + HALF_DAY_MS, timeZone)
    .date;
}

export function toWallClockPeriod(
  period: EventPeriod,
  timeZone: string,
): WallClockPeriod {
  const {start, end, timing} = period;
  if (timing === 'timed') {
    return {
      timing,
      start: toWallClock(start, timeZone),
      end: toWallClock(end, timeZone),
    };
  }
  const lastMidday = Math.max(start + HALF_DAY_MS, end - HALF_DAY_MS);
  return {
    timing,
    start: {date: getStartDate(period, timeZone), time: '00:00'},
    end: {date: toWallClock(lastMidday, timeZone).date, time: '00:00'},
  };
}

export function toEventPeriod(
  {start, end, timing}: WallClockPeriod,
  timeZone: string,
): EventPeriod {
  if (timing === 'timed') {
    return {
      timing,
      start: toInstant(start, timeZone),
      end: toInstant(end, timeZone),
    };
  }
  return {
    timing,
    start: getStartOfDate(start.date, timeZone),
    end: getStartOfDate(addCalendarDays(end.date, 1), timeZone),
  };
}
