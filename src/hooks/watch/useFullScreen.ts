import {useNavigation, usePreventRemove} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';

function getScreenOptions(isFullScreen: boolean): NativeStackNavigationOptions {
  return {
    orientation: isFullScreen ? 'landscape' : 'default',
    autoHideHomeIndicator: isFullScreen,
    navigationBarHidden: isFullScreen,
  };
}

/** Full screen turns the device to landscape, and going back leaves full screen before it leaves the screen. */
export function useFullScreen() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));
  useEffect(() => {
    if (!isFullScreen) {
      return;
    }
    navigation.setOptions(getScreenOptions(true));
    return () => navigation.setOptions(getScreenOptions(false));
  }, [navigation, isFullScreen]);
  return [isFullScreen, setIsFullScreen] as const;
}
