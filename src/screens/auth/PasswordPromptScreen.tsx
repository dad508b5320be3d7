import KeyRound from 'lucide-react-native/icons/key-round';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {PasswordForm} from '../../components/auth/PasswordForm';
import {Button} from '../../components/ui/Button';
import {useRuntime} from '../../hooks/contexts';

export function PasswordPromptScreen() {
  const {t} = useTranslation();
  const {authStore} = useRuntime();
  const reason = useStore(authStore, state => state.passwordPromptReason);
  const closePrompt = () => authStore.setState({passwordPromptReason: null});
  if (!reason) {
    return null;
  }
  return (
    <AuthLayout
      icon={KeyRound}
      title={t('accounts.password.chooseTitle')}
      message={t(`accounts.password.reasons.${reason}`)}>
      <PasswordForm needsCurrentPassword={false} onSaved={closePrompt} />
      <Button
        label={t('accounts.notNow')}
        variant="link"
        onPress={closePrompt}
      />
    </AuthLayout>
  );
}
