import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `text` when it changes on the focused screen. The first text is not spoken. */
export function useChangeAnnouncement(text: string | null): void {
  const isFocused = useIsFocused();
  const previousTextRef = useRef(text);
  useEffect(() => {
    const previousText = previousTextRef.current;
    previousTextRef.current = text;
    if (isFocused && text && previousText && text !== previousText) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isFocused]);
}
