import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { sizes } from '../../../theme';

/**
 * Keeps the row at `rowIndex` (-1 for none) in view when the keyboard shrinks the list, which iOS
 * does not do for a focused input. Returns the `onLayout` handler of the list's container.
 */
export function useRevealRow<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  rowIndex: number,
): (event: LayoutChangeEvent) => void {
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  useEffect(() => {
    const list = listRef.current;
    const layout = rowIndex === -1 ? undefined : list?.getLayout(rowIndex);
    if (!list || !layout) return;
    const minOffset = layout.y + layout.height + sizes.floatingButtonClearance - viewportHeight;
    if (list.getAbsoluteLastScrollOffset() < minOffset) list.scrollToOffset({ offset: minOffset });
  }, [listRef, rowIndex, viewportHeight]);

  return (event) => setViewportHeight(event.nativeEvent.layout.height);
}
