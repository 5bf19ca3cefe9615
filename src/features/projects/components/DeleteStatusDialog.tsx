import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteStatus, type Status } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SelectField } from '../../../components/SelectField';
import { useProjectContentMutation } from '../hooks/useProjectContent';
import { buildStatusOptions } from './StatusPill';

interface DeleteStatusDialogProps {
  projectId: string;
  status: Status;
  statuses: Status[];
  taskCount: number;
  onClose: () => void;
}

export function DeleteStatusDialog({
  projectId,
  status,
  statuses,
  taskCount,
  onClose,
}: DeleteStatusDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const otherStatuses = statuses.filter(({ id }) => id !== status.id);
  const [selectedStatusId, setSelectedStatusId] = useState<string>();
  // The server needs a target even for an empty status, which can still hold deleted tasks.
  const targetId = taskCount > 0 ? selectedStatusId : otherStatuses[0]?.id;
  const { mutateAsync } = useProjectContentMutation(projectId, (targetStatusId: string) =>
    deleteStatus({ path: { statusId: status.id }, query: { targetStatusId } }),
  );

  return (
    <ConfirmDialog
      title={t('deletion.title', { name: status.name })}
      message={t('statuses.deleteMessage', { count: taskCount })}
      confirmLabel={t('statuses.deleteAction')}
      isDestructive
      isConfirmDisabled={!targetId}
      requiresConnection
      onConfirm={() => targetId && mutateAsync(targetId)}
      onClose={onClose}
    >
      {taskCount > 0 && (
        <SelectField
          label={t('statuses.deleteTarget')}
          options={buildStatusOptions(otherStatuses)}
          value={selectedStatusId}
          onChange={setSelectedStatusId}
        />
      )}
      {status.id === statuses.at(-1)?.id && (
        <AppText variant="callout" color="warning">
          {t('statuses.deleteCompletedWarning', { name: otherStatuses.at(-1)?.name ?? '' })}
        </AppText>
      )}
    </ConfirmDialog>
  );
}
