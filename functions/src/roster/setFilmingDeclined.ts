import type {MediaItem} from '../../../domain/media/models';
import {getTeamCollection, readDocuments} from '../common/database';
import {
  createTeamCallable,
  type TeamTransaction,
} from '../common/teamTransaction';
import {readEditablePlayer, updatePlayer} from './playerRecords';

function isGeneratedDraft(item: MediaItem): boolean {
  return (
    item.kind === 'highlight' && !item.published && item.playIds.length > 0
  );
}

async function deleteDraftHighlights(
  {transaction, team}: TeamTransaction,
  playerId: string,
) {
  const mediaItems = getTeamCollection(team.id, 'mediaItems');
  const highlights = await readDocuments(
    transaction,
    mediaItems.where('playerIds', 'array-contains', playerId),
  );
  for (const {id} of highlights.filter(isGeneratedDraft)) {
    transaction.delete(mediaItems.doc(id));
  }
}

export const setFilmingDeclined = createTeamCallable(
  'setFilmingDeclined',
  'viewTeam',
  async ({playerId, isFilmingDeclined}, context) => {
    await readEditablePlayer(context, playerId);
    if (isFilmingDeclined) {
      await deleteDraftHighlights(context, playerId);
    }
    updatePlayer(context, playerId, {isFilmingDeclined});
  },
);
