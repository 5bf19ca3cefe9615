import type { ReactNode } from 'react';

import { useProjectView } from '../../hooks/ProjectViewContext';
import { groupTasksByStatus } from '../../services/boardColumns';
import type { TaskViewProps } from '../TaskViewProps';
import { Board } from './Board';

export function KanbanView(props: TaskViewProps): ReactNode {
  const { statuses } = useProjectView();
  return <Board {...props} columns={groupTasksByStatus(props.tasks, statuses)} />;
}
