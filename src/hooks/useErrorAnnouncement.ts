import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `errorText` when it appears or changes. iOS has no live regions. */
export function useErrorAnnouncement(errorText: string | undefined): void {
  useEffect(() => {
    if (errorText) {
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  }, [errorText]);
}
