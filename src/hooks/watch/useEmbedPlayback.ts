import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {SECOND_MS} from '../../../domain/common/time';
import type {EmbedError, PlayableVideo} from '../../../domain/media/playback';
import {getEndSec} from '../../../domain/media/timeRange';
import type {
  EmbedEvent,
  VideoWebViewHandle,
} from '../../services/video/VideoWebView';
import {useSession} from '../contexts';

const LOAD_TIMEOUT_MS = 30 * SECOND_MS;

export interface PlaybackProgress {
  positionSec: number;
  /** The length of the whole video, or 0 while it is unknown. */
  durationSec: number;
}

export interface EmbedPlaybackOptions {
  video: PlayableVideo;
  /** It defaults to the start of `video.range`. */
  startSec?: number;
  /** Playback pauses when it passes this offset. It defaults to the end of `video.range`. */
  stopSec?: number;
  onProgress?(progress: PlaybackProgress): void;
  onEnded?(): void;
  onError(error: EmbedError): void;
  onLinkPress(): void;
}

function useEmbedUrl(
  {platform, playbackId, range}: PlayableVideo,
  startSec = range?.startSec,
) {
  const {mediaStore, crashReporter} = useSession();
  const [embedUrl, setEmbedUrl] = useState<string | null>(null);
  const endSec = range ? getEndSec(range) : undefined;
  useEffect(() => {
    if (playbackId) {
      mediaStore
        .urlFor({kind: 'video', platform, playbackId, startSec, endSec})
        .then(setEmbedUrl, crashReporter.recordError);
    }
  }, [mediaStore, crashReporter, platform, playbackId, startSec, endSec]);
  return embedUrl;
}

/**
 * Controls one embedded player. The app stops a highlight itself, because Facebook's embed has no end
 * parameter and YouTube's drops it after a seek.
 */
export function useEmbedPlayback({
  video,
  startSec,
  stopSec = video.range ? getEndSec(video.range) : Infinity,
  onProgress,
  onEnded,
  onError,
  onLinkPress,
}: EmbedPlaybackOptions) {
  const embedUrl = useEmbedUrl(video, startSec);
  const isFocused = useIsFocused();
  const webViewRef = useRef<VideoWebViewHandle>(null);
  const previousPositionSecRef = useRef(0);
  const [isReady, setIsReady] = useState(false);
  // An object, so that a request for the same offset is sent again.
  const [seekRequest, setSeekRequest] = useState<{positionSec: number} | null>(
    null,
  );

  useEffect(() => {
    if (isReady) {
      return;
    }
    const timer = setTimeout(() => onError('loadFailed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onError]);

  useEffect(() => {
    if (isReady && seekRequest) {
      webViewRef.current?.sendCommand({type: 'playFrom', ...seekRequest});
    }
  }, [isReady, seekRequest]);

  useEffect(() => {
    if (isReady && !isFocused) {
      webViewRef.current?.sendCommand({type: 'pause'});
    }
  }, [isReady, isFocused]);

  function handleProgress(progress: PlaybackProgress) {
    const hasPassedStop =
      previousPositionSecRef.current < stopSec &&
      progress.positionSec >= stopSec;
    previousPositionSecRef.current = progress.positionSec;
    onProgress?.(progress);
    if (hasPassedStop) {
      webViewRef.current?.sendCommand({type: 'pause'});
      onEnded?.();
    }
  }

  function handleEvent(embedEvent: EmbedEvent) {
    switch (embedEvent.type) {
      case 'ready':
        return setIsReady(true);
      case 'progress':
        return handleProgress(embedEvent);
      case 'ended':
        return onEnded?.();
      case 'error':
        return onError(embedEvent.error);
      case 'linkPressed':
        return onLinkPress();
    }
  }

  return {
    embedUrl,
    webViewRef,
    isReady,
    handleEvent,
    playFrom: (positionSec: number) => setSeekRequest({positionSec}),
  };
}
