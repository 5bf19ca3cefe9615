import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createProject } from '../../../api/generated';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/SubmitButton';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useListMutation } from '../../../sync';
import { spacing } from '../../../theme';
import type { ProjectFormValues } from '../hooks/useProjectSettingsForm';
import { PrivacyRow } from './PrivacyRow';
import { ProjectDetailsFields } from './ProjectDetailsFields';

/** Creates a project and opens it. Mount it only while it is open. */
export function NewProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const workspaceId = useWorkspace().id;
  const [isPrivate, setIsPrivate] = useState(false);
  const { control, formState, handleSubmit } = useForm<ProjectFormValues>({
    defaultValues: { name: '', description: '', defaultView: 'kanban' },
  });
  const { mutate, isPending, error } = useListMutation('projects', (details: ProjectFormValues) =>
    createProject({ body: { ...details, isPrivate, workspaceId } }),
  );

  const submitForm = handleSubmit((details) => {
    if (isPending) return;
    mutate(details, {
      onSuccess: ({ data: project }) => {
        onClose();
        navigation.navigate('Project', { projectId: project.id });
      },
    });
  });

  return (
    <Dialog
      title={t('newProject')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('createProject')}
          isLoading={isPending}
          error={error}
          onPress={submitForm}
        />
      }
    >
      <ProjectDetailsFields control={control} autoFocus onSubmit={() => void submitForm()} />
      <PrivacyRow isPrivate={isPrivate} onChange={setIsPrivate} style={styles.privacyRow} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  privacyRow: { marginTop: -spacing.sm },
});
