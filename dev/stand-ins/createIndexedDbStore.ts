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

  async function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    return waitForResult(createRequest(transaction.objectStore(OBJECT_STORE_NAME)));
  }

  return {
    async getItem(key) {
      return (await runRequest('readonly', (store) => store.get(key))) ?? null;
    },
    async setItem(key, value) {
      await runRequest('readwrite', (store) => store.put(value, key));
    },
    async getAllKeys() {
      return (await runRequest('readonly', (store) => store.getAllKeys())).map(String);
    },
    async multiRemove(keys) {
      await Promise.all(keys.map((key) => runRequest('readwrite', (store) => store.delete(key))));
    },
  };
}
