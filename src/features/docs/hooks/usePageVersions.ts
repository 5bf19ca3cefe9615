import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getPageVersion,
  listPageVersions,
  type PageVersion,
  type PageVersionSummary,
} from '../../../api/generated';
import type { LocalPage } from '../../../sync';
import { getPageVersionQueryKey, getPageVersionsQueryKey } from '../queryKeys';

/** Lists the versions that the server holds, newest first. */
export function usePageVersions(page: LocalPage): UseInfiniteQueryResult<PageVersionSummary[]> {
  return useInfiniteQuery({
    queryKey: getPageVersionsQueryKey(page.id, page.serverVersion ?? page.version),
    queryFn: async ({ pageParam: cursor }) =>
      (await listPageVersions({ path: { pageId: page.id }, query: { cursor } })).data,
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
}

export function usePageVersion(pageId: string, version: number): UseQueryResult<PageVersion> {
  return useQuery({
    queryKey: getPageVersionQueryKey(pageId, version),
    queryFn: async () => (await getPageVersion({ path: { pageId, version } })).data,
    // A version never changes.
    staleTime: Infinity,
  });
}
