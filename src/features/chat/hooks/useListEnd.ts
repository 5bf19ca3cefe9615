import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';

import type { TimelineRow } from '../services/timelineRows';

const END_TOLERANCE = 4;
/** The distance from the end, as a fraction of the list's height. */
const FAR_THRESHOLD = 0.6;

interface ListEnd {
  isFarFromEnd: boolean;
  scrollToEnd: () => void;
  listProps: Pick<
    FlashListProps<TimelineRow>,
    'onLoad' | 'onLayout' | 'onContentSizeChange' | 'onScroll'
  >;
}

/**
 * Keeps a list that is at its end there until the user scrolls up. FlashList follows new rows, but
 * loses the end when the keyboard or a growing composer takes more than its autoscroll threshold.
 */
export function useListEnd(
  listRef: RefObject<FlashListRef<TimelineRow> | null>,
  { startsAtEnd, hasNewer }: { startsAtEnd: boolean; hasNewer: boolean },
): ListEnd {
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const isFollowingRef = useRef(startsAtEnd && !hasNewer);
  const offsetRef = useRef(0);

  function followEnd() {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    isFarFromEnd,
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated: false }),
    listProps: {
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
        setIsFarFromEnd(distanceFromEnd > layoutMeasurement.height * FAR_THRESHOLD);
      },
    },
  };
}
