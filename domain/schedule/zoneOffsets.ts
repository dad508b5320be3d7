import {DAY_MS, MINUTE_MS, type EpochMs} from '../common/time';

type OffsetGetter = (instant: EpochMs) => number;

const offsetGetterByTimeZone = new Map<string, OffsetGetter>();

/** date-fns-tz's `getTimezoneOffset` and `toZonedTime` are not used, because near a clock change they depend on the device's zone. */
function readOffsetMs(format: Intl.DateTimeFormat, instant: EpochMs): number {
  const parts = format.formatToParts(instant);
  const getPart = (partType: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find(({type}) => type === partType)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // Hermes on Android gives hour 0 as 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** `formatToParts` is slow, so it runs once per UTC day, and per instant only on the day of a clock change. */
function createOffsetGetter(timeZone: string): OffsetGetter {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const offsetMsByEpochDay = new Map<number, number>();

  function getMidnightOffsetMs(epochDay: number) {
    const offsetMs =
      offsetMsByEpochDay.get(epochDay) ??
      readOffsetMs(format, epochDay * DAY_MS);
    offsetMsByEpochDay.set(epochDay, offsetMs);
    return offsetMs;
  }

  return instant => {
    const epochDay = Math.floor(instant / DAY_MS);
    const offsetMs = getMidnightOffsetMs(epochDay);
    const hasClockChange = offsetMs !== getMidnightOffsetMs(epochDay + 1);
    return hasClockChange ? readOffsetMs(format, instant) : offsetMs;
  };
}

/** How far the clocks of `timeZone` are ahead of UTC at `instant`. */
export function getZoneOffsetMs(instant: EpochMs, timeZone: string): number {
  const getOffsetMs =
    offsetGetterByTimeZone.get(timeZone) ?? createOffsetGetter(timeZone);
  offsetGetterByTimeZone.set(timeZone, getOffsetMs);
  return getOffsetMs(instant);
}
