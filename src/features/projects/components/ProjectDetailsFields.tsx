import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProjectCreateSchema, ProjectViewSchema } from '../../../api/generated/schemas.gen';
import { AppText } from '../../../components/AppText';
import { FormTextField } from '../../../components/FormTextField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { spacing } from '../../../theme';
import type { ProjectFormValues } from '../hooks/useProjectSettingsForm';

interface ProjectDetailsFieldsProps {
  control: Control<ProjectFormValues>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function ProjectDetailsFields({
  control,
  autoFocus,
  onSubmit,
}: ProjectDetailsFieldsProps): ReactNode {
  const { t } = useTranslation('projects');
  const { value: defaultView, onChange } = useController({ control, name: 'defaultView' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        schema={ProjectCreateSchema.properties.name}
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        schema={ProjectCreateSchema.properties.description}
        multiline
      />
      <View style={styles.field}>
        <AppText variant="bodyStrong">{t('form.defaultView')}</AppText>
        <SegmentedControl
          label={t('form.defaultView')}
          options={ProjectViewSchema.enum.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={defaultView}
          onChange={onChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
