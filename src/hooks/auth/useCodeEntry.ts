import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  extractCodeDigits,
  ONE_TIME_CODE_LENGTH,
} from '../../../domain/accounts/credentials';
import {SECOND_MS} from '../../../domain/common/time';
import {useServices} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useCurrentTime} from '../useCurrentTime';
import {useErrorText} from '../useErrorText';

const RESEND_DELAY_SEC = 30;

export interface CodeActions {
  sendCode(): Promise<unknown>;
  redeemCode(code: string): Promise<unknown>;
}

/** The state of a code that was just sent. The last digit submits it. */
export function useCodeEntry({sendCode, redeemCode}: CodeActions) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const getErrorText = useErrorText();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const now = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const elapsedSec = Math.max(0, Math.round((now - sentAt) / SECOND_MS));

  async function submitCode(completeCode: string) {
    setErrorText(undefined);
    setIsSubmitting(true);
    try {
      await redeemCode(completeCode);
    } catch (error) {
      haptics.playEffect('error');
      setErrorText(getErrorText(error));
    } finally {
      setIsSubmitting(false);
    }
  }

  function changeCode(text: string) {
    // Text that is typed or pasted after a complete code starts a new one.
    const isAppended =
      code.length === ONE_TIME_CODE_LENGTH &&
      text.length > code.length &&
      text.startsWith(code);
    const digits = extractCodeDigits(
      isAppended ? text.slice(code.length) : text,
    );
    if (isSubmitting || digits === code) {
      return;
    }
    setCode(digits);
    setErrorText(undefined);
    if (digits.length === ONE_TIME_CODE_LENGTH) {
      void submitCode(digits);
    }
  }

  const [resendCode, isResending] = useAction(async () => {
    await sendCode();
    setSentAt(Date.now());
    setCode('');
    setErrorText(undefined);
    showToast(t('accounts.code.resent'));
  });

  return {
    code,
    errorText,
    isSubmitting,
    isResending,
    resendDelaySec: Math.max(0, RESEND_DELAY_SEC - elapsedSec),
    changeCode,
    submitCode,
    resendCode,
  };
}
