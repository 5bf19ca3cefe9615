import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
} from 'react-native';

import { ACCOUNT_KEY, getAreaKeyPrefix } from '../sync/storage/storageKeys';
import { createFakeBackend } from './createFakeBackend';
import type { FakeStore } from './FakeStore';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

/** Each step of a start-up (session, workspaces, lists, scopes) needs a render of its own. */
const FLUSH_COUNT = 5;

export interface DeviceOptions {
  store?: Partial<FakeStore>;
  size?: keyof typeof WINDOW_SIZES;
  fontScale?: number;
  isScreenReaderEnabled?: boolean;
  isSignedIn?: boolean;
  isFirstRun?: boolean;
}

/** Creates the stand-ins and stores what a device holds after an earlier sign-in. */
export async function prepareDevice({
  store,
  size = 'phone',
  fontScale = 1,
  isScreenReaderEnabled = false,
  isSignedIn = true,
  isFirstRun = false,
}: DeviceOptions) {
  const backend = createFakeBackend(store);
  const { user, workspaces } = backend.store;
  Dimensions.set({ window: { ...WINDOW_SIZES[size], scale: 2, fontScale } });
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  if (!isFirstRun) {
    await AsyncStorage.setItem('device:hasSeenOnboarding', 'true');
  }
  if (isSignedIn) {
    await backend.device.tokenStore.setToken('stored-token');
    await AsyncStorage.multiSet([
      [ACCOUNT_KEY, JSON.stringify(user)],
      [
        `${getAreaKeyPrefix(user.id, 'preferences')}workspaceId`,
        JSON.stringify(workspaces[0]?.id ?? ''),
      ],
    ]);
  }
  return backend;
}

/** Lets the stand-ins answer and TanStack Query notify its observers. */
export async function flushUpdates() {
  for (let flushIndex = 0; flushIndex < FLUSH_COUNT; flushIndex += 1) {
    await act(async () => {});
  }
}

export async function setOnline(isOnline: boolean) {
  await act(() => onlineManager.setOnline(isOnline));
  await flushUpdates();
}

export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(() => DeviceEventEmitter.emit('change', appState));
  await flushUpdates();
}
