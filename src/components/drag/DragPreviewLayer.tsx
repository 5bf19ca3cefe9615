import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { durations, radius, useTheme } from '../../theme';
import type { ActiveDrag, DragController } from './DragController';
import type { Point } from './geometry';

const LIFT_ROTATION_DEGREES = -2;
const LIFT_SCALE_INCREASE = 0.03;
/** Under Reduce Motion, Reanimated completes a timing at once. */
const SETTLE_TIMING = { duration: durations.fast };
/** Keeps the preview opaque until it nearly covers the dropped item. */
const FADE_TIMING = { ...SETTLE_TIMING, easing: Easing.in(Easing.exp) };

interface DragPreviewLayerProps {
  controller: DragController;
  translation: SharedValue<Point>;
}

/** Draws the dragged item above every list and pane, where no scroll view clips it. */
export function DragPreviewLayer({ controller, translation }: DragPreviewLayerProps): ReactNode {
  const { drag, settlingDrag } = useStore(controller.store);
  const visibleDrag = drag ?? settlingDrag;
  if (!visibleDrag) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <DragPreview
        drag={visibleDrag}
        isSettling={drag === null}
        targetPoint={settlingDrag?.targetPoint}
        translation={translation}
        onSettled={controller.finishSettling}
      />
    </View>
  );
}

interface DragPreviewProps {
  drag: ActiveDrag;
  isSettling: boolean;
  targetPoint: Point | undefined;
  translation: SharedValue<Point>;
  onSettled: () => void;
}

function DragPreview({ drag, isSettling, targetPoint, translation, onSettled }: DragPreviewProps) {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReducedMotion();
  const liftProgress = useSharedValue(0);
  const opacity = useSharedValue(1);
  const { previewRect, renderPreview } = drag.session;

  useEffect(() => {
    if (!isSettling) {
      opacity.set(1);
      if (!isMotionReduced) liftProgress.set(withTiming(1, { duration: durations.fast }));
      return;
    }
    if (targetPoint) {
      const { x, y } = targetPoint;
      translation.set(withTiming({ x: x - previewRect.x, y: y - previewRect.y }, SETTLE_TIMING));
    }
    liftProgress.set(withTiming(0, SETTLE_TIMING));
    opacity.set(
      withTiming(0, FADE_TIMING, () => {
        'worklet';
        scheduleOnRN(onSettled);
      }),
    );
  }, [
    isSettling,
    targetPoint,
    previewRect,
    isMotionReduced,
    liftProgress,
    opacity,
    translation,
    onSettled,
  ]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { rotate: `${liftProgress.get() * LIFT_ROTATION_DEGREES}deg` },
      { scale: 1 + liftProgress.get() * LIFT_SCALE_INCREASE },
    ],
  }));

  return (
    <Animated.View
      testID={isSettling ? 'settling-preview' : 'drag-preview'}
      style={[
        styles.preview,
        {
          left: previewRect.x - drag.bounds.x,
          top: previewRect.y - drag.bounds.y,
          width: previewRect.width,
          backgroundColor: colors.card,
          boxShadow: `0 0 0 1px ${colors.accent}, ${shadows.overlay}`,
        },
        animatedStyle,
      ]}
    >
      {renderPreview()}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  preview: { position: 'absolute', borderRadius: radius.card },
});
