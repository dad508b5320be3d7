import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AccessibilityInfo, Linking, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {trigger} from 'react-native-haptic-feedback';
import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {
  ConnectivityMonitor,
  Display,
  ExternalApps,
  Haptics,
  RegionSettings,
} from '../deviceServices';
import {keepAwake} from './keepAwake';

const FEEDBACK_TYPE_BY_EFFECT = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNetInfoConnectivityMonitor(): ConnectivityMonitor {
  // The connection store checks reachability against the app's own backend.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: onChange =>
      NetInfo.addEventListener(({isConnected}) =>
        onChange(isConnected !== false),
      ),
  };
}

export const nativeExternalApps: ExternalApps = {
  openUrl: url => Linking.openURL(url),
  async shareText(text) {
    await Share.share({message: text});
  },
  copyText: async text => Clipboard.setString(text),
};

export const nativeHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]),
};

export const nativeDisplay: Display = {
  hideSplashScreen: () => BootSplash.hide({fade: true}),
  keepAwake,
  focusScreenReader: view =>
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  queueAnnouncement: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
};

export function getNativeRegionSettings(): RegionSettings {
  return {
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    timeZone: getTimeZone(),
    is24HourClock: uses24HourClock(),
  };
}
