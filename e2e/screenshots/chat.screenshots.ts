import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { setOffline } from '../support';
import {
  getComposer,
  getMessageRow,
  openMessageMenu,
  selectMessageAction,
  sendMessage,
} from '../support/chat';
import { dismissOverlay } from '../support/scenes';
import { captureScreenshots, expect, SIZE_GROUPS, test } from '../support/screenshots';

const REQUEST_TEXT = 'We still need tablet screenshots for the store';

/** Creates a direct conversation with one message of each kind, and a public project with a task. */
async function createScene({ workspaceId, owner, member, addUser }) {
  await addUser('Priya Rao', 'member');
  const project = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
  const taskId = randomUUID();
  await owner.api.post('/tasks', {
    id: taskId,
    projectId: project.id,
    title: 'Pricing page, final layout',
    statusId: project.statuses[1].id,
    assigneeIds: [owner.id, member.id],
    dueDate: new Date().toISOString().slice(0, 10),
  });
  const { id } = await owner.api.post('/conversations/direct', {
    workspaceId,
    memberIds: [member.id],
  });
  await owner.api.sendMessage(
    id,
    '**Release notes** are at https://example.com/notes. Run `npm ci` _first_:\n```\nnpm ci\nnpm run build\n```',
  );
  await owner.api.delete(`/messages/${await owner.api.sendMessage(id, 'Wrong chat')}`);
  await member.api.sendMessage(id, `<@${owner.id}> can we close this one today?`, {
    taskReferences: [{ projectId: project.id, taskId }],
  });
  await member.api.sendMessage(id, '🎉🦊');
  const parentId = await owner.api.sendMessage(id, REQUEST_TEXT);
  await member.api.sendMessage(id, 'I can take them after lunch.', { parentId });
  await owner.api.sendMessage(id, 'Landscape first, please 👍🏽', { parentId });
  await owner.api.put(`/messages/${parentId}/pin`);
  await owner.api.put(`/messages/${parentId}/reactions/🎉`);
  await member.api.put(`/messages/${parentId}/reactions/🎉`);
  await member.api.put(`/messages/${parentId}/reactions/👀`);
  return `conversations/${id}`;
}

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  test.describe(size, () => {
    test('messages and their menu', async ({ team, openDevice }) => {
      const page = await openDevice(team.owner, { path: await createScene(team), size });
      await expect(page.getByRole('button', { name: 'Status: Doing' })).toBeVisible();
      await captureScreenshots(page, 'chat-messages', sizes);

      await openMessageMenu(page, REQUEST_TEXT);
      await captureScreenshots(page, 'chat-menu', sizes);
      await page.getByRole('menuitem', { name: 'Create task' }).click();
      await captureScreenshots(page, 'chat-create-task', sizes);
      await dismissOverlay(page);

      await selectMessageAction(page, REQUEST_TEXT, 'See who reacted');
      await captureScreenshots(page, 'chat-reactions', sizes);
      await dismissOverlay(page);

      await selectMessageAction(page, REQUEST_TEXT, 'Delete');
      await captureScreenshots(page, 'chat-delete', sizes);
      await dismissOverlay(page);

      await selectMessageAction(page, REQUEST_TEXT, 'Edit');
      await captureScreenshots(page, 'chat-edit', sizes);
      await page.getByRole('button', { name: 'Cancel editing' }).click();

      await page.getByRole('button', { name: /2 replies/ }).click();
      await captureScreenshots(page, 'chat-thread', sizes);
    });

    test('composer', async ({ team, openDevice }) => {
      const page = await openDevice(team.owner, { path: await createScene(team), size });
      await page.getByRole('button', { name: 'Add emoji' }).click();
      await captureScreenshots(page, 'chat-emoji', sizes);
      await dismissOverlay(page);

      await page.getByRole('button', { name: 'Attach' }).click();
      await page.getByRole('button', { name: 'Task' }).click();
      await captureScreenshots(page, 'chat-task-picker', sizes);

      await page.getByRole('radio', { name: /Pricing page/ }).click();
      await getComposer(page).pressSequentially('Over to you, @');
      await captureScreenshots(page, 'chat-mentions', sizes);

      await getComposer(page).fill('A very long message. '.repeat(192));
      await captureScreenshots(page, 'chat-too-long', sizes);
    });

    test('empty, offline, failed and read-only', async ({ team, openDevice }) => {
      const { workspaceId, owner, addUser } = team;
      const project = await owner.api.post('/projects', { workspaceId, name: 'Harbour Café' });
      await addUser('Elena Marsh', 'guest', [project.id]);
      const page = await openDevice(owner, {
        path: `conversations/${project.conversationId}`,
        size,
      });
      await expect(getComposer(page)).toBeVisible();
      await captureScreenshots(page, 'chat-empty', sizes);

      await setOffline(page, true);
      await sendMessage(page, 'Yes, finishing it on the train 🚆');
      await captureScreenshots(page, 'chat-offline', sizes);

      await owner.api.patch(`/projects/${project.id}`, { archived: true });
      await setOffline(page, false);
      await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
      await captureScreenshots(page, 'chat-failed', sizes);
    });

    test('task discussion', async ({ team, openDevice }) => {
      const { workspaceId, owner } = team;
      const project = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
      const taskId = randomUUID();
      await owner.api.post('/tasks', { id: taskId, projectId: project.id, title: 'Pricing page' });
      const page = await openDevice(owner, {
        path: `projects/${project.id}/tasks/${taskId}`,
        size,
      });
      await expect(page.getByText('No replies yet')).toBeVisible();
      await captureScreenshots(page, 'chat-discussion-empty', sizes);

      const texts = range(1, 9).map((number) => `Draft ${number} is ready`);
      await owner.api.sendMessages(project.conversationId, texts, { parentId: taskId });
      const secondPage = await openDevice(owner, {
        path: `projects/${project.id}/tasks/${taskId}`,
        size,
      });
      await expect(secondPage.getByText('Draft 8 is ready')).toBeVisible();
      await captureScreenshots(secondPage, 'chat-discussion', sizes);
    });

    test('first unread message', async ({ team, openDevice }) => {
      const { workspaceId, owner, member } = team;
      const { id } = await owner.api.post('/conversations', { workspaceId, name: 'proofs' });
      await owner.api.sendMessage(id, 'Post each proof here, please.');
      const texts = range(1, 260).map((number) => `Proof ${number} is ready`);
      await member.api.sendMessages(id, texts);
      const page = await openDevice(owner, { path: `conversations/${id}`, size });

      await expect(getMessageRow(page, 'Proof 1 is ready')).toBeInViewport();
      await captureScreenshots(page, 'chat-unread', sizes);
    });
  });
}
