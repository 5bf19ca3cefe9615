import { randomUUID } from 'node:crypto';

import { setOffline } from '../support';
import { selectProjectMenuItem } from '../support/projects';
import { getSeededLinkPaths } from '../support/scenes';
import { captureScreenshots, expect, SIZE_GROUPS, test } from '../support/screenshots';

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  test(`task detail, ${size}`, async ({ maya, openDevice }) => {
    const page = await openDevice(maya, { size, path: (await getSeededLinkPaths(maya)).task });
    await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
    await captureScreenshots(page, 'task-discussion', sizes);

    await page.getByRole('radio', { name: 'Activity' }).click();
    await expect(page.getByText('created this')).toBeAttached();
    await captureScreenshots(page, 'task-activity', sizes);
  });

  test(`task attachment, ${size}`, async ({ team: { owner, workspaceId }, openDevice }) => {
    const { id: projectId } = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
    const { handle } = await owner.api.uploadFile(workspaceId, 'Rates.csv', Buffer.from('day,400'));
    const id = randomUUID();
    await owner.api.post('/tasks', { id, projectId, title: 'Book the photographer' });
    await owner.api.patch(`/tasks/${id}`, { addedAttachmentHandles: [handle] });
    const page = await openDevice(owner, { size, path: `projects/${projectId}/tasks/${id}` });
    await expect(page.getByText('Rates.csv')).toBeVisible();
    await captureScreenshots(page, 'task-attachment', sizes);

    await page.getByRole('button', { name: 'Remove Rates.csv' }).click();
    await captureScreenshots(page, 'task-attachment-remove', sizes);
  });

  test(`deleted tasks and unsaved changes, ${size}`, async ({ team, openDevice }) => {
    const { owner, workspaceId } = team;
    const { id: projectId } = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
    const id = randomUUID();
    await owner.api.post('/tasks', { id, projectId, title: 'Book the photographer' });
    const page = await openDevice(owner, { size, path: `projects/${projectId}/tasks/${id}` });
    await page.getByRole('textbox', { name: 'Description' }).fill('Ask for a half-day rate.');
    await setOffline(page, true);
    await page.getByRole('button', { name: 'Due date:' }).click();
    await captureScreenshots(page, 'task-offline-due-date', sizes);
    await page.getByRole('menuitem', { name: 'Tomorrow' }).click();

    await owner.api.delete(`/tasks/${id}`);
    await setOffline(page, false);
    await expect(page.getByText('This task was deleted')).toBeVisible();
    await captureScreenshots(page, 'task-deleted', sizes);

    await page.getByRole('button', { name: 'Recently deleted' }).click();
    await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
    await captureScreenshots(page, 'recently-deleted', sizes);

    await page.getByRole('button', { name: 'Review' }).click();
    await captureScreenshots(page, 'unsaved-changes', sizes);
  });
}

test('no deleted tasks', async ({ team: { owner, workspaceId }, openDevice }) => {
  const project = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
  const page = await openDevice(owner, { path: `projects/${project.id}` });
  await selectProjectMenuItem(page, 'Recently deleted');
  await expect(page.getByText('Nothing deleted')).toBeVisible();
  await captureScreenshots(page, 'recently-deleted-empty');
});
