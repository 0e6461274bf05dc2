import type { LocalReplica } from './LocalReplica';
import type { OutboxEdits } from './Outbox';
import { getRecordKey, isSameVersion, PROFILE_KEY, type SyncedRecord } from './syncedRecords';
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
    const { records, entitlement, nextSince } = page;
    if (isListingStart) this.startListing(page);
    const { listing } = this;
    if (!listing) {
      await this.replica.updateConfirmed({
        records,
        checkpoint: { entitlement, cursor: nextSince },
      });
      return;
    }

    for (const synced of records) listing.unlistedKeys.delete(getRecordKey(synced));
    const removedKeys = page.hasMore ? [] : [...listing.unlistedKeys];
    if (listing.isServerRestored) await this.requeueLostVersions(records, removedKeys);
    await this.replica.updateConfirmed({
      records,
      removedKeys,
      checkpoint: page.hasMore ? { entitlement } : { entitlement, cursor: nextSince },
    });
    this.listing = page.hasMore ? { ...listing, nextSince } : null;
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

  /** Queues the confirmed versions that a restored server lacks, before they are overwritten. */
  private requeueLostVersions(listed: SyncedRecord[], unlistedKeys: string[]): Promise<void> {
    const { confirmed, outbox } = this.replica;
    const differingKeys = listed
      .filter((synced) => {
        const local = confirmed.get(getRecordKey(synced));
        return local && !isSameVersion(local, synced);
      })
      .map(getRecordKey);
    const keys = [...differingKeys, ...unlistedKeys];

    const buildEdits = (): OutboxEdits => {
      const edits: OutboxEdits = new Map();
      for (const key of keys) {
        const lost = confirmed.get(key);
        const item = outbox.items.get(key);
        const versions = item?.versions ?? [];
        if (!lost || versions.some((version) => isSameVersion(version, lost))) continue;
        edits.set(key, {
          versions: [{ ...lost, sequence: 0 }, ...versions],
          isNew: true,
          refusal: null,
        });
      }
      return edits;
    };
    return this.replica.applyAndPublish(() => outbox.edit(keys, buildEdits));
  }
}
