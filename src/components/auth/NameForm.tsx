import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {displayNameSchema} from '../../../domain/accounts/credentials';
import {useServices, useSession, useSignedInUser} from '../../hooks/contexts';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {saveProfile} from '../../services/auth/saveProfile';
import {FormTextField} from '../ui/TextField';
import {SubmitButton} from './SubmitButton';

const formSchema = z.object({displayName: displayNameSchema});

interface NameFormProps {
  submitLabel: string;
  onSaved?(): void;
}

export function NameForm({submitLabel, onSaved}: NameFormProps) {
  const {t} = useTranslation();
  const {auth} = useServices().firebase;
  const session = useSession();
  const user = useSignedInUser();
  const {control, submitForm, isSubmitting, isDirty, submitError} =
    useValidatedForm({
      schema: formSchema,
      defaultValues: {displayName: user.displayName ?? ''},
      async onSubmit({displayName}) {
        await saveProfile(auth, session, {email: user.email, displayName});
        onSaved?.();
      },
    });
  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('accounts.fields.displayName')}
        hint={t('accounts.fields.displayNameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={submitLabel}
        submitError={submitError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
