import {MAX_ARRIVAL_MINUTES} from '../schedule/eventDetails';

export const HOUR_MINUTES = 60;
const HALF_DAY_MINUTES = 12 * HOUR_MINUTES;

/** Without AM or PM, an hour from 1 to this one is in the afternoon or evening. */
const LAST_EVENING_HOUR = 7;

/** No event starts between 1 o'clock at night and this hour. */
const FIRST_MORNING_HOUR = 6;

/** A duration without a unit is in hours up to this value, and in minutes above it. */
const MAX_UNITLESS_HOURS = 8;

const CLOCK_PATTERN =
  /^(\d\d?)(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs|uhr)?$/;
const ZONE_SUFFIX_PATTERN = / \(?([ecmp])[sd]?t\)?$/;
const ZONE_BY_INITIAL: Record<string, string> = {
  e: 'America/New_York',
  c: 'America/Chicago',
  m: 'America/Denver',
  p: 'America/Los_Angeles',
};

interface ClockTime {
  /** Since midnight, taking the text literally. */
  minutes: number;
  /** Whether the text could also mean the time 12 hours away. */
  isAmbiguous: boolean;
  hasMeridiem: boolean;
  hasLeadingZero: boolean;
}

export interface TimeRange {
  start: ClockTime;
  end: ClockTime | null;
  /** The zone that a suffix such as "ET" names. */
  timeZone?: string;
}

function parseClockTime(text: string): ClockTime | null {
  const match = CLOCK_PATTERN.exec(
    text.replace(/^(12 )?(noon|midday)$/, '12pm'),
  );
  if (!match) {
    return null;
  }
  const [, hourText = '', minuteText = '0', meridiem] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (hour > 23 || minute > 59 || (meridiem === 'a' && hour > 12)) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return {
    minutes: hourOfDay * HOUR_MINUTES + minute,
    isAmbiguous: !meridiem && hour >= 1 && hour < 12,
    hasMeridiem: meridiem !== undefined,
    hasLeadingZero: hourText.startsWith('0'),
  };
}

/** Reads "18:00", "6pm", "18h30", "1830", "noon", "5:30-7:00 PM" or "7:00 PM ET". */
export function parseTimeRange(sourceText: string): TimeRange | null {
  const text = sourceText.normalize('NFKC').toLowerCase();
  const times = text
    .replace(ZONE_SUFFIX_PATTERN, '')
    .split(/ ?(?:[-–—]|to) ?/)
    .map(parseClockTime);
  const [start, end = null] = times;
  if (!start || times.includes(null) || times.length > 2) {
    return null;
  }
  return {
    start,
    end,
    timeZone: ZONE_BY_INITIAL[ZONE_SUFFIX_PATTERN.exec(text)?.[1] ?? ''],
  };
}

/** Whether the text has an hour after 12 without AM or PM. */
export function is24HourText(text: string): boolean {
  const range = parseTimeRange(text);
  return [range?.start, range?.end].some(
    time => time && !time.hasMeridiem && time.minutes >= 13 * HOUR_MINUTES,
  );
}

/** Decides between morning and afternoon for a start time that does not say. */
export function resolveStartMinutes(
  {start, end}: TimeRange,
  is24HourFile: boolean,
): {minutes: number; isInferred: boolean} {
  const hour = Math.floor(start.minutes / HOUR_MINUTES);
  const isNight = hour < FIRST_MORNING_HOUR;
  const afternoonMinutes = start.minutes + HALF_DAY_MINUTES;
  if (start.isAmbiguous && end?.hasMeridiem) {
    return {
      minutes:
        afternoonMinutes < end.minutes ? afternoonMinutes : start.minutes,
      isInferred: false,
    };
  }
  if (
    !start.isAmbiguous ||
    (is24HourFile && (start.hasLeadingZero || !isNight))
  ) {
    return {minutes: start.minutes, isInferred: false};
  }
  const isAfternoon =
    isNight || (hour <= LAST_EVENING_HOUR && !start.hasLeadingZero);
  return {
    minutes: isAfternoon ? afternoonMinutes : start.minutes,
    isInferred: true,
  };
}

/** An end time that does not say AM or PM is the first such time from the start on. */
export function resolveEndMinutes(
  {minutes, isAmbiguous}: ClockTime,
  startMinutes: number,
): number {
  const afternoonMinutes = minutes + HALF_DAY_MINUTES;
  return isAmbiguous &&
    minutes < startMinutes &&
    afternoonMinutes >= startMinutes
    ? afternoonMinutes
    : minutes;
}

/** Reads "1:15", "75 min", "1h 15m" or "1.5 hours". */
function parseMinutesWithUnit(text: string): number | null {
  const match =
    /^(\d+):([0-5]\d)(?::00)?$/.exec(text) ??
    /^(?:([\d.]+) ?h(?:ours?|rs?)? ?)?(?:(\d+) ?(?:m|mins?\.?|minutes?)?)?$/i.exec(
      text,
    );
  return match
    ? Math.round(Number(match[1] ?? 0) * HOUR_MINUTES + Number(match[2] ?? 0))
    : null;
}

/** In minutes. `null` unless the text is a positive duration. */
export function parseDuration(sourceText: string): number | null {
  const text = sourceText.normalize('NFKC').replace(',', '.');
  const amount = Number(text);
  const minutes = parseMinutesWithUnit(
    Number.isNaN(amount)
      ? text
      : `${amount}${amount <= MAX_UNITLESS_HOURS ? 'h' : 'm'}`,
  );
  return minutes || null;
}

/** The minutes before the start, from "30", "30 min early", "0:30" or a time of day such as "9:30 AM". */
export function parseArrival(
  sourceText: string,
  startMinutes: number | null,
): number | null {
  const text = sourceText
    .normalize('NFKC')
    .replace(/ (early|before|prior)$/i, '');
  if (Number.isFinite(Number(text))) {
    return Number(text);
  }
  const time = /\d ?h|^0?0:/i.test(text)
    ? undefined
    : parseTimeRange(text)?.start;
  if (!time) {
    return parseMinutesWithUnit(text);
  }
  if (startMinutes === null) {
    return null;
  }
  const leadMinutes = startMinutes - time.minutes;
  if (!time.isAmbiguous) {
    return leadMinutes;
  }
  // Before a 9:00 start, "1:00" is no plausible time of day, so it is a duration.
  const shortestLeadMinutes = leadMinutes % HALF_DAY_MINUTES;
  return shortestLeadMinutes > MAX_ARRIVAL_MINUTES
    ? time.minutes
    : shortestLeadMinutes;
}

/** As `HH:mm`. */
export function formatMinutes(minutes: number): string {
  return [Math.floor(minutes / HOUR_MINUTES), minutes % HOUR_MINUTES]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
