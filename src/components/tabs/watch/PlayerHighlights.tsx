import type {Player} from '../../../../domain/roster/models';

/** A player's published highlights. */
// TODO: implement.
export function PlayerHighlights(_props: {player: Player}) {
  return null;
}
