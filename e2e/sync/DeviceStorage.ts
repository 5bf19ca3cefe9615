import AsyncStorage from '@react-native-async-storage/async-storage';
import { sumBy } from 'es-toolkit';

export type StorageSnapshot = [key: string, value: string][];

/** The size of Android's `CursorWindow`. A larger entry can be written, but not read. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

// The mock's other methods call these three.
const readEntries = AsyncStorage.multiGet.getMockImplementation();
const writeEntries = AsyncStorage.multiSet.getMockImplementation();
const removeEntries = AsyncStorage.multiRemove.getMockImplementation();

function countBytes(entries: StorageSnapshot) {
  return sumBy(entries, ([, value]) => Buffer.byteLength(value ?? ''));
}

/** Gives AsyncStorage's in-memory mock a capacity and Android's limit on the size of an entry. */
export class DeviceStorage {
  private capacityBytes = Infinity;
  private snapshots: StorageSnapshot[] | undefined;

  constructor() {
    AsyncStorage.multiGet.mockImplementation(async (keys) => {
      const entries = await readEntries(keys);
      if (entries.some((entry) => countBytes([entry]) > MAX_READABLE_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return entries;
    });
    AsyncStorage.multiSet.mockImplementation(async (entries) => {
      if ((await this.getUsedBytes()) + countBytes(entries) > this.capacityBytes) {
        throw new Error('database or disk is full');
      }
      // On iOS, a batch is not atomic.
      for (const entry of entries) {
        await writeEntries([entry]);
        this.snapshots?.push(await this.takeSnapshot());
      }
    });
    AsyncStorage.multiRemove.mockImplementation(async (keys) => {
      await removeEntries(keys);
      this.snapshots?.push(await this.takeSnapshot());
    });
  }

  setCapacity(capacityBytes: number) {
    this.capacityBytes = capacityBytes;
  }

  async getUsedBytes() {
    return countBytes(await this.takeSnapshot());
  }

  async takeSnapshot(): Promise<StorageSnapshot> {
    return readEntries(await AsyncStorage.getAllKeys());
  }

  async restoreSnapshot(snapshot: StorageSnapshot) {
    await AsyncStorage.clear();
    await writeEntries(snapshot);
  }

  /** Resolves with every state that a kill during `runSteps` could leave in storage. */
  async recordSnapshots(runSteps: () => Promise<unknown>) {
    const snapshots = [await this.takeSnapshot()];
    this.snapshots = snapshots;
    await runSteps();
    this.snapshots = undefined;
    return snapshots;
  }
}
