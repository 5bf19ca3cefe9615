import { expect, test } from './support';
import { findSmallTargets } from './support/touchTargets';

// `npm run screenshots` measures every scene. These are the densest, and the patched library's.
test('the controls of messages are full touch targets', async ({ team, openDevice }) => {
  const { owner, workspaceId } = team;
  const { id } = await owner.api.post('/conversations', { workspaceId, name: 'proofs' });
  await owner.api.sendMessages(id, ['One', 'Two']);
  const parentId = await owner.api.sendMessage(id, 'Three');
  await owner.api.sendMessage(id, 'Reply', { parentId });
  await owner.api.put(`/messages/${parentId}/reactions/🎉`);
  const page = await openDevice(owner, { path: `conversations/${id}`, size: 'phone' });
  await expect(page.getByRole('button', { name: '1 reply' })).toBeVisible();

  expect(await findSmallTargets(page)).toEqual([]);
});

test('the controls of the emoji picker are full touch targets', async ({ team, openDevice }) => {
  const { owner, workspaceId } = team;
  const { id } = await owner.api.post('/conversations', { workspaceId, name: 'proofs' });
  const page = await openDevice(owner, { path: `conversations/${id}` });
  await page.getByRole('button', { name: 'Add emoji' }).click();
  await expect(page.getByRole('button', { name: 'melting face' })).toBeVisible();

  expect(await findSmallTargets(page)).toEqual([]);
});
