import {useEffect, useState} from 'react';
import {useRuntime, useSession} from '../../hooks/contexts';
import {useIsForeground} from '../../hooks/notifications/useIsForeground';
import {useNotificationPermission} from '../../hooks/notifications/useNotificationPermission';
import {usePressedTarget} from '../../hooks/notifications/usePressedTarget';
import {useServerAlerts} from '../../hooks/notifications/useServerAlerts';
import {useOwnMemberships} from '../../hooks/teams/useOwnMemberships';
import {TeamNotificationSync} from './TeamNotificationSync';

/** Delivers notifications and schedules reminders for all of the user's teams. */
export function NotificationSync() {
  const {pushService, teamSelectionStore, crashReporter} = useSession();
  const {documents: memberships} = useOwnMemberships();
  const permission = useNotificationPermission();
  const isForeground = useIsForeground();
  const pressedTarget = usePressedTarget();
  const [sessionStartedAt] = useState(useRuntime().serverClock.getTime);
  useServerAlerts();

  useEffect(() => pushService.trackPresses(), [pushService]);

  // The user can change the permission in the system settings while the app is in the background.
  useEffect(() => {
    pushService.refreshPermission().catch(crashReporter.recordError);
  }, [isForeground, pushService, crashReporter]);

  // NotificationRouter is mounted only while a team is open.
  useEffect(() => {
    if (
      pressedTarget &&
      teamSelectionStore.getState().selectedTeamId === null
    ) {
      teamSelectionStore.selectTeam(pressedTarget.teamId);
    }
  }, [pressedTarget, teamSelectionStore]);

  if (permission !== 'granted') {
    return null;
  }
  return memberships.map(membership => (
    <TeamNotificationSync
      key={membership.teamId}
      membership={membership}
      sessionStartedAt={sessionStartedAt}
    />
  ));
}
