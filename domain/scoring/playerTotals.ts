import {ACTION_TYPES, type ActionTotals, type GameState} from './models';

type PlayerTotals = GameState['playerTotals'];

/** Adds up each action's totals. An action whose sum is 0 is left out. */
export function sumActionTotals(
  totalsList: readonly ActionTotals[],
): ActionTotals {
  const sums: ActionTotals = {};
  for (const actionType of ACTION_TYPES) {
    const sum = totalsList.reduce(
      (subtotal, totals) => subtotal + (totals[actionType] ?? 0),
      0,
    );
    if (sum !== 0) {
      sums[actionType] = sum;
    }
  }
  return sums;
}

/** Adds `amounts` to one player's totals. A player with no total left is removed. */
export function addToPlayerTotals(
  playerTotals: PlayerTotals,
  playerId: string,
  amounts: ActionTotals,
): PlayerTotals {
  const {[playerId]: previousTotals = {}, ...otherPlayerTotals} = playerTotals;
  const totals = sumActionTotals([previousTotals, amounts]);
  return Object.keys(totals).length > 0
    ? {...otherPlayerTotals, [playerId]: totals}
    : otherPlayerTotals;
}
