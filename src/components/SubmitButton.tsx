import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../i18n';
import { useIsOnline } from '../sync';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { InlineError } from './InlineError';
import { OfflineNotice } from './OfflineNotice';

/** Submits a form to the server. Offline it is disabled, and a notice replaces the `error`. */
export function SubmitButton({
  error,
  ...buttonProps
}: ButtonProps & { error?: unknown }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <InlineError message={error && isOnline ? getErrorText(error) : null} />
      <Button size="large" requiresConnection {...buttonProps} />
      <OfflineNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
