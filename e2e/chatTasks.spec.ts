import { randomUUID } from 'node:crypto';

import { expect, setOffline, test } from './support';
import { getCard } from './support/board';
import { getMessageRow, selectMessageAction, sendMessage, sendReply } from './support/chat';
import { createProject } from './support/projects';

async function createProjectWithTask(team, values = {}) {
  const project = await createProject(team, values);
  const taskId = randomUUID();
  await team.owner.api.post('/tasks', { id: taskId, projectId: project.id, title: 'Pricing page' });
  return {
    conversationId: project.conversationId,
    boardPath: `projects/${project.id}`,
    taskPath: `projects/${project.id}/tasks/${taskId}`,
    chatPath: `conversations/${project.conversationId}`,
  };
}

for (const size of ['phone', 'tablet'] as const) {
  test(`a task created offline from the message menu reaches a colleague, on a ${size}`, async ({
    team,
    openDevice,
  }) => {
    const { conversationId, boardPath, chatPath } = await createProjectWithTask(team);
    await team.member.api.sendMessage(conversationId, 'We need screenshots');
    const page = await openDevice(team.owner, { path: chatPath, size });
    const board = await openDevice(team.member, { path: boardPath });
    await selectMessageAction(page, 'We need screenshots', 'Create task');
    await setOffline(page, true);

    await page.getByRole('textbox', { name: 'Title' }).fill('Take store pictures');
    await page.getByRole('button', { name: 'Create task' }).click();
    await expect(page.getByRole('link', { name: 'Take store pictures' })).toBeVisible();
    await setOffline(page, false);

    await expect(getCard(board, 'Take store pictures')).toBeVisible();
    await expect(getMessageRow(board, 'We need screenshots')).toContainText('Take store pictures');
  });
}

test('a task picked on a phone stays current when a colleague changes its status', async ({
  team,
  openDevice,
}) => {
  const { boardPath, chatPath } = await createProjectWithTask(team);
  const phone = await openDevice(team.owner, { path: chatPath, size: 'phone' });
  const board = await openDevice(team.member, { path: boardPath });

  await phone.getByRole('button', { name: 'Attach' }).click();
  await phone.getByRole('button', { name: 'Task' }).click();
  await phone.getByRole('radio', { name: 'Pricing page' }).click();
  await sendMessage(phone, 'Can we close this?');
  await board.getByRole('button', { name: 'Status: To do' }).click();
  await board.getByRole('radio', { name: 'Done' }).click();

  await expect(phone.getByRole('button', { name: 'Status: Done' })).toBeVisible();
});

test('a pasted link to a private task shows a non-member nothing of it', async ({
  team,
  openDevice,
}) => {
  const { workspaceId, owner, member } = team;
  const { taskPath } = await createProjectWithTask(team, { isPrivate: true });
  const channel = await owner.api.post('/conversations', { workspaceId, name: 'news' });
  const sender = await openDevice(owner, { path: `conversations/${channel.id}` });
  const reader = await openDevice(member, { path: `conversations/${channel.id}` });

  await sendMessage(sender, `See crewfox://workspaces/${workspaceId}/${taskPath}`);

  await expect(getMessageRow(sender, 'Pricing page')).toBeVisible();
  await expect(getMessageRow(reader, 'No access')).toBeVisible();
  await expect(reader.getByText('Pricing page')).toHaveCount(0);
});

test('a task’s discussion is a thread in the project’s chat', async ({ team, openDevice }) => {
  const { boardPath, taskPath } = await createProjectWithTask(team);
  const taskPage = await openDevice(team.owner, { path: taskPath });
  const board = await openDevice(team.member, { path: boardPath });

  await sendReply(taskPage, 'Two tiers or three?');
  await getMessageRow(board, 'Pricing page')
    .getByRole('button', { name: /1 reply/ })
    .click();
  await expect(getMessageRow(board, 'Two tiers or three?')).toBeVisible();
  await sendReply(board, 'Make it four');

  await expect(getMessageRow(taskPage, 'Make it four')).toBeVisible();
});
