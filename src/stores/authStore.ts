import isEqual from 'fast-deep-equal';
import {onIdTokenChanged, type Auth, type User} from 'firebase/auth';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {CrashReporter} from '../services/deviceServices';
import type {RecordStorage} from '../services/recordStorage';

const USER_KEY = 'signedInUser';

export interface SignedInUser {
  id: string;
  email: string;
  displayName: string | null;
  isEmailVerified: boolean;
}

export interface AuthStore extends StoreApi<{user: SignedInUser | null}> {
  /** Reads `auth.currentUser` again. Firebase emits no event for a profile update. */
  refreshUser(): void;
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
  const storedUser = await storage.readRecord<SignedInUser>(USER_KEY);
  const store = createStore(() => ({user: storedUser}));

  function refreshUser() {
    const user = auth.currentUser && convertUser(auth.currentUser);
    if (!isEqual(user, store.getState().user)) {
      store.setState({user});
      storage.writeRecord(USER_KEY, user).catch(crashReporter.recordError);
    }
  }

  return {...store, refreshUser, dispose: onIdTokenChanged(auth, refreshUser)};
}
