import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

import type { TimelineRow } from '../services/timelineRows';

const END_TOLERANCE = 4;

type ListHandlers = Pick<
  FlashListProps<TimelineRow>,
  'onLoad' | 'onLayout' | 'onContentSizeChange' | 'onScroll'
>;

/**
 * Keeps a list that is at its end there until the user scrolls up. FlashList follows new rows, but
 * loses the end when the keyboard or a growing composer takes more than its autoscroll threshold.
 */
export function useFollowEnd(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  { startsAtEnd, hasNewer }: { startsAtEnd: boolean; hasNewer: boolean },
): ListHandlers {
  const isFollowingRef = useRef(startsAtEnd && !hasNewer);
  const offsetRef = useRef(0);

  function followEnd() {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    onLayout: followEnd,
    onContentSizeChange: followEnd,
    // A list whose rows all fit is at its end without ever reporting a scroll.
    onLoad() {
      const list = listRef.current;
      if (list && list.getChildContainerDimensions().height <= list.getWindowSize().height) {
        isFollowingRef.current = !hasNewer;
      }
    },
    onScroll({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) {
      const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
      if (distanceFromEnd <= END_TOLERANCE) isFollowingRef.current = !hasNewer;
      else if (contentOffset.y < offsetRef.current) isFollowingRef.current = false;
      offsetRef.current = contentOffset.y;
    },
  };
}
