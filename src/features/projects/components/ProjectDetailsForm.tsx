import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SubmitButton } from '../../../components/SubmitButton';
import { spacing } from '../../../theme';
import type { ProjectSettingsForm } from '../hooks/useProjectSettingsForm';
import { ProjectDetailsFields } from './ProjectDetailsFields';

export function ProjectDetailsForm({ form }: { form: ProjectSettingsForm }): ReactNode {
  const { t } = useTranslation('projects');
  const { control, isDirty, isPending, error, submitForm } = form;

  return (
    <Card style={styles.card}>
      <ProjectDetailsFields control={control} onSubmit={submitForm} />
      {isDirty && (
        <SubmitButton
          label={t('settings.save')}
          isLoading={isPending}
          error={error}
          onPress={submitForm}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
