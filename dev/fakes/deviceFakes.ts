import {createStore} from 'zustand/vanilla';
import type {
  CapturePermission,
  ConnectivityMonitor,
  DevicePermissions,
  Display,
  Haptics,
  KeyValueStorage,
  SecretStorage,
} from '../../src/services/deviceServices';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

export function createMemorySecretStorage(): SecretStorage {
  const secretsByUserId = new Map<string, Map<string, string>>();
  return {
    getSecret: async (userId, key) =>
      secretsByUserId.get(userId)?.get(key) ?? null,
    async setSecret(userId, key, secret) {
      secretsByUserId.set(
        userId,
        new Map(secretsByUserId.get(userId)).set(key, secret),
      );
    },
    async removeSecret(userId, key) {
      secretsByUserId.get(userId)?.delete(key);
    },
    async clearSecrets(userId, keyPrefix = '') {
      const secrets = [...(secretsByUserId.get(userId) ?? [])];
      secretsByUserId.set(
        userId,
        new Map(secrets.filter(([key]) => !key.startsWith(keyPrefix))),
      );
    },
  };
}

export interface FakeConnectivityMonitor extends ConnectivityMonitor {
  setNetworkAvailable(isNetworkAvailable: boolean): void;
}

export function createFakeConnectivityMonitor(): FakeConnectivityMonitor {
  const store = createStore<boolean>(() => true);
  return {
    setNetworkAvailable: isNetworkAvailable =>
      store.setState(isNetworkAvailable),
    subscribe(onChange) {
      onChange(store.getState());
      return store.subscribe(isNetworkAvailable =>
        onChange(isNetworkAvailable),
      );
    },
  };
}

/** Opening the settings grants the denied permissions, as a user would do there. */
export function createFakeDevicePermissions(
  initiallyDenied: CapturePermission[] = [],
): DevicePermissions {
  let deniedPermissions = initiallyDenied;
  return {
    requestCapturePermissions: async () => deniedPermissions,
    checkCapturePermissions: async () => deniedPermissions,
    async openSettings() {
      deniedPermissions = [];
    },
  };
}

export const noOpHaptics: Haptics = {playEffect() {}};

export const noOpDisplay: Display = {
  hideSplashScreen() {},
  keepAwake: () => () => {},
  focusScreenReader() {},
  queueAnnouncement() {},
};
