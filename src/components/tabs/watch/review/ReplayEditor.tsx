import Info from 'lucide-react-native/icons/info';
import {useMemo, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {replayDetailsSchema} from '../../../../../domain/media/contract';
import type {Replay} from '../../../../../domain/media/models';
import {getPlayableVideo} from '../../../../../domain/media/playback';
import {useSession} from '../../../../hooks/contexts';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {showToast} from '../../../../hooks/showToast';
import {useCloseScreen} from '../../../../hooks/useCloseScreen';
import {useValidatedForm} from '../../../../hooks/useValidatedForm';
import {useVideoControls} from '../../../../hooks/watch/useVideoControls';
import {Banner} from '../../../ui/Banner';
import {FormTextField} from '../../../ui/TextField';
import {MediaSection} from '../MediaSection';
import {ChapterList} from '../player/ChapterList';
import {VideoSurface} from '../player/VideoSurface';
import {EditorLayout} from './EditorLayout';
import {GameIdentityCard} from './GameIdentityCard';
import {PublicationChip} from './PublicationChip';
import {SyncOffsetControls} from './SyncOffsetControls';

export function ReplayEditor({replay}: {replay: Replay}) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const {data: game} = useEvent(replay.eventId);
  const {positionSec, playFrom, surfaceProps} = useVideoControls();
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
      closeScreen();
    },
  });
  const offsetField = useController({control, name: 'syncOffsetSec'}).field;
  const editedReplay = useMemo(
    () => ({...replay, syncOffsetSec: offsetField.value}),
    [replay, offsetField.value],
  );

  const {recordingStartedAt} = replay;
  const renderChapters =
    game && recordingStartedAt !== null
      ? (fields: ReactNode) => (
          <ChapterList
            header={
              <>
                {fields}
                <MediaSection
                  title={t('media.player.plays')}
                  titleVariant="heading"
                />
              </>
            }
            replay={editedReplay}
            game={game}
            positionSec={positionSec}
            onSeek={playFrom}
          />
        )
      : undefined;

  return (
    <EditorLayout
      title={t('media.replayEditor.title')}
      subtitle={replay.title}
      formState={formState}
      video={
        <VideoSurface {...surfaceProps} video={getPlayableVideo(replay)} />
      }
      titleField={
        <FormTextField
          control={control}
          name="title"
          label={t('media.titleField')}
          returnKeyType="done"
        />
      }
      details={
        recordingStartedAt === null ? (
          <>
            {game && (
              <GameIdentityCard game={game}>
                <PublicationChip isPublished={replay.published} />
              </GameIdentityCard>
            )}
            <Banner
              tone="info"
              icon={Info}
              message={t('media.replayEditor.addedByLink')}
            />
          </>
        ) : (
          <SyncOffsetControls
            replay={replay}
            recordingStartedAt={recordingStartedAt}
            syncOffsetSec={offsetField.value}
            positionSec={positionSec}
            onChange={offsetField.onChange}
            onSeek={playFrom}
          />
        )
      }
      renderPanel={renderChapters}
    />
  );
}
