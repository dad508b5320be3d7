import type {TFunction} from 'i18next';
import {MINUTE_MS, type EpochMs} from '../../domain/common/time';
import {
  getStartDate,
  toWallClockPeriod,
  type EventPeriod,
} from '../../domain/schedule/eventPeriod';
import type {TeamEvent} from '../../domain/schedule/models';
import {
  countDaysBetween,
  parseAsUtc,
  toWallClock,
  type CalendarDate,
} from '../../domain/schedule/zonedTime';
import {getZoneOffsetMs} from '../../domain/schedule/zoneOffsets';
import type {DateFormatter, DateStyle} from './dateFormatter';
import {joinDetails} from './textFormat';

type EventStart = Pick<EventPeriod, 'start' | 'timing'>;

const RELATIVE_DAY_NAMES = ['yesterday', 'today', 'tomorrow'] as const;

/** "10:00" for "10:00 AM" before "11:15 AM". Hermes has no `Intl.DateTimeFormat.formatRange`. */
function omitSharedDayPeriod(startTime: string, endTime: string): string {
  const clockText = startTime.replace(/\D+$/, '');
  return endTime.endsWith(startTime.slice(clockText.length))
    ? clockText
    : startTime;
}

/** Formats event times in the device's zone, with the team's time beside them where the two differ. */
export function createEventTimeFormatter(
  t: TFunction,
  {formatDate, timeZone: deviceTimeZone}: DateFormatter,
  teamTimeZone: string,
) {
  /** An event without a time of day is on the same date for every viewer. */
  function getDisplayTimeZone({timing}: EventStart) {
    return timing === 'timed' ? deviceTimeZone : teamTimeZone;
  }

  function isTeamTimeDifferent(instant: EpochMs) {
    return (
      getZoneOffsetMs(instant, deviceTimeZone) !==
      getZoneOffsetMs(instant, teamTimeZone)
    );
  }

  function hasTeamTime({start, timing}: EventStart): boolean {
    return timing === 'timed' && isTeamTimeDifferent(start);
  }

  function getDisplayDate(event: EventStart): CalendarDate {
    return getStartDate(event, getDisplayTimeZone(event));
  }

  function formatCalendarDate(date: CalendarDate, style: DateStyle) {
    return formatDate(parseAsUtc(date), style, 'UTC');
  }

  /** "Sat, Mar 13". Formatting `start` itself can give the previous day for an event without a time. */
  function formatDay(event: EventStart, style: DateStyle = 'date'): string {
    return formatCalendarDate(getDisplayDate(event), style);
  }

  function formatRelativeDate(date: CalendarDate) {
    const today = toWallClock(Date.now(), deviceTimeZone).date;
    const dayName = RELATIVE_DAY_NAMES[countDaysBetween(today, date) + 1];
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return dayName
      ? t(`schedule.time.${dayName}`)
      : formatCalendarDate(date, isThisYear ? 'date' : 'dateWithYear');
  }

  /** "5:30 PM", or "Sat 5:30 PM" where the device shows another date. */
  function formatTeamTime(instant: EpochMs) {
    const time = formatDate(instant, 'time', teamTimeZone);
    const {date} = toWallClock(instant, teamTimeZone);
    return date === toWallClock(instant, deviceTimeZone).date
      ? time
      : t('schedule.time.weekdayAndTime', {
          weekday: formatCalendarDate(date, 'weekday'),
          time,
        });
  }

  /** "5:30 PM", or "8:30 PM (5:30 PM team time)". */
  function formatTime(instant: EpochMs) {
    const localTime = formatDate(instant, 'time');
    return isTeamTimeDifferent(instant)
      ? t('schedule.time.withTeamTime', {
          localTime,
          teamTime: formatTeamTime(instant),
        })
      : localTime;
  }

  /** As `formatTime`, or "All day" or "Time TBD". */
  function formatStartTime({start, timing}: EventStart): string {
    return timing === 'timed'
      ? formatTime(start)
      : t(`schedule.time.${timing}`);
  }

  /** "Sat, Mar 13, 5:30 PM". It names no relative day, so it stays true in a notification. */
  function formatStart(event: EventStart): string {
    return t('schedule.time.dayAndTime', {
      day: formatDay(event),
      time: formatStartTime(event),
    });
  }

  function formatPeriodInZone(
    period: EventPeriod,
    timeZone: string,
    formatPeriodDate: (date: CalendarDate) => string,
  ): string {
    const {start, end, timing} = toWallClockPeriod(period, timeZone);
    const firstDay = formatPeriodDate(start.date);
    const lastDay = formatPeriodDate(end.date);
    const isSingleDay = start.date === end.date;
    if (timing !== 'timed') {
      return joinDetails(
        isSingleDay
          ? firstDay
          : t('schedule.time.range', {start: firstDay, end: lastDay}),
        t(`schedule.time.${timing}`),
      );
    }
    const startTime = formatDate(period.start, 'time', timeZone);
    const endTime = formatDate(period.end, 'time', timeZone);
    return t('schedule.time.range', {
      start: t('schedule.time.dayAndTime', {
        day: firstDay,
        time: isSingleDay ? omitSharedDayPeriod(startTime, endTime) : startTime,
      }),
      end: isSingleDay
        ? endTime
        : t('schedule.time.dayAndTime', {day: lastDay, time: endTime}),
    });
  }

  /** "Today, 10:00 AM – 11:15 AM". */
  function formatPeriod(period: EventPeriod): string {
    return formatPeriodInZone(
      period,
      getDisplayTimeZone(period),
      formatRelativeDate,
    );
  }

  /** The period in the team's zone, or `null` if the device shows the same. */
  function formatTeamPeriod(period: EventPeriod): string | null {
    if (!hasTeamTime(period)) {
      return null;
    }
    return t('schedule.time.teamPeriod', {
      period: formatPeriodInZone(period, teamTimeZone, date =>
        formatCalendarDate(date, 'date'),
      ),
    });
  }

  /** "Until Mar 14" for an event that spans several of the team's days, or else `null`. */
  function formatLastDay(period: EventPeriod): string | null {
    const {start, end} = toWallClockPeriod(period, teamTimeZone);
    return start.date === end.date
      ? null
      : t('schedule.time.untilDay', {
          day: formatCalendarDate(end.date, 'shortDate'),
        });
  }

  function formatArrival({
    start,
    timing,
    arrivalMinutes,
  }: TeamEvent): string | null {
    return timing === 'timed' && arrivalMinutes
      ? t('schedule.time.arriveBy', {
          time: formatTime(start - arrivalMinutes * MINUTE_MS),
        })
      : null;
  }

  return {
    hasTeamTime,
    getDisplayDate,
    formatCalendarDate,
    formatDay,
    formatStartTime,
    formatStart,
    formatPeriod,
    formatTeamPeriod,
    formatLastDay,
    formatArrival,
  };
}
