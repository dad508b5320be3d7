import type {Transaction} from 'firebase-admin/firestore';
import {warn as logWarning} from 'firebase-functions/logger';
import {
  isBroadcastActive,
  type Broadcast,
} from '../../../domain/broadcasts/models';
import {
  EMPTY_TIMELINE,
  getLastVideoTime,
  mergeTimeline,
  type Timeline,
} from '../../../domain/broadcasts/timeline';
import {isTrialStream} from '../../../domain/broadcasts/trialStream';
import {hasErrorCode} from '../../../domain/common/errors';
import {HOUR_MS, type EpochMs} from '../../../domain/common/time';
import {
  database,
  getTeamCollection,
  readOptionalDocument,
} from '../common/database';
import {readRefreshToken} from '../destinations/destinationSecrets';
import {createYouTubeClient} from '../destinations/youtubeClient';
import {createReplay} from '../media/createReplay';
import {
  getHeartbeatReference,
  isHeartbeatStale,
  type BroadcastKey,
  type Heartbeat,
} from './heartbeats';
import {
  deleteUnconfirmedBroadcast,
  readYouTubeStatus,
  releaseYouTubeBroadcast,
} from './releaseYouTubeBroadcast';

const RELEASE_RETRY_DELAY_MS = HOUR_MS;

interface FinishOptions {
  finalState: 'ended' | 'failed';
  /** The broadcasting device's last report. */
  timeline?: Timeline;
  /** Leaves the broadcast active if its heartbeat is current. */
  requiresStaleHeartbeat?: boolean;
}

async function createDestinationClient({teamId, destinationId}: Heartbeat) {
  return createYouTubeClient(await readRefreshToken(teamId, destinationId));
}

/** Resolves with `null` on a failure, because an outage at YouTube must not keep a broadcast active. */
async function findActualStartTime(
  heartbeat: Heartbeat | undefined,
): Promise<EpochMs | null> {
  if (!heartbeat?.youtubeResourceIds) {
    return null;
  }
  try {
    const youtube = await createDestinationClient(heartbeat);
    return (
      await readYouTubeStatus(youtube, heartbeat.youtubeResourceIds.videoId)
    ).actualStartTime;
  } catch (error) {
    logWarning(
      `actualStartTime of broadcastId ${heartbeat.broadcastId} is unknown: ${error}`,
    );
    return null;
  }
}

function getEndTime(
  heartbeat: Heartbeat | undefined,
  timeline: Timeline | undefined,
  now: EpochMs,
) {
  if (timeline) {
    return getLastVideoTime(timeline, now);
  }
  return heartbeat && isHeartbeatStale(heartbeat, now)
    ? heartbeat.lastVideoAt
    : now;
}

/** Resolves with whether the finished broadcast was a trial stream of a live game that has no score. */
async function shouldResetGameStatus(
  transaction: Transaction,
  finishedBroadcast: Broadcast,
): Promise<boolean> {
  const {teamId, eventId} = finishedBroadcast;
  const game = await readOptionalDocument(
    transaction,
    getTeamCollection(teamId, 'events').doc(eventId),
  );
  if (game?.status !== 'live' || !isTrialStream(finishedBroadcast, game)) {
    return false;
  }
  const gameState = await readOptionalDocument(
    transaction,
    getTeamCollection(teamId, 'gameStates').doc(eventId),
  );
  return !gameState?.lastScoreEventId;
}

/** Resolves with whether the broadcast is now finished or deleted. */
function writeFinalState(
  key: BroadcastKey,
  {finalState, timeline, requiresStaleHeartbeat}: FinishOptions,
  actualStartTime: EpochMs | null,
): Promise<boolean> {
  const reference = getTeamCollection(key.teamId, 'broadcasts').doc(
    key.broadcastId,
  );
  return database.runTransaction(async transaction => {
    const now = Date.now();
    const broadcast = await readOptionalDocument(transaction, reference);
    if (!broadcast || !isBroadcastActive(broadcast)) {
      return true;
    }
    const heartbeat = await readOptionalDocument(
      transaction,
      getHeartbeatReference(key),
    );
    if (requiresStaleHeartbeat && !isHeartbeatStale(heartbeat, now)) {
      return false;
    }

    const mergedTimeline = mergeTimeline(
      broadcast,
      timeline ?? EMPTY_TIMELINE,
      now,
    );
    // Video can reach YouTube from a device whose heartbeats never reach the server.
    const startedAt = mergedTimeline.startedAt ?? actualStartTime;
    const endTime =
      mergedTimeline.startedAt === null
        ? now
        : getEndTime(heartbeat, timeline, now);
    const finishedBroadcast: Broadcast = {
      ...broadcast,
      ...mergedTimeline,
      state: finalState,
      isReplayLinkMissing: startedAt !== null && broadcast.playbackId === null,
      startedAt,
      endedAt: Math.max(endTime, startedAt ?? endTime),
    };
    const shouldResetGame = await shouldResetGameStatus(
      transaction,
      finishedBroadcast,
    );
    if (startedAt !== null) {
      await createReplay(
        transaction,
        finishedBroadcast,
        actualStartTime ?? startedAt,
      );
    }
    transaction.set(reference, {
      ...finishedBroadcast,
      streamProviderId: null,
      playbackId: null,
    });
    if (shouldResetGame) {
      transaction.update(
        getTeamCollection(key.teamId, 'events').doc(broadcast.eventId),
        {status: 'scheduled', updatedAt: now},
      );
    }
    return true;
  });
}

/** Deletes the heartbeat, unless YouTube could not be cleaned up and the sweep must try again. */
async function releaseResources(heartbeat: Heartbeat) {
  const reference = getHeartbeatReference(heartbeat);
  try {
    if (heartbeat.youtubeResourceIds) {
      await releaseYouTubeBroadcast(
        await createDestinationClient(heartbeat),
        heartbeat.youtubeResourceIds,
      );
    } else if (heartbeat.unconfirmedInsert) {
      await deleteUnconfirmedBroadcast(
        await createDestinationClient(heartbeat),
        heartbeat.unconfirmedInsert,
      );
      // An insert that timed out can still take effect, so the sweep searches once more.
      if (!isHeartbeatStale(heartbeat, Date.now())) {
        return;
      }
    }
  } catch (error) {
    logWarning(
      `broadcastId ${heartbeat.broadcastId} was not released on YouTube: ${error}`,
    );
    const hasLostAccess =
      hasErrorCode(error, 'destinationNeedsReconnect') ||
      hasErrorCode(error, 'liveStreamingNotEnabled');
    if (!hasLostAccess) {
      await reference.set({
        ...heartbeat,
        staleAt: Date.now() + RELEASE_RETRY_DELAY_MS,
      });
      return;
    }
  }
  await reference.delete();
}

/** Ends or fails a broadcast, creates its replay and releases it on YouTube. It is safe to repeat. */
export async function finishBroadcast(
  key: BroadcastKey,
  options: FinishOptions,
): Promise<void> {
  const heartbeat = (await getHeartbeatReference(key).get()).data();
  const isFinished = await writeFinalState(
    key,
    options,
    await findActualStartTime(heartbeat),
  );
  if (isFinished && heartbeat) {
    await releaseResources(heartbeat);
  }
}

export function failStaleBroadcast(key: BroadcastKey): Promise<void> {
  return finishBroadcast(key, {
    finalState: 'failed',
    requiresStaleHeartbeat: true,
  });
}
