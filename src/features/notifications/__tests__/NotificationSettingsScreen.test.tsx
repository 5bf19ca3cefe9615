import { screen } from '@testing-library/react-native';

import { renderApp, setOnline } from '../../../testing';
import { pressControl } from '../../../testing/userSteps';

const renderSettings = () => renderApp({ route: 'NotificationSettings' });

it('sends only the changed setting', async () => {
  const { api } = await renderSettings();

  await pressControl('switch', 'Replies');

  expect(api.getRequests('PATCH /notifications/settings')[0].body).toEqual({ threadReply: false });
});

it('reverts the switch and reports a failed save', async () => {
  const { api } = await renderSettings();
  api.failNextRequest('PATCH /notifications/settings');

  await pressControl('switch', 'E-mail');

  expect(screen.getByRole('switch', { name: 'E-mail' })).toBeChecked();
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
});

it('disables the switches offline', async () => {
  await renderSettings();

  await setOnline(false);

  expect(screen.getByRole('switch', { name: 'Mentions' })).toBeDisabled();
});
