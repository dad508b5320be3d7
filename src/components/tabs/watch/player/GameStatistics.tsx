import {memo} from 'react';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {useGameState} from '../../../../hooks/scoring/useGameState';
import {useIsScoreVisible} from '../../../../hooks/scoring/useIsScoreVisible';
import {useMatchup} from '../../../../hooks/scoring/useMatchup';
import {PeriodScoreTable} from '../../scoring/PeriodScoreTable';
import {PlayerTotalsTable} from '../../scoring/PlayerTotalsTable';

/** It renders nothing while the score is hidden, and for a game that nobody scored. */
function GameStatisticsContent({game}: {game: TeamEvent}) {
  const matchup = useMatchup(game);
  const isVisible = useIsScoreVisible(game);
  const {data: gameState} = useGameState(isVisible ? game.id : null);
  if (!gameState) {
    return null;
  }
  return (
    <>
      <PeriodScoreTable gameState={gameState} matchup={matchup} />
      <PlayerTotalsTable gameState={gameState} />
    </>
  );
}

export const GameStatistics = memo(GameStatisticsContent);
