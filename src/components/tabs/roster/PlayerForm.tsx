import Trash from 'lucide-react-native/icons/trash';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Player} from '../../../../domain/roster/models';
import {usePlayerForm} from '../../../hooks/roster/usePlayerForm';
import {useRemovePlayer} from '../../../hooks/roster/useRemovePlayer';
import {usePermission} from '../../../hooks/usePermission';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {FieldPair} from '../../setup/FieldPair';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {FormScreen} from '../../ui/FormScreen';
import {ListRow} from '../../ui/ListRow';
import {FormTextField} from '../../ui/TextField';
import {PhotoField} from './PhotoField';

/** Autofill would offer the adult's own name for the child's. */
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

export function PlayerForm({player}: {player?: Player}) {
  const {t} = useTranslation();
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
      <PhotoField
        player={player}
        imageBase64={imageBase64}
        numberText={numberText}
        onChange={image =>
          form.setValue('imageBase64', image, {shouldDirty: true})
        }
      />
      <FieldPair>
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
          placeholder={t('roster.fields.optional')}
          onSubmitEditing={() => form.setFocus('number')}
        />
      </FieldPair>
      <FieldPair>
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
      </FieldPair>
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
            isLoading={isRemoving}
            isDestructive
            onPress={() => removePlayer(player)}
          />
        </Card>
      )}
    </FormScreen>
  );
}
