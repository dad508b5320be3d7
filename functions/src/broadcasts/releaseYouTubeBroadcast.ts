import type {EpochMs} from '../../../domain/common/time';
import type {YouTubeClient} from '../destinations/youtubeClient';
import {
  hasYouTubeReason,
  sendYouTubeRequest,
} from '../destinations/youtubeErrors';
import type {YouTubeResourceIds} from './heartbeats';

/** No video has reached a broadcast in these states. */
const UNSTARTED_STATUSES = ['created', 'ready'];
const FINISHED_STATUSES = ['complete', 'revoked', 'deleted'];

interface YouTubeStatus {
  /** YouTube's `lifeCycleStatus`, or `deleted`. */
  lifeCycleStatus: string;
  actualStartTime: EpochMs | null;
}

export async function readYouTubeStatus(
  youtube: YouTubeClient,
  videoId: string,
): Promise<YouTubeStatus> {
  const {data} = await sendYouTubeRequest('liveBroadcasts.list', () =>
    youtube.liveBroadcasts.list({part: ['snippet', 'status'], id: [videoId]}),
  );
  const {snippet, status} = data.items?.[0] ?? {};
  return {
    lifeCycleStatus: status?.lifeCycleStatus ?? 'deleted',
    actualStartTime: snippet?.actualStartTime
      ? Date.parse(snippet.actualStartTime)
      : null,
  };
}

async function completeBroadcast(youtube: YouTubeClient, videoId: string) {
  try {
    await sendYouTubeRequest('liveBroadcasts.transition', () =>
      youtube.liveBroadcasts.transition({
        part: ['id'],
        id: videoId,
        broadcastStatus: 'complete',
      }),
    );
  } catch (error) {
    if (hasYouTubeReason(error, 'redundantTransition')) {
      return;
    }
    // Auto-stop can complete the broadcast while the request is in flight.
    if (hasYouTubeReason(error, 'invalidTransition', 'errorStreamInactive')) {
      const {lifeCycleStatus} = await readYouTubeStatus(youtube, videoId);
      if (FINISHED_STATUSES.includes(lifeCycleStatus)) {
        return;
      }
    }
    throw error;
  }
}

async function deleteStream(youtube: YouTubeClient, streamId: string) {
  try {
    await sendYouTubeRequest('liveStreams.delete', () =>
      youtube.liveStreams.delete({id: streamId}),
    );
  } catch (error) {
    if (!hasYouTubeReason(error, 'liveStreamNotFound')) {
      throw error;
    }
  }
}

/** Completes a broadcast that has video, and deletes one that has none. It is safe to repeat. */
export async function releaseYouTubeBroadcast(
  youtube: YouTubeClient,
  {videoId, streamId}: YouTubeResourceIds,
): Promise<void> {
  const {lifeCycleStatus} = await readYouTubeStatus(youtube, videoId);
  const isUnstarted = UNSTARTED_STATUSES.includes(lifeCycleStatus);
  if (isUnstarted) {
    await sendYouTubeRequest('liveBroadcasts.delete', () =>
      youtube.liveBroadcasts.delete({id: videoId}),
    );
  } else if (!FINISHED_STATUSES.includes(lifeCycleStatus)) {
    await completeBroadcast(youtube, videoId);
  }
  // YouTube itself deletes the non-reusable stream of a completed broadcast.
  if (streamId && (isUnstarted || lifeCycleStatus === 'deleted')) {
    await deleteStream(youtube, streamId);
  }
}
