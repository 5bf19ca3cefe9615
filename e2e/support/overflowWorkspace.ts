import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { buildParagraph, serializeBlocks } from './pages';
import type { LinkPaths } from './scenes';
import { createTeam, type TestUser } from './users';

const LONG_NAME =
  'International spring campaign for every region, channel and partner we work with';
const LONG_TITLE = `Collect, compare and sign off the final print proofs of the ${LONG_NAME}`;
const LONG_URL = `https://example.com/${'proofs'.repeat(20)}`;
const COLLEAGUE_NAMES = [
  'Maximiliane Alexandra von Hohenberg-Schwarzenfeld',
  'Oluwadamilare Chukwuemeka Adeyemi-Williams',
  'Venkatanarasimha Rajuvaripeta',
  'Li Na',
];
/** A badge counts up to 99. */
const UNREAD_MESSAGE_COUNT = 120;

/** Creates a workspace whose names, member counts and unread counts exceed their space. */
export async function createOverflowWorkspace(): Promise<{ user: TestUser; linkPaths: LinkPaths }> {
  const { workspaceId, owner, addUser } = await createTeam();
  const user = await addUser('Bartholomew-Christopher Featherstonehaugh-Cholmondeley', 'admin');
  const colleagues = [owner, ...(await Promise.all(COLLEAGUE_NAMES.map((name) => addUser(name))))];
  await owner.api.patch(`/workspaces/${workspaceId}`, {
    name: 'Northern Lighthouse Design and Print Cooperative',
  });
  await user.api.post('/invites', {
    workspaceId,
    emails: ['partnerships.and.regional.campaigns@subsidiary.example.com'],
    role: 'member',
  });
  await sendUnreadMessages(colleagues[1], user);
  const linkPaths = {
    ...(await createProject(user, colleagues)),
    channel: await createChannel(user, colleagues),
    page: await createNestedPages(user),
  };
  return { user, linkPaths };
}

async function sendUnreadMessages({ api, workspaceId }: TestUser, recipient: TestUser) {
  const { id } = await api.post('/conversations/direct', {
    workspaceId,
    memberIds: [recipient.id],
  });
  const texts = range(UNREAD_MESSAGE_COUNT).map(() => `<@${recipient.id}> ${LONG_TITLE}`);
  await api.sendMessages(id, texts);
}

async function createProject({ api, workspaceId, id: userId }: TestUser, colleagues: TestUser[]) {
  const userIds = colleagues.map(({ id }) => id);
  const {
    id: projectId,
    conversationId,
    statuses,
  } = await api.post('/projects', {
    workspaceId,
    name: LONG_NAME,
    description: LONG_TITLE,
    isPrivate: true,
  });
  await api.post(`/projects/${projectId}/members`, { userIds });
  await api.patch(`/statuses/${statuses[0].id}`, {
    name: 'Waiting for the client’s legal department',
  });
  await api.post('/fields', { projectId, name: 'Preferred regional print supplier', type: 'text' });
  const { items: fields } = await api.get('/fields', { projectId });

  const [taskId, deletedTaskId] = [randomUUID(), randomUUID()];
  for (const id of [taskId, deletedTaskId]) {
    await api.post('/tasks', {
      id,
      projectId,
      title: LONG_TITLE,
      description: LONG_URL,
      assigneeIds: [userId, ...userIds],
      dueDate: '2020-09-30',
      priority: 'medium',
      customValues: { [fields[0].id]: LONG_NAME },
    });
  }
  await api.delete(`/tasks/${deletedTaskId}`);
  await api.post('/automations', {
    projectId,
    trigger: { type: 'status_changed', toValue: statuses[0].id },
    action: { type: 'set_field', fieldId: fields[0].id, value: LONG_NAME },
  });
  for (const colleague of colleagues) {
    await colleague.api.sendMessage(conversationId, 'Signed off.', { parentId: taskId });
  }
  return { project: `projects/${projectId}`, task: `projects/${projectId}/tasks/${taskId}` };
}

async function createChannel({ api, workspaceId }: TestUser, colleagues: TestUser[]) {
  const { id } = await api.post('/conversations', {
    workspaceId,
    name: 'international-spring-campaign-approvals',
    topic: LONG_TITLE,
  });
  await api.post(`/conversations/${id}/members`, { userIds: colleagues.map((user) => user.id) });
  const parentId = await api.sendMessage(id, `${LONG_TITLE} ${LONG_URL}`);
  for (const emoji of ['🎉', '👀', '👍', '🔥', '🦊', '🙏', '🚀', '✅']) {
    await api.put(`/messages/${parentId}/reactions/${emoji}`);
  }
  for (const colleague of colleagues) await colleague.api.sendMessage(id, 'Agreed.', { parentId });
  return `conversations/${id}`;
}

async function createNestedPages({ api, workspaceId }: TestUser) {
  const { id: spaceId } = await api.post('/doc-spaces', {
    workspaceId,
    name: LONG_NAME,
    icon: '📘',
  });
  const contentJson = serializeBlocks([buildParagraph(LONG_URL)]);
  const pageIds = range(5).map(() => randomUUID());
  for (const [index, id] of pageIds.entries()) {
    const parentId = pageIds[index - 1];
    await api.post('/docs', { id, spaceId, parentId, title: LONG_TITLE, contentJson });
  }
  return `spaces/${spaceId}/pages/${pageIds.at(-2)}`;
}
