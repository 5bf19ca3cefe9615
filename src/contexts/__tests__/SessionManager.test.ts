import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import {
  buildProject,
  buildTask,
  buildUser,
  COLLEAGUE_ID,
  WORKSPACE_ID,
} from '../../testing/builders';
import { createFakeBackend, SERVER_URL } from '../../testing/createFakeBackend';
import { buildTaskUpdateMutation } from '../../testing/mutationBuilders';
import { advanceTime } from '../../testing/startSyncClient';
import { SessionManager } from '../SessionManager';

const task = buildTask();
let backend;
let manager;

async function signIn(user = buildUser()) {
  await manager.signIn({ token: `token-of-${user.id}`, user });
  await advanceTime(2_000);
}

async function renameTask() {
  const { outbox } = manager.store.getState().syncClient;
  outbox.enqueueMutation(WORKSPACE_ID, buildTaskUpdateMutation(task.id, { title: 'Renamed' }));
  await advanceTime();
}

beforeEach(async () => {
  backend = createFakeBackend({ projects: [buildProject()], tasks: [task] });
  manager = new SessionManager(SERVER_URL, backend.device);
  await manager.restoreSession();
  await signIn();
});

afterEach(() => manager.stopSession());

it('keeps the token out of AsyncStorage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(entries.join()).not.toContain('token-of');
});

it('restores the session while offline', async () => {
  await manager.stopSession();
  onlineManager.setOnline(false);

  await manager.restoreSession();

  expect(manager.store.getState().user).toEqual(buildUser());
});

it("erases all of the user's data at sign-out", async () => {
  onlineManager.setOnline(false);
  await renameTask();

  await manager.signOut();
  await advanceTime(2_000);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await backend.device.tokenStore.getToken()).toBeNull();
  expect(backend.device.fileStore.deleteAllFiles).toHaveBeenCalled();
});

it('signs in while storage is full', async () => {
  await manager.signOut();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await signIn();

  expect(manager.store.getState().user).toEqual(buildUser());
});

it('keeps the token of a sign-in that starts before the sign-out has finished', async () => {
  await Promise.all([manager.signOut(), signIn()]);

  expect(await backend.device.tokenStore.getToken()).not.toBeNull();
});

describe('after a 401 response', () => {
  beforeEach(async () => {
    backend.api.failNextRequest('PATCH /tasks/{taskId}', 401, 'unauthorized');
    await renameTask();
  });

  it('ends the session', () => {
    expect(manager.store.getState()).toMatchObject({
      user: null,
      expiredEmail: 'maya@example.com',
    });
  });

  it('deletes the downloaded files', () => {
    expect(backend.device.fileStore.deleteDownloads).toHaveBeenCalled();
  });

  it('sends the retained outbox when the same user signs in', async () => {
    await signIn();

    expect(backend.store.tasks[0].title).toBe('Renamed');
  });

  it('does not send the retained outbox as another user', async () => {
    await signIn(buildUser({ id: COLLEAGUE_ID }));

    expect(backend.store.tasks[0].title).toBe(task.title);
  });
});
