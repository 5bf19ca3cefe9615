import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components/Screen';
import { useScopedTask } from '../../../sync';
import { sizes } from '../../../theme';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { TaskBody } from '../components/detail/TaskBody';
import { TaskHeaderActions } from '../components/detail/TaskHeaderActions';

export function SingleTaskScreen({
  route,
}: StaticScreenProps<{ projectId: string; taskId: string }>): ReactNode {
  const { projectId, taskId } = route.params;
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { data: project } = useProjectQuery(projectId);
  const task = useScopedTask(projectId, taskId).data?.task;
  return (
    <Screen
      title={project?.name ?? t('task')}
      maxWidth={sizes.pageWidth}
      actions={task && <TaskHeaderActions task={task} onDeleted={() => navigation.goBack()} />}
    >
      <TaskBody projectId={projectId} taskId={taskId} />
    </Screen>
  );
}
