import type { Entitlement, Profile } from '@/src/domain/records';
import { TRIAL_ENTRY_LIMIT } from '@/src/domain/trial';
import type { KeyValueStorage } from '@/src/services/storage/types';

import { ConfirmedStore, type ConfirmedUpdate } from './ConfirmedStore';
import { TrialLimitError, wrapStorageErrors } from './errors';
import { Outbox, type OutboxEdits, type QueuedVersion } from './Outbox';
import { EMPTY_LISTS, type RecordLists, RecordView } from './RecordView';
import { getStorageKeys, type StorageKeys } from './storageKeys';
import { buildRecordKey, PROFILE_KEY, type RecordChange, type SyncedRecord } from './syncedRecords';
import { describeOutbox, type UnsentRecord } from './unsentRecords';

export interface RecordsSnapshot extends RecordLists {
  profile: Profile | null;
  /** `entriesUsed` includes the new entries in the outbox. */
  entitlement: Entitlement;
  unsentByKey: ReadonlyMap<string, UnsentRecord>;
  /** False while the older entries and the purchases are still being read from storage. */
  areEntriesLoaded: boolean;
  /** True while a download of several pages is unfinished, also after a restart. */
  isPartial: boolean;
}

export const EMPTY_SNAPSHOT: RecordsSnapshot = {
  ...EMPTY_LISTS,
  profile: null,
  entitlement: { status: 'trial', expiresAt: null, entriesUsed: 0 },
  unsentByKey: new Map(),
  areEntriesLoaded: false,
  isPartial: false,
};

export interface LocalReplicaOptions {
  storage: KeyValueStorage;
  userId: string;
  /** Returns the device's time in milliseconds since the Unix epoch. It may be wrong. */
  getTime: () => number;
  onSnapshot: (snapshot: RecordsSnapshot) => void;
}

/** One account's records on this device: the confirmed records with the outbox laid over them. */
export class LocalReplica {
  snapshot = EMPTY_SNAPSHOT;
  readonly view = new RecordView();
  readonly keys: StorageKeys;
  readonly confirmed: ConfirmedStore;
  readonly outbox: Outbox;
  private readonly changedKeys = new Set<string>();
  private hasUnpublishedChanges = false;

  constructor(private readonly options: LocalReplicaOptions) {
    const markChanged = (key: string): void => {
      this.changedKeys.add(key);
      this.hasUnpublishedChanges = true;
    };
    this.keys = getStorageKeys(options.userId);
    // Sorting each batch as it is read avoids one long task at the end of a large journal.
    this.confirmed = new ConfirmedStore(options.storage, this.keys, markChanged, () =>
      this.updateView(),
    );
    this.outbox = new Outbox(options.storage, this.keys, markChanged);
  }

  /** Reads the outbox and the newest buckets. `refresh` reads the rest. */
  open(): Promise<void> {
    return this.applyAndPublish(async () => {
      await this.outbox.refresh();
      await this.confirmed.loadNewest();
    });
  }

  refresh(): Promise<void> {
    // A push writes the bucket before it removes the outbox item, so this order misses no record.
    return this.applyAndPublish(async () => {
      await this.outbox.refresh();
      await this.confirmed.refresh();
    });
  }

  /** Queues `changes`. Resolves once they are in storage; never waits for the network. */
  save(changes: readonly RecordChange[]): Promise<void> {
    const keys = changes.map(({ kind, draft }) => buildRecordKey(kind, draft.id));
    return this.applyAndPublish(() => this.outbox.edit(keys, () => this.buildSaveEdits(changes)));
  }

  retry(key: string): Promise<void> {
    return this.applyAndPublish(() =>
      this.outbox.editItem(key, (item) => ({ ...item, refusal: null })),
    );
  }

  discard(key: string): Promise<void> {
    return this.applyAndPublish(() => this.outbox.editItem(key, () => null));
  }

  updateConfirmed(update: ConfirmedUpdate): Promise<void> {
    return this.applyAndPublish(() => this.confirmed.update(update));
  }

  /** Runs a storage task, then publishes a snapshot of whatever it changed, also when it fails. */
  async applyAndPublish(task: () => Promise<void>): Promise<void> {
    try {
      await wrapStorageErrors(task);
    } finally {
      this.publishSnapshot();
    }
  }

  /** Unlike `view`, this also returns a deleted record. */
  getCurrent(key: string): SyncedRecord | undefined {
    return this.outbox.getLatestVersion(key) ?? this.confirmed.get(key);
  }

  private buildSaveEdits(changes: readonly RecordChange[]): OutboxEdits {
    const edits: OutboxEdits = new Map();
    let { entriesUsed } = this.snapshot.entitlement;
    for (const change of changes) {
      const key = buildRecordKey(change.kind, change.draft.id);
      const item = edits.get(key) ?? this.outbox.items.get(key);
      const latest = item?.versions.at(-1);
      const confirmed = this.confirmed.get(key);
      const isNew = !latest && !confirmed;

      if (isNew && change.kind === 'entries') {
        if (this.snapshot.entitlement.status !== 'active' && entriesUsed >= TRIAL_ENTRY_LIMIT) {
          throw new TrialLimitError(`entriesUsed=${entriesUsed} reached ${TRIAL_ENTRY_LIMIT}`);
        }
        entriesUsed += 1;
      }
      const previousVersions = [latest, confirmed].filter((version) => version !== undefined);
      edits.set(key, {
        versions: [...(item?.versions ?? []), this.stampVersion(change, previousVersions)],
        isNew: item?.isNew ?? isNew,
        // No edit lifts a 402, and a repeated one would open Subscription after each save.
        refusal: item?.refusal?.isPaymentRequired ? item.refusal : null,
      });
    }
    return edits;
  }

  /** Stamps an edit later than `previousVersions`, so that it wins even when the clock is slow. */
  private stampVersion(
    { kind, draft }: RecordChange,
    previousVersions: SyncedRecord[],
  ): QueuedVersion {
    const updatedAt = new Date(
      Math.max(
        this.options.getTime(),
        ...previousVersions.map(({ record }) => Date.parse(record.updatedAt) + 1),
      ),
    ).toISOString();
    const createdAt = previousVersions[0]?.record.createdAt ?? updatedAt;
    const deletion = kind === 'profile' ? {} : { deletedAt: draft.deletedAt ? updatedAt : null };
    const record = { ...draft, createdAt, updatedAt, ...deletion };
    return { kind, record, sequence: this.outbox.allocateSequence() } as QueuedVersion;
  }

  private updateView(): void {
    this.view.update(this.changedKeys, (key) => this.getCurrent(key));
    this.changedKeys.clear();
  }

  private publishSnapshot(): void {
    const unsentByKey = this.hasUnpublishedChanges
      ? describeOutbox(this.outbox, this.confirmed)
      : this.snapshot.unsentByKey;
    this.hasUnpublishedChanges = false;
    this.updateView();
    this.snapshot = {
      ...this.view.lists,
      profile: this.view.get('profile', PROFILE_KEY) ?? null,
      entitlement: this.buildEntitlement(unsentByKey),
      unsentByKey,
      areEntriesLoaded: this.confirmed.isLoaded,
      isPartial: this.confirmed.checkpoint.isPartial,
    };
    this.options.onSnapshot(this.snapshot);
  }

  private buildEntitlement(unsentByKey: RecordsSnapshot['unsentByKey']): Entitlement {
    const stored = this.confirmed.checkpoint.entitlement ?? EMPTY_SNAPSHOT.entitlement;
    const newEntryCount = [...unsentByKey.values()].filter(
      ({ latest, isNew }) => isNew && latest.kind === 'entries',
    ).length;
    const entitlement = { ...stored, entriesUsed: stored.entriesUsed + newEntryCount };
    const previous = this.snapshot.entitlement;
    return JSON.stringify(entitlement) === JSON.stringify(previous) ? previous : entitlement;
  }
}
