import { pick, sortBy } from 'es-toolkit';

import { loadMessages, loadPages, loadTasks } from '../../src/sync/cachedRows';
import { getListQueryKey } from '../../src/sync/queryKeys';
import { createTeam } from '../support/users';
import type { SyncDevice } from './SyncDevice';

/** Creates a workspace with one scope of each kind. The device belongs to `owner`. */
export async function createWorkspace() {
  const { workspaceId, owner, member } = await createTeam();
  const project = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
  const space = await owner.api.post('/doc-spaces', { workspaceId, name: 'Handbook', icon: '📘' });
  const { id: projectId, conversationId, statuses } = project;
  return { workspaceId, owner, member, projectId, conversationId, statuses, spaceId: space.id };
}

export async function fetchServerState({ owner, workspaceId, projectId, conversationId, spaceId }) {
  const { api } = owner;
  const pages = await api.get('/docs', { spaceId });
  return normalizeState({
    tasks: await api.get('/tasks', { projectId }),
    messages: await api.get('/messages', { conversationId }),
    pages,
    pageContents: await Promise.all(pages.items.map(({ id }) => api.get(`/docs/${id}`))),
    myTasks: (await api.get('/tasks/mine', { workspaceId })).items,
    conversations: (await api.get('/conversations', { workspaceId })).items,
  });
}

/** Reads the device's memory and storage, without a request. */
export async function readDeviceState(
  { client, queryClient }: SyncDevice,
  { workspaceId, projectId, conversationId, spaceId },
) {
  const replica = client.account.getWorkspaceReplica(workspaceId);
  const pages = await replica.pages.getReplica(spaceId).loadState();
  const readPageContent = async ({ id }) =>
    (await replica.getPageContents(spaceId).getReplica(id).loadState())?.items[0];
  return normalizeState({
    tasks: await replica.tasks.getReplica(projectId).loadState(),
    messages: await replica.messages.getReplica(conversationId).loadState(),
    pages,
    pageContents: await Promise.all(pages.items.map(readPageContent)),
    myTasks: queryClient.getQueryData(getListQueryKey('myTasks', workspaceId)),
    conversations: queryClient.getQueryData(getListQueryKey('conversations', workspaceId)),
  });
}

/** Reads what the screens show: each cached scope with the outbox replayed over it. */
export async function readShownTexts(
  { client }: SyncDevice,
  { workspaceId, projectId, conversationId, spaceId },
) {
  const replica = client.account.getWorkspaceReplica(workspaceId);
  const entries = client.outbox.getEntries();
  return {
    tasks: (await loadTasks(replica, projectId, entries)).map(({ title }) => title),
    messages: (await loadMessages(replica, conversationId, entries)).map(({ text }) => text),
    pages: (await loadPages(replica, spaceId, entries)).map(({ title }) => title),
  };
}

/** Opens each scope as its screen does, which fetches one that storage cannot supply. */
export async function openEveryScope(
  { client }: SyncDevice,
  { workspaceId, projectId, conversationId, spaceId },
) {
  const replica = client.account.getWorkspaceReplica(workspaceId);
  await replica.tasks.getReplica(projectId).openState();
  await replica.messages.getReplica(conversationId).openState();
  const pages = await replica.pages.getReplica(spaceId).openState();
  for (const { id } of pages.items) {
    await replica.getPageContents(spaceId).getReplica(id).openState();
  }
}

export async function waitForConvergence(device: SyncDevice, workspace) {
  const serverState = await fetchServerState(workspace);
  await device.waitFor(async () =>
    expect(await readDeviceState(device, workspace)).toEqual(serverState),
  );
  return serverState;
}

function normalizeState({ tasks, messages, pages, pageContents, myTasks, conversations }) {
  return {
    tasks: { revision: tasks.revision, items: sortBy(tasks.items, ['statusId', 'order']) },
    messages: pick(messages, ['revision', 'items']),
    pages: pick(pages, ['revision', 'items']),
    pageContents,
    myTasks,
    // Events update these fields of a listed conversation, but not its `revision`.
    conversations: sortBy(conversations, ['id']).map((conversation) =>
      pick(conversation, ['id', 'lastMessage', 'lastReadSequence', 'unreadCount']),
    ),
  };
}
