import { addDays, format } from 'date-fns';

import { expect, setOffline, test } from './support';
import { createProject } from './support/projects';

async function getUnreadCount(team, conversationId) {
  const { items } = await team.owner.api.get('/conversations', { workspaceId: team.workspaceId });
  return items.find(({ id }) => id === conversationId).unreadCount;
}

test('a task assigned by a colleague appears, and its offline completion syncs', async ({
  team,
  openDevice,
}) => {
  const project = await createProject(team);
  const page = await openDevice(team.owner);
  await expect(page.getByText('No open tasks')).toBeVisible();
  await team.member.api.post('/tasks', {
    projectId: project.id,
    title: 'Send proofs',
    assigneeIds: [team.owner.id],
    dueDate: format(addDays(new Date(), 3), 'yyyy-MM-dd'),
  });
  const checkbox = page.getByRole('checkbox', { name: 'Mark “Send proofs” as done' });
  await expect(checkbox).toBeVisible();

  await setOffline(page, true);
  await checkbox.click();
  await expect(page.getByText('No open tasks')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('1 of 1 done')).toBeVisible();
});

test('an unread conversation is listed until it is read', async ({ team, openDevice }) => {
  const project = await createProject(team);
  const page = await openDevice(team.owner, { size: 'phone' });
  await team.member.api.sendMessage(project.conversationId, 'Lunch at one?');

  await page.getByRole('region', { name: 'Unread' }).getByText('Lunch at one?').click();
  await expect(page.getByRole('article')).toContainText('Lunch at one?');
  await expect.poll(() => getUnreadCount(team, project.conversationId)).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test('an undated task created with the + button is listed under See all', async ({
  team,
  openDevice,
}) => {
  await createProject(team);
  const page = await openDevice(team.owner);

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('menuitem', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the printer');
  await page.getByRole('radio', { name: 'No due date' }).click();
  await page.getByRole('button', { name: 'Add to my tasks' }).click();
  await page.getByRole('button', { name: 'See all: My tasks' }).click();

  await expect(page.getByText('Call the printer')).toBeVisible();
});
