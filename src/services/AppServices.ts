import type {ComponentType} from 'react';
import type {
  ConnectivityMonitor,
  CrashReporter,
  DateTimePickerProps,
  DevicePermissions,
  Display,
  ExternalApps,
  FilePicker,
  Haptics,
  KeyValueStorage,
  PhotoPicker,
  RegionSettings,
  SecretStorage,
} from './deviceServices';
import type {FirebaseClients} from './firebase/firebaseClients';
import type {MediaStore} from './media/MediaStore';
import type {PushService} from './notifications/PushService';
import type {StreamingServices} from './streaming/StreamPublisher';
import type {UserContext} from './UserContext';
import type {VideoWebViewProps} from './video/VideoWebView';

/** Everything that touches the device or the network. An entry point passes it to `<App>`. */
export interface AppServices {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  connectivityMonitor: ConnectivityMonitor;
  crashReporter: CrashReporter;
  devicePermissions: DevicePermissions;
  externalApps: ExternalApps;
  haptics: Haptics;
  display: Display;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  streaming: StreamingServices;
  supportEmail: string;
  getRegionSettings(): RegionSettings;
  createMediaStore(context: UserContext): MediaStore;
  createPushService(context: UserContext): PushService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoWebView: ComponentType<VideoWebViewProps>;
}
