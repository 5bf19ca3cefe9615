import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, useTheme } from '../theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** The server stops counting a conversation's unread messages at 100. */
export function formatBadgeCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

/** Renders nothing when `count` is 0. */
export function Badge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors.accentFill },
        count > MAX_COUNT && styles.wide,
        style,
      ]}
    >
      <AppText
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 3,
    borderRadius: radius.full,
  },
  wide: { minWidth: 34 },
  count: { fontSize: 11 },
});
