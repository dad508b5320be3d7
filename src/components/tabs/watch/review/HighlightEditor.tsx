import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {highlightDetailsSchema} from '../../../../../domain/media/contract';
import type {Highlight, Replay} from '../../../../../domain/media/models';
import {getPlayableVideo} from '../../../../../domain/media/playback';
import {getRangeAround} from '../../../../../domain/media/replayTimeline';
import {getEndSec} from '../../../../../domain/media/timeRange';
import {useSession} from '../../../../hooks/contexts';
import {showToast} from '../../../../hooks/showToast';
import {useValidatedForm} from '../../../../hooks/useValidatedForm';
import type {PlaybackProgress} from '../../../../hooks/watch/useEmbedPlayback';
import {createId} from '../../../../services/createId';
import {FormTextField} from '../../../ui/TextField';
import type {VideoHandle} from '../player/VideoEmbed';
import {VideoSurface} from '../player/VideoSurface';
import {EditorLayout} from './EditorLayout';
import {PlayerChoices} from './PlayerChoices';
import {RangeControls} from './RangeControls';

interface HighlightEditorProps {
  replay: Replay;
  /** `null` cuts a new highlight that leads up to `initialPositionSec`. */
  highlight: Highlight | null;
  initialPositionSec: number;
}

export function HighlightEditor({
  replay,
  highlight,
  initialPositionSec,
}: HighlightEditorProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {callFunction} = useSession();
  const videoRef = useRef<VideoHandle>(null);
  const [highlightId] = useState(() => highlight?.id ?? createId());
  const [initialRange] = useState(() =>
    highlight
      ? {startSec: highlight.startSec, durationSec: highlight.durationSec}
      : getRangeAround(initialPositionSec, replay.durationSec),
  );
  const [positionSec, setPositionSec] = useState(initialRange.startSec);
  const [reportedDurationSec, setReportedDurationSec] = useState(0);

  const {control, ...formState} = useValidatedForm({
    schema: highlightDetailsSchema,
    defaultValues: {
      title: highlight?.title ?? t('media.kinds.highlight'),
      range: initialRange,
      playerIds: highlight?.playerIds ?? [],
    },
    async onSubmit(details) {
      await callFunction('saveHighlight', {
        teamId: replay.teamId,
        replayId: replay.id,
        highlightId,
        ...details,
      });
      showToast(
        t(
          highlight
            ? 'media.highlightEditor.saved'
            : 'media.highlightEditor.savedAsDraft',
        ),
      );
      navigation.goBack();
    },
  });
  const rangeField = useController({control, name: 'range'}).field;
  const playerIds = useController({control, name: 'playerIds'});

  function trackProgress(progress: PlaybackProgress) {
    setPositionSec(Math.round(progress.positionSec));
    setReportedDurationSec(Math.floor(progress.durationSec));
  }

  return (
    <EditorLayout
      title={t(
        highlight
          ? 'media.highlightEditor.editTitle'
          : 'media.highlightEditor.newTitle',
      )}
      subtitle={replay.title}
      formState={formState}
      video={
        <VideoSurface
          ref={videoRef}
          video={{...getPlayableVideo(replay), range: initialRange}}
          stopSec={getEndSec(rangeField.value)}
          onProgress={trackProgress}
        />
      }
      details={
        <RangeControls
          range={rangeField.value}
          positionSec={positionSec}
          videoDurationSec={replay.durationSec || reportedDurationSec}
          onChange={rangeField.onChange}
          onSeek={offsetSec => videoRef.current?.playFrom(offsetSec)}
        />
      }>
      <FormTextField
        control={control}
        name="title"
        label={t('media.titleField')}
        returnKeyType="done"
        selectTextOnFocus={!highlight}
      />
      <PlayerChoices
        playerIds={playerIds.field.value}
        error={playerIds.fieldState.error?.message}
        onChange={playerIds.field.onChange}
      />
    </EditorLayout>
  );
}
