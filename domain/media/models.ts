import type {ConnectionGap} from '../broadcasts/models';
import type {EpochMs} from '../common/time';
import type {StreamPlatform} from '../destinations/models';

export const MAX_MEDIA_TITLE_LENGTH = 100;
export const MAX_HIGHLIGHTS_PER_REPLAY = 200;
export const MAX_HIGHLIGHT_DURATION_SEC = 600;
export const MAX_SYNC_OFFSET_SEC = 3600;

/** Bounds the videos added by link. A broadcast always gets its replay. */
export const MAX_REPLAYS_PER_GAME = 20;

/** A part of a video, in seconds from its start. */
export interface TimeRange {
  startSec: number;
  durationSec: number;
}

interface MediaItemBase {
  id: string;
  teamId: string;
  eventId: string;
  title: string;
  platform: StreamPlatform;
  /** The YouTube video ID or the Facebook video URL. It is `null` until a Facebook link is pasted. */
  playbackId: string | null;
  /** The Facebook Page, which viewers open while `playbackId` is `null`. */
  pageUrl: string | null;
  /** It is 0 for a video added by link, whose length is unknown. */
  durationSec: number;
  published: boolean;
  /** When the platform deletes the video, if it does. */
  availableUntil: EpochMs | null;
  createdAt: EpochMs;
}

export interface Replay extends MediaItemBase {
  kind: 'replay';
  /** Counts a game's replays from 1. A restarted broadcast adds a part. */
  partNumber: number;
  /** The instant at offset 0 of the video. It is `null` for a video added by link. */
  recordingStartedAt: EpochMs | null;
  connectionGaps: ConnectionGap[];
  /** Added to the offset of every play in this part. */
  syncOffsetSec: number;
  /** Members are notified only the first time that a replay is published. */
  isAnnounced: boolean;
}

/** A time range of a replay. */
export interface Highlight extends MediaItemBase {
  kind: 'highlight';
  replayId: string;
  startSec: number;
  playerIds: string[];
  /** The score events that the highlight was generated from. */
  playIds: string[];
  /** Whether the broadcaster marked a moment in it with "Highlight". */
  isMarked: boolean;
  /**
   * The generated range, before `syncOffsetSec` and the video's bounds are applied. It is `null` once a
   * coach or manager has set the range, which `syncOffsetSec` then no longer moves.
   */
  generatedRange: TimeRange | null;
  /** Whether a coach or manager set `title` or `playerIds`, which score corrections then leave unchanged. */
  hasCustomDetails: boolean;
}

export type MediaItem = Replay | Highlight;
