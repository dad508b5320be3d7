import type {GameResult, TeamEvent} from '../schedule/models';
import type {GameState, Side, SideScores} from './models';
import {getOppositeSide} from './sides';

export type GameOutcome = 'win' | 'loss' | 'draw';

export function getGameOutcome({
  teamScore,
  opponentScore,
}: GameResult): GameOutcome {
  if (teamScore === opponentScore) {
    return 'draw';
  }
  return teamScore > opponentScore ? 'win' : 'loss';
}

export function convertToResult(
  scores: SideScores,
  teamSide: Side,
): GameResult {
  return {
    teamScore: scores[teamSide],
    opponentScore: scores[getOppositeSide(teamSide)],
  };
}

export function convertToSideScores(
  {teamScore, opponentScore}: GameResult,
  teamSide: Side,
): SideScores {
  return teamSide === 'home'
    ? {home: teamScore, away: opponentScore}
    : {home: opponentScore, away: teamScore};
}

export function isScorableGame({type, status}: TeamEvent): boolean {
  return type === 'game' && status !== 'cancelled';
}

/** False for a game that nobody scored, which is the only kind whose result can be entered. */
export function hasRecordedPlays(gameState: GameState): boolean {
  return (
    gameState.lastScoreEventId !== null && gameState.enteredScores === null
  );
}
