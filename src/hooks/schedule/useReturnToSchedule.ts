import {StackActions, useNavigation} from '@react-navigation/native';

/** Returns a function that closes all stacked screens. It does nothing once the user has left this screen. */
export function useReturnToSchedule(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('TeamTabs', {screen: 'Schedule'}));
    }
  };
}
