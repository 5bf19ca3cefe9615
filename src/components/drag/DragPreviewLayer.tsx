import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { durations, radius, useTheme } from '../../theme';
import type { ActiveDrag, DragController } from './DragController';
import type { Point } from './geometry';

const LIFT_ROTATION_DEGREES = -2;
const LIFT_SCALE_INCREASE = 0.03;

interface DragPreviewLayerProps {
  controller: DragController;
  translation: SharedValue<Point>;
}

/** Draws the dragged item above every list and pane, where no scroll view clips it. */
export function DragPreviewLayer({ controller, translation }: DragPreviewLayerProps): ReactNode {
  const drag = useStore(controller.store, (state) => state.drag);
  if (!drag) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <DragPreview drag={drag} translation={translation} />
    </View>
  );
}

function DragPreview({ drag, translation }: { drag: ActiveDrag; translation: SharedValue<Point> }) {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useReducedMotion();
  const liftProgress = useSharedValue(0);
  const { previewRect, renderPreview } = drag.session;

  useEffect(() => {
    if (!isMotionReduced) liftProgress.set(withTiming(1, { duration: durations.fast }));
  }, [isMotionReduced, liftProgress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translation.get().x },
      { translateY: translation.get().y },
      { rotate: `${liftProgress.get() * LIFT_ROTATION_DEGREES}deg` },
      { scale: 1 + liftProgress.get() * LIFT_SCALE_INCREASE },
    ],
  }));

  return (
    <Animated.View
      testID="drag-preview"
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
