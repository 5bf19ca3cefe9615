import { useWindowDimensions } from 'react-native';

import { spacing } from './metrics';

const MEDIUM_MIN_WIDTH = 700;
const EXPANDED_MIN_WIDTH = 1000;

interface Layout {
  isCompact: boolean;
  isExpanded: boolean;
  /** The horizontal padding of a screen's content. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isCompact = width < MEDIUM_MIN_WIDTH;
  return {
    isCompact,
    isExpanded: width >= EXPANDED_MIN_WIDTH,
    gutter: isCompact ? spacing.lg : spacing.xl,
  };
}
