import { getBackoffDelayMs } from './backoff';

export interface SyncActivity {
  isSyncing: boolean;
  /** The error that ended the last cycle, or null when it completed. */
  lastError: unknown;
}

/** Runs one sync cycle at a time, merges requests made during a cycle, and retries with backoff. */
export class SyncScheduler {
  private currentRun: Promise<void> | null = null;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private lastError: unknown = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly synchronize: () => Promise<void>,
    private readonly onActivity: (activity: SyncActivity) => void,
  ) {}

  /** Resolves when a cycle that started after this call has ended. Never rejects. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.cancelRetry();
    this.isRequested = true;
    this.currentRun ??= this.runRequestedCycles();
    return this.currentRun;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  /** Resolves when the running cycle has ended. No cycle starts afterwards. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.cancelRetry();
    await this.currentRun;
  }

  private async runRequestedCycles(): Promise<void> {
    this.onActivity({ isSyncing: true, lastError: this.lastError });
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      try {
        await this.synchronize();
        this.failureCount = 0;
        this.lastError = null;
      } catch (error) {
        this.failureCount += 1;
        this.lastError = error;
      }
    }
    this.currentRun = null;
    if (this.isStopped) return;
    this.onActivity({ isSyncing: false, lastError: this.lastError });
    if (this.failureCount > 0) {
      const delayMs = getBackoffDelayMs(this.failureCount);
      this.retryTimer = setTimeout(() => void this.requestSync(), delayMs);
    }
  }
}
