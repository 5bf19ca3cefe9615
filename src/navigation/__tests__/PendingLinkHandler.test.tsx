import { screen } from '@testing-library/react-native';

import {
  buildGuestWorkspace,
  buildProject,
  buildWorkspace,
  PROJECT_ID,
  renderApp,
  WORKSPACE_ID,
} from '../../testing';
import { pressButton, receiveUrl } from '../../testing/userSteps';
import { navigationRef } from '../navigationRef';

const PROJECT_URL = `crewfox://workspaces/${WORKSPACE_ID}/projects/${PROJECT_ID}`;
const projects = [buildProject()];

it('opens a project link above the Projects tab’s list', async () => {
  await renderApp({ store: { projects } });
  await receiveUrl(PROJECT_URL);
  await pressButton('Back');
  expect(navigationRef.getCurrentRoute().name).toBe('Projects');
});

it('switches to the workspace of the link', async () => {
  const workspaces = [buildWorkspace({ id: 'other', name: 'Other' }), buildWorkspace()];
  await renderApp({ store: { projects, workspaces }, size: 'tablet' });
  await receiveUrl(PROJECT_URL);
  expect(screen.getByRole('button', { name: 'Workspace: Acme Design' })).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('Project');
});

it('keeps a link across a sign-in by link', async () => {
  await renderApp({ store: { projects }, isSignedIn: false });
  await receiveUrl(PROJECT_URL);
  await receiveUrl('crewfox://sign-in?token=secret');
  expect(await screen.findByRole('heading', { name: 'Launch' })).toBeOnTheScreen();
});

it('shows "No access" for a workspace that the user is not in', async () => {
  await renderApp();
  await receiveUrl('crewfox://workspaces/other/projects/p1');
  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('shows "No access" when a guest opens a page link', async () => {
  await renderApp({ store: { workspaces: [buildGuestWorkspace()] } });
  await receiveUrl(`crewfox://workspaces/${WORKSPACE_ID}/spaces/s1/pages/p1`);
  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('does not follow a sign-in link while signed in', async () => {
  const { api } = await renderApp();
  await receiveUrl('crewfox://sign-in?token=secret');
  expect(screen.getByText(/already signed in as maya@example.com/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/verify')).toEqual([]);
});
