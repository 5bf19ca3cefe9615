import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { sizes, spacing, useLayout } from '../../../../theme';

export function BrowseChannelsRow(): ReactNode {
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (
    <Touchable
      aria-label={t('browser.title')}
      onPress={() => navigation.navigate('ChannelBrowser')}
      style={styles.row}
    >
      <View style={[styles.icon, isCompact && styles.compactIcon]}>
        <Icon name="compass-outline" size={19} color="textMuted" />
      </View>
      <AppText color="textMuted" numberOfLines={1} style={styles.label}>
        {t('browser.title')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  icon: { alignItems: 'center', width: 24 },
  compactIcon: { width: 36 },
  label: { flex: 1 },
});
