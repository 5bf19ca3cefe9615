import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProject, type Project } from '../../../api/generated';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useToast } from '../../../contexts/ToastContext';
import { useProjectMutation } from '../hooks/useProjectMutation';

interface DeleteProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { mutateAsync } = useProjectMutation(async () => {
    await deleteProject({ path: { projectId: project.id } });
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t('deletion.deleted', { name: project.name }) });
  });

  return (
    <ConfirmDialog
      title={t('deletion.title', { name: project.name })}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      isDestructive
      requiresConnection
      onConfirm={mutateAsync}
      onClose={onClose}
    />
  );
}
