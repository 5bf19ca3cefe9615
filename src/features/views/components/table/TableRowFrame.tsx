import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme, type ColorName } from '../../../../theme';
import type { TableLayout } from '../../hooks/useTableLayout';
import type { TableColumn } from '../../services/tableColumns';

interface TableRowFrameProps extends ViewProps {
  layout: TableLayout;
  backgroundColor: ColorName;
  isSelected?: boolean;
  titleCell: ReactNode;
  renderCell: (column: TableColumn) => ReactNode;
}

/** A row of the header, body or footer: the pinned title cell, then the cells in view. */
export function TableRowFrame({
  layout: { visibleColumns, pinnedStyle },
  backgroundColor,
  isSelected = false,
  titleCell,
  renderCell,
  style,
  ...viewProps
}: TableRowFrameProps): ReactNode {
  const colors = useTheme().contentColors;
  const backgroundStyle = { backgroundColor: colors[backgroundColor] };
  const skippedWidth = visibleColumns[0]?.offset ?? 0;

  return (
    <View
      role="row"
      style={[styles.row, backgroundStyle, { borderColor: colors.divider }, style]}
      {...viewProps}
    >
      <Animated.View
        style={[styles.pinned, backgroundStyle, { marginRight: skippedWidth }, pinnedStyle]}
      >
        {titleCell}
      </Animated.View>
      {visibleColumns.map(renderCell)}
      {isSelected && <View style={[styles.selection, { backgroundColor: colors.accent }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  pinned: { flexDirection: 'row', zIndex: 1 },
  selection: { position: 'absolute', inset: 0, zIndex: 2, opacity: 0.1, pointerEvents: 'none' },
});
