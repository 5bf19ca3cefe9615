import { randomUUID } from 'node:crypto';

import { expect, setOffline, test as baseTest } from './support';
import { createProject } from './support/projects';

const test = baseTest.extend({
  task: async ({ team }, use) => {
    const { owner } = team;
    const { id: projectId } = await createProject(team);
    const id = randomUUID();
    await owner.api.post('/tasks', { id, projectId, title: 'Pricing page' });
    await use({
      id,
      projectId,
      path: `projects/${projectId}/tasks/${id}`,
      fetchValues: async () => (await owner.api.get('/tasks', { projectId })).items[0],
    });
  },
});

test("an offline title edit and a colleague's priority edit are both kept", async ({
  team,
  task,
  openDevice,
}) => {
  const page = await openDevice(team.member, { path: task.path });
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await expect(titleInput).toHaveValue('Pricing page');
  await setOffline(page, true);
  await titleInput.fill('Pricing page, final');
  await titleInput.blur();
  await team.owner.api.patch(`/tasks/${task.id}`, { priority: 'high' });

  await setOffline(page, false);

  await expect(page.getByRole('button', { name: 'Priority: High' })).toBeVisible();
  await expect
    .poll(task.fetchValues)
    .toMatchObject({ title: 'Pricing page, final', priority: 'high' });
});

test('a due date is the same calendar day in Los Angeles', async ({ team, task, openDevice }) => {
  const page = await openDevice(team.member, {
    path: task.path,
    size: 'phone',
    timeZone: 'America/Los_Angeles',
  });

  await page.getByRole('button', { name: 'Due date: Empty' }).click();
  await page.getByRole('menuitem', { name: 'Pick a date' }).click();
  await page.getByTestId('date-picker').fill('2037-03-12');

  await expect(page.getByRole('button', { name: 'Due date: 12 Mar' })).toBeVisible();
  await expect.poll(task.fetchValues).toMatchObject({ dueDate: '2037-03-12' });
});

test("the activity log shows a colleague's edit live", async ({ team, task, openDevice }) => {
  const page = await openDevice(team.member, { path: task.path });
  await page.getByRole('radio', { name: 'Activity' }).click();
  await expect(page.getByText('Maya Okafor created this')).toBeVisible();

  await team.owner.api.patch(`/tasks/${task.id}`, { priority: 'high' });

  await expect(page.getByText(/Maya Okafor .*priority.*High/i)).toBeVisible();
});

test('a deleted task is restored from Recently deleted', async ({ team, task, openDevice }) => {
  const page = await openDevice(team.member, { path: task.path });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await team.owner.api.delete(`/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await page.getByRole('button', { name: 'Restore Pricing page' }).click();

  await expect.poll(task.fetchValues).toMatchObject({ title: 'Pricing page' });
});

test('a duplicate follows its original', async ({ team, task, openDevice }) => {
  const page = await openDevice(team.member, { path: task.path });

  await page.getByRole('complementary').getByRole('button', { name: 'Task actions' }).click();
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();

  await expect
    .poll(async () =>
      (await team.owner.api.get('/tasks', { projectId: task.projectId })).items.sort(
        (first, second) => first.order - second.order,
      ),
    )
    .toMatchObject([{ title: 'Pricing page' }, { title: 'Pricing page (copy)' }]);
});

test('an offline edit to a task that was deleted keeps its text', async ({
  team,
  task,
  openDevice,
}) => {
  const page = await openDevice(team.member, { path: task.path });
  await page.getByRole('textbox', { name: 'Description' }).fill('Three plans side by side');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Close task' }).click();
  await team.owner.api.delete(`/tasks/${task.id}`);

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Review' }).click();

  await expect(page.getByRole('dialog')).toContainText('Three plans side by side');
});
