import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { radius, spacing, useTheme } from '../../../../theme';

export function JumpToLatestButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const { colors, shadows } = useTheme();
  return (
    <Button
      variant="secondary"
      icon="arrow-down"
      label={t('timeline.jumpToLatest')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card, boxShadow: shadows.raised }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    borderRadius: radius.full,
  },
});
