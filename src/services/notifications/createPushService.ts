import isEqual from 'fast-deep-equal';
import {createStore} from 'zustand/vanilla';
import type {NotificationTarget} from '../../../domain/notifications/targets';
import {createSerialExecutor} from '../serialExecutor';
import type {DeviceAlert, NotificationCenter} from './NotificationCenter';
import type {
  NotificationPermission,
  PushService,
  PushState,
} from './PushService';
import {replaceTeamReminders} from './replaceTeamReminders';
import {
  subscribeToNotifications,
  type PushContext,
} from './subscribeToNotifications';

/** Android reports "never asked" and "denied" alike, so the app stores which one applies. */
const UNGRANTED_PERMISSION_KEY = 'ungrantedNotificationPermission';

type TargetFilter = (target: NotificationTarget) => boolean;

function selectIds(alerts: DeviceAlert[], isSelected: TargetFilter) {
  return alerts.filter(({target}) => isSelected(target)).map(({id}) => id);
}

export function createPushService(
  context: PushContext,
  center: NotificationCenter,
): PushService {
  const {storage, crashReporter} = context;
  const store = createStore<PushState>(() => ({
    permission: null,
    pressedTarget: null,
  }));
  // Each change reads the system's state and then writes it, so two must not overlap.
  const runInOrder = createSerialExecutor();
  let suppressedTarget: NotificationTarget | null = null;
  let isCleared = false;

  async function canNotify() {
    return !isCleared && (await center.checkPermission());
  }

  async function refreshPermission() {
    const permission = (await center.checkPermission())
      ? 'granted'
      : await storage.readRecord<NotificationPermission>(
          UNGRANTED_PERMISSION_KEY,
        );
    store.setState({permission: permission ?? 'undetermined'});
  }

  async function setUngrantedPermission(permission: NotificationPermission) {
    await storage.writeRecord(UNGRANTED_PERMISSION_KEY, permission);
    await refreshPermission();
  }

  async function removeDisplayedAlerts(isSelected: TargetFilter) {
    await center.removeDisplayedAlerts(
      selectIds(await center.listDisplayedAlerts(), isSelected),
    );
  }

  function clearNotifications(isSelected: TargetFilter) {
    return runInOrder(async () => {
      await center.cancelReminders(
        selectIds(await center.listReminders(), isSelected),
      );
      await removeDisplayedAlerts(isSelected);
    });
  }

  return {
    ...store,
    refreshPermission,
    async register() {
      await center.requestPermission();
      await setUngrantedPermission('denied');
    },
    postponeRegistration: () => setUngrantedPermission('postponed'),
    onMessage: listener => subscribeToNotifications(context, listener),
    trackPresses: () =>
      center.onPress(({target}) => store.setState({pressedTarget: target})),
    clearPressedTarget: () => store.setState({pressedTarget: null}),
    displayAlert: alert =>
      runInOrder(async () => {
        if ((await canNotify()) && !isEqual(alert.target, suppressedTarget)) {
          await center.displayAlert(alert);
        }
      }),
    removeAlert: alertId =>
      runInOrder(() => center.removeDisplayedAlerts([alertId])),
    suppressAlerts(target) {
      suppressedTarget = target;
      runInOrder(() =>
        removeDisplayedAlerts(alertTarget => isEqual(alertTarget, target)),
      ).catch(crashReporter.recordError);
      return () => {
        suppressedTarget = null;
      };
    },
    replaceReminders: (teamId, reminders) =>
      runInOrder(async () =>
        replaceTeamReminders(
          center,
          teamId,
          (await canNotify()) ? reminders : [],
        ),
      ),
    clearTeam: teamId => clearNotifications(target => target.teamId === teamId),
    clearAll() {
      isCleared = true;
      return clearNotifications(() => true);
    },
  };
}
