import { countBy, pickBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '../api/ApiError';
import { buildPage, buildTask } from './builders';
import type { FakeStore } from './FakeStore';

/** The default handlers of `FakeApiClient`. They store what they get and enforce no rule. */
export function createFakeRoutes(store: FakeStore) {
  const usedLinkTokens = new Set();
  const createSession = () => ({ token: randomUUID(), user: store.user });

  function requireRow(tableName, id) {
    const row = store.findRow(tableName, id);
    if (!row) {
      throw new ApiError(403, { code: 'forbidden', message: `${tableName} has no row ${id}` });
    }
    return row;
  }

  function setReaction({ messageId, emoji }, isAdded) {
    const { reactions } = requireRow('messages', messageId);
    const otherIds = (reactions[emoji] ?? []).filter((userId) => userId !== store.user.id);
    const userIds = isAdded ? [...otherIds, store.user.id] : otherIds;
    return store.saveRow('messages', {
      id: messageId,
      reactions: pickBy({ ...reactions, [emoji]: userIds }, ({ length }) => length > 0),
    });
  }

  const saveMessage = ({ messageId }, changes) =>
    store.saveRow('messages', { id: messageId, ...changes });

  return {
    'POST /auth/password': createSession,
    'POST /auth/magic': () => {},
    'POST /auth/verify': ({ body }) => {
      if (body.token && usedLinkTokens.has(body.token)) {
        throw new ApiError(401, { code: 'invalid_link', message: 'token was already used' });
      }
      usedLinkTokens.add(body.token);
      return createSession();
    },
    'POST /auth/signout': () => {},
    'GET /me': () => store.user,
    'PATCH /me': ({ body }) => (store.user = { ...store.user, ...body }),
    'GET /workspaces': () => ({ items: store.workspaces }),
    'GET /invites': () => ({ items: store.invites }),
    'GET /members': () => ({ items: store.members }),
    'GET /projects': () => ({ items: store.listScopes('projects') }),
    'GET /conversations': () => ({ items: store.listScopes('conversations') }),
    'GET /doc-spaces': () => ({ items: store.listScopes('docSpaces') }),
    'GET /notifications': ({ query }) => ({
      items: store.notifications.filter(({ isRead }) => !isRead || query.unreadOnly !== 'true'),
      nextCursor: null,
    }),
    'GET /notifications/unread': () => {
      const items = store.notifications.filter(({ isRead }) => !isRead);
      return { items, countsByWorkspaceId: countBy(items, ({ workspaceId }) => workspaceId) };
    },
    'GET /notifications/settings': () => ({
      mention: true,
      directMessage: true,
      threadReply: true,
      assignment: true,
      guestMessage: true,
      dueDate: true,
      email: true,
    }),
    'GET /tasks/mine': () => ({
      items: store.tasks.filter((task) => task.assigneeIds.includes(store.user.id)),
    }),
    'GET /tasks/deleted': () => ({
      items: store.tasks.filter(({ id }) => store.deletedIds.includes(id)),
    }),
    'GET /activity': () => ({ items: [], nextCursor: null }),

    'GET /tasks': ({ query }) =>
      store.buildTaskChangeSet(requireRow('projects', query.projectId).id),
    'POST /tasks': ({ body }) => store.saveRow('tasks', buildTask(body)),
    'PATCH /tasks/{taskId}': ({ path, body }) =>
      store.saveRow('tasks', { id: path.taskId, ...body }),
    'DELETE /tasks/{taskId}': ({ path }) => store.setRowDeleted(path.taskId, true),
    'POST /tasks/{taskId}/restore': ({ path }) => store.setRowDeleted(path.taskId, false),

    'GET /messages': ({ query }) =>
      store.buildMessageChangeSet(requireRow('conversations', query.conversationId).id),
    'GET /messages/history': ({ query }) => store.buildMessagePage(query),
    'GET /messages/pinned': () => ({ items: store.messages.filter(({ pinnedAt }) => pinnedAt) }),
    'GET /messages/{messageId}': ({ path }) => requireRow('messages', path.messageId),
    'PATCH /messages/{messageId}': ({ path, body }) =>
      saveMessage(path, { ...body, editedAt: new Date().toISOString() }),
    'DELETE /messages/{messageId}': ({ path }) => saveMessage(path, { deleted: true, text: '' }),
    'PUT /messages/{messageId}/pin': ({ path }) =>
      saveMessage(path, { pinnedAt: new Date().toISOString() }),
    'DELETE /messages/{messageId}/pin': ({ path }) => saveMessage(path, { pinnedAt: null }),
    'PUT /messages/{messageId}/reactions/{emoji}': ({ path }) => setReaction(path, true),
    'DELETE /messages/{messageId}/reactions/{emoji}': ({ path }) => setReaction(path, false),

    'GET /docs': ({ query }) => store.buildPageChangeSet(requireRow('docSpaces', query.spaceId).id),
    'GET /doc-contents': ({ query }) => ({ items: store.buildPageChangeSet(query.spaceId).items }),
    'POST /docs': ({ body }) => store.saveRow('pages', buildPage(body)),
    'GET /docs/{pageId}': ({ path }) => requireRow('pages', path.pageId),
    'PATCH /docs/{pageId}': ({ path, body }) =>
      store.saveRow('pages', { id: path.pageId, ...body, version: body.version + 1 }),
  };
}
