/** A key and its new value. A null value removes the key. */
export type StorageChange = readonly [key: string, value: string | null];

export interface KeyValueStorage {
  /** Returns one value per key, in the order of `keys`; null for a missing key. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Applies `changes` in order. A crash may leave any prefix of them applied. */
  write(changes: readonly StorageChange[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Runs `task` under a non-reentrant lock shared by every user of this storage. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Reports keys written by other browser tabs. Returns the unsubscribe function. */
  subscribe(listener: (keys: readonly string[]) => void): () => void;
}

export type TokenName = 'sessionToken' | 'tokensToRevoke';

export interface TokenStorage {
  read(name: TokenName): Promise<string | null>;
  write(name: TokenName, value: string): Promise<void>;
  remove(name: TokenName): Promise<void>;
}

export interface StorageServices {
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
}
