import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorClients} from '../../dev/emulatorClients';
import {
  createFakeConnectivityMonitor,
  createMemorySecretStorage,
  createMemoryStorage,
} from '../../dev/fakes/deviceFakes';
import {startNetworkProxy} from '../../dev/networkProxy';
import type {FirebaseClients} from '../../src/services/firebase/firebaseClients';

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

/** The parts of a device that outlive an app process: its storage, its keychain and its network. */
export async function createTestDevice(roundTripMs = 0) {
  const proxy = await startNetworkProxy(roundTripMs);
  const connectivityMonitor = createFakeConnectivityMonitor();
  // The SDK keys its in-memory persistence by app name, so the sign-in survives a restart under this name.
  const clientOptions = {
    appName: randomUUID(),
    persistence: inMemoryPersistence,
    ports: proxy.ports,
  };
  let firebase: FirebaseClients | undefined;

  async function stopFirebase() {
    if (firebase) {
      await deleteApp(firebase.auth.app);
      firebase = undefined;
    }
  }

  return {
    proxy,
    connectivityMonitor,
    storage: createMemoryStorage(),
    secretStorage: createMemorySecretStorage(),
    /** Creates the Firebase clients of a new app process, and ends those of the previous one. */
    async startFirebase() {
      await stopFirebase();
      firebase = createEmulatorClients(clientOptions);
      return firebase;
    },
    setAirplaneMode(isEnabled: boolean) {
      proxy.setMode(isEnabled ? 'disconnected' : 'connected');
      connectivityMonitor.setNetworkAvailable(!isEnabled);
    },
    async close() {
      await stopFirebase();
      await proxy.close();
    },
  };
}
