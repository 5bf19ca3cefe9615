import AsyncStorage from '@react-native-async-storage/async-storage';
import { limitAsync, omit, partition } from 'es-toolkit';
import { createStore } from 'zustand';

import { readJson } from './chunkedRecord';
import { listKeys } from './storageKeys';

interface PersistedMapState<Value> {
  values: Record<string, Value>;
  /** True while some value exists only in memory because storage refused it. */
  hasWriteError: boolean;
}

/**
 * Data that cannot be refetched (outbox, drafts, preferences): read synchronously from memory and
 * written through to AsyncStorage, one entry a key.
 */
export class PersistedMap<Value> {
  readonly store = createStore<PersistedMapState<Value>>(() => ({
    values: {},
    hasWriteError: false,
  }));
  private readonly dirtyKeys = new Set<string>();
  private isClosed = false;

  constructor(
    private readonly keyPrefix: string,
    private readonly freeStorageSpace: () => Promise<void>,
  ) {}

  async load(): Promise<void> {
    const values: Record<string, Value> = {};
    const loadKey = async (storageKey: string): Promise<void> => {
      const value = await readJson<Value>(storageKey);
      if (value !== undefined) {
        values[storageKey.slice(this.keyPrefix.length)] = value;
      }
    };
    await Promise.all((await listKeys(this.keyPrefix)).map(loadKey));
    this.store.setState({ values });
  }

  get(key: string): Value | undefined {
    return this.store.getState().values[key];
  }

  /** Updates memory at once, and resolves after the write to storage has been attempted. */
  set(key: string, value: Value): Promise<void> {
    this.store.setState(({ values }) => ({ values: { ...values, [key]: value } }));
    this.dirtyKeys.add(key);
    return this.flush();
  }

  delete(key: string): Promise<void> {
    this.store.setState(({ values }) => ({ values: omit(values, [key]) }));
    this.dirtyKeys.add(key);
    return this.flush();
  }

  readonly flush = limitAsync(async (): Promise<void> => {
    if (this.isClosed) {
      return;
    }
    const hasWriteError = await this.writeDirtyKeys()
      .catch(() => this.freeStorageSpace().then(() => this.writeDirtyKeys()))
      .then(
        () => false,
        () => true,
      );
    if (hasWriteError !== this.store.getState().hasWriteError) {
      this.store.setState({ hasWriteError });
    }
  }, 1);

  /** Writes what is outstanding and ignores later changes, so that sign-out can clear storage. */
  async close(): Promise<void> {
    await this.flush();
    this.isClosed = true;
  }

  private async writeDirtyKeys(): Promise<void> {
    const [deletedKeys, changedKeys] = partition(
      [...this.dirtyKeys],
      (key) => this.get(key) === undefined,
    );
    // Deletions free space, and must not wait behind a value that does not fit.
    for (const key of [...deletedKeys, ...changedKeys]) {
      const value = this.get(key);
      if (value === undefined) {
        await AsyncStorage.removeItem(this.keyPrefix + key);
      } else {
        await AsyncStorage.setItem(this.keyPrefix + key, JSON.stringify(value));
      }
      if (this.get(key) === value) {
        this.dirtyKeys.delete(key);
      }
    }
  }
}
