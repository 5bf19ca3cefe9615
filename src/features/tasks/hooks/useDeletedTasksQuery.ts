import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type DeletedTask, listDeletedTasks } from '../../../api/generated';
import { useTaskScope } from '../../../sync';
import { getDeletedTasksQueryKey } from '../queryKeys';

/** Omits the tasks that are back in the project, by a queued restore or by a colleague's. */
export function useDeletedTasksQuery(projectId: string): UseQueryResult<DeletedTask[]> {
  const activeIds = new Set(useTaskScope(projectId).data?.tasks.map(({ id }) => id));
  return useQuery({
    queryKey: getDeletedTasksQueryKey(projectId),
    queryFn: async ({ signal }) => (await listDeletedTasks({ query: { projectId }, signal })).data,
    select: ({ items }) => items.filter(({ id }) => !activeIds.has(id)),
  });
}
