import {SIDES, type GameState, type Side} from '../scoring/models';

export interface ScoringPlay {
  side: Side;
  points: number;
  playerId: string | null;
}

/** Sums the periods, because `homeScore` and `awayScore` restart with each volleyball set. */
function sumPoints({periodScores}: GameState, side: Side): number {
  return periodScores.reduce((sum, scores) => sum + scores[side], 0);
}

function sumPlayerPoints({playerTotals}: GameState, playerId: string): number {
  const {goal = 0, point = 0} = playerTotals[playerId] ?? {};
  return goal + point;
}

/** The score that was made between two states of one game, for the overlay's banner. */
export function findScoringPlay(
  previousState: GameState,
  state: GameState,
): ScoringPlay | null {
  const countNewPoints = (side: Side) =>
    sumPoints(state, side) - sumPoints(previousState, side);
  const side = SIDES.find(candidate => countNewPoints(candidate) > 0);
  if (!side || state.isFinal || state.eventId !== previousState.eventId) {
    return null;
  }
  const playerId = Object.keys(state.playerTotals).find(
    id => sumPlayerPoints(state, id) > sumPlayerPoints(previousState, id),
  );
  return {side, points: countNewPoints(side), playerId: playerId ?? null};
}
