import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeDateTimePicker} from './components/ui/NativeDateTimePicker';
import type {AppServices} from './services/AppServices';
import {keychainSecretStorage} from './services/native/keychainSecretStorage';
import {nativeDevicePermissions} from './services/native/nativeDevicePermissions';
import {nativeFilePicker} from './services/native/nativeFilePicker';
import {nativePhotoPicker} from './services/native/nativePhotoPicker';
import {NativeVideoWebView} from './services/native/NativeVideoWebView';
import {
  createNetInfoConnectivityMonitor,
  getNativeRegionSettings,
  nativeDisplay,
  nativeExternalApps,
  nativeHaptics,
} from './services/native/systemServices';

/** The services that need only the device, and no release configuration. */
export function createDeviceServices() {
  return {
    storage: createAsyncStorage('fieldlight'),
    secretStorage: keychainSecretStorage,
    connectivityMonitor: createNetInfoConnectivityMonitor(),
    devicePermissions: nativeDevicePermissions,
    externalApps: nativeExternalApps,
    haptics: nativeHaptics,
    display: nativeDisplay,
    photoPicker: nativePhotoPicker,
    filePicker: nativeFilePicker,
    getRegionSettings: getNativeRegionSettings,
    DateTimePicker: NativeDateTimePicker,
    VideoWebView: NativeVideoWebView,
  } satisfies Partial<AppServices>;
}
