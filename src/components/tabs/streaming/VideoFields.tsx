import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CameraSettings} from '../../../hooks/streaming/useCameraSettings';
import {
  getGigabytesPerHour,
  RESOLUTIONS,
  VIDEO_SETTINGS,
} from '../../../services/streaming/videoSettings';
import {colors} from '../../../styles/tokens';
import {RowGroup} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {SwitchRow} from '../../ui/SwitchRow';

function getScoreHintKey({isScoreAllowed, isScoreSupported}: CameraSettings) {
  if (!isScoreAllowed) {
    return 'scoreOffForTeam';
  }
  return isScoreSupported ? 'showScoreHint' : 'scoreUnsupported';
}

/** `isDisabled` is set once Start is pressed, because an encoder's settings cannot change mid-stream. */
export function VideoFields({
  camera,
  isDisabled,
}: {
  camera: CameraSettings;
  isDisabled: boolean;
}) {
  const {t} = useTranslation();
  const gigabytes = getGigabytesPerHour(
    VIDEO_SETTINGS[camera.resolution],
  ).toFixed(1);
  return (
    <RowGroup>
      <ListRow
        title={t('broadcasts.setup.quality')}
        subtitle={t('broadcasts.setup.dataUse', {gigabytes})}
        trailing={
          <SegmentedControl
            label={t('broadcasts.setup.quality')}
            segments={RESOLUTIONS.map(value => ({value, label: value}))}
            value={camera.resolution}
            isDisabled={isDisabled}
            onChange={resolution => camera.updateSettings({resolution})}
            style={styles.resolutions}
          />
        }
      />
      <SwitchRow
        title={t('broadcasts.setup.showScore')}
        subtitle={t(`broadcasts.setup.${getScoreHintKey(camera)}`)}
        value={camera.shouldDrawScore && camera.isScoreSupported}
        isDisabled={
          isDisabled || !camera.isScoreAllowed || !camera.isScoreSupported
        }
        onChange={isScoreRequested => camera.updateSettings({isScoreRequested})}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  resolutions: {width: 152, backgroundColor: colors.background},
});
