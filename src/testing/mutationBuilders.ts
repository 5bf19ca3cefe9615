import { randomUUID } from 'expo-crypto';

import { CONVERSATION_ID, PROJECT_ID, USER_ID, WORKSPACE_ID } from './builders';

export function buildSendMutation(text, overrides = {}) {
  return {
    type: 'message.send',
    scopeId: CONVERSATION_ID,
    targetId: randomUUID(),
    text,
    parentId: null,
    files: [],
    taskReferences: [],
    ...overrides,
  };
}

export function buildTaskUpdateMutation(taskId, patch) {
  return { type: 'task.update', scopeId: PROJECT_ID, targetId: taskId, patch };
}

export function buildOutboxEntry(mutation, overrides = {}) {
  return {
    id: randomUUID(),
    sequence: 1,
    workspaceId: WORKSPACE_ID,
    userId: USER_ID,
    createdAt: '2027-01-08T10:00:00Z',
    mutation,
    status: 'queued',
    uploadedHandles: {},
    ...overrides,
  };
}
