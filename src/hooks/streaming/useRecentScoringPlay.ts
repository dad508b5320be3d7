import {useEffect, useState} from 'react';
import {
  findScoringPlay,
  type ScoringPlay,
} from '../../../domain/broadcasts/scoringPlay';
import {SECOND_MS} from '../../../domain/common/time';
import type {GameState} from '../../../domain/scoring/models';

const BANNER_DURATION_MS = 6 * SECOND_MS;

/**
 * The play that made the latest change of `gameState`, for a few seconds. Any other change, such as an
 * undo, clears it. `gameState` is `null` until the server has confirmed it.
 */
export function useRecentScoringPlay(
  gameState: GameState | null,
): ScoringPlay | null {
  const [previousState, setPreviousState] = useState(gameState);
  const [play, setPlay] = useState<ScoringPlay | null>(null);
  if (gameState?.version !== previousState?.version) {
    setPreviousState(gameState);
    setPlay(
      previousState && gameState && findScoringPlay(previousState, gameState),
    );
  }

  useEffect(() => {
    const timer = play
      ? setTimeout(() => setPlay(null), BANNER_DURATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [play]);

  return play;
}
