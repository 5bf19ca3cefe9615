import { compact } from 'es-toolkit';

import type { Task, TaskCreate, TaskPatch, TaskReferenceIds } from '../../api/generated';
import type { LocalFile } from '../../device/DeviceServices';

export type NewTaskValues = Omit<TaskCreate, 'id' | 'projectId'>;

type MutationPayload =
  | { type: 'task.create'; values: NewTaskValues }
  | { type: 'task.update'; patch: TaskPatch; files?: LocalFile[] }
  | { type: 'task.delete' }
  | { type: 'task.restore'; task: Task }
  | {
      type: 'message.send';
      text: string;
      parentId: string | null;
      files: LocalFile[];
      taskReferences: TaskReferenceIds[];
    }
  | { type: 'message.edit'; text: string }
  | { type: 'message.delete' }
  | { type: 'message.react'; emoji: string; isAdded: boolean }
  | { type: 'message.pin'; isPinned: boolean }
  | { type: 'conversation.read'; sequence: number; parentId: string | null }
  | { type: 'page.create'; parentId: string | null; title: string; contentJson: string }
  | { type: 'page.save'; version: number; title: string; contentJson: string };

/** An action that works offline. It is stored as JSON, so changing a shape needs a migration. */
export type Mutation = MutationPayload & {
  /** The project, conversation or doc space. */
  scopeId: string;
  /** The task, message or page; the conversation itself for `conversation.read`. */
  targetId: string;
};

export interface OutboxEntry {
  /** Also the request's Idempotency-Key. */
  id: string;
  /** The position in the queue. */
  sequence: number;
  workspaceId: string;
  userId: string;
  createdAt: string;
  mutation: Mutation;
  status: 'queued' | 'failed' | 'acknowledged';
  /** Attachment handles of the finished uploads, by `LocalFile.id`. */
  uploadedHandles: Record<string, string>;
  /** Set while `status` is `failed`. */
  error?: { status: number; code: string };
  /** The scope revision that contains the mutation. Set while `status` is `acknowledged`. */
  revision?: number;
}

export function getLocalFiles(mutation: Mutation): LocalFile[] {
  return 'files' in mutation ? (mutation.files ?? []) : [];
}

/** Returns the ids of the rows that must exist on the server before `mutation` is sent. */
export function getRequiredIds(mutation: Mutation): string[] {
  const { targetId } = mutation;
  switch (mutation.type) {
    case 'task.create':
      return compact([targetId, mutation.values.sourceMessageId, mutation.values.sourceTaskId]);
    case 'message.send':
      return compact([
        targetId,
        mutation.parentId,
        ...mutation.taskReferences.map(({ taskId }) => taskId),
      ]);
    case 'page.create':
      return compact([targetId, mutation.parentId]);
    default:
      return [targetId];
  }
}
