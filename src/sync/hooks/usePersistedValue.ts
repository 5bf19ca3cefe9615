import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { PersistedMap } from '../storage/PersistedMap';
import { useSyncClient } from './SyncContext';

type PersistedValue<Value> = [
  value: Value | undefined,
  setValue: (value: Value) => void,
  clearValue: () => void,
];

function usePersistedValue<Value>(map: PersistedMap<unknown>, key: string): PersistedValue<Value> {
  const value = useStore(map.store, ({ values }) => values[key] as Value | undefined);
  const setValue = useCallback((nextValue: Value) => void map.set(key, nextValue), [map, key]);
  const clearValue = useCallback(() => void map.delete(key), [map, key]);
  return [value, setValue, clearValue];
}

/** Unsent user input under `key`. It survives a restart and is erased at sign-out. */
export function useDraft<Draft>(key: string): PersistedValue<Draft> {
  return usePersistedValue<Draft>(useSyncClient().drafts, key);
}

/** A setting of the signed-in user on this device. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [value: Value, setValue: (value: Value) => void] {
  const [value, setValue] = usePersistedValue<Value>(useSyncClient().preferences, key);
  return [value ?? defaultValue, setValue];
}

/** Whether the outbox or a draft exists only in memory because the device's storage is full. */
export function useIsStorageFull(): boolean {
  const { outbox, drafts } = useSyncClient();
  const hasOutboxError = useStore(outbox.entries.store, (state) => state.hasWriteError);
  const hasDraftError = useStore(drafts.store, (state) => state.hasWriteError);
  return hasOutboxError || hasDraftError;
}
