import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {accountRequestSchemas} from '../../../domain/accounts/contract';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {EmailField} from '../../components/auth/CredentialFields';
import {SubmitButton} from '../../components/auth/SubmitButton';
import {useRuntime} from '../../hooks/contexts';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>) {
  const {t} = useTranslation();
  const {callFunction} = useRuntime();
  const {control, submitForm, isSubmitting, submitError} = useValidatedForm({
    schema: accountRequestSchemas.sendSignInCode,
    defaultValues: {email: route.params.email},
    async onSubmit({email}) {
      await callFunction('sendSignInCode', {email});
      navigation.navigate('SignInCode', {email, isPasswordForgotten: true});
    },
  });

  return (
    <AuthLayout
      icon={KeyRound}
      title={t('accounts.forgotPassword.title')}
      message={t('accounts.forgotPassword.message')}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton
        label={t('accounts.code.send')}
        submitError={submitError}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
