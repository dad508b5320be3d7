import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSession} from '../contexts';

/** Hides the score, plays and score notifications of `hiddenEventId` while the screen is focused. */
export function useScoreHiding(hiddenEventId: string | null): void {
  const {scoreVisibilityStore} = useSession();
  useFocusEffect(
    useCallback(() => {
      scoreVisibilityStore.setState({hiddenEventId});
      return () => scoreVisibilityStore.setState({hiddenEventId: null});
    }, [scoreVisibilityStore, hiddenEventId]),
  );
}
