import type {
  DeviceAlert,
  NotificationCenter,
  Reminder,
} from '../../src/services/notifications/NotificationCenter';

export interface FakeNotificationOptions {
  isPermitted?: boolean;
  /** The user's answer to the system prompt. */
  isRequestGranted?: boolean;
  onDisplay?(alert: DeviceAlert): void;
}

export interface FakeNotificationCenter extends NotificationCenter {
  pressAlert(alert: DeviceAlert): void;
}

/** Keeps alerts and reminders in memory. A reminder never fires. */
export function createFakeNotificationCenter({
  isPermitted: isInitiallyPermitted = true,
  isRequestGranted = true,
  onDisplay,
}: FakeNotificationOptions = {}): FakeNotificationCenter {
  const alertById = new Map<string, DeviceAlert>();
  const reminderById = new Map<string, Reminder>();
  const pressListeners = new Set<(alert: DeviceAlert) => void>();
  let isPermitted = isInitiallyPermitted;

  return {
    checkPermission: async () => isPermitted,
    async requestPermission() {
      isPermitted = isRequestGranted;
    },
    async displayAlert(alert) {
      alertById.set(alert.id, alert);
      onDisplay?.(alert);
    },
    listDisplayedAlerts: async () => [...alertById.values()],
    removeDisplayedAlerts: async ids => ids.forEach(id => alertById.delete(id)),
    async scheduleReminder(reminder) {
      reminderById.set(reminder.id, reminder);
    },
    listReminders: async () => [...reminderById.values()],
    cancelReminders: async ids => ids.forEach(id => reminderById.delete(id)),
    onPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressAlert(alert) {
      alertById.delete(alert.id);
      pressListeners.forEach(listener => listener(alert));
    },
  };
}
