import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import type { NewTaskValues } from '../../../sync';
import { spacing } from '../../../theme';
import { buildBuiltInProperty } from '../../tasks/services/taskProperties';
import { useProjectView } from '../hooks/ProjectViewContext';
import { PropertyChip } from './PropertyChip';

const PICKED_PROPERTY_IDS = ['statusId', 'assigneeIds', 'dueDate', 'priority'] as const;

type PickedValues = Pick<NewTaskValues, (typeof PICKED_PROPERTY_IDS)[number]>;

export function NewTaskDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('views');
  const { projectId, statuses, addTask } = useProjectView();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: '', description: '' },
  });
  const [pickedValues, setPickedValues] = useState<PickedValues>({ statusId: statuses[0]?.id });

  const submitTask = handleSubmit(({ title, description }) => {
    addTask({ ...pickedValues, title: title.trim(), description: description.trim() });
    onClose();
  });

  return (
    <Dialog
      title={t('newTask.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button size="large" label={t('newTask.submit')} onPress={submitTask} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label={t('newTask.titleLabel')}
        placeholder={t('quickAdd.placeholder')}
        schema={TaskCreateSchema.properties.title}
        returnKeyType="done"
        onSubmitEditing={() => void submitTask()}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('newTask.descriptionLabel')}
        placeholder={t('newTask.descriptionPlaceholder')}
        schema={TaskCreateSchema.properties.description}
      />
      <View style={styles.chips}>
        {PICKED_PROPERTY_IDS.map((propertyId) => (
          <PropertyChip
            key={propertyId}
            property={buildBuiltInProperty(propertyId, projectId, statuses)}
            value={pickedValues[propertyId] ?? null}
            onChange={(value) => setPickedValues({ ...pickedValues, [propertyId]: value })}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
