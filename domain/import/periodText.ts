import {parseISO} from 'date-fns/parseISO';
import type {EpochMs} from '../common/time';
import {toWallClock} from '../schedule/zonedTime';
import {isDateText, splitDateAndTime} from './dateText';
import type {RowValues} from './models';
import {formatMinutes, HOUR_MINUTES, parseTimeRange} from './timeText';

const ISO_INSTANT_PATTERN =
  /^20\d\d-\d\d-\d\d(T\d\d:\d\d(:[\d.]+)?| \d\d:\d\d:[\d.]+)(Z|[+-]\d\d(:?\d\d)?)$/;

/** "May 8-9" or "May 8-9, 2027". */
const MONTH_FIRST_RANGE_PATTERN =
  /^([a-z]+\.? )(\d\d?) ?[-–&] ?(\d\d?)(,? \d{4})?$/i;
/** "8-9 May" or "8-9 May 2027". */
const DAY_FIRST_RANGE_PATTERN =
  /^()(\d\d?) ?[-–&] ?(\d\d?)( [a-z]{3,}\.?(?: \d{4})?)$/i;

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

/** A spreadsheet shows a time without its format as a fraction of a day, or on a day around 1900. */
function convertSpreadsheetTime(text: string): string {
  return /^0[.,]\d+$/.test(text)
    ? formatMinutes(
        Math.round(Number(text.replace(',', '.')) * 24 * HOUR_MINUTES),
      )
    : text.replace(/^(1899-12-3[01]|[\d/.]{4,6}(1899|1900))[ T]/, '');
}

/** The first and the last date of a range of days within one month, or `null` for any other text. */
function splitDayRange(text: string): [string, string] | null {
  const [, prefix, firstDay, lastDay, suffix = ''] =
    MONTH_FIRST_RANGE_PATTERN.exec(text) ??
    DAY_FIRST_RANGE_PATTERN.exec(text) ??
    [];
  // A longer span is more likely a day and a two-digit year, as in "Apr 10-27".
  const dayCount = Number(lastDay) - Number(firstDay);
  return dayCount > 0 && dayCount < 7
    ? [`${prefix}${firstDay}${suffix}`, `${prefix}${lastDay}${suffix}`]
    : null;
}

function readDateAndTime(
  dateCell: string,
  timeCell: string,
  timeZone: string,
): [date: string, time: string] {
  if (!timeCell) {
    const {dateText, timeText} = splitDateCell(dateCell, timeZone);
    return [dateText, timeText];
  }
  const fromTimeCell =
    !parseTimeRange(timeCell) && isDateText(timeCell)
      ? splitDateCell(timeCell, timeZone)
      : {dateText: '', timeText: timeCell};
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
    convertSpreadsheetTime(values.time ?? ''),
    timeZone,
  );
  const [endDate, endTime] = readDateAndTime(
    values.endDate ?? '',
    convertSpreadsheetTime(values.endTime ?? ''),
    timeZone,
  );
  const [firstDate, lastDate] = splitDayRange(date) ?? [date, ''];
  return {date: firstDate, time, endDate: endDate || lastDate, endTime};
}
