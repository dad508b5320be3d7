import {DAY_MS, HOUR_MS, MINUTE_MS, type EpochMs} from '../common/time';
import {toEventPeriod, type EventPeriod} from '../schedule/eventPeriod';
import {
  addCalendarDays,
  toInstant,
  type CalendarDate,
} from '../schedule/zonedTime';
import {isAffirmative, isUndecided} from './cellText';
import {parseDateParts, toCalendarDate, type DateOrder} from './dateText';
import type {ImportContext, Inference, RowProblem, RowValues} from './models';
import {readPeriodText, type PeriodText} from './periodText';
import {hasWrongWeekday, isPlausibleDate} from './resolveDates';
import {
  formatMinutes,
  parseDuration,
  parseTimeRange,
  resolveEndMinutes,
  resolveStartMinutes,
} from './timeText';

const DEFAULT_DURATION_MS = HOUR_MS;
const MAX_DURATION_MS = 7 * DAY_MS;

/** An end time before the start is on the next day only if the event is then at most this long. */
const MAX_OVERNIGHT_DURATION_MS = 6 * HOUR_MS;

const ALL_DAY_PATTERN = /^all[ -]?day$/i;

/** What the whole file says about how to read one row's dates and times. */
export interface PeriodConventions extends Pick<
  ImportContext,
  'timeZone' | 'today'
> {
  dateOrder: DateOrder;
  /** For a date without one. */
  year: number;
  is24HourFile: boolean;
}

interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  inferences: Inference[];
}

interface RowPeriod {
  period: EventPeriod;
  /** Since midnight. `null` for an event without a time of day. */
  startMinutes: number | null;
  inferences: Inference[];
}

function readDateRange(
  text: PeriodText,
  {dateOrder, year, today}: PeriodConventions,
): DateRange | RowProblem {
  const start = parseDateParts(text.date, dateOrder);
  const startYear = start?.year ?? year;
  const firstDate = start && toCalendarDate(start, startYear);
  if (!firstDate || !isPlausibleDate(firstDate, today)) {
    return {code: text.date ? 'invalidDate' : 'missing', field: 'date'};
  }
  if (hasWrongWeekday(start, firstDate)) {
    return {code: 'wrongWeekday', field: 'date'};
  }
  const end = text.endDate ? parseDateParts(text.endDate, dateOrder) : start;
  const crossesNewYear = start.month === 12 && end?.month === 1;
  const lastDate =
    end && toCalendarDate(end, end.year ?? startYear + Number(crossesNewYear));
  if (!lastDate || !isPlausibleDate(lastDate, today)) {
    return {code: 'invalidDate', field: 'endDate'};
  }
  if (lastDate < firstDate) {
    return {code: 'endNotAfterStart', field: 'endDate'};
  }
  return {firstDate, lastDate, inferences: start.year ? [] : ['year']};
}

function resolveEnd(
  start: EpochMs,
  date: CalendarDate,
  minutes: number,
  timeZone: string,
): EpochMs {
  const time = formatMinutes(minutes);
  const end = toInstant({date, time}, timeZone);
  if (end >= start) {
    return end;
  }
  const overnightEnd = toInstant(
    {date: addCalendarDays(date, 1), time},
    timeZone,
  );
  return overnightEnd - start <= MAX_OVERNIGHT_DURATION_MS ? overnightEnd : end;
}

function readTimedPeriod(
  text: PeriodText,
  durationText: string | undefined,
  {firstDate, lastDate, inferences: dateInferences}: DateRange,
  conventions: PeriodConventions,
): RowPeriod | RowProblem {
  const range = parseTimeRange(text.time);
  if (!range) {
    return {code: 'invalidTime', field: 'time'};
  }
  const hasEndText = text.endTime !== '' && !isUndecided(text.endTime);
  const endTime = hasEndText ? parseTimeRange(text.endTime)?.start : range.end;
  if (endTime === undefined) {
    return {code: 'invalidTime', field: 'endTime'};
  }

  const timeZone = range.timeZone ?? conventions.timeZone;
  const {minutes: startMinutes, isInferred} = resolveStartMinutes(
    {...range, end: endTime},
    conventions.is24HourFile,
  );
  const inferences: Inference[] = isInferred
    ? [...dateInferences, 'meridiem']
    : [...dateInferences];
  const start = toInstant(
    {date: firstDate, time: formatMinutes(startMinutes)},
    timeZone,
  );

  let end = start;
  if (endTime) {
    const endMinutes =
      firstDate === lastDate
        ? resolveEndMinutes(endTime, startMinutes)
        : resolveStartMinutes(
            {start: endTime, end: null},
            conventions.is24HourFile,
          ).minutes;
    const isLiteral = conventions.is24HourFile && !isInferred;
    end = resolveEnd(
      start,
      lastDate,
      isLiteral ? endTime.minutes : endMinutes,
      timeZone,
    );
  } else if (durationText) {
    end = start + (parseDuration(durationText) ?? 0) * MINUTE_MS;
    if (end === start || end - start > MAX_DURATION_MS) {
      return {code: 'invalidDuration', field: 'duration'};
    }
  }
  if (end < start) {
    return {code: 'endNotAfterStart', field: hasEndText ? 'endTime' : 'time'};
  }
  if (end === start) {
    end =
      resolveEnd(start, lastDate, startMinutes, timeZone) + DEFAULT_DURATION_MS;
    inferences.push('end');
  }
  return {period: {timing: 'timed', start, end}, startMinutes, inferences};
}

/** The row's start and end, or the first problem with them. */
export function readPeriod(
  values: RowValues,
  conventions: PeriodConventions,
): RowPeriod | RowProblem {
  const text = readPeriodText(values, conventions.timeZone);
  const dates = readDateRange(text, conventions);
  if ('code' in dates) {
    return dates;
  }
  const isAllDay =
    isAffirmative(values.allDay) || ALL_DAY_PATTERN.test(text.time);
  if (!isAllDay && text.time && !isUndecided(text.time)) {
    return readTimedPeriod(text, values.duration, dates, conventions);
  }
  const period = toEventPeriod(
    {
      timing: isAllDay ? 'allDay' : 'timeToBeDecided',
      start: {date: dates.firstDate, time: '00:00'},
      end: {date: dates.lastDate, time: '00:00'},
    },
    conventions.timeZone,
  );
  return {
    period,
    startMinutes: null,
    inferences:
      isAllDay || text.time
        ? dates.inferences
        : [...dates.inferences, 'noTime'],
  };
}
