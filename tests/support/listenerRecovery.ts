import {disableNetwork, enableNetwork} from 'firebase/firestore';
import type {FirebaseClients} from '../../src/services/firebase/firebaseClients';

/** Longer than most tests, and less than a third of `asyncUtilTimeout`. */
const RECONNECT_INTERVAL_MS = 6000;

function reconnectFirestore({openFirestore}: FirebaseClients) {
  const firestore = openFirestore();
  // The SDK runs the two calls in order. An await between them would let a sign-out terminate `firestore`.
  void disableNetwork(firestore);
  void enableNetwork(firestore);
}

/**
 * Reopens each client's Firestore streams at an interval during every test, which recovers from two
 * faults of the emulator. Both occur when a listener is added while a commit is in progress:
 * - The listener never receives that commit.
 * - The stream carries a corrupt gRPC frame, after which the SDK backs off for about a minute
 *   (https://github.com/firebase/firebase-tools/issues/8654).
 *
 * A document listener that misses the document's creation does not recover, so a test waits for such a
 * listener's first result before it creates the document.
 */
export function setUpListenerRecovery(
  listClients: () => FirebaseClients[],
): void {
  let timer: ReturnType<typeof setInterval>;
  beforeEach(() => {
    timer = setInterval(
      () => listClients().forEach(reconnectFirestore),
      RECONNECT_INTERVAL_MS,
    );
  });
  afterEach(() => clearInterval(timer));
}
