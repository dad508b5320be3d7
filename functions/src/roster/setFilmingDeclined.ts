import type {MediaItem} from '../../../domain/media/models';
import {getTeamCollection} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {
  readEditablePlayer,
  readPlayerHighlights,
  updatePlayer,
} from './playerRecords';

function isGeneratedDraft(item: MediaItem): boolean {
  return (
    item.kind === 'highlight' && !item.published && item.playIds.length > 0
  );
}

/** Deletes the player's generated drafts and unpublishes their published highlights. */
async function withdrawHighlights(context: TeamTransaction, playerId: string) {
  const {transaction, team} = context;
  for (const highlight of await readPlayerHighlights(context, playerId)) {
    const reference = getTeamCollection(team.id, 'mediaItems').doc(
      highlight.id,
    );
    if (isGeneratedDraft(highlight)) {
      transaction.delete(reference);
    } else if (highlight.published) {
      transaction.update(reference, {published: false});
    }
  }
}

export const setFilmingDeclined = createTeamCallable(
  'setFilmingDeclined',
  'viewTeam',
  async ({playerId, isFilmingDeclined}, context) => {
    const player = await readEditablePlayer(context, playerId);
    if (isFilmingDeclined && !player.isFilmingDeclined) {
      await withdrawHighlights(context, playerId);
    }
    updatePlayer(context, playerId, {isFilmingDeclined});
  },
);
