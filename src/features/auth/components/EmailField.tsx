import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../../../components/FormTextField';
import { isEmailAddress } from '../../../utils/email';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      validate={(text) => (isEmailAddress(text) ? undefined : t('invalidEmail'))}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
