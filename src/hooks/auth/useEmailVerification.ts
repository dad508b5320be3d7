import {useState} from 'react';
import {signInByToken} from '../../services/auth/authRequests';
import {useServices, useSession, useSignedInUser} from '../contexts';
import {useAction} from '../useAction';

/** Proves by a one-time code that the signed-in user reads their address's mail, and renews the sign-in. */
export function useEmailVerification(onVerified: () => void) {
  const {auth} = useServices().firebase;
  const {callFunction} = useSession();
  const {email} = useSignedInUser();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode() {
    await callFunction('sendVerificationCode', {});
    setIsCodeSent(true);
  }

  async function redeemCode(code: string) {
    const {customToken} = await callFunction('redeemVerificationCode', {code});
    await signInByToken(auth, customToken);
    onVerified();
  }

  const [startVerification, isSending] = useAction(sendCode);
  return {
    isCodeSent,
    isSending,
    startVerification,
    codeFormProps: {email, sendCode, redeemCode},
  };
}
