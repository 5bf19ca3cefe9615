import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** When defined, the chip is a checkbox, unless `role` says otherwise. */
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  icon,
  leading,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'accentText' : 'textBody';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
            : { borderColor: colors.border },
        ]}
      >
        {leading}
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <AppText
          variant="callout"
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
