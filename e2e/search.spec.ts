import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';

import { expect, setOffline, test } from './support';
import { createProject } from './support/projects';

test('a result opens a message that is older than the cached ones', async ({
  team,
  openDevice,
}) => {
  const { conversationId } = await createProject(team);
  await team.member.api.sendMessage(conversationId, 'The café opens at nine');
  const laterTexts = range(1, 211).map((index) => `Update ${index}`);
  await team.member.api.sendMessages(conversationId, laterTexts);
  const page = await openDevice(team.owner);

  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('CAFE opens');
  await page.getByRole('button', { name: /The café opens at nine/ }).click();

  await expect(page.getByText('Update 1', { exact: true })).toBeInViewport();
});

test('search finds a cached task while offline', async ({ team, openDevice }) => {
  const { id: projectId } = await createProject(team);
  await team.owner.api.post('/tasks', { id: randomUUID(), projectId, title: 'Pricing page' });
  const page = await openDevice(team.owner, { path: `projects/${projectId}` });
  await expect(page.getByText('Pricing page')).toBeVisible();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('pric');

  await expect(page.getByText(/saved on this device/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Pricing page Launch/ })).toBeVisible();
});
