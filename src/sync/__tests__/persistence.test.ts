import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import {
  buildMessage,
  buildTask,
  buildWorkspace,
  CONVERSATION_ID,
  PROJECT_ID,
} from '../../testing/builders';
import { buildSendMutation, buildTaskUpdateMutation } from '../../testing/mutationBuilders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';
import { applyPendingTaskMutations } from '../pending/pendingTasks';

const CACHE_WRITE_MS = 2_000;
const task = buildTask({ title: 'Secret plan' });

async function readStoredValues() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

async function startWithStoredCache(rows) {
  const sync = await startSyncClient(rows);
  await advanceTime(CACHE_WRITE_MS);
  return sync;
}

function loadTaskScope(sync) {
  return sync.getWorkspace().tasks.getReplica(PROJECT_ID).openState();
}

function restartOffline(sync) {
  onlineManager.setOnline(false);
  return sync.killAndRestart();
}

it('shows an acknowledged change after a kill and an offline restart', async () => {
  const sync = await startWithStoredCache({ tasks: [task] });
  sync.enqueue(buildTaskUpdateMutation(task.id, { title: 'Renamed' }));
  await advanceTime();

  const restarted = await restartOffline(sync);

  const { items, statuses } = await loadTaskScope(restarted);
  const entries = restarted.client.outbox.getEntries();
  expect(applyPendingTaskMutations(items, statuses, entries)).toMatchObject([{ title: 'Renamed' }]);
});

it('stores the latest 200 messages of a conversation', async () => {
  const messages = range(1, 251).map((sequence) => buildMessage({ sequence }));

  const restarted = await restartOffline(await startWithStoredCache({ messages }));

  const scope = await restarted.getWorkspace().messages.getReplica(CONVERSATION_ID).openState();
  expect(scope.items).toEqual(messages.slice(50));
});

describe('with 10 MB of cached data', () => {
  const tasks = range(170).map((order) => buildTask({ order, description: '文'.repeat(20_000) }));

  it('keeps every storage entry under 1 MB', async () => {
    await startWithStoredCache({ tasks });

    const byteCounts = (await readStoredValues()).map((value) => Buffer.byteLength(value));
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it('restores the cache and the outbox after a restart', async () => {
    const sync = await startWithStoredCache({ tasks });
    onlineManager.setOnline(false);
    sync.enqueue(buildSendMutation('Queued'));
    await advanceTime();

    const restarted = await sync.killAndRestart();

    expect((await loadTaskScope(restarted)).items).toEqual(tasks);
    expect(restarted.client.outbox.getEntries()).toMatchObject([{ mutation: { text: 'Queued' } }]);
  });
});

it.each([
  ['manifest', 'state'],
  ['chunk', 'state#0'],
])('refetches a scope whose stored %s is corrupt', async (_entryName, keySuffix) => {
  const tasks = range(2).map((order) => buildTask({ order, description: 'a'.repeat(20_000) }));
  const sync = await startWithStoredCache({ tasks });
  const entryKey = (await AsyncStorage.getAllKeys()).find((key) =>
    key.endsWith(`${PROJECT_ID}/${keySuffix}`),
  );
  expect(entryKey).toBeDefined();
  await AsyncStorage.setItem(entryKey, '[{"id":');

  const restarted = await sync.killAndRestart();

  expect((await loadTaskScope(restarted)).items).toEqual(tasks);
});

it('purges a scope that was stored right before a kill', async () => {
  const sync = await startSyncClient({ tasks: [task] });
  AsyncStorage.multiSet.mockClear();
  await advanceTime(CACHE_WRITE_MS);
  await sync.client.stop();
  const writes = AsyncStorage.multiSet.mock.calls.flatMap(([entries]) => entries);
  const scopeWriteIndex = writes.findIndex(([key]) => key.endsWith(`${PROJECT_ID}/state`));
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(writes.slice(0, scopeWriteIndex + 1));
  sync.store.projects = [];

  await sync.killAndRestart();

  expect((await readStoredValues()).join()).not.toContain(task.title);
});

it.each(['projects', 'workspaces'])(
  'purges the tasks once %s no longer lists them',
  async (list) => {
    const { store, socket, device, getScope } = await startWithStoredCache({ tasks: [task] });

    store[list] = [];
    socket.emitEvent({ type: 'list.changed', list });
    await advanceTime(CACHE_WRITE_MS);

    expect(getScope(PROJECT_ID)).toBeUndefined();
    expect((await readStoredValues()).join()).not.toContain(task.title);
    expect(device.fileStore.deleteScopeFiles).toHaveBeenCalledWith(PROJECT_ID);
  },
);

describe('after the server is restored from a backup', () => {
  const backedUpTask = buildTask({ title: 'From the backup', order: 1 });

  async function restoreServer({ store, socket }) {
    Object.assign(store, {
      revision: 1,
      tasks: [backedUpTask],
      messages: [],
      workspaces: [buildWorkspace({ syncEpoch: 'second-epoch' })],
    });
    socket.emitEvent({ type: 'list.changed', list: 'workspaces' });
    await advanceTime();
  }

  it('shows the restored data and receives new changes', async () => {
    const sync = await startWithStoredCache({ tasks: [task], revision: 50 });
    await restoreServer(sync);
    const newTask = buildTask({ order: 2 });

    sync.socket.emitTask(newTask);
    await advanceTime();

    expect(sync.getScope(PROJECT_ID).items).toEqual([backedUpTask, newTask]);
  });

  it('resends the acknowledged entries that are still in the outbox', async () => {
    const sync = await startWithStoredCache();
    sync.enqueue(buildSendMutation('Acknowledged'));
    await advanceTime();

    await restoreServer(sync);

    expect(sync.store.messages).toMatchObject([{ text: 'Acknowledged' }]);
  });
});
