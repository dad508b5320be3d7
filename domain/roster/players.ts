import {compareText} from '../common/compareText';
import type {Player} from './models';

export function getPlayerName({
  firstName,
  lastName,
}: Pick<Player, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}

/** Sorts by jersey number. Players without a number come last, by name. */
export function sortPlayers(players: readonly Player[]): Player[] {
  return [...players].sort(
    (first, second) =>
      (first.number ?? Number.MAX_SAFE_INTEGER) -
        (second.number ?? Number.MAX_SAFE_INTEGER) ||
      compareText(getPlayerName(first), getPlayerName(second)),
  );
}
