import { clamp } from 'es-toolkit';
import type { LayoutRectangle } from 'react-native';

import { spacing } from '../../theme';

const ANCHOR_GAP = spacing.xs;

/**
 * Positions a popover of `size` below `anchor`, or above it when only that fits, and always inside
 * `bounds`. Without an anchor it is centered.
 */
export function getPopoverPosition(
  anchor: LayoutRectangle | null,
  size: { width: number; height: number },
  bounds: LayoutRectangle,
): { left: number; top: number } {
  const maxLeft = bounds.x + Math.max(0, bounds.width - size.width);
  const maxTop = bounds.y + Math.max(0, bounds.height - size.height);
  if (!anchor) return { left: (bounds.x + maxLeft) / 2, top: (bounds.y + maxTop) / 2 };

  const topWhenBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const topWhenAbove = anchor.y - ANCHOR_GAP - size.height;
  const top = topWhenBelow > maxTop && topWhenAbove >= bounds.y ? topWhenAbove : topWhenBelow;
  const left = anchor.x > maxLeft ? anchor.x + anchor.width - size.width : anchor.x;
  return { left: clamp(left, bounds.x, maxLeft), top: clamp(top, bounds.y, maxTop) };
}
