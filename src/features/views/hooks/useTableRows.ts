import { useState } from 'react';

import type { LocalTask } from '../../../sync';
import { sortTasksByStatus } from '../services/boardColumns';
import { preserveTaskOrder, sortTasksByProperty, type TaskSort } from '../services/taskSort';
import { useProjectView } from './ProjectViewContext';

interface TableRows {
  rows: LocalTask[];
  resetRowOrder: () => void;
}

/**
 * Without `sort`, the rows start in Kanban order and keep their positions when tasks change, so
 * that a row stays in view when its status is edited. A new `sort` or status list resets the order.
 */
export function useTableRows(tasks: LocalTask[], sort: TaskSort | null): TableRows {
  const { statuses, properties, getMember } = useProjectView();
  const createOrder = (previousRows: LocalTask[] = []) => ({
    inputs: { tasks, statuses, sort },
    baseRows: preserveTaskOrder(previousRows, sortTasksByStatus(tasks, statuses)),
  });
  const [{ inputs, baseRows }, setOrder] = useState(createOrder);
  if (sort !== inputs.sort || statuses !== inputs.statuses) setOrder(createOrder());
  else if (tasks !== inputs.tasks) setOrder(createOrder(baseRows));

  const sortProperty = properties.find(({ id }) => id === sort?.propertyId);
  const rows =
    sort && sortProperty
      ? sortTasksByProperty(baseRows, sortProperty, sort.direction, getMember)
      : baseRows;
  return { rows, resetRowOrder: () => setOrder(createOrder()) };
}
