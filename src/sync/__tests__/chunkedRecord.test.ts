import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { readChunkedRecord, writeChunkedRecords } from '../storage/chunkedRecord';

const ROW_LENGTH = 20_000;
const ROW_COUNT = 100;

const buildRow = (id) => ({ id, text: 'a'.repeat(ROW_LENGTH) });

/** Returns a store that holds one record of `ROW_COUNT` rows. */
async function createStoredRecord() {
  const entries = new Map();
  const store = {
    getItem: async (key) => entries.get(key) ?? null,
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value))),
    getAllKeys: async () => [...entries.keys()],
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  const writeRows = (items) => writeChunkedRecords([['record', { items }]], store);
  const readRows = async () => (await readChunkedRecord('record', store))?.items;
  const rows = range(ROW_COUNT).map(buildRow);
  await writeRows(rows);
  store.multiSet.mockClear();
  return { entries, store, rows, writeRows, readRows };
}

function replaceRow(rows, index) {
  return rows.map((row) => (row === rows[index] ? buildRow('replaced') : row));
}

it('writes a small part of a loaded record when one row changes', async () => {
  const { store, writeRows, readRows } = await createStoredRecord();

  await writeRows(replaceRow(await readRows(), 50));

  const writtenEntries = store.multiSet.mock.calls.flatMap(([pairs]) => pairs);
  const writtenLength = sumBy(writtenEntries, ([, value]) => value.length);
  expect(writtenLength).toBeLessThan((ROW_COUNT * ROW_LENGTH) / 5);
});

it('writes every row again after the record was evicted', async () => {
  const { entries, rows, writeRows, readRows } = await createStoredRecord();
  entries.clear();

  await writeRows(rows);

  expect(await readRows()).toEqual(rows);
});

it('keeps the previous record when the manifest is not written', async () => {
  const { store, rows, writeRows, readRows } = await createStoredRecord();
  store.multiSet
    .mockImplementationOnce(store.multiSet.getMockImplementation())
    .mockRejectedValueOnce(new Error('disk is full'));

  await expect(writeRows(replaceRow(rows, 50))).rejects.toThrow('disk is full');

  expect(await readRows()).toEqual(rows);
});

it('rejects a chunk that is valid JSON but not what was written', async () => {
  const { entries, readRows } = await createStoredRecord();

  entries.set('record#0', '[null]');

  expect(await readRows()).toBeUndefined();
});

it('removes the chunks of deleted rows', async () => {
  const { store, writeRows } = await createStoredRecord();

  await writeRows([]);

  expect(await store.getAllKeys()).toEqual(['record']);
});

describe('a record with a legacy manifest', () => {
  async function createLegacyRecord() {
    const record = await createStoredRecord();
    record.entries.clear();
    record.entries.set('record', '{"slot":0,"chunkKeys":["record#0.0"],"properties":{}}');
    record.entries.set('record#0.0', '[{"id":"legacy"}]');
    return record;
  }

  it('is readable', async () => {
    const { readRows } = await createLegacyRecord();

    expect(await readRows()).toEqual([{ id: 'legacy' }]);
  });

  it('loses its chunks at the next write', async () => {
    const { store, readRows, writeRows } = await createLegacyRecord();

    await writeRows(await readRows());

    expect(await store.getAllKeys()).toEqual(['record']);
  });
});

it('reads back the rows of any sequence of insertions and deletions', async () => {
  const splices = fc.array(fc.tuple(fc.nat(ROW_COUNT), fc.nat(20), fc.array(fc.uuid())));

  await fc.assert(
    fc.asyncProperty(splices, async (steps) => {
      const { rows, writeRows, readRows } = await createStoredRecord();
      const expectedRows = [...rows];

      for (const [startIndex, deletedCount, insertedIds] of steps) {
        expectedRows.splice(startIndex, deletedCount, ...insertedIds.map(buildRow));
        await writeRows([...expectedRows]);
      }

      expect(await readRows()).toEqual(expectedRows);
    }),
    { numRuns: 20 },
  );
});
