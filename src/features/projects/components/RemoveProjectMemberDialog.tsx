import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeProjectMember, type Member, type Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useListMutation, useTaskScope } from '../../../sync';

interface RemoveProjectMemberDialogProps {
  project: Project;
  member: Member;
  onClose: () => void;
}

export function RemoveProjectMemberDialog({
  project,
  member: { userId, displayName, role },
  onClose,
}: RemoveProjectMemberDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const { mutateAsync } = useListMutation('projects', () =>
    removeProjectMember({ path: { projectId: project.id, userId } }),
  );
  const openTasks = useTaskScope(project.id).data?.tasks.filter(
    (task) => task.completedAt === null && task.assigneeIds.includes(userId),
  );
  const isLosingAccess = role === 'guest' || (role === 'member' && project.isPrivate);

  return (
    <ConfirmDialog
      title={t('members.removeTitle', { name: displayName })}
      message={t(isLosingAccess ? 'members.losesAccess' : 'members.keepsAccess')}
      confirmLabel={t('remove')}
      isDestructive
      requiresConnection
      onConfirm={mutateAsync}
      onClose={onClose}
    >
      {openTasks && (
        <AppText variant="bodyStrong">
          {t('members.unassigned', { count: openTasks.length })}
        </AppText>
      )}
    </ConfirmDialog>
  );
}
