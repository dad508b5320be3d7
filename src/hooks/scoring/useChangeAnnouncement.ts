import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useServices} from '../contexts';

/**
 * Has a screen reader speak `text` when it changes on the focused screen. The first text is not spoken.
 * Pass `null` while the text is unknown: the next text is compared with the last known one.
 */
export function useChangeAnnouncement(text: string | null): void {
  const {display} = useServices();
  const isFocused = useIsFocused();
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text === null) {
      return;
    }
    const previousText = previousTextRef.current;
    previousTextRef.current = text;
    if (isFocused && previousText && text !== previousText) {
      display.queueAnnouncement(text);
    }
  }, [text, isFocused, display]);
}
