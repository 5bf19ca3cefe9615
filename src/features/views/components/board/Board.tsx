import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { useAutoScroll, type DragPayload } from '../../../../components/drag';
import { spacing, useLayout } from '../../../../theme';
import { useCreateTaskFromMessage } from '../../../chat/hooks/useCreateTaskFromMessage';
import { useProjectView } from '../../hooks/ProjectViewContext';
import {
  getColumnValues,
  getMovePatch,
  type TaskColumn,
  type TaskMove,
} from '../../services/boardColumns';
import type { TaskViewProps } from '../TaskViewProps';
import { BoardCardMenu, type CardMenuTarget } from './BoardCardMenu';
import { BoardColumn, COLUMN_GAP } from './BoardColumn';

const MIN_COLUMN_WIDTH = 228;
const MAX_COLUMN_WIDTH = 360;
/** How much of the next column a phone shows, as a cue that the board scrolls. */
const NEXT_COLUMN_VISIBLE_WIDTH = 48;

interface BoardProps extends TaskViewProps {
  columns: TaskColumn[];
}

/** The horizontally virtualized columns of Kanban and People. */
export function Board({ columns, tasks, width, ...columnProps }: BoardProps): ReactNode {
  const { selectedTaskId } = columnProps;
  const { t } = useTranslation('views');
  const { projectId, taskActions } = useProjectView();
  const { isCompact, gutter, fontScale } = useLayout();
  const createTaskFromMessage = useCreateTaskFromMessage(projectId);
  const viewportRef = useRef<View>(null);
  const measuredWidthRef = useRef(0);
  const listRef = useRef<FlatList<TaskColumn>>(null);
  const autoScrollProps = useAutoScroll('horizontal', viewportRef, listRef);
  const [menuTarget, setMenuTarget] = useState<CardMenuTarget | null>(null);

  // A column's width includes the gap, so that no drop can fall between two columns.
  const padding = gutter - COLUMN_GAP / 2;
  const innerWidth = width - 2 * padding;
  const maxColumnWidth = Math.min(MAX_COLUMN_WIDTH, innerWidth - NEXT_COLUMN_VISIBLE_WIDTH);
  const columnWidth = isCompact
    ? maxColumnWidth
    : clamp(Math.floor(innerWidth / columns.length), MIN_COLUMN_WIDTH * fontScale, maxColumnWidth);

  // A docking pane can cover the open task's column. In People the task has no single column.
  const revealSelectedColumn = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width === measuredWidthRef.current) return;
    measuredWidthRef.current = layout.width;
    const statusId = tasks.find(({ id }) => id === selectedTaskId)?.statusId;
    const index = columns.findIndex(({ id }) => id === statusId);
    if (index === -1) return;
    const columnCenter = padding + (index + 0.5) * columnWidth;
    listRef.current?.scrollToOffset({ offset: Math.max(0, columnCenter - layout.width / 2) });
  };

  const moveTask = (move: TaskMove) => {
    const patch = getMovePatch(move);
    if (!patch) return;
    taskActions.updateTask(move.task.id, patch);
    AccessibilityInfo.announceForAccessibility(
      move.column.id === move.sourceColumnId
        ? t('board.reordered', { position: move.insertionIndex + 1 })
        : t('board.moved', { column: move.column.name }),
    );
  };

  const dropPayload = (payload: DragPayload, column: TaskColumn, insertionIndex: number) => {
    if (payload.kind === 'message') {
      createTaskFromMessage(payload.message, getColumnValues(column, insertionIndex));
      return;
    }
    // A colleague may have changed or deleted the task during the drag.
    const task = tasks.find(({ id }) => id === payload.task.id);
    if (task) moveTask({ task, sourceColumnId: payload.sourceColumnId, column, insertionIndex });
  };

  return (
    <View
      ref={viewportRef}
      collapsable={false}
      onLayout={revealSelectedColumn}
      style={styles.viewport}
    >
      <FlatList
        {...autoScrollProps}
        ref={listRef}
        horizontal
        data={columns}
        renderItem={({ item }) => (
          <BoardColumn
            {...columnProps}
            column={item}
            width={columnWidth}
            onDrop={dropPayload}
            onOpenMenu={setMenuTarget}
          />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: columnWidth,
          offset: padding + index * columnWidth,
        })}
        initialNumToRender={Math.ceil(width / columnWidth)}
        maxToRenderPerBatch={1}
        windowSize={2}
        // Android's default detaches clipped columns, which takes the focus from a quick-add field.
        removeClippedSubviews={false}
        snapToInterval={isCompact ? columnWidth : undefined}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: padding }}
      />
      {menuTarget && (
        <BoardCardMenu
          target={menuTarget}
          columns={columns}
          onMove={moveTask}
          onTargetChange={setMenuTarget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginTop: -spacing.sm },
});
