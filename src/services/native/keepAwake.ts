import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {Unsubscribe} from '../deviceServices';

// The library has one flag, and several screens in a stack can request it at the same time.
let requestCount = 0;

export function keepAwake(): Unsubscribe {
  requestCount += 1;
  activateKeepAwake();
  return () => {
    requestCount -= 1;
    if (requestCount === 0) {
      deactivateKeepAwake();
    }
  };
}
