import type {EpochMs} from '../../../domain/common/time';
import {getPrivateCollection} from '../common/database';

export interface BroadcastKey {
  teamId: string;
  broadcastId: string;
}

/** What a broadcast has created on YouTube so far. */
export interface YouTubeResourceIds {
  videoId: string;
  streamId: string | null;
}

/** The fields of a `liveBroadcasts.insert` request, which identify its result if the response is lost. */
export interface UnconfirmedInsert {
  title: string;
  scheduledStartTime: EpochMs;
}

/** Exists from a broadcast's start until it has finished and its YouTube resources are released. */
export interface Heartbeat extends BroadcastKey {
  destinationId: string;
  /** From this instant the broadcast counts as abandoned, and the scheduled sweep finishes it. */
  staleAt: EpochMs;
  lastVideoAt: EpochMs;
  youtubeResourceIds: YouTubeResourceIds | null;
  unconfirmedInsert: UnconfirmedInsert | null;
}

export function getHeartbeatCollection() {
  return getPrivateCollection<Heartbeat>('broadcastHeartbeats');
}

/** A client chooses `broadcastId`, so it is unique only within its team. */
export function getHeartbeatReference({teamId, broadcastId}: BroadcastKey) {
  return getHeartbeatCollection().doc(`${teamId}:${broadcastId}`);
}

export function isHeartbeatStale(
  heartbeat: Heartbeat | undefined,
  now: EpochMs,
): boolean {
  return !heartbeat || heartbeat.staleAt <= now;
}
