import {StyleSheet, View, type DimensionValue} from 'react-native';
import type {TimeRange} from '../../../../../domain/media/models';
import {clampValue} from '../../../../../domain/common/clampValue';
import {useTeamColor} from '../../../../hooks/useTeamColor';
import {colors, radii, spacing} from '../../../../styles/tokens';

/** The seconds of video that the bar shows on each side of the range. */
const MARGIN_SEC = 10;

/** The range within the video around it, and the playback position. */
export function RangeBar({
  range,
  positionSec,
}: {
  range: TimeRange;
  positionSec: number;
}) {
  const teamColor = useTeamColor();
  const barDurationSec = range.durationSec + 2 * MARGIN_SEC;
  const convertToPercent = (seconds: number): DimensionValue =>
    `${clampValue(seconds / barDurationSec, 0, 1) * 100}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.range,
          {
            left: convertToPercent(MARGIN_SEC),
            width: convertToPercent(range.durationSec),
            backgroundColor: teamColor,
          },
        ]}
      />
      <View
        style={[
          styles.playhead,
          {left: convertToPercent(positionSec - range.startSec + MARGIN_SEC)},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    margin: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSelected,
  },
  range: {position: 'absolute', height: '100%', borderRadius: radii.full},
  playhead: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 4,
    marginLeft: -2,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
});
