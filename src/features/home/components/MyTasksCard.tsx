import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';
import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useMyTasks, type LocalTask } from '../../../sync';
import { useCurrentHour } from '../hooks/useCurrentHour';
import { groupTasks } from '../services/groupTasks';
import { MyTaskRow } from './MyTaskRow';
import { MyTasksEmptyView } from './MyTasksEmptyView';
import { OverflowRow } from './OverflowRow';
import { SectionCard } from './SectionCard';
import { TaskGroupLabel } from './TaskGroupLabel';

/** The card is not virtualized; the My tasks screen lists the remainder. */
const MAX_GROUP_ROW_COUNT = 8;

export function MyTasksCard({ onCreateTask }: { onCreateTask: () => void }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tasksQuery = useMyTasks(useWorkspace().id);
  const openMyTasks = () => navigation.navigate('MyTasks');

  return (
    <SectionCard title={t('tasks.title')} onSeeAll={openMyTasks}>
      <QueryView query={tasksQuery}>
        {(tasks) =>
          tasks.length === 0 ? (
            <MyTasksEmptyView size="small" onCreateTask={onCreateTask} />
          ) : (
            <UrgentTaskGroups tasks={tasks} onSeeAll={openMyTasks} />
          )
        }
      </QueryView>
    </SectionCard>
  );
}

interface UrgentTaskGroupsProps {
  tasks: LocalTask[];
  onSeeAll: () => void;
}

function UrgentTaskGroups({ tasks, onSeeAll }: UrgentTaskGroupsProps): ReactNode {
  const { t } = useTranslation('home');
  const now = useCurrentHour();
  const groups = groupTasks(tasks, now).filter(
    ({ name }) => name === 'overdue' || name === 'dueSoon',
  );

  if (groups.length === 0) {
    const hint = t('tasks.otherTasks', { count: tasks.length });
    return (
      <EmptyView size="small" illustration="tasks" title={t('tasks.nothingDue')} hint={hint} />
    );
  }
  return groups.map((group) => (
    // The date in the key renews the rows' relative due dates at midnight.
    <View key={`${group.name}-${now.getDate()}`}>
      <TaskGroupLabel name={group.name} isDense />
      {group.tasks.slice(0, MAX_GROUP_ROW_COUNT).map((task) => (
        <View key={task.id}>
          <Divider />
          <MyTaskRow task={task} />
        </View>
      ))}
      <OverflowRow hiddenCount={group.tasks.length - MAX_GROUP_ROW_COUNT} onPress={onSeeAll} />
    </View>
  ));
}
