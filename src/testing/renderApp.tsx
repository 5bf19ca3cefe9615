import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../App';
import { navigationRef } from '../navigation/navigationRef';
import { SERVER_URL } from './createFakeBackend';
import { type DeviceOptions, flushUpdates, prepareDevice } from './prepareDevice';

interface RenderAppOptions extends DeviceOptions {
  route?: string;
  params?: object;
}

/** Renders the whole app against the stand-ins, optionally at a route. */
export async function renderApp({ route, params, ...deviceOptions }: RenderAppOptions = {}) {
  const backend = await prepareDevice(deviceOptions);

  async function startApp() {
    await render(<App deviceServices={backend.device} serverUrl={SERVER_URL} />);
    await flushUpdates();
    if (route) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(() => navigationRef.navigate(route, params));
      await flushUpdates();
    }
  }

  /** Starts the app again from what it has stored, at the same route. */
  async function restartApp() {
    await screen.unmount();
    await flushUpdates();
    await startApp();
  }

  await startApp();
  return { ...backend, restartApp };
}
