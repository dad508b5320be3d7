import {useTranslation} from 'react-i18next';
import {CodeForm} from '../../components/auth/CodeForm';
import {useEmailVerification} from '../../hooks/auth/useEmailVerification';
import {showToast} from '../../hooks/showToast';
import type {ScreenProps} from '../../navigation/routeTypes';

export function VerifyEmailScreen({navigation}: ScreenProps<'VerifyEmail'>) {
  const {t} = useTranslation();
  const codeFormProps = useEmailVerification(() => {
    showToast(t('accounts.verification.done'));
    navigation.goBack();
  });

  return <CodeForm {...codeFormProps} />;
}
