import {useState} from 'react';
import {useAction} from '../useAction';

/**
 * Shows a chosen value at once, until a listener reports a new `storedValue` or `saveValue` fails.
 * React's `useOptimistic` would show the old value between the response and the listener's report.
 */
export function useOptimisticValue<Value extends string | boolean>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<unknown>,
) {
  const [pendingChange, setPendingChange] = useState<{
    from: Value;
    to: Value;
  } | null>(null);
  if (pendingChange && pendingChange.from !== storedValue) {
    setPendingChange(null);
  }

  const [changeValue, isSaving] = useAction(async (value: Value) => {
    setPendingChange({from: storedValue, to: value});
    try {
      await saveValue(value);
    } catch (error) {
      setPendingChange(null);
      throw error;
    }
  });

  return {value: pendingChange?.to ?? storedValue, changeValue, isSaving};
}
