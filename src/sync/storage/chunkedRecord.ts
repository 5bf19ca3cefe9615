import AsyncStorage from '@react-native-async-storage/async-storage';
import { difference } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type { KeyValueStore } from '../../device/DeviceServices';

/** UTF-16 units a chunk: under 1 MB as UTF-8. Android cannot read an entry above about 2 MB. */
const MAX_CHUNK_LENGTH = 300_000;
/** A shorter chunk is never reused, so that it merges with a changed neighbour. */
const MIN_CHUNK_LENGTH = MAX_CHUNK_LENGTH / 10;

/** `items` and their rows are never mutated, so a row with the same identity is unchanged. */
export interface ChunkedRecord {
  items: object[];
}

interface ChunkEntry {
  key: string;
  /** Identifies the content, since a later write can use `key` again. */
  id: string;
  /** Undefined for a chunk of a `LegacyManifest`, which is neither verified nor reused. */
  jsonLength?: number;
}

interface Manifest {
  chunks: ChunkEntry[];
  /** The rows after `chunks`, below `MIN_CHUNK_LENGTH`. Most records have no others. */
  inlineRows: object[];
  properties: object;
}

/** Written by earlier builds, and replaced at the record's next write. */
interface LegacyManifest {
  chunkKeys: string[];
  properties: object;
}

interface Chunk {
  entry: ChunkEntry;
  rows: object[];
}

/** The chunks that this process has read or written, for as long as their rows are in memory. */
const chunkByFirstRow = new WeakMap<object, Chunk>();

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
 * Writes the chunks whose rows have changed under unused keys, and the manifests last, so a process
 * that is killed midway leaves the previous records intact.
 */
export async function writeChunkedRecords(
  records: [key: string, record: ChunkedRecord][],
  store: KeyValueStore,
): Promise<void> {
  const previousManifests = await Promise.all(records.map(([key]) => readManifest(key, store)));
  const manifestEntries: [string, string][] = [];
  const obsoleteKeys: string[] = [];
  for (const [index, [key, record]] of records.entries()) {
    const previousChunks = previousManifests[index]?.chunks ?? [];
    const manifest = await writeChangedChunks(key, record, previousChunks, store);
    manifestEntries.push([key, JSON.stringify(manifest)]);
    obsoleteKeys.push(...difference(getKeys(previousChunks), getKeys(manifest.chunks)));
  }
  await store.multiSet(manifestEntries);
  await store.multiRemove(obsoleteKeys);
}

/** Returns undefined unless the manifest and every chunk are intact. */
export async function readChunkedRecord(
  key: string,
  store: KeyValueStore,
): Promise<ChunkedRecord | undefined> {
  const manifest = await readManifest(key, store);
  if (!manifest) {
    return undefined;
  }
  try {
    const chunks = await Promise.all(manifest.chunks.map((entry) => readChunk(entry, store)));
    return {
      ...manifest.properties,
      items: [...chunks.flatMap(({ rows }) => rows), ...manifest.inlineRows],
    };
  } catch {
    return undefined;
  }
}

async function writeChangedChunks(
  recordKey: string,
  { items, ...properties }: ChunkedRecord,
  previousChunks: ChunkEntry[],
  store: KeyValueStore,
): Promise<Manifest> {
  const unchangedChunks = findUnchangedChunks(items, previousChunks);
  const unusedKeys = generateUnusedKeys(recordKey, getKeys(previousChunks));
  const chunks: ChunkEntry[] = [];
  let rowIndex = 0;
  while (rowIndex < items.length) {
    let chunk = unchangedChunks.get(rowIndex);
    if (!chunk) {
      const { rows, json } = serializeChunk(items, rowIndex, unchangedChunks);
      if (rowIndex + rows.length === items.length && json.length < MIN_CHUNK_LENGTH) {
        break;
      }
      const key = unusedKeys.next().value;
      await store.multiSet([[key, json]]);
      chunk = registerChunk({ key, id: randomUUID(), jsonLength: json.length }, rows);
    }
    chunks.push(chunk.entry);
    rowIndex += chunk.rows.length;
  }
  return { chunks, inlineRows: items.slice(rowIndex), properties };
}

function getKeys(entries: ChunkEntry[]): string[] {
  return entries.map(({ key }) => key);
}

async function readManifest(key: string, store: KeyValueStore): Promise<Manifest | undefined> {
  const manifest = await readJson<Manifest & Partial<LegacyManifest>>(key, store);
  if (Array.isArray(manifest?.chunkKeys)) {
    const chunks = manifest.chunkKeys.map((chunkKey) => ({ key: chunkKey, id: chunkKey }));
    return { chunks, inlineRows: [], properties: manifest.properties };
  }
  return Array.isArray(manifest?.chunks) ? manifest : undefined;
}

async function readChunk(entry: ChunkEntry, store: KeyValueStore): Promise<Chunk> {
  const json = await store.getItem(entry.key);
  if (json === null || (entry.jsonLength !== undefined && json.length !== entry.jsonLength)) {
    throw new Error(`Chunk ${entry.key} does not have the length ${entry.jsonLength}`);
  }
  return registerChunk(entry, JSON.parse(json) as object[]);
}

function registerChunk(entry: ChunkEntry, rows: object[]): Chunk {
  const chunk = { entry, rows };
  if ((entry.jsonLength ?? 0) >= MIN_CHUNK_LENGTH) {
    chunkByFirstRow.set(rows[0]!, chunk);
  }
  return chunk;
}

/** Returns the chunks of `storedEntries` that `items` still holds, by their first row's index. */
function findUnchangedChunks(items: object[], storedEntries: ChunkEntry[]): Map<number, Chunk> {
  const storedIds = new Set(storedEntries.map(({ id }) => id));
  const unchangedChunks = new Map<number, Chunk>();
  items.forEach((item, startIndex) => {
    const chunk = chunkByFirstRow.get(item);
    const hasSameRows = chunk?.rows.every((row, offset) => row === items[startIndex + offset]);
    if (chunk && hasSameRows && storedIds.has(chunk.entry.id)) {
      unchangedChunks.set(startIndex, chunk);
    }
  });
  return unchangedChunks;
}

/** Takes rows from `startIndex` until the chunk is full or one of `unchangedChunks` starts. */
function serializeChunk(items: object[], startIndex: number, unchangedChunks: Map<number, Chunk>) {
  const jsonRows: string[] = [];
  let chunkLength = 0;
  for (let index = startIndex; index < items.length && !unchangedChunks.has(index); index += 1) {
    const jsonRow = JSON.stringify(items[index]);
    chunkLength += jsonRow.length;
    if (chunkLength > MAX_CHUNK_LENGTH && jsonRows.length > 0) {
      break;
    }
    jsonRows.push(jsonRow);
  }
  const rows = items.slice(startIndex, startIndex + jsonRows.length);
  return { rows, json: `[${jsonRows.join()}]` };
}

/** Counts from 0, so that the chunks of an interrupted write are overwritten by a later one. */
function* generateUnusedKeys(recordKey: string, usedKeys: string[]): Generator<string, never> {
  for (let index = 0; ; index += 1) {
    const key = `${recordKey}#${index}`;
    if (!usedKeys.includes(key)) {
      yield key;
    }
  }
}
