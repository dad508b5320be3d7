import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useServices} from '../../../hooks/contexts';
import {useOverlayContent} from '../../../hooks/streaming/useOverlayContent';
import type {VideoSettings} from '../../../services/streaming/StreamPublisher';
import {OVERLAY_BASE_WIDTH, ScoreGraphic} from './ScoreGraphic';

interface OverlayCaptureProps {
  event: TeamEvent;
  videoSettings: VideoSettings;
  /** Receives `null` when there is no current image, because no score is better than a wrong one. */
  onCapture(pngBase64: string | null): void;
}

/** Draws the score overlay outside the window, and captures it to a PNG each time its content changes. */
export function OverlayCapture({
  event,
  videoSettings: {width, height},
  onCapture,
}: OverlayCaptureProps) {
  const {streaming, crashReporter} = useServices();
  const viewRef = useRef<View>(null);
  const content = useOverlayContent(event);
  const contentJson = JSON.stringify(content);

  useEffect(() => {
    let isCurrent = true;

    async function captureOverlay() {
      const pngBase64 =
        viewRef.current &&
        (await streaming
          .captureView(viewRef.current, {width, height})
          .catch(error => {
            // A capture is expected to fail if its view unmounts while it runs.
            if (isCurrent) {
              crashReporter.recordError(error);
            }
            return null;
          }));
      if (isCurrent) {
        onCapture(pngBase64);
      }
    }

    // The native view shows this render only from the next frame.
    const frameId = requestAnimationFrame(captureOverlay);
    return () => {
      isCurrent = false;
      cancelAnimationFrame(frameId);
    };
  }, [contentJson, width, height, streaming, crashReporter, onCapture]);

  useEffect(() => () => onCapture(null), [onCapture]);

  return (
    content && (
      <View aria-hidden style={styles.offscreen}>
        <View ref={viewRef} collapsable={false}>
          <ScoreGraphic content={content} width={OVERLAY_BASE_WIDTH} />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -4 * OVERLAY_BASE_WIDTH,
    width: OVERLAY_BASE_WIDTH,
  },
});
