import type {Broadcast} from '../broadcasts/models';
import {HOUR_MS, MINUTE_MS, type EpochMs} from '../common/time';
import type {MediaItem, TimeRange} from './models';
import {getWatchUrl} from './videoLink';

/** Neither embed API reports processing, so a missing video counts as processing for this long. */
const PROCESSING_PERIOD_MS = 2 * HOUR_MS;

/** A platform serves a stream later than it receives it, so a missing one counts as starting for this long. */
const STARTING_PERIOD_MS = MINUTE_MS;

export const EMBED_ERRORS = ['removed', 'notEmbeddable', 'loadFailed'] as const;
export type EmbedError = (typeof EMBED_ERRORS)[number];

type PlaybackProblem =
  EmbedError | 'starting' | 'processing' | 'expired' | 'linkMissing';

/** What the player needs from a broadcast or a media item. */
export interface PlayableVideo extends Pick<
  MediaItem,
  'platform' | 'playbackId' | 'pageUrl' | 'availableUntil'
> {
  /** `null` plays the whole video. */
  range: TimeRange | null;
  isLive: boolean;
  /** Until this instant, a video that the platform cannot find does not count as removed. */
  processingUntil: EpochMs;
  /** Whether the platform is already known to refuse the embed. */
  isEmbedRefused: boolean;
}

export function getPlayableVideo(item: MediaItem): PlayableVideo {
  const {platform, playbackId, pageUrl, availableUntil, durationSec} = item;
  return {
    platform,
    playbackId,
    pageUrl,
    availableUntil,
    range:
      item.kind === 'highlight' ? {startSec: item.startSec, durationSec} : null,
    isLive: false,
    processingUntil: item.createdAt + PROCESSING_PERIOD_MS,
    isEmbedRefused: false,
  };
}

export function getLiveVideo({
  platform,
  playbackId,
  pageUrl,
  isEmbeddable,
  createdAt,
  startedAt,
}: Broadcast): PlayableVideo {
  return {
    platform,
    playbackId,
    pageUrl,
    availableUntil: null,
    range: null,
    isLive: true,
    processingUntil: (startedAt ?? createdAt) + STARTING_PERIOD_MS,
    isEmbedRefused: !isEmbeddable,
  };
}

/** The video on its platform, or its Facebook Page while it has no link. */
export function getPlatformUrl({
  platform,
  playbackId,
  pageUrl,
  range,
}: PlayableVideo): string | null {
  return playbackId
    ? getWatchUrl({platform, playbackId}, range?.startSec)
    : pageUrl;
}

export function isExpired(
  {availableUntil}: Pick<MediaItem, 'availableUntil'>,
  now: EpochMs,
): boolean {
  return availableUntil !== null && availableUntil <= now;
}

export function findPlaybackProblem(
  video: PlayableVideo,
  embedError: EmbedError | null,
  now: EpochMs,
): PlaybackProblem | null {
  if (isExpired(video, now)) {
    return 'expired';
  }
  if (video.playbackId === null) {
    return 'linkMissing';
  }
  if (video.isEmbedRefused) {
    return 'notEmbeddable';
  }
  if (embedError === 'removed' && now < video.processingUntil) {
    return video.isLive ? 'starting' : 'processing';
  }
  return embedError;
}
