import type {ComponentType} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';

export interface VideoSettings {
  width: number;
  height: number;
  frameRate: number;
  maxBitrateKbps: number;
}

export interface IngestTarget {
  /** The RTMP or RTMPS address without the stream key. */
  ingestUrl: string;
  streamKey: string;
}

export type PublisherEvent =
  | {type: 'connected'}
  /** The attempt failed, or an open connection closed. The publisher does not retry. */
  | {type: 'disconnected'}
  /** The ingest server refused the stream key. */
  | {type: 'rejected'}
  /** The camera, microphone or encoder could not start. */
  | {type: 'encoderFailed'}
  /** The system took the camera or microphone, as it does for a phone call. */
  | {type: 'captureInterrupted'}
  | {type: 'captureResumed'}
  | {type: 'bitrateMeasured'; bitrateKbps: number};

export interface PublisherViewProps {
  style?: StyleProp<ViewStyle>;
  videoSettings: VideoSettings;
  /** `null` only previews. Each change from `null` to a target makes one connection attempt. */
  target: IngestTarget | null;
  /** A transparent PNG with the video's aspect ratio, stretched over the whole frame. */
  overlayPngBase64: string | null;
  cameraFacing: 'back' | 'front';
  /** 1 is no zoom. The publisher clamps it to the camera's range. */
  zoomFactor: number;
  isMuted: boolean;
  onEvent(event: PublisherEvent): void;
}

/** A camera preview that encodes and publishes what it shows. */
export interface StreamPublisher {
  /** Whether `overlayPngBase64` is drawn into the video and the preview. */
  canDrawOverlay: boolean;
  PublisherView: ComponentType<PublisherViewProps>;
}

export interface StreamingServices {
  /** The publishers that this build links and is licensed for. */
  publishers: StreamPublisher[];
  /** Resolves with a base64 PNG of `view` at the given pixel size, with its transparency. */
  captureView(
    view: View,
    size: {width: number; height: number},
  ): Promise<string>;
}
