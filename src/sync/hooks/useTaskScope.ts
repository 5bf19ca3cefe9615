import { useMemo } from 'react';

import type { FieldDef, Status } from '../../api/generated';
import { isEntryUnapplied } from '../pending/PendingRows';
import { applyPendingTaskMutations, type LocalTask } from '../pending/pendingTasks';
import { getScopeQueryKey } from '../queryKeys';
import type { TaskScopeState } from '../scopes/taskScope';
import { useOutboxEntries } from './useOutbox';
import { type LocalQueryResult, useScopeQuery } from './useScopeQuery';

interface ProjectSchema {
  statuses: Status[];
  fields: FieldDef[];
}

export interface LocalTaskScope extends ProjectSchema {
  /** Sorted by `order`. */
  tasks: LocalTask[];
}

export interface ScopedTask extends ProjectSchema {
  /** Undefined when the task is deleted. */
  task: LocalTask | undefined;
  /** The `updatedAt` of the server's copy. Undefined until the server has the task. */
  serverUpdatedAt: string | undefined;
}

function useServerTasks(projectId: string): LocalQueryResult<TaskScopeState> {
  return useScopeQuery(
    (workspaceId) => getScopeQueryKey(workspaceId, projectId),
    (workspace) => workspace.tasks.getReplica(projectId),
  );
}

/** Keeps a project's tasks in memory, so that its screen opens without reading storage. */
export function usePreloadedTasks(projectId: string): void {
  useServerTasks(projectId);
}

export function useTaskScope(projectId: string): LocalQueryResult<LocalTaskScope> {
  const { data: state, ...query } = useServerTasks(projectId);
  const entries = useOutboxEntries((entry) => isEntryUnapplied(entry, projectId, state?.revision));
  const data = useMemo(() => {
    if (!state) {
      return undefined;
    }
    const { items, statuses, fields } = state;
    return { tasks: applyPendingTaskMutations(items, statuses, entries), statuses, fields };
  }, [state, entries]);
  return { ...query, data };
}

/** A project's statuses and fields, without the cost of replaying the outbox over its tasks. */
export function useProjectSchema(projectId: string): ProjectSchema | undefined {
  return useServerTasks(projectId).data;
}

/** One task of a project. It replays only that task's entries, so a list row can afford it. */
export function useScopedTask(projectId: string, taskId: string): LocalQueryResult<ScopedTask> {
  const { data: state, ...query } = useServerTasks(projectId);
  const entries = useOutboxEntries(
    (entry) =>
      entry.mutation.targetId === taskId && isEntryUnapplied(entry, projectId, state?.revision),
  );
  const data = useMemo(() => {
    if (!state) {
      return undefined;
    }
    const { items, statuses, fields } = state;
    const serverTasks = items.filter(({ id }) => id === taskId);
    const [task] = applyPendingTaskMutations(serverTasks, statuses, entries);
    return { task, statuses, fields, serverUpdatedAt: serverTasks[0]?.updatedAt };
  }, [state, entries, taskId]);
  return { ...query, data };
}
