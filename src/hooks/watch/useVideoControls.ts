import {useCallback, useRef, useState} from 'react';
import type {PlaybackProgress} from './useEmbedPlayback';

export interface VideoHandle {
  playFrom(positionSec: number): void;
}

/** Reads and sets the position of the VideoSurface that gets `surfaceProps`. It renders once a second. */
export function useVideoControls(initialPositionSec = 0) {
  const videoRef = useRef<VideoHandle>(null);
  const [positionSec, setPositionSec] = useState(initialPositionSec);
  const [durationSec, setDurationSec] = useState(0);
  const playFrom = useCallback(
    (offsetSec: number) => videoRef.current?.playFrom(offsetSec),
    [],
  );

  function storeProgress(progress: PlaybackProgress) {
    setPositionSec(Math.round(progress.positionSec));
    setDurationSec(Math.floor(progress.durationSec));
  }

  return {
    positionSec,
    /** 0 until the player has reported it. */
    durationSec,
    playFrom,
    surfaceProps: {ref: videoRef, onProgress: storeProgress},
  };
}
