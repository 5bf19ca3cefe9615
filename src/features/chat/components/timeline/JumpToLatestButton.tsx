import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../../components/Badge';
import { Button } from '../../../../components/Button';
import { radius, spacing, useTheme } from '../../../../theme';

interface JumpToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({ unreadCount, onPress }: JumpToLatestButtonProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors, shadows } = useTheme();
  return (
    <View style={styles.container}>
      <Button
        variant="secondary"
        icon="arrow-down"
        label={t('timeline.jumpToLatest')}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors.card, boxShadow: shadows.raised }]}
      />
      <Badge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  button: { borderRadius: radius.full },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
