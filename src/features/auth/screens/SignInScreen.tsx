import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../../api/ApiError';
import { PasswordSignInSchema } from '../../../api/generated/schemas.gen';
import { Button } from '../../../components/Button';
import { EntryScreen } from '../../../components/EntryScreen';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { useSession } from '../../../contexts/SessionContext';
import { getErrorText } from '../../../i18n';
import { spacing } from '../../../theme';
import { normalizeEmail } from '../../../utils/email';
import { EmailField } from '../components/EmailField';
import { SignInNotice } from '../components/SignInNotice';
import { useMagicLinkRequest, usePasswordSignIn } from '../hooks/useSignInMutations';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { expiredEmail } = useSession();
  const signIn = usePasswordSignIn();
  const linkRequest = useMagicLinkRequest();
  const { control, handleSubmit, getValues, trigger, clearErrors, setFocus } = useForm({
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const getEmail = () => normalizeEmail(getValues('email'));
  const submitPassword = handleSubmit(({ password }) => {
    linkRequest.reset();
    signIn.mutate({ email: getEmail(), password });
  });

  async function requestLink() {
    signIn.reset();
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = getEmail();
    linkRequest.mutate(email, { onSuccess: () => navigation.navigate('VerifyCode', { email }) });
  }

  const error = signIn.error ?? linkRequest.error;
  const errorText = error && getErrorText(error);
  const isPasswordError = error instanceof ApiError && error.code === 'invalid_credentials';

  return (
    <EntryScreen title={t('appName')} titleVariant="display" hint={t('tagline')}>
      <SignInNotice />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('password')}
        schema={PasswordSignInSchema.properties.password}
        error={isPasswordError ? errorText : null}
        secureTextEntry
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <View style={styles.actions}>
        <InlineError message={isPasswordError ? null : errorText} />
        <Button
          size="large"
          label={t('signIn')}
          isLoading={signIn.isPending}
          onPress={submitPassword}
        />
        <Button
          size="large"
          variant="secondary"
          icon="mail-outline"
          label={t('sendLink')}
          isLoading={linkRequest.isPending}
          onPress={requestLink}
        />
        <View style={styles.links}>
          <Button
            variant="link"
            label={t('forgotPassword')}
            onPress={() =>
              navigation.navigate('RequestCode', { email: getEmail(), purpose: 'resetPassword' })
            }
          />
          <Button
            variant="link"
            label={t('createAccount')}
            onPress={() =>
              navigation.navigate('RequestCode', { email: getEmail(), purpose: 'signUp' })
            }
          />
        </View>
      </View>
    </EntryScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
