import type {BroadcastDetails} from '../../../domain/broadcasts/contract';
import {DomainError} from '../../../domain/common/errors';
import {MINUTE_MS, SECOND_MS, type EpochMs} from '../../../domain/common/time';
import type {YouTubeClient} from '../destinations/youtubeClient';
import {
  hasYouTubeReason,
  sendYouTubeRequest,
} from '../destinations/youtubeErrors';
import type {Heartbeat} from './heartbeats';

function requireField(
  fieldName: string,
  value: string | null | undefined,
): string {
  if (!value) {
    throw new DomainError(
      'youtubeUnavailable',
      `YouTube response has no ${fieldName}`,
    );
  }
  return value;
}

async function insertBroadcast(
  youtube: YouTubeClient,
  details: BroadcastDetails,
  scheduledStartTime: EpochMs,
  isEmbeddable = true,
): Promise<{videoId: string; isEmbeddable: boolean}> {
  try {
    const {data} = await sendYouTubeRequest('liveBroadcasts.insert', () =>
      youtube.liveBroadcasts.insert({
        part: ['snippet', 'status', 'contentDetails'],
        requestBody: {
          snippet: {
            title: details.title,
            scheduledStartTime: new Date(scheduledStartTime).toISOString(),
          },
          status: {
            privacyStatus: details.privacyStatus,
            selfDeclaredMadeForKids: details.isMadeForKids,
          },
          contentDetails: {
            enableAutoStart: true,
            enableAutoStop: true,
            enableDvr: true,
            recordFromStart: true,
            monitorStream: {enableMonitorStream: false},
            ...(isEmbeddable && {enableEmbed: true}),
          },
        },
      }),
    );
    return {videoId: requireField('liveBroadcast.id', data.id), isEmbeddable};
  } catch (error) {
    if (isEmbeddable && hasYouTubeReason(error, 'invalidEmbedSetting')) {
      return insertBroadcast(youtube, details, scheduledStartTime, false);
    }
    throw error;
  }
}

async function insertStream(youtube: YouTubeClient, title: string) {
  const {data} = await sendYouTubeRequest('liveStreams.insert', () =>
    youtube.liveStreams.insert({
      part: ['snippet', 'cdn', 'contentDetails'],
      requestBody: {
        snippet: {title},
        cdn: {
          ingestionType: 'rtmp',
          resolution: 'variable',
          frameRate: 'variable',
        },
        contentDetails: {isReusable: false},
      },
    }),
  );
  const {rtmpsIngestionAddress, streamName} = data.cdn?.ingestionInfo ?? {};
  return {
    streamId: requireField('liveStream.id', data.id),
    ingestUrl: requireField('rtmpsIngestionAddress', rtmpsIngestionAddress),
    streamKey: requireField('streamName', streamName),
  };
}

/** Calls `saveProgress` before each request, so that a failure can delete what exists. */
export async function createYouTubeBroadcast(
  youtube: YouTubeClient,
  details: BroadcastDetails,
  saveProgress: (progress: Partial<Heartbeat>) => Promise<unknown>,
) {
  // It must be in the future, and auto-start does not wait for it. Whole seconds are not rounded.
  const scheduledStartTime =
    Math.ceil(Date.now() / SECOND_MS) * SECOND_MS + MINUTE_MS;
  await saveProgress({
    unconfirmedInsert: {title: details.title, scheduledStartTime},
  });
  const {videoId, isEmbeddable} = await insertBroadcast(
    youtube,
    details,
    scheduledStartTime,
  );
  await saveProgress({youtubeResourceIds: {videoId, streamId: null}});
  const {streamId, ingestUrl, streamKey} = await insertStream(
    youtube,
    details.title,
  );
  await saveProgress({youtubeResourceIds: {videoId, streamId}});
  await sendYouTubeRequest('liveBroadcasts.bind', () =>
    youtube.liveBroadcasts.bind({part: ['id'], id: videoId, streamId}),
  );
  return {videoId, streamId, isEmbeddable, ingestUrl, streamKey};
}
