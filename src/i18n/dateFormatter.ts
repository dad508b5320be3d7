import type {EpochMs} from '../../domain/common/time';
import {countDaysBetween, toWallClock} from '../../domain/schedule/zonedTime';
import type {RegionSettings} from '../services/deviceServices';

/** The examples are for en-US. */
const DATE_STYLES = {
  /** 5:30 PM */
  time: {hour: 'numeric', minute: '2-digit'},
  /** Sat */
  weekday: {weekday: 'short'},
  /** 13 */
  dayOfMonth: {day: 'numeric'},
  /** Mar */
  shortMonth: {month: 'short'},
  /** March */
  month: {month: 'long'},
  /** March 2027 */
  monthAndYear: {month: 'long', year: 'numeric'},
  /** Mar 13 */
  shortDate: {month: 'short', day: 'numeric'},
  /** Sat, Mar 13 */
  date: {weekday: 'short', month: 'short', day: 'numeric'},
  /** Sat, Mar 13, 2027 */
  dateWithYear: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  },
  /** Sat, Mar 13, 5:30 PM */
  dateAndTime: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Formats instants in the device's locale and clock format. `timeZone` defaults to the device's. */
export interface DateFormatter extends RegionSettings {
  formatDate(instant: EpochMs, style: DateStyle, timeZone?: string): string;
  /** 0 for today, 1 for tomorrow and -1 for yesterday. */
  countDaysFromToday(instant: EpochMs): number;
}

/** Hermes on Android gives hour 0 as 24. Its `formatToParts` is slow, so only a text with 24 goes through it. */
function formatOn24HourClock(
  format: Intl.DateTimeFormat,
  instant: EpochMs,
): string {
  const text = format.format(instant);
  if (!text.includes('24')) {
    return text;
  }
  return format
    .formatToParts(instant)
    .map(({type, value}) => (type === 'hour' && value === '24' ? '00' : value))
    .join('');
}

export function createDateFormatter(settings: RegionSettings): DateFormatter {
  // Constructing an Intl.DateTimeFormat costs far more than formatting with one.
  const formatByKey = new Map<string, Intl.DateTimeFormat>();
  const hourCycle = settings.is24HourClock ? 'h23' : 'h12';
  return {
    ...settings,
    formatDate(instant, style, timeZone = settings.timeZone) {
      const key = `${style} ${timeZone}`;
      const options: Intl.DateTimeFormatOptions = DATE_STYLES[style];
      const format =
        formatByKey.get(key) ??
        new Intl.DateTimeFormat(settings.locale, {
          ...options,
          // Without AM or PM, "2:00" reads as the afternoon and "02:00" does not.
          ...(options.hour && settings.is24HourClock && {hour: '2-digit'}),
          timeZone,
          hourCycle,
        });
      formatByKey.set(key, format);
      return settings.is24HourClock
        ? formatOn24HourClock(format, instant)
        : format.format(instant);
    },
    countDaysFromToday: instant =>
      countDaysBetween(
        toWallClock(Date.now(), settings.timeZone).date,
        toWallClock(instant, settings.timeZone).date,
      ),
  };
}
