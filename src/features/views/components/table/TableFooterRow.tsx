import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import type { LocalTask } from '../../../../sync';
import { spacing } from '../../../../theme';
import { formatNumber } from '../../../tasks/services/numberText';
import { useProjectView } from '../../hooks/ProjectViewContext';
import type { TableLayout } from '../../hooks/useTableLayout';
import { sumNumberValues } from '../../services/tableColumns';
import { AddTaskButton } from '../AddTaskButton';
import { ROW_HEIGHT, TableCell } from './TableCell';
import { TableRowFrame } from './TableRowFrame';

interface TableFooterRowProps {
  layout: TableLayout;
  /** The tasks that pass the filter. */
  tasks: LocalTask[];
  onAddTask: () => void;
}

export function TableFooterRow({ layout, tasks, onAddTask }: TableFooterRowProps): ReactNode {
  const { t } = useTranslation('views');
  const { canEdit } = useProjectView();

  return (
    <TableRowFrame
      layout={layout}
      backgroundColor="surface"
      style={styles.row}
      titleCell={
        <TableCell width={layout.titleColumn.width}>
          {canEdit && <AddTaskButton onPress={onAddTask} style={styles.content} />}
        </TableCell>
      }
      renderCell={({ property, width }) => (
        <TableCell key={property.id} width={width}>
          {property.type === 'number' && (
            <AppText variant="callout" color="textMuted" align="right" style={styles.content}>
              {t('table.sum', { sum: formatNumber(sumNumberValues(tasks, property.id)) })}
            </AppText>
          )}
        </TableCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, borderTopWidth: 1, borderBottomWidth: 0 },
  content: { paddingHorizontal: spacing.md },
});
