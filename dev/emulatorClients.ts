import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/services/firebase/firebaseClients';
import {HOST, PORTS, PROJECT_ID} from './config';

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
};

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', number>;

interface EmulatorClientOptions {
  persistence: Persistence;
  /** Distinguishes several app instances in one process. */
  appName?: string;
  /** The ports of a proxy in front of the emulators. */
  ports?: EmulatorPorts;
}

export function createEmulatorClients({
  persistence,
  appName,
  ports = PORTS,
}: EmulatorClientOptions): FirebaseClients {
  const clients = createFirebaseClients(
    EMULATOR_FIREBASE_OPTIONS,
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(clients.functions, HOST, ports.functions);
  return {
    ...clients,
    reachabilityUrl: `http://${HOST}:${ports.auth}/`,
    openFirestore() {
      const firestore = clients.openFirestore();
      connectFirestoreEmulator(firestore, HOST, ports.firestore);
      return firestore;
    },
  };
}
