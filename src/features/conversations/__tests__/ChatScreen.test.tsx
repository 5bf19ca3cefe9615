import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import {
  buildConversation,
  buildGuestWorkspace,
  buildMessage,
  buildProject,
  flushUpdates,
  renderApp,
} from '../../../testing';
import { buildChannel, buildDirectConversation } from '../../../testing/conversationBuilders';
import { installFakeTimers } from '../../../testing/timers';
import {
  fillField,
  mockBackButton,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../../testing/userSteps';

const root = buildMessage({
  conversationId: 'general',
  replyCount: 1,
  lastReplyAt: new Date().toISOString(),
});
const reply = buildMessage({
  conversationId: 'general',
  sequence: 2,
  parentId: root.id,
  text: 'Agreed',
});
const store = {
  projects: [buildProject()],
  conversations: [
    buildChannel('general', { lastReadSequence: 2 }),
    buildChannel('random', { unreadCount: 9, isMuted: true }),
    buildConversation({ unreadCount: 2 }),
    buildDirectConversation({ unreadCount: 1 }),
  ],
  messages: [root, reply],
};

beforeEach(installFakeTimers);

describe('on a phone', () => {
  it('previews the last message with its sender', async () => {
    await renderApp({ route: 'Chat', store });

    expect(await screen.findByText('Jonas Lind: Agreed')).toBeOnTheScreen();
  });

  it('leaves muted conversations out of the tab badge', async () => {
    await renderApp({ route: 'Chat', store });

    expect(screen.getByRole('button', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
  });

  it('filters the list to unread conversations', async () => {
    await renderApp({ route: 'Chat', store });

    await pressControl('checkbox', 'Unread');

    expect(screen.queryByRole('button', { name: '#general' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Launch, 2 unread messages' })).toBeOnTheScreen();
  });

  it('opens a conversation as its own screen', async () => {
    await renderApp({ route: 'Chat', store });

    await pressButton('Jonas Lind, 1 unread message');

    expect(await screen.findByLabelText('Message Jonas Lind')).toBeOnTheScreen();
  });

  it('opens the conversation from a linked thread', async () => {
    const params = { conversationId: 'general', parentId: root.id };
    await renderApp({ route: 'Thread', params, store });

    await pressButton('Open conversation');

    expect(await screen.findByLabelText('Message #general')).toBeOnTheScreen();
  });

  it('shows "No access" for a conversation that is not listed', async () => {
    await renderApp({ route: 'Conversation', params: { conversationId: 'leads' }, store });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('tells a guest without projects why there is no chat', async () => {
    await renderApp({ route: 'Chat', store: { workspaces: [buildGuestWorkspace()] } });

    expect(screen.getByText('No chats yet')).toBeOnTheScreen();
  });

  it('offers a guest no channels or direct messages', async () => {
    const guestStore = {
      workspaces: [buildGuestWorkspace()],
      conversations: [buildConversation()],
    };
    await renderApp({ route: 'Chat', store: guestStore });

    expect(screen.getByRole('button', { name: 'Launch' })).toBeOnTheScreen();
    expect(screen.queryByText(/channels|direct/i)).toBeNull();
  });
});

describe('on a tablet', () => {
  const renderChat = () => renderApp({ route: 'Chat', size: 'tablet', store });

  it('opens a thread beside its conversation', async () => {
    await renderChat();

    await pressButton(/1 reply/);

    expect(screen.getByText('Agreed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message #general')).toBeOnTheScreen();
  });

  it('closes the thread on the hardware back button', async () => {
    const pressBackButton = mockBackButton();
    await renderChat();
    await pressButton(/1 reply/);

    await pressBackButton();

    expect(screen.queryByText('Agreed')).toBeNull();
    expect(screen.getByLabelText('Message #general')).toBeOnTheScreen();
  });

  it('keeps the thread open when the window becomes compact', async () => {
    await renderChat();
    await pressButton(/1 reply/);

    await resizeWindow(400, 820);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { parentId: root.id },
    });
  });

  it('restores the selection after a restart', async () => {
    const { restartApp } = await renderChat();
    await pressButton('#random');

    await restartApp();

    expect(await screen.findByLabelText('Message #random')).toBeOnTheScreen();
  });

  it('keeps the first channel’s dialog open while the list refetches', async () => {
    const { api, socket } = await renderApp({ route: 'Chat', size: 'tablet' });
    await pressButton('Create channel');
    await fillField('Name', 'design');

    api.delayNextRequest('GET /conversations');
    await act(() => socket.emitEvent({ type: 'list.changed', list: 'conversations' }));
    await flushUpdates();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('design');
  });

  it('offers to create a channel when there is no conversation', async () => {
    await renderApp({ route: 'Chat', size: 'tablet' });

    expect(screen.getByRole('button', { name: 'Create channel' })).toBeOnTheScreen();
  });
});
