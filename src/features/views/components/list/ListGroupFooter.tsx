import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Status } from '../../../../api/generated';
import { spacing } from '../../../../theme';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { AddTaskButton } from '../AddTaskButton';
import { QuickAddField } from '../QuickAddField';
import { ListGroupSegment } from './ListGroupSegment';

interface ListGroupFooterProps {
  status: Status;
  isAdding: boolean;
  onAddingChange: (isAdding: boolean) => void;
}

export function ListGroupFooter({
  status,
  isAdding,
  onAddingChange,
}: ListGroupFooterProps): ReactNode {
  const { t } = useTranslation('views');
  const { canEdit, addTask } = useProjectView();

  if (!canEdit) return <ListGroupSegment isLast />;
  return (
    <ListGroupSegment isLast>
      {isAdding ? (
        <QuickAddField
          groupId={status.id}
          onAdd={(titles) => titles.forEach((title) => addTask({ title, statusId: status.id }))}
          onClose={() => onAddingChange(false)}
          style={styles.field}
        />
      ) : (
        <AddTaskButton
          aria-label={t('addTaskTo', { name: status.name })}
          onPress={() => onAddingChange(true)}
          style={styles.button}
        />
      )}
    </ListGroupSegment>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.sm },
  button: { gap: spacing.md, minHeight: 48, paddingHorizontal: spacing.lg },
});
