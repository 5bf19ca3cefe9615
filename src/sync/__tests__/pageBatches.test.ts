import { range } from 'es-toolkit';

import { buildDocSpace, buildPage, SPACE_ID, WORKSPACE_ID } from '../../testing/builders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';
import { getPageContentQueryKey } from '../queryKeys';

const pages = range(3).map((order) => buildPage({ order }));
let sync;

beforeEach(async () => {
  sync = await startSyncClient();
});

async function addSpace() {
  Object.assign(sync.store, { docSpaces: [buildDocSpace()], pages });
  sync.socket.emitEvent({ type: 'list.changed', list: 'docSpaces' });
  await advanceTime();
}

function loadCachedPages() {
  const contents = sync.getWorkspace().getPageContents(SPACE_ID);
  return Promise.all(
    pages.map(async ({ id }) => (await contents.getReplica(id).loadState())?.items[0]),
  );
}

it('caches the content of several pages without a request for each', async () => {
  await addSpace();

  expect(await loadCachedPages()).toEqual(pages);
  expect(sync.api.getRequests('GET /docs/{pageId}')).toEqual([]);
});

it('holds no query for the content of a page that was never opened', async () => {
  await addSpace();

  const queryKey = getPageContentQueryKey(WORKSPACE_ID, SPACE_ID, pages[0].id);
  expect(sync.queryClient.getQueryState(queryKey)).toBeUndefined();
});

it('fetches a page that the batch omits', async () => {
  sync.api.setHandler('GET /doc-contents', () => ({ items: pages.slice(1) }));

  await addSpace();

  expect(await loadCachedPages()).toEqual(pages);
});

it('fetches each page when the batch fails', async () => {
  sync.api.failNextRequest('GET /doc-contents', 503, 'service_unavailable');

  await addSpace();

  expect(await loadCachedPages()).toEqual(pages);
});
