import {DomainError} from '../../../domain/common/errors';
import {LIMITS} from '../../../domain/common/limits';
import type {MediaItem} from '../../../domain/media/models';
import type {Player} from '../../../domain/roster/models';
import type {PlayerDetails} from '../../../domain/roster/playerDetails';
import {assertCanActForPlayer} from '../../../domain/teams/permissions';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
} from '../common/database';
import type {TeamTransaction} from '../common/teamTransaction';

export function readPlayer(
  {transaction, team}: TeamTransaction,
  playerId: string,
): Promise<Player> {
  return readDocument(
    transaction,
    getTeamCollection(team.id, 'players').doc(playerId),
  );
}

/** Throws `notPermitted` unless the caller is a coach, a manager or the player's family. */
export async function readEditablePlayer(
  context: TeamTransaction,
  playerId: string,
): Promise<Player> {
  const player = await readPlayer(context, playerId);
  assertCanActForPlayer(context.membership, player);
  return player;
}

export function readPlayerHighlights(
  {transaction, team}: TeamTransaction,
  playerId: string,
): Promise<MediaItem[]> {
  return readDocuments(
    transaction,
    getTeamCollection(team.id, 'mediaItems').where(
      'playerIds',
      'array-contains',
      playerId,
    ),
  );
}

export function createPlayer(
  {transaction, team}: TeamTransaction,
  playerId: string,
  details: PlayerDetails,
): void {
  transaction.create(getTeamCollection(team.id, 'players').doc(playerId), {
    ...details,
    id: playerId,
    teamId: team.id,
    photoKey: null,
    familyUserIds: [],
    isFilmingDeclined: false,
  });
}

export function updatePlayer(
  {transaction, team}: TeamTransaction,
  playerId: string,
  changes: Partial<Player>,
): void {
  transaction.update(
    getTeamCollection(team.id, 'players').doc(playerId),
    changes,
  );
}

export function assertPlayerLimit(playerCount: number): void {
  const limit = LIMITS.playersPerTeam;
  if (playerCount > limit) {
    throw new DomainError(
      'playerLimitReached',
      `playerCount ${playerCount} exceeds the limit of ${limit}`,
      {values: {limit}},
    );
  }
}

export function assertNumberAvailable(
  number: number | null,
  otherPlayers: Pick<Player, 'number'>[],
): void {
  if (number !== null && otherPlayers.some(other => other.number === number)) {
    throw new DomainError(
      'jerseyNumberTaken',
      `number ${number} belongs to another player`,
      {field: 'number'},
    );
  }
}
