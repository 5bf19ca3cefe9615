import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildLocalFile,
  buildMember,
  buildMessage,
  COLLEAGUE_ID,
  CONVERSATION_ID,
  setOnline,
  USER_ID,
} from '../../../testing';
import { listControlNames } from '../../../testing/accessibilityAudit';
import { advanceTimers, installFakeTimers } from '../../../testing/timers';
import { pressButton, pressControl } from '../../../testing/userSteps';
import { renderConversation, typeMessage } from './renderChat';

const FILE = buildLocalFile({ name: 'Brief.pdf' });
const TYPING_EVENT = {
  type: 'typing',
  conversationId: CONVERSATION_ID,
  parentId: null,
  userId: COLLEAGUE_ID,
};

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

async function attachFile(device) {
  device.filePicker.pickFiles.mockResolvedValue([FILE]);
  await pressButton('Attach');
  await pressButton(/File$/);
}

afterEach(() => jest.useRealTimers());

describe('sending', () => {
  it('sends the trimmed text', async () => {
    const { socket } = await renderConversation();

    await sendMessage('  Hello\n');

    expect(socket.getSentEvents('send')).toMatchObject([{ text: 'Hello', parentId: null }]);
  });

  it('clears the field', async () => {
    await renderConversation();

    await sendMessage('Hello');

    expect(screen.getByLabelText('Message Launch')).toHaveDisplayValue('');
  });

  it('disables Send for white space', async () => {
    await renderConversation();

    await typeMessage(' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows a message as sending while offline', async () => {
    await renderConversation();
    await setOnline(false);

    await sendMessage('On the train');

    expect(screen.getByText('On the train')).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });

  it('retries a refused message under the same id', async () => {
    const { socket } = await renderConversation();
    socket.rejectNextSend(422, 'validation_failed');
    await sendMessage('Hello');

    await pressButton('Retry');

    const [firstEvent, secondEvent] = socket.getSentEvents('send');
    expect(secondEvent.clientId).toBe(firstEvent.clientId);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  it('removes a refused message on Discard', async () => {
    const { socket } = await renderConversation();
    socket.rejectNextSend(422, 'validation_failed');
    await sendMessage('Hello');

    await pressButton('Discard');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('length limit', () => {
  it('accepts 4,000 emoji', async () => {
    await renderConversation();

    await typeMessage('🎉'.repeat(4000));

    expect(screen.getByText('0 characters left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('says how much a mention counts when it exceeds the limit', async () => {
    await renderConversation();

    await typeMessage(`@Jonas Lind ${'a'.repeat(3961)}`);

    expect(
      screen.getByText('1 character over the limit of 4,000 (each @mention counts as 39)'),
    ).toBeOnTheScreen();
  });

  it('refuses 4,001 emoji and names the limit', async () => {
    await renderConversation();

    await typeMessage('🎉'.repeat(4001));

    expect(screen.getByText('1 character over the limit of 4,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('mentions', () => {
  it('sends a picked suggestion as a user id', async () => {
    const { socket } = await renderConversation();
    await typeMessage('Ask @lin');

    await pressControl('menuitem', 'Jonas Lind');
    await pressButton('Send');

    expect(socket.getSentEvents('send')[0].text).toBe(`Ask <@${COLLEAGUE_ID}>`);
  });

  it('suggests only members who can read the conversation', async () => {
    const guest = buildMember({ userId: 'guest', displayName: 'Joan Marsh', role: 'guest' });
    await renderConversation({ members: [buildMember(), guest] });

    await typeMessage('@jo');

    expect(listControlNames('menu')).toEqual(['Jonas Lind']);
  });
});

describe('emoji', () => {
  it('inserts an emoji newer than those that the picker bundles', async () => {
    await renderConversation();
    await typeMessage('Monday ');
    await pressButton('Add emoji');

    await fireEvent.press(await screen.findByText('🫠'));

    expect(screen.getByLabelText('Message Launch')).toHaveDisplayValue('Monday 🫠');
  });
});

describe('files', () => {
  it('enables Send for a file without text', async () => {
    const { device } = await renderConversation();

    await attachFile(device);

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('deletes the local copy of a file that is removed from the draft', async () => {
    const { device } = await renderConversation();
    await attachFile(device);

    await pressButton('Remove Brief.pdf');

    expect(device.fileStore.deleteLocalFile).toHaveBeenCalledWith(FILE);
  });

  it('returns the text of a cancelled upload to the composer', async () => {
    const { device } = await renderConversation();
    await attachFile(device);
    await setOnline(false);
    await sendMessage('The brief');

    await pressButton('Cancel upload');

    expect(screen.getByLabelText('Message Launch')).toHaveDisplayValue('The brief');
  });
});

describe('typing', () => {
  it('sends one event for a burst of keystrokes', async () => {
    const { socket } = await renderConversation();

    await typeMessage('H');
    await typeMessage('Hi');

    expect(socket.getSentEvents('typing')).toHaveLength(1);
  });

  it('shows a typing member', async () => {
    const { socket } = await renderConversation();

    await act(() => socket.emitEvent(TYPING_EVENT));

    expect(screen.getByText('Jonas Lind is typing…')).toBeOnTheScreen();
  });

  it('hides a typing member after the timeout', async () => {
    const { socket } = await renderConversation();
    installFakeTimers();
    await act(() => socket.emitEvent(TYPING_EVENT));

    await advanceTimers(5000);
    expect(screen.queryByText(/typing/)).toBeNull();
  });

  it('hides a typing member when their message arrives', async () => {
    const { socket } = await renderConversation();
    await act(() => socket.emitEvent(TYPING_EVENT));

    await act(() => socket.emitMessage(buildMessage()));

    expect(screen.queryByText(/typing/)).toBeNull();
  });

  it('ignores typing in a thread', async () => {
    const { socket } = await renderConversation();

    await act(() => socket.emitEvent({ ...TYPING_EVENT, parentId: 'root' }));

    expect(screen.queryByText(/typing/)).toBeNull();
  });
});

describe('notices', () => {
  it('says when guests can read the conversation', async () => {
    await renderConversation({ conversation: { hasGuests: true } });

    expect(screen.getByText('Guests can read this')).toBeOnTheScreen();
  });

  it('says when nobody else remains in a direct conversation', async () => {
    const memberIds = [USER_ID, 'removed-user'];
    await renderConversation({ conversation: { kind: 'direct', isPrivate: true, memberIds } });

    expect(screen.getByText(/Everyone else has left/)).toBeOnTheScreen();
  });

  it('replaces the composer in an archived project', async () => {
    await renderConversation({ conversation: { permissions: { canPost: false } } });

    expect(screen.getByText(/its chat is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message Launch')).toBeNull();
  });

  it('suggests no first message in an archived project', async () => {
    await renderConversation({ conversation: { permissions: { canPost: false } } });

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Say hello/)).toBeNull();
  });
});
