import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { spacing } from '../theme';
import type { TabDefinition } from './tabs';

interface TabButtonProps {
  tab: TabDefinition;
  isActive: boolean;
  badgeCount: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TabButton({
  tab,
  isActive,
  badgeCount,
  onPress,
  style,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`navigation.${tab.name}`);
  const color = isActive ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('navigation.unreadTab', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 63 },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: 2 },
});
