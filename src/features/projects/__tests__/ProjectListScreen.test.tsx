import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildGuestWorkspace,
  buildProject,
  COLLEAGUE_ID,
  renderApp,
  setOnline,
  WORKSPACE_ID,
} from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const PROJECTS = [
  buildProject({ taskCount: 8, completedTaskCount: 2 }),
  buildProject({ id: 'cafe', name: 'Harbour Café', memberIds: [COLLEAGUE_ID] }),
  buildProject({ id: 'move', name: 'Studio move', archived: true }),
];

function openProjects(rows = {}) {
  return renderApp({ route: 'Projects', store: { projects: PROJECTS, ...rows } });
}

function getListedNames() {
  return PROJECTS.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

describe('project list', () => {
  it('shows the progress of a project', async () => {
    await openProjects();
    expect(screen.getByText('2 of 8 done')).toBeOnTheScreen();
  });

  it.each([
    ['Active', ['Launch', 'Harbour Café']],
    ['Mine', ['Launch']],
    ['Archived', ['Studio move']],
  ])('lists the projects of the filter %s', async (filterName, expectedNames) => {
    await openProjects();
    await pressButton('Active');
    await pressControl('radio', filterName);
    expect(getListedNames()).toEqual(expectedNames);
  });

  it('searches without case or accents', async () => {
    await openProjects();
    await fillField('Search projects', ' CAFE');
    expect(getListedNames()).toEqual(['Harbour Café']);
  });

  it('offers a guest no way to create a project', async () => {
    await openProjects({ projects: [], workspaces: [buildGuestWorkspace()] });
    expect(screen.getByText('Projects appear here when someone adds you to them.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /(New|Create) project/ })).toBeNull();
  });
});

describe('new project dialog', () => {
  it('sends every value of the form', async () => {
    const { api } = await openProjects();
    api.setHandler('POST /projects', () => PROJECTS[0]);
    await pressButton('New project');
    await fillField('Name', 'Summer');
    await pressControl('radio', 'List');
    await fireEvent.press(screen.getByRole('switch', { name: 'Private' }));
    await pressButton('Create project');
    expect(api.getRequests('POST /projects')[0].body).toEqual({
      workspaceId: WORKSPACE_ID,
      name: 'Summer',
      description: '',
      defaultView: 'list',
      isPrivate: true,
    });
  });

  it('names the limit of a long name', async () => {
    await openProjects();
    await pressButton('New project');
    await fillField('Name', '🎉'.repeat(101));
    await pressButton('Create project');
    expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed request', async () => {
    const { api } = await openProjects();
    api.failNextRequest('POST /projects');
    await pressButton('New project');
    await fillField('Name', 'Summer');
    await pressButton('Create project');
    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Summer')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await openProjects();
    await pressButton('New project');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Create project' })).toBeDisabled();
  });
});
