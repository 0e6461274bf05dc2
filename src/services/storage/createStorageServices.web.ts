import { type IDBPDatabase, openDB } from 'idb';

import { createProcessLock } from './createProcessLock';
import type { KeyValueStorage, StorageServices } from './types';

const DATABASE_NAME = 'kroplik';
const STORE_NAME = 'values';

type Database = IDBPDatabase<{ [STORE_NAME]: { key: string; value: string } }>;

function createIndexedDbStorage(): KeyValueStorage {
  const channel = new BroadcastChannel(DATABASE_NAME);
  let connection: Promise<Database> | null = null;

  // Safari closes the connection of a suspended tab, so a closed one is opened again on demand.
  function getDatabase(): Promise<Database> {
    connection ??= openDB<{ [STORE_NAME]: { key: string; value: string } }>(DATABASE_NAME, 1, {
      upgrade: (database) => database.createObjectStore(STORE_NAME),
      terminated: () => (connection = null),
    }).catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {
    async read(keys) {
      const { store } = (await getDatabase()).transaction(STORE_NAME);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },
    async write(changes) {
      const { store, done } = (await getDatabase()).transaction(STORE_NAME, 'readwrite', {
        durability: 'strict',
      });
      await Promise.all([
        ...changes.map(([key, value]) =>
          value === null ? store.delete(key) : store.put(value, key),
        ),
        done,
      ]);
      channel.postMessage(changes.map(([key]) => key));
    },
    async listKeys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return (await getDatabase()).getAllKeys(STORE_NAME, range);
    },
    // Web Locks exist in secure contexts only, which excludes a development server on the LAN.
    runExclusive: window.isSecureContext
      ? async (lockName, task) => await navigator.locks.request(lockName, task)
      : createProcessLock(),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string[]>): void => listener(event.data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

export function createStorageServices(): StorageServices {
  const keyValueStorage = createIndexedDbStorage();
  return {
    keyValueStorage,
    tokenStorage: {
      read: async (name) => (await keyValueStorage.read([name]))[0] ?? null,
      async write(name, value) {
        await keyValueStorage.write([[name, value]]);
        // Asks the browser not to evict unsent records when the disk runs low.
        if (window.isSecureContext) void navigator.storage.persist();
      },
      remove: (name) => keyValueStorage.write([[name, null]]),
    },
  };
}
