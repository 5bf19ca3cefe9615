import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildGuestWorkspace,
  buildProject,
  buildTask,
  COLLEAGUE_ID,
  PROJECT_ID,
  renderApp,
  setOnline,
  USER_ID,
} from '../../../../testing';

const task = buildTask({ title: 'Café menu' });
const taskResult = {
  type: 'task',
  id: task.id,
  taskId: task.id,
  projectId: PROJECT_ID,
  title: task.title,
};

async function renderSearch(response = {}) {
  const app = await renderApp({
    route: 'Search',
    store: { projects: [buildProject()], tasks: [task] },
  });
  app.api.setHandler('GET /search', () => ({
    items: [taskResult],
    truncatedTypes: [],
    nextCursor: null,
    ...response,
  }));
  return app;
}

async function typeQuery(text) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

describe('SearchScreen', () => {
  it('shows a prompt before a query is typed', async () => {
    await renderSearch();

    expect(screen.getByText('What are you looking for?')).toBeOnTheScreen();
  });

  it('groups results under the heading of their type', async () => {
    await renderSearch();
    await typeQuery('cafe');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });

  it('sends one request for a burst of keystrokes', async () => {
    const { api } = await renderSearch();
    await typeQuery('ca');
    await typeQuery('cafe');
    await screen.findByText('Café menu');

    expect(api.getRequests('GET /search').map(({ query }) => query.query)).toEqual(['cafe']);
  });

  it('shows a mention in a message by name', async () => {
    const excerpt = `<@${USER_ID}> the **menu** is ready`;
    await renderSearch({
      items: [{ type: 'message', id: '1', messageKind: 'user', senderId: COLLEAGUE_ID, excerpt }],
    });
    await typeQuery('menu');

    expect(await screen.findByText('@Maya Okafor the menu is ready')).toBeOnTheScreen();
  });

  it('opens the task of a result', async () => {
    await renderSearch();
    await typeQuery('cafe');

    await fireEvent.press(await screen.findByText('Café menu'));

    expect(await screen.findByDisplayValue('Café menu')).toBeOnTheScreen();
  });

  it('filters by a truncated type from "See all"', async () => {
    await renderSearch({ truncatedTypes: ['task'] });
    await typeQuery('cafe');

    await fireEvent.press(await screen.findByRole('button', { name: 'See all: Tasks' }));

    expect(screen.getByRole('radio', { name: 'Tasks' })).toBeChecked();
  });

  it('names the query when nothing matches', async () => {
    await renderSearch({ items: [] });
    await typeQuery('zebra');

    expect(await screen.findByText('No results for “zebra”')).toBeOnTheScreen();
  });

  it('names the limit for a query that is too long', async () => {
    await renderSearch();
    await typeQuery('a'.repeat(201));

    expect(await screen.findByText(/200 characters/)).toBeOnTheScreen();
  });

  it('searches the cache while offline and says so', async () => {
    await renderSearch({ items: [] });
    await setOnline(false);
    await typeQuery('cafe');

    expect(await screen.findByText('Café menu')).toBeOnTheScreen();
    expect(screen.getByText(/saved on this device/)).toBeOnTheScreen();
  });

  it('offers a guest no filter for pages', async () => {
    await renderApp({ route: 'Search', store: { workspaces: [buildGuestWorkspace()] } });

    expect(screen.getByRole('radio', { name: 'Tasks' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Pages' })).toBeNull();
  });
});
