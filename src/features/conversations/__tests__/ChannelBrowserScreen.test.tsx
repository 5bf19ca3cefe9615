import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing';
import { buildChannel } from '../../../testing/conversationBuilders';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const conversations = [
  buildChannel('design', { isMember: false, topic: 'Café posters' }),
  buildChannel('random', { isMember: false }),
];

it('joins a channel', async () => {
  const { api, store } = await renderApp({ route: 'ChannelBrowser', store: { conversations } });
  api.setHandler('POST /conversations/{id}/join', ({ path }) =>
    store.saveRow('conversations', { id: path.id, isMember: true }),
  );

  await pressButton('Join design');

  expect(await screen.findByText('Joined')).toBeOnTheScreen();
});

it('searches topics without regard to accents', async () => {
  await renderApp({ route: 'ChannelBrowser', store: { conversations } });

  await fillField('Search channels', 'cafe');

  expect(screen.getByText('design')).toBeOnTheScreen();
  expect(screen.queryByText('random')).toBeNull();
});

it('lets an admin delete a private channel that they cannot read', async () => {
  const { api } = await renderApp({ route: 'Chat', store: { conversations } });
  const items = [{ id: 'leads', name: 'leads', topic: '' }];
  api.setHandler('GET /conversations/restricted', () => ({ items }));
  api.setHandler('DELETE /conversations/leads', () => items.pop());
  await pressButton('Browse channels');

  await pressButton('Manage #leads');
  await pressControl('menuitem', 'Delete channel');
  await pressButton('Delete');

  expect(api.getRequests('DELETE /conversations/leads')).toHaveLength(1);
});
