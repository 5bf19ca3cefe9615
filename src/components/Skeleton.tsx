import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing, useLayout, useTheme } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

const ITEM_COMPONENTS = { rows: RowItem, cards: CardItem, grid: GridItem, text: ParagraphItem };

interface SkeletonProps {
  variant?: keyof typeof ITEM_COMPONENTS;
  count?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ variant = 'rows', count = 5, style }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const Item = ITEM_COMPONENTS[variant];

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, pulseStyle, style]}
    >
      {range(count).map((index) => (
        <Item key={index} isEven={index % 2 === 0} />
      ))}
    </Animated.View>
  );
}

function Shape({ style }: { style: StyleProp<ViewStyle> }) {
  return <View style={[{ backgroundColor: useTheme().colors.fill }, style]} />;
}

function RowItem({ isEven }: { isEven: boolean }) {
  return (
    <View style={styles.row}>
      <Shape style={styles.circle} />
      <View style={styles.lines}>
        <Shape style={[styles.line, { width: isEven ? '45%' : '30%' }]} />
        <Shape style={[styles.line, { width: isEven ? '70%' : '85%' }]} />
      </View>
    </View>
  );
}

function CardItem({ isEven }: { isEven: boolean }) {
  return (
    <Card style={styles.card}>
      <Shape style={[styles.line, { width: isEven ? '70%' : '50%' }]} />
      <Shape style={[styles.line, { width: isEven ? '40%' : '80%' }]} />
      <View style={styles.cardFooter}>
        <Shape style={[styles.line, { width: '25%' }]} />
        <Shape style={styles.smallCircle} />
      </View>
    </Card>
  );
}

function GridItem({ isEven }: { isEven: boolean }) {
  const { gridColumnCount } = useLayout();
  return (
    <View style={styles.gridRow}>
      {range(gridColumnCount).map((index) => (
        <View key={index} style={styles.gridCell}>
          <CardItem isEven={isEven} />
        </View>
      ))}
    </View>
  );
}

function ParagraphItem({ isEven }: { isEven: boolean }) {
  return (
    <View style={styles.paragraph}>
      <Shape style={[styles.heading, { width: isEven ? '50%' : '35%' }]} />
      <Shape style={styles.line} />
      <Shape style={styles.line} />
      <Shape style={[styles.line, { width: isEven ? '60%' : '80%' }]} />
    </View>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  circle: { width: 40, height: 40, borderRadius: radius.full },
  lines: { flex: 1, gap: spacing.sm, maxWidth: sizes.formWidth },
  line: { height: 12, borderRadius: radius.full },
  card: { gap: spacing.md },
  cardFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  smallCircle: { width: 24, height: 24, borderRadius: radius.full },
  gridRow: { flexDirection: 'row', gap: spacing.lg },
  gridCell: { flex: 1 },
  paragraph: { alignSelf: 'center', gap: spacing.md, width: '100%', maxWidth: sizes.pageWidth },
  heading: { height: 24, marginTop: spacing.xl, borderRadius: radius.control },
});
