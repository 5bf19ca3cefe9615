import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, InteractionManager, NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// FlashList's own jestSetup replaces FlashList with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));

// Ends a modal's transition inside `act`; the preset's mock ends it on a later timer.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
  (_id, _tag, _config, onEnd) => void Promise.resolve({ finished: true }).then(onEnd),
);

// react-native-modal uses InteractionManager, whose first read prints a deprecation warning.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void InteractionManager;
warnSpy.mockRestore();

configure({ asyncUtilTimeout: 5_000 });
// Notifications then land inside `act`, with real and with fake timers.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
// A query's garbage collection timer must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);
});
