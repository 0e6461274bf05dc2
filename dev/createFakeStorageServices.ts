import { createProcessLock } from '@/src/services/storage/createProcessLock';
import type { KeyValueStorage, StorageServices, TokenName } from '@/src/services/storage/types';
import { ACCOUNT_KEY, type Account } from '@/src/sync/storageKeys';

export interface FakeKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Sets how many more key writes succeed before every write throws. */
  failAfterWrites(writeCount: number): void;
}

export function createFakeKeyValueStorage(values = new Map<string, string>()): FakeKeyValueStorage {
  let remainingWriteCount = Infinity;
  return {
    values,
    failAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    async write(changes) {
      for (const [key, value] of changes) {
        if (remainingWriteCount <= 0) throw new Error(`Injected write failure for key ${key}`);
        remainingWriteCount -= 1;
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    },
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    runExclusive: createProcessLock(),
    subscribe: () => () => undefined,
  };
}

/** In-memory storage. With `account`, it holds that account's session, as after a sign-in. */
export function createFakeStorageServices({
  account,
}: { account?: Account } = {}): StorageServices & { keyValueStorage: FakeKeyValueStorage } {
  const keyValueStorage = createFakeKeyValueStorage();
  const tokens = new Map<TokenName, string>();
  if (account) {
    keyValueStorage.values.set(ACCOUNT_KEY, JSON.stringify(account));
    tokens.set('sessionToken', `token-of-${account.userId}`);
  }
  return {
    keyValueStorage,
    tokenStorage: {
      read: async (name) => tokens.get(name) ?? null,
      write: async (name, value) => void tokens.set(name, value),
      remove: async (name) => void tokens.delete(name),
    },
  };
}
