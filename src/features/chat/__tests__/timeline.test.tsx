import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildMessage, CONVERSATION_ID, setAppState } from '../../../testing';
import { advanceTimers, installFakeTimers } from '../../../testing/timers';
import { pressButton } from '../../../testing/userSteps';
import { ThreadView } from '../components/ThreadView';
import * as textParser from '../services/parseMessageText';
import {
  buildNumberedMessages,
  buildUnreadState,
  renderChat,
  renderConversation,
  typeMessage,
} from './renderChat';

const LONG_HISTORY = buildNumberedMessages(600);

beforeEach(installFakeTimers);

describe('opening position', () => {
  it('opens at the latest message when nothing is unread', async () => {
    await renderConversation({ messages: LONG_HISTORY });

    expect(await screen.findByText('Message 600')).toBeOnTheScreen();
  });

  it('opens at a first unread message that is older than the cache', async () => {
    await renderConversation({
      messages: LONG_HISTORY,
      conversation: buildUnreadState(LONG_HISTORY, 100),
    });

    expect(await screen.findByText('Message 101')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
  });

  it('offers a jump before any scroll when unread messages continue below', async () => {
    const messages = buildNumberedMessages(40);

    await renderConversation({ messages, conversation: buildUnreadState(messages, 0) });

    expect(await screen.findByRole('button', { name: 'Jump to latest' })).toBeOnTheScreen();
  });

  it('opens at a linked message between its neighbours', async () => {
    await renderConversation({ messages: LONG_HISTORY, props: { messageId: LONG_HISTORY[99].id } });

    expect(await screen.findAllByText(/^Message (99|100|101)$/)).toHaveLength(3);
  });

  it('removes the highlight of a linked message after a few seconds', async () => {
    const message = buildMessage();
    await renderConversation({ messages: [message], props: { messageId: message.id } });
    const getRow = () => screen.getByLabelText(/^Actions for the message/).parent;
    const { backgroundColor } = StyleSheet.flatten(getRow().props.style);

    await advanceTimers(4000);

    expect(getRow()).not.toHaveStyle({ backgroundColor });
  });

  it('opens the thread of a linked reply', async () => {
    const root = buildMessage({ replyCount: 1 });
    const reply = buildMessage({ sequence: 2, parentId: root.id });

    const { onOpenThread } = await renderConversation({
      messages: [root, reply],
      props: { messageId: reply.id },
    });

    expect(onOpenThread.mock.calls).toEqual([[root.id, reply.id]]);
  });

  it('shows "No access" for a conversation that is not listed', async () => {
    await renderConversation({ conversations: [] });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('a history that opened far back', () => {
  const renderFarBack = () =>
    renderConversation({ messages: LONG_HISTORY, props: { messageId: LONG_HISTORY[99].id } });

  it('jumps to the latest message', async () => {
    await renderFarBack();

    await pressButton('Jump to latest');

    expect(await screen.findByText('Message 600')).toBeOnTheScreen();
  });

  it('jumps to a message that I send', async () => {
    const { socket } = await renderFarBack();
    await screen.findByText('Message 100');
    socket.dropNextSend();

    await typeMessage('Back again');
    await pressButton('Send');

    expect(await screen.findByText('Back again')).toBeOnTheScreen();
  });
});

describe('read state', () => {
  async function renderUnread(messages, props = {}) {
    const backend = await renderConversation({
      messages,
      props,
      conversation: buildUnreadState(messages, 0),
    });
    await advanceTimers(1000);
    return backend;
  }
  const listReadSequences = (socket) =>
    socket.getSentEvents('read').map(({ sequence }) => sequence);

  it('marks the conversation as read when its end is visible', async () => {
    const { socket } = await renderUnread(buildNumberedMessages(3));

    expect(listReadSequences(socket)).toEqual([3]);
  });

  it('leaves the messages below the visible ones unread', async () => {
    const { socket } = await renderUnread(buildNumberedMessages(100));

    expect(listReadSequences(socket).at(-1)).toBeLessThan(20);
  });

  it('marks nothing while another view covers it', async () => {
    const { socket } = await renderUnread(buildNumberedMessages(3), { isCovered: true });

    expect(listReadSequences(socket)).toEqual([]);
  });

  it('marks a message that arrived in the background only after the app returns', async () => {
    const { socket } = await renderUnread(buildNumberedMessages(1));
    await setAppState('background');

    await act(() => socket.emitMessage(buildMessage({ sequence: 2 })));
    await advanceTimers(1000);
    expect(listReadSequences(socket)).toEqual([1]);

    await setAppState('active');
    await advanceTimers(1000);
    expect(listReadSequences(socket)).toEqual([1, 2]);
  });
});

describe('threads', () => {
  const root = buildMessage({ text: 'Two directions', replyCount: 1 });
  const reply = buildMessage({ sequence: 2, parentId: root.id, text: 'The sunset one' });
  const threadView = <ThreadView conversationId={CONVERSATION_ID} parentId={root.id} />;

  it('shows replies in the conversation only as a count', async () => {
    await renderConversation({ messages: [root, reply] });

    expect(screen.getByText('1 reply')).toBeOnTheScreen();
    expect(screen.queryByText('The sunset one')).toBeNull();
  });

  it('marks a thread that has an unread reply', async () => {
    const messages = [root, reply];

    await renderConversation({ messages, conversation: buildUnreadState(messages, 1) });

    expect(screen.getByRole('button', { name: /1 reply.*New/ })).toBeOnTheScreen();
  });

  it('removes the mark when the thread is opened', async () => {
    const messages = [root, reply];
    await renderConversation({ messages, conversation: buildUnreadState(messages, 1) });

    await pressButton(/1 reply/);

    expect(screen.queryByText('New')).toBeNull();
  });

  it('loads a root and replies that are older than the cache', async () => {
    await renderChat(threadView, { messages: [root, reply, ...LONG_HISTORY.slice(2)] });

    expect(await screen.findByText('The sunset one')).toBeOnTheScreen();
    expect(screen.getByText('Two directions')).toBeOnTheScreen();
  });

  it('sends the first reply of a task’s discussion, which has no root yet', async () => {
    const { socket } = await renderChat(
      <ThreadView conversationId={CONVERSATION_ID} parentId="task-id" isRootHidden />,
    );

    await typeMessage('Any news?', 'Reply');
    await pressButton('Send reply');

    expect(socket.getSentEvents('send')).toMatchObject([{ parentId: 'task-id' }]);
  });
});

it('attributes an automation’s message to the automation', async () => {
  await renderConversation({ messages: [buildMessage({ kind: 'automation', senderId: null })] });

  expect(screen.getByText('Automation')).toBeOnTheScreen();
});

it('renders only the new row when a message arrives', async () => {
  const { socket } = await renderConversation({ messages: buildNumberedMessages(5) });
  await screen.findByText('Message 1');
  const parseSpy = jest.spyOn(textParser, 'parseMessageText');

  await act(() => socket.emitMessage(buildMessage({ sequence: 6, text: 'Incoming' })));
  await screen.findByText('Incoming');

  expect(parseSpy.mock.calls).toEqual([['Incoming']]);
});
