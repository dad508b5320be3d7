import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {NameForm} from '../../components/auth/NameForm';
import {Button} from '../../components/ui/Button';
import {useAccountExit} from '../../hooks/auth/useAccountExit';

export function NamePromptScreen() {
  const {t} = useTranslation();
  const {confirmSignOut} = useAccountExit();
  return (
    <AuthLayout
      icon={UserRound}
      title={t('accounts.name.promptTitle')}
      message={t('accounts.name.promptMessage')}
      footer={
        <Button
          label={t('accounts.signOut.action')}
          variant="plain"
          onPress={confirmSignOut}
        />
      }>
      <NameForm submitLabel={t('accounts.continue')} />
    </AuthLayout>
  );
}
