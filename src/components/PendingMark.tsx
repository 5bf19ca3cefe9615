import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PendingMarkProps {
  /** A row's `localState`. Undefined renders nothing. */
  state: 'sending' | 'failed' | undefined;
  hasLabel?: boolean;
}

export function PendingMark({ state, hasLabel = false }: PendingMarkProps): ReactNode {
  const { t } = useTranslation();
  if (!state) return null;

  const label = t(`connection.${state}`);
  const color = state === 'failed' ? 'danger' : 'textMuted';
  return (
    <View accessible role="img" aria-label={label} style={styles.mark}>
      <Icon name={state === 'failed' ? 'alert-circle' : 'time-outline'} size={14} color={color} />
      {hasLabel && (
        <AppText variant="secondary" color={color}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
