import { getRecordKey, type SyncedRecord } from './syncedRecords';

// A bucket stops taking new records at either limit. Android cannot read a row above 2 MB, and
// the margin leaves room for the bucket's records to grow in place.
const MAX_BUCKET_RECORD_COUNT = 100;
const MAX_BUCKET_LENGTH = 150_000;

/** The number of entries read before the first screen is shown. */
const INITIAL_ENTRY_COUNT = 100;

export interface Bucket {
  records: Map<string, SyncedRecord>;
  /** Length of the serialized bucket, in UTF-16 code units. */
  length: number;
}

/** Lists the stored buckets by name. `revision` changes on every write to the bucket. */
export type Manifest = Record<string, { revision: number; recordCount: number }>;

export function serializeBucket(bucket: Bucket): string {
  return JSON.stringify([...bucket.records.values()]);
}

/** Throws SyntaxError when `text` is corrupt. A null `text` is an empty bucket. */
export function parseBucket(text: string | null): Bucket {
  const records = text === null ? [] : (JSON.parse(text) as SyncedRecord[]);
  return {
    records: new Map(records.map((synced) => [getRecordKey(synced), synced])),
    length: text?.length ?? 0,
  };
}

/**
 * Returns the name of the first bucket with room for a new record, such as `entries/2027-05/0`.
 * A record never moves afterwards, because a move would take two writes and could be interrupted.
 */
export function chooseBucketName(
  synced: SyncedRecord,
  findBucket: (name: string) => Bucket | undefined,
): string {
  const group =
    synced.kind === 'entries' ? `entries/${synced.record.date.slice(0, 7)}` : synced.kind;
  for (let index = 0; ; index += 1) {
    const name = `${group}/${index}`;
    const bucket = findBucket(name);
    if (!bucket) return name;
    if (bucket.records.size < MAX_BUCKET_RECORD_COUNT && bucket.length < MAX_BUCKET_LENGTH) {
      return name;
    }
  }
}

/** Returns the buckets that the Journal needs first: the newest months and the small tables. */
export function selectInitialBucketNames(manifest: Manifest): string[] {
  const names = Object.keys(manifest).sort().reverse();
  const selectedNames = names.filter((name) => !/^(entries|purchases)\//.test(name));

  let entryCount = 0;
  let lastMonth = '';
  for (const name of names.filter((candidate) => candidate.startsWith('entries/'))) {
    const month = name.slice(0, name.lastIndexOf('/'));
    if (entryCount >= INITIAL_ENTRY_COUNT && month !== lastMonth) return selectedNames;
    selectedNames.push(name);
    entryCount += manifest[name]?.recordCount ?? 0;
    lastMonth = month;
  }
  return names;
}
