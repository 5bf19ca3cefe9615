import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EntryScreen } from '../../../components/EntryScreen';
import { SubmitButton } from '../../../components/SubmitButton';
import { endPasswordReset } from '../../auth/hooks/usePasswordReset';
import { NewPasswordField } from '../components/NewPasswordField';
import { usePasswordChange } from '../hooks/usePasswordChange';

export function NewPasswordScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const passwordChange = usePasswordChange(endPasswordReset);
  const { control, handleSubmit } = useForm({ defaultValues: { newPassword: '' } });
  const submitForm = handleSubmit((values) => passwordChange.mutate(values));

  return (
    <EntryScreen title={t('password.resetTitle')} hint={t('password.consequence')}>
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('password.submit')}
        isLoading={passwordChange.isPending}
        error={passwordChange.error}
        onPress={submitForm}
      />
      <Button variant="link" label={t('password.skip')} onPress={endPasswordReset} />
    </EntryScreen>
  );
}
