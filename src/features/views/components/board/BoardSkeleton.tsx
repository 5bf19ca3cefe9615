import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../../components/Skeleton';
import { spacing, useLayout } from '../../../../theme';

export function BoardSkeleton(): ReactNode {
  const { isCompact } = useLayout();
  const cardCounts = isCompact ? [4] : [4, 2, 3];
  return (
    <View style={styles.row}>
      {cardCounts.map((count, index) => (
        <View key={index} aria-hidden={index > 0} style={[styles.column, index > 0 && styles.next]}>
          <Skeleton variant="cards" count={count} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  // Overlaps the padding of two adjacent skeletons.
  next: { marginLeft: -spacing.lg },
});
