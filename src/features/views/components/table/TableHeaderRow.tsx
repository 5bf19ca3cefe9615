import type { ReactNode } from 'react';

import type { TableLayout } from '../../hooks/useTableLayout';
import type { TableColumn } from '../../services/tableColumns';
import type { TaskSort } from '../../services/taskSort';
import { TableHeaderCell } from './TableHeaderCell';
import { TableRowFrame } from './TableRowFrame';

interface TableHeaderRowProps {
  layout: TableLayout;
  sort: TaskSort | null;
  onSortChange: (sort: TaskSort | null) => void;
}

export function TableHeaderRow({ layout, sort, onSortChange }: TableHeaderRowProps): ReactNode {
  const renderCell = ({ property, width }: TableColumn) => (
    <TableHeaderCell
      key={property.id}
      property={property}
      width={width}
      sortDirection={sort?.propertyId === property.id ? sort.direction : null}
      onSortChange={onSortChange}
    />
  );

  return (
    <TableRowFrame
      layout={layout}
      backgroundColor="surface"
      titleCell={renderCell(layout.titleColumn)}
      renderCell={renderCell}
    />
  );
}
