import type { Persistence } from './persistence';

const DATABASE_NAME = 'evenday-simulator';
const STORE_NAME = 'values';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Uses IndexedDB because five years of readings exceed the quota of localStorage. */
export async function openIndexedDbPersistence(): Promise<Persistence> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);
  const pendingValues = new Map<string, string | null>();

  /** Transactions complete in the order of their creation. */
  function flushWrites(): Promise<void> {
    const transaction = database.transaction(STORE_NAME, 'readwrite');
    const store = transaction.objectStore(STORE_NAME);
    for (const [key, value] of pendingValues) {
      if (value === null) store.delete(key);
      else store.put(value, key);
    }
    pendingValues.clear();
    transaction.commit();
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    async readAll() {
      const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
      const [keys, values] = await Promise.all([
        waitForResult(store.getAllKeys()),
        waitForResult(store.getAll()),
      ]);
      return new Map(keys.map((key, index) => [String(key), values[index]]));
    },
    writeValue(key, value) {
      if (pendingValues.size === 0) queueMicrotask(() => void flushWrites());
      pendingValues.set(key, value);
    },
    flushWrites,
  };
}
