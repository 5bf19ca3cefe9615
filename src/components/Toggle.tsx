import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radius, sizes, useTheme } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const TIMING = { duration: durations.fast };

interface ToggleProps {
  /** The accessible name; it is not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.border }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccent }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  track: { width: 48, padding: 3, borderRadius: radius.full },
  thumb: { width: 22, height: 22, borderRadius: radius.full },
});
