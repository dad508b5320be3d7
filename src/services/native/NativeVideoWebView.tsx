import {useImperativeHandle, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView, type WebViewMessageEvent} from 'react-native-webview';
import {colors} from '../../styles/tokens';
import {
  createEmbedPage,
  getEmbedPageUrl,
  isNavigationAllowed,
} from '../video/embedPage';
import {parseEmbedEvent, type VideoWebViewProps} from '../video/VideoWebView';

// The library opens a URL outside this list in another app, so all go to `isNavigationAllowed` instead.
const ALL_ORIGINS = ['*'];

export function NativeVideoWebView({
  platform,
  embedUrl,
  label,
  onEvent,
  ref,
}: VideoWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(
    () => ({
      html: createEmbedPage({platform, embedUrl}),
      baseUrl: getEmbedPageUrl(embedUrl),
    }),
    [platform, embedUrl],
  );

  useImperativeHandle(ref, () => ({
    sendCommand: command =>
      webViewRef.current?.injectJavaScript(
        `runCommand(${JSON.stringify(command)}); true;`,
      ),
  }));

  function handleMessage({nativeEvent}: WebViewMessageEvent) {
    const embedEvent = parseEmbedEvent(nativeEvent.data);
    if (embedEvent) {
      onEvent(embedEvent);
    }
  }

  const reportLoadFailure = () => onEvent({type: 'error', error: 'loadFailed'});

  return (
    <WebView
      ref={webViewRef}
      accessibilityLabel={label}
      source={source}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request =>
        isNavigationAllowed(request, embedUrl)
      }
      onOpenWindow={() => onEvent({type: 'linkPressed'})}
      onMessage={handleMessage}
      onError={reportLoadFailure}
      onRenderProcessGone={reportLoadFailure}
      onContentProcessDidTerminate={reportLoadFailure}
      allowsInlineMediaPlayback
      allowsAirPlayForMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: colors.background},
});
