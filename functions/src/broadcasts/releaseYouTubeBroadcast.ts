import type {EpochMs} from '../../../domain/common/time';
import type {YouTubeClient} from '../destinations/youtubeClient';
import {
  hasYouTubeReason,
  sendYouTubeRequest,
} from '../destinations/youtubeErrors';
import type {UnconfirmedInsert, YouTubeResourceIds} from './heartbeats';

/** No video has reached a broadcast in these states. */
const UNSTARTED_STATUSES = ['created', 'ready'];
const FINISHED_STATUSES = ['complete', 'revoked', 'deleted'];

const MAX_PAGE_SIZE = 50;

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

function deleteBroadcast(youtube: YouTubeClient, videoId: string) {
  return sendYouTubeRequest('liveBroadcasts.delete', () =>
    youtube.liveBroadcasts.delete({id: videoId}),
  );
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
    await deleteBroadcast(youtube, videoId);
  } else if (!FINISHED_STATUSES.includes(lifeCycleStatus)) {
    await completeBroadcast(youtube, videoId);
  }
  // YouTube itself deletes the non-reusable stream of a completed broadcast.
  if (streamId && (isUnstarted || lifeCycleStatus === 'deleted')) {
    await deleteStream(youtube, streamId);
  }
}

/** Deletes the broadcast that the insert created, if it created one. It is safe to repeat. */
export async function deleteUnconfirmedBroadcast(
  youtube: YouTubeClient,
  insert: UnconfirmedInsert,
  pageToken?: string,
): Promise<void> {
  const {data} = await sendYouTubeRequest('liveBroadcasts.list', () =>
    youtube.liveBroadcasts.list({
      part: ['id', 'snippet', 'contentDetails'],
      broadcastStatus: 'upcoming',
      maxResults: MAX_PAGE_SIZE,
      pageToken,
    }),
  );
  const videoId = data.items?.find(
    ({snippet, contentDetails}) =>
      snippet?.title === insert.title &&
      Date.parse(snippet.scheduledStartTime ?? '') ===
        insert.scheduledStartTime &&
      !contentDetails?.boundStreamId,
  )?.id;
  if (videoId) {
    await deleteBroadcast(youtube, videoId);
  } else if (data.nextPageToken) {
    await deleteUnconfirmedBroadcast(youtube, insert, data.nextPageToken);
  }
}
