import type {EpochMs} from '../../../domain/common/time';
import type {NotificationKind} from '../../../domain/notifications/models';
import type {NotificationTarget} from '../../../domain/notifications/targets';
import type {Unsubscribe} from '../deviceServices';

/** A notification as the device shows it. A second one with the same `id` replaces the first. */
export interface DeviceAlert {
  id: string;
  kind: NotificationKind;
  /** The name of `kind` in the system's notification settings. */
  kindLabel: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** An alert that the system shows at `triggerAt`, also while the app is closed. */
export interface Reminder extends DeviceAlert {
  triggerAt: EpochMs;
}

/** The operating system's local notifications. */
export interface NotificationCenter {
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt where it is still possible. */
  requestPermission(): Promise<void>;
  displayAlert(alert: DeviceAlert): Promise<void>;
  listDisplayedAlerts(): Promise<DeviceAlert[]>;
  removeDisplayedAlerts(ids: string[]): Promise<void>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  listReminders(): Promise<Reminder[]>;
  cancelReminders(ids: string[]): Promise<void>;
  /** Reports each press, including the one that started the app. */
  onPress(listener: (alert: DeviceAlert) => void): Unsubscribe;
}
