import type {Query, Transaction} from 'firebase-admin/firestore';
import {DomainError} from '../../../domain/common/errors';
import {findDeclinedPlayer, isReplay} from '../../../domain/media/mediaItems';
import type {Highlight, MediaItem, Replay} from '../../../domain/media/models';
import type {Player} from '../../../domain/roster/models';
import {getPlayerName} from '../../../domain/roster/players';
import {
  getTeamCollection,
  readDocument,
  readDocuments,
} from '../common/database';

export function getMediaItemReference(teamId: string, mediaItemId: string) {
  return getTeamCollection(teamId, 'mediaItems').doc(mediaItemId);
}

export function writeMediaItem(
  transaction: Transaction,
  item: MediaItem,
): void {
  transaction.set(getMediaItemReference(item.teamId, item.id), item);
}

export async function readReplay(
  transaction: Transaction,
  teamId: string,
  replayId: string,
): Promise<Replay> {
  const item = await readDocument(
    transaction,
    getMediaItemReference(teamId, replayId),
  );
  if (!isReplay(item)) {
    throw new DomainError(
      'notFound',
      `replayId ${replayId} has kind ${item.kind}`,
    );
  }
  return item;
}

export function createGameReplaysQuery(teamId: string, eventId: string) {
  return getTeamCollection(teamId, 'mediaItems')
    .where('eventId', '==', eventId)
    .where('kind', '==', 'replay') as Query<Replay>;
}

export function createReplayHighlightsQuery(teamId: string, replayId: string) {
  return getTeamCollection(teamId, 'mediaItems').where(
    'replayId',
    '==',
    replayId,
  ) as Query<Highlight>;
}

/** The item and, if it is a replay, its highlights. */
export async function readItemWithHighlights(
  transaction: Transaction,
  teamId: string,
  mediaItemId: string,
): Promise<MediaItem[]> {
  const [item, highlights] = await Promise.all([
    readDocument(transaction, getMediaItemReference(teamId, mediaItemId)),
    readDocuments(
      transaction,
      createReplayHighlightsQuery(teamId, mediaItemId),
    ),
  ]);
  return [item, ...highlights];
}

export function assertFilmingAllowed(
  playerIds: readonly string[],
  players: readonly Player[],
): void {
  const declinedPlayer = findDeclinedPlayer(playerIds, players);
  if (declinedPlayer) {
    throw new DomainError(
      'filmingDeclined',
      `playerId ${declinedPlayer.id} has isFilmingDeclined set`,
      {
        field: 'playerIds',
        values: {playerName: getPlayerName(declinedPlayer)},
      },
    );
  }
}
