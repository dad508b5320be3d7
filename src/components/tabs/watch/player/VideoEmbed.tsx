import {useImperativeHandle, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useServices} from '../../../../hooks/contexts';
import {
  useEmbedPlayback,
  type EmbedPlaybackOptions,
} from '../../../../hooks/watch/useEmbedPlayback';
import type {VideoHandle} from '../../../../hooks/watch/useVideoControls';
import {colors} from '../../../../styles/tokens';

export interface VideoEmbedProps extends EmbedPlaybackOptions {
  ref?: Ref<VideoHandle>;
}

export function VideoEmbed({ref, ...options}: VideoEmbedProps) {
  const {t} = useTranslation();
  const {VideoWebView} = useServices();
  const {embedUrl, webViewRef, isReady, handleEvent, playFrom} =
    useEmbedPlayback(options);
  useImperativeHandle(ref, () => ({playFrom}));
  return (
    <>
      {embedUrl ? (
        <VideoWebView
          ref={webViewRef}
          platform={options.video.platform}
          embedUrl={embedUrl}
          label={t('media.player.video')}
          onEvent={handleEvent}
        />
      ) : null}
      {!isReady && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          <ActivityIndicator
            accessible
            accessibilityLabel={t('media.player.loading')}
            size="large"
            color={colors.textSecondary}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  loading: {justifyContent: 'center', backgroundColor: colors.surface},
});
