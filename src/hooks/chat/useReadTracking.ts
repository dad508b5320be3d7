import {useIsFocused} from '@react-navigation/native';
import {useEffect, useLayoutEffect} from 'react';
import {useSession, useTeam} from '../contexts';
import {useIsForeground} from '../notifications/useIsForeground';
import {useTeamPreferences} from '../useTeamPreferences';
import {useUnreadMessages} from './useUnreadMessages';

/** While the thread is on screen, marks its messages as read and shows no alert for them. */
export function useReadTracking(): void {
  const {pushService} = useSession();
  const teamId = useTeam().team.id;
  const {setPreference} = useTeamPreferences();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const newestUnreadAt = useUnreadMessages()[0]?.sentAt;

  // A layout effect runs before the frame is drawn, so the badge does not flash.
  useLayoutEffect(() => {
    if (isVisible && newestUnreadAt) {
      setPreference('lastReadAt', newestUnreadAt);
    }
  }, [isVisible, newestUnreadAt, setPreference]);

  useEffect(
    () =>
      isVisible
        ? pushService.suppressAlerts({teamId, screen: 'chat'})
        : undefined,
    [isVisible, pushService, teamId],
  );
}
