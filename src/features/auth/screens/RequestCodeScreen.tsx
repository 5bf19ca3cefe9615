import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntryScreen } from '../../../components/EntryScreen';
import { SubmitButton } from '../../../components/SubmitButton';
import { normalizeEmail } from '../../../utils/email';
import { EmailField } from '../components/EmailField';
import { startPasswordReset } from '../hooks/usePasswordReset';
import { useMagicLinkRequest } from '../hooks/useSignInMutations';

type RequestCodeScreenProps = StaticScreenProps<{
  email: string;
  purpose: 'signUp' | 'resetPassword';
}>;

export function RequestCodeScreen({ route }: RequestCodeScreenProps): ReactNode {
  const { purpose } = route.params;
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const linkRequest = useMagicLinkRequest();
  const { control, handleSubmit } = useForm({ defaultValues: { email: route.params.email } });

  const submitForm = handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    linkRequest.mutate(email, {
      onSuccess: () => {
        if (purpose === 'resetPassword') startPasswordReset(email);
        navigation.navigate('VerifyCode', { email });
      },
    });
  });

  return (
    <EntryScreen
      title={t(`requestCode.${purpose}.title`)}
      hint={t(`requestCode.${purpose}.hint`)}
      onBack={() => navigation.goBack()}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        label={t('requestCode.submit')}
        isLoading={linkRequest.isPending}
        error={linkRequest.error}
        onPress={submitForm}
      />
    </EntryScreen>
  );
}
