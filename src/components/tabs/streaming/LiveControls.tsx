import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {MAX_HIGHLIGHT_MARK_COUNT} from '../../../../domain/broadcasts/timeline';
import {useServices} from '../../../hooks/contexts';
import {showToast} from '../../../hooks/showToast';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {useLayout} from '../../../hooks/useLayout';
import type {BroadcastStore} from '../../../stores/streaming/broadcastStore';
import {sizes, spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {CameraButtons} from './CameraButtons';

const MIN_BUTTON_WIDTH = 56;

interface LiveControlsProps {
  store: BroadcastStore;
  camera: CameraSettings;
  /** A column stands beside the preview on a phone in landscape. */
  direction: 'row' | 'column';
  onStop(): void;
}

export function LiveControls({
  store,
  camera,
  direction,
  onStop,
}: LiveControlsProps) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {phase, timeline} = useStore(store, state => state.recovery);
  const {isCompact} = useLayout();
  const isRow = direction === 'row';

  function markHighlight() {
    if (timeline.highlightMarks.length >= MAX_HIGHLIGHT_MARK_COUNT) {
      showToast(
        t('broadcasts.controls.highlightLimit', {
          limit: MAX_HIGHLIGHT_MARK_COUNT,
        }),
        'error',
      );
      return;
    }
    store.dispatchEvent({type: 'highlightMarked'});
    haptics.playEffect('success');
    showToast(t('broadcasts.controls.highlightMarked'));
  }

  const buttonStyle = [
    styles.growing,
    isRow && styles.rowButton,
    isRow && !isCompact && styles.tallButton,
  ];
  return (
    <View style={isRow ? styles.row : styles.column}>
      <Button
        label={t('broadcasts.controls.highlight')}
        icon={Star}
        variant="secondary"
        isDisabled={phase !== 'live'}
        onPress={markHighlight}
        style={buttonStyle}
      />
      <View style={[styles.cameraButtons, !isRow && styles.growing]}>
        <CameraButtons camera={camera} buttonStyle={buttonStyle} />
      </View>
      <Button
        label={t('broadcasts.controls.stop')}
        icon={Square}
        variant="destructive"
        onPress={onStop}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  column: {minWidth: 148, gap: spacing.sm},
  cameraButtons: {flexDirection: 'row', gap: spacing.sm},
  growing: {flexGrow: 1},
  rowButton: {minWidth: MIN_BUTTON_WIDTH},
  tallButton: {minHeight: sizes.scoringTouchTarget},
});
