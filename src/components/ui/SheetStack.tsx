import {useId, useLayoutEffect, useState, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';
import {createRequiredContext} from '../../hooks/contexts';

/** The open sheets, with the topmost one last. */
type SheetStack = StoreApi<{sheetIds: string[]}>;

const [SheetStackContext, useSheetStack] =
  createRequiredContext<SheetStack>('SheetStackContext');

export function SheetStackProvider({children}: {children: ReactNode}) {
  const [sheetStack] = useState(() =>
    createStore(() => ({sheetIds: [] as string[]})),
  );

  return <SheetStackContext value={sheetStack}>{children}</SheetStackContext>;
}

/** Keeps a sheet on the stack while `isOpen`, and returns its ID. */
export function useSheetStackEntry(isOpen: boolean): string {
  const sheetStack = useSheetStack();
  const sheetId = useId();

  useLayoutEffect(() => {
    if (!isOpen) {
      return;
    }
    sheetStack.setState(({sheetIds}) => ({sheetIds: [...sheetIds, sheetId]}));
    return () =>
      sheetStack.setState(({sheetIds}) => ({
        sheetIds: sheetIds.filter(id => id !== sheetId),
      }));
  }, [isOpen, sheetStack, sheetId]);

  return sheetId;
}

interface SheetStackLayerProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Omitted for the screens, which are below every sheet. */
  sheetId?: string;
}

/**
 * Hides its children from screen readers unless it is the topmost layer. A sheet is not a native modal, so
 * VoiceOver and TalkBack would otherwise reach the controls behind it.
 */
export function SheetStackLayer({sheetId, ...viewProps}: SheetStackLayerProps) {
  const isCovered = useStore(
    useSheetStack(),
    ({sheetIds}) => sheetIds.at(-1) !== sheetId,
  );

  // Hiding a collapsable view would detach its native children, which restarts a video or the camera.
  return <View {...viewProps} aria-hidden={isCovered} collapsable={false} />;
}
