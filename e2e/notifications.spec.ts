import { randomUUID } from 'node:crypto';

import { expect, test } from './support';
import { getMessageRow } from './support/chat';
import { createProject } from './support/projects';

test('a reply raises an alert, and its inbox item opens the thread', async ({
  team,
  openDevice,
}) => {
  const { items } = await team.owner.api.get('/conversations', { workspaceId: team.workspaceId });
  const parentId = await team.member.api.sendMessage(items[0].id, 'Which poster?');
  const page = await openDevice(team.member);
  const readDeviceLog = async () => (await page.consoleMessages()).map((entry) => entry.text());
  await expect.poll(readDeviceLog).toContain('[badge] 0');

  await team.owner.api.sendMessage(items[0].id, 'The sunset one', { parentId });

  await expect
    .poll(readDeviceLog)
    .toContain('[notification] Maya Okafor replied in #general: The sunset one');
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Maya Okafor replied in #general' }).click();
  await expect(getMessageRow(page.getByRole('complementary'), 'The sunset one')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('an assignment is badged and opens its task when permission is denied', async ({
  team,
  openDevice,
}) => {
  const project = await createProject(team);
  const storage = { 'permission:notifications': 'denied' };
  const page = await openDevice(team.member, { size: 'phone', storage });

  await team.owner.api.post('/tasks', {
    id: randomUUID(),
    projectId: project.id,
    title: 'Send proofs',
    assigneeIds: [team.member.id],
  });

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Maya Okafor assigned you a task in Launch' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Send proofs');
});

test('a notification setting survives a restart', async ({ team, openDevice }) => {
  const page = await openDevice(team.member, { path: 'notifications' });
  const settingsButton = page.getByRole('button', { name: 'Notification settings' });
  await settingsButton.click();

  await page.getByRole('switch', { name: 'E-mail' }).click();
  await expect
    .poll(() => team.member.api.get('/notifications/settings'))
    .toMatchObject({ email: false });
  await page.reload();

  await settingsButton.click();
  await expect(page.getByRole('switch', { name: 'E-mail' })).not.toBeChecked();
});
