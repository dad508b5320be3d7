import NativeOverlayPublisherView, {
  type NativePublisherEvent,
} from '../../../../modules/overlay-publisher/src/OverlayPublisherViewNativeComponent';
import type {
  PublisherEvent,
  PublisherViewProps,
} from '../../streaming/StreamPublisher';
import {removeTrailingSlash} from './removeTrailingSlash';

function convertEvent({
  kind,
  bitrateKbps,
}: NativePublisherEvent): PublisherEvent {
  return kind === 'bitrateMeasured' ? {type: kind, bitrateKbps} : {type: kind};
}

export function OverlayPublisherView({
  style,
  videoSettings,
  target,
  overlayPngBase64,
  cameraFacing,
  zoomFactor,
  isMuted,
  onEvent,
}: PublisherViewProps) {
  return (
    <NativeOverlayPublisherView
      style={style}
      videoWidth={videoSettings.width}
      videoHeight={videoSettings.height}
      frameRate={videoSettings.frameRate}
      maxBitrateKbps={videoSettings.maxBitrateKbps}
      ingestUrl={removeTrailingSlash(target?.ingestUrl ?? '')}
      streamKey={target?.streamKey ?? ''}
      overlayPngBase64={overlayPngBase64 ?? ''}
      isFrontCamera={cameraFacing === 'front'}
      zoomFactor={zoomFactor}
      isMuted={isMuted}
      onPublisherEvent={({nativeEvent}) => onEvent(convertEvent(nativeEvent))}
    />
  );
}
