import { clamp, sumBy } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
  type ScrollHandlerProcessed,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayout } from '../../../theme';
import { buildTableColumns, getColumnsInRange, type TableColumn } from '../services/tableColumns';
import { useProjectView } from './ProjectViewContext';

const TITLE_WIDTH = { fraction: 0.42, min: 156, max: 320 };
/** The rendered columns change once per step scrolled, and extend at least half a step out of view. */
const WINDOW_STEP = 320;

export interface TableLayout {
  titleColumn: TableColumn;
  visibleColumns: TableColumn[];
  /** Cancels the horizontal scroll, on the UI thread. */
  pinnedStyle: AnimatedStyle<ViewStyle>;
}

interface TableScroll {
  layout: TableLayout;
  contentWidth: number;
  handleScroll: ScrollHandlerProcessed;
}

/** Pins the title column and virtualizes the others inside a horizontal scroll view. */
export function useTableLayout(viewportWidth: number): TableScroll {
  const { properties } = useProjectView();
  const { fontScale } = useLayout();
  const scrollOffset = useSharedValue(0);
  const [currentStep, setCurrentStep] = useState(0);
  // Mounting a column in every row takes several frames, so that render is interruptible.
  const renderedStep = useDeferredValue(currentStep);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const step = Math.round(contentOffset.x / WINDOW_STEP);
    if (step !== Math.round(scrollOffset.get() / WINDOW_STEP)) scheduleOnRN(setCurrentStep, step);
    scrollOffset.set(contentOffset.x);
  });
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  // Every row receives `layout`, so its identity must survive a change to the tasks.
  const geometry = useMemo(() => {
    const [titleProperty, ...otherProperties] = properties;
    const titleWidth = clamp(
      Math.round(viewportWidth * TITLE_WIDTH.fraction),
      TITLE_WIDTH.min,
      TITLE_WIDTH.max,
    );
    const scrollingWidth = viewportWidth - titleWidth;
    const columns = buildTableColumns(otherProperties, scrollingWidth, fontScale);
    const visibleColumns = getColumnsInRange(
      columns,
      (renderedStep - 1) * WINDOW_STEP,
      (renderedStep + 1) * WINDOW_STEP + scrollingWidth,
    );
    const titleColumn = { property: titleProperty, offset: -titleWidth, width: titleWidth };
    return {
      layout: { titleColumn, visibleColumns, pinnedStyle },
      contentWidth: titleWidth + sumBy(columns, (column) => column.width),
    };
  }, [properties, viewportWidth, fontScale, renderedStep, pinnedStyle]);

  return { ...geometry, handleScroll };
}
