import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  variant?: 'rows' | 'cards';
  count?: number;
}

export function Skeleton({ variant = 'rows', count = 5 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.fill };
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle]}
    >
      {range(count).map((index) =>
        variant === 'cards' ? (
          <View key={index} style={[styles.card, fill]} />
        ) : (
          <View key={index} style={styles.row}>
            <View style={[styles.circle, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width: index % 2 === 0 ? '45%' : '30%' }]} />
              <View style={[styles.line, fill, { width: index % 2 === 0 ? '70%' : '85%' }]} />
            </View>
          </View>
        ),
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  card: { height: 104, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { width: 40, height: 40, borderRadius: radius.full },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radius.full },
});
