import {createStore, type StoreApi} from 'zustand/vanilla';
import {SECOND_MS} from '../../domain/common/time';
import {checkReachability} from '../services/checkReachability';
import type {
  ConnectivityMonitor,
  Unsubscribe,
} from '../services/deviceServices';

const PROBE_TIMEOUT_MS = 5 * SECOND_MS;
const FIRST_REQUEST_TIMEOUT_MS = 2 * SECOND_MS;
const ONLINE_PROBE_INTERVAL_MS = 8 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 0.5 * SECOND_MS;

export interface ConnectionStore extends StoreApi<{isOnline: boolean}> {
  /** Checks the connection now instead of at the next interval. */
  probeConnection(): Promise<void>;
  onReconnect(listener: () => void): Unsubscribe;
  /** Probes run only while the app is in the foreground. */
  setForeground(isForeground: boolean): void;
  dispose(): void;
}

/** The device is online when it has a network and the backend responds through it. */
export function createConnectionStore(
  connectivityMonitor: ConnectivityMonitor,
  reachabilityUrl: string,
): ConnectionStore {
  const store = createStore(() => ({isOnline: true}));
  let isNetworkAvailable = true;
  let isProbingEnabled = true;
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let probeCount = 0;
  let lastAppliedProbeNumber = 0;

  function scheduleProbes() {
    clearInterval(probeTimer);
    if (isNetworkAvailable && isProbingEnabled) {
      const intervalMs = store.getState().isOnline
        ? ONLINE_PROBE_INTERVAL_MS
        : OFFLINE_PROBE_INTERVAL_MS;
      probeTimer = setInterval(probeConnection, intervalMs);
    }
  }

  function setOnline(isOnline: boolean) {
    if (isOnline !== store.getState().isOnline) {
      store.setState({isOnline});
      scheduleProbes();
    }
  }

  /** One lost request is not an outage, so an online device sends a second one. */
  async function isBackendReachable() {
    if (
      store.getState().isOnline &&
      (await checkReachability(reachabilityUrl, FIRST_REQUEST_TIMEOUT_MS))
    ) {
      return true;
    }
    return checkReachability(reachabilityUrl, PROBE_TIMEOUT_MS);
  }

  async function probeConnection() {
    if (!isNetworkAvailable || !isProbingEnabled) {
      return;
    }
    const probeNumber = ++probeCount;
    const isReachable = await isBackendReachable();
    // Probes overlap during an outage, and an earlier one can time out after a later one succeeded.
    if (probeNumber > lastAppliedProbeNumber && isProbingEnabled) {
      lastAppliedProbeNumber = probeNumber;
      setOnline(isReachable && isNetworkAvailable);
    }
  }

  function restartProbes() {
    scheduleProbes();
    void probeConnection();
  }

  scheduleProbes();
  const unsubscribeFromNetwork = connectivityMonitor.subscribe(isAvailable => {
    isNetworkAvailable = isAvailable;
    if (!isAvailable) {
      setOnline(false);
    }
    restartProbes();
  });

  return {
    ...store,
    probeConnection,
    onReconnect: listener =>
      store.subscribe(({isOnline}) => isOnline && listener()),
    setForeground(isForeground) {
      isProbingEnabled = isForeground;
      restartProbes();
    },
    dispose() {
      unsubscribeFromNetwork();
      isProbingEnabled = false;
      clearInterval(probeTimer);
    },
  };
}
