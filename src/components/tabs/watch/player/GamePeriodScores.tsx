import type {TeamEvent} from '../../../../../domain/schedule/models';
import {hasRecordedPlays} from '../../../../../domain/scoring/results';
import {useGameState} from '../../../../hooks/scoring/useGameState';
import {useIsScoreVisible} from '../../../../hooks/scoring/useIsScoreVisible';
import {useMatchup} from '../../../../hooks/scoring/useMatchup';
import {PeriodScoreTable} from '../../scoring/PeriodScoreTable';

export function GamePeriodScores({game}: {game: TeamEvent}) {
  const matchup = useMatchup(game);
  const isVisible = useIsScoreVisible(game);
  const {data: gameState} = useGameState(isVisible ? game.id : null);
  return gameState && hasRecordedPlays(gameState) ? (
    <PeriodScoreTable gameState={gameState} matchup={matchup} />
  ) : null;
}
