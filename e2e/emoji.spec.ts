import { expect, test } from './support';
import { longPress } from './support/gestures';

test('a long press on a search result offers its skin tones', async ({ team, openDevice }) => {
  const { owner, workspaceId } = team;
  const { id } = await owner.api.post('/conversations', { workspaceId, name: 'proofs' });
  const page = await openDevice(owner, { path: `conversations/${id}` });
  await page.getByRole('button', { name: 'Add emoji' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('thumbs up');

  await longPress(page.getByRole('button', { name: 'thumbs up' }));
  await page.getByRole('button', { name: '👍🏽' }).click();

  await expect(page.getByRole('textbox', { name: 'Message #proofs' })).toHaveValue('👍🏽');
});
