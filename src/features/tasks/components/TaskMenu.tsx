import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../../api/generated';
import { Menu, type MenuProps } from '../../../components/Menu';
import { useOpenLink } from '../../../contexts/LinkContext';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { useCopyTaskLink } from '../hooks/useCopyTaskLink';
import { useTaskActions } from '../hooks/useTaskActions';

interface TaskMenuProps extends Omit<MenuProps, 'items'> {
  task: Task;
  /** Listed before the common actions. */
  extraItems?: MenuProps['items'];
  onDeleted?: () => void;
}

export function TaskMenu({
  task,
  extraItems = [],
  onDeleted,
  ...menuProps
}: TaskMenuProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { data: project } = useProjectQuery(task.projectId);
  const { deleteTask, duplicateTask, setTaskCompleted } = useTaskActions(task.projectId);
  const copyLink = useCopyTaskLink(task);
  const { showToast } = useToast();
  const openLink = useOpenLink();
  const workspaceId = useWorkspace().id;
  const canEdit = project?.permissions.canEditTasks;

  function createCopy() {
    const taskId = duplicateTask(task);
    const openCopy = () =>
      openLink({ type: 'task', workspaceId, projectId: task.projectId, taskId });
    showToast({
      message: t('duplicated'),
      tone: 'success',
      action: { label: t('openCopy'), onPress: openCopy },
    });
  }

  const items: MenuProps['items'] = [
    ...extraItems,
    canEdit && {
      label: t(task.completedAt ? 'menu.markOpen' : 'menu.markDone'),
      icon: task.completedAt ? 'ellipse-outline' : 'checkmark-circle-outline',
      hasDividerAbove: true,
      onPress: () => setTaskCompleted(task.id, !task.completedAt, project.statuses),
    },
    { label: t('copyLink'), icon: 'link-outline', onPress: copyLink },
    canEdit && {
      label: t('menu.duplicate'),
      icon: 'copy-outline',
      onPress: createCopy,
    },
    canEdit && {
      label: t('delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => {
        deleteTask(task);
        onDeleted?.();
      },
    },
  ];
  return <Menu title={task.title} items={items} {...menuProps} />;
}
