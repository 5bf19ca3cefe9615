import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../device/DeviceServices';

/** Raising the version needs a migration of the outbox and drafts; the cache can be refetched. */
const KEY_PREFIX = 'crewfox/v1/';

export const ACCOUNT_KEY = `${KEY_PREFIX}account`;

type StorageArea = 'cache' | 'outbox' | 'drafts' | 'preferences';

export function getUserKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}users/${userId}/`;
}

export function getAreaKeyPrefix(userId: string, area: StorageArea): string {
  return `${getUserKeyPrefix(userId)}${area}/`;
}

export async function listKeys(
  keyPrefix: string,
  store: KeyValueStore = AsyncStorage,
): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(keyPrefix));
}

export async function removeKeys(
  keyPrefix: string,
  store: KeyValueStore = AsyncStorage,
): Promise<void> {
  await store.multiRemove(await listKeys(keyPrefix, store));
}
