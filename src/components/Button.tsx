import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../sync';
import { radius, sizes, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ghost' | 'tinted' | 'link';

interface ButtonAppearance {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
  paddingHorizontal: number;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: { foreground: 'onAccent', background: 'accentFill', paddingHorizontal: spacing.lg },
  danger: { foreground: 'onAccent', background: 'dangerFill', paddingHorizontal: spacing.lg },
  secondary: { foreground: 'text', border: 'border', paddingHorizontal: spacing.lg },
  ghost: { foreground: 'textBody', paddingHorizontal: spacing.md },
  tinted: { foreground: 'accentText', background: 'accentTint', paddingHorizontal: spacing.md },
  link: { foreground: 'accentText', paddingHorizontal: 0 },
};

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button while offline. */
  requiresConnection?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  requiresConnection = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { foreground, background, border, paddingHorizontal } = APPEARANCES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || (requiresConnection && !isOnline)}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[
        styles.button,
        size === 'large' && styles.large,
        { paddingHorizontal },
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        weight={foreground === 'onAccent' ? 'bold' : 'semibold'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: 50 },
  label: { flexShrink: 1 },
});
