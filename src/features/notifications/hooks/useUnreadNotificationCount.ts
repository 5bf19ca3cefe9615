import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useUnreadNotificationsQuery } from './useUnreadNotificationsQuery';

/** The server's count, or after an offline start the count within the cached page. */
export function useUnreadNotificationCount(): number {
  const workspaceId = useWorkspace().id;
  const { data: unreadList } = useUnreadNotificationsQuery();
  const { data: cachedNotifications = [] } = useWorkspaceList('notifications');
  return unreadList
    ? (unreadList.countsByWorkspaceId[workspaceId] ?? 0)
    : cachedNotifications.filter(({ isRead }) => !isRead).length;
}
