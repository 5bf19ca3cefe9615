import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '../../device/DeviceServices';

/** UTF-16 units a chunk: under 1 MB as UTF-8. Android cannot read an entry above about 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;

export interface ChunkedRecord {
  items: unknown[];
}

interface Manifest {
  /** Successive writes alternate between two sets of chunk keys. */
  slot: 0 | 1;
  chunkKeys: string[];
  properties: object;
}

function* serializeChunks(items: unknown[]): Generator<string> {
  let rows: string[] = [];
  let chunkLength = 0;
  for (const item of items) {
    const row = JSON.stringify(item);
    if (rows.length > 0 && chunkLength + row.length > MAX_CHUNK_LENGTH) {
      yield `[${rows.join()}]`;
      rows = [];
      chunkLength = 0;
    }
    rows.push(row);
    chunkLength += row.length;
  }
  yield `[${rows.join()}]`;
}

/** Returns the key of the record that a manifest or chunk entry belongs to. */
export function getRecordKey(entryKey: string): string {
  return entryKey.replace(/#.*/, '');
}

/** Returns undefined when the entry is missing, unreadable or corrupt. */
export async function readJson<Value>(
  key: string,
  store: KeyValueStore = AsyncStorage,
): Promise<Value | undefined> {
  try {
    const json = await store.getItem(key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  } catch {
    return undefined;
  }
}

/**
 * Writes the chunks first and the manifest last, so a process that is killed midway leaves the
 * previous record intact.
 */
export async function writeChunkedRecord(
  key: string,
  record: ChunkedRecord,
  store: KeyValueStore,
): Promise<void> {
  const { items, ...properties } = record;
  const previousManifest = await readJson<Manifest>(key, store);
  const manifest: Manifest = { slot: previousManifest?.slot ? 0 : 1, chunkKeys: [], properties };
  for (const chunk of serializeChunks(items)) {
    const chunkKey = `${key}#${manifest.slot}.${manifest.chunkKeys.length}`;
    await store.setItem(chunkKey, chunk);
    manifest.chunkKeys.push(chunkKey);
  }
  await store.setItem(key, JSON.stringify(manifest));
  await store.multiRemove(previousManifest?.chunkKeys ?? []);
}

/** Returns undefined unless the manifest and every chunk are intact. */
export async function readChunkedRecord(
  key: string,
  store: KeyValueStore,
): Promise<ChunkedRecord | undefined> {
  const manifest = await readJson<Manifest>(key, store);
  if (!Array.isArray(manifest?.chunkKeys)) {
    return undefined;
  }
  const chunks = await Promise.all(
    manifest.chunkKeys.map((chunkKey) => readJson<unknown[]>(chunkKey, store)),
  );
  return chunks.every(Array.isArray) ? { ...manifest.properties, items: chunks.flat() } : undefined;
}
