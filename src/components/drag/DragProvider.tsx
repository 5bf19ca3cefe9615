import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DragContext } from './DragContext';
import { DragController } from './DragController';
import { DragPreviewLayer } from './DragPreviewLayer';
import type { Point } from './geometry';

/**
 * The area in which a `Draggable` can be dragged to a `DropList` or a `DropTarget`.
 *
 * The pan gesture is attached here and not to the dragged view: gesture-handler drops a gesture
 * when its view unmounts, which a virtualized list does to the source cell during auto-scroll.
 */
export function DragProvider({ children }: { children: ReactNode }): ReactNode {
  const containerRef = useRef<View>(null);
  const [controller] = useState(() => new DragController());
  const startPoint = useSharedValue<Point | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  // Every Draggable refers to this gesture, so its identity must not change.
  const panGesture = useMemo(
    () => createPanGesture(controller, startPoint, translation),
    [controller, startPoint, translation],
  );

  useEffect(() => () => controller.resetDrag(), [controller]);

  return (
    <DragContext value={{ controller, containerRef, panGesture, startPoint, translation }}>
      <GestureDetector gesture={panGesture}>
        <View ref={containerRef} collapsable={false} style={styles.container}>
          {children}
          <DragPreviewLayer controller={controller} translation={translation} />
        </View>
      </GestureDetector>
    </DragContext>
  );
}

/**
 * The gesture activates only after a `Draggable` has set `startPoint`. Until then it takes no
 * touch away from scroll views, buttons or text selection.
 */
function createPanGesture(
  controller: DragController,
  startPoint: SharedValue<Point | null>,
  translation: SharedValue<Point>,
): PanGesture {
  const moveDrag = (offset: Point) => controller.moveDrag(offset);
  const endDrag = (shouldDrop: boolean) => controller.endDrag(shouldDrop);

  const trackPointer = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) => {
    'worklet';
    const start = startPoint.get();
    if (!start) return;
    const offset = { x: absoluteX - start.x, y: absoluteY - start.y };
    translation.set(offset);
    scheduleOnRN(moveDrag, offset);
  };

  return Gesture.Pan()
    .withTestId('drag-pan')
    .manualActivation(true)
    .maxPointers(1)
    .onTouchesMove(({ state }, stateManager) => {
      'worklet';
      if (state !== State.ACTIVE && startPoint.get()) stateManager.activate();
    })
    .onStart(trackPointer)
    .onUpdate(trackPointer)
    .onFinalize((_event, isSuccess) => {
      'worklet';
      if (!startPoint.get()) return;
      startPoint.set(null);
      scheduleOnRN(endDrag, isSuccess);
    });
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
