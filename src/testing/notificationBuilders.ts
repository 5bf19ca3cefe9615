import { randomUUID } from 'expo-crypto';

import type { Notification } from '../api/generated';
import { COLLEAGUE_ID, CONVERSATION_ID, PROJECT_ID, WORKSPACE_ID } from './builders';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    workspaceId: WORKSPACE_ID,
    kind: 'mention',
    actorId: COLLEAGUE_ID,
    title: 'Jonas Lind mentioned you in Launch',
    text: 'Can we close this today?',
    conversationId: CONVERSATION_ID,
    messageId: 'message',
    parentId: null,
    projectId: PROJECT_ID,
    taskId: null,
    isRead: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
