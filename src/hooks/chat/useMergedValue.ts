import {useLayoutEffect, useMemo, useRef} from 'react';

/** Merges each new `value` with the result of the previous render. `mergeValues` must be stable. */
export function useMergedValue<Value>(
  value: Value,
  mergeValues: (previousResult: Value, value: Value) => Value,
): Value {
  const previousResultRef = useRef(value);
  const result = useMemo(
    () => mergeValues(previousResultRef.current, value),
    [value, mergeValues],
  );
  useLayoutEffect(() => {
    previousResultRef.current = result;
  }, [result]);
  return result;
}
