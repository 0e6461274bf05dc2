import type { KeyValueStorage } from '@/src/services/storage/types';

/** Increment on any incompatible change to a stored value, and migrate the previous format. */
const FORMAT_VERSION = 1;

/** Holds the signed-in `Account`. */
export const ACCOUNT_KEY = `v${FORMAT_VERSION}/account`;

export interface Account {
  userId: string;
  email: string;
}

export interface StorageKeys {
  accountPrefix: string;
  outboxPrefix: string;
  confirmedPrefix: string;
  bucketPrefix: string;
  cachePrefix: string;
  manifest: string;
  checkpoint: string;
}

export function getStorageKeys(userId: string): StorageKeys {
  const accountPrefix = `v${FORMAT_VERSION}/${userId}/`;
  const confirmedPrefix = `${accountPrefix}confirmed/`;
  return {
    accountPrefix,
    outboxPrefix: `${accountPrefix}outbox/`,
    confirmedPrefix,
    bucketPrefix: `${confirmedPrefix}bucket/`,
    cachePrefix: `${accountPrefix}cache/`,
    manifest: `${confirmedPrefix}manifest`,
    checkpoint: `${confirmedPrefix}checkpoint`,
  };
}

export async function eraseAccountData(
  storage: KeyValueStorage,
  userId: string,
  { isOutboxKept }: { isOutboxKept: boolean },
): Promise<void> {
  const keys = getStorageKeys(userId);
  const storedKeys = await storage.listKeys(keys.accountPrefix);
  const erasedKeys = storedKeys.filter(
    (key) => !(isOutboxKept && key.startsWith(keys.outboxPrefix)),
  );
  // The checkpoint goes first: a cursor that outlived its buckets would skip their records.
  const orderedKeys = new Set([keys.checkpoint, keys.manifest, ...erasedKeys]);
  await storage.write([...orderedKeys].map((key) => [key, null]));
}
