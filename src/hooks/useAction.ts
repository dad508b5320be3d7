import {useState} from 'react';
import {useShowError} from './useErrorText';

/** Wraps an asynchronous action for a control: it tracks progress and shows a failure as a toast. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  const showError = useShowError();
  const [pendingCount, setPendingCount] = useState(0);

  async function runAction(...args: Arguments): Promise<void> {
    setPendingCount(count => count + 1);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  return [runAction, pendingCount > 0] as const;
}
