import type { Notification } from '../../../api/generated';
import type { WorkspaceLinkTarget } from '../../../utils/links';

export function getNotificationTarget(notification: Notification): WorkspaceLinkTarget {
  const { workspaceId, conversationId, messageId, parentId, projectId, taskId } = notification;
  if (!messageId && projectId && taskId) {
    return { type: 'task', workspaceId, projectId, taskId };
  }
  return {
    type: 'conversation',
    workspaceId,
    conversationId,
    messageId: messageId ?? undefined,
    parentId: parentId ?? undefined,
  };
}
