import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { listNotifications, type Notification } from '../../../api/generated';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useRefreshList, type LocalQueryResult } from '../../../sync';
import { getInboxQueryKey } from '../queryKeys';
import { useUnreadNotificationCount } from './useUnreadNotificationCount';

interface InboxQuery extends Omit<LocalQueryResult<Notification[]>, 'isPending'> {
  hasNextPage: boolean;
  isFetching: boolean;
  loadNextPage: () => void;
}

/** Pages through the inbox. Offline, and until the first page loads, `data` is the cached list. */
export function useInboxQuery(isUnreadOnly: boolean): InboxQuery {
  const workspaceId = useWorkspace().id;
  const unreadCount = useUnreadNotificationCount();
  const refreshList = useRefreshList();
  const cachedQuery = useWorkspaceList('notifications');
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: getInboxQueryKey(workspaceId, isUnreadOnly),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const query = { workspaceId, unreadOnly: isUnreadOnly, cursor };
      return (await listNotifications({ query, signal })).data;
    },
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextCursor,
    // A notification that arrives between two requests shifts an item onto the next page.
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap((page) => page.items),
        ({ id }) => id,
      ),
    // Only the cached list is kept current while the inbox is closed.
    gcTime: 0,
  });

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  const cachedItems = cachedQuery.data?.filter(({ isRead }) => !(isUnreadOnly && isRead));
  // Unread notifications that are older than the cached page must not read as an empty inbox.
  const isCacheIncomplete = cachedItems?.length === 0 && unreadCount > 0;
  return {
    data: data ?? (isCacheIncomplete ? undefined : cachedItems),
    error,
    refetch: () => refreshList('notifications'),
    hasNextPage,
    isFetching,
    loadNextPage,
  };
}
