import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {useLayout} from '../../../hooks/useLayout';
import {sizes, spacing} from '../../../styles/tokens';
import {Chip, ChipGroup} from '../../ui/Chip';
import {SegmentedControl} from '../../ui/SegmentedControl';

const ZOOM_FACTORS = [1, 2, 3];

/** The zoom and the status chips over the camera preview. `children` stand opposite the zoom. */
export function PreviewControls({
  camera,
  isHidden,
  children,
}: {
  camera: CameraSettings;
  /** Hides without unmounting, so that a sheet opened from `children` keeps its text. */
  isHidden: boolean;
  children: ReactNode;
}) {
  const {t} = useTranslation();
  const {width, height} = useLayout();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isHidden && styles.hidden,
      ]}>
      <ChipGroup>
        {width <= height && (
          <Chip
            label={t('broadcasts.controls.rotateDevice')}
            icon={RotateCw}
            tone="info"
          />
        )}
        {camera.isMuted && (
          <Chip
            label={t('broadcasts.controls.muted')}
            icon={MicOff}
            tone="warning"
          />
        )}
      </ChipGroup>
      <View style={styles.row}>
        <SegmentedControl
          label={t('broadcasts.controls.zoom')}
          segments={ZOOM_FACTORS.map(factor => ({
            value: factor,
            label: t('broadcasts.controls.zoomFactor', {factor}),
          }))}
          value={camera.zoomFactor}
          onChange={zoomFactor => camera.updateSettings({zoomFactor})}
          style={styles.zoom}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md},
  hidden: {display: 'none'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  zoom: {width: ZOOM_FACTORS.length * sizes.control, marginRight: 'auto'},
});
