import Crosshair from 'lucide-react-native/icons/crosshair';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EpochMs} from '../../../../../domain/common/time';
import {
  MAX_SYNC_OFFSET_SEC,
  type Replay,
} from '../../../../../domain/media/models';
import {
  getVideoOffsetSec,
  listChapters,
} from '../../../../../domain/media/replayTimeline';
import {clampValue} from '../../../../../domain/common/clampValue';
import {isScoringPlay} from '../../../../../domain/scoring/plays';
import {usePlays} from '../../../../hooks/scoring/usePlays';
import {formatDuration} from '../../../../i18n/textFormat';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Field} from '../../../ui/Field';
import {TimeStepper} from './TimeStepper';

function formatSignedDuration(offsetSec: number) {
  return `${offsetSec < 0 ? '−' : '+'}${formatDuration(Math.abs(offsetSec))}`;
}

interface SyncOffsetControlsProps {
  replay: Replay;
  recordingStartedAt: EpochMs;
  /** The unsaved value. */
  syncOffsetSec: number;
  positionSec: number;
  onChange(syncOffsetSec: number): void;
  onSeek(positionSec: number): void;
}

/** Moves all plays of a replay against its video, and plays the first score after each change. */
export function SyncOffsetControls({
  replay,
  recordingStartedAt,
  syncOffsetSec,
  positionSec,
  onChange,
  onSeek,
}: SyncOffsetControlsProps) {
  const {t} = useTranslation();
  const scoringPlays = usePlays(replay.eventId).plays.filter(isScoringPlay);
  const firstScore = listChapters(replay, scoringPlays)[0]?.play;
  const firstScoreSec =
    firstScore &&
    getVideoOffsetSec(
      firstScore.createdAt,
      recordingStartedAt,
      replay.connectionGaps,
    );

  function applyOffset(requestedOffsetSec: number) {
    const offsetSec = clampValue(
      requestedOffsetSec,
      -MAX_SYNC_OFFSET_SEC,
      MAX_SYNC_OFFSET_SEC,
    );
    const [firstChapter] = listChapters(
      {...replay, syncOffsetSec: offsetSec},
      scoringPlays,
    );
    onChange(offsetSec);
    if (firstChapter) {
      onSeek(firstChapter.startSec);
    }
  }

  return (
    <>
      <Field
        label={t('media.replayEditor.timing')}
        hint={t('media.replayEditor.timingHint')}>
        <Card>
          <TimeStepper
            label={t('media.replayEditor.offset')}
            valueText={formatSignedDuration(syncOffsetSec)}
            onStep={deltaSec => applyOffset(syncOffsetSec + deltaSec)}
          />
        </Card>
      </Field>
      {firstScoreSec !== undefined && (
        <View style={styles.buttons}>
          <Button
            label={t('media.replayEditor.check')}
            icon={Play}
            variant="secondary"
            style={styles.button}
            onPress={() => applyOffset(syncOffsetSec)}
          />
          <Button
            label={t('media.replayEditor.align')}
            icon={Crosshair}
            variant="secondary"
            style={styles.button}
            onPress={() => applyOffset(positionSec - firstScoreSec)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
