import {
  addReaction,
  createPage,
  createTask,
  deleteMessage,
  deleteTask,
  type MutationResult,
  pinMessage,
  removeReaction,
  restoreTask,
  unpinMessage,
  updateMessage,
  updatePage,
  updateTask,
} from '../../api/generated';
import type { SocketConnection } from '../SocketConnection';
import { getLocalFiles, type Mutation, type OutboxEntry } from './Mutation';

type HttpMutation = Exclude<Mutation, { type: 'message.send' | 'conversation.read' }>;

/** Sends an entry whose files are uploaded. The server applies a repeated entry once. */
export async function sendEntry(
  entry: OutboxEntry,
  socket: SocketConnection,
): Promise<MutationResult> {
  const { mutation, uploadedHandles } = entry;
  const attachmentHandles = getLocalFiles(mutation).flatMap(({ id }) => uploadedHandles[id] ?? []);
  switch (mutation.type) {
    case 'message.send':
      return socket.sendRequest({
        type: 'send',
        clientId: mutation.targetId,
        conversationId: mutation.scopeId,
        text: mutation.text,
        parentId: mutation.parentId,
        taskReferences: mutation.taskReferences,
        attachmentHandles,
      });
    case 'conversation.read':
      return socket.sendRequest({
        type: 'read',
        clientId: entry.id,
        conversationId: mutation.scopeId,
        sequence: mutation.sequence,
        parentId: mutation.parentId,
      });
    default:
      return (await sendHttpMutation(mutation, entry.id, attachmentHandles)).data;
  }
}

function sendHttpMutation(
  mutation: HttpMutation,
  idempotencyKey: string,
  addedAttachmentHandles: string[],
): Promise<{ data: MutationResult }> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { scopeId, targetId: id } = mutation;
  switch (mutation.type) {
    case 'task.create':
      return createTask({ headers, body: { ...mutation.values, id, projectId: scopeId } });
    case 'task.update': {
      const body = mutation.files ? { ...mutation.patch, addedAttachmentHandles } : mutation.patch;
      return updateTask({ headers, path: { taskId: id }, body });
    }
    case 'task.delete':
      return deleteTask({ headers, path: { taskId: id } });
    case 'task.restore':
      return restoreTask({ headers, path: { taskId: id } });
    case 'message.edit':
      return updateMessage({ headers, path: { messageId: id }, body: { text: mutation.text } });
    case 'message.delete':
      return deleteMessage({ headers, path: { messageId: id } });
    case 'message.react': {
      const request = { headers, path: { messageId: id, emoji: mutation.emoji } };
      return mutation.isAdded ? addReaction(request) : removeReaction(request);
    }
    case 'message.pin': {
      const request = { headers, path: { messageId: id } };
      return mutation.isPinned ? pinMessage(request) : unpinMessage(request);
    }
    case 'page.create': {
      const { parentId, title, contentJson } = mutation;
      return createPage({ headers, body: { id, spaceId: scopeId, parentId, title, contentJson } });
    }
    case 'page.save': {
      const { version, title, contentJson } = mutation;
      return updatePage({ headers, path: { pageId: id }, body: { version, title, contentJson } });
    }
  }
}
