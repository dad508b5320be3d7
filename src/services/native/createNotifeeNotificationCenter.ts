import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {CrashReporter} from '../deviceServices';
import type {
  DeviceAlert,
  NotificationCenter,
  Reminder,
} from '../notifications/NotificationCenter';

const pressListeners = new Set<(alert: DeviceAlert) => void>();

/** On Android, notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

/** Creates the alert's Android channel, and returns the alert in notifee's form. */
async function prepareNotification(alert: DeviceAlert): Promise<Notification> {
  await notifee.createChannel({
    id: alert.kind,
    name: alert.kindLabel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = escapeText(alert.body);
  return {
    id: alert.id,
    title: escapeText(alert.title),
    body,
    data: {alertJson: JSON.stringify(alert)},
    android: {
      channelId: alert.kind,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      showTimestamp: true,
      style: {type: AndroidStyle.BIGTEXT, text: body},
    },
    ios: {sound: 'default', threadId: alert.target.teamId},
  };
}

function parseAlerts<ParsedAlert extends DeviceAlert>(
  entries: ({notification?: Notification} | null)[],
): ParsedAlert[] {
  return entries.flatMap(entry => {
    const alertJson = entry?.notification?.data?.alertJson;
    return typeof alertJson === 'string' ? JSON.parse(alertJson) : [];
  });
}

function reportPress(entry: {notification?: Notification} | null) {
  const [alert] = parseAlerts([entry]);
  if (alert) {
    pressListeners.forEach(listener => listener(alert));
  }
}

async function handleEvent({type, detail}: Event) {
  if (type === EventType.PRESS) {
    reportPress(detail);
  }
}

/** Call it from the entry point: for a reminder, Android starts the app without mounting a component. */
export function registerBackgroundEventHandler(): void {
  notifee.onBackgroundEvent(handleEvent);
}

export function createNotifeeNotificationCenter(
  crashReporter: CrashReporter,
): NotificationCenter {
  return {
    async checkPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async requestPermission() {
      await notifee.requestPermission();
    },
    async displayAlert(alert) {
      await notifee.displayNotification(await prepareNotification(alert));
    },
    listDisplayedAlerts: async () =>
      parseAlerts(await notifee.getDisplayedNotifications()),
    async removeDisplayedAlerts(ids) {
      await Promise.all(ids.map(id => notifee.cancelDisplayedNotification(id)));
    },
    async scheduleReminder(reminder) {
      await notifee.createTriggerNotification(
        await prepareNotification(reminder),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.triggerAt,
          // This alarm type fires in Doze mode and needs no exact-alarm permission.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      );
    },
    listReminders: async () =>
      parseAlerts<Reminder>(await notifee.getTriggerNotifications()),
    async cancelReminders(ids) {
      await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
    },
    onPress(listener) {
      pressListeners.add(listener);
      const unsubscribe = notifee.onForegroundEvent(handleEvent);
      notifee
        .getInitialNotification()
        .then(reportPress)
        .catch(crashReporter.recordError);
      return () => {
        pressListeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
