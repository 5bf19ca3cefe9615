import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../../../theme';

interface ListGroupSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children?: ReactNode;
}

/** One list item's part of a group's card, which virtualization cannot draw as a single view. */
export function ListGroupSegment({ isFirst, isLast, children }: ListGroupSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.cardBorder },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && children !== undefined && (
        <View style={[styles.divider, { backgroundColor: colors.cardDivider }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { minHeight: radius.card, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, marginHorizontal: spacing.lg },
});
