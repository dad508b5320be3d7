import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../../../domain/common/time';
import {useTeam} from '../contexts';
import {useActiveBroadcasts} from '../streaming/useActiveBroadcasts';

const MAX_VIDEO_DELAY_MS = MINUTE_MS;

/**
 * The broadcast to play: `broadcastId`, or the one that restarts its game. Its video is delayed, so one that
 * ends while it is watched is kept until `finishPlayback` is called or `MAX_VIDEO_DELAY_MS` has passed.
 * Otherwise the last plays would be cut off.
 */
export function useLiveBroadcast(broadcastId: string) {
  const {team} = useTeam();
  const {documents, ...query} = useActiveBroadcasts();
  const [eventId, setEventId] = useState<string | null>(null);
  const activeBroadcast = documents.find(
    broadcast => broadcast.id === broadcastId || broadcast.eventId === eventId,
  );
  const [lastBroadcast, setLastBroadcast] = useState(activeBroadcast);

  useEffect(() => {
    if (activeBroadcast) {
      setEventId(activeBroadcast.eventId);
      setLastBroadcast(activeBroadcast);
      return;
    }
    const timer = setTimeout(
      () => setLastBroadcast(undefined),
      MAX_VIDEO_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [activeBroadcast]);

  const hasDelayedVideo =
    team.features.streaming &&
    lastBroadcast?.state === 'live' &&
    lastBroadcast.playbackId !== null;
  return {
    query,
    /** It remains set after the broadcast ends. */
    eventId: activeBroadcast?.eventId ?? eventId,
    broadcast: activeBroadcast ?? (hasDelayedVideo ? lastBroadcast : undefined),
    isActive: activeBroadcast !== undefined,
    finishPlayback: () => setLastBroadcast(undefined),
  };
}
