import { groupBy } from 'es-toolkit';
import { useMemo } from 'react';

import { applyPendingTaskMutations, type LocalTask } from '../pending/pendingTasks';
import { useSyncClient } from './SyncContext';
import { useListQuery } from './useListQuery';
import { useOutboxEntries } from './useOutbox';
import type { LocalQueryResult } from './useScopeQuery';

/** The user's open tasks across a workspace, with the outbox applied. */
export function useMyTasks(workspaceId: string): LocalQueryResult<LocalTask[]> {
  const { userId } = useSyncClient();
  const { data: tasks, error, refetch } = useListQuery('myTasks', workspaceId);
  const { data: projects } = useListQuery('projects', workspaceId);
  const entries = useOutboxEntries(({ mutation }) => mutation.type.startsWith('task.'));
  const data = useMemo(() => {
    if (!tasks || !projects) {
      return undefined;
    }
    const tasksByProjectId = groupBy(tasks, (task) => task.projectId);
    const entriesByProjectId = groupBy(entries, (entry) => entry.mutation.scopeId);
    return projects
      .flatMap(({ id, statuses }) =>
        applyPendingTaskMutations(
          tasksByProjectId[id] ?? [],
          statuses,
          entriesByProjectId[id] ?? [],
        ),
      )
      .filter((task) => !task.completedAt && task.assigneeIds.includes(userId));
  }, [tasks, projects, entries, userId]);
  return { data, error, isPending: !data && !error, refetch };
}
