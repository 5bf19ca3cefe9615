import { compact } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../sync';
import { spacing } from '../theme';
import { Divider } from './Divider';
import { MenuRow, type MenuRowContent } from './MenuRow';
import { Popover, type PopoverProps } from './Popover';

export interface MenuItem extends MenuRowContent {
  onPress: () => unknown;
  isSelected?: boolean;
  hasDividerAbove?: boolean;
  /** While offline, disables the item and shows the reason. */
  requiresConnection?: boolean;
}

export interface MenuProps extends Omit<PopoverProps, 'children'> {
  /** Falsy entries are skipped, so an item can be written as `canEdit && {...}`. */
  items: readonly (MenuItem | false | null | undefined)[];
  header?: ReactNode;
}

export function Menu({ items, header, ...popoverProps }: MenuProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const offlineState = { isDisabled: true, description: t('connection.requiredShort') };

  return (
    <Popover width={260} {...popoverProps}>
      {header}
      <ScrollView role="menu" alwaysBounceVertical={false} contentContainerStyle={styles.items}>
        {compact(items).map((item, index) => (
          <Fragment key={index}>
            {item.hasDividerAbove && index > 0 && <Divider style={styles.divider} />}
            <MenuRow
              item={item.requiresConnection && !isOnline ? { ...item, ...offlineState } : item}
              aria-selected={item.isSelected}
              isSelected={item.isSelected}
              onPress={() => {
                popoverProps.onClose();
                item.onPress();
              }}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Popover>
  );
}

const styles = StyleSheet.create({
  items: { padding: spacing.sm },
  divider: { marginVertical: spacing.xs, marginHorizontal: spacing.md },
});
