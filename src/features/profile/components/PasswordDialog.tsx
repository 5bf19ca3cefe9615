import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useUser } from '../../../contexts/SessionContext';
import { getErrorText } from '../../../i18n';
import { usePasswordChange } from '../hooks/usePasswordChange';
import { NewPasswordField } from './NewPasswordField';

const CURRENT_PASSWORD_ERROR_CODES = ['current_password_required', 'current_password_incorrect'];

export function PasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('profile');
  const { hasPassword } = useUser();
  const { mutate: savePassword, isPending, error } = usePasswordChange(onClose);
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = handleSubmit(({ currentPassword, newPassword }) =>
    savePassword({ currentPassword: currentPassword || undefined, newPassword }),
  );
  const isFieldError =
    error instanceof ApiError && CURRENT_PASSWORD_ERROR_CODES.includes(error.code);

  return (
    <Dialog
      title={t(hasPassword ? 'password.change' : 'password.set')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('password.submit')}
          isLoading={isPending}
          error={isFieldError ? null : error}
          onPress={submitForm}
        />
      }
    >
      <AppText color="textMuted">{t('password.consequence')}</AppText>
      {hasPassword && (
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('password.current')}
          hint={t('password.currentHint')}
          error={isFieldError ? getErrorText(error) : null}
          secureTextEntry
          autoFocus
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('password.new')}
        autoFocus={!hasPassword}
        onSubmitEditing={() => submitForm()}
      />
    </Dialog>
  );
}
