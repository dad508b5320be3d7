import {useEffect, useImperativeHandle, useRef} from 'react';
import {createEmbedPage} from '../../src/services/video/embedPage';
import {
  parseEmbedEvent,
  type VideoWebViewProps,
} from '../../src/services/video/VideoWebView';

/** Gives the page the two channels that react-native-webview provides on a device. */
const MESSAGE_CHANNEL_SCRIPT = `<script>
  window.ReactNativeWebView = {postMessage: message => parent.postMessage(message, parent.origin)};
  addEventListener('message', ({source, data}) => source === parent && runCommand(data));
</script>`;

const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

export function BrowserVideoWebView({
  platform,
  embedUrl,
  label,
  onEvent,
  ref,
}: VideoWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    sendCommand: command =>
      frameRef.current?.contentWindow?.postMessage(command),
  }));

  useEffect(() => {
    function handleMessage({source, data}: MessageEvent<string>) {
      const embedEvent =
        source === frameRef.current?.contentWindow && parseEmbedEvent(data);
      if (embedEvent) {
        onEvent(embedEvent);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onEvent]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      allow="autoplay *"
      srcDoc={createEmbedPage({platform, embedUrl}).replace(
        '</head>',
        `${MESSAGE_CHANNEL_SCRIPT}</head>`,
      )}
      style={FRAME_STYLE}
    />
  );
}
