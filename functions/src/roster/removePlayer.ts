import {getTeamCollection} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {readPlayerHighlights} from './playerRecords';

/** The collections whose documents belong to one player, through their `playerId`. */
const PLAYER_COLLECTION_NAMES = [
  'availability',
  'playerLinkRequests',
  'playerPhotos',
  'playerStatistics',
] as const;

export const removePlayer = createTeamCallable(
  'removePlayer',
  'manageTeam',
  async ({teamId, playerId}, context) => {
    const {transaction} = context;
    const highlights = await readPlayerHighlights(context, playerId);
    const snapshots = await Promise.all(
      PLAYER_COLLECTION_NAMES.map(collectionName =>
        transaction.get(
          getTeamCollection(teamId, collectionName)
            .where('playerId', '==', playerId)
            .select(),
        ),
      ),
    );
    for (const {ref} of snapshots.flatMap(({docs}) => docs)) {
      transaction.delete(ref);
    }
    for (const {id} of highlights) {
      transaction.delete(getTeamCollection(teamId, 'mediaItems').doc(id));
    }
    transaction.delete(getTeamCollection(teamId, 'players').doc(playerId));
  },
);
