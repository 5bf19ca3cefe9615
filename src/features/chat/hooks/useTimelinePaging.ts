import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '../../../sync';
import type { Timeline } from './useTimeline';

const PREFETCH_ROW_COUNT = 20;

/**
 * Loads a page while few rows remain above or below the visible ones. FlashList's `onStartReached`
 * fires once for each approach, so it would miss a page that becomes possible after a reconnect.
 */
export function useTimelinePaging(
  timeline: Timeline,
  rowCountAbove: number,
  rowCountBelow: number,
): void {
  const canLoad = useIsOnline() && !timeline.isFetching && !timeline.hasError;
  const shouldLoadOlder = canLoad && timeline.hasOlder && rowCountAbove < PREFETCH_ROW_COUNT;
  const shouldLoadNewer = canLoad && timeline.hasNewer && rowCountBelow < PREFETCH_ROW_COUNT;
  const loadOlder = useEffectEvent(timeline.loadOlder);
  const loadNewer = useEffectEvent(timeline.loadNewer);

  useEffect(() => {
    if (shouldLoadOlder) loadOlder();
    else if (shouldLoadNewer) loadNewer();
  }, [shouldLoadOlder, shouldLoadNewer]);
}
