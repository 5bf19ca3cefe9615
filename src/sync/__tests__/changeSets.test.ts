import { range } from 'es-toolkit';

import {
  buildDocSpace,
  buildMessage,
  buildPage,
  buildTask,
  CONVERSATION_ID,
  PROJECT_ID,
  SPACE_ID,
} from '../../testing/builders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';
import { getMessageQueryKey } from '../queryKeys';

const getTitles = (scope) => scope.items.map(({ title }) => title);

it('fetches a listed scope that was never opened', async () => {
  const { getScope } = await startSyncClient({ tasks: [buildTask({ title: 'Plan' })] });

  expect(getTitles(getScope(PROJECT_ID))).toEqual(['Plan']);
});

it('applies the next change set without a request', async () => {
  const { api, socket, getScope } = await startSyncClient();

  socket.emitTask(buildTask({ title: 'Plan' }));
  await advanceTime();

  expect(getTitles(getScope(PROJECT_ID))).toEqual(['Plan']);
  expect(api.getRequests('GET /tasks')).toHaveLength(1);
});

it('fetches a missed change when the event after it arrives', async () => {
  const { store, socket, getScope } = await startSyncClient();
  store.saveRow('messages', buildMessage({ text: 'Missed', sequence: 1 }));

  socket.emitMessage(buildMessage({ text: 'Received', sequence: 2 }));
  await advanceTime();

  expect(getScope(CONVERSATION_ID).items.map(({ text }) => text)).toEqual(['Missed', 'Received']);
});

it('ignores a repeated change set', async () => {
  const task = buildTask({ title: 'First' });
  const { store, socket, getScope } = await startSyncClient({ tasks: [task] });
  const earlierEvent = { type: 'task.updated', changeSet: store.buildTaskChangeSet(PROJECT_ID) };
  socket.emitTask({ ...task, title: 'Second' });

  socket.emitEvent(earlierEvent);
  await advanceTime();

  expect(getTitles(getScope(PROJECT_ID))).toEqual(['Second']);
});

it('retries a gap whose fetch failed', async () => {
  const { api, store, socket, getScope } = await startSyncClient();
  store.saveRow('tasks', buildTask({ title: 'Missed', order: 1 }));
  api.failNextRequest('GET /tasks', 503, 'internal_error');

  socket.emitTask(buildTask({ title: 'Received', order: 2 }));
  await advanceTime(15_000);

  expect(getTitles(getScope(PROJECT_ID))).toEqual(['Missed', 'Received']);
});

it('removes a row that a change set from revision 0 omits', async () => {
  const { store, socket, getScope } = await startSyncClient({ tasks: [buildTask()] });
  Object.assign(store, { tasks: [], revision: 2 });

  socket.emitEvent({ type: 'task.updated', changeSet: store.buildTaskChangeSet(PROJECT_ID) });
  await advanceTime();

  expect(getScope(PROJECT_ID).items).toEqual([]);
});

it('refetches a list after its query has used all its retries', async () => {
  const { api, store, socket, getScope } = await startSyncClient();
  store.saveRow('tasks', buildTask({ title: 'Missed' }));
  range(3).forEach(() => api.failNextRequest('GET /projects', 503, 'service_unavailable'));

  socket.closeConnection();
  await advanceTime(20_000);

  expect(getTitles(getScope(PROJECT_ID))).toEqual(['Missed']);
});

it('fetches page content although another space was deleted during the sync', async () => {
  const { api, store, socket } = await startSyncClient();
  const docSpaces = [buildDocSpace({ id: 'deleted-space' }), buildDocSpace()];
  Object.assign(store, { docSpaces, pages: [buildPage()] });
  api.failNextRequest('GET /docs', 403, 'forbidden');

  socket.emitEvent({ type: 'list.changed', list: 'docSpaces' });
  await advanceTime();

  expect(api.getRequests('GET /docs/{pageId}')).toHaveLength(1);
});

it('keeps the identity of the rows that a change set does not touch', async () => {
  const { socket, getScope } = await startSyncClient({ tasks: [buildTask({ order: 1 })] });
  const [untouchedTask] = getScope(PROJECT_ID).items;

  socket.emitTask(buildTask({ order: 2 }));
  await advanceTime();

  expect(getScope(PROJECT_ID).items[0]).toBe(untouchedTask);
});

it('receives a deletion that happened while the socket was closed', async () => {
  const message = buildMessage();
  const { store, socket, getScope } = await startSyncClient({ messages: [message] });

  socket.closeConnection();
  store.saveRow('messages', { id: message.id, deleted: true, text: '' });
  await advanceTime(1_000);

  expect(getScope(CONVERSATION_ID).items).toMatchObject([{ deleted: true }]);
});

it('fetches the content of a page whose version changed', async () => {
  const page = buildPage();
  const { socket, getWorkspace } = await startSyncClient({
    docSpaces: [buildDocSpace()],
    pages: [page],
  });

  socket.emitPage({ ...page, version: 2, contentJson: '{"type":"doc"}' });
  await advanceTime();

  const content = await getWorkspace().getPageContents(SPACE_ID).getReplica(page.id).loadState();
  expect(content.items[0].contentJson).toBe('{"type":"doc"}');
});

describe('a reaction to a message older than the cached ones', () => {
  const oldMessage = buildMessage({ sequence: 1 });
  const latestMessage = buildMessage({ sequence: 1_001 });
  const changedMessage = { ...oldMessage, reactions: { '🎉': ['someone'] } };

  it('does not insert that message among the latest', async () => {
    const { socket, getScope } = await startSyncClient({ messages: [latestMessage] });

    socket.emitMessage(changedMessage, 'reaction');
    await advanceTime();

    expect(getScope(CONVERSATION_ID).items).toEqual([latestMessage]);
  });

  it('updates the history page that holds that message', async () => {
    const { socket, queryClient } = await startSyncClient({ messages: [latestMessage] });
    const historyKey = getMessageQueryKey(CONVERSATION_ID, 'history');
    queryClient.setQueryData(historyKey, { pages: [{ items: [oldMessage] }], pageParams: [2] });

    socket.emitMessage(changedMessage, 'reaction');
    await advanceTime();

    expect(queryClient.getQueryData(historyKey).pages).toEqual([{ items: [changedMessage] }]);
  });
});

it('replaces the messages with a snapshot', async () => {
  const { socket, getScope } = await startSyncClient({ messages: [buildMessage()] });
  const items = [buildMessage({ sequence: 500 })];

  socket.emitEvent({
    type: 'message.new',
    changeSet: {
      scopeId: CONVERSATION_ID,
      sinceRevision: 1,
      revision: 500,
      items,
      isSnapshot: true,
    },
  });
  await advanceTime();

  expect(getScope(CONVERSATION_ID)).toEqual({ revision: 500, items, firstSequence: 500 });
});
