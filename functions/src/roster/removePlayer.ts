import {getTeamCollection} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';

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
  async ({teamId, playerId}, {transaction}) => {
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
    transaction.delete(getTeamCollection(teamId, 'players').doc(playerId));
  },
);
