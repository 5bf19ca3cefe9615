import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useMyTasks } from '../../../sync';
import { sizes, spacing, useLayout } from '../../../theme';
import { MyTaskRow } from '../components/MyTaskRow';
import { MyTasksEmptyView } from '../components/MyTasksEmptyView';
import { NewMyTaskDialog } from '../components/NewMyTaskDialog';
import { TaskGroupLabel } from '../components/TaskGroupLabel';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { groupTasks } from '../services/groupTasks';

export function MyTasksScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { gutter } = useLayout();
  const now = useCurrentHour();
  const tasksQuery = useMyTasks(useWorkspace().id);
  const refreshControl = useRefreshControl(tasksQuery.refetch);
  const [isCreating, setIsCreating] = useState(false);
  const openDialog = () => setIsCreating(true);

  return (
    <Screen title={t('tasks.title')} maxWidth={sizes.listWidth}>
      <QueryView query={tasksQuery}>
        {(tasks) =>
          tasks.length === 0 ? (
            <MyTasksEmptyView onCreateTask={openDialog} />
          ) : (
            <>
              <FlashList
                // The key renews the rows' relative due dates at midnight.
                key={now.getDate()}
                data={groupTasks(tasks, now).flatMap((group) => [group.name, ...group.tasks])}
                keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
                getItemType={(item) => typeof item}
                renderItem={({ item }) =>
                  typeof item === 'string' ? (
                    <TaskGroupLabel name={item} />
                  ) : (
                    <MyTaskRow task={item} />
                  )
                }
                // By default, a task added at the top would be inserted out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={refreshControl}
                contentContainerStyle={{
                  paddingTop: spacing.sm,
                  paddingHorizontal: gutter,
                  paddingBottom: sizes.floatingButtonClearance,
                }}
              />
              <FloatingActionButton label={t('create.task')} onPress={openDialog} />
            </>
          )
        }
      </QueryView>
      {isCreating && <NewMyTaskDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
