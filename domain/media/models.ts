import type {ConnectionGap} from '../broadcasts/models';
import type {EpochMs} from '../common/time';
import type {StreamPlatform} from '../destinations/models';

interface MediaItemBase {
  id: string;
  teamId: string;
  eventId: string;
  title: string;
  platform: StreamPlatform;
  /** The YouTube video ID or the Facebook video URL. It is `null` until a Facebook link is pasted. */
  playbackId: string | null;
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
}

/** A time range of a replay. */
export interface Highlight extends MediaItemBase {
  kind: 'highlight';
  replayId: string;
  startSec: number;
  playerIds: string[];
}

export type MediaItem = Replay | Highlight;
