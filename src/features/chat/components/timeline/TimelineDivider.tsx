import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { applyOpacity, spacing, useTheme } from '../../../../theme';

interface TimelineDividerProps {
  label: string;
  isAccented?: boolean;
}

export function TimelineDivider({ label, isAccented = false }: TimelineDividerProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isAccented ? applyOpacity(colors.accent, 0.45) : colors.border;
  return (
    <View style={styles.divider}>
      <View style={[styles.line, { backgroundColor }]} />
      <AppText role="heading" variant="caption" color={isAccented ? 'accentText' : 'textMuted'}>
        {label}
      </AppText>
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  line: { flex: 1, height: 1 },
});
