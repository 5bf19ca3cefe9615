import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { DropList, type DragPayload } from '../../../../components/drag';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import type { LocalTask } from '../../../../sync';
import { radius, spacing, useTheme } from '../../../../theme';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { getColumnValues, getSortedIndex, type TaskColumn } from '../../services/boardColumns';
import { QuickAddField } from '../QuickAddField';
import type { TaskViewProps } from '../TaskViewProps';
import { BoardCard } from './BoardCard';
import type { CardMenuTarget } from './BoardCardMenu';
import { BoardColumnHeader } from './BoardColumnHeader';

export const COLUMN_GAP = spacing.md;

interface BoardColumnProps extends Omit<TaskViewProps, 'tasks'> {
  column: TaskColumn;
  onDrop: (payload: DragPayload, column: TaskColumn, insertionIndex: number) => void;
  onOpenMenu: (target: CardMenuTarget) => void;
}

export function BoardColumn({
  column,
  width,
  isFiltered,
  selectedTaskId,
  onRefresh,
  onDrop,
  onOpenMenu,
}: BoardColumnProps): ReactNode {
  const { id: columnId, kind: columnKind } = column;
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const { statuses, canEdit, addTask } = useProjectView();
  const refreshControl = useRefreshControl(onRefresh);
  // Null while quick add is closed. It advances, so that tasks appear in the order typed.
  const [quickAddIndex, setQuickAddIndex] = useState<number | null>(null);
  const listRef = useRef<FlashListRef<LocalTask>>(null);

  const openQuickAdd = () => {
    setQuickAddIndex(0);
    listRef.current?.scrollToTop();
  };

  const insertTasks = (titles: string[], insertionIndex: number) => {
    let values = getColumnValues(column, insertionIndex);
    for (const title of titles) {
      const previousTaskId = addTask({ title, ...values });
      values = { ...values, position: { previousTaskId } };
    }
    setQuickAddIndex(insertionIndex + titles.length);
  };

  const renderCard = useCallback(
    ({ item }: { item: LocalTask }) => (
      <BoardCard
        task={item}
        columnId={columnId}
        columnKind={columnKind}
        isSelected={item.id === selectedTaskId}
        onOpenMenu={onOpenMenu}
      />
    ),
    [columnId, columnKind, selectedTaskId, onOpenMenu],
  );

  const header = (
    <>
      <BoardColumnHeader column={column} onAdd={canEdit ? openQuickAdd : undefined} />
      {canEdit && quickAddIndex !== null && (
        <QuickAddField
          groupId={columnId}
          onAdd={(titles) => insertTasks(titles, quickAddIndex)}
          onClose={() => setQuickAddIndex(null)}
          style={styles.quickAdd}
        />
      )}
    </>
  );

  const emptyView = (
    <View style={[styles.empty, { borderColor: colors.border }]}>
      <AppText variant="callout" color="textMuted" align="center">
        {t(isFiltered ? 'empty.noMatches' : 'empty.column')}
      </AppText>
      {canEdit && <Button variant="link" icon="add" label={t('addTask')} onPress={openQuickAdd} />}
    </View>
  );

  return (
    <DropList
      aria-label={column.name}
      listRef={listRef}
      items={column.tasks}
      renderItem={renderCard}
      header={header}
      emptyView={quickAddIndex === null ? emptyView : null}
      refreshControl={refreshControl}
      isDropDisabled={!canEdit}
      getPlaceholderLabel={({ kind }) => (kind === 'message' ? t('board.dropMessage') : undefined)}
      getSortedIndex={
        columnKind === 'assignee'
          ? (payload) =>
              getSortedIndex(column, payload.kind === 'task' ? payload.task : null, statuses)
          : undefined
      }
      onDrop={(payload, insertionIndex) => onDrop(payload, column, insertionIndex)}
      style={[styles.column, { width }]}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: COLUMN_GAP / 2 },
  quickAdd: { marginBottom: spacing.md },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 104,
    padding: spacing.md,
    paddingTop: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
