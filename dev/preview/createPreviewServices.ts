import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import type {AppServices} from '../../src/services/AppServices';
import type {
  ConnectivityMonitor,
  ExternalApps,
  RegionSettings,
} from '../../src/services/deviceServices';
import {createEmulatorClients} from '../emulatorClients';
import {createDevServices} from '../fakes/createDevServices';
import {createFakePushService} from '../fakes/createFakePushService';
import {
  createFakeDevicePermissions,
  createMemorySecretStorage,
  noOpDisplay,
  noOpHaptics,
} from '../fakes/deviceFakes';
import {browserFilePicker, browserPhotoPicker} from './browserPickers';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserVideoWebView} from './BrowserVideoWebView';
import {captureBrowserView} from './captureBrowserView';

const browserConnectivityMonitor: ConnectivityMonitor = {
  subscribe(onChange) {
    const controller = new AbortController();
    const reportState = () => onChange(navigator.onLine);
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {
      signal: controller.signal,
    });
    reportState();
    return () => controller.abort();
  },
};

const browserExternalApps: ExternalApps = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  shareText: text => navigator.clipboard.writeText(text),
  copyText: text => navigator.clipboard.writeText(text),
};

function getBrowserRegionSettings(): RegionSettings {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {locale, timeZone, is24HourClock: !hour12};
}

/** `?denyCapture` refuses camera and microphone access, and `?denyNotifications` refuses notifications. */
export function createPreviewServices(): AppServices {
  const parameters = new URLSearchParams(window.location.search);
  const isCaptureDenied = parameters.has('denyCapture');
  const canNotify = !parameters.has('denyNotifications');
  return {
    ...createDevServices(captureBrowserView),
    firebase: createEmulatorClients({persistence: browserLocalPersistence}),
    storage: createAsyncStorage('fieldlight'),
    secretStorage: createMemorySecretStorage(),
    connectivityMonitor: browserConnectivityMonitor,
    devicePermissions: createFakeDevicePermissions(
      isCaptureDenied ? ['camera', 'microphone'] : [],
    ),
    createPushService: context =>
      createFakePushService(context, {
        isPermitted: canNotify,
        isRequestGranted: canNotify,
      }),
    externalApps: browserExternalApps,
    haptics: noOpHaptics,
    display: noOpDisplay,
    photoPicker: browserPhotoPicker,
    filePicker: browserFilePicker,
    getRegionSettings: getBrowserRegionSettings,
    DateTimePicker: BrowserDateTimePicker,
    VideoWebView: BrowserVideoWebView,
  };
}
