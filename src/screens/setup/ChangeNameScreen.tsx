import UserRound from 'lucide-react-native/icons/user-round';
import {useTranslation} from 'react-i18next';
import {AuthLayout} from '../../components/auth/AuthLayout';
import {NameForm} from '../../components/auth/NameForm';
import {showToast} from '../../hooks/showToast';
import type {ScreenProps} from '../../navigation/routeTypes';

export function ChangeNameScreen({navigation}: ScreenProps<'ChangeName'>) {
  const {t} = useTranslation();

  function closeScreen() {
    showToast(t('accounts.name.saved'));
    navigation.goBack();
  }

  return (
    <AuthLayout
      icon={UserRound}
      title={t('accounts.name.editTitle')}
      message={t('accounts.name.editMessage')}>
      <NameForm submitLabel={t('common.save')} onSaved={closeScreen} />
    </AuthLayout>
  );
}
