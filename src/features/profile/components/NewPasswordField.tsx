import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordChangeSchema } from '../../../api/generated/schemas.gen';
import { FormTextField, type FormTextFieldProps } from '../../../components/FormTextField';

export function NewPasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation('profile');
  const schema = PasswordChangeSchema.properties.newPassword;
  return (
    <FormTextField
      schema={schema}
      placeholder={t('password.placeholder', { minLength: schema.minLength })}
      secureTextEntry
      autoComplete="new-password"
      returnKeyType="done"
      {...props}
    />
  );
}
