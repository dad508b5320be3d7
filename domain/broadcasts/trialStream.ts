import type {TeamEvent} from '../schedule/models';
import type {Broadcast} from './models';

/** A broadcast that ended before the game's start, and so does not mean that the game has begun. */
export function isTrialStream({endedAt}: Broadcast, game: TeamEvent): boolean {
  return endedAt !== null && endedAt < game.start;
}
