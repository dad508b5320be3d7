import type {EpochMs} from '../common/time';
import type {StreamPlatform} from '../destinations/models';

export type BroadcastState = 'preparing' | 'live' | 'ended' | 'failed';

/** A game has at most one broadcast in these states. */
export const ACTIVE_BROADCAST_STATES: readonly BroadcastState[] = [
  'preparing',
  'live',
];

export const YOUTUBE_PRIVACY_STATUSES = [
  'unlisted',
  'public',
  'private',
] as const;

export const MAX_BROADCASTS_PER_GAME = 50;

/** For each team, because all teams share one daily YouTube quota. */
export const MAX_YOUTUBE_STARTS_PER_HOUR = 20;

/** An interval in which no video reached the platform, and which the replay therefore lacks. */
export interface ConnectionGap {
  start: EpochMs;
  end: EpochMs;
}

export interface Broadcast {
  id: string;
  teamId: string;
  eventId: string;
  destinationId: string;
  /** `null` after that user's account is deleted. */
  broadcasterId: string | null;
  platform: StreamPlatform;
  title: string;
  /** The platform's ID for the stream. It is removed when the broadcast ends or fails. */
  streamProviderId: string | null;
  /**
   * The YouTube video ID or the Facebook video URL. It is removed when the broadcast ends or fails,
   * because it would reveal the unpublished replay.
   */
  playbackId: string | null;
  /** The Facebook Page, which viewers open while `playbackId` is `null`. */
  pageUrl: string | null;
  /** False if the channel does not allow embedding, so that viewers must open YouTube. */
  isEmbeddable: boolean;
  /** Whether the broadcast left a replay that still needs its Facebook video link. */
  isReplayLinkMissing: boolean;
  state: BroadcastState;
  connectionGaps: ConnectionGap[];
  /** The moments that were marked with "Highlight". */
  highlightMarks: EpochMs[];
  createdAt: EpochMs;
  startedAt: EpochMs | null;
  endedAt: EpochMs | null;
}

export function isBroadcastActive({state}: Pick<Broadcast, 'state'>): boolean {
  return ACTIVE_BROADCAST_STATES.includes(state);
}
