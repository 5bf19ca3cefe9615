import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { PendingMark } from '../../../components/PendingMark';
import { usePopover } from '../../../components/usePopover';
import type { LocalTask } from '../../../sync';
import { useCopyTaskLink } from '../../tasks/hooks/useCopyTaskLink';
import { TaskMenu } from '../../tasks/components/TaskMenu';

interface TaskHeaderActionsProps {
  task: LocalTask;
  onDeleted: () => void;
}

export function TaskHeaderActions({ task, onDeleted }: TaskHeaderActionsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { anchorRef, isVisible, open, close } = usePopover();
  const copyLink = useCopyTaskLink(task);

  function openMenu(): void {
    // The blur saves a focused field before the menu can duplicate or delete the task.
    Keyboard.dismiss();
    open();
  }

  return (
    <>
      <PendingMark state={task.localState} hasLabel />
      <IconButton icon="link-outline" label={t('copyLink')} onPress={copyLink} />
      <IconButton
        ref={anchorRef}
        icon="ellipsis-horizontal"
        label={t('menu.label')}
        onPress={openMenu}
      />
      {isVisible && (
        <TaskMenu task={task} anchorRef={anchorRef} onClose={close} onDeleted={onDeleted} />
      )}
    </>
  );
}
