import './preview.css';

import NetInfo from '@react-native-community/netinfo';
import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { App } from '../App';
import { browserDeviceServices } from './stand-ins/browserDeviceServices';
import { installDragEventGuards } from './stand-ins/installDragEventGuards';
import { installFontScale } from './stand-ins/installFontScale';
import { FONT_SCALE_STORAGE_KEY, SERVER_URL_STORAGE_KEY } from './storageKeys';

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: noop });

// react-native-web always reports a screen reader, but has no way to move its focus.
AccessibilityInfo.isScreenReaderEnabled = async () => false;
AccessibilityInfo.sendAccessibilityEvent = noop;
AccessibilityInfo.announceForAccessibilityWithOptions = noop;

installDragEventGuards();

const storedFontScale = localStorage.getItem(FONT_SCALE_STORAGE_KEY);
if (storedFontScale) installFontScale(Number(storedFontScale));

// NetInfo follows navigator.connection, which does not report every switch of the offline mode.
window.addEventListener('online', () => NetInfo.refresh());
window.addEventListener('offline', () => NetInfo.refresh());

function getServerUrl(): string {
  const serverUrl =
    localStorage.getItem(SERVER_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL is not set. Start the preview with `npm run dev`.');
  }
  return serverUrl;
}

registerRootComponent(function Preview() {
  return <App deviceServices={browserDeviceServices} serverUrl={getServerUrl()} />;
});
