import { randomUUID } from 'node:crypto';

import { captureScreenshots, expect, signInSeededUser, test } from '../support/screenshots';

test('home', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await captureScreenshots(page, 'home');

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await captureScreenshots(page, 'home-create-menu');

  await page.getByRole('menuitem', { name: 'New task' }).click();
  await captureScreenshots(page, 'home-new-task');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'See all: My tasks' }).click();
  await captureScreenshots(page, 'home-my-tasks');

  await page.getByRole('button', { name: /^Pricing page/ }).click();
  await expect(page.getByText('One last read tomorrow')).toBeVisible();
  await captureScreenshots(page, 'home-task');
});

test('empty home', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await expect(page.getByText('Ready when you are')).toBeVisible();
  await captureScreenshots(page, 'home-empty');

  await team.owner.api.post('/projects', { workspaceId: team.workspaceId, name: 'Launch' });
  await expect(page.getByText('No open tasks')).toBeVisible();
  await captureScreenshots(page, 'home-first-project');

  await page.getByRole('button', { name: 'See all: My tasks' }).click();
  await captureScreenshots(page, 'home-my-tasks-empty');
});

test('a guest’s home', async ({ openDevice }) => {
  const page = await openDevice(await signInSeededUser('elena'));
  await expect(page.getByRole('heading', { name: 'Recent projects' })).toBeVisible();
  await captureScreenshots(page, 'home-guest');
});

test('a completed task', async ({ team: { owner, workspaceId }, openDevice }) => {
  const { id: projectId } = await owner.api.post('/projects', { workspaceId, name: 'Launch' });
  const task = { title: 'Book the photographer', assigneeIds: [owner.id], dueDate: '2020-09-30' };
  await owner.api.post('/tasks', { id: randomUUID(), projectId, ...task });
  const page = await openDevice(owner);
  await page.getByRole('checkbox', { name: /as done$/ }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreenshots(page, 'home-undo');
});
