import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ActivityEntry, listActivity } from '../../../api/generated';
import { useScopedTask } from '../../../sync';
import { getActivityQueryKey } from '../queryKeys';

/** Newest first. Refetched whenever a change set brings a newer copy of the task. */
export function useActivityQuery(
  projectId: string,
  taskId: string,
): UseInfiniteQueryResult<ActivityEntry[]> {
  const serverUpdatedAt = useScopedTask(projectId, taskId).data?.serverUpdatedAt;
  return useInfiniteQuery({
    queryKey: getActivityQueryKey(taskId, serverUpdatedAt),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listActivity({ query: { taskId, cursor }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    enabled: serverUpdatedAt !== undefined,
  });
}
