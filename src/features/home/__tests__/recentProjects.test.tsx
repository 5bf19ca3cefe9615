import { screen } from '@testing-library/react-native';

import { buildProject, buildTask, renderApp, setAppState } from '../../../testing';
import { pressButton } from '../../../testing/userSteps';

it('opens a recent project without waiting for storage', async () => {
  const store = {
    projects: [buildProject({ name: 'Launch' })],
    tasks: [buildTask({ title: 'Brief' })],
  };
  const { device, restartApp } = await renderApp({ store });
  // Leaving the foreground writes the cache.
  await setAppState('background');
  await setAppState('active');
  // A copy, because the original is the AsyncStorage mock that the whole app uses.
  device.cacheStore = { ...device.cacheStore };
  await restartApp();
  device.cacheStore.getItem = () => new Promise(() => {});

  await pressButton(/Launch/);

  expect(await screen.findByText('Brief')).toBeVisible();
});
