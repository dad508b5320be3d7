import type {Player} from '../../../../domain/roster/models';

/** A player's totals in the season's final games. */
// TODO: implement.
export function PlayerSeasonTotals(_props: {player: Player}) {
  return null;
}
