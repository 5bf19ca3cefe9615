import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows and announces `message`. Renders nothing without one. */
export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  const { fontScale } = useLayout();
  useAnnouncement(message, 'high');
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16 * fontScale} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flexShrink: 1 },
});
