import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { MenuProps } from '../../../components/Menu';
import { MenuButton } from '../../../components/MenuButton';
import { buildMoveItems } from '../../../components/reorder/buildMoveItems';
import { ReorderableList } from '../../../components/reorder/ReorderableList';
import { SectionLabel } from '../../../components/SectionLabel';
import { useIsOnline } from '../../../sync';
import { spacing } from '../../../theme';

interface EditableListProps<Item> {
  title: string;
  items: readonly Item[];
  isEditable: boolean;
  getSubtitle: (item: Item) => string;
  renderLeading: (item: Item) => ReactNode;
  /** Disables Delete, and is displayed as the reason. */
  deleteDisabledReason?: string;
  onEdit: (item: Item) => void;
  onMove: (item: Item, index: number) => unknown;
  onDelete: (item: Item) => void;
}

/** A project's statuses or fields, which can be edited, reordered and deleted. */
export function EditableList<Item extends { id: string; name: string }>({
  title,
  items,
  isEditable,
  getSubtitle,
  renderLeading,
  deleteDisabledReason,
  onEdit,
  onMove,
  onDelete,
}: EditableListProps<Item>): ReactNode {
  const { t } = useTranslation('projects');
  const canEdit = useIsOnline() && isEditable;

  const buildMenuItems = (item: Item, index: number): MenuProps['items'] => [
    { label: t('edit'), icon: 'create-outline', onPress: () => onEdit(item) },
    ...buildMoveItems(index, items.length, (targetIndex) => onMove(item, targetIndex)),
    {
      label: t('delete'),
      description: deleteDisabledReason,
      icon: 'trash-outline',
      isDestructive: true,
      isDisabled: deleteDisabledReason !== undefined,
      hasDividerAbove: true,
      onPress: () => onDelete(item),
    },
  ];

  return (
    <Card style={styles.card}>
      <SectionLabel label={title} style={styles.title} />
      <ReorderableList
        items={items}
        isDisabled={!canEdit || items.length < 2}
        onMove={onMove}
        renderItem={(item, index) => (
          <ListRow
            hasFixedHeight
            subtitleLineCount={2}
            title={item.name}
            subtitle={getSubtitle(item)}
            leading={renderLeading(item)}
            onPress={canEdit ? () => onEdit(item) : undefined}
            trailing={
              canEdit && (
                <MenuButton
                  label={t('itemMenu', { name: item.name })}
                  title={item.name}
                  items={buildMenuItems(item, index)}
                />
              )
            }
            style={styles.row}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  title: { paddingHorizontal: spacing.lg },
  row: { marginRight: -spacing.sm },
});
