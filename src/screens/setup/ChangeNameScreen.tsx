import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {NameForm} from '../../components/auth/NameForm';
import {showToast} from '../../hooks/showToast';
import {useCloseScreen} from '../../hooks/useCloseScreen';

export function ChangeNameScreen() {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();

  function handleSaved() {
    showToast(t('accounts.name.saved'));
    closeScreen();
  }

  return (
    <AuthLayout
      icon={UserRound}
      title={t('accounts.name.editTitle')}
      message={t('accounts.name.editMessage')}>
      <NameForm submitLabel={t('common.save')} onSaved={handleSaved} />
    </AuthLayout>
  );
}
