import { screen } from '@testing-library/react-native';

import {
  buildGuestWorkspace,
  COLLEAGUE_ID,
  renderApp,
  setOnline,
  WORKSPACE_ID,
} from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

async function openSettings(rows = {}) {
  const { api, store } = await renderApp({ route: 'WorkspaceSettings', store: rows });
  const removeWorkspace = () => void (store.workspaces = []);
  api.setHandler('PATCH /workspaces/{workspaceId}', ({ body }) =>
    store.saveRow('workspaces', { id: WORKSPACE_ID, ...body }),
  );
  api.setHandler('DELETE /workspaces/{workspaceId}', removeWorkspace);
  api.setHandler('POST /workspaces/{workspaceId}/leave', removeWorkspace);
  api.setHandler('POST /workspaces/{workspaceId}/transfer', () => {});
  api.setHandler('GET /time-zones', () => ({
    items: [
      { name: 'America/New_York', countryName: 'United States' },
      { name: 'Europe/Lisbon', countryName: 'Portugal' },
    ],
  }));
  return { api };
}

it('shows a value beside the reason that it cannot be edited offline', async () => {
  await openSettings();
  await setOnline(false);
  expect(screen.getByText('Acme Design · Needs a connection')).toBeOnTheScreen();
});

it('shows the new name after a rename', async () => {
  await openSettings();
  await pressButton(/Name/);
  await fillField('Name', 'Acme Studio');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /Name/ })).toHaveTextContent(/Acme Studio/);
});

it('shows the new time zone after a change', async () => {
  await openSettings();
  await pressButton(/Time zone/);
  await pressControl('radio', 'New York');
  await pressButton('Save');
  expect(screen.getByText(/New York · due dates/)).toBeOnTheScreen();
});

it.each(['portugal', 'Europe/Lisbon'])('finds a time zone by %s', async (query) => {
  await openSettings();
  await pressButton(/Time zone/);
  await fillField('Search', query);
  expect(screen.getByRole('radio')).toHaveAccessibleName('Lisbon');
});

it('transfers ownership to the chosen member', async () => {
  const { api } = await openSettings();
  await pressButton(/Transfer ownership/);
  await pressControl('combobox', 'New owner');
  await pressControl('radio', 'Jonas Lind');
  await pressButton('Transfer');
  expect(api.getRequests('POST /workspaces/{workspaceId}/transfer')[0].body).toEqual({
    userId: COLLEAGUE_ID,
  });
});

it('disables deletion until the name is typed', async () => {
  await openSettings();
  await pressButton(/Delete workspace/);
  expect(screen.getByRole('button', { name: 'Delete workspace' })).toBeDisabled();
});

describe('a deletion', () => {
  beforeEach(async () => {
    await openSettings();
    await pressButton(/Delete workspace/);
    await fillField('Type the workspace’s name to confirm', 'acme design ');
    await pressButton('Delete workspace');
  });

  it('returns to the picker', async () => {
    expect(await screen.findByText('Welcome, Maya Okafor')).toBeOnTheScreen();
  });

  it('is confirmed as a deletion, not as a loss of access', async () => {
    expect(await screen.findByText('Acme Design was deleted')).toBeOnTheScreen();
  });
});

it('returns to the picker after leaving', async () => {
  await openSettings({ workspaces: [buildGuestWorkspace()] });
  await pressButton(/Leave workspace/);
  await pressButton('Leave workspace');
  expect(await screen.findByText('Welcome, Maya Okafor')).toBeOnTheScreen();
});

it('is read-only for a guest', async () => {
  await openSettings({ workspaces: [buildGuestWorkspace()] });
  expect(screen.getByText('Time zone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Name|Time zone|Delete workspace/ })).toBeNull();
});
