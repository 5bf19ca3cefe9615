import { chunk, limitAsync, noop } from 'es-toolkit';

import type { KeyValueStore } from '../../device/DeviceServices';
import {
  type ChunkedRecord,
  getRecordKey,
  readChunkedRecord,
  writeChunkedRecords,
} from './chunkedRecord';
import { listKeys } from './storageKeys';

const WRITE_DELAY_MS = 1_000;
/** Records a storage transaction. A read waits for the batch that is being written. */
const WRITE_BATCH_SIZE = 50;
const REVISION_INDEX_KEY = 'revisions';
/** Lower than any revision, so the record counts as stale until it has been written or read. */
const UNKNOWN_REVISION = -1;

export interface CacheRecord extends ChunkedRecord {
  revision?: number;
}

type IndexEntry = [key: string, revision: number];

/** Refetchable server data: written in batches, loaded on demand. */
export class CacheStorage {
  /** Tells whether a stored record is stale without loading it. */
  private revisions = new Map<string, IndexEntry>();
  private readonly unwrittenRecords = new Map<string, CacheRecord>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  /** A record spans several entries, so storage operations must not interleave. */
  private readonly runExclusively = limitAsync(<Result>(run: () => Promise<Result>) => run(), 1);

  constructor(
    private readonly keyPrefix: string,
    private readonly store: KeyValueStore,
  ) {}

  async loadRevisions(): Promise<void> {
    const index = await this.readRecord<{ items: IndexEntry[] }>(REVISION_INDEX_KEY);
    this.revisions = new Map(index?.items.map((entry) => [entry[0], entry]));
  }

  getRevision(key: string): number | undefined {
    return this.unwrittenRecords.get(key)?.revision ?? this.revisions.get(key)?.[1];
  }

  /** Returns the keys under `keyPrefix` of the stored records that have a revision. */
  getKeys(keyPrefix: string): string[] {
    return [...this.revisions.keys()].filter((key) => key.startsWith(keyPrefix));
  }

  readRecord<Record extends CacheRecord>(key: string): Promise<Record | undefined> {
    return this.runExclusively(async () => {
      const record = this.unwrittenRecords.get(key) ?? (await this.readStoredRecord(key));
      return record as Record | undefined;
    });
  }

  writeRecord(key: string, record: CacheRecord): void {
    this.unwrittenRecords.set(key, record);
    // A record that cannot be written stays in memory for the next flush.
    this.flushTimer ??= setTimeout(() => this.flush().catch(noop), WRITE_DELAY_MS);
  }

  /** Resolves once every record passed to `writeRecord` so far is in storage. */
  async flush(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    if (this.unwrittenRecords.size === 0) {
      return;
    }
    const keys = [...this.unwrittenRecords.keys()];
    await this.runExclusively(() => this.indexNewRecords());
    for (const batchKeys of chunk(keys, WRITE_BATCH_SIZE)) {
      await this.runExclusively(() => this.flushRecords(batchKeys));
    }
    await this.runExclusively(() => this.writeRevisions());
  }

  removeRecords(isObsolete: (key: string) => boolean): Promise<void> {
    deleteMapKeys(this.unwrittenRecords, isObsolete);
    return this.runExclusively(async () => {
      deleteMapKeys(this.revisions, isObsolete);
      const storedKeys = await listKeys(this.keyPrefix, this.store);
      const obsoleteKeys = storedKeys.filter((key) =>
        isObsolete(getRecordKey(key).slice(this.keyPrefix.length)),
      );
      if (obsoleteKeys.length > 0) {
        await this.store.multiRemove(obsoleteKeys);
        await this.writeRevisions().catch(noop);
      }
    });
  }

  /** Frees space. The lists stay, because they are small and the app cannot open without them. */
  evictScopes(): Promise<void> {
    const scopeKeys = new Set(this.revisions.keys());
    return this.removeRecords((key) => scopeKeys.has(key));
  }

  /** Also corrects the index, which lags behind the records after a kill during a flush. */
  private async readStoredRecord(key: string): Promise<CacheRecord | undefined> {
    const record: CacheRecord | undefined = await readChunkedRecord(
      this.keyPrefix + key,
      this.store,
    );
    if (record?.revision === undefined) {
      this.revisions.delete(key);
    } else {
      this.setRevision(key, record.revision);
    }
    return record;
  }

  /** Purge and eviction find records by the index, so it must name one before its first write. */
  private async indexNewRecords(): Promise<void> {
    const newRecords = [...this.unwrittenRecords].filter(
      ([key, { revision }]) => revision !== undefined && !this.revisions.has(key),
    );
    if (newRecords.length > 0) {
      newRecords.forEach(([key]) => this.setRevision(key, UNKNOWN_REVISION));
      await this.writeRevisions();
    }
  }

  private async flushRecords(keys: string[]): Promise<void> {
    const records = keys.flatMap((key): [string, CacheRecord][] => {
      const record = this.unwrittenRecords.get(key);
      return record ? [[key, record]] : [];
    });
    if (records.length === 0) {
      return;
    }
    await writeChunkedRecords(
      records.map(([key, record]) => [this.keyPrefix + key, record]),
      this.store,
    );
    for (const [key, record] of records) {
      if (record.revision !== undefined) {
        this.setRevision(key, record.revision);
      }
      if (this.unwrittenRecords.get(key) === record) {
        this.unwrittenRecords.delete(key);
      }
    }
  }

  /** An unchanged entry keeps its identity, so that its chunk of the index is not written again. */
  private setRevision(key: string, revision: number): void {
    if (this.revisions.get(key)?.[1] !== revision) {
      this.revisions.set(key, [key, revision]);
    }
  }

  private writeRevisions(): Promise<void> {
    const index = { items: [...this.revisions.values()] };
    return writeChunkedRecords([[this.keyPrefix + REVISION_INDEX_KEY, index]], this.store);
  }
}

function deleteMapKeys(map: Map<string, unknown>, shouldDelete: (key: string) => boolean): void {
  [...map.keys()].filter(shouldDelete).forEach((key) => map.delete(key));
}
