import { omit, union, without } from 'es-toolkit';

import type { Message } from '../../api/generated';
import type { Mutation, OutboxEntry } from '../outbox/Mutation';
import { PendingRows, type PendingState } from './PendingRows';

/** The `sequence` of a message that the server has not numbered yet. It sorts last. */
export const UNSENT_SEQUENCE = Number.MAX_SAFE_INTEGER;

export type LocalMessage = Message & PendingState;

type SendMutation = Extract<Mutation, { type: 'message.send' }>;

/** Predicts the messages of one conversation after the server has applied `entries`. */
export function applyPendingMessageMutations(
  messages: Message[],
  entries: OutboxEntry[],
): LocalMessage[] {
  if (entries.length === 0) {
    return messages;
  }
  const rows = new PendingRows<LocalMessage>(messages);
  for (const entry of entries) {
    const { mutation } = entry;
    const message = rows.getRow(mutation.targetId);
    if (mutation.type === 'task.create') {
      addTaskReference(rows, mutation.values.sourceMessageId, entry);
    } else if (message) {
      changeMessage(rows, message, entry);
    } else if (mutation.type === 'message.send') {
      addMessage(rows, mutation, entry);
    }
  }
  return rows.getRows();
}

function addMessage(
  rows: PendingRows<LocalMessage>,
  mutation: SendMutation,
  entry: OutboxEntry,
): void {
  const message: Message = {
    id: mutation.targetId,
    conversationId: mutation.scopeId,
    sequence: UNSENT_SEQUENCE,
    kind: 'user',
    senderId: entry.userId,
    text: mutation.text,
    attachments: [],
    reactions: {},
    parentId: mutation.parentId,
    replyCount: 0,
    replySenderIds: [],
    lastReplyAt: null,
    taskReferences: mutation.taskReferences,
    pinnedAt: null,
    editedAt: null,
    deleted: false,
    sentAt: entry.createdAt,
  };
  rows.setPendingRow(message, entry);
  const parent = rows.getRow(mutation.parentId);
  if (parent) {
    rows.setRow({
      ...parent,
      replyCount: parent.replyCount + 1,
      replySenderIds: union(parent.replySenderIds, [entry.userId]),
      lastReplyAt: entry.createdAt,
    });
  }
}

function addTaskReference(
  rows: PendingRows<LocalMessage>,
  messageId: string | null | undefined,
  { mutation }: OutboxEntry,
): void {
  const message = rows.getRow(messageId);
  if (message && !message.taskReferences.some(({ taskId }) => taskId === mutation.targetId)) {
    const reference = { projectId: mutation.scopeId, taskId: mutation.targetId };
    rows.setRow({ ...message, taskReferences: [...message.taskReferences, reference] });
  }
}

function changeMessage(
  rows: PendingRows<LocalMessage>,
  message: LocalMessage,
  entry: OutboxEntry,
): void {
  const { mutation, userId, createdAt } = entry;
  const setChanges = (changes: Partial<LocalMessage>): void =>
    rows.setPendingRow({ ...message, ...changes }, entry);
  switch (mutation.type) {
    case 'message.edit':
      return setChanges({ text: mutation.text, editedAt: createdAt });
    case 'message.pin':
      return setChanges({ pinnedAt: mutation.isPinned ? createdAt : null });
    case 'message.delete':
      // Others can still read a message whose deletion failed, so it stays visible.
      return setChanges(
        entry.status === 'failed'
          ? {}
          : {
              deleted: true,
              text: '',
              attachments: [],
              localFiles: [],
              reactions: {},
              taskReferences: [],
              pinnedAt: null,
            },
      );
    case 'message.react': {
      const { emoji, isAdded } = mutation;
      const previousUserIds = message.reactions[emoji] ?? [];
      const userIds = isAdded ? union(previousUserIds, [userId]) : without(previousUserIds, userId);
      const reactions = { ...message.reactions, [emoji]: userIds };
      return setChanges({ reactions: userIds.length > 0 ? reactions : omit(reactions, [emoji]) });
    }
  }
}
