import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../../../theme';

export const ROW_HEIGHT = 50;

interface TableCellProps extends ViewProps {
  width: number;
}

export function TableCell({ width, style, ...viewProps }: TableCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="cell"
      style={[styles.cell, { width, borderColor: colors.divider }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', borderRightWidth: 1 },
});
