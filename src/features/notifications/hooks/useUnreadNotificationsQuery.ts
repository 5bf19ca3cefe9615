import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listUnreadNotifications, type UnreadNotificationList } from '../../../api/generated';
import { UNREAD_NOTIFICATIONS_QUERY_KEY } from '../queryKeys';

/** Covers all of the user's workspaces. It is not stored, so it has no data after an offline start. */
export function useUnreadNotificationsQuery(): UseQueryResult<UnreadNotificationList> {
  return useQuery({
    queryKey: UNREAD_NOTIFICATIONS_QUERY_KEY,
    queryFn: async ({ signal }) => (await listUnreadNotifications({ signal })).data,
    // The sync client invalidates it, so mounting an app bar need not start a request.
    staleTime: Infinity,
  });
}
