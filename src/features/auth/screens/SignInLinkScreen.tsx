import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/Button';
import { EntryScreen } from '../../../components/EntryScreen';
import { ProgressScreen } from '../../../components/ProgressScreen';
import { getErrorText } from '../../../i18n';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { useMagicLinkSignIn } from '../hooks/useSignInMutations';

export function SignInLinkScreen({ route }: StaticScreenProps<{ token: string }>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { mutate: signIn, error } = useMagicLinkSignIn();
  const errorText = error && getErrorText(error);
  useAnnouncement(errorText);
  useEffect(() => signIn({ token }), [signIn, token]);

  if (!errorText) return <ProgressScreen title={t('link.verifying')} />;
  const canRetry = error instanceof ApiError && error.isTransient;
  return (
    <EntryScreen title={t('link.failed')} hint={errorText}>
      {canRetry && <Button size="large" label={t('retry')} onPress={() => signIn({ token })} />}
      <Button
        size="large"
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('link.backToSignIn')}
        onPress={() => navigation.goBack()}
      />
    </EntryScreen>
  );
}
