import { ScopeModel } from './ScopeModel';
import { SyncDevice } from './SyncDevice';
import { createWorkspace, fetchServerState } from './workspaceState';

/** Calls `runTest` with the context of `steps.ts`: a new workspace and its owner's device. */
export async function runWithDevice(runTest) {
  const workspace = await createWorkspace();
  const { tasks, messages, pages } = await fetchServerState(workspace);
  const device = new SyncDevice();
  await device.signIn(workspace.owner);
  try {
    await runTest({
      device,
      workspace,
      tasks: new ScopeModel(tasks),
      messages: new ScopeModel(messages),
      pages: new ScopeModel(pages),
    });
  } finally {
    await device.uninstall();
    await device.network.waitUntilIdle();
    jest.clearAllTimers();
  }
}
