import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TimeRange} from '../../../../../domain/media/models';
import {
  getEndSec,
  shiftRange,
  trimRange,
} from '../../../../../domain/media/timeRange';
import {formatDuration} from '../../../../i18n/textFormat';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {RowGroup} from '../../../ui/Card';
import {RangeBar} from './RangeBar';
import {TimeStepper} from './TimeStepper';

/** After the end is trimmed, the preview plays this many seconds up to it. */
const END_PREVIEW_SEC = 3;

interface RangeControlsProps {
  range: TimeRange;
  positionSec: number;
  videoDurationSec: number;
  onChange(range: TimeRange): void;
  onSeek(positionSec: number): void;
}

/** Trims and shifts a range, and plays the edge that changed. */
export function RangeControls({
  range,
  positionSec,
  videoDurationSec,
  onChange,
  onSeek,
}: RangeControlsProps) {
  const {t} = useTranslation();
  const endSec = getEndSec(range);
  const getTrimmedRange = (edge: 'start' | 'end', edgeSec: number) =>
    trimRange(range, edge, edgeSec, videoDurationSec);

  function changeStart(nextRange: TimeRange) {
    onChange(nextRange);
    onSeek(nextRange.startSec);
  }

  function changeEnd(nextRange: TimeRange) {
    onChange(nextRange);
    onSeek(
      Math.max(nextRange.startSec, getEndSec(nextRange) - END_PREVIEW_SEC),
    );
  }

  return (
    <>
      <RangeBar range={range} positionSec={positionSec} />
      <View style={styles.buttons}>
        <Button
          label={t('media.highlightEditor.startHere')}
          variant="secondary"
          onPress={() => onChange(getTrimmedRange('start', positionSec))}
          style={styles.button}
        />
        <Button
          label={t('media.highlightEditor.preview')}
          icon={Play}
          variant="secondary"
          onPress={() => onSeek(range.startSec)}
          style={styles.button}
        />
        <Button
          label={t('media.highlightEditor.endHere')}
          variant="secondary"
          onPress={() => onChange(getTrimmedRange('end', positionSec))}
          style={styles.button}
        />
      </View>
      <RowGroup>
        <TimeStepper
          label={t('media.highlightEditor.start')}
          valueText={formatDuration(range.startSec)}
          onStep={deltaSec =>
            changeStart(getTrimmedRange('start', range.startSec + deltaSec))
          }
        />
        <TimeStepper
          label={t('media.highlightEditor.end')}
          valueText={formatDuration(endSec)}
          onStep={deltaSec =>
            changeEnd(getTrimmedRange('end', endSec + deltaSec))
          }
        />
        <TimeStepper
          label={t('media.highlightEditor.shift')}
          valueText={t('media.highlightEditor.length', {
            duration: formatDuration(range.durationSec),
          })}
          onStep={deltaSec =>
            changeStart(shiftRange(range, deltaSec, videoDurationSec))
          }
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, paddingHorizontal: spacing.sm},
});
