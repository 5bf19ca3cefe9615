import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { spacing } from './metrics';
import { MAX_FONT_SCALE } from './typography';

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1000;
const REGULAR_MIN_HEIGHT = 500;

interface Layout {
  isCompact: boolean;
  isExpanded: boolean;
  /** True for a phone in landscape. */
  isShort: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
  /** The number of cards in a row of a grid. */
  gridColumnCount: number;
  /** The factor, from 1 to MAX_FONT_SCALE, by which to enlarge a fixed size that holds text. */
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isExpanded = width >= EXPANDED_MIN_WIDTH;
  const tabletColumnCount = isExpanded ? 3 : 2;
  return {
    isCompact,
    isExpanded,
    isShort: height < REGULAR_MIN_HEIGHT,
    gutter: isCompact ? spacing.lg : spacing.xl,
    gridColumnCount: isCompact ? 1 : tabletColumnCount,
    fontScale: clamp(fontScale, 1, MAX_FONT_SCALE),
  };
}
