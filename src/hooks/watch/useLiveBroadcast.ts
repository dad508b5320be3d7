import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../../../domain/common/time';
import {useTeam} from '../contexts';
import {useActiveBroadcasts} from '../streaming/useActiveBroadcasts';

const MAX_VIDEO_DELAY_MS = MINUTE_MS;

/**
 * The broadcast to play. Its video is delayed, so one that ends while it is watched is kept until
 * `finishPlayback` is called or `MAX_VIDEO_DELAY_MS` has passed. Otherwise the last plays would be cut off.
 */
export function useLiveBroadcast(broadcastId: string) {
  const {team} = useTeam();
  const {documents, ...query} = useActiveBroadcasts();
  const activeBroadcast = documents.find(({id}) => id === broadcastId);
  const [lastBroadcast, setLastBroadcast] = useState(activeBroadcast);

  useEffect(() => {
    if (activeBroadcast) {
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
    broadcast: activeBroadcast ?? (hasDelayedVideo ? lastBroadcast : undefined),
    isActive: activeBroadcast !== undefined,
    finishPlayback: () => setLastBroadcast(undefined),
  };
}
