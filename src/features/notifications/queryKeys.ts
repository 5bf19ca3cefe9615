import type { QueryKey } from '@tanstack/react-query';

// The "notifications" prefix makes `list.changed` refetch these.
export const UNREAD_NOTIFICATIONS_QUERY_KEY = ['notifications', 'unread'];
export const NOTIFICATION_SETTINGS_QUERY_KEY = ['notifications', 'settings'];

export function getInboxQueryKey(workspaceId: string, isUnreadOnly: boolean): QueryKey {
  return ['notifications', 'inbox', workspaceId, isUnreadOnly];
}

export const NOTIFICATION_PERMISSION_QUERY_KEY = ['notificationPermission'];
