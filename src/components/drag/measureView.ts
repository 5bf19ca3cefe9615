import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Rect } from './geometry';

/** Returns the view's frame in window coordinates, synchronously, or null when unmounted. */
export function measureView(viewRef: RefObject<View | null>): Rect | null {
  return viewRef.current?.getBoundingClientRect() ?? null;
}
