import * as SecureStore from 'expo-secure-store';

import { nativeTokenStore } from '../nativeTokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

it('returns the stored token', async () => {
  await nativeTokenStore.setToken('token');

  expect(await nativeTokenStore.getToken()).toBe('token');
});

it('returns null after deletion', async () => {
  await nativeTokenStore.setToken('token');

  await nativeTokenStore.deleteToken();

  expect(await nativeTokenStore.getToken()).toBeNull();
});

it('keeps the token readable while the device is locked', async () => {
  await nativeTokenStore.setToken('token');

  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
