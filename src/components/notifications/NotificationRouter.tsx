import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect} from 'react';
import type {NotificationTarget} from '../../../domain/notifications/targets';
import type {Team} from '../../../domain/teams/models';
import {useSession, useTeam} from '../../hooks/contexts';
import {usePressedTarget} from '../../hooks/notifications/usePressedTarget';
import type {StackRoutes, TabRoutes} from '../../navigation/routeTypes';

function createScreenAction<Name extends keyof StackRoutes>(
  routeName: Name,
  params: StackRoutes[Name],
) {
  return CommonActions.navigate(routeName, params);
}

function createTabAction(screen: keyof TabRoutes) {
  return StackActions.popTo('TeamTabs', {screen});
}

function createTargetAction(
  target: NotificationTarget,
  {features}: Team,
): NavigationAction {
  switch (target.screen) {
    case 'schedule':
      return createTabAction('Schedule');
    case 'chat':
      return createTabAction(features.chat ? 'Chat' : 'Schedule');
    case 'members':
      return createScreenAction('SettingsSection', {section: 'members'});
    case 'event':
      return createScreenAction('EventDetail', {eventId: target.eventId});
    case 'broadcast':
      return createScreenAction('VideoPlayer', {
        broadcastId: target.broadcastId,
      });
    case 'replay':
      return createScreenAction('VideoPlayer', {
        mediaItemIds: [target.mediaItemId],
      });
  }
}

/** Opens the screen of a notification that the user pressed. */
export function NotificationRouter() {
  const navigation = useNavigation();
  const {pushService, teamSelectionStore} = useSession();
  const {team} = useTeam();
  const target = usePressedTarget();

  useEffect(() => {
    if (!target) {
      return;
    }
    if (target.teamId === team.id) {
      pushService.clearPressedTarget();
      navigation.dispatch(createTargetAction(target, team));
      return;
    }
    // A team switch unmounts every screen. Closing them first lets an unsaved form or a stream refuse.
    navigation.dispatch(StackActions.popTo('TeamTabs'));
    if (navigation.getState()?.index) {
      pushService.clearPressedTarget();
    } else {
      teamSelectionStore.selectTeam(target.teamId);
    }
  }, [target, team, navigation, pushService, teamSelectionStore]);

  return null;
}
