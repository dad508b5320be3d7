import {isExists} from 'date-fns/isExists';
import {addCalendarDays, type CalendarDate} from '../schedule/zonedTime';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateParts {
  year: number | null;
  /** From 1. */
  month: number;
  day: number;
  /** The weekday that the text names, 0 for Sunday. */
  weekday: number | null;
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY_PATTERN = /\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*[.,)]*/;

/** "Sa, " before a numeric date. Two letters differ by language, so the weekday is not checked. */
const SHORT_WEEKDAY_PATTERN = /^[a-z]{2}\.?,? (?=\d+[-/.]\d)/;
/** A time of day at the end of a date: "14:30", "2 PM" or "T14:30:00Z". */
const TRAILING_TIME_PATTERN =
  /(?:T|,? (?:at |@ |- )?)(\d{1,2}(?::\d\d| ?[ap]\.?m\b).*)$/i;

const SPREADSHEET_EPOCH = '1899-12-30';
const LEAP_YEAR = 2000;

/** Splits "4/10/2027 2:30 PM" into its date and its time, which is empty if the text has none. */
export function splitDateAndTime(text: string): {
  dateText: string;
  timeText: string;
} {
  const match = TRAILING_TIME_PATTERN.exec(text);
  return {dateText: text.slice(0, match?.index), timeText: match?.[1] ?? ''};
}

type DateTokens = [
  year: string | undefined,
  month: string | undefined,
  day: string | undefined,
];

function splitNumericDate(text: string, order: DateOrder): DateTokens | null {
  // A spreadsheet cell without a date format shows a count of days.
  const dateText = /^[45]\d{4}$/.test(text)
    ? addCalendarDays(SPREADSHEET_EPOCH, Number(text))
    : text;
  const yearFirst =
    /^(\d{4})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[.日]?$/.exec(dateText) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(dateText);
  if (yearFirst) {
    return [yearFirst[1], yearFirst[2], yearFirst[3]];
  }
  const yearLast = /^(\d\d?)([-/.]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)?)?$/.exec(
    dateText,
  );
  if (!yearLast) {
    return null;
  }
  const [, first, , second, year] = yearLast;
  return order === 'monthFirst' ? [year, first, second] : [year, second, first];
}

function splitNamedDate(text: string): DateTokens | null {
  // In "Apr 10-11" the last number is a second day and not a year.
  if (/^[a-z]+\.? \d+ ?[-/]/.test(text)) {
    return null;
  }
  const words =
    text
      .replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1')
      .match(/\d+|[^\d\s,.'/-]+/g) ?? [];
  const [first = '', second = '', third] = words;
  const isMonthFirst = /^\D/.test(first);
  const monthName = isMonthFirst ? first : second;
  const monthIndex = MONTH_NAMES.findIndex(fullName =>
    fullName.startsWith(monthName),
  );
  if (words.length > 3 || monthName.length < 3 || monthIndex < 0) {
    return null;
  }
  const month = String(monthIndex + 1);
  if (isMonthFirst) {
    return [third, month, second];
  }
  return first.length === 4 ? [first, month, third] : [third, month, first];
}

/** Reads a date in its usual spellings. `order` applies only to a numeric date that does not start with its year. */
export function parseDateParts(
  sourceText: string,
  order: DateOrder,
): DateParts | null {
  const fullText = sourceText.normalize('NFKC').toLowerCase();
  const weekdayName = WEEKDAY_PATTERN.exec(fullText)?.[1];
  const text = fullText
    .replace(WEEKDAY_PATTERN, '')
    .replace(SHORT_WEEKDAY_PATTERN, '')
    .trim()
    .replace(/,$/, '');
  const tokens = splitNumericDate(text, order) ?? splitNamedDate(text);
  if (!tokens) {
    return null;
  }
  const [yearText, monthText, dayText] = tokens;
  if (yearText !== undefined && !/^(20)?\d\d$/.test(yearText)) {
    return null;
  }
  const year = yearText ? 2000 + Number(yearText.slice(-2)) : null;
  const [month, day] = [Number(monthText), Number(dayText)];
  const weekday = weekdayName ? WEEKDAY_NAMES.indexOf(weekdayName) : null;
  return isExists(year ?? LEAP_YEAR, month - 1, day)
    ? {year, month, day, weekday}
    : null;
}

/** `null` for 29 February outside a leap year. */
export function toCalendarDate(
  {month, day}: DateParts,
  year: number,
): CalendarDate | null {
  return isExists(year, month - 1, day)
    ? new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)
    : null;
}

export function isDateText(text: string): boolean {
  const {dateText} = splitDateAndTime(text);
  return DATE_ORDERS.some(order => parseDateParts(dateText, order));
}
