import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a stable function that opens the video player, or changes what the open one plays. */
export function usePlayMediaItems() {
  const navigation = useNavigation();
  return useCallback(
    (...mediaItemIds: string[]) =>
      navigation.navigate('VideoPlayer', {mediaItemIds}),
    [navigation],
  );
}
