import type {Transaction} from 'firebase-admin/firestore';
import type {GameRecords} from '../../../domain/media/highlights';
import type {TeamEvent} from '../../../domain/schedule/models';
import {getTeamSide} from '../../../domain/scoring/sides';
import type {Team} from '../../../domain/teams/models';
import {getTeamCollection, readDocuments} from '../common/database';

export async function readGameRecords(
  transaction: Transaction,
  team: Team,
  game: TeamEvent,
): Promise<GameRecords> {
  const [scoreEvents, players] = await Promise.all([
    readDocuments(
      transaction,
      getTeamCollection(team.id, 'scoreEvents').where('eventId', '==', game.id),
    ),
    readDocuments(transaction, getTeamCollection(team.id, 'players')),
  ]);
  return {sport: team.sport, teamSide: getTeamSide(game), scoreEvents, players};
}
