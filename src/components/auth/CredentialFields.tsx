import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MIN_PASSWORD_LENGTH} from '../../../domain/accounts/credentials';
import {IconButton} from '../ui/Button';
import {FormTextField, type FormTextFieldProps} from '../ui/TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const {t} = useTranslation();
  return (
    <FormTextField
      label={t('accounts.fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNewPassword = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & {isNewPassword?: boolean}) {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      hint={
        isNewPassword
          ? t('accounts.fields.passwordHint', {minimum: MIN_PASSWORD_LENGTH})
          : undefined
      }
      secureTextEntry={!isRevealed}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          label={t(
            isRevealed
              ? 'accounts.fields.hidePassword'
              : 'accounts.fields.showPassword',
          )}
          icon={isRevealed ? EyeOff : Eye}
          variant="plain"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
