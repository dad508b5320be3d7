import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import {View, type ViewProps} from 'react-native';
import type {Unsubscribe} from '../../services/deviceServices';

const SheetScopeContext = createContext<(() => Unsubscribe) | null>(null);

/**
 * Hides its children from screen readers while one of them has a Sheet open. A sheet is not a native
 * modal, so VoiceOver and TalkBack would otherwise reach the controls behind it.
 */
export function SheetScope(viewProps: Pick<ViewProps, 'style' | 'children'>) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  const isHidden = openSheetCount > 0;
  return (
    <SheetScopeContext value={registerOpenSheet}>
      {/* Hiding a collapsable view would detach its native children, which restarts a video or the camera. */}
      <View
        {...viewProps}
        collapsable={false}
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      />
    </SheetScopeContext>
  );
}

/** Registers a sheet with the nearest SheetScope while `isOpen`. */
export function useSheetScope(isOpen: boolean): void {
  const registerOpenSheet = useContext(SheetScopeContext);
  useLayoutEffect(
    () => (isOpen ? registerOpenSheet?.() : undefined),
    [isOpen, registerOpenSheet],
  );
}
