import {useNavigation} from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Play from 'lucide-react-native/icons/play';
import {useRef, useState, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {replayDetailsSchema} from '../../../../../domain/media/contract';
import {
  MAX_SYNC_OFFSET_SEC,
  type Replay,
} from '../../../../../domain/media/models';
import {getPlayableVideo} from '../../../../../domain/media/playback';
import {
  getVideoOffsetSec,
  listChapters,
} from '../../../../../domain/media/replayTimeline';
import {clampValue} from '../../../../../domain/media/timeRange';
import {isScoringPlay} from '../../../../../domain/scoring/plays';
import {useSession} from '../../../../hooks/contexts';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {usePlays} from '../../../../hooks/scoring/usePlays';
import {showToast} from '../../../../hooks/showToast';
import {useValidatedForm} from '../../../../hooks/useValidatedForm';
import {formatDuration} from '../../../../i18n/textFormat';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Field} from '../../../ui/Field';
import {FormTextField} from '../../../ui/TextField';
import {ChapterList} from '../player/ChapterList';
import type {VideoHandle} from '../player/VideoEmbed';
import {VideoSurface} from '../player/VideoSurface';
import {EditorLayout} from './EditorLayout';
import {TimeStepper} from './TimeStepper';

function formatSignedDuration(offsetSec: number) {
  return `${offsetSec < 0 ? '−' : '+'}${formatDuration(Math.abs(offsetSec))}`;
}

export function ReplayEditor({replay}: {replay: Replay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callFunction} = useSession();
  const {data: game} = useEvent(replay.eventId);
  const videoRef = useRef<VideoHandle>(null);
  const [positionSec, setPositionSec] = useState(0);
  const scoringPlays = usePlays(replay.eventId).plays.filter(isScoringPlay);
  const {control, ...formState} = useValidatedForm({
    schema: replayDetailsSchema,
    defaultValues: {title: replay.title, syncOffsetSec: replay.syncOffsetSec},
    async onSubmit(details) {
      await callFunction('updateReplay', {
        teamId: replay.teamId,
        replayId: replay.id,
        ...details,
      });
      showToast(t('media.replayEditor.saved'));
      navigation.goBack();
    },
  });
  const offsetField = useController({control, name: 'syncOffsetSec'}).field;

  const {recordingStartedAt, connectionGaps} = replay;
  const firstScore = listChapters(replay, scoringPlays)[0]?.play;

  function applyOffset(requestedOffsetSec: number) {
    const syncOffsetSec = clampValue(
      requestedOffsetSec,
      -MAX_SYNC_OFFSET_SEC,
      MAX_SYNC_OFFSET_SEC,
    );
    const [firstChapter] = listChapters(
      {...replay, syncOffsetSec},
      scoringPlays,
    );
    offsetField.onChange(syncOffsetSec);
    if (firstChapter) {
      videoRef.current?.playFrom(firstChapter.startSec);
    }
  }

  const timingControls = recordingStartedAt !== null && (
    <>
      <Field
        label={t('media.replayEditor.timing')}
        hint={t('media.replayEditor.timingHint')}>
        <Card>
          <TimeStepper
            label={t('media.replayEditor.offset')}
            valueText={formatSignedDuration(offsetField.value)}
            onStep={deltaSec => applyOffset(offsetField.value + deltaSec)}
          />
        </Card>
      </Field>
      {firstScore && (
        <View style={styles.buttons}>
          <Button
            label={t('media.replayEditor.check')}
            icon={Play}
            variant="secondary"
            style={styles.button}
            onPress={() => applyOffset(offsetField.value)}
          />
          <Button
            label={t('media.replayEditor.align')}
            icon={Crosshair}
            variant="secondary"
            style={styles.button}
            onPress={() =>
              applyOffset(
                positionSec -
                  getVideoOffsetSec(
                    firstScore.createdAt,
                    recordingStartedAt,
                    connectionGaps,
                  ),
              )
            }
          />
        </View>
      )}
    </>
  );

  const renderChapters =
    game && firstScore
      ? (fields: ReactNode) => (
          <ChapterList
            header={fields}
            replay={{...replay, syncOffsetSec: offsetField.value}}
            game={game}
            positionSec={positionSec}
            onSeek={offsetSec => videoRef.current?.playFrom(offsetSec)}
          />
        )
      : undefined;

  return (
    <EditorLayout
      title={t('media.replayEditor.title')}
      subtitle={replay.title}
      formState={formState}
      video={
        <VideoSurface
          ref={videoRef}
          video={getPlayableVideo(replay)}
          onProgress={progress =>
            setPositionSec(Math.round(progress.positionSec))
          }
        />
      }
      details={timingControls}
      renderPanel={renderChapters}>
      <FormTextField
        control={control}
        name="title"
        label={t('media.titleField')}
        returnKeyType="done"
      />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
