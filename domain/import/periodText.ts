import {parseISO} from 'date-fns/parseISO';
import type {EpochMs} from '../common/time';
import {toWallClock} from '../schedule/zonedTime';
import {isDateText, splitDateAndTime} from './dateText';
import type {RowValues} from './models';
import {parseTimeRange} from './timeText';

const ISO_INSTANT_PATTERN =
  /^20\d\d-\d\d-\d\d(T\d\d:\d\d(:[\d.]+)?| \d\d:\d\d:[\d.]+)(Z|[+-]\d\d(:?\d\d)?)$/;

/** A row's start and end as four texts, however its columns combine them. */
export type PeriodText = Record<
  'date' | 'time' | 'endDate' | 'endTime',
  string
>;

/** The time is written with AM or PM, so that nothing is inferred from it. */
export function formatInstant(instant: EpochMs, timeZone: string) {
  const {date, time} = toWallClock(instant, timeZone);
  const hour = Number(time.slice(0, 2));
  return {
    dateText: date,
    timeText: `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`,
  };
}

function splitDateCell(text: string, timeZone: string) {
  const instant = ISO_INSTANT_PATTERN.test(text)
    ? parseISO(text).getTime()
    : NaN;
  return Number.isNaN(instant)
    ? splitDateAndTime(text)
    : formatInstant(instant, timeZone);
}

function readDateAndTime(
  dateCell: string,
  timeCell: string,
  timeZone: string,
): [date: string, time: string] {
  const fromDateCell = splitDateCell(dateCell, timeZone);
  const fromTimeCell =
    !parseTimeRange(timeCell) && isDateText(timeCell)
      ? splitDateCell(timeCell, timeZone)
      : {dateText: '', timeText: timeCell};
  if (!timeCell) {
    return [fromDateCell.dateText, fromDateCell.timeText];
  }
  // Beside a time column, the time in a date cell is only a spreadsheet's midnight and must not shift the date.
  return [
    splitDateAndTime(dateCell).dateText || fromTimeCell.dateText,
    fromTimeCell.timeText,
  ];
}

export function readPeriodText(
  values: RowValues,
  timeZone: string,
): PeriodText {
  const [date, time] = readDateAndTime(
    values.date ?? '',
    values.time ?? '',
    timeZone,
  );
  const [endDate, endTime] = readDateAndTime(
    values.endDate ?? '',
    values.endTime ?? '',
    timeZone,
  );
  return {date, time, endDate, endTime};
}
