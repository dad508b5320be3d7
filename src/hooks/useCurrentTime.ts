import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS, type EpochMs} from '../../domain/common/time';
import {getStartOfDate, toWallClock} from '../../domain/schedule/zonedTime';
import {useDateFormatter} from './useDateFormatter';

/** Reads `getValue` at each interval and each return to the foreground, and renders when it changes. */
function usePolledValue<Value>(
  getValue: () => Value,
  intervalMs: number,
): Value {
  const [value, setValue] = useState(getValue);
  useEffect(() => {
    const updateValue = () => setValue(getValue());
    const timer = setInterval(updateValue, intervalMs);
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getValue, intervalMs]);
  return value;
}

export function useCurrentTime(intervalMs = MINUTE_MS): EpochMs {
  return usePolledValue(Date.now, intervalMs);
}

/** The last midnight in the device's zone. */
export function useStartOfToday(): EpochMs {
  const {timeZone} = useDateFormatter();
  const getStartOfToday = useCallback(
    () => getStartOfDate(toWallClock(Date.now(), timeZone).date, timeZone),
    [timeZone],
  );
  return usePolledValue(getStartOfToday, MINUTE_MS);
}
