import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import {
  buildAttachment,
  buildMessage,
  COLLEAGUE_ID,
  renderApp,
  setOnline,
  USER_ID,
} from '../../../testing';
import { buildChannel } from '../../../testing/conversationBuilders';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const pinnedMessage = buildMessage({
  conversationId: 'design',
  text: 'Stand-up is at 9:30',
  pinnedAt: new Date().toISOString(),
});

async function renderDetails(channelOverrides = {}, messages = []) {
  const backend = await renderApp({
    route: 'ConversationDetails',
    params: { conversationId: 'design' },
    store: { conversations: [buildChannel('design', channelOverrides)], messages },
  });
  const changeChannelOn = (route, getChanges) =>
    backend.api.setHandler(route, (request) =>
      backend.store.saveRow('conversations', { id: 'design', ...getChanges(request) }),
    );
  return { ...backend, changeChannelOn };
}

it('mutes the conversation', async () => {
  const { changeChannelOn } = await renderDetails();
  changeChannelOn('PUT /conversations/design/mute', () => ({ isMuted: true }));

  await pressControl('switch', 'Mute');

  expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
});

it('changes the topic', async () => {
  const { changeChannelOn } = await renderDetails();
  changeChannelOn('PATCH /conversations/design', ({ body }) => body);

  await pressButton(/Edit channel/);
  await fillField('Topic', 'Share early');
  await pressButton('Save');

  expect(await screen.findByText('Share early')).toBeOnTheScreen();
});

it('adds a member', async () => {
  const { changeChannelOn } = await renderDetails({ memberIds: [USER_ID] });
  changeChannelOn('POST /conversations/design/members', ({ body }) => ({
    memberIds: [USER_ID, ...body.userIds],
  }));

  await pressButton('Add people');
  await pressControl('checkbox', 'Jonas Lind');
  await pressButton('Add');

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

it('removes a member after a confirmation', async () => {
  const { changeChannelOn } = await renderDetails();
  changeChannelOn(`DELETE /conversations/design/members/${COLLEAGUE_ID}`, () => ({
    memberIds: [USER_ID],
  }));

  await pressButton('Remove Jonas Lind');
  await pressButton('Remove');

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

it('explains why the last member cannot leave a private channel', async () => {
  const { api } = await renderDetails({ isPrivate: true });
  api.failNextRequest('POST /conversations/design/leave', 409, 'last_channel_member');

  await pressButton(/Leave channel/);
  await pressButton('Leave');

  expect(screen.getByText(/You’re the last one/)).toBeOnTheScreen();
});

it('hides management from an ordinary member', async () => {
  await renderDetails({ permissions: { canPost: true, canManage: false, canLeave: true } });

  expect(screen.getByRole('button', { name: /Leave channel/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete|Add|Remove/ })).toBeNull();
});

it('lists a pin as soon as it is added', async () => {
  const { socket } = await renderDetails();
  await pressControl('radio', 'Pins');

  await act(() => socket.emitMessage(pinnedMessage, 'message.edit'));

  expect(await screen.findByText(pinnedMessage.text)).toBeOnTheScreen();
});

it('lists cached pins offline', async () => {
  await renderDetails({}, [pinnedMessage]);
  await setOnline(false);

  await pressControl('radio', 'Pins');

  expect(await screen.findByText(pinnedMessage.text)).toBeOnTheScreen();
});

it('opens a pin in its conversation', async () => {
  await renderDetails({}, [pinnedMessage]);
  await pressControl('radio', 'Pins');

  await pressButton(/Stand-up/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { messageId: pinnedMessage.id },
  });
});

it('lists the files', async () => {
  const { api } = await renderDetails();
  const items = [{ ...buildAttachment(), messageId: 'message', parentId: null }];
  api.setHandler('GET /conversations/design/files', () => ({ items, nextCursor: null }));

  await pressControl('radio', 'Files');

  expect(await screen.findByText('Press kit.pdf')).toBeOnTheScreen();
});

it('shows a picture among the files as a preview', async () => {
  const { api } = await renderDetails();
  const image = buildAttachment({ name: 'Logo.png', thumbnailUrl: '/uploads/logo/thumbnail' });
  const items = [{ ...image, messageId: 'message', parentId: null }];
  api.setHandler('GET /conversations/design/files', () => ({ items, nextCursor: null }));

  await pressControl('radio', 'Files');

  expect(await screen.findByRole('button', { name: 'View Logo.png' })).toBeOnTheScreen();
});
