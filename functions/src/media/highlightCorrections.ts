import {
  getHighlightCorrections,
  type HighlightCorrections,
} from '../../../domain/media/highlights';
import {isHighlight} from '../../../domain/media/mediaItems';
import {restoreHighlights} from '../../../domain/media/restoreHighlights';
import type {TeamEvent} from '../../../domain/schedule/models';
import type {ScoreEvent} from '../../../domain/scoring/models';
import {getTeamCollection, readDocuments} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';
import {
  createGameReplaysQuery,
  getMediaItemReference,
  writeMediaItem,
} from './mediaDocuments';
import {readGameRecords} from './readGameRecords';

/**
 * How the highlights change with `changedScoreEvents`, which are not written yet. A new play costs no
 * read, and a correction costs one or two queries unless the game has video of its play.
 */
export async function readHighlightCorrections(
  {transaction, team}: TeamTransaction,
  game: TeamEvent,
  changedScoreEvents: readonly ScoreEvent[],
): Promise<HighlightCorrections> {
  const correctedPlayIds = changedScoreEvents.flatMap(
    ({id, amendedScoreEventId, undone}) =>
      amendedScoreEventId ?? (undone ? id : []),
  );
  const results = await Promise.all(
    correctedPlayIds.map(playId =>
      readDocuments(
        transaction,
        getTeamCollection(team.id, 'mediaItems').where(
          'playIds',
          'array-contains',
          playId,
        ),
      ),
    ),
  );
  const highlights = results.flat().filter(isHighlight);
  const restoredPlayId = changedScoreEvents.find(
    ({kind, undone}) => kind === 'score' && undone,
  )?.amendedScoreEventId;
  const replays =
    restoredPlayId && highlights.length === 0
      ? await readDocuments(
          transaction,
          createGameReplaysQuery(team.id, game.id),
        )
      : [];
  if (highlights.length === 0 && replays.length === 0) {
    return {updatedHighlights: [], deletedHighlights: []};
  }
  const records = await readGameRecords(transaction, team, game);
  const scoreEventById = new Map(
    [...records.scoreEvents, ...changedScoreEvents].map(scoreEvent => [
      scoreEvent.id,
      scoreEvent,
    ]),
  );
  const updatedRecords = {
    ...records,
    scoreEvents: [...scoreEventById.values()],
  };
  if (restoredPlayId && highlights.length === 0) {
    return {
      updatedHighlights: restoreHighlights(
        restoredPlayId,
        replays,
        updatedRecords,
      ),
      deletedHighlights: [],
    };
  }
  return getHighlightCorrections(highlights, updatedRecords);
}

export function writeHighlightCorrections(
  {transaction}: TeamTransaction,
  {updatedHighlights, deletedHighlights}: HighlightCorrections,
): void {
  for (const highlight of updatedHighlights) {
    writeMediaItem(transaction, highlight);
  }
  for (const {teamId, id} of deletedHighlights) {
    transaction.delete(getMediaItemReference(teamId, id));
  }
}
