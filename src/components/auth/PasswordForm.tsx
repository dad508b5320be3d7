import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  existingPasswordSchema,
  newPasswordSchema,
} from '../../../domain/accounts/credentials';
import {useServices, useSignedInUser} from '../../hooks/contexts';
import {showToast} from '../../hooks/showToast';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {
  reauthenticateByPassword,
  savePassword,
} from '../../services/auth/authRequests';
import {PasswordField} from './CredentialFields';
import {SubmitButton} from './SubmitButton';

interface PasswordFormProps {
  /** False directly after the user has entered a one-time code. */
  needsCurrentPassword: boolean;
  onSaved(): void;
}

export function PasswordForm({
  needsCurrentPassword,
  onSaved,
}: PasswordFormProps) {
  const {t} = useTranslation();
  const {auth} = useServices().firebase;
  const {email} = useSignedInUser();
  const {form, control, submitForm, isSubmitting, submitError} =
    useValidatedForm({
      schema: z.object({
        password: needsCurrentPassword ? existingPasswordSchema : z.string(),
        newPassword: newPasswordSchema,
      }),
      defaultValues: {password: '', newPassword: ''},
      async onSubmit({password, newPassword}) {
        if (needsCurrentPassword) {
          await reauthenticateByPassword(auth, email, password);
        }
        await savePassword(auth, newPassword);
        showToast(t('accounts.password.saved'));
        onSaved();
      },
    });

  return (
    <>
      {needsCurrentPassword && (
        <PasswordField
          control={control}
          name="password"
          label={t('accounts.fields.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label={t('accounts.fields.newPassword')}
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('accounts.password.save')}
        submitError={submitError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
