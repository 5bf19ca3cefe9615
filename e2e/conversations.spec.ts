import { expect, test } from './support';
import { getComposer, getMessageRow, sendMessage } from './support/chat';

async function openChatTab(openDevice, user, size = 'tablet') {
  const page = await openDevice(user, { size });
  await page.getByRole('tab', { name: 'Chat' }).click();
  return page;
}

test('a member finds a new public channel, joins it and hears of its deletion', async ({
  team,
  openDevice,
}) => {
  const ownerPage = await openChatTab(openDevice, team.owner);
  const memberPage = await openChatTab(openDevice, team.member);
  await ownerPage.getByRole('button', { name: 'New channel' }).click();
  await ownerPage.getByRole('textbox', { name: 'Name' }).fill('Design Review');
  await ownerPage.getByRole('button', { name: 'Create channel' }).click();

  await memberPage.getByRole('button', { name: 'Browse channels' }).click();
  await memberPage.getByRole('button', { name: 'Join design-review' }).click();
  await memberPage.getByRole('button', { name: 'design-review 2 members' }).click();
  await expect(getComposer(memberPage)).toHaveAccessibleName('Message #design-review');
  await sendMessage(memberPage, 'Glad to be here');
  await expect(getMessageRow(ownerPage, 'Glad to be here')).toBeVisible();

  await ownerPage.getByRole('button', { name: 'Conversation details' }).click();
  await ownerPage.getByRole('button', { name: 'Delete channel' }).click();
  await ownerPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(ownerPage.getByRole('heading', { name: '#general' })).toBeVisible();
  await expect(memberPage.getByText('No access')).toBeVisible();
});

test('reading a direct message clears its badge on the other device', async ({
  team,
  openDevice,
}) => {
  const body = { workspaceId: team.workspaceId, memberIds: [team.member.id] };
  const conversation = await team.owner.api.post('/conversations/direct', body);
  const tabletPage = await openDevice(team.member);
  const phonePage = await openChatTab(openDevice, team.member, 'phone');
  await team.owner.api.sendMessage(conversation.id, 'Sent you the invoice');
  await expect(tabletPage.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();

  await phonePage.getByRole('button', { name: 'New direct message' }).click();
  await phonePage.getByRole('checkbox', { name: 'Maya Okafor' }).click();
  await phonePage.getByRole('button', { name: 'Open chat' }).click();

  await expect(getMessageRow(phonePage, 'Sent you the invoice')).toBeVisible();
  await expect(tabletPage.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('leaving a private channel on a phone returns to a list without it', async ({
  team,
  openDevice,
}) => {
  const body = { workspaceId: team.workspaceId, name: 'leads', isPrivate: true };
  const channel = await team.owner.api.post('/conversations', body);
  await team.owner.api.post(`/conversations/${channel.id}/members`, { userIds: [team.member.id] });
  const page = await openChatTab(openDevice, team.member, 'phone');

  await page.getByRole('button', { name: '#leads' }).click();
  await page.getByRole('button', { name: 'Conversation details' }).click();
  await page.getByRole('button', { name: 'Leave channel' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('button', { name: '#general' })).toBeVisible();
  await expect(page.getByRole('button', { name: '#leads' })).toBeHidden();
});
