import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildMember, COLLEAGUE_ID, renderApp, setOnline } from '../../../testing';
import { buildChannel, buildDirectConversation } from '../../../testing/conversationBuilders';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

async function openDialog(buttonName, store = {}) {
  const backend = await renderApp({ route: 'Chat', store });
  await pressButton(buttonName);
  return backend;
}

function respondWithConversation({ api, store }, route, conversation) {
  api.setHandler(route, () => {
    store.saveRow('conversations', conversation);
    return conversation;
  });
}

describe('new channel', () => {
  it('normalizes the name as it is typed', async () => {
    await openDialog('New channel');

    await fillField('Name', '#Дизайн Review');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('дизайн-review');
  });

  it('creates a private channel and opens it', async () => {
    const backend = await openDialog('New channel');
    respondWithConversation(backend, 'POST /conversations', buildChannel('leads'));

    await fillField('Name', 'leads');
    await pressControl('switch', 'Private channel');
    await pressButton('Create channel');

    const [{ body }] = backend.api.getRequests('POST /conversations');
    expect(body).toMatchObject({ name: 'leads', isPrivate: true });
    expect(await screen.findByLabelText('Message #leads')).toBeOnTheScreen();
  });

  it('ignores a space at the end of the name', async () => {
    const backend = await openDialog('New channel');
    respondWithConversation(backend, 'POST /conversations', buildChannel('design-review'));

    await fillField('Name', 'Design Review ');
    await pressButton('Create channel');

    expect(backend.api.getRequests('POST /conversations')[0].body.name).toBe('design-review');
  });

  it('keeps a name that is taken, and says so', async () => {
    const { api } = await openDialog('New channel');
    api.failNextRequest('POST /conversations', 409, 'channel_name_taken');

    await fillField('Name', 'general');
    await pressButton('Create channel');

    expect(screen.getByText('A channel with this name already exists.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('general');
  });

  it('names the length limit', async () => {
    await openDialog('New channel');

    await fillField('Name', 'a'.repeat(41));
    await pressButton('Create channel');

    expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
  });

  it('cannot be submitted offline', async () => {
    await openDialog('New channel');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Create channel' })).toBeDisabled();
  });
});

describe('new direct message', () => {
  it('opens the conversation with the selected member', async () => {
    const backend = await openDialog('New direct message');
    respondWithConversation(backend, 'POST /conversations/direct', buildDirectConversation());

    await pressControl('checkbox', 'Jonas Lind');
    await pressButton('Open chat');

    const [{ body }] = backend.api.getRequests('POST /conversations/direct');
    expect(body.memberIds).toEqual([COLLEAGUE_ID]);
    expect(await screen.findByLabelText('Message Jonas Lind')).toBeOnTheScreen();
  });

  it('disables a ninth member', async () => {
    const members = range(9).map((index) =>
      buildMember({ userId: `user-${index}`, displayName: `Member ${index}` }),
    );
    await openDialog('New direct message', { members });

    for (const index of range(8)) await pressControl('checkbox', `Member ${index}`);

    expect(screen.getByRole('checkbox', { name: 'Member 8' })).toBeDisabled();
  });

  it('offers an invite when the only other member is a guest', async () => {
    await openDialog('New direct message', { members: [buildMember({ role: 'guest' })] });

    expect(screen.getByRole('button', { name: 'Invite people' })).toBeOnTheScreen();
  });
});
