import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface FloatingActionButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

export function FloatingActionButton({
  label,

  ...touchableProps
}: FloatingActionButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors.accent, boxShadow: shadows.raised }]}
      {...touchableProps}
    >
      <Icon name="add" size={32} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 58,
    borderRadius: radius.full,
  },
});
