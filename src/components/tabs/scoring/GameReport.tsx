import type {TeamEvent} from '../../../../domain/schedule/models';

/** A game's score by period, player totals and play-by-play. */
// TODO: implement.
export function GameReport(_props: {event: TeamEvent}) {
  return null;
}
