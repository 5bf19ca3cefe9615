import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { DragController } from './DragController';
import type { Point } from './geometry';

export interface DragContextValue {
  controller: DragController;
  containerRef: RefObject<View | null>;
  panGesture: PanGesture;
  /** Where the long press activated, in the gesture's absolute coordinates; null when idle. */
  startPoint: SharedValue<Point | null>;
  /** The preview's offset from its initial frame. */
  translation: SharedValue<Point>;
}

export const DragContext = createContext<DragContextValue | null>(null);
