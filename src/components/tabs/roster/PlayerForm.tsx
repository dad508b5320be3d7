import Trash from 'lucide-react-native/icons/trash';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Player} from '../../../../domain/roster/models';
import {usePlayerForm} from '../../../hooks/roster/usePlayerForm';
import {useRemovePlayer} from '../../../hooks/roster/useRemovePlayer';
import {usePermission} from '../../../hooks/usePermission';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {getImageUri} from '../../../services/media/MediaStore';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {FormScreen} from '../../ui/FormScreen';
import {Gradient} from '../../ui/Gradient';
import {ListRow} from '../../ui/ListRow';
import {FormTextField} from '../../ui/TextField';
import {Typography} from '../../ui/Typography';
import {Jersey} from './Jersey';
import {PhotoButton} from './PhotoButton';
import {PlayerAvatar} from './PlayerAvatar';

const PHOTO_SIZE = 96;

/** Autofill would offer the adult's own name for the child's. */
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

interface PhotoPreviewProps {
  player?: Player;
  imageBase64: string | null;
  numberText: string;
}

function PhotoPreview({player, imageBase64, numberText}: PhotoPreviewProps) {
  if (imageBase64) {
    return (
      <Avatar name="" size={PHOTO_SIZE} imageUri={getImageUri(imageBase64)} />
    );
  }
  if (player?.photoKey) {
    return <PlayerAvatar player={player} size={PHOTO_SIZE} />;
  }
  return (
    <Jersey
      text={/^\d{1,2}$/.test(numberText) ? numberText : ''}
      size={PHOTO_SIZE}
    />
  );
}

export function PlayerForm({player}: {player?: Player}) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const canManageTeam = usePermission('manageTeam');
  const {form, control, savePlayer, isDirty, isSubmitting, submitError} =
    usePlayerForm(player);
  const [removePlayer, isRemoving] = useRemovePlayer();
  const [imageBase64, numberText] = useWatch({
    control,
    name: ['imageBase64', 'number'],
  });
  const isBusy = isSubmitting || isRemoving;
  useUnsavedChangesGuard(isDirty && !isBusy);

  const setImage = (image: string | null) =>
    form.setValue('imageBase64', image, {shouldDirty: true});

  return (
    <FormScreen
      title={t(player ? 'roster.profile.edit' : 'roster.form.newTitle')}
      submitError={submitError}
      actions={
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          isDisabled={isRemoving}
          onPress={savePlayer}
        />
      }>
      <Card style={styles.photoCard}>
        <Gradient color={teamColor} startOpacity={0.3} />
        <PhotoPreview
          player={player}
          imageBase64={imageBase64}
          numberText={numberText}
        />
        <View style={styles.photoControls}>
          <PhotoButton
            variant="translucent"
            hasPhoto={Boolean(imageBase64 ?? player?.photoKey)}
            onPick={setImage}
            onRemove={imageBase64 ? () => setImage(null) : undefined}
          />
          <Typography variant="secondary" color="textOnGradient">
            {t('roster.photo.privacy')}
          </Typography>
        </View>
      </Card>
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="firstName"
        label={t('roster.fields.firstName')}
        autoFocus={!player}
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="lastName"
        label={t('roster.fields.lastName')}
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('roster.fields.number')}
        placeholder={t('roster.fields.optional')}
        hint={t('roster.form.numberHint')}
        inputMode="numeric"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('position')}
      />
      <FormTextField
        control={control}
        name="position"
        label={t('roster.fields.position')}
        placeholder={t('roster.fields.optional')}
        enterKeyHint="done"
        onSubmitEditing={() => savePlayer()}
      />
      {!player && (
        <Button
          label={t('roster.form.saveAndAddAnother')}
          variant="secondary"
          isDisabled={isBusy}
          onPress={() => savePlayer({shouldAddAnother: true})}
        />
      )}
      {player && canManageTeam && (
        <Card>
          <ListRow
            title={t('roster.remove.action')}
            icon={Trash}
            isDestructive
            onPress={() => removePlayer(player)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photoCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  photoControls: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
});
