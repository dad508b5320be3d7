import type {StoreApi} from 'zustand/vanilla';
import type {UserNotification} from '../../../domain/notifications/models';
import type {NotificationTarget} from '../../../domain/notifications/targets';
import type {Unsubscribe} from '../deviceServices';
import type {DeviceAlert, Reminder} from './NotificationCenter';

/** `postponed` means that the user declined the app's own offer, so the system has not asked yet. */
export type NotificationPermission =
  'undetermined' | 'postponed' | 'denied' | 'granted';

export interface PushState {
  /** `null` until the first `refreshPermission` has finished. */
  permission: NotificationPermission | null;
  /** The target of a pressed notification, until its screen is opened. */
  pressedTarget: NotificationTarget | null;
}

/** One user's notifications on this device. Without permission, nothing is displayed or scheduled. */
export interface PushService extends StoreApi<PushState> {
  /** Asks the system for permission to notify. */
  register(): Promise<void>;
  postponeRegistration(): Promise<void>;
  refreshPermission(): Promise<void>;
  /** Reports each of the user's notifications once per device, oldest first. */
  onMessage(listener: (notification: UserNotification) => void): Unsubscribe;
  /** Sets `pressedTarget` on each press. */
  trackPresses(): Unsubscribe;
  clearPressedTarget(): void;
  displayAlert(alert: DeviceAlert): Promise<void>;
  removeAlert(alertId: string): Promise<void>;
  /** Removes the alerts that open `target`, and displays no more until the returned function is called. */
  suppressAlerts(target: NotificationTarget): Unsubscribe;
  replaceReminders(teamId: string, reminders: Reminder[]): Promise<void>;
  /** Cancels the reminders and removes the displayed notifications of one team. */
  clearTeam(teamId: string): Promise<void>;
  /** Cancels all reminders and removes all displayed notifications. The service adds none afterwards. */
  clearAll(): Promise<void>;
}
