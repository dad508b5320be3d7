import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {sizes, spacing} from '../../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {SegmentedControl} from '../../ui/SegmentedControl';

const ZOOM_FACTORS = [1, 2, 3];

/** The zoom and the mute indicator over the camera preview. `children` stand opposite the zoom. */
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
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        isHidden && styles.hidden,
      ]}>
      <View style={styles.indicator}>
        {camera.isMuted && (
          <Chip
            label={t('broadcasts.controls.muted')}
            icon={MicOff}
            tone="warning"
          />
        )}
      </View>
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
  indicator: {alignItems: 'flex-start'},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  zoom: {width: ZOOM_FACTORS.length * sizes.control, marginRight: 'auto'},
});
