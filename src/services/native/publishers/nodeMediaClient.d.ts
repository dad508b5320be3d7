// The package ships no types. These cover the part that the app uses.
declare module 'react-native-nodemediaclient' {
  import {Component} from 'react';
  import type {StyleProp, ViewStyle} from 'react-native';

  interface CodecParameters {
    codecid: number;
    profile: number;
    /** Bits per second. */
    bitrate: number;
  }

  interface NodePublisherProps {
    style?: StyleProp<ViewStyle>;
    url: string;
    audioParam: CodecParameters & {samplerate: number; channels: number};
    videoParam: CodecParameters & {width: number; height: number; fps: number};
    videoOrientation: number;
    /** Seconds. */
    keyFrameInterval: number;
    HWAccelEnable: boolean;
    frontCamera: boolean;
    /** The zoom, from 0 (none) to 1 (the camera's maximum). */
    roomRatio: number;
    volume: number;
    onEvent(code: number, message: string): void;
  }

  export class NodePublisher extends Component<NodePublisherProps> {
    static NMC_CODEC_ID_H264: number;
    static NMC_CODEC_ID_AAC: number;
    static NMC_PROFILE_AUTO: number;
    static VIDEO_ORIENTATION_LANDSCAPE_RIGHT: number;
    start(): void;
    stop(): void;
  }

  /** Absent when the native library is not linked. */
  export const NodeMediaClient:
    {setLicense(licenseKey: string): void} | null | undefined;
}
