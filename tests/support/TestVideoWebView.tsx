import type {VideoWebViewProps} from '../../src/services/video/VideoWebView';

// TODO: implement with the video player.
export function TestVideoWebView(_props: VideoWebViewProps) {
  return null;
}
