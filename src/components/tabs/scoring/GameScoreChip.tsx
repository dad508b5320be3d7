import type {TeamEvent} from '../../../../domain/schedule/models';

/** The live score or the result of a game, for a list row. */
// TODO: implement.
export function GameScoreChip(_props: {event: TeamEvent}) {
  return null;
}
