import { randomUUID } from 'node:crypto';

import { setOffline } from '../support';
import { captureScreenshots, expect, findSeededItem, test } from '../support/screenshots';

test('task detail', async ({ maya, openDevice }) => {
  const { id: projectId } = await findSeededItem(maya, '/projects', 'Launch');
  const { items } = await maya.api.get('/tasks', { projectId });
  const task = items.find(({ title }) => title.startsWith('Pricing page'));
  const page = await openDevice(maya, { path: `projects/${projectId}/tasks/${task.id}` });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureScreenshots(page, 'task-discussion');

  await page.getByRole('radio', { name: 'Activity' }).click();
  await expect(page.getByText('created this')).toBeAttached();
  await captureScreenshots(page, 'task-activity');

  await page.getByRole('button', { name: 'Assignees:' }).click();
  await captureScreenshots(page, 'task-assignees');
});

test('deleted tasks and unsaved changes', async ({ team: { owner, workspaceId }, openDevice }) => {
  const { id: projectId } = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
  const id = randomUUID();
  await owner.api.post('/tasks', { id, projectId, title: 'Book the photographer' });
  const page = await openDevice(owner, { path: `projects/${projectId}/tasks/${id}` });
  await page.getByRole('textbox', { name: 'Description' }).fill('Ask for a half-day rate.');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Due date:' }).click();
  await captureScreenshots(page, 'task-offline-due-date');
  await page.getByRole('menuitem', { name: 'Tomorrow' }).click();

  await owner.api.delete(`/tasks/${id}`);
  await setOffline(page, false);
  await expect(page.getByText('This task was deleted')).toBeVisible();
  await captureScreenshots(page, 'task-deleted');

  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await captureScreenshots(page, 'recently-deleted');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreenshots(page, 'unsaved-changes');
});
