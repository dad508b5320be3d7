import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {CodeForm} from '../../components/auth/CodeForm';
import {PasswordForm} from '../../components/auth/PasswordForm';
import {SubmitButton} from '../../components/auth/SubmitButton';
import {useEmailVerification} from '../../hooks/auth/useEmailVerification';
import {useAction} from '../../hooks/useAction';
import {useCloseScreen} from '../../hooks/useCloseScreen';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const [step, setStep] = useState<'currentPassword' | 'code' | 'newPassword'>(
    'currentPassword',
  );
  const codeFormProps = useEmailVerification(() => setStep('newPassword'));
  const [requestCode, isSending] = useAction(async () => {
    await codeFormProps.sendCode();
    setStep('code');
  });

  if (step === 'newPassword') {
    return (
      <AuthLayout
        icon={KeyRound}
        title={t('accounts.password.chooseTitle')}
        message={t('accounts.password.reasons.forgotten')}>
        <PasswordForm needsCurrentPassword={false} onSaved={closeScreen} />
      </AuthLayout>
    );
  }
  if (step === 'code') {
    return <CodeForm {...codeFormProps} />;
  }
  return (
    <AuthLayout
      icon={KeyRound}
      title={t('accounts.password.changeTitle')}
      message={t('accounts.password.changeMessage')}>
      <PasswordForm needsCurrentPassword onSaved={closeScreen} />
      <SubmitButton
        label={t('accounts.signIn.useCode')}
        variant="secondary"
        icon={Mail}
        isLoading={isSending}
        onPress={requestCode}
      />
    </AuthLayout>
  );
}
