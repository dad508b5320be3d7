import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';

/**
 * The ref for a FlashList whose `numColumns` follows the window. FlashList keeps the row heights of the
 * previous `columnCount` unless its layout cache is cleared before it renders the new one.
 */
export function useGridListRef<Item>(columnCount: number) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [previousColumnCount, setPreviousColumnCount] = useState(columnCount);
  if (columnCount !== previousColumnCount) {
    listRef.current?.clearLayoutCacheOnUpdate();
    setPreviousColumnCount(columnCount);
  }
  return listRef;
}
