import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../testing';
import { pressButton, receiveUrl } from '../../../testing/userSteps';

const renderFirstRun = () => renderApp({ isSignedIn: false, isFirstRun: true });

it('opens sign-in on Skip', async () => {
  await renderFirstRun();
  await pressButton('Skip');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens sign-in from the last slide', async () => {
  await renderFirstRun();
  await fireEvent.scroll(screen.getByTestId('slide-pager'), {
    nativeEvent: { contentOffset: { x: 780 } },
  });
  await pressButton('Get started');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows no slides on the second launch', async () => {
  const { restartApp } = await renderFirstRun();
  await restartApp();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('skips the slides for an invite link', async () => {
  await renderFirstRun();
  await receiveUrl('crewfox://invites/invite-1');
  expect(screen.getByText(/To see your invite/)).toBeOnTheScreen();
});
