import { setOffline } from '../support';
import {
  captureScreenshots,
  expect,
  findSeededItem,
  SIZE_GROUPS,
  test,
} from '../support/screenshots';

async function getConversationPath(user, name) {
  const conversation = await findSeededItem(user, '/conversations', name);
  return `conversations/${conversation.id}`;
}

test('conversation list', async ({ maya, openDevice }) => {
  const page = await openDevice(maya, { size: 'phone' });
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByRole('button', { name: '#leads' })).toBeVisible();
  await captureScreenshots(page, 'conversations-list', ['phone']);
});

test('dialogs and channel browser', async ({ jonas, openDevice }) => {
  const page = await openDevice(jonas);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'New direct message' }).click();
  await page.getByRole('checkbox', { name: 'Priya Rao' }).click();
  await captureScreenshots(page, 'conversations-new-direct');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Browse channels' }).click();
  await expect(page.getByRole('button', { name: 'Join inspiration' })).toBeVisible();
  await captureScreenshots(page, 'conversations-browser');

  await page.getByRole('button', { name: 'New channel' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Design Review');
  await page.getByRole('button', { name: 'Create channel' }).click();
  await expect(page.getByText('A channel with this name already exists.')).toBeVisible();
  await captureScreenshots(page, 'conversations-new-channel');
});

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  test(`conversation and thread on a ${size}`, async ({ maya, openDevice }) => {
    const path = await getConversationPath(maya, 'design-review');
    const page = await openDevice(maya, { size, path });
    await expect(page.getByText('Press kit v3.pdf')).toBeVisible();
    await captureScreenshots(page, 'conversations-channel', sizes);

    await page.getByText('2 replies').click();
    await expect(page.getByText('The sunset one.')).toBeVisible();
    await captureScreenshots(page, 'conversations-thread', sizes);
  });

  test(`conversation details on a ${size}`, async ({ maya, openDevice }) => {
    const path = await getConversationPath(maya, 'design-review');
    const page = await openDevice(maya, { size, path });
    await page.getByRole('button', { name: 'Conversation details' }).click();
    await expect(page.getByRole('switch', { name: 'Mute' })).toBeVisible();
    await captureScreenshots(page, 'conversations-details', sizes);

    await page.getByRole('radio', { name: 'Pins' }).click();
    await expect(page.getByText('Nothing pinned yet')).toBeVisible();
    await captureScreenshots(page, 'conversations-pins-empty', sizes);

    await page.getByRole('radio', { name: 'Files' }).click();
    await expect(page.getByRole('button', { name: 'Poster sunset.png' }).last()).toBeVisible();
    await captureScreenshots(page, 'conversations-files', sizes);

    await page.getByRole('radio', { name: 'About' }).click();
    await page.getByRole('button', { name: 'Delete channel' }).click();
    await captureScreenshots(page, 'conversations-delete', sizes);

    await page.getByRole('button', { name: 'Cancel' }).click();
    await setOffline(page, true);
    await expect(page.getByRole('switch', { name: 'Mute' })).toBeDisabled();
    await captureScreenshots(page, 'conversations-details-offline', sizes);
  });

  test(`pins on a ${size}`, async ({ maya, openDevice }) => {
    const page = await openDevice(maya, { size, path: await getConversationPath(maya, 'leads') });
    await page.getByRole('button', { name: 'Conversation details' }).click();
    await page.getByRole('radio', { name: 'Pins' }).click();
    await expect(page.getByRole('button', { name: 'Budgets are due' }).last()).toBeVisible();
    await captureScreenshots(page, 'conversations-pins', sizes);

    await page.getByRole('radio', { name: 'Files' }).click();
    await expect(page.getByText('No files yet')).toBeVisible();
    await captureScreenshots(page, 'conversations-files-empty', sizes);
  });
}

test('chat without conversations', async ({ team, openDevice }) => {
  const { items } = await team.owner.api.get('/conversations', { workspaceId: team.workspaceId });
  await team.owner.api.delete(`/conversations/${items[0].id}`);
  const page = await openDevice(team.owner);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await captureScreenshots(page, 'conversations-empty');
});

test('channel browser of an admin', async ({ team, openDevice }) => {
  const { workspaceId, owner, member } = team;
  await member.api.post('/conversations', { workspaceId, name: 'surprise-party', isPrivate: true });
  const page = await openDevice(owner);
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Browse channels' }).click();
  await expect(page.getByText('surprise-party')).toBeVisible();
  await captureScreenshots(page, 'conversations-browser-private');

  await page.getByRole('searchbox', { name: 'Search channels' }).fill('zeppelin');
  await captureScreenshots(page, 'conversations-browser-no-matches');
});
