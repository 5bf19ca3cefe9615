import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Divider } from '../../../../components/Divider';
import { Icon } from '../../../../components/Icon';
import { MenuRow } from '../../../../components/MenuRow';
import { Popover } from '../../../../components/Popover';
import { Touchable } from '../../../../components/Touchable';
import { usePopover } from '../../../../components/usePopover';
import { sizes, spacing } from '../../../../theme';
import type { TaskProperty } from '../../../tasks/services/taskProperties';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { getCondition, isConditionActive } from '../../services/taskFilter';
import { SORT_DIRECTIONS, type TaskSort } from '../../services/taskSort';
import { ConditionEditor } from '../filter/ConditionEditor';
import { TableCell } from './TableCell';

const SORT_ICONS = { ascending: 'arrow-up', descending: 'arrow-down' } as const;

interface TableHeaderCellProps {
  property: TaskProperty;
  width: number;
  sortDirection: TaskSort['direction'] | null;
  onSortChange: (sort: TaskSort | null) => void;
}

/** A column's name, which opens its sort and filter. */
export function TableHeaderCell({
  property,
  width,
  sortDirection,
  onSortChange,
}: TableHeaderCellProps): ReactNode {
  const { t } = useTranslation('views');
  const { anchorRef, isVisible, open, close } = usePopover();
  const { filter } = useTaskFilter(property.projectId);
  const isFiltered = isConditionActive(getCondition(filter, property));

  const toggleSort = (direction: TaskSort['direction']) => {
    close();
    onSortChange(direction === sortDirection ? null : { propertyId: property.id, direction });
  };

  return (
    <TableCell role="columnheader" width={width}>
      <Touchable
        ref={anchorRef}
        aria-label={t(`table.header.${sortDirection ?? 'unsorted'}`, { name: property.name })}
        aria-expanded={isVisible}
        onPress={open}
        style={styles.button}
      >
        <AppText
          variant="secondary"
          weight="bold"
          color={sortDirection || isFiltered ? 'accentText' : 'textMuted'}
          numberOfLines={1}
          style={styles.name}
        >
          {property.name}
        </AppText>
        {sortDirection && <Icon name={SORT_ICONS[sortDirection]} size={14} color="accentText" />}
        {isFiltered && <Icon name="filter" size={14} color="accentText" />}
        {!sortDirection && !isFiltered && <Icon name="chevron-down" size={12} color="textMuted" />}
      </Touchable>
      {isVisible && (
        <Popover anchorRef={anchorRef} title={property.name} onClose={close}>
          <View style={styles.sortOptions}>
            {SORT_DIRECTIONS.map((direction) => (
              <MenuRow
                key={direction}
                item={{ label: t(`table.sort.${direction}`), icon: SORT_ICONS[direction] }}
                aria-selected={direction === sortDirection}
                isSelected={direction === sortDirection}
                onPress={() => toggleSort(direction)}
              />
            ))}
          </View>
          <Divider />
          <AppText role="heading" variant="label" style={styles.filterLabel}>
            {t('filter.title')}
          </AppText>
          <ConditionEditor property={property} />
        </Popover>
      )}
    </TableCell>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
  sortOptions: { padding: spacing.sm },
  filterLabel: { marginTop: spacing.md, marginBottom: -spacing.xs, marginHorizontal: spacing.xl },
});
