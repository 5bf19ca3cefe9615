import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { setStringAsync } from 'expo-clipboard';

import { buildMessage, COLLEAGUE_ID, USER_ID } from '../../../testing';
import { listControlNames } from '../../../testing/accessibilityAudit';
import { pressButton, pressControl } from '../../../testing/userSteps';
import { openMessageMenu, renderConversation, selectMenuItem, typeMessage } from './renderChat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderMessage(overrides = {}, conversation = {}) {
  const message = buildMessage(overrides);
  return { message, ...(await renderConversation({ messages: [message], conversation })) };
}

async function listMenuLabels(message) {
  await openMessageMenu(message);
  return listControlNames('menu');
}

describe('available actions', () => {
  it('offers neither Edit nor Delete for another member’s message', async () => {
    const { message } = await renderMessage();

    expect(await listMenuLabels(message)).toEqual([
      'Reply in thread',
      'Create task',
      'Copy text',
      'Copy link',
      'Pin',
    ]);
  });

  it('offers Delete to a manager of the conversation', async () => {
    const { message } = await renderMessage(
      {},
      { permissions: { canPost: true, canManage: true } },
    );

    expect(await listMenuLabels(message)).toContain('Delete');
  });

  it('does not offer Edit after 24 hours', async () => {
    const sentAt = subHours(new Date(), 24).toISOString();
    const { message } = await renderMessage({ senderId: USER_ID, sentAt });

    expect(await listMenuLabels(message)).not.toContain('Edit');
  });

  it('offers no change in a read-only conversation', async () => {
    const { message } = await renderMessage(
      { senderId: USER_ID },
      { permissions: { canPost: false } },
    );

    expect(await listMenuLabels(message)).toEqual(['Create task', 'Copy text', 'Copy link']);
  });
});

describe('editing', () => {
  it('keeps the mentions of the edited text', async () => {
    const { message, api } = await renderMessage({ senderId: USER_ID, text: `<@${COLLEAGUE_ID}>` });
    await selectMenuItem(message, 'Edit');

    await typeMessage('@Jonas Lind, thanks', 'Edit message');
    await pressButton('Save');

    expect(api.getRequests('PATCH /messages/{messageId}')).toMatchObject([
      { body: { text: `<@${COLLEAGUE_ID}>, thanks` } },
    ]);
  });

  it('restores the draft after a cancelled edit', async () => {
    const { message } = await renderMessage({ senderId: USER_ID });
    await typeMessage('Next message');
    await selectMenuItem(message, 'Edit');

    await pressButton('Cancel editing');

    expect(screen.getByLabelText('Message Launch')).toHaveDisplayValue('Next message');
  });
});

describe('reactions', () => {
  it('adds a quick reaction to the existing count', async () => {
    const { message } = await renderMessage({ reactions: { '❤️': [COLLEAGUE_ID] } });
    await openMessageMenu(message);

    await pressButton('React with ❤️');

    expect(screen.getByRole('checkbox', { name: '❤️ 2 reactions' })).toBeChecked();
  });

  it('removes my reaction when its chip is pressed', async () => {
    await renderMessage({ reactions: { '🎉': [USER_ID, COLLEAGUE_ID] } });

    await pressControl('checkbox', '🎉 2 reactions');

    expect(screen.getByRole('checkbox', { name: '🎉 1 reaction' })).not.toBeChecked();
  });

  it('lists who reacted', async () => {
    const { message } = await renderMessage({ reactions: { '🎉': [USER_ID] } });

    await selectMenuItem(message, 'See who reacted');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });
});

it('deletes a message after confirmation', async () => {
  const { message } = await renderMessage({ senderId: USER_ID });

  await selectMenuItem(message, 'Delete');
  await pressButton('Delete');

  expect(screen.getByText('Message deleted')).toBeOnTheScreen();
});

it('copies the text with mentions by name', async () => {
  const { message } = await renderMessage({ text: `Ask <@${USER_ID}>` });

  await selectMenuItem(message, 'Copy text');

  expect(setStringAsync).toHaveBeenCalledWith('Ask @Maya Okafor');
});

it('marks a pinned message', async () => {
  const { message } = await renderMessage();

  await selectMenuItem(message, 'Pin');

  expect(screen.getByText('Pinned')).toBeOnTheScreen();
});
