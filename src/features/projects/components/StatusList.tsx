import { countBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateStatus, type Status } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { moveItem } from '../../../components/reorder/moveItem';
import { useToast } from '../../../contexts/ToastContext';
import { useTheme } from '../../../theme';
import { useProjectContentMutation, type ProjectContent } from '../hooks/useProjectContent';
import { canConfigureProject } from '../services/canConfigureProject';
import { MAX_STATUS_COUNT, MIN_STATUS_COUNT } from '../services/projectLimits';
import { DeleteStatusDialog } from './DeleteStatusDialog';
import { EditableList } from './EditableList';
import { StatusDialog } from './StatusDialog';

interface StatusMove {
  status: Status;
  order: number;
}

type DialogState =
  | { type: 'edit' | 'delete'; status: Status }
  | { type: 'move'; move: StatusMove; name: string; previousName: string };

export function StatusList({ project, statuses, tasks }: ProjectContent): ReactNode {
  const { t } = useTranslation('projects');
  const { tones } = useTheme();
  const { showErrorToast } = useToast();
  const [dialog, setDialog] = useState<DialogState | null>(null);
  const { mutateAsync: moveStatus } = useProjectContentMutation(
    project.id,
    ({ status, order }: StatusMove) =>
      updateStatus({ path: { statusId: status.id }, body: { order } }),
  );
  const completedStatus = statuses.at(-1);
  const taskCounts = countBy(tasks, (task) => task.statusId);
  const closeDialog = () => setDialog(null);

  async function requestMove(status: Status, order: number) {
    const move = { status, order };
    const lastStatus = moveItem(statuses, status, order).at(-1);
    if (lastStatus && completedStatus && lastStatus !== completedStatus) {
      setDialog({ type: 'move', move, name: lastStatus.name, previousName: completedStatus.name });
    } else {
      await moveStatus(move).catch(showErrorToast);
    }
  }

  function getSubtitle(status: Status) {
    const taskCount = t('taskCount', { count: taskCounts[status.id] ?? 0 });
    return status === completedStatus ? t('statuses.completed', { taskCount }) : taskCount;
  }

  return (
    <>
      <EditableList
        title={t('statuses.count', { count: statuses.length, limit: MAX_STATUS_COUNT })}
        items={statuses}
        isEditable={canConfigureProject(project)}
        getSubtitle={getSubtitle}
        renderLeading={(status) => (
          <IconTile
            icon={status === completedStatus ? 'checkmark-circle' : 'ellipse'}
            tone={status.color}
            iconColor={tones[status.color].hue}
          />
        )}
        deleteDisabledReason={
          statuses.length > MIN_STATUS_COUNT ? undefined : t('errors.status_minimum_reached')
        }
        onEdit={(status) => setDialog({ type: 'edit', status })}
        onMove={requestMove}
        onDelete={(status) => setDialog({ type: 'delete', status })}
      />
      {dialog?.type === 'edit' && (
        <StatusDialog projectId={project.id} status={dialog.status} onClose={closeDialog} />
      )}
      {dialog?.type === 'delete' && (
        <DeleteStatusDialog
          projectId={project.id}
          status={dialog.status}
          statuses={statuses}
          taskCount={taskCounts[dialog.status.id] ?? 0}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'move' && (
        <ConfirmDialog
          title={t('statuses.reorderTitle', { name: dialog.name })}
          message={t('statuses.reorderMessage', {
            name: dialog.name,
            previousName: dialog.previousName,
          })}
          confirmLabel={t('statuses.reorder')}
          requiresConnection
          onConfirm={() => moveStatus(dialog.move)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
