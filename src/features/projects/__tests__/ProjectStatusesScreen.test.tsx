import { screen } from '@testing-library/react-native';

import { buildProject, buildTask, PROJECT_ID, renderApp, setOnline } from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const UPDATE_ROUTE = 'PATCH /statuses/{statusId}';

async function openStatuses() {
  const backend = await renderApp({
    route: 'ProjectStatuses',
    params: { projectId: PROJECT_ID },
    store: { projects: [buildProject()], tasks: [buildTask()] },
  });
  backend.api.setHandler(UPDATE_ROUTE, () => ({ revision: 2 }));
  return backend;
}

async function selectMenuItem(statusName, itemName) {
  await pressButton(`Options for ${statusName}`);
  await pressControl('menuitem', itemName);
}

describe('statuses', () => {
  it('moves a status at once when the last status stays', async () => {
    const { api } = await openStatuses();
    await selectMenuItem('Doing', 'Move up');
    expect(api.getRequests(UPDATE_ROUTE)).toMatchObject([
      { path: { statusId: 'doing' }, body: { order: 0 } },
    ]);
  });

  it('asks before a move changes the last status', async () => {
    const { api } = await openStatuses();
    await selectMenuItem('Done', 'Move up');
    expect(screen.getByText('Make “Doing” the done status?')).toBeOnTheScreen();
    expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('requires a target before deleting a status with tasks', async () => {
    await openStatuses();
    await selectMenuItem('To do', 'Delete');
    expect(screen.getByRole('button', { name: 'Delete status' })).toBeDisabled();
  });

  it('warns that deleting the last status completes other tasks', async () => {
    await openStatuses();
    await selectMenuItem('Done', 'Delete');
    expect(screen.getByText(/“Doing” will become the last status/)).toBeOnTheScreen();
  });

  it('shows why the server refused a name', async () => {
    const { api } = await openStatuses();
    api.failNextRequest('POST /statuses', 422, 'status_name_taken', { name: 'must be unique' });
    await pressButton('New status');
    await fillField('Name', 'doing');
    await pressButton('Create status');
    expect(await screen.findByText(/already has a status with that name/)).toBeOnTheScreen();
  });

  it('is read-only offline, with the reason', async () => {
    await openStatuses();
    await setOnline(false);
    expect(screen.queryByRole('button', { name: /^Options for/ })).toBeNull();
    expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
  });
});
