import {useEffect, useMemo} from 'react';
import {useStore} from 'zustand';
import {hasErrorCode} from '../../../domain/common/errors';
import {useServices, useSession} from '../contexts';
import {useErrorText} from '../useErrorText';

/** The text of the game's last refusal. Each refusal plays the error haptic, and a conflict calls `onConflict`. */
export function useScoreChangeError(
  eventId: string,
  onConflict: () => void,
): string | null {
  const {haptics} = useServices();
  const getErrorText = useErrorText();
  const error = useStore(
    useSession().scoreChangeQueue,
    state => state.errorByEventId[eventId],
  );

  useEffect(() => {
    if (error) {
      haptics.playEffect('error');
    }
    if (hasErrorCode(error, 'scoreConflict')) {
      onConflict();
    }
  }, [error, haptics, onConflict]);

  // Memoized, because getErrorText also reports an unexpected error.
  return useMemo(
    () => (error ? getErrorText(error) : null),
    [error, getErrorText],
  );
}
