import type {GameResult, TeamEvent} from '../../../domain/schedule/models';
import type {GameState} from '../../../domain/scoring/models';
import type {TeamTransaction} from '../common/teamTransaction';

/** Counts a final game in the team's record and the players' statistics. It makes no read. */
// TODO: implement.
export function addGameToSeason(
  _context: TeamTransaction,
  _event: TeamEvent,
  gameState: GameState,
): GameResult {
  return {teamScore: gameState.homeScore, opponentScore: gameState.awayScore};
}

/** Reverses `addGameToSeason` for an event that has a `result`. It makes no read. */
// TODO: implement.
export function removeGameFromSeason(
  _context: TeamTransaction,
  _event: TeamEvent,
  _gameState: GameState,
): void {}
