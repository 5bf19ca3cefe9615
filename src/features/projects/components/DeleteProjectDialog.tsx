import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProject, type Project } from '../../../api/generated';
import { TypedConfirmDialog } from '../../../components/TypedConfirmDialog';
import { useToast } from '../../../contexts/ToastContext';
import { useListMutation } from '../../../sync';

interface DeleteProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { mutateAsync } = useListMutation('projects', async () => {
    await deleteProject({ path: { projectId: project.id } });
    navigation.dispatch(StackActions.popToTop());
    showToast({ message: t('deletion.deleted', { name: project.name }) });
  });

  return (
    <TypedConfirmDialog
      title={t('deletion.title', { name: project.name })}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      fieldLabel={t('deletion.nameLabel')}
      expectedText={project.name}
      onConfirm={mutateAsync}
      onClose={onClose}
    />
  );
}
