import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../../../components/AppText';
import type { LocalTask } from '../../../../sync';
import { radius, spacing, useTheme } from '../../../../theme';
import { useAnnouncement } from '../../../../utils/useAnnouncement';
import type { CellError } from '../../../tasks/components/properties/CellErrorContext';
import type { TableLayout } from '../../hooks/useTableLayout';

/** How far a message may extend to the left of its scrolling column. */
const MAX_OVERHANG = 80;

interface TableCellErrorProps {
  error: CellError;
  rows: LocalTask[];
  layout: TableLayout;
  listRef: RefObject<FlashListRef<LocalTask> | null>;
}

/** Floats by its cell. Its parent has no height, and is at the top of the list's content. */
export function TableCellError({ error, rows, layout, listRef }: TableCellErrorProps): ReactNode {
  const { titleColumn, visibleColumns, pinnedStyle } = layout;
  const { colors } = useTheme();
  const [edgeOffset, setEdgeOffset] = useState<number>();
  const rowIndex = rows.findIndex(({ id }) => id === error.taskId);
  // The list cannot scroll to anything below its last row.
  const isAboveCell = rowIndex > 0 && rowIndex === rows.length - 1;
  useAnnouncement(error.message);

  useEffect(() => {
    const rowLayout = rowIndex === -1 ? undefined : listRef.current?.getLayout(rowIndex);
    setEdgeOffset(rowLayout && rowLayout.y + (isAboveCell ? 0 : rowLayout.height));
  }, [isAboveCell, listRef, rowIndex]);

  if (edgeOffset === undefined) return null;
  const column = visibleColumns.find(({ property }) => property.id === error.propertyId);
  const horizontalStyle = column
    ? { left: titleColumn.width + column.offset - MAX_OVERHANG, width: column.width + MAX_OVERHANG }
    : [{ width: titleColumn.width }, pinnedStyle];
  const verticalStyle = isAboveCell ? { bottom: -edgeOffset } : { top: edgeOffset };

  return (
    <Animated.View style={[styles.anchor, horizontalStyle, verticalStyle]}>
      <View accessible role="alert" style={[styles.bubble, { backgroundColor: colors.dangerFill }]}>
        <AppText variant="secondary" color="onAccent">
          {error.message}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignItems: 'flex-end', paddingVertical: 2 },
  bubble: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.small },
});
