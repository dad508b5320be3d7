import MailCheck from 'lucide-react-native/icons/mail-check';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {CodeForm} from '../../components/auth/CodeForm';
import {SubmitButton} from '../../components/auth/SubmitButton';
import {useEmailVerification} from '../../hooks/auth/useEmailVerification';
import {showToast} from '../../hooks/showToast';
import type {ScreenProps} from '../../navigation/routeTypes';

export function VerifyEmailScreen({navigation}: ScreenProps<'VerifyEmail'>) {
  const {t} = useTranslation();
  const {isCodeSent, isSending, startVerification, codeFormProps} =
    useEmailVerification(() => {
      showToast(t('accounts.verification.done'));
      navigation.goBack();
    });

  if (isCodeSent) {
    return <CodeForm {...codeFormProps} />;
  }
  return (
    <AuthLayout
      icon={MailCheck}
      title={t('accounts.verification.title')}
      message={t('accounts.verification.message', {
        email: codeFormProps.email,
      })}>
      <SubmitButton
        label={t('accounts.code.send')}
        isLoading={isSending}
        onPress={startVerification}
      />
    </AuthLayout>
  );
}
