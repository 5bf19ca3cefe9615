import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, useTheme, type ColorName } from '../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  isActive?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  color,
  size = 22,
  isActive = false,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isActive && { backgroundColor: colors.accentTint }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={isActive ? 'accentText' : color} />
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
  },
  badge: { position: 'absolute', top: 1, right: 1 },
});
