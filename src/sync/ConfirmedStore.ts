import type { Entitlement } from '@/src/domain/records';
import type { KeyValueStorage, StorageChange } from '@/src/services/storage/types';

import {
  type Bucket,
  chooseBucketName,
  type Manifest,
  parseBucket,
  selectInitialBucketNames,
  serializeBucket,
} from './buckets';
import type { StorageKeys } from './storageKeys';
import { getRecordKey, isSameVersion, type SyncedRecord } from './syncedRecords';

/** Bounds the time for which parsing blocks the UI thread. */
const BUCKETS_PER_READ = 8;

export interface Checkpoint {
  cursor: string | null;
  entitlement: Entitlement | null;
  /** The server has records that this device has not downloaded yet. */
  isPartial: boolean;
  /** Records that are newer than the cursor: acknowledged PUTs and an interrupted page. */
  unverifiedKeys: string[];
}

const EMPTY_CHECKPOINT: Checkpoint = {
  cursor: null,
  entitlement: null,
  isPartial: false,
  unverifiedKeys: [],
};

export interface ConfirmedUpdate {
  records?: readonly SyncedRecord[];
  removedKeys?: readonly string[];
  checkpoint?: Partial<Checkpoint>;
}

/** The records that the server has acknowledged, tombstones included, and the pull cursor. */
export class ConfirmedStore {
  checkpoint = EMPTY_CHECKPOINT;
  /** False while some buckets have been left unread for a fast start. */
  isLoaded = false;

  private readonly buckets = new Map<string, Bucket & { revision: number }>();
  private readonly bucketNameByKey = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keys: StorageKeys,
    private readonly onRecordChange: (key: string) => void,
    /** Called between the batches of a long read. */
    private readonly onBatchRead: () => void,
  ) {}

  get(key: string): SyncedRecord | undefined {
    const bucketName = this.bucketNameByKey.get(key);
    return bucketName === undefined ? undefined : this.buckets.get(bucketName)?.records.get(key);
  }

  listKeys(): string[] {
    return [...this.bucketNameByKey.keys()];
  }

  loadNewest(): Promise<void> {
    return this.runExclusive(async () => {
      const manifest = await this.readManifestAndCheckpoint();
      const names = selectInitialBucketNames(manifest);
      await this.readBuckets(names, manifest);
      this.isLoaded = names.length === Object.keys(manifest).length;
    });
  }

  /** Reads the buckets that are not in memory yet or that another tab has rewritten. */
  refresh(): Promise<void> {
    return this.runExclusive(async () => void (await this.readStaleBuckets()));
  }

  update({ records = [], removedKeys = [], checkpoint }: ConfirmedUpdate): Promise<void> {
    return this.runExclusive(async () => {
      const manifest = await this.readStaleBuckets();
      const editedBuckets = this.buildEditedBuckets(records, removedKeys);
      const nextCheckpoint = { ...this.checkpoint, ...checkpoint };

      // The order makes every prefix safe: an interrupted write leaves the old cursor, so the next
      // pull repeats the page, and the new revisions make every tab read the buckets again.
      const changes: StorageChange[] = [];
      for (const [name, bucket] of editedBuckets) {
        const text = serializeBucket(bucket);
        bucket.length = text.length;
        const revision = (manifest[name]?.revision ?? 0) + 1;
        manifest[name] = { revision, recordCount: bucket.records.size };
        changes.push([this.keys.bucketPrefix + name, text]);
      }
      if (changes.length > 0) changes.unshift([this.keys.manifest, JSON.stringify(manifest)]);
      if (changes.length > 0 && nextCheckpoint.cursor !== this.checkpoint.cursor) {
        const unverifiedKeys = [...this.checkpoint.unverifiedKeys, ...records.map(getRecordKey)];
        const interimCheckpoint = { ...this.checkpoint, unverifiedKeys };
        changes.unshift([this.keys.checkpoint, JSON.stringify(interimCheckpoint)]);
      }
      if (JSON.stringify(nextCheckpoint) !== JSON.stringify(this.checkpoint)) {
        changes.push([this.keys.checkpoint, JSON.stringify(nextCheckpoint)]);
      }
      if (changes.length > 0) await this.storage.write(changes);

      editedBuckets.forEach((bucket, name) => this.replaceBucket(name, bucket, manifest));
      this.checkpoint = nextCheckpoint;
    });
  }

  private runExclusive(task: () => Promise<void>): Promise<void> {
    return this.storage.runExclusive(this.keys.confirmedPrefix, task);
  }

  /** Edits copies, so that memory is unchanged when the write fails. */
  private buildEditedBuckets(
    records: readonly SyncedRecord[],
    removedKeys: readonly string[],
  ): Map<string, Bucket> {
    const editedBuckets = new Map<string, Bucket>();
    const findBucket = (name: string): Bucket | undefined =>
      editedBuckets.get(name) ?? this.buckets.get(name);
    const editBucket = (name: string): Bucket => {
      const stored = this.buckets.get(name);
      const bucket = editedBuckets.get(name) ?? {
        records: new Map(stored?.records),
        length: stored?.length ?? 0,
      };
      editedBuckets.set(name, bucket);
      return bucket;
    };

    for (const synced of records) {
      const key = getRecordKey(synced);
      const current = this.get(key);
      if (current && isSameVersion(current, synced)) continue;
      const name = this.bucketNameByKey.get(key) ?? chooseBucketName(synced, findBucket);
      const bucket = editBucket(name);
      bucket.records.set(key, synced);
      if (!current) bucket.length += JSON.stringify(synced).length;
    }
    for (const key of removedKeys) {
      const name = this.bucketNameByKey.get(key);
      if (name !== undefined) editBucket(name).records.delete(key);
    }
    return editedBuckets;
  }

  private async readManifestAndCheckpoint(): Promise<Manifest> {
    const [manifest, checkpoint] = await this.storage.read([
      this.keys.manifest,
      this.keys.checkpoint,
    ]);
    this.checkpoint = checkpoint ? (JSON.parse(checkpoint) as Checkpoint) : EMPTY_CHECKPOINT;
    return manifest ? (JSON.parse(manifest) as Manifest) : {};
  }

  private async readStaleBuckets(): Promise<Manifest> {
    const manifest = await this.readManifestAndCheckpoint();
    const staleNames = Object.keys(manifest).filter(
      (name) => this.buckets.get(name)?.revision !== manifest[name]?.revision,
    );
    for (let start = 0; start < staleNames.length; start += BUCKETS_PER_READ) {
      if (start > 0) this.onBatchRead();
      await this.readBuckets(staleNames.slice(start, start + BUCKETS_PER_READ), manifest);
    }
    this.isLoaded = true;
    return manifest;
  }

  private async readBuckets(names: readonly string[], manifest: Manifest): Promise<void> {
    const texts = await this.storage.read(names.map((name) => this.keys.bucketPrefix + name));
    for (const [index, name] of names.entries()) {
      let bucket: Bucket;
      try {
        bucket = parseBucket(texts[index] ?? null);
      } catch {
        await this.discardCorruptBucket(name);
        bucket = parseBucket(null);
      }
      this.replaceBucket(name, bucket, manifest);
    }
  }

  /** The server has the bucket's records, and a null cursor downloads them again. */
  private async discardCorruptBucket(name: string): Promise<void> {
    this.checkpoint = { ...this.checkpoint, cursor: null, isPartial: true };
    await this.storage.write([
      [this.keys.checkpoint, JSON.stringify(this.checkpoint)],
      [this.keys.bucketPrefix + name, null],
    ]);
  }

  private replaceBucket(name: string, bucket: Bucket, manifest: Manifest): void {
    const previousRecords = this.buckets.get(name)?.records;
    this.buckets.set(name, { ...bucket, revision: manifest[name]?.revision ?? 0 });
    previousRecords?.forEach((_, key) => {
      if (bucket.records.has(key)) return;
      if (this.bucketNameByKey.get(key) === name) this.bucketNameByKey.delete(key);
      this.onRecordChange(key);
    });
    bucket.records.forEach((synced, key) => {
      if (previousRecords?.get(key) === synced) return;
      this.bucketNameByKey.set(key, name);
      this.onRecordChange(key);
    });
  }
}
