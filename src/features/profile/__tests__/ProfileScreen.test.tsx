import { screen } from '@testing-library/react-native';

import { Button } from '../../../components/Button';
import { useOutbox } from '../../../sync';
import {
  buildGuestWorkspace,
  buildProject,
  PROJECT_ID,
  renderApp,
  renderComponent,
  setOnline,
} from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';
import { lightColors } from '../../../theme/colors';
import { ProfileScreen } from '../screens/ProfileScreen';

function DeleteTaskButton() {
  const { enqueue } = useOutbox();
  return (
    <Button
      label="Delete task"
      onPress={() => enqueue({ type: 'task.delete', scopeId: PROJECT_ID, targetId: 'task-1' })}
    />
  );
}

it('shows the new name after a change', async () => {
  await renderApp({ route: 'Profile' });
  await pressButton(/Name/);
  await fillField('Name', 'Maya Lind');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /Maya Lind/ })).toBeOnTheScreen();
});

it('explains an incorrect current password', async () => {
  const { api } = await renderApp({ route: 'Profile' });
  api.failNextRequest('PUT /me/password', 422, 'current_password_incorrect');
  await pressButton(/Change password/);
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'battery staple');
  await pressButton('Save password');
  expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
});

it('applies the light theme', async () => {
  await renderApp({ route: 'Profile' });
  await pressControl('radio', 'Light');
  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({ color: lightColors.text });
});

it('returns to sign-in after signing out', async () => {
  await renderApp({ route: 'Profile' });
  await pressButton(/Sign out/);
  await pressButton('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('warns about unsent changes before signing out', async () => {
  await renderComponent(
    <>
      <DeleteTaskButton />
      <ProfileScreen />
    </>,
    { store: { projects: [buildProject()] } },
  );
  await setOnline(false);
  await pressButton('Delete task');
  await pressButton(/Sign out/);
  expect(screen.getByText(/^1 change hasn’t been sent yet/)).toBeOnTheScreen();
});

it('names the shared workspace that blocks account deletion', async () => {
  await renderApp({ route: 'Profile' });
  await pressButton(/Delete account/);
  expect(screen.getByText(/that have other members: Acme Design/)).toBeOnTheScreen();
});

it('erases the token after deleting the account', async () => {
  const { api, device } = await renderApp({
    route: 'Profile',
    store: { workspaces: [buildGuestWorkspace()] },
  });
  api.setHandler('DELETE /me', () => {});
  await pressButton(/Delete account/);
  await fillField('Type your e-mail to confirm', 'Maya@example.com');
  await pressButton('Delete account');
  expect(await device.tokenStore.getToken()).toBeNull();
});

it('opens from the picker for a user without a workspace', async () => {
  await renderApp({ store: { workspaces: [] } });
  await pressButton('Profile');
  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
});
