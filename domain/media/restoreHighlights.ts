import {generateHighlights, type GameRecords} from './highlights';
import type {Highlight, Replay} from './models';

/** New draft highlights for a play that a deduction had removed and an undo has brought back. */
export function restoreHighlights(
  playId: string,
  replays: readonly Replay[],
  game: GameRecords,
): Highlight[] {
  return replays.flatMap(replay =>
    generateHighlights(replay, [], game)
      .filter(({playIds}) => playIds.includes(playId))
      // The generated ID is an index, which another stored highlight can have.
      .map(highlight => ({...highlight, id: `${replay.id}-${playId}`})),
  );
}
