import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { buildProject, flushUpdates, PROJECT_ID, renderApp } from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const UPDATE_ROUTE = 'PATCH /projects/{projectId}';

async function openSettings(projects = [buildProject()]) {
  const { api, socket, store } = await renderApp({
    route: 'ProjectSettings',
    params: { projectId: PROJECT_ID },
    store: { projects },
  });
  api.setHandler(UPDATE_ROUTE, ({ body }) =>
    store.saveRow('projects', { id: PROJECT_ID, ...body }),
  );

  async function receiveChange(values) {
    store.saveRow('projects', { id: PROJECT_ID, ...values });
    await act(() => socket.emitEvent({ type: 'list.changed', list: 'projects' }));
    await flushUpdates();
  }

  return { receiveChange, getPatches: () => api.getRequests(UPDATE_ROUTE).map(({ body }) => body) };
}

describe('project settings', () => {
  it('sends only the edited values', async () => {
    const { getPatches } = await openSettings();
    await fillField('Description', 'Spring release');
    await pressButton('Save changes');
    expect(getPatches()).toEqual([{ description: 'Spring release' }]);
  });

  it('asks before leaving with unsaved changes', async () => {
    await openSettings();
    await fillField('Name', 'Relaunch');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks before archiving with unsaved changes', async () => {
    const { getPatches } = await openSettings();
    await fillField('Name', 'Relaunch');

    await pressButton(/Archive project/);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(getPatches()).toEqual([]);
  });

  it('does not ask again about discarded changes', async () => {
    await openSettings();
    await fillField('Name', 'Relaunch');
    await pressButton(/Archive project/);
    await pressButton('Discard');

    await pressButton('Back');

    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });

  it('hides Save changes after a save', async () => {
    await openSettings();
    await fillField('Name', 'Relaunch');

    await pressButton('Save changes');

    expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
  });

  it('shows a colleague’s change to an unedited value', async () => {
    const { receiveChange } = await openSettings();

    await receiveChange({ name: 'Relaunch' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Relaunch');
  });

  it('saves an edit that was typed before a colleague’s change', async () => {
    const { receiveChange, getPatches } = await openSettings();
    await fillField('Description', 'Mine');
    await receiveChange({ name: 'Relaunch', description: 'Theirs' });

    await pressButton('Save changes');

    expect(getPatches()).toEqual([{ description: 'Mine' }]);
  });

  it('lists the members before making the project private', async () => {
    const { getPatches } = await openSettings();
    await pressControl('switch', 'Private');
    expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
    expect(getPatches()).toEqual([]);
  });

  it('restores an archived project on Undo', async () => {
    const { getPatches } = await openSettings();
    await pressButton(/Archive project/);
    await pressButton('Undo');
    expect(getPatches()).toEqual([{ archived: true }, { archived: false }]);
  });

  it('requires the name before deleting', async () => {
    await openSettings();
    await pressButton(/Delete project/);
    expect(screen.getByRole('button', { name: 'Delete project' })).toBeDisabled();
  });

  it('is read-only for a user who cannot manage the project', async () => {
    await openSettings([buildProject({ permissions: { canManage: false, canEditTasks: true } })]);
    expect(screen.getByRole('switch', { name: 'Private' })).toBeDisabled();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('shows No access for an unlisted project', async () => {
    await openSettings([]);
    expect(screen.getByText('No access')).toBeOnTheScreen();
  });
});
