import { pickBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/SubmitButton';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useToast } from '../../../contexts/ToastContext';
import { spacing } from '../../../theme';
import { useUpdateProject } from '../hooks/useUpdateProject';
import { ProjectDetailsFields, type ProjectDetails } from './ProjectDetailsFields';

export function ProjectDetailsForm({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  const { showToast } = useToast();
  const { name, description, defaultView } = project;
  const { control, formState, handleSubmit, reset } = useForm<ProjectDetails>({
    defaultValues: { name, description, defaultView },
  });
  const { dirtyFields, isDirty } = formState;
  const { discardDialog } = useDiscardConfirmation(isDirty);
  const { mutate, isPending, error } = useUpdateProject(project.id);

  const submitForm = handleSubmit((details) => {
    // Only the edited values are sent, so a colleague's change to another one is kept.
    const patch = pickBy(details, (_value, key) => dirtyFields[key] === true);
    mutate(patch, {
      onSuccess: () => {
        reset(details);
        showToast({ message: t('settings.saved'), tone: 'success' });
      },
    });
  });

  return (
    <Card style={styles.card}>
      <ProjectDetailsFields control={control} onSubmit={() => void submitForm()} />
      {isDirty && (
        <SubmitButton
          label={t('settings.save')}
          isLoading={isPending}
          error={error}
          onPress={submitForm}
        />
      )}
      {discardDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
