import type {BroadcastDetails} from '../../../domain/broadcasts/contract';
import {
  isBroadcastActive,
  MAX_YOUTUBE_STARTS_PER_HOUR,
} from '../../../domain/broadcasts/models';
import {HEARTBEAT_TIMEOUT_MS} from '../../../domain/broadcasts/timeline';
import {DomainError, hasErrorCode} from '../../../domain/common/errors';
import {HOUR_MS} from '../../../domain/common/time';
import {createUserCallable} from '../common/callable';
import {
  database,
  getTeamCollection,
  readDocument,
  readOptionalDocument,
} from '../common/database';
import {consumeRateLimit, type RateLimit} from '../common/rateLimit';
import {
  runTeamTransaction,
  type TeamTransaction,
} from '../common/teamTransaction';
import {readRefreshToken} from '../destinations/destinationSecrets';
import {
  createYouTubeClient,
  STREAMING_SECRETS,
} from '../destinations/youtubeClient';
import {createYouTubeBroadcast} from './createYouTubeBroadcast';
import {failStaleBroadcast, finishBroadcast} from './finishBroadcast';
import {
  getHeartbeatReference,
  isHeartbeatStale,
  type BroadcastKey,
  type Heartbeat,
} from './heartbeats';
import {readGameBroadcasts, reserveBroadcast} from './reserveBroadcast';

const YOUTUBE_START_RATE_LIMIT: RateLimit = {
  name: 'startYouTubeBroadcast',
  maxCount: MAX_YOUTUBE_STARTS_PER_HOUR,
  windowMs: HOUR_MS,
};

async function findStaleBroadcast(
  context: TeamTransaction,
  eventId: string,
): Promise<BroadcastKey | null> {
  const broadcast = (await readGameBroadcasts(context, eventId)).find(
    isBroadcastActive,
  );
  if (!broadcast) {
    return null;
  }
  const key = {teamId: context.team.id, broadcastId: broadcast.id};
  const heartbeat = await readOptionalDocument(
    context.transaction,
    getHeartbeatReference(key),
  );
  return isHeartbeatStale(heartbeat, context.now) ? key : null;
}

async function prepareYouTubeBroadcast(
  heartbeat: Heartbeat,
  details: BroadcastDetails,
) {
  const {teamId, broadcastId, destinationId} = heartbeat;
  await consumeRateLimit(YOUTUBE_START_RATE_LIMIT, {teamId});
  const youtube = await createYouTubeClient(
    await readRefreshToken(teamId, destinationId),
  );
  const {videoId, streamId, isEmbeddable, ingestUrl, streamKey} =
    await createYouTubeBroadcast(youtube, details, progress =>
      getHeartbeatReference(heartbeat).set({
        ...heartbeat,
        ...progress,
        staleAt: Date.now() + HEARTBEAT_TIMEOUT_MS,
      }),
    );
  await database.runTransaction(async transaction => {
    const reference = getTeamCollection(teamId, 'broadcasts').doc(broadcastId);
    const {state} = await readDocument(transaction, reference);
    if (state !== 'preparing') {
      throw new DomainError(
        'broadcastEnded',
        `broadcastId ${broadcastId} has state ${state}`,
      );
    }
    transaction.update(reference, {
      playbackId: videoId,
      streamProviderId: streamId,
      isEmbeddable,
    });
  });
  return {ingestUrl, streamKey};
}

function markNeedsReconnect({teamId, destinationId}: Heartbeat) {
  const reference = getTeamCollection(teamId, 'destinations').doc(
    destinationId,
  );
  return database.runTransaction(async transaction => {
    if (await readOptionalDocument(transaction, reference)) {
      transaction.update(reference, {status: 'needs_reconnect'});
    }
  });
}

export const startBroadcast = createUserCallable(
  'startBroadcast',
  async (request, {userId}) => {
    const access = {
      teamId: request.teamId,
      userId,
      permission: 'broadcast',
    } as const;
    const staleBroadcastKey = await runTeamTransaction(access, context =>
      findStaleBroadcast(context, request.eventId),
    );
    if (staleBroadcastKey) {
      await failStaleBroadcast(staleBroadcastKey);
    }

    const {destination, heartbeat} = await runTeamTransaction(access, context =>
      reserveBroadcast(context, request),
    );
    // Only a Facebook Page has a fixed ingest URL.
    if (destination.ingestUrl) {
      return {ingestUrl: destination.ingestUrl, streamKey: null};
    }
    try {
      return await prepareYouTubeBroadcast(heartbeat, request);
    } catch (error) {
      await finishBroadcast(heartbeat, {finalState: 'failed'});
      if (hasErrorCode(error, 'destinationNeedsReconnect')) {
        await markNeedsReconnect(heartbeat);
      }
      throw error;
    }
  },
  {secrets: STREAMING_SECRETS},
);
