import {DomainError} from '../../../domain/common/errors';
import {planRosterImport} from '../../../domain/import/planRosterImport';
import {invalidateFeedCache} from '../calendar/feedCache';
import {getTeamCollection, readDocuments} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {
  assertPlayerLimit,
  createPlayer,
  updatePlayer,
} from '../roster/playerRecords';

export const importRoster = createTeamCallable(
  'importRoster',
  'manageTeam',
  async ({teamId, players}, context) => {
    const collection = getTeamCollection(teamId, 'players');
    const storedPlayers = await readDocuments(context.transaction, collection);
    const plan = planRosterImport(players, storedPlayers);
    const conflict = plan.find(({isNumberTaken}) => isNumberTaken);
    if (conflict) {
      throw new DomainError(
        'jerseyNumberTaken',
        `number ${conflict.details.number} belongs to another player`,
      );
    }
    const writes = plan.filter(({action}) => action !== 'none');
    const addedCount = writes.filter(({action}) => action === 'add').length;
    assertPlayerLimit(storedPlayers.length + addedCount);

    for (const {storedPlayer, details} of writes) {
      if (storedPlayer) {
        updatePlayer(context, storedPlayer.id, details);
      } else {
        createPlayer(context, collection.doc().id, details);
      }
    }
    invalidateFeedCache(context);
    return {addedCount, updatedCount: writes.length - addedCount};
  },
);
