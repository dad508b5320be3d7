import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getNotificationTarget} from '../../../domain/notifications/targets';
import {formatNotificationBody} from '../../i18n/notificationText';
import {useSession} from '../contexts';
import {useDateFormatter} from '../useDateFormatter';

/** Displays the notifications that the server writes for the user, in all of their teams. */
export function useServerAlerts(): void {
  const {t} = useTranslation();
  const dateFormatter = useDateFormatter();
  const {pushService, scoreVisibilityStore, crashReporter} = useSession();

  useEffect(
    () =>
      pushService.onMessage(notification => {
        const {id, teamName, content} = notification;
        const {hiddenEventId} = scoreVisibilityStore.getState();
        if (
          content.kind === 'finalScore' &&
          content.event.id === hiddenEventId
        ) {
          return;
        }
        pushService
          .displayAlert({
            id,
            kind: content.kind,
            kindLabel: t(`notifications.kinds.${content.kind}`),
            title: teamName,
            body: formatNotificationBody(t, dateFormatter, notification),
            target: getNotificationTarget(notification),
          })
          .catch(crashReporter.recordError);
      }),
    [pushService, scoreVisibilityStore, crashReporter, t, dateFormatter],
  );
}
