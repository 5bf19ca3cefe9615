import { range } from 'es-toolkit';

import { expect, setOffline, test } from './support';
import { openAttachSheet, pickFiles } from './support/attachments';
import {
  getComposer,
  getMessageRow,
  openMessageMenu,
  selectMessageAction,
  sendMessage,
  sendReply,
} from './support/chat';

async function createDirectConversation({ workspaceId, owner, member }) {
  const { id } = await owner.api.post('/conversations/direct', {
    workspaceId,
    memberIds: [member.id],
  });
  return { id, path: `conversations/${id}` };
}

function buildNoteTexts(count) {
  return range(count).map((number) => `Note ${number}.`);
}

/** Returns the number of each visible "Note <number>.", from top to bottom. */
function listVisibleNumbers(page) {
  return page.getByTestId('message-list').evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('article')]
      .map((row) => ({ text: row.textContent, bounds: row.getBoundingClientRect() }))
      .filter(({ bounds }) => bounds.bottom > top && bounds.top < bottom)
      .sort((first, second) => first.bounds.top - second.bounds.top);
    const numbers = rows.map(({ text }) => Number(/Note (\d+)\./.exec(text)[1]));
    // A gap wider than a group's padding belongs to rows that are still loading or rendering.
    const isTopIncomplete = numbers[0] !== 0 && rows[0]?.bounds.top > top + 10;
    return isTopIncomplete ? [] : numbers;
  });
}

test('two members see each other type, reply and react', async ({ team, openDevice }) => {
  const { path } = await createDirectConversation(team);
  const tablet = await openDevice(team.owner, { path });
  const phone = await openDevice(team.member, { path, size: 'phone' });
  await expect(getComposer(phone)).toBeVisible();

  await sendMessage(tablet, 'Which **poster** do we print?');
  await expect(getMessageRow(phone, 'Which poster do we print?')).toBeVisible();

  await getComposer(phone).fill('Let me look');
  await expect(tablet.getByText('Jonas Lind is typing…')).toBeVisible();

  await openMessageMenu(phone, 'do we print?');
  await phone.getByRole('button', { name: 'React with 👀' }).click();
  await expect(tablet.getByRole('checkbox', { name: '👀 1 reaction' })).toBeVisible();

  await selectMessageAction(phone, 'do we print?', 'Reply in thread');
  await sendReply(phone, 'The sunset one');
  await tablet.getByRole('button', { name: /1 reply/ }).click();
  await expect(getMessageRow(tablet, 'The sunset one')).toBeVisible();
});

test('an edit and a deletion reach a reader who was offline', async ({ team, openDevice }) => {
  const { id, path } = await createDirectConversation(team);
  await team.owner.api.sendMessage(id, 'Lunch at one');
  await team.owner.api.sendMessage(id, 'Wrong chat');
  const writer = await openDevice(team.owner, { path });
  const reader = await openDevice(team.member, { path, size: 'phone' });
  await expect(getMessageRow(reader, 'Wrong chat')).toBeVisible();
  await setOffline(reader, true);

  await selectMessageAction(writer, 'Lunch at one', 'Edit');
  await writer.getByRole('textbox', { name: 'Edit message' }).fill('Lunch at two');
  await writer.getByRole('button', { name: 'Save' }).click();
  await selectMessageAction(writer, 'Wrong chat', 'Delete');
  await writer.getByRole('button', { name: 'Delete' }).click();
  await setOffline(reader, false);

  await expect(getMessageRow(reader, 'Lunch at two (edited)')).toBeVisible();
  await expect(getMessageRow(reader, 'Message deleted')).toBeVisible();
});

test('both forms of the heart count as one reaction', async ({ team, openDevice }) => {
  const { id, path } = await createDirectConversation(team);
  const messageId = await team.member.api.sendMessage(id, 'We shipped');
  await team.member.api.put(`/messages/${messageId}/reactions/\u2764`);
  const page = await openDevice(team.owner, { path });

  await openMessageMenu(page, 'We shipped');
  await page.getByRole('button', { name: 'React with \u2764\uFE0F' }).click();

  await expect(page.getByRole('checkbox', { name: '2 reactions' })).toBeChecked();
});

test('reading on one device clears the badge on another', async ({ team, openDevice }) => {
  const { id, path } = await createDirectConversation(team);
  await team.member.api.sendMessage(id, 'Are you in today?');
  const phone = await openDevice(team.owner, { size: 'phone' });
  await expect(phone.getByLabel('Chat, 1 unread')).toBeVisible();

  await openDevice(team.owner, { path });

  await expect(phone.getByLabel('Chat, 1 unread')).toBeHidden();
});

test('a draft keeps its mention, emoji and file across a restart', async ({ team, openDevice }) => {
  const { path } = await createDirectConversation(team);
  const page = await openDevice(team.owner, { path, size: 'phone' });
  await getComposer(page).pressSequentially('For @jo');
  await page.getByRole('menuitem', { name: 'Jonas Lind' }).click();
  await page.getByRole('button', { name: 'Add emoji' }).click();
  await page.getByPlaceholder('Search emoji').fill('fox');
  await page.getByRole('button', { name: 'fox', exact: true }).click();
  await openAttachSheet(page);
  await pickFiles(page, {
    name: 'Brief.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Brief'),
  });
  await expect(page.getByText('Brief.txt')).toBeVisible();

  await page.reload();

  await expect(getComposer(page)).toHaveValue('For @Jonas Lind 🦊');
  await expect(page.getByText('Brief.txt')).toBeVisible();
});

test('a link opens an old message in context, and the list then follows new ones', async ({
  team,
  openDevice,
}) => {
  const { id, path } = await createDirectConversation(team);
  const messageIds = await team.owner.api.sendMessages(id, buildNoteTexts(320));
  const page = await openDevice(team.owner, {
    path: `${path}?messageId=${messageIds[40]}`,
    size: 'phone',
  });
  await expect(getMessageRow(page, 'Note 39.')).toBeInViewport();
  await expect(getMessageRow(page, 'Note 40.')).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).click();
  await expect(getMessageRow(page, 'Note 319.')).toBeInViewport();
  await team.member.api.sendMessage(id, 'One more\n'.repeat(12));

  await expect(getMessageRow(page, 'One more')).toBeInViewport({ ratio: 0.95 });
});

test('history scrolls back to a reaction 1,000 messages old without a gap or a jump', async ({
  team,
  openDevice,
}) => {
  test.slow();
  // Just under the list's height, so the previous top row must remain visible.
  const scrollDistance = 880;
  const { id, path } = await createDirectConversation(team);
  const [firstMessageId] = await team.owner.api.sendMessages(id, buildNoteTexts(1001));
  const page = await openDevice(team.owner, { path, size: 'portrait' });
  await expect(getMessageRow(page, 'Note 1000.')).toBeInViewport();
  await team.member.api.put(`/messages/${firstMessageId}/reactions/🎉`);
  await page.getByTestId('message-list').hover();
  // FlashList restores its initial offset for 100 ms after its first layout, undoing any scroll.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));

  await expect.poll(() => listVisibleNumbers(page)).toContain(1000);
  let [topNumber] = await listVisibleNumbers(page);
  while (topNumber > 0) {
    await page.mouse.wheel(0, -scrollDistance);
    await expect(async () => {
      const numbers = await listVisibleNumbers(page);
      expect(numbers.slice(1)).toContain(topNumber);
      expect(numbers).toEqual(range(numbers[0], numbers[0] + numbers.length));
      topNumber = numbers[0];
    }).toPass({ timeout: 15_000 });
  }

  await expect(page.getByRole('checkbox', { name: '🎉 1 reaction' })).toBeVisible();
});
