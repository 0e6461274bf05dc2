import type { LocalReplica } from './LocalReplica';
import { LOST_VERSION_SEQUENCE, type OutboxEdits } from './Outbox';
import {
  getRecordKey,
  getReferencedKeys,
  isSameVersion,
  PROFILE_KEY,
  type SyncedRecord,
} from './syncedRecords';
import type { SyncPage, SyncTransport } from './transport';

export interface PullProgress {
  receivedCount: number;
  totalCount: number;
}

/** A full listing that is being compared with the confirmed records. */
interface Listing {
  /** The stored cursor, which is kept until the last page so that a restart lists again. */
  storedCursor: string | null;
  nextSince: string | null;
  unlistedKeys: Set<string>;
  isServerRestored: boolean;
}

export class Puller {
  private listing: Listing | null = null;

  constructor(
    private readonly replica: LocalReplica,
    private readonly transport: SyncTransport,
    private readonly onProgress: (progress: PullProgress | null) => void,
  ) {}

  /** Pulls pages until the server has no more. Reports progress when there are several. */
  async pullChanges(): Promise<void> {
    const { confirmed } = this.replica;
    // A different stored cursor means that another tab has completed the listing.
    if (this.listing?.storedCursor !== confirmed.checkpoint.cursor) this.listing = null;

    let receivedCount = 0;
    try {
      for (;;) {
        const since = this.listing ? this.listing.nextSince : confirmed.checkpoint.cursor;
        const page = await this.transport.pullPage(since);
        await this.applyPage(page, since === null || page.isFullResync);
        if (!page.hasMore) return;
        receivedCount += page.records.length;
        this.onProgress({ receivedCount, totalCount: receivedCount + page.remainingCount });
      }
    } finally {
      this.onProgress(null);
    }
  }

  private async applyPage(page: SyncPage, isListingStart: boolean): Promise<void> {
    const { records, entitlement, nextSince, hasMore } = page;
    if (isListingStart) this.startListing(page);
    const { listing } = this;
    const listedKeys = new Set(records.map(getRecordKey));
    listedKeys.forEach((key) => listing?.unlistedKeys.delete(key));

    await this.requeueVersions(this.findLostKeys(page, listedKeys));
    const unverifiedKeys = hasMore
      ? this.replica.confirmed.checkpoint.unverifiedKeys.filter((key) => !listedKeys.has(key))
      : [];
    const isListingOpen = listing !== null && hasMore;
    const removedKeys = new Set(listing && !hasMore ? listing.unlistedKeys : []);
    const tombstones = this.buildReferencedTombstones(removedKeys);
    tombstones.forEach((tombstone) => removedKeys.delete(getRecordKey(tombstone)));
    await this.replica.updateConfirmed({
      records: [...records, ...tombstones],
      removedKeys: [...removedKeys],
      checkpoint: {
        entitlement,
        unverifiedKeys,
        isPartial: hasMore,
        cursor: isListingOpen ? listing.storedCursor : nextSince,
      },
    });
    this.listing = isListingOpen ? { ...listing, nextSince } : null;
  }

  private startListing(page: SyncPage): void {
    const { confirmed } = this.replica;
    const keys = confirmed.listKeys();
    const isServerRestored = page.isServerRestored || (this.listing?.isServerRestored ?? false);
    // A first sync has nothing to compare, so it stores each page's cursor and can resume.
    const isFirstSync = !isServerRestored && keys.every((key) => key === PROFILE_KEY);
    this.listing = isFirstSync
      ? null
      : {
          storedCursor: confirmed.checkpoint.cursor,
          // A failure to store this page repeats the request that started the listing.
          nextSince: this.listing?.nextSince ?? confirmed.checkpoint.cursor,
          unlistedKeys: new Set(keys),
          isServerRestored,
        };
  }

  /**
   * Returns the confirmed records that a restore from a backup may have taken from the server.
   * A restore to a point after this device's cursor goes unreported, but it can only lose
   * unverified writes, because the server lists every acknowledged PUT in the next pull.
   */
  private findLostKeys(page: SyncPage, listedKeys: Set<string>): string[] {
    const { confirmed } = this.replica;
    const restoredListing = this.listing?.isServerRestored ? this.listing : null;
    const unverifiedKeys = new Set(confirmed.checkpoint.unverifiedKeys);

    const differingKeys = page.records.flatMap((listed) => {
      const key = getRecordKey(listed);
      const local = restoredListing || unverifiedKeys.has(key) ? confirmed.get(key) : undefined;
      return local && local.record.updatedAt !== listed.record.updatedAt ? [key] : [];
    });
    const missingKeys = page.hasMore ? [] : [...(restoredListing?.unlistedKeys ?? unverifiedKeys)];
    return [...missingKeys.filter((key) => !listedKeys.has(key)), ...differingKeys];
  }

  /** Returns a deleted version of each purged record that the outbox still references. */
  private buildReferencedTombstones(purgedKeys: ReadonlySet<string>): SyncedRecord[] {
    if (purgedKeys.size === 0) return [];
    const { confirmed, outbox } = this.replica;
    const referencedKeys = new Set(
      [...outbox.items.values()].flatMap((item) => item.versions.flatMap(getReferencedKeys)),
    );
    const tombstones: SyncedRecord[] = [];
    // The loop also visits the keys that it adds, such as the plot of a quarter.
    for (const key of referencedKeys) {
      const purged = confirmed.get(key);
      if (!purged || !purgedKeys.has(key)) continue;
      getReferencedKeys(purged).forEach((referencedKey) => referencedKeys.add(referencedKey));
      const record = { ...purged.record, deletedAt: purged.record.updatedAt };
      tombstones.push({ ...purged, record } as SyncedRecord);
    }
    return tombstones;
  }

  /** Queues the confirmed versions of `keys` ahead of every save. */
  private async requeueVersions(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    const { confirmed, outbox } = this.replica;

    const buildEdits = (): OutboxEdits => {
      const edits: OutboxEdits = new Map();
      for (const key of keys) {
        const lost = confirmed.get(key);
        const versions = outbox.items.get(key)?.versions ?? [];
        if (!lost || versions.some((version) => isSameVersion(version, lost))) continue;
        const version = { ...lost, sequence: LOST_VERSION_SEQUENCE };
        edits.set(key, { versions: [version, ...versions], isNew: true, refusal: null });
      }
      return edits;
    };
    await this.replica.applyAndPublish(() => outbox.edit(keys, buildEdits));
  }
}
