import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import {
  type SearchResultList,
  type SearchResultType,
  searchWorkspace,
} from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';

export function useServerSearchQuery(
  query: string,
  type: SearchResultType | undefined,
): UseInfiniteQueryResult<Pick<SearchResultList, 'items' | 'truncatedTypes'>> {
  const workspaceId = useWorkspace().id;
  return useInfiniteQuery({
    queryKey: ['search', workspaceId, type, query],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await searchWorkspace({ query: { workspaceId, query, type, cursor }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      // A match that is created between two pages shifts a row of the first into the second.
      items: uniqBy(
        pages.flatMap((page) => page.items),
        ({ type, id }) => type + id,
      ),
      truncatedTypes: pages.at(-1)?.truncatedTypes ?? [],
    }),
    // Keeps the previous results in place of a skeleton while the user types.
    placeholderData: keepPreviousData,
    // No event removes a result that was deleted or became inaccessible, so none is retained.
    gcTime: 0,
  });
}
