import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { useScopedTask } from '../../../sync';
import { useMarkAssignmentRead } from '../../notifications/hooks/useMarkNotificationRead';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { buildTaskProperties } from '../../tasks/services/taskProperties';
import { TaskContent } from './TaskContent';

interface TaskBodyProps {
  projectId: string;
  taskId: string;
  isSideBySide?: boolean;
  /** The way back from "No access". */
  onBack?: () => void;
}

/** Loads a task and shows it, or the reason that it cannot be shown. */
export function TaskBody({ projectId, taskId, isSideBySide, onBack }: TaskBodyProps): ReactNode {
  const projectQuery = useProjectQuery(projectId);
  const taskQuery = useScopedTask(projectId, taskId);
  useMarkAssignmentRead(taskId);
  return (
    <QueryView query={projectQuery} onBack={onBack}>
      {(project) => (
        <QueryView query={taskQuery} onBack={onBack}>
          {({ task, statuses, fields }) =>
            task ? (
              <TaskContent
                key={task.id}
                isSideBySide={isSideBySide}
                project={project}
                task={task}
                properties={buildTaskProperties(projectId, statuses, fields)}
              />
            ) : (
              <DeletedTaskView projectId={projectId} />
            )
          }
        </QueryView>
      )}
    </QueryView>
  );
}

function DeletedTaskView({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <EmptyView
      illustration="trash"
      title={t('detail.missingTitle')}
      hint={t('detail.missingHint')}
      secondaryAction={{
        label: t('recentlyDeleted.title'),
        onPress: () => navigation.navigate('DeletedTasks', { projectId }),
      }}
    />
  );
}
