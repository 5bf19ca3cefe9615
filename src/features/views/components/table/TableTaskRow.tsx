import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalTask } from '../../../../sync';
import { PropertyEditor } from '../../../tasks/components/properties/PropertyEditor';
import { useProjectView } from '../../hooks/ProjectViewContext';
import type { TableLayout } from '../../hooks/useTableLayout';
import type { TableColumn } from '../../services/tableColumns';
import { ROW_HEIGHT, TableCell } from './TableCell';
import { TableRowFrame } from './TableRowFrame';
import { TableTitleCell } from './TableTitleCell';

interface TableTaskRowProps {
  task: LocalTask;
  layout: TableLayout;
  isSelected: boolean;
  /** Receives the task's id when one of its inputs gains the focus, and null when it loses it. */
  onFocusChange: (taskId: string | null) => void;
}

export const TableTaskRow = memo(function TableTaskRow({
  task,
  layout,
  isSelected,
  onFocusChange,
}: TableTaskRowProps): ReactNode {
  return (
    <TableRowFrame
      testID="table-row"
      layout={layout}
      backgroundColor="background"
      isSelected={isSelected}
      titleCell={
        <TableTitleCell
          task={task}
          property={layout.titleColumn.property}
          width={layout.titleColumn.width}
        />
      }
      renderCell={({ property, width }) => (
        <ValueCell key={property.id} task={task} property={property} width={width} />
      )}
      onFocus={() => onFocusChange(task.id)}
      onBlur={() => onFocusChange(null)}
      style={styles.row}
    />
  );
});

type ValueCellProps = Omit<TableColumn, 'offset'> & { task: LocalTask };

const ValueCell = memo(function ValueCell({ task, property, width }: ValueCellProps) {
  const { canEdit, getMember, taskActions } = useProjectView();
  return (
    <TableCell width={width}>
      <PropertyEditor
        isCompact
        task={task}
        property={property}
        isReadOnly={!canEdit}
        getMember={getMember}
        updateTask={taskActions.updateTask}
      />
    </TableCell>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT },
});
