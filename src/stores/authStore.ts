import isEqual from 'fast-deep-equal';
import {onIdTokenChanged, type Auth, type User} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CrashReporter} from '../services/deviceServices';
import type {RecordStorage} from '../services/recordStorage';

const USER_KEY = 'signedInUser';
const INTRODUCTION_KEY = 'isIntroductionComplete';

export interface SignedInUser {
  id: string;
  email: string;
  displayName: string | null;
  isEmailVerified: boolean;
}

export type PasswordPromptReason = 'forgotten' | 'removed';

interface AuthState {
  user: SignedInUser | null;
  isIntroductionComplete: boolean;
  /** True from the introduction until someone signs in or the app restarts. */
  isFirstRun: boolean;
  /** Why the user is offered a new password after signing in by code. */
  passwordPromptReason: PasswordPromptReason | null;
  isDeletingAccount: boolean;
}

export interface AuthStore extends StoreApi<AuthState> {
  completeIntroduction(): void;
  dispose(): void;
}

function convertUser({
  uid,
  email,
  displayName,
  emailVerified,
}: User): SignedInUser {
  return {
    id: uid,
    email: email ?? '',
    displayName,
    isEmailVerified: emailVerified,
  };
}

/**
 * Starts from the app's own record of the signed-in user, because Firebase Auth makes a network request
 * before it reports its stored user.
 */
export async function loadAuthStore(
  auth: Auth,
  storage: RecordStorage,
  crashReporter: CrashReporter,
): Promise<AuthStore> {
  const [storedUser, isIntroductionComplete] = await Promise.all([
    storage.readRecord<SignedInUser>(USER_KEY),
    storage.readRecord<boolean>(INTRODUCTION_KEY),
  ]);
  const store = createStore<AuthState>(() => ({
    user: storedUser,
    isIntroductionComplete: isIntroductionComplete ?? false,
    isFirstRun: !isIntroductionComplete,
    passwordPromptReason: null,
    isDeletingAccount: false,
  }));

  function completeIntroduction() {
    store.setState({isIntroductionComplete: true});
    storage
      .writeRecord(INTRODUCTION_KEY, true)
      .catch(crashReporter.recordError);
  }

  function applyFirebaseUser(firebaseUser: User | null) {
    const user = firebaseUser && convertUser(firebaseUser);
    if (isEqual(user, store.getState().user)) {
      return;
    }
    store.setState(
      user ? {user, isFirstRun: false} : {user, passwordPromptReason: null},
    );
    storage.writeRecord(USER_KEY, user).catch(crashReporter.recordError);
    // A device that has had a user needs no introduction.
    completeIntroduction();
  }

  return {
    ...store,
    completeIntroduction,
    dispose: onIdTokenChanged(auth, applyFirebaseUser),
  };
}
