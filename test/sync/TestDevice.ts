import { createFakeKeyValueStorage } from '@/dev/createFakeStorageServices';
import { SyncEngine } from '@/src/sync/SyncEngine';

/** The real engine on in-memory storage, with a link to `server` that a test can break. */
export class TestDevice {
  isOnline = true;
  clockOffsetMs = 0;
  /** The request with this index from now is handled by the server, but its response is lost. */
  lostResponseIndex = -1;
  /** Runs after the server has handled a PUT and before the device sees the response. */
  onPushInFlight = async () => {};
  progressReports = [];
  conflictWinners = [];
  engine;

  private constructor(
    readonly server,
    readonly storage,
    readonly userId,
  ) {}

  static async start(server, { storage = createFakeKeyValueStorage(), userId = 'user-1' } = {}) {
    const device = new TestDevice(server, storage, userId);
    await device.restart();
    return device;
  }

  get replica() {
    return this.engine.replica;
  }

  get snapshot() {
    return this.replica.snapshot;
  }

  get unsentRecords() {
    return [...this.snapshot.unsentByKey.values()];
  }

  /** Drops everything in memory, as the end of the process does. */
  async restart() {
    this.storage.failAfterWrites(Infinity);
    this.engine = new SyncEngine({
      storage: this.storage,
      userId: this.userId,
      getTime: () => this.server.time + this.clockOffsetMs,
      onConflictLost: (winner) => this.conflictWinners.push(winner),
      onSnapshot: () => {},
      onPullProgress: (progress) => this.progressReports.push(progress),
      transport: {
        pullPage: async (since) => this.sendRequest(() => this.server.pullPage(since)),
        pushRecord: async (synced) => {
          const result = this.sendRequest(() => this.server.pushRecord(synced));
          await this.onPushInFlight();
          return result;
        },
      },
    });
    await this.replica.open();
  }

  /** Each save takes a second of the server's time. */
  save(kind, draft) {
    this.server.time += 1000;
    return this.replica.save([{ kind, draft }]);
  }

  delete(kind, record) {
    return this.save(kind, { ...record, deletedAt: record.updatedAt });
  }

  synchronize() {
    return this.engine.synchronize();
  }

  private sendRequest(handleRequest) {
    if (!this.isOnline) throw new Error('Injected network failure: offline');
    const response = handleRequest();
    if (this.lostResponseIndex-- === 0) throw new Error('Injected network failure: lost response');
    return response;
  }
}
