import { useState } from 'react';

import type { LocalTask } from '../../../sync';
import { sortTasksByStatus } from '../services/boardColumns';
import { preserveTaskOrder, sortTasksByProperty, type TaskSort } from '../services/taskSort';
import { useProjectView } from './ProjectViewContext';

/**
 * Without `sort`, the rows start in Kanban order and then keep their positions until `sort`
 * changes, so that a row stays in view when its status is edited.
 */
export function useTableRows(tasks: LocalTask[], sort: TaskSort | null): LocalTask[] {
  const { statuses, properties, getMember } = useProjectView();
  const [unsorted, setUnsorted] = useState(() => ({
    tasks,
    sort,
    rows: sortTasksByStatus(tasks, statuses),
  }));
  if (tasks !== unsorted.tasks || sort !== unsorted.sort) {
    const previousRows = sort === unsorted.sort ? unsorted.rows : [];
    const rows = preserveTaskOrder(previousRows, sortTasksByStatus(tasks, statuses));
    setUnsorted({ tasks, sort, rows });
  }

  const sortProperty = properties.find(({ id }) => id === sort?.propertyId);
  return sort && sortProperty
    ? sortTasksByProperty(unsorted.rows, sortProperty, sort.direction, getMember)
    : unsorted.rows;
}
