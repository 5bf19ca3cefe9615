import { screen, waitFor } from '@testing-library/react-native';

import { setOnline } from '../../../../testing';
import { pressButton } from '../../../../testing/userSteps';
import {
  buildContentJson,
  buildParagraph,
  renderDocs,
  SAVE_ROUTE,
  welcomePage,
} from './docsFixtures';

const currentVersion = { ...welcomePage, version: 2 };
const firstVersion = {
  ...welcomePage,
  updatedBy: null,
  contentJson: buildContentJson(buildParagraph('First words')),
};

async function openFirstVersion() {
  const app = await renderDocs('Page', { pages: [currentVersion] });
  const items = [currentVersion, firstVersion];
  app.api.setHandler('GET /docs/{pageId}/versions', () => ({ items, nextCursor: null }));
  app.api.setHandler('GET /docs/{pageId}/versions/1', () => firstVersion);
  await pressButton('Page history');
  await pressButton(/Former member/);
  return app;
}

it('previews an earlier version', async () => {
  await openFirstVersion();

  expect(await screen.findByText('First words')).toBeOnTheScreen();
});

it('restores a version by saving it over the current one', async () => {
  const { api } = await openFirstVersion();

  await pressButton('Restore this version');

  const body = { version: 2, contentJson: firstVersion.contentJson };
  await waitFor(() => expect(api.getRequests(SAVE_ROUTE)).toMatchObject([{ body }]));
});

it('goes back from a preview to the list on a phone', async () => {
  await openFirstVersion();

  await pressButton('Back');

  expect(await screen.findByText('Current')).toBeOnTheScreen();
});

it('says that the history needs a connection', async () => {
  await renderDocs('Page');
  await setOnline(false);

  await pressButton('Page history');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
