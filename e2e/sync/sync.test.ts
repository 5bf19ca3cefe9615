import * as fc from 'fast-check';

import { TestServer } from '../support/TestServer';
import { runWithDevice } from './runWithDevice';
import { COLLEAGUE_STEPS, DEVICE_STEPS, ENVIRONMENT_STEPS } from './steps';
import { readDeviceState, waitForConvergence } from './workspaceState';

const STEP_GROUPS = [DEVICE_STEPS, COLLEAGUE_STEPS, ENVIRONMENT_STEPS];
const STEPS = Object.assign({}, ...STEP_GROUPS);

const stepName = fc.oneof(...STEP_GROUPS.map((group) => fc.constantFrom(...Object.keys(group))));
const fault = fc.oneof(
  { arbitrary: fc.constant('none'), weight: 3 },
  { arbitrary: fc.constantFrom('drop', 'repeat', 'shortDelay', 'longDelay'), weight: 1 },
);
const stepList = fc.array(fc.record({ name: stepName, index: fc.nat(11) }), { minLength: 30 });
const faultList = fc.array(fault, { minLength: 500, maxLength: 500 });

let server: TestServer;

beforeAll(async () => {
  server = await TestServer.create();
});

afterAll(() => server.destroy());

it('applies every mutation once and converges, whatever the network does', async () => {
  const property = fc.asyncProperty(stepList, faultList, (steps, faults) =>
    runWithDevice(async (context) => {
      const { device, workspace } = context;
      device.network.setFaults(faults);
      for (const { name, index } of steps) {
        await STEPS[name](context, index);
      }

      device.network.endFaults();
      device.setOnline(true);
      await device.drainOutbox();

      const serverState = await waitForConvergence(device, workspace);
      context.tasks.expectToMatch(serverState.tasks, 'title');
      context.messages.expectToMatch(serverState.messages, 'text');
      context.pages.expectToMatch(serverState.pages, 'title');

      await STEPS.waitOneSecond(context);
      device.setOnline(false);
      await device.killAndRestart();
      expect(await readDeviceState(device, workspace)).toEqual(serverState);
    }),
  );

  await fc.assert(property, {
    seed: Number(process.env.SYNC_SEED ?? 1),
    numRuns: Number(process.env.SYNC_RUN_COUNT ?? 10),
    // The seed fixes steps and faults but not the server's timing, which makes shrinking unreliable.
    endOnFailure: true,
    includeErrorInReport: true,
  });
});

it('shows the restored data and receives new changes after a restore from a backup', () =>
  runWithDevice(async (context) => {
    const { device, workspace } = context;
    async function writeToEveryScope() {
      await STEPS.createTask(context);
      await STEPS.sendRemoteMessage(context);
      await STEPS.createRemotePage(context);
      await device.drainOutbox();
      return waitForConvergence(device, workspace);
    }
    const backedUpState = await writeToEveryScope();
    const dumpPath = await server.backUpDatabase();
    await writeToEveryScope();

    await server.restoreDatabase(dumpPath);

    expect(await waitForConvergence(device, workspace)).toEqual(backedUpState);
    // These writes get the same revisions as the lost ones.
    expect((await writeToEveryScope()).tasks.items).toHaveLength(2);
  }));
