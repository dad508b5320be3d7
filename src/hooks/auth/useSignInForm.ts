import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import * as z from 'zod';
import {
  existingPasswordSchema,
  newPasswordSchema,
} from '../../../domain/accounts/credentials';
import {emailSchema} from '../../../domain/common/fields';
import {
  signInByPassword,
  signUpByPassword,
} from '../../services/auth/authRequests';
import {useRuntime, useServices} from '../contexts';
import {useAction} from '../useAction';
import {useValidatedForm} from '../useValidatedForm';

export const SIGN_IN_MODES = ['signIn', 'signUp'] as const;
type SignInMode = (typeof SIGN_IN_MODES)[number];

const MODE_DEFINITIONS = {
  signIn: {
    schema: z.object({email: emailSchema, password: existingPasswordSchema}),
    sendCredentials: signInByPassword,
  },
  signUp: {
    schema: z.object({email: emailSchema, password: newPasswordSchema}),
    sendCredentials: signUpByPassword,
  },
};

export function useSignInForm() {
  const navigation = useNavigation();
  const {auth} = useServices().firebase;
  const {authStore, callFunction} = useRuntime();
  const [mode, setMode] = useState<SignInMode>(
    authStore.getState().isFirstRun ? 'signUp' : 'signIn',
  );
  const {schema, sendCredentials} = MODE_DEFINITIONS[mode];
  const {form, ...formState} = useValidatedForm({
    schema,
    defaultValues: {email: '', password: ''},
    onSubmit: ({email, password}) => sendCredentials(auth, email, password),
  });

  const [sendCode, isSendingCode] = useAction(async () => {
    form.clearErrors();
    if (await form.trigger('email', {shouldFocus: true})) {
      const email = emailSchema.parse(form.getValues('email'));
      await callFunction('sendSignInCode', {email});
      navigation.navigate('SignInCode', {email, isPasswordForgotten: false});
    }
  });

  function changeMode(nextMode: SignInMode) {
    form.reset(form.getValues());
    setMode(nextMode);
  }

  return {...formState, form, mode, changeMode, sendCode, isSendingCode};
}
