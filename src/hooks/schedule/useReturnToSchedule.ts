import {StackActions, useNavigation} from '@react-navigation/native';
import type {TabRoutes} from '../../navigation/routeTypes';

/** Returns a function that closes all stacked screens. It does nothing once the user has left this screen. */
export function useReturnToSchedule() {
  const navigation = useNavigation();
  return (params?: TabRoutes['Schedule']) => {
    if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.popTo('TeamTabs', {screen: 'Schedule', params}),
      );
    }
  };
}
