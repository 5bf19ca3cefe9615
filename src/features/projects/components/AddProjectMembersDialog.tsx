import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addProjectMembers, type Project } from '../../../api/generated';
import { ProjectMembersCreateSchema } from '../../../api/generated/schemas.gen';
import { useListMutation } from '../../../sync';
import { MemberSelectionDialog } from '../../members/components/MemberSelectionDialog';

interface AddProjectMembersDialogProps {
  project: Project;
  onClose: () => void;
}

export function AddProjectMembersDialog({
  project,
  onClose,
}: AddProjectMembersDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const request = useListMutation('projects', (userIds: string[]) =>
    addProjectMembers({ path: { projectId: project.id }, body: { userIds } }),
  );

  return (
    <MemberSelectionDialog
      title={t('members.add')}
      getSubmitLabel={(count) => t('members.addCount', { count })}
      isCandidate={({ userId }) => !project.memberIds.includes(userId)}
      maxCount={ProjectMembersCreateSchema.properties.userIds.maxItems}
      request={request}
      onSubmit={(userIds) => request.mutate(userIds, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
