import { LocalReplica, type LocalReplicaOptions } from './LocalReplica';
import { Puller, type PullProgress } from './Puller';
import { PUSH_BATCH_SIZE, type PushOptions, pushOutbox } from './pushOutbox';

export interface SyncEngineOptions extends LocalReplicaOptions, PushOptions {
  onPullProgress: (progress: PullProgress | null) => void;
}

/** Keeps one account's local replica and the server in step. It has no timers of its own. */
export class SyncEngine {
  readonly replica: LocalReplica;
  private readonly puller: Puller;

  constructor(private readonly options: SyncEngineOptions) {
    this.replica = new LocalReplica(options);
    this.puller = new Puller(this.replica, options.transport, options.onPullProgress);
  }

  /** Runs one cycle. Rejects when the server or the storage fails; nothing queued is lost. */
  synchronize(): Promise<void> {
    // One tab syncs at a time, so responses are stored in the order the server produced them.
    return this.options.storage.runExclusive(this.replica.keys.accountPrefix, async () => {
      await this.replica.refresh();
      // Pulling first detects a restored server before any write refers to a record it has lost.
      await this.puller.pullChanges();
      await this.retryAfterSubscription();
      let requestCount: number;
      do {
        requestCount = await pushOutbox(this.replica, this.options);
        // A write can change more than its record: the entry count, or a deleted plot.
        if (requestCount > 0) await this.puller.pullChanges();
      } while (requestCount >= PUSH_BATCH_SIZE);
    });
  }

  private async retryAfterSubscription(): Promise<void> {
    const { entitlement, unsentByKey } = this.replica.snapshot;
    if (entitlement.status !== 'active') return;
    for (const { key, refusal } of unsentByKey.values()) {
      if (refusal?.isPaymentRequired) await this.replica.retry(key);
    }
  }
}
