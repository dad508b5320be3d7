import {useTranslation} from 'react-i18next';
import {CodeForm} from '../../components/auth/CodeForm';
import {useEmailVerification} from '../../hooks/auth/useEmailVerification';
import {showToast} from '../../hooks/showToast';
import {useCloseScreen} from '../../hooks/useCloseScreen';

export function VerifyEmailScreen() {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const codeFormProps = useEmailVerification(() => {
    showToast(t('accounts.verification.done'));
    closeScreen();
  });

  return <CodeForm {...codeFormProps} />;
}
