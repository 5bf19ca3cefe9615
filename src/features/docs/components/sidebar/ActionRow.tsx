import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../../components/Touchable';
import { sizes, spacing, type ColorName } from '../../../../theme';

interface ActionRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A row of the sidebar that is not a page. */
export function ActionRow({
  icon,
  label,
  color = 'textMuted',
  style,
  ...touchableProps
}: ActionRowProps): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.row, style]} {...touchableProps}>
      <Icon name={icon} size={17} color={color} />
      <AppText color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
  label: { flex: 1 },
});
