import { screen } from '@testing-library/react-native';

import { buildWorkspace, renderApp } from '../../../testing';
import { buildInvite } from '../../../testing/buildInvite';
import { fillField, pressButton, pressControl, receiveUrl } from '../../../testing/userSteps';

const findSwitcher = (name) => screen.findByRole('button', { name: `Workspace: ${name}` });

it('opens a new workspace', async () => {
  const { api, store } = await renderApp({ store: { workspaces: [] } });
  api.setHandler('POST /workspaces', ({ body }) => {
    store.workspaces = [buildWorkspace({ name: body.name })];
    return store.workspaces[0];
  });
  await pressButton('New workspace');
  await fillField('Name', ' Studio North ');
  await pressButton('Create workspace');
  expect(await findSwitcher('Studio North')).toBeOnTheScreen();
});

it('names the minimum length of a workspace name', async () => {
  await renderApp({ store: { workspaces: [] } });
  await pressButton('New workspace');
  await fillField('Name', 'A');
  await pressButton('Create workspace');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
});

it('opens the workspace of an accepted invite', async () => {
  const { api, store } = await renderApp({ store: { workspaces: [], invites: [buildInvite()] } });
  api.setHandler('POST /invites/{inviteId}/accept', () =>
    store.saveRow('workspaces', buildWorkspace()),
  );
  await pressButton('Accept');
  expect(await findSwitcher('Acme Design')).toBeOnTheScreen();
});

it('removes a declined invite', async () => {
  const { api, store } = await renderApp({ store: { workspaces: [], invites: [buildInvite()] } });
  api.setHandler('POST /invites/{inviteId}/decline', () => void (store.invites = []));
  await pressButton('Decline');
  await pressButton('Decline');
  expect(screen.getByText('Welcome, Maya Okafor')).toBeOnTheScreen();
});

it('leaves the open workspace to show an invite link', async () => {
  const { api } = await renderApp({ store: { invites: [buildInvite()] } });
  api.setHandler('GET /invites/{inviteId}', () => buildInvite());
  await receiveUrl('crewfox://invites/invite-1');
  expect(screen.getByText('Jonas Lind invited you · Member')).toBeOnTheScreen();
});

it('explains the link of an expired invite', async () => {
  const { api } = await renderApp();
  api.setHandler('GET /invites/{inviteId}', () => buildInvite({ status: 'expired' }));
  await receiveUrl('crewfox://invites/invite-1');
  expect(screen.getByText(/That invite has expired/)).toBeOnTheScreen();
});

it('opens the workspace from the link of an accepted invite', async () => {
  const { api } = await renderApp();
  api.setHandler('GET /invites/{inviteId}', () => buildInvite({ status: 'accepted' }));
  await receiveUrl('crewfox://invites/invite-1');
  expect(await findSwitcher('Acme Design')).toBeOnTheScreen();
});

it('explains the link of an accepted invite to someone who has since left', async () => {
  const { api } = await renderApp({ store: { workspaces: [] } });
  api.setHandler('GET /invites/{inviteId}', () => buildInvite({ status: 'accepted' }));
  await receiveUrl('crewfox://invites/invite-1');
  expect(await screen.findByText('That invite was already accepted.')).toBeOnTheScreen();
});

it('switches workspace from the app bar', async () => {
  await renderApp({
    store: {
      workspaces: [buildWorkspace(), buildWorkspace({ id: 'other', name: 'Night Market' })],
    },
  });
  await pressButton('Workspace: Acme Design');
  await pressControl('menuitem', 'Night Market');
  expect(await findSwitcher('Night Market')).toBeOnTheScreen();
});
