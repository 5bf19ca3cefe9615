import { act, screen, waitFor } from '@testing-library/react-native';

import { setOnline, SPACE_ID } from '../../../../testing';
import { pressButton, pressControl } from '../../../../testing/userSteps';
import {
  buildContentJson,
  buildParagraph,
  renderDocs,
  SAVE_ROUTE,
  welcomePage,
} from './docsFixtures';

const buildTaskList = (text: string, checked: boolean, ...blocks: object[]) => ({
  type: 'taskList',
  content: [{ type: 'taskItem', attrs: { checked }, content: [buildParagraph(text), ...blocks] }],
});

const buildChecklistJson = (isInnerChecked: boolean) =>
  buildContentJson(buildTaskList('Outer', false, buildTaskList('Inner', isInnerChecked)));

const checklistPage = { ...welcomePage, contentJson: buildChecklistJson(false) };

it('saves a tick of a nested checklist item', async () => {
  const { api } = await renderDocs('Page', { pages: [checklistPage] });

  await pressControl('checkbox', 'Inner');

  const body = { version: 1, contentJson: buildChecklistJson(true) };
  await waitFor(() => expect(api.getRequests(SAVE_ROUTE)).toMatchObject([{ body }]));
});

it('shows a tick made offline as pending', async () => {
  await renderDocs('Page', { pages: [checklistPage] });
  await setOnline(false);

  await pressControl('checkbox', 'Outer');

  expect(screen.getByRole('checkbox', { name: 'Outer' })).toBeChecked();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
});

it('shows the content that a colleague saves', async () => {
  const { socket } = await renderDocs('Page');
  const contentJson = buildContentJson(buildParagraph('Rewritten'));

  await act(() => socket.emitPage({ ...welcomePage, version: 2, contentJson }));

  expect(await screen.findByText('Rewritten')).toBeOnTheScreen();
});

it('opens an image in the viewer', async () => {
  const attrs = { src: '/uploads/image-id', alt: 'Logo.png', width: 800, height: 600 };
  const contentJson = buildContentJson({ type: 'image', attrs });
  await renderDocs('Page', { pages: [{ ...welcomePage, contentJson }] });

  await pressButton('Logo.png');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('shows "No access" for a page that does not exist', async () => {
  await renderDocs('Page', { params: { spaceId: SPACE_ID, pageId: 'deleted-page' } });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

it('reopens a deleted page on Undo', async () => {
  const { api, store } = await renderDocs('Page');
  api.setHandler('DELETE /docs/{pageId}', ({ path }) => store.setRowDeleted(path.pageId, true));
  api.setHandler('POST /docs/{pageId}/restore', ({ path }) =>
    store.setRowDeleted(path.pageId, false),
  );
  await pressButton('Page options');
  await pressControl('menuitem', 'Delete');
  expect(screen.queryByText('Hello team')).toBeNull();

  await pressButton('Undo');

  expect(await screen.findByText('Hello team')).toBeOnTheScreen();
});
