import {mergeEditedFields} from '../../../domain/common/editedFields';
import {assertPermission} from '../../../domain/teams/permissions';
import {invalidateFeedCache} from '../calendar/feedCache';
import {
  countDocuments,
  getTeamCollection,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {createTeamCallable} from '../common/teamTransaction';
import {
  assertNumberAvailable,
  assertPlayerLimit,
  createPlayer,
  readEditablePlayer,
  updatePlayer,
} from './playerRecords';

export const savePlayer = createTeamCallable(
  'savePlayer',
  'viewTeam',
  async (request, context) => {
    const {teamId, playerId, isNew, editedFields} = request;
    const {transaction} = context;
    const players = getTeamCollection(teamId, 'players');
    // A retried creation finds its own player, and updates it.
    const shouldCreate =
      isNew &&
      !(await readOptionalDocument(transaction, players.doc(playerId)));
    let {details} = request;
    if (shouldCreate) {
      assertPermission(context, 'manageTeam');
      assertPlayerLimit((await countDocuments(transaction, players)) + 1);
    } else {
      const storedPlayer = await readEditablePlayer(context, playerId);
      details = mergeEditedFields(details, editedFields, storedPlayer);
    }

    if (details.number !== null) {
      const playersWithNumber = await readDocuments(
        transaction,
        players.where('number', '==', details.number),
      );
      assertNumberAvailable(
        details.number,
        playersWithNumber.filter(({id}) => id !== playerId),
      );
    }

    const writePlayer = shouldCreate ? createPlayer : updatePlayer;
    writePlayer(context, playerId, details);
    invalidateFeedCache(context);
  },
);
