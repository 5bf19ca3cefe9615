import { screen } from '@testing-library/react-native';

import { buildProject, PROJECT_ID, renderApp } from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const UPDATE_ROUTE = 'PATCH /projects/{projectId}';

async function openSettings(projects = [buildProject()]) {
  const { api, store } = await renderApp({
    route: 'ProjectSettings',
    params: { projectId: PROJECT_ID },
    store: { projects },
  });
  api.setHandler(UPDATE_ROUTE, ({ body }) =>
    store.saveRow('projects', { id: PROJECT_ID, ...body }),
  );
  return { getPatches: () => api.getRequests(UPDATE_ROUTE).map(({ body }) => body) };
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
