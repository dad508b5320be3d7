import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {isActivePhase} from '../../../../domain/broadcasts/recoveryState';
import type {TeamEvent} from '../../../../domain/schedule/models';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import type {StreamPublisher} from '../../../services/streaming/StreamPublisher';
import {
  VIDEO_ASPECT_RATIO,
  VIDEO_SETTINGS,
} from '../../../services/streaming/videoSettings';
import type {BroadcastStore} from '../../../stores/streaming/broadcastStore';
import {colors, radii} from '../../../styles/tokens';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {OverlayCapture} from './OverlayCapture';

interface CameraPreviewProps {
  store: BroadcastStore;
  event: TeamEvent;
  camera: CameraSettings;
  /** Takes the free height and fits the picture into it. Otherwise the width decides the height. */
  shouldFillHeight: boolean;
  /** Drawn over the picture on this device only. */
  children: ReactNode;
}

/** Keeps one publisher for a whole broadcast, because a change of publisher closes the connection. */
function useMountedPublisher(
  store: BroadcastStore,
  {publisher, restartCount}: CameraSettings,
): StreamPublisher | null {
  const isActive = useStore(store, ({recovery}) =>
    isActivePhase(recovery.phase),
  );
  const [mountedPublisher, setMountedPublisher] = useState(publisher);
  if (!isActive && mountedPublisher !== publisher) {
    setMountedPublisher(publisher);
  }
  // A publisher that is unmounted during an interruption never reports its end.
  useEffect(
    () => () => store.setInterruption('capture', false),
    [store, mountedPublisher, restartCount],
  );
  return mountedPublisher;
}

/** The picture that viewers receive. It must stay mounted through every phase and rotation. */
export function CameraPreview({
  store,
  event,
  camera,
  shouldFillHeight,
  children,
}: CameraPreviewProps) {
  const {t} = useTranslation();
  const publisher = useMountedPublisher(store, camera);
  const target = useStore(store, ({recovery, ingestTarget}) =>
    recovery.attemptStartedAt === null ? null : ingestTarget,
  );
  const [overlayPngBase64, setOverlayPngBase64] = useState<string | null>(null);
  const [maxWidth, setMaxWidth] = useState<number>();
  // A view under another screen cannot be captured.
  const isFocused = useIsFocused();
  const videoSettings = VIDEO_SETTINGS[camera.resolution];
  return (
    <View
      onLayout={({nativeEvent}) =>
        setMaxWidth(Math.ceil(nativeEvent.layout.height * VIDEO_ASPECT_RATIO))
      }
      style={[
        styles.container,
        shouldFillHeight ? styles.filling : styles.proportional,
      ]}>
      {isFocused && camera.shouldDrawScore && publisher?.canDrawOverlay && (
        <OverlayCapture
          event={event}
          videoSettings={videoSettings}
          onCapture={setOverlayPngBase64}
        />
      )}
      <View style={[styles.frame, {maxWidth}]}>
        <View
          accessible
          role="img"
          aria-label={t('broadcasts.cameraPreview')}
          style={StyleSheet.absoluteFill}>
          {publisher && (
            <publisher.PublisherView
              key={camera.restartCount}
              style={styles.filling}
              videoSettings={videoSettings}
              target={target}
              overlayPngBase64={overlayPngBase64}
              cameraFacing={camera.cameraFacing}
              zoomFactor={camera.zoomFactor}
              isMuted={camera.isMuted}
              onEvent={store.handlePublisherEvent}
            />
          )}
        </View>
        <FontScaleLimit>{children}</FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  filling: {flex: 1},
  proportional: {width: '100%', aspectRatio: VIDEO_ASPECT_RATIO},
  frame: {
    width: '100%',
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
