import { TestServer } from '../support/TestServer';
import { runWithDevice } from './runWithDevice';
import { buildPageValues, COLLEAGUE_STEPS, DEVICE_STEPS } from './steps';
import {
  fetchServerState,
  openEveryScope,
  readDeviceState,
  readShownTexts,
  waitForConvergence,
} from './workspaceState';

const MEGABYTE = 1_000_000;
const CACHE_WRITE_MS = 3_000;

let server: TestServer;

beforeAll(async () => {
  server = await TestServer.create();
});

afterAll(() => server.destroy());

/** Creates a task, a message and a page, and resolves with the server's state once it is stored. */
async function fillCache(context) {
  await COLLEAGUE_STEPS.createRemoteTask(context);
  await COLLEAGUE_STEPS.sendRemoteMessage(context);
  await COLLEAGUE_STEPS.createRemotePage(context);
  const serverState = await waitForConvergence(context.device, context.workspace);
  await context.device.network.advanceTime(CACHE_WRITE_MS);
  return serverState;
}

/** Creates 7.2 MB of tasks in one project, and three pages close to the limit of 1 MB. */
async function createLargeRows({ member, projectId, spaceId }) {
  const task = { projectId, title: 'Large', description: '文'.repeat(20_000) };
  const page = { spaceId, ...buildPageValues('文'.repeat(340_000)), title: 'Large' };
  for (let index = 0; index < 120; index += 1) await member.api.post('/tasks', task);
  for (let index = 0; index < 3; index += 1) await member.api.post('/docs', page);
}

/** Makes the project's scope too large for a single storage entry. */
async function createLongTasks({ workspace: { member, projectId }, tasks }) {
  const description = 'a'.repeat(20_000);
  for (const { id, text } of [tasks.createRow('colleague'), tasks.createRow('colleague')]) {
    await member.api.post('/tasks', { id, projectId, title: text, description });
  }
}

async function expectMessagesDelivered({ device, workspace, messages }) {
  device.setOnline(true);
  await device.waitFor(async () =>
    messages.expectToMatch((await fetchServerState(workspace)).messages, 'text'),
  );
}

it.each([
  ['createTask', 'tasks'],
  ['sendMessage', 'messages'],
  ['createPage', 'pages'],
])('shows an acknowledged %s after a kill at any write and an offline restart', (step, scope) =>
  runWithDevice(async (context) => {
    const { device, workspace } = context;
    await createLongTasks(context);
    await fillCache(context);
    await DEVICE_STEPS[step](context);
    await device.network.waitUntilIdle();
    expect(device.client.outbox.getEntries()).toMatchObject([{ status: 'acknowledged' }]);
    const snapshots = await device.storage.recordSnapshots(() => device.drainOutbox());
    expect(snapshots.length).toBeGreaterThan(1);

    device.setOnline(false);
    for (const snapshot of snapshots) {
      await device.restartFromSnapshot(snapshot);

      expect((await readShownTexts(device, workspace))[scope]).toEqual(context[scope].getTexts());
    }
  }),
);

it("keeps a 10 MB cache and the outbox across a restart, under Android's entry limit", () =>
  runWithDevice(async (context) => {
    const { device, workspace } = context;
    await createLargeRows(workspace);
    const serverState = await fillCache(context);
    device.setOnline(false);
    await DEVICE_STEPS.sendMessage(context);

    await device.killAndRestart();

    expect(await device.storage.getUsedBytes()).toBeGreaterThan(10 * MEGABYTE);
    expect(await readDeviceState(device, workspace)).toEqual(serverState);
    await expectMessagesDelivered(context);
  }));

it('replaces a half-open socket and fetches the missed changes within a minute', () =>
  runWithDevice(async (context) => {
    const { device, workspace } = context;
    const previousState = await fillCache(context);
    device.network.makeSocketsHalfOpen();
    await COLLEAGUE_STEPS.createRemoteTask(context);
    await device.network.advanceTime(5_000);
    expect(await readDeviceState(device, workspace)).toEqual(previousState);

    await device.network.advanceTime(55_000);

    expect(await readDeviceState(device, workspace)).toEqual(await fetchServerState(workspace));
  }));

describe('with full storage', () => {
  it('keeps an offline message across a kill, at the expense of the cache', () =>
    runWithDevice(async (context) => {
      const { device } = context;
      await fillCache(context);
      device.storage.setCapacity(await device.storage.getUsedBytes());
      device.setOnline(false);
      await DEVICE_STEPS.sendMessage(context);

      await device.killAndRestart();

      await expectMessagesDelivered(context);
    }));

  it('reports a message that it cannot store, and sends it from memory', () =>
    runWithDevice(async (context) => {
      const { device } = context;
      await fillCache(context);
      device.storage.setCapacity(0);
      device.setOnline(false);

      await DEVICE_STEPS.sendMessage(context);

      expect(device.client.outbox.entries.store.getState().hasWriteError).toBe(true);
      await expectMessagesDelivered(context);
    }));

  it('shows incoming changes, and stores them once there is space', () =>
    runWithDevice(async (context) => {
      const { device, workspace } = context;
      device.storage.setCapacity(0);
      await fillCache(context);

      device.storage.setCapacity(Infinity);
      await DEVICE_STEPS.createTask(context);
      await device.drainOutbox();
      const serverState = await waitForConvergence(device, workspace);
      await device.network.advanceTime(CACHE_WRITE_MS);

      device.setOnline(false);
      await device.killAndRestart();
      expect(await readDeviceState(device, workspace)).toEqual(serverState);
    }));
});

it("shows the server's state whichever cache entry is truncated", () =>
  runWithDevice(async (context) => {
    const { device, workspace } = context;
    await createLongTasks(context);
    const serverState = await fillCache(context);
    const snapshot = await device.storage.takeSnapshot();

    for (const [index, [key, value]] of snapshot.entries()) {
      await device.restartFromSnapshot(snapshot.with(index, [key, value.slice(0, -1)]));

      await device.waitFor(async () => {
        await openEveryScope(device, workspace);
        expect(await readDeviceState(device, workspace)).toEqual(serverState);
      });
    }
  }));

it('sends the outbox when every cache entry is corrupt', () =>
  runWithDevice(async (context) => {
    const { device } = context;
    await fillCache(context);
    device.setOnline(false);
    const corruptEntries = (await device.storage.takeSnapshot()).map(([key]) => [key, '{"id":']);
    await DEVICE_STEPS.sendMessage(context);

    await device.restartFromSnapshot([...(await device.storage.takeSnapshot()), ...corruptEntries]);

    await expectMessagesDelivered(context);
  }));
