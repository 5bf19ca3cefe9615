import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { useWorkspaceSelection, WorkspaceProvider } from '../contexts/WorkspaceContext';
import { AppProviders } from '../navigation/AppProviders';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { SERVER_URL } from './createFakeBackend';
import { type DeviceOptions, flushUpdates, prepareDevice } from './prepareDevice';

const Stack = createNativeStackNavigator();

function SingleScreenNavigator({ children }: { children: ReactNode }) {
  return (
    useWorkspaceSelection().workspace && (
      <NavigationRoot>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
        </Stack.Navigator>
      </NavigationRoot>
    )
  );
}

/** Renders `element` as the only screen of a signed-in user's workspace. */
export async function renderComponent(element: ReactNode, options: DeviceOptions = {}) {
  const backend = await prepareDevice(options);
  await render(
    <AppProviders deviceServices={backend.device} serverUrl={SERVER_URL}>
      <WorkspaceProvider>
        <SingleScreenNavigator>{element}</SingleScreenNavigator>
      </WorkspaceProvider>
    </AppProviders>,
  );
  await flushUpdates();
  return backend;
}
