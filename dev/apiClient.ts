import {randomUUID} from 'node:crypto';
import {
  createUserWithEmailAndPassword,
  inMemoryPersistence,
  updateProfile,
} from 'firebase/auth';
import type {CallFunction} from '../domain/contract';
import {createFunctionCaller} from '../src/services/firebase/callFunction';
import type {FirebaseClients} from '../src/services/firebase/firebaseClients';
import {getServerUrl, PROJECT_ID} from './config';
import {createEmulatorClients} from './emulatorClients';
import {TEST_PASSWORD} from './testLogins';

/** Firebase clients without an app around them, for the seed and the tests. */
export interface ApiClient extends FirebaseClients {
  callFunction: CallFunction;
}

export interface ApiUser extends ApiClient {
  id: string;
  email: string;
  displayName: string;
  isEmailVerified: boolean;
}

export function createApiClient(): ApiClient {
  const clients = createEmulatorClients({
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return {...clients, callFunction: createFunctionCaller(clients.functions)};
}

/** Changes an account through the Auth emulator's admin API. */
export async function updateAccount(
  userId: string,
  fields: {emailVerified?: boolean; validSince?: string},
): Promise<void> {
  const url = `${getServerUrl('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      Authorization: 'Bearer owner',
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({localId: userId, ...fields}),
  });
  if (!response.ok) {
    throw new Error(
      `accounts:update for userId ${userId} returned status ${response.status}`,
    );
  }
}

/** Registers an account with the test password in the Auth emulator, and signs it in. */
export async function createApiUser({
  email = `${randomUUID().slice(0, 13)}@fieldlight.test`,
  displayName = 'Jordan Lee',
  isEmailVerified = true,
}: Partial<
  Pick<ApiUser, 'email' | 'displayName' | 'isEmailVerified'>
> = {}): Promise<ApiUser> {
  const client = createApiClient();
  const {user} = await createUserWithEmailAndPassword(
    client.auth,
    email,
    TEST_PASSWORD,
  );
  await updateProfile(user, {displayName});
  if (isEmailVerified) {
    await updateAccount(user.uid, {emailVerified: true});
  }
  await user.getIdToken(true);
  return {...client, id: user.uid, email, displayName, isEmailVerified};
}
