import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useMyTasks } from '../../../sync';
import { sizes, useLayout } from '../../../theme';
import { MyTaskList } from '../components/MyTaskList';
import { MyTasksEmptyView } from '../components/MyTasksEmptyView';
import { NewMyTaskDialog } from '../components/NewMyTaskDialog';

export function MyTasksScreen(): ReactNode {
  const { t } = useTranslation('home');
  const { isCompact } = useLayout();
  const tasksQuery = useMyTasks(useWorkspace().id);
  const [isCreating, setIsCreating] = useState(false);
  const openDialog = () => setIsCreating(true);

  return (
    <Screen
      title={t('tasks.title')}
      maxWidth={sizes.listWidth}
      actions={!isCompact && <Button icon="add" label={t('create.task')} onPress={openDialog} />}
    >
      <QueryView query={tasksQuery}>
        {(tasks) =>
          tasks.length === 0 ? (
            <MyTasksEmptyView onCreateTask={openDialog} />
          ) : (
            <>
              <MyTaskList tasks={tasks} onRefresh={tasksQuery.refetch} />
              {isCompact && <FloatingActionButton label={t('create.task')} onPress={openDialog} />}
            </>
          )
        }
      </QueryView>
      {isCreating && <NewMyTaskDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
