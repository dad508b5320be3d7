import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {highlightDetailsSchema} from '../../../../../domain/media/contract';
import type {Highlight, Replay} from '../../../../../domain/media/models';
import {getPlayableVideo} from '../../../../../domain/media/playback';
import {getRangeAround} from '../../../../../domain/media/replayTimeline';
import {getEndSec} from '../../../../../domain/media/timeRange';
import {useSession} from '../../../../hooks/contexts';
import {showToast} from '../../../../hooks/showToast';
import {useCloseScreen} from '../../../../hooks/useCloseScreen';
import {useValidatedForm} from '../../../../hooks/useValidatedForm';
import {useVideoControls} from '../../../../hooks/watch/useVideoControls';
import {createId} from '../../../../services/createId';
import {FormTextField} from '../../../ui/TextField';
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
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const [highlightId] = useState(() => highlight?.id ?? createId());
  const [initialRange] = useState(() =>
    highlight
      ? {startSec: highlight.startSec, durationSec: highlight.durationSec}
      : getRangeAround(initialPositionSec, replay.durationSec),
  );
  const {positionSec, durationSec, playFrom, surfaceProps} = useVideoControls(
    initialRange.startSec,
  );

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
      closeScreen();
    },
  });
  const rangeField = useController({control, name: 'range'}).field;
  const playerIds = useController({control, name: 'playerIds'});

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
          {...surfaceProps}
          video={getPlayableVideo(replay)}
          startSec={initialRange.startSec}
          stopSec={getEndSec(rangeField.value)}
        />
      }
      titleField={
        <FormTextField
          control={control}
          name="title"
          label={t('media.titleField')}
          returnKeyType="done"
          selectTextOnFocus={!highlight}
        />
      }
      details={
        <RangeControls
          range={rangeField.value}
          positionSec={positionSec}
          videoDurationSec={replay.durationSec || durationSec}
          onChange={rangeField.onChange}
          onSeek={playFrom}
        />
      }>
      <PlayerChoices
        playerIds={playerIds.field.value}
        error={playerIds.fieldState.error?.message}
        onChange={playerIds.field.onChange}
      />
    </EditorLayout>
  );
}
