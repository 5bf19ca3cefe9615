import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LIST_OVERRIDES } from '../../../../components/listOverrides';
import { SurfaceContext } from '../../../../components/SurfaceContext';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { usePreference } from '../../../../sync';
import { sizes, useLayout } from '../../../../theme';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { useRevealRow } from '../../hooks/useRevealRow';
import { groupTasksByStatus } from '../../services/boardColumns';
import { buildListItems, isGroupItem, type ListItem } from '../../services/listItems';
import { NoMatchesView } from '../filter/NoMatchesView';
import type { TaskViewProps } from '../TaskViewProps';
import { ListGroupFooter } from './ListGroupFooter';
import { ListGroupHeader } from './ListGroupHeader';
import { ListTaskRow } from './ListTaskRow';

const SINGLE_LINE_MIN_WIDTH = 620;

export function ListView({
  tasks,
  isFiltered,
  selectedTaskId,
  width,
  onRefresh,
}: TaskViewProps): ReactNode {
  const { projectId, statuses } = useProjectView();
  const { gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [collapsedIds, setCollapsedIds] = usePreference<string[]>(
    `projects/${projectId}/collapsedStatusIds`,
    [],
  );
  const [quickAddItemId, setQuickAddItemId] = useState<string | null>(null);

  const items = buildListItems(groupTasksByStatus(tasks, statuses), collapsedIds);
  const handleLayout = useRevealRow(
    listRef,
    items.findIndex(({ id }) => id === quickAddItemId),
  );
  const isSingleLine = width >= SINGLE_LINE_MIN_WIDTH * fontScale;

  const renderItem = ({ item }: { item: ListItem }) => {
    if (!isGroupItem(item)) {
      return (
        <ListTaskRow
          task={item}
          isSelected={item.id === selectedTaskId}
          isSingleLine={isSingleLine}
        />
      );
    }
    return item.itemType === 'header' ? (
      <ListGroupHeader
        status={item.status}
        taskCount={item.taskCount}
        isCollapsed={item.isCollapsed}
        onToggle={() => setCollapsedIds(xor(collapsedIds, [item.status.id]))}
      />
    ) : (
      <ListGroupFooter
        status={item.status}
        isAdding={item.id === quickAddItemId}
        onAddingChange={(isAdding) => setQuickAddItemId(isAdding ? item.id : null)}
      />
    );
  };

  if (isFiltered && tasks.length === 0) return <NoMatchesView />;
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <SurfaceContext value="card">
        <FlashList
          ref={listRef}
          data={items}
          overrideProps={LIST_OVERRIDES}
          keyExtractor={(item) => item.id}
          getItemType={(item) => (isGroupItem(item) ? item.itemType : 'task')}
          renderItem={renderItem}
          refreshControl={refreshControl}
          // The default anchors on the first visible row, and would follow it when it is ticked.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: gutter,
            paddingBottom: sizes.floatingButtonClearance,
          }}
        />
      </SurfaceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
