import { addDays } from 'date-fns/addDays';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SelectField } from '../../../components/SelectField';
import { useUser } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import { spacing } from '../../../theme';
import { formatCalendarDate } from '../../../utils/dates';
import { useActiveProjects } from '../../../contexts/useActiveProjects';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';

const DUE_OPTIONS = [
  { name: 'today', dayOffset: 0 },
  { name: 'tomorrow', dayOffset: 1 },
  { name: 'nextWeek', dayOffset: 7 },
  { name: 'none', dayOffset: null },
] as const;

/** Creates a task that is assigned to the user. It is queued, so it works offline. */
export function NewMyTaskDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('home');
  const user = useUser();
  const { showToast } = useToast();
  const projects = useActiveProjects();
  const [projectId, setProjectId] = useState(projects[0]?.id ?? '');
  const [dueDayOffset, setDueDayOffset] = useState<number | null>(0);
  const { control, formState, handleSubmit } = useForm({ defaultValues: { title: '' } });
  const { createTask } = useTaskActions(projectId);
  const project = projects.find(({ id }) => id === projectId);

  const submitForm = handleSubmit(({ title }) => {
    if (!project) return;
    const dueDate =
      dueDayOffset === null ? null : formatCalendarDate(addDays(new Date(), dueDayOffset));
    createTask({ title: title.trim(), assigneeIds: [user.id], dueDate });
    showToast({ message: t('newTask.added', { project: project.name }), tone: 'success' });
    onClose();
  });

  return (
    <Dialog
      title={t('create.task')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={t('newTask.submit')}
          isDisabled={!project}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('newTask.title')}
        placeholder={t('newTask.titlePlaceholder')}
        schema={TaskCreateSchema.properties.title}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <SelectField
        label={t('newTask.project')}
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        value={projectId}
        onChange={setProjectId}
      />
      <View>
        <AppText variant="bodyStrong">{t('newTask.due')}</AppText>
        <View role="radiogroup" aria-label={t('newTask.due')} style={styles.dueOptions}>
          {DUE_OPTIONS.map(({ name, dayOffset }) => (
            <Chip
              key={name}
              role="radio"
              label={t(`newTask.dueOptions.${name}`)}
              isSelected={dayOffset === dueDayOffset}
              onPress={() => setDueDayOffset(dayOffset)}
            />
          ))}
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dueOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
