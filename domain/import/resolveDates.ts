import {
  countDaysBetween,
  getWeekday,
  type CalendarDate,
} from '../schedule/zonedTime';
import {
  DATE_ORDERS,
  parseDateParts,
  toCalendarDate,
  type DateOrder,
  type DateParts,
} from './dateText';

const HALF_YEAR_MONTH_COUNT = 6;

/** A date further than this from today is a typing error, or a date in another order such as 27/04/10. */
const MAX_DISTANCE_DAY_COUNT = 10 * 365;

export function isPlausibleDate(
  date: CalendarDate,
  today: CalendarDate,
): boolean {
  return Math.abs(countDaysBetween(today, date)) <= MAX_DISTANCE_DAY_COUNT;
}

export function hasWrongWeekday(
  {weekday}: DateParts,
  date: CalendarDate,
): boolean {
  return weekday !== null && weekday !== getWeekday(date);
}

function fitsOrder(text: string, order: DateOrder): boolean {
  const parts = parseDateParts(text, order);
  const date = parts?.year ? toCalendarDate(parts, parts.year) : null;
  return parts !== null && !(date && hasWrongWeekday(parts, date));
}

/** The order that the file's dates prove, and the first date that reads differently in the two orders. */
export function detectDateOrder(dateTexts: string[]): {
  order: DateOrder | null;
  example?: string;
} {
  const dependentTexts = [...new Set(dateTexts)].filter(
    text =>
      parseDateParts(text, 'monthFirst')?.month !==
      parseDateParts(text, 'dayFirst')?.month,
  );
  if (dependentTexts.length === 0) {
    return {order: 'monthFirst'};
  }
  const fittingOrders = dependentTexts.map(text =>
    DATE_ORDERS.filter(order => fitsOrder(text, order)),
  );
  const [provenOrder = null, conflictingOrder] = new Set(
    fittingOrders.filter(({length}) => length === 1).flat(),
  );
  return {
    order: conflictingOrder ? null : provenOrder,
    example: dependentTexts[0],
  };
}

/**
 * For each date in file order, 1 if it falls in the season's second calendar year and otherwise 0. A jump
 * of more than half a year crosses New Year: forwards from December to January, and backwards in reverse.
 */
export function listYearOffsets(dates: (DateParts | null)[]): number[] {
  const firstMonth = dates.find(Boolean)?.month ?? 1;
  let previousMonth = firstMonth;
  let yearOffset = 0;
  return dates.map(parts => {
    const month = parts?.month ?? previousMonth;
    if (Math.abs(month - previousMonth) > HALF_YEAR_MONTH_COUNT) {
      yearOffset = month < previousMonth ? 1 : 0;
    }
    // A season lasts less than a year, so a list that starts over is back in the first year.
    if (month >= firstMonth) {
      yearOffset = 0;
    }
    previousMonth = month;
    return yearOffset;
  });
}

/** The year that another date of the file states, or else the earliest one in which the season is not over. */
export function inferStartYear(
  dates: (DateParts | null)[],
  today: CalendarDate,
): number {
  const yearOffsets = listYearOffsets(dates);
  const seasonDates = dates.flatMap((parts, index) =>
    parts ? {...parts, yearOffset: yearOffsets[index] ?? 0} : [],
  );
  const statedDate = seasonDates.find(({year}) => year !== null);
  if (statedDate?.year) {
    return statedDate.year - statedDate.yearOffset;
  }
  const currentYear = Number(today.slice(0, 4));
  const isRunningOrAhead = (startYear: number) =>
    seasonDates.some(
      parts =>
        (toCalendarDate(parts, startYear + parts.yearOffset) ?? '') >= today,
    );
  return (
    [currentYear - 1, currentYear].find(isRunningOrAhead) ?? currentYear + 1
  );
}
