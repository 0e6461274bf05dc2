import type { KeyValueStorage } from '@/src/services/storage/types';

import type { StorageKeys } from './storageKeys';
import type { SyncedRecord } from './syncedRecords';
import type { Refusal } from './transport';

/** One save. `sequence` orders the saves of all records on this device. */
export type QueuedVersion = SyncedRecord & { sequence: number };

/** Marks a confirmed version that a restored server has lost. It sorts before every save. */
export const LOST_VERSION_SEQUENCE = 0;

/** The unsent saves of one record, oldest first, stored under one key. `versions` is never empty. */
export interface OutboxItem {
  versions: QueuedVersion[];
  /** The record was created here, so an entry counts towards the trial limit until confirmed. */
  isNew: boolean;
  /** A refused item is skipped until it is retried, discarded or, unless it got a 402, saved again. */
  refusal: Refusal | null;
}

/** Maps record keys to their new items. A null item is removed. */
export type OutboxEdits = Map<string, OutboxItem | null>;

export class Outbox {
  readonly items = new Map<string, OutboxItem>();
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: StorageKeys,
    private readonly onRecordChange: (key: string) => void,
  ) {}

  getLatestVersion(key: string): QueuedVersion | undefined {
    return this.items.get(key)?.versions.at(-1);
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Reads every item from storage, where another tab may have changed it. */
  refresh(): Promise<void> {
    return this.storage.runExclusive(this.keys.outboxPrefix, async () => {
      const storageKeys = await this.storage.listKeys(this.keys.outboxPrefix);
      const storedKeys = storageKeys.map((key) => key.slice(this.keys.outboxPrefix.length));
      await this.readItems([...new Set([...this.items.keys(), ...storedKeys])]);
    });
  }

  /** Reads the items of `keys` from storage, then writes the result of `buildEdits`, under a lock. */
  edit(keys: readonly string[], buildEdits: () => OutboxEdits): Promise<void> {
    return this.storage.runExclusive(this.keys.outboxPrefix, async () => {
      await this.readItems(keys);
      const edits = buildEdits();
      if (edits.size === 0) return;
      await this.storage.write(
        [...edits].map(([key, item]) => [
          this.keys.outboxPrefix + key,
          item && JSON.stringify(item),
        ]),
      );
      edits.forEach((item, key) => this.setItem(key, item));
    });
  }

  /** Replaces the item of `key` with the result of `transform`, unless it has been removed. */
  editItem(key: string, transform: (item: OutboxItem) => OutboxItem | null): Promise<void> {
    return this.edit([key], () => {
      const item = this.items.get(key);
      return new Map(item ? [[key, transform(item)]] : []);
    });
  }

  private async readItems(keys: readonly string[]): Promise<void> {
    const texts = await this.storage.read(keys.map((key) => this.keys.outboxPrefix + key));
    keys.forEach((key, index) => {
      const text = texts[index];
      const item = this.items.get(key);
      if (text === (item ? JSON.stringify(item) : null)) return;
      this.setItem(key, text ? (JSON.parse(text) as OutboxItem) : null);
    });
  }

  private setItem(key: string, item: OutboxItem | null): void {
    if (item) this.items.set(key, item);
    else this.items.delete(key);
    this.lastSequence = Math.max(this.lastSequence, item?.versions.at(-1)?.sequence ?? 0);
    this.onRecordChange(key);
  }
}
