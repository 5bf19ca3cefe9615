import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TextSchema } from '../utils/validation';
import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';
import { SubmitButton } from './SubmitButton';

interface TextInputDialogProps {
  title: string;
  hint?: string;
  label: string;
  placeholder?: string;
  schema: TextSchema;
  initialText?: string;
  submitLabel?: string;
  /** Sends the trimmed text to the server. The dialog closes when the promise resolves. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** A form of one text field, such as a rename. */
export function TextInputDialog({
  title,
  hint,
  initialText = '',
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: TextInputDialogProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: initialText } });
  const mutation = useMutation({
    mutationFn: (text: string) => onSubmit(text),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ text }) => {
    if (!mutation.isPending) mutation.mutate(text.trim());
  });

  return (
    <Dialog
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={submitLabel ?? t('save')}
          isLoading={mutation.isPending}
          error={mutation.error}
          onPress={submitForm}
        />
      }
    >
      {hint !== undefined && <AppText color="textMuted">{hint}</AppText>}
      <FormTextField
        control={control}
        name="text"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...fieldProps}
      />
    </Dialog>
  );
}
