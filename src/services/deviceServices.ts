import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {HostInstance} from 'react-native';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getMany' | 'removeMany' | 'getAllKeys'
>;

/** The device's keychain. */
export interface SecretStorage {
  getSecret(userId: string, key: string): Promise<string | null>;
  setSecret(userId: string, key: string, secret: string): Promise<void>;
  removeSecret(userId: string, key: string): Promise<void>;
  /** Removes the user's secrets whose key starts with `keyPrefix`, which by default is all of them. */
  clearSecrets(userId: string, keyPrefix?: string): Promise<void>;
}

export interface ConnectivityMonitor {
  /** Reports the current state, then each change. */
  subscribe(onChange: (isNetworkAvailable: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

export type CapturePermission = 'camera' | 'microphone';

export interface DevicePermissions {
  /** Shows the system prompt where it is still possible. Resolves with the permissions that are denied. */
  requestCapturePermissions(): Promise<CapturePermission[]>;
  /** Resolves with the permissions that are denied, without a prompt. */
  checkCapturePermissions(): Promise<CapturePermission[]>;
  openSettings(): Promise<void>;
}

export interface RegionSettings {
  /** A BCP 47 language tag. */
  locale: string;
  timeZone: string;
  is24HourClock: boolean;
}

/** Hands content to other apps. */
export interface ExternalApps {
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface Display {
  hideSplashScreen(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  focusScreenReader(view: HostInstance): void;
  /** Has a screen reader speak `text` after its current speech, such as a pressed button's label. */
  queueAnnouncement(text: string): void;
}

export interface PhotoPicker {
  /** Resolves with a base64 image that fits in `maxDimension` pixels, or `null` if the user cancels. */
  pickPhoto(
    source: 'camera' | 'library',
    maxDimension: number,
  ): Promise<string | null>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves with `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

/** The platform's date or time picker. It is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A wall-clock value without a zone: `yyyy-MM-dd` for a date and `HH:mm` for a time. */
  value: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}
