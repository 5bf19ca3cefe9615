import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../sync';
import { spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View accessible role="status" style={[styles.banner, { backgroundColor: tones.yellow.tint }]}>
      <Icon name="cloud-offline-outline" size={17} color="warning" />
      <AppText variant="secondary" weight="semibold" color="warning" style={styles.text}>
        {t('connection.banner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: { flexShrink: 1 },
});
