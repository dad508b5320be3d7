import type {VideoWebViewProps} from '../video/VideoWebView';

// TODO: implement with the video player.
export function NativeVideoWebView(_props: VideoWebViewProps) {
  return null;
}
