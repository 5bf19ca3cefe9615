import { clamp } from 'es-toolkit';
import { use, useEffect, useRef, type RefObject } from 'react';
import type { ScrollViewProps, View } from 'react-native';

import { getEdgeDepth, getScrollStep, type ScrollAxis } from './autoScroll';
import { DragContext } from './DragContext';
import { measureView } from './measureView';

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => void;
}

/**
 * Scrolls the list while a drag is near an edge of `viewportRef`.
 * Returns the props that the list needs for it.
 */
export function useAutoScroll(
  axis: ScrollAxis,
  viewportRef: RefObject<View | null>,
  listRef: RefObject<ScrollableList | null>,
): Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  const controller = use(DragContext)?.controller;
  const reportedOffsetRef = useRef(0);
  const contentLengthRef = useRef(0);
  const isHorizontal = axis === 'horizontal';

  useEffect(() => {
    // Scroll events arrive a frame late, so a running scroll accumulates its own offset.
    let scroll: { startTime: number; frameTime: number; offset: number } | null = null;

    return controller?.addFrameListener((pointer) => {
      const viewport = pointer && measureView(viewportRef);
      const edgeDepth = viewport ? getEdgeDepth(axis, viewport, pointer) : 0;
      if (!viewport || edgeDepth === 0) {
        scroll = null;
        return;
      }

      const now = performance.now();
      const { startTime, frameTime, offset } = scroll ?? {
        startTime: now,
        frameTime: now,
        offset: reportedOffsetRef.current,
      };
      const step = getScrollStep({
        axis,
        edgeDepth,
        elapsedMs: now - startTime,
        frameDurationMs: now - frameTime,
      });
      const viewportLength = isHorizontal ? viewport.width : viewport.height;
      const maxOffset = Math.max(0, contentLengthRef.current - viewportLength);
      scroll = { startTime, frameTime: now, offset: clamp(offset + step, 0, maxOffset) };
      if (scroll.offset !== offset) {
        listRef.current?.scrollToOffset({ offset: scroll.offset, animated: false });
      }
    });
  }, [axis, controller, isHorizontal, listRef, viewportRef]);

  return {
    onScroll: ({ nativeEvent: { contentOffset } }) => {
      reportedOffsetRef.current = isHorizontal ? contentOffset.x : contentOffset.y;
    },
    onContentSizeChange: (width, height) => {
      contentLengthRef.current = isHorizontal ? width : height;
    },
  };
}
