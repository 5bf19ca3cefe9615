import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markNotificationRead } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

export function useMarkNotificationRead(): (notificationId: string) => void {
  const refreshList = useRefreshList();
  const { mutate } = useMutation({
    mutationFn: (notificationId: string) => markNotificationRead({ path: { notificationId } }),
    onSuccess: () => refreshList('notifications'),
    // Offline, the request waits for the connection instead of failing.
    networkMode: 'online',
  });
  return mutate;
}

/** Marks the assignment of an open task as read, however the user reached that task. */
export function useMarkAssignmentRead(taskId: string): void {
  const markAsRead = useMarkNotificationRead();
  const { data: notifications } = useWorkspaceList('notifications');
  const notificationId = notifications?.find(
    (item) => item.kind === 'assignment' && item.taskId === taskId && !item.isRead,
  )?.id;

  useEffect(() => {
    if (notificationId) markAsRead(notificationId);
  }, [notificationId, markAsRead]);
}
