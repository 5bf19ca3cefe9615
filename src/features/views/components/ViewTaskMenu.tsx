import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuProps } from '../../../components/Menu';
import { useToast } from '../../../contexts/ToastContext';
import type { LocalTask } from '../../../sync';
import { useMessageActions } from '../../chat/hooks/useMessageActions';
import { TaskMenu } from '../../tasks/components/TaskMenu';
import { useProjectView } from '../hooks/ProjectViewContext';

interface ViewTaskMenuProps extends Pick<MenuProps, 'anchorRef' | 'onClose'> {
  task: LocalTask;
  /** The view's own items. They are omitted when the project is read-only. */
  editItems?: MenuProps['items'];
}

/** The task menu with "Share in chat", the alternative to dragging a card into the chat. */
export function ViewTaskMenu({ task, editItems = [], ...menuProps }: ViewTaskMenuProps): ReactNode {
  const { t } = useTranslation('views');
  const { showToast } = useToast();
  const { projectId, conversationId, canEdit } = useProjectView();
  const { sendMessage } = useMessageActions(conversationId);

  const shareTask = () => {
    sendMessage(null, { text: '', files: [], taskReferences: [{ projectId, taskId: task.id }] });
    showToast({ message: t('menu.shared'), tone: 'success' });
  };
  const extraItems: MenuProps['items'] = [
    ...editItems,
    { label: t('menu.share'), icon: 'chatbubbles-outline', onPress: shareTask },
  ];

  return <TaskMenu {...menuProps} task={task} extraItems={canEdit ? extraItems : []} />;
}
