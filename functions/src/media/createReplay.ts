import type {Transaction} from 'firebase-admin/firestore';
import type {Broadcast} from '../../../domain/broadcasts/models';
import type {EpochMs} from '../../../domain/common/time';
import {generateHighlights} from '../../../domain/media/highlights';
import {
  getLiveVideoExpiry,
  getNextPartNumber,
} from '../../../domain/media/mediaItems';
import type {Replay} from '../../../domain/media/models';
import {getVideoOffsetSec} from '../../../domain/media/replayTimeline';
import {
  getTeamCollection,
  getTeamReference,
  readDocuments,
  readOptionalDocument,
} from '../common/database';
import {createGameReplaysQuery, writeMediaItem} from './mediaDocuments';
import {readGameRecords} from './readGameRecords';

/**
 * Creates the unpublished replay of `broadcast`, under the broadcast's ID, and its draft highlights. It
 * reads and then writes, so the caller makes its own reads before this call and its own writes after it.
 * `broadcast` has its final `endedAt` and `connectionGaps`, and still has its `playbackId`.
 */
export async function createReplay(
  transaction: Transaction,
  broadcast: Broadcast,
  recordingStartedAt: EpochMs,
): Promise<void> {
  const {
    id,
    teamId,
    eventId,
    title,
    platform,
    playbackId,
    pageUrl,
    connectionGaps,
  } = broadcast;
  const [team, game, gameReplays] = await Promise.all([
    readOptionalDocument(transaction, getTeamReference(teamId)),
    readOptionalDocument(
      transaction,
      getTeamCollection(teamId, 'events').doc(eventId),
    ),
    readDocuments(transaction, createGameReplaysQuery(teamId, eventId)),
  ]);
  // A deleted team or game must not get new records, and its broadcast must still be able to end.
  if (!team || !game) {
    return;
  }
  const gameRecords = await readGameRecords(transaction, team, game);
  const endedAt = broadcast.endedAt ?? Date.now();
  const replay: Replay = {
    kind: 'replay',
    id,
    teamId,
    eventId,
    title,
    platform,
    playbackId,
    pageUrl,
    durationSec: Math.max(
      1,
      getVideoOffsetSec(endedAt, recordingStartedAt, connectionGaps),
    ),
    published: false,
    isAnnounced: false,
    availableUntil: getLiveVideoExpiry(platform, recordingStartedAt),
    partNumber: getNextPartNumber(gameReplays),
    recordingStartedAt,
    connectionGaps,
    syncOffsetSec: 0,
    createdAt: endedAt,
  };
  for (const item of [
    replay,
    ...generateHighlights(replay, broadcast.highlightMarks, gameRecords),
  ]) {
    writeMediaItem(transaction, item);
  }
}
