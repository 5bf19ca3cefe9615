import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowContent {
  label: string;
  description?: string | null;
  icon?: IconName;
  leading?: ReactNode;
  /** Displayed in place of `label`, which remains the accessible name. */
  content?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface MenuRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-selected' | 'onPress'
> {
  item: MenuRowContent;
  isSelected?: boolean;
}

export function MenuRow({ item, isSelected = false, ...touchableProps }: MenuRowProps): ReactNode {
  const isCheckbox = touchableProps.role === 'checkbox';
  return (
    <Touchable
      role="menuitem"
      aria-label={item.label}
      accessibilityHint={item.description ?? undefined}
      isDisabled={item.isDisabled}
      style={styles.row}
      {...touchableProps}
    >
      {item.icon && <Icon name={item.icon} color={item.isDestructive ? 'danger' : 'textMuted'} />}
      {item.leading}
      <View style={styles.texts}>
        {item.content ?? (
          <AppText color={item.isDestructive ? 'danger' : 'text'} numberOfLines={2}>
            {item.label}
          </AppText>
        )}
        {item.description ? (
          <AppText variant="secondary" style={styles.description}>
            {item.description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name={isCheckbox ? 'checkbox' : 'checkmark'} color="accentText" />}
      {!isSelected && isCheckbox && <Icon name="square-outline" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  description: { alignSelf: 'stretch' },
});
