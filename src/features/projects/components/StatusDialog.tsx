import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createStatus, updateStatus, type Status } from '../../../api/generated';
import { StatusCreateSchema } from '../../../api/generated/schemas.gen';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useProjectContentMutation } from '../hooks/useProjectContent';
import { getNameErrorText } from '../services/getNameErrorText';
import { StatusColorField } from './StatusColorField';

type StatusValues = Pick<Status, 'name' | 'color'>;

interface StatusDialogProps {
  projectId: string;
  /** Without one, the dialog creates a status. */
  status?: Status;
  onClose: () => void;
}

export function StatusDialog({ projectId, status, onClose }: StatusDialogProps): ReactNode {
  const { t } = useTranslation('projects');
  const { control, formState, handleSubmit } = useForm<StatusValues>({
    defaultValues: { name: status?.name ?? '', color: status?.color ?? 'purple' },
  });
  const { value: color, onChange: setColor } = useController({ control, name: 'color' }).field;
  const { mutate, isPending, error } = useProjectContentMutation(projectId, (body: StatusValues) =>
    status
      ? updateStatus({ path: { statusId: status.id }, body })
      : createStatus({ body: { ...body, projectId } }),
  );
  const nameErrorText = getNameErrorText(error);
  const submitForm = handleSubmit((values) => mutate(values, { onSuccess: onClose }));

  return (
    <Dialog
      title={t(status ? 'statuses.editTitle' : 'statuses.newTitle')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t(status ? 'save' : 'statuses.create')}
          isLoading={isPending}
          error={nameErrorText ? null : error}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('statuses.namePlaceholder')}
        schema={StatusCreateSchema.properties.name}
        error={nameErrorText}
        autoFocus={!status}
      />
      <StatusColorField value={color} onChange={setColor} />
    </Dialog>
  );
}
