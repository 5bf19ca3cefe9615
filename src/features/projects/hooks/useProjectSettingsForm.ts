import { pickBy } from 'es-toolkit';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';
import { useUpdateProject } from './useUpdateProject';

export type ProjectFormValues = Pick<Project, 'name' | 'description' | 'defaultView'>;

export interface ProjectSettingsForm {
  control: Control<ProjectFormValues>;
  isDirty: boolean;
  isPending: boolean;
  error: Error | null;
  submitForm: () => void;
  discardEdits: () => void;
}

/** An unedited value follows `project` and is not sent, so a colleague's change to it is kept. */
export function useProjectSettingsForm(project: Project): ProjectSettingsForm {
  const { t } = useTranslation('projects');
  const { showToast } = useToast();
  const { name, description, defaultView } = project;
  const savedValues = { name, description, defaultView };
  const { control, formState, handleSubmit, reset } = useForm({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty } = formState;
  const { mutate, isPending, error } = useUpdateProject(project.id);
  const resetForm = (values: ProjectFormValues) => reset(values, { keepDirtyValues: false });

  const submitValues = handleSubmit((values) => {
    const patch = pickBy(values, (_value, key) => dirtyFields[key] === true);
    mutate(patch, {
      onSuccess: () => {
        resetForm(values);
        showToast({ message: t('settings.saved'), tone: 'success' });
      },
    });
  });

  return {
    control,
    isDirty,
    isPending,
    error,
    submitForm: () => void submitValues(),
    discardEdits: () => resetForm(savedValues),
  };
}
