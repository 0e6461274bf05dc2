import type { KeyValueStorage } from '@/src/services/storage/types';

import { type AccountCache, createAccountCache } from './accountCache';
import { connectLiveUpdates } from './connectLiveUpdates';
import { createHttpTransport } from './createHttpTransport';
import type { LocalReplica, RecordsSnapshot } from './LocalReplica';
import type { PullProgress } from './Puller';
import type { Session } from './sessionStorage';
import type { SyncedRecord } from './syncedRecords';
import { SyncEngine } from './SyncEngine';
import { type SyncActivity, SyncScheduler } from './SyncScheduler';

/** Lets the first screen render before the older buckets are parsed. */
const BACKGROUND_LOAD_DELAY_MS = 500;

export interface AccountSyncStatus extends SyncActivity {
  /** Null unless a pull of several pages is running. */
  pullProgress: PullProgress | null;
  /** The record that most recently won against an edit made on this device. */
  conflictWinner: SyncedRecord | null;
}

export interface AccountSyncOptions {
  apiUrl: string;
  storage: KeyValueStorage;
  session: Session;
  onSnapshot: (snapshot: RecordsSnapshot) => void;
  onStatus: (status: Partial<AccountSyncStatus>) => void;
}

/** Runs the engine of a signed-in account against the server, from `open` to `close`. */
export class AccountSync {
  readonly session: Session;
  readonly replica: LocalReplica;
  readonly cache: AccountCache;
  private readonly scheduler: SyncScheduler;
  private readonly abortController = new AbortController();
  private isOnline = false;
  private isStarted = false;
  private startTimer: ReturnType<typeof setTimeout> | undefined;
  private disconnectLiveUpdates: (() => void) | null = null;
  private unsubscribeFromStorage: (() => void) | null = null;

  constructor(private readonly options: AccountSyncOptions) {
    const { storage, session, onSnapshot, onStatus } = options;
    const { signal } = this.abortController;
    const engine = new SyncEngine({
      storage,
      userId: session.userId,
      getTime: () => Date.now(),
      transport: createHttpTransport(session.token, signal),
      // A task that ends after `close` must not show this account's data to the next one.
      onSnapshot: (snapshot) => {
        if (!signal.aborted) onSnapshot(snapshot);
      },
      onConflictLost: (conflictWinner) => onStatus({ conflictWinner }),
      onPullProgress: (pullProgress) => {
        if (!signal.aborted) onStatus({ pullProgress });
      },
    });
    this.session = session;
    this.replica = engine.replica;
    this.cache = createAccountCache(storage, session.userId);
    this.scheduler = new SyncScheduler(() => engine.synchronize(), onStatus);
  }

  /** Resolves when the newest records are readable. The rest load, and sync starts, afterwards. */
  async open(): Promise<void> {
    const { confirmedPrefix, outboxPrefix } = this.replica.keys;
    this.unsubscribeFromStorage = this.options.storage.subscribe((keys) => {
      const isOutboxChanged = keys.some((key) => key.startsWith(outboxPrefix));
      if (isOutboxChanged || keys.some((key) => key.startsWith(confirmedPrefix))) this.refresh();
    });
    await this.replica.open();
    if (this.replica.snapshot.areEntriesLoaded) {
      this.start();
    } else {
      this.startTimer = setTimeout(() => {
        this.refresh();
        this.start();
      }, BACKGROUND_LOAD_DELAY_MS);
    }
  }

  /** Resolves when no request or sync cycle of this account is running. */
  close(): Promise<void> {
    this.abortController.abort();
    this.isStarted = false;
    clearTimeout(this.startTimer);
    this.disconnectLiveUpdates?.();
    this.unsubscribeFromStorage?.();
    return this.scheduler.stop();
  }

  /** Also called on a return to the foreground, where the old socket may be dead without notice. */
  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.disconnectLiveUpdates?.();
    this.disconnectLiveUpdates = null;
    if (!isOnline) this.scheduler.cancelRetry();
    if (!isOnline || !this.isStarted) return;
    this.requestSync();
    this.disconnectLiveUpdates = connectLiveUpdates(this.options.apiUrl, this.session.token, () =>
      this.requestSync(),
    );
  }

  requestSync(): void {
    if (this.isOnline) void this.scheduler.requestSync();
  }

  /** Tries the server even when the device reports no connection. Never rejects. */
  syncNow(): Promise<void> {
    return this.scheduler.requestSync();
  }

  private start(): void {
    this.isStarted = true;
    this.setIsOnline(this.isOnline);
  }

  private refresh(): void {
    this.replica.refresh().catch((lastError: unknown) => this.options.onStatus({ lastError }));
  }
}
