import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UserPatchSchema } from '../../../api/generated/schemas.gen';
import { Button } from '../../../components/Button';
import { EntryScreen } from '../../../components/EntryScreen';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { useSession } from '../../../contexts/SessionContext';
import { endPasswordReset } from '../../auth/hooks/usePasswordReset';
import { NewPasswordField } from '../components/NewPasswordField';
import { useAccountActions } from '../hooks/useAccountActions';

const DEFAULT_VALUES = { displayName: '', newPassword: '' };

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  const { saveName, savePassword } = useAccountActions();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: DEFAULT_VALUES });
  const mutation = useMutation({
    mutationFn: async ({ displayName, newPassword }: typeof DEFAULT_VALUES) => {
      endPasswordReset();
      // The name goes last, because saving it closes this screen.
      if (newPassword !== '') await savePassword({ newPassword });
      await saveName(displayName.trim());
    },
  });
  const submitForm = handleSubmit((values) => mutation.mutate(values));

  return (
    <EntryScreen title={t('setup.title')} hint={t('setup.hint')}>
      <FormTextField
        control={control}
        name="displayName"
        label={t('name')}
        placeholder={t('namePlaceholder')}
        schema={UserPatchSchema.properties.displayName}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField
        control={control}
        name="newPassword"
        label={t('setup.password')}
        hint={t('setup.passwordHint')}
        isOptional
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('setup.submit')}
        isLoading={mutation.isPending}
        error={mutation.error}
        onPress={submitForm}
      />
      <Button variant="link" label={t('signOut.action')} onPress={signOut} />
    </EntryScreen>
  );
}
