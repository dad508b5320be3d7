import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {linkedReplaySchema} from '../../../../../domain/media/contract';
import type {TeamEvent} from '../../../../../domain/schedule/models';
import {useSession} from '../../../../hooks/contexts';
import {useEventTimeFormatter} from '../../../../hooks/schedule/useEventTimeFormatter';
import {showToast} from '../../../../hooks/showToast';
import {useCloseScreen} from '../../../../hooks/useCloseScreen';
import type {CollectionResult} from '../../../../hooks/useQuery';
import {useUnsavedChangesGuard} from '../../../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../../../hooks/useValidatedForm';
import {joinDetails} from '../../../../i18n/textFormat';
import {createId} from '../../../../services/createId';
import {Button} from '../../../ui/Button';
import {FormScreen} from '../../../ui/FormScreen';
import {ListRow} from '../../../ui/ListRow';
import {SelectField} from '../../../ui/SelectField';
import {Sheet} from '../../../ui/Sheet';
import {FormTextField} from '../../../ui/TextField';
import {GameIdentityCard} from './GameIdentityCard';
import {PublicationChip} from './PublicationChip';
import {VideoLinkField} from './VideoLinkField';

interface AddVideoFormProps {
  gamesQuery: CollectionResult<TeamEvent>;
  latestGame: TeamEvent;
}

export function AddVideoForm({gamesQuery, latestGame}: AddVideoFormProps) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const {formatDay} = useEventTimeFormatter();
  const [replayId] = useState(createId);
  const [selectedGame, setSelectedGame] = useState(latestGame);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {form, control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: linkedReplaySchema,
      defaultValues: {
        videoLink: '',
        eventId: latestGame.id,
        title: latestGame.title,
      },
      async onSubmit(details) {
        await callFunction('addLinkedReplay', {
          teamId: latestGame.teamId,
          replayId,
          ...details,
        });
        showToast(t('media.addVideo.added'));
        closeScreen();
      },
    });
  const eventId = useController({control, name: 'eventId'});
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  function selectGame(game: TeamEvent) {
    if (form.getValues('title') === selectedGame.title) {
      form.setValue('title', game.title);
    }
    eventId.field.onChange(game.id);
    setSelectedGame(game);
    setIsPickerOpen(false);
  }

  return (
    <FormScreen title={t('media.addVideo.title')} submitError={submitError}>
      <GameIdentityCard game={selectedGame}>
        <PublicationChip isPublished={false} />
      </GameIdentityCard>
      <VideoLinkField
        control={control}
        name="videoLink"
        label={t('media.addVideo.link')}
        hint={t('media.addVideo.linkHint')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <SelectField
        label={t('media.addVideo.game')}
        valueText={joinDetails(selectedGame.title, formatDay(selectedGame))}
        error={eventId.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('media.titleField')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('media.addVideo.submit')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <Sheet
        title={t('media.addVideo.game')}
        isVisible={isPickerOpen}
        isPadded={false}
        onClose={() => setIsPickerOpen(false)}>
        {gamesQuery.documents.map(game => (
          <ListRow
            key={game.id}
            title={game.title}
            subtitle={formatDay(game, 'dateWithYear')}
            isSelected={game.id === selectedGame.id}
            onPress={() => selectGame(game)}
          />
        ))}
        {gamesQuery.hasMore && (
          <Button
            label={t('media.addVideo.earlierGames')}
            variant="link"
            onPress={gamesQuery.loadMore}
          />
        )}
      </Sheet>
    </FormScreen>
  );
}
