import { createContext } from 'react';

import type { Status } from '../../../api/generated';
import type { NewTaskValues } from '../../../sync';
import { useRequiredContext } from '../../../utils/useRequiredContext';
import type { MemberIdentity } from '../../members/hooks/useMemberLookup';
import type { TaskActions } from '../../tasks/hooks/useTaskActions';
import type { buildViewProperties } from '../services/viewProperties';

/** What every row of a view needs. It holds no tasks, so a task change re-renders no other row. */
interface ProjectViewContextValue {
  projectId: string;
  conversationId: string;
  statuses: Status[];
  properties: ReturnType<typeof buildViewProperties>;
  canEdit: boolean;
  getMember: (userId: string) => MemberIdentity;
  taskActions: TaskActions;
  openTask: (taskId: string) => void;
  /** Returns the new task's id. */
  addTask: (values: NewTaskValues) => string;
}

export const ProjectViewContext = createContext<ProjectViewContextValue | null>(null);

export function useProjectView(): ProjectViewContextValue {
  return useRequiredContext(ProjectViewContext, 'ProjectViewContext');
}
