import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../../theme';
import { clampZoom, MIN_SCALE, scaleZoom, type Size, type Zoom } from '../services/imageGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;
const TIMING = { duration: durations.normal };

interface ZoomViewProps {
  /** Of the content, which is fitted and centred in the view. */
  aspectRatio: number;
  /** Swipes are reported only while the content is not zoomed in. `step` is 1 for a left swipe. */
  onSwipeHorizontal: (step: number) => void;
  onSwipeVertical: () => void;
  children: ReactNode;
}

/** Pinch, double-tap and pan, on the UI thread. */
export function ZoomView({
  aspectRatio,
  onSwipeHorizontal,
  onSwipeVertical,
  children,
}: ZoomViewProps): ReactNode {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: MIN_SCALE, x: 0, y: 0 });
  const isSwipe = useSharedValue(false);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const animateZoom = (target: Zoom) => {
    'worklet';
    zoom.set(withTiming({ ...clampZoom(target, aspectRatio, viewport) }, TIMING));
  };

  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSwipe.set(false);
      const targetScale = zoom.get().scale * scaleChange;
      zoom.set(scaleZoom(zoom.get(), targetScale, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => animateZoom(zoom.get()));

  const panGesture = Gesture.Pan()
    .withTestId('zoom-pan')
    .averageTouches(true)
    .onBegin(() => isSwipe.set(zoom.get().scale === MIN_SCALE))
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationX, translationY }) => {
      animateZoom(zoom.get());
      if (!isSwipe.get() || Math.hypot(translationX, translationY) < SWIPE_DISTANCE) return;
      if (Math.abs(translationX) > Math.abs(translationY)) {
        scheduleOnRN(onSwipeHorizontal, -Math.sign(translationX));
      } else {
        scheduleOnRN(onSwipeVertical);
      }
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const { scale } = zoom.get();
      const targetScale = scale === MIN_SCALE ? DOUBLE_TAP_SCALE : MIN_SCALE;
      animateZoom(scaleZoom(zoom.get(), targetScale, { x, y }, viewport));
    });

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}
    >
      <View
        collapsable={false}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
