import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { EmptyView } from '../../../../components/EmptyView';
import { LIST_OVERRIDES } from '../../../../components/listOverrides';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { usePreference, type LocalTask } from '../../../../sync';
import { radius, spacing, useLayout, useTheme } from '../../../../theme';
import {
  CellErrorContext,
  type CellError,
} from '../../../tasks/components/properties/CellErrorContext';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { useRevealRow } from '../../hooks/useRevealRow';
import { useTableLayout } from '../../hooks/useTableLayout';
import { useTableRows } from '../../hooks/useTableRows';
import type { TaskSort } from '../../services/taskSort';
import { NoMatchesView } from '../filter/NoMatchesView';
import type { TaskViewProps } from '../TaskViewProps';
import { TableCellError } from './TableCellError';
import { TableFooterRow } from './TableFooterRow';
import { TableHeaderRow } from './TableHeaderRow';
import { TableTaskRow } from './TableTaskRow';

const BORDER_WIDTH = 1;

interface TableViewProps extends TaskViewProps {
  onAddTask: () => void;
}

export function TableView(props: TableViewProps): ReactNode {
  const { t } = useTranslation('views');
  const { canEdit } = useProjectView();
  if (props.tasks.length > 0 || props.isFiltered) return <Table {...props} />;
  return (
    <EmptyView
      illustration="tasks"
      title={t('empty.title')}
      hint={canEdit ? t('empty.hint') : undefined}
      action={canEdit ? { label: t('addTask'), onPress: props.onAddTask } : undefined}
    />
  );
}

function Table({ tasks, selectedTaskId, width, onRefresh, onAddTask }: TableViewProps) {
  const colors = useTheme().contentColors;
  const { gutter } = useLayout();
  const { projectId } = useProjectView();
  const listRef = useRef<FlashListRef<LocalTask>>(null);
  const [sort, setSort] = usePreference<TaskSort | null>(`projects/${projectId}/sort`, null);
  const [focusedTaskId, setFocusedTaskId] = useState<string | null>(null);
  const [cellErrors, setCellErrors] = useState<CellError[]>([]);
  const viewportWidth = width - 2 * (gutter + BORDER_WIDTH);
  const { layout, contentWidth, handleScroll } = useTableLayout(viewportWidth);

  const { rows, resetRowOrder } = useTableRows(tasks, sort);
  const refreshControl = useRefreshControl(() => {
    resetRowOrder();
    return onRefresh();
  });
  const handleBodyLayout = useRevealRow(
    listRef,
    rows.findIndex(({ id }) => id === focusedTaskId),
  );

  const renderRow = ({ item }: { item: LocalTask }) => (
    <TableTaskRow
      task={item}
      layout={layout}
      isSelected={item.id === selectedTaskId}
      onFocusChange={setFocusedTaskId}
    />
  );

  const errorLayer = (
    <>
      {cellErrors.map((error) => (
        <TableCellError
          key={`${error.taskId}/${error.propertyId}`}
          error={error}
          rows={rows}
          layout={layout}
          listRef={listRef}
        />
      ))}
    </>
  );

  return (
    <View
      style={[
        styles.frame,
        {
          marginHorizontal: gutter,
          backgroundColor: colors.background,
          borderColor: colors.divider,
        },
      ]}
    >
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      >
        <View role="table" style={{ width: contentWidth }}>
          <TableHeaderRow layout={layout} sort={sort} onSortChange={setSort} />
          <View onLayout={handleBodyLayout} style={styles.body}>
            {rows.length > 0 ? (
              <CellErrorContext value={setCellErrors}>
                <FlashList
                  ref={listRef}
                  data={rows}
                  overrideProps={LIST_OVERRIDES}
                  keyExtractor={(task) => task.id}
                  renderItem={renderRow}
                  refreshControl={refreshControl}
                  // The footer is drawn above the rows, and scrolls with them.
                  ListFooterComponent={errorLayer}
                  ListFooterComponentStyle={styles.errorLayer}
                  // The default anchors on the first visible row, and would follow it after a sort.
                  maintainVisibleContentPosition={{ disabled: true }}
                  keyboardShouldPersistTaps="handled"
                />
              </CellErrorContext>
            ) : (
              <Animated.View style={[styles.body, { width: viewportWidth }, layout.pinnedStyle]}>
                <NoMatchesView />
              </Animated.View>
            )}
          </View>
          <TableFooterRow layout={layout} tasks={tasks} onAddTask={onAddTask} />
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginBottom: spacing.lg,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  body: { flex: 1 },
  errorLayer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
