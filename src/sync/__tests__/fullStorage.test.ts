import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { range, sumBy } from 'es-toolkit';

import { buildTask } from '../../testing/builders';
import { buildSendMutation } from '../../testing/mutationBuilders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';

const CACHE_WRITE_MS = 2_000;
// The mock's setItem also writes through multiSet.
const multiSet = AsyncStorage.multiSet.getMockImplementation();

afterEach(() => AsyncStorage.multiSet.mockImplementation(multiSet));

async function readStoredText() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value).join('');
}

async function setFreeSpace(characterCount) {
  const capacity = (await readStoredText()).length + characterCount;
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    const addedLength = sumBy(entries, ([, value]) => value.length);
    if ((await readStoredText()).length + addedLength > capacity) {
      throw new Error('database or disk is full');
    }
    await multiSet(entries);
  });
}

async function enqueueOffline({ enqueue }, text) {
  onlineManager.setOnline(false);
  const entryId = enqueue(buildSendMutation(text));
  await advanceTime();
  return entryId;
}

it('evicts cached scopes to make room for an outbox entry', async () => {
  const sync = await startSyncClient({ tasks: [buildTask({ title: 'Cached' })] });
  await advanceTime(CACHE_WRITE_MS);
  await setFreeSpace(0);

  await enqueueOffline(sync, 'Queued');

  expect(await readStoredText()).toContain('Queued');
  expect(await readStoredText()).not.toContain('Cached');
});

it('evicts the chunks of a scope that did not fit', async () => {
  await setFreeSpace(400_000);
  const tasks = range(30).map((order) => buildTask({ order, description: 'a'.repeat(20_000) }));
  const sync = await startSyncClient({ tasks, conversations: [] });
  await advanceTime(CACHE_WRITE_MS);
  await setFreeSpace(0);

  await enqueueOffline(sync, 'Queued');

  expect(await readStoredText()).toContain('Queued');
});

describe('an outbox entry that does not fit after the eviction', () => {
  let sync;
  let storedEntryId;

  beforeEach(async () => {
    sync = await startSyncClient();
    storedEntryId = await enqueueOffline(sync, 'An earlier, longer message');
    await setFreeSpace(0);
    await enqueueOffline(sync, 'Refused');
  });

  it('is reported as a write error', () => {
    expect(sync.client.outbox.entries.store.getState().hasWriteError).toBe(true);
  });

  it('is sent from memory', async () => {
    onlineManager.setOnline(true);
    await advanceTime();

    expect(sync.store.messages.at(-1).text).toBe('Refused');
  });

  it('is stored once another entry is discarded', async () => {
    sync.client.outbox.discardEntry(storedEntryId);
    await advanceTime();

    expect(await readStoredText()).toContain('Refused');
  });

  it('is stored when the app returns to the foreground with free space', async () => {
    focusManager.setFocused(false);
    await advanceTime();
    await setFreeSpace(Infinity);

    focusManager.setFocused(true);
    await advanceTime();

    expect(await readStoredText()).toContain('Refused');
  });
});
