import {useEffect, useRef} from 'react';
import {NodePublisher} from 'react-native-nodemediaclient';
import type {PublisherViewProps} from '../../streaming/StreamPublisher';
import {removeTrailingSlash} from './removeTrailingSlash';

const EVENT_CODES = {
  connected: 2001,
  failed: 2002,
  reconnecting: 2003,
  networkError: 2005,
  timeout: 2006,
};

/** The library takes a fraction of the camera's zoom range, but does not report that range. */
const ASSUMED_MAX_ZOOM_FACTOR = 10;

/** `start` reads the `url` prop, and Android runs a view command before the prop updates of the same frame. */
const START_DELAY_MS = 100;

export function NodeMediaPublisherView({
  style,
  videoSettings,
  target,
  cameraFacing,
  zoomFactor,
  isMuted,
  onEvent,
}: PublisherViewProps) {
  const publisherRef = useRef<NodePublisher>(null);
  const isPublishingRef = useRef(false);
  const publishUrl = target
    ? `${removeTrailingSlash(target.ingestUrl)}/${target.streamKey}`
    : '';

  function startPublishing() {
    isPublishingRef.current = true;
    publisherRef.current?.start();
  }

  function stopPublishing() {
    if (isPublishingRef.current) {
      isPublishingRef.current = false;
      publisherRef.current?.stop();
    }
  }

  useEffect(() => {
    if (!publishUrl) {
      return;
    }
    const timer = setTimeout(startPublishing, START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopPublishing();
    };
  }, [publishUrl]);

  function handleEvent(code: number) {
    if (!isPublishingRef.current) {
      return;
    }
    switch (code) {
      case EVENT_CODES.connected:
        onEvent({type: 'connected'});
        break;
      case EVENT_CODES.failed:
      case EVENT_CODES.reconnecting:
      case EVENT_CODES.networkError:
      case EVENT_CODES.timeout:
        // The library would otherwise retry on its own.
        stopPublishing();
        onEvent({type: 'disconnected'});
    }
  }

  return (
    <NodePublisher
      ref={publisherRef}
      style={style}
      url={publishUrl}
      audioParam={{
        codecid: NodePublisher.NMC_CODEC_ID_AAC,
        profile: NodePublisher.NMC_PROFILE_AUTO,
        samplerate: 44_100,
        channels: 2,
        bitrate: 128_000,
      }}
      videoParam={{
        codecid: NodePublisher.NMC_CODEC_ID_H264,
        profile: NodePublisher.NMC_PROFILE_AUTO,
        width: videoSettings.width,
        height: videoSettings.height,
        fps: videoSettings.frameRate,
        bitrate: videoSettings.maxBitrateKbps * 1000,
      }}
      videoOrientation={NodePublisher.VIDEO_ORIENTATION_LANDSCAPE_RIGHT}
      keyFrameInterval={2}
      HWAccelEnable
      frontCamera={cameraFacing === 'front'}
      roomRatio={Math.min((zoomFactor - 1) / (ASSUMED_MAX_ZOOM_FACTOR - 1), 1)}
      volume={isMuted ? 0 : 1}
      onEvent={handleEvent}
    />
  );
}
