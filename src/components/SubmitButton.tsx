import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../i18n';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { InlineError } from './InlineError';
import { OfflineNotice } from './OfflineNotice';

/** Submits a form to the server. Shows the request's `error`, and is disabled offline. */
export function SubmitButton({
  error,
  ...buttonProps
}: ButtonProps & { error?: unknown }): ReactNode {
  return (
    <View style={styles.container}>
      <InlineError message={error ? getErrorText(error) : null} />
      <Button size="large" requiresConnection {...buttonProps} />
      <OfflineNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
