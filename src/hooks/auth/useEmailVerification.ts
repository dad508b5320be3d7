import {useNavigation} from '@react-navigation/native';
import {signInByToken} from '../../services/auth/authRequests';
import {useServices, useSession, useSignedInUser} from '../contexts';
import {useAction} from '../useAction';

/** The props of a CodeForm that proves that the user reads their address's mail, and renews the sign-in. */
export function useEmailVerification(onVerified: () => void) {
  const {auth} = useServices().firebase;
  const {callFunction} = useSession();
  const {email} = useSignedInUser();
  return {
    email,
    sendCode: () => callFunction('sendVerificationCode', {}),
    async redeemCode(code: string) {
      const {customToken} = await callFunction('redeemVerificationCode', {
        code,
      });
      await signInByToken(auth, customToken);
      onVerified();
    },
  };
}

/** Sends a code, and then opens the screen that takes it. */
export function useStartEmailVerification() {
  const navigation = useNavigation();
  const {callFunction} = useSession();
  return useAction(async () => {
    await callFunction('sendVerificationCode', {});
    navigation.navigate('VerifyEmail');
  });
}
