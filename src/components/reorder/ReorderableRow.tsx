import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, sizes, spacing, useTheme } from '../../theme';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { moveItem } from './moveItem';

const TIMING = { duration: durations.fast };

interface ReorderableRowProps {
  id: string;
  /** The row's position until `displayedIds` includes it. */
  index: number;
  displayedIds: SharedValue<string[]>;
  height: number;
  isDisabled: boolean;
  onDragStart: () => void;
  onDrop: (index: number) => void;
  children: ReactNode;
}

export function ReorderableRow({
  id,
  index,
  displayedIds,
  height,
  isDisabled,
  onDragStart,
  onDrop,
  children,
}: ReorderableRowProps): ReactNode {
  const dragColor = useTheme().colors.fill;
  const dragOffset = useSharedValue<number | null>(null);

  const panGesture = Gesture.Pan()
    // Activates before the enclosing scroll view does.
    .minDistance(0)
    .onStart(() => {
      'worklet';
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ translationY }) => {
      'worklet';
      const ids = displayedIds.get();
      const offset = clamp(index * height + translationY, 0, (ids.length - 1) * height);
      dragOffset.set(offset);
      displayedIds.set(moveItem(ids, id, Math.round(offset / height)));
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      dragOffset.set(null);
      scheduleOnRN(onDrop, isCompleted ? displayedIds.get().indexOf(id) : index);
    });

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    const displayedIndex = displayedIds.get().indexOf(id);
    const restingOffset = (displayedIndex === -1 ? index : displayedIndex) * height;
    return {
      zIndex: offset === null ? 0 : 1,
      backgroundColor: offset === null ? 'transparent' : dragColor,
      transform: [{ translateY: offset ?? withTiming(restingOffset, TIMING) }],
    };
  });

  return (
    <Animated.View style={[styles.row, { height }, positionStyle]}>
      <Divider />
      <View style={styles.columns}>
        {!isDisabled && (
          <GestureDetector gesture={panGesture}>
            <View aria-hidden testID="reorder-handle" style={styles.handle}>
              <Icon name="reorder-two" color="textMuted" />
            </View>
          </GestureDetector>
        )}
        <View style={styles.content}>{children}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, paddingHorizontal: spacing.lg },
  columns: { flex: 1, flexDirection: 'row' },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    marginLeft: -spacing.md,
  },
  content: { flex: 1, justifyContent: 'center' },
});
