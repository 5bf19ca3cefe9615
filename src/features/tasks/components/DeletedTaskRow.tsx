import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletedTask } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../contexts/ToastContext';
import { formatRelativeTime } from '../../../utils/dates';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { useTaskActions } from '../hooks/useTaskActions';

export function DeletedTaskRow({ task }: { task: DeletedTask }): ReactNode {
  const { t } = useTranslation('tasks');
  const { showToast } = useToast();
  const { data: project } = useProjectQuery(task.projectId);
  const { restoreTask } = useTaskActions(task.projectId);

  function handleRestore(): void {
    restoreTask(task);
    showToast({ message: t('recentlyDeleted.restored'), tone: 'success' });
  }

  return (
    <ListRow
      title={task.title}
      subtitle={t('recentlyDeleted.deletedAt', { time: formatRelativeTime(task.deletedAt) })}
      icon="trash-outline"
      trailing={
        project?.permissions.canEditTasks && (
          <Button
            variant="link"
            label={t('recentlyDeleted.restore')}
            aria-label={t('recentlyDeleted.restoreTask', { title: task.title })}
            onPress={handleRestore}
          />
        )
      }
    />
  );
}
