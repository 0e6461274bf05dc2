import type { KeyValueStorage } from '@/src/services/storage/types';

import { wrapStorageErrors } from './errors';
import { getStorageKeys } from './storageKeys';

/** JSON values that belong to one account on this device and are never synced. */
export interface AccountCache {
  read<Value = unknown>(key: string): Promise<Value | null>;
  /** A null `value` removes the key. */
  write(key: string, value: unknown): Promise<void>;
}

export function createAccountCache(storage: KeyValueStorage, userId: string): AccountCache {
  const { cachePrefix } = getStorageKeys(userId);
  return {
    read: <Value>(key: string) =>
      wrapStorageErrors(async () => {
        const [text] = await storage.read([cachePrefix + key]);
        return text ? (JSON.parse(text) as Value) : null;
      }),
    write: (key, value) =>
      wrapStorageErrors(() =>
        storage.write([[cachePrefix + key, value === null ? null : JSON.stringify(value)]]),
      ),
  };
}
