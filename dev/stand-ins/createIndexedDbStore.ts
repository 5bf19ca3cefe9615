import type { KeyValueStore } from '../../src/device/DeviceServices';

const DATABASE_NAME = 'crewfox-cache';
const OBJECT_STORE_NAME = 'entries';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export function createIndexedDbStore(): KeyValueStore {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(OBJECT_STORE_NAME);
  const databasePromise = waitForResult(openRequest);

  async function openTransaction(mode: IDBTransactionMode): Promise<IDBObjectStore> {
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    return transaction.objectStore(OBJECT_STORE_NAME);
  }

  return {
    async getItem(key) {
      const store = await openTransaction('readonly');
      return (await waitForResult(store.get(key))) ?? null;
    },
    async multiSet(entries) {
      const store = await openTransaction('readwrite');
      await Promise.all(entries.map(([key, value]) => waitForResult(store.put(value, key))));
    },
    async getAllKeys() {
      const store = await openTransaction('readonly');
      return (await waitForResult(store.getAllKeys())).map(String);
    },
    async multiRemove(keys) {
      const store = await openTransaction('readwrite');
      await Promise.all(keys.map((key) => waitForResult(store.delete(key))));
    },
  };
}
