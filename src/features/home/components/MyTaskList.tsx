import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../../components/CardSegment';
import { LIST_OVERRIDES } from '../../../components/listOverrides';
import { useRefreshControl } from '../../../components/useRefreshControl';
import type { LocalTask } from '../../../sync';
import { sizes, spacing, useLayout } from '../../../theme';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { groupTasks, type TaskGroupName } from '../services/groupTasks';
import { MyTaskRow } from './MyTaskRow';
import { TaskGroupLabel } from './TaskGroupLabel';

interface MyTaskListProps {
  tasks: LocalTask[];
  onRefresh: () => unknown;
}

/** Each group looks like one card, but its rows are virtualized. */
export function MyTaskList({ tasks, onRefresh }: MyTaskListProps): ReactNode {
  const { isCompact, gutter } = useLayout();
  const now = useCurrentHour();
  const refreshControl = useRefreshControl(onRefresh);
  const groups = groupTasks(tasks, now);

  function renderItem({ item }: { item: TaskGroupName | LocalTask }) {
    if (typeof item === 'string') {
      return (
        <CardSegment isFirst>
          <TaskGroupLabel name={item} />
        </CardSegment>
      );
    }
    const isLast = groups.some((group) => group.tasks.at(-1) === item);
    return (
      <View style={isLast && styles.lastRow}>
        <CardSegment isLast={isLast}>
          <MyTaskRow task={item} />
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      // The key renews the rows' relative due dates at midnight.
      key={now.getDate()}
      data={groups.flatMap((group) => [group.name, ...group.tasks])}
      overrideProps={LIST_OVERRIDES}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      // By default, a task added at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingTop: isCompact ? gutter : 0,
        paddingHorizontal: gutter,
        paddingBottom: sizes.floatingButtonClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  lastRow: { paddingBottom: spacing.lg },
});
