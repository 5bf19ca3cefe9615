import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DocSpace } from '../../../../api/generated';
import { DocSpaceCreateSchema } from '../../../../api/generated/schemas.gen';
import { Dialog } from '../../../../components/Dialog';
import { FormTextField } from '../../../../components/FormTextField';
import { SubmitButton } from '../../../../components/SubmitButton';
import { useSaveSpace, type SpaceValues } from '../../hooks/useSpaceMutations';
import { DEFAULT_SPACE_ICON, SpaceIconField } from './SpaceIconField';

interface SpaceDialogProps {
  /** The space to edit. Without one, the dialog creates a space. */
  space?: DocSpace;
  onClose: () => void;
}

export function SpaceDialog({ space, onClose }: SpaceDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  const saveSpace = useSaveSpace(space?.id);
  const { control, handleSubmit, formState } = useForm<SpaceValues>({
    defaultValues: { name: space?.name ?? '', icon: space?.icon ?? DEFAULT_SPACE_ICON },
  });
  const { field: iconField } = useController({ control, name: 'icon' });

  const submitForm = handleSubmit((values) => {
    if (!saveSpace.isPending) saveSpace.mutate(values, { onSuccess: onClose });
  });

  return (
    <Dialog
      title={t(space ? 'space.edit' : 'space.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t(space ? 'save' : 'space.create')}
          isLoading={saveSpace.isPending}
          error={saveSpace.error}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('space.name')}
        placeholder={t('space.namePlaceholder')}
        schema={DocSpaceCreateSchema.properties.name}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <SpaceIconField value={iconField.value} onChange={iconField.onChange} />
    </Dialog>
  );
}
