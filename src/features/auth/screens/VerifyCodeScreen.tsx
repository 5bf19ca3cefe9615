import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { EntryScreen } from '../../../components/EntryScreen';
import { TextField } from '../../../components/TextField';
import { useToast } from '../../../contexts/ToastContext';
import { getErrorText } from '../../../i18n';
import { fontFamilies } from '../../../theme';
import { normalizeDigits } from '../../../utils/text';
import { useMagicLinkRequest, useMagicLinkSignIn } from '../hooks/useSignInMutations';

const CODE_LENGTH = 6;

export function VerifyCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const signIn = useMagicLinkSignIn();
  const linkRequest = useMagicLinkRequest();
  const [code, setCode] = useState('');

  function changeCode(text: string) {
    // A pasted code may contain spaces or a hyphen.
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) signIn.mutate({ email, code: digits });
  }

  function resendCode() {
    linkRequest.mutate(email, {
      onError: showErrorToast,
      onSuccess: () => {
        setCode('');
        signIn.reset();
        showToast({ message: t('verifyCode.resent'), tone: 'success' });
      },
    });
  }

  return (
    <EntryScreen
      title={t('verifyCode.title')}
      hint={t('verifyCode.hint', { email })}
      onBack={() => navigation.goBack()}
    >
      <TextField
        label={t('verifyCode.code')}
        value={code}
        onChangeText={changeCode}
        error={signIn.error && getErrorText(signIn.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        size="large"
        label={t('verifyCode.submit')}
        isLoading={signIn.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => signIn.mutate({ email, code })}
      />
      <Button
        variant="link"
        label={t('verifyCode.resend')}
        isLoading={linkRequest.isPending}
        onPress={resendCode}
      />
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fontFamilies.bold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
