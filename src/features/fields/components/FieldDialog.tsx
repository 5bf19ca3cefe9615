import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createField, updateField, type FieldDef, type Task } from '../../../api/generated';
import { FieldCreateSchema } from '../../../api/generated/schemas.gen';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useProjectContentMutation } from '../../projects/hooks/useProjectContent';
import { getNameErrorText } from '../../projects/services/getNameErrorText';
import {
  buildFormValues,
  buildOptionsPatch,
  countTasksLosingOption,
  getOptionTexts,
  type FieldFormValues,
} from '../services/fieldForm';
import { FieldTypePicker } from './FieldTypePicker';
import { OptionsEditor } from './OptionsEditor';

interface FieldDialogProps {
  projectId: string;
  tasks: readonly Task[];
  /** Without one, the dialog creates a field. */
  field?: FieldDef;
  onClose: () => void;
}

export function FieldDialog({ projectId, tasks, field, onClose }: FieldDialogProps): ReactNode {
  const { t } = useTranslation('fields');
  const defaultValues = buildFormValues(field);
  const { control, formState, getValues, handleSubmit } = useForm({ defaultValues });
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const [affectedTaskCount, setAffectedTaskCount] = useState(0);

  const { mutate, isPending, error } = useProjectContentMutation(
    projectId,
    (values: FieldFormValues) => {
      if (!field) {
        return createField({ body: { ...values, projectId, options: getOptionTexts(values) } });
      }
      // Unedited options are not sent, so an option that a colleague added meanwhile is kept.
      const hasOptionEdits = !isEqual(values.options, defaultValues.options);
      const body = { name: values.name, ...(hasOptionEdits && buildOptionsPatch(values)) };
      return updateField({ path: { fieldId: field.id }, body });
    },
  );
  const nameErrorText = getNameErrorText(error);
  const saveField = () => mutate(getValues(), { onSuccess: onClose });

  const submitForm = handleSubmit(({ options }) => {
    const count = field?.type === 'select' ? countTasksLosingOption(tasks, field.id, options) : 0;
    if (count > 0) setAffectedTaskCount(count);
    else saveField();
  });

  return (
    <>
      <Dialog
        title={t(field ? 'editField' : 'newField')}
        isDirty={formState.isDirty}
        onClose={onClose}
        footer={
          <SubmitButton
            label={t(field ? 'save' : 'createField')}
            isLoading={isPending}
            error={nameErrorText ? null : error}
            onPress={submitForm}
          />
        }
      >
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t(`namePlaceholders.${type}`)}
          schema={FieldCreateSchema.properties.name}
          error={nameErrorText}
          autoFocus={!field}
        />
        {!field && <FieldTypePicker value={type} onChange={setType} />}
        {type === 'select' && <OptionsEditor control={control} getValues={getValues} />}
      </Dialog>
      {affectedTaskCount > 0 && (
        <ConfirmDialog
          title={t('options.deleteTitle')}
          message={t('options.deleteMessage', { count: affectedTaskCount })}
          confirmLabel={t('options.deleteAction')}
          isDestructive
          onConfirm={saveField}
          onClose={() => setAffectedTaskCount(0)}
        />
      )}
    </>
  );
}
