import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../../../contexts/SessionContext';
import { useAssignableMembers } from '../../../projects/hooks/useAssignableMembers';
import { useProjectView } from '../../hooks/ProjectViewContext';
import {
  groupTasksByAssignee,
  sortAssignees,
  sortTasksByStatus,
} from '../../services/boardColumns';
import type { TaskViewProps } from '../TaskViewProps';
import { Board } from './Board';

interface PeopleViewProps extends TaskViewProps {
  projectMemberIds: string[];
}

/** Everyone who can be assigned has a column, so that a first task can be dragged to them. */
export function PeopleView({ projectMemberIds, ...viewProps }: PeopleViewProps): ReactNode {
  const { t } = useTranslation('views');
  const { projectId, statuses } = useProjectView();
  const user = useUser();
  const members = useAssignableMembers(projectId);
  const columns = groupTasksByAssignee(
    sortTasksByStatus(viewProps.tasks, statuses),
    sortAssignees(members, user.id, projectMemberIds),
    t('board.unassigned'),
  );
  return <Board {...viewProps} columns={columns} />;
}
