import type {TeamEvent} from '../../../domain/schedule/models';
import {useGameState} from './useGameState';
import {useIsScoreVisible} from './useIsScoreVisible';

/** The state of a live game or the result of a final one. Only a live game needs a listener. */
export function useVisibleScore(event: TeamEvent) {
  const isVisible = useIsScoreVisible(event);
  const {data: liveGameState} = useGameState(
    isVisible && event.status === 'live' ? event.id : null,
  );
  return {liveGameState, result: isVisible ? event.result : null};
}
