import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { nativeDeviceServices } from './src/device/nativeDeviceServices';
import { syncNativeColorScheme } from './src/device/syncNativeColorScheme';
import { refreshNotificationsInBackground } from './src/features/notifications/services/backgroundRefresh';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) {
  throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');
}

nativeDeviceServices.crashReporter.startReporting();
nativeDeviceServices.notifications.defineBackgroundTask(() =>
  refreshNotificationsInBackground(nativeDeviceServices, serverUrl),
);
syncNativeColorScheme();
void preventAutoHideAsync();

registerRootComponent(() =>
  createElement(App, { deviceServices: nativeDeviceServices, serverUrl }),
);
