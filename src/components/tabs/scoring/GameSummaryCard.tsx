import type {TeamEvent} from '../../../../domain/schedule/models';

/** A game's crests and score, with the Watch, Keep score and Go live buttons. */
// TODO: implement.
export function GameSummaryCard(_props: {event: TeamEvent; onPress?(): void}) {
  return null;
}
