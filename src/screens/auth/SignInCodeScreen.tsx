import {CodeForm} from '../../components/auth/CodeForm';
import {useRuntime, useServices} from '../../hooks/contexts';
import type {ScreenProps} from '../../navigation/routeTypes';
import {signInByToken} from '../../services/auth/authRequests';

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {email, isPasswordForgotten} = route.params;
  const {auth} = useServices().firebase;
  const {authStore, callFunction} = useRuntime();

  async function redeemCode(code: string) {
    const {customToken, isPasswordRemoved} = await callFunction(
      'redeemSignInCode',
      {email, code},
    );
    await signInByToken(auth, customToken);
    if (isPasswordForgotten || isPasswordRemoved) {
      authStore.setState({
        passwordPromptReason: isPasswordForgotten ? 'forgotten' : 'removed',
      });
    }
  }

  return (
    <CodeForm
      email={email}
      sendCode={() => callFunction('sendSignInCode', {email})}
      redeemCode={redeemCode}
    />
  );
}
