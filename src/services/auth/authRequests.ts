import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
  type Auth,
  type AuthError,
  type User,
} from 'firebase/auth';
import {DomainError, type ErrorDetails} from '../../../domain/common/errors';

const INCORRECT_CREDENTIALS: ErrorDetails = {
  code: 'credentialsIncorrect',
  field: 'password',
};

const ERROR_DETAILS_BY_AUTH_CODE: Record<string, ErrorDetails> = {
  'auth/email-already-in-use': {code: 'emailTaken', field: 'email'},
  'auth/invalid-credential': INCORRECT_CREDENTIALS,
  'auth/network-request-failed': {code: 'offline'},
  'auth/password-does-not-meet-requirements': {code: 'passwordWeak'},
  'auth/requires-recent-login': {code: 'unauthenticated'},
  'auth/too-many-requests': {code: 'rateLimited'},
  'auth/user-disabled': {code: 'accountDisabled'},
  'auth/user-not-found': INCORRECT_CREDENTIALS,
  'auth/user-token-expired': {code: 'unauthenticated'},
  'auth/wrong-password': INCORRECT_CREDENTIALS,
};

/** Converts a Firebase Auth failure to a DomainError. */
async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    const {code: authCode} = error as AuthError;
    const {code, ...context} = ERROR_DETAILS_BY_AUTH_CODE[authCode] ?? {
      code: 'unexpected',
    };
    throw new DomainError(code, `Firebase Auth returned ${authCode}`, context);
  }
}

export async function getCurrentUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new DomainError('unauthenticated', 'auth.currentUser is null');
  }
  return auth.currentUser;
}

export function signInByPassword(auth: Auth, email: string, password: string) {
  return awaitAuthRequest(signInWithEmailAndPassword(auth, email, password));
}

export function signUpByPassword(auth: Auth, email: string, password: string) {
  return awaitAuthRequest(
    createUserWithEmailAndPassword(auth, email, password),
  );
}

export function signInByToken(auth: Auth, customToken: string) {
  return awaitAuthRequest(signInWithCustomToken(auth, customToken));
}

export async function reloadCurrentUser(auth: Auth) {
  return awaitAuthRequest(reload(await getCurrentUser(auth)));
}

export async function reauthenticateByPassword(
  auth: Auth,
  email: string,
  password: string,
) {
  return awaitAuthRequest(
    reauthenticateWithCredential(
      await getCurrentUser(auth),
      EmailAuthProvider.credential(email, password),
    ),
  );
}

/** Firebase accepts it only for a few minutes after a sign-in or a reauthentication. */
export async function savePassword(auth: Auth, newPassword: string) {
  return awaitAuthRequest(
    updatePassword(await getCurrentUser(auth), newPassword),
  );
}
