import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocSpace, buildPage, setOnline } from '../../../../testing';
import { pressButton, pressControl } from '../../../../testing/userSteps';
import { renderDocs, welcomePage } from './docsFixtures';

const childPage = buildPage({ title: 'First week', parentId: welcomePage.id });
const secondPage = buildPage({ title: 'Time off', order: 1 });
const MOVE_ROUTE = 'POST /docs/{pageId}/move';

async function openPageMenu(title: string) {
  await fireEvent(await screen.findByRole('button', { name: title }), 'longPress');
}

it('creates the first space from the empty state', async () => {
  const { api } = await renderDocs('Docs', { store: { docSpaces: [] } });
  api.setHandler('POST /doc-spaces', ({ body }) => buildDocSpace(body));

  await pressButton('Create space');
  await fireEvent.changeText(screen.getByLabelText('Name'), 'Brand');
  await pressControl('radio', '🎨');
  await pressButton('Create space');

  await waitFor(() =>
    expect(api.getRequests('POST /doc-spaces')).toMatchObject([
      { body: { name: 'Brand', icon: '🎨' } },
    ]),
  );
});

it('shows the first page beside the tree on a tablet', async () => {
  await renderDocs('Docs', { size: 'tablet', params: undefined });

  expect(await screen.findByText('Hello team')).toBeOnTheScreen();
});

it('opens a page as a screen on a phone', async () => {
  await renderDocs('Docs');

  await pressButton('Welcome');

  expect(await screen.findByText('Hello team')).toBeOnTheScreen();
});

it('expands the ancestors of the selected page', async () => {
  await renderDocs('Docs', { pages: [childPage, welcomePage] });

  expect(await screen.findByRole('button', { name: 'First week' })).toBeOnTheScreen();
});

it('shows a page that a colleague creates', async () => {
  const { socket } = await renderDocs('Docs');

  await act(() => socket.emitPage(secondPage));

  expect(await screen.findByRole('button', { name: 'Time off' })).toBeOnTheScreen();
});

it('moves a page above its sibling', async () => {
  const { api } = await renderDocs('Docs', { pages: [welcomePage, secondPage] });
  api.setHandler(MOVE_ROUTE, () => ({ revision: 2 }));

  await openPageMenu('Time off');
  await pressControl('menuitem', 'Move up');

  await waitFor(() =>
    expect(api.getRequests(MOVE_ROUTE)).toMatchObject([{ body: { parentId: null, index: 0 } }]),
  );
});

it('says why a page cannot move under its own child', async () => {
  await renderDocs('Docs', { pages: [welcomePage, childPage] });

  await openPageMenu('Welcome');
  await pressControl('menuitem', 'Move to…');

  const option = await screen.findByRole('radio', { name: 'First week', disabled: true });
  expect(option).toHaveTextContent(/A page can’t go inside itself/);
});

it('restores a deleted page on Undo', async () => {
  const { api } = await renderDocs('Docs');
  api.setHandler('DELETE /docs/{pageId}', () => ({ revision: 2 }));
  api.setHandler('POST /docs/{pageId}/restore', () => ({ revision: 3 }));

  await openPageMenu('Welcome');
  await pressControl('menuitem', 'Delete');
  await pressButton('Undo');

  await waitFor(() => expect(api.getRequests('POST /docs/{pageId}/restore')).toHaveLength(1));
});

it('disables deletion while offline', async () => {
  await renderDocs('Docs');

  await setOnline(false);
  await openPageMenu('Welcome');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('leaves the selected page when its space is deleted', async () => {
  const otherSpace = buildDocSpace({ id: 'brand', name: 'Brand' });
  const { api, store } = await renderDocs('Docs', {
    size: 'tablet',
    store: { docSpaces: [buildDocSpace(), otherSpace], pages: [welcomePage] },
  });
  api.setHandler('DELETE /doc-spaces/{spaceId}', () => void (store.docSpaces = [otherSpace]));

  await pressButton('Options for Handbook');
  await pressControl('menuitem', 'Delete space');
  await pressButton('Delete space');

  expect(await screen.findByText('A blank page awaits')).toBeOnTheScreen();
});

it('names the page count before deleting a space', async () => {
  await renderDocs('Docs', { pages: [welcomePage, childPage] });

  await pressButton('Options for Handbook');
  await pressControl('menuitem', 'Delete space');

  expect(await screen.findByText(/Its 2 pages/)).toBeOnTheScreen();
});
