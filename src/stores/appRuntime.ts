import {DomainError, hasErrorCode} from '../../domain/common/errors';
import type {CallFunction} from '../../domain/contract';
import type {AppServices} from '../services/AppServices';
import {createFunctionCaller} from '../services/firebase/callFunction';
import {
  createRecordStorage,
  type RecordStorage,
} from '../services/recordStorage';
import {loadServerClock, type ServerClock} from '../services/serverClock';
import {loadAuthStore, type AuthStore} from './authStore';
import {createConnectionStore, type ConnectionStore} from './connectionStore';

/** The services that the stores need. None of them renders anything. */
export type RuntimeServices = Pick<
  AppServices,
  | 'firebase'
  | 'storage'
  | 'secretStorage'
  | 'connectivityMonitor'
  | 'crashReporter'
  | 'createMediaStore'
  | 'createPushService'
>;

/** The state of one app instance that does not depend on who is signed in. */
export interface AppRuntime {
  services: RuntimeServices;
  storage: RecordStorage;
  authStore: AuthStore;
  connectionStore: ConnectionStore;
  serverClock: ServerClock;
  /** Rejects with `offline` at once while the device is offline. */
  callFunction: CallFunction;
  dispose(): void;
}

export async function loadAppRuntime(
  services: RuntimeServices,
): Promise<AppRuntime> {
  const {firebase, crashReporter} = services;
  const storage = createRecordStorage(services.storage, crashReporter);
  const [authStore, serverClock] = await Promise.all([
    loadAuthStore(firebase.auth, storage, crashReporter),
    loadServerClock(storage, crashReporter),
  ]);
  const connectionStore = createConnectionStore(
    services.connectivityMonitor,
    firebase.reachabilityUrl,
  );
  const sendRequest = createFunctionCaller(
    firebase.functions,
    serverClock.recordServerTime,
  );

  const callFunction: CallFunction = async (name, request) => {
    if (!connectionStore.getState().isOnline) {
      throw new DomainError(
        'offline',
        `${name} was not sent because the device is offline`,
      );
    }
    try {
      return await sendRequest(name, request);
    } catch (error) {
      if (hasErrorCode(error, 'offline')) {
        void connectionStore.probeConnection();
      }
      if (hasErrorCode(error, 'unauthenticated')) {
        // A refresh renews an expired token, or makes Firebase Auth sign out a user whose token is revoked.
        await Promise.allSettled([firebase.auth.currentUser?.getIdToken(true)]);
      }
      throw error;
    }
  };

  return {
    services,
    storage,
    authStore,
    connectionStore,
    serverClock,
    callFunction,
    dispose() {
      authStore.dispose();
      connectionStore.dispose();
    },
  };
}
