/** An in-memory model of the server's sync rules, for tests that need thousands of exchanges. */
import { getRecordKey, getReferencedKeys } from '@/src/sync/syncedRecords';

const MAX_CLOCK_SKEW_MS = 60_000;

export class ModelServer {
  pageSize = 3;
  time = Date.parse('2027-05-13T06:00:00.000Z');
  status = 'active';
  /** Returns an error code for a record that fails validation. */
  validateRecord = (synced) => null;
  receivedKeys = [];
  private lastStamp = 0;
  private state = { rows: new Map(), history: [], stamps: [0], purgedStamp: 0, entriesUsed: 0 };

  get entriesUsed() {
    return this.state.entriesUsed;
  }

  get history() {
    return this.state.history;
  }

  listRecords(kind) {
    return [...this.state.rows.values()]
      .filter((row) => row.kind === kind && !row.record.deletedAt)
      .map((row) => row.record);
  }

  findRecord(key) {
    return this.state.rows.get(key)?.record;
  }

  createBackup() {
    return structuredClone(this.state);
  }

  restoreBackup(backup) {
    this.state = structuredClone(backup);
  }

  purgeDeletedRecords() {
    for (const [key, row] of this.state.rows) {
      if (!row.record.deletedAt) continue;
      this.state.rows.delete(key);
      this.state.purgedStamp = Math.max(this.state.purgedStamp, row.stamp);
    }
  }

  pullPage(since) {
    const cursor = since === null ? null : JSON.parse(since);
    const isServerRestored = cursor !== null && !this.state.stamps.includes(cursor.checkpoint);
    const isFullResync =
      cursor === null || isServerRestored || cursor.checkpoint < this.state.purgedStamp;
    const rows = [...this.state.rows.values()]
      .filter((row) => isFullResync || row.stamp > cursor.stamp)
      .sort((left, right) => left.stamp - right.stamp);
    const pageRows = rows.slice(0, this.pageSize);
    const hasMore = rows.length > pageRows.length;
    const latestStamp = this.state.stamps.at(-1);
    const stamp = hasMore ? pageRows.at(-1).stamp : latestStamp;
    const checkpoint = isFullResync ? latestStamp : Math.max(stamp, cursor.checkpoint);
    return copyAsJson({
      records: pageRows.map(({ kind, record }) => ({ kind, record })),
      entitlement: { status: this.status, expiresAt: null, entriesUsed: this.entriesUsed },
      nextSince: JSON.stringify({ stamp, checkpoint }),
      hasMore,
      remainingCount: rows.length - pageRows.length,
      isFullResync,
      isServerRestored,
    });
  }

  pushRecord(synced) {
    this.time += 1;
    const { kind, record } = copyAsJson(synced);
    const key = getRecordKey(synced);
    this.receivedKeys.push(key);
    const current = this.findRecord(key);
    const isNewEntry = kind === 'entries' && !current;
    const code = this.validateRecord(synced) ?? this.validateReferences(synced);
    if (code) return { refusal: { code, isPaymentRequired: false } };
    if (isNewEntry && this.status !== 'active' && this.entriesUsed >= 3) {
      return { refusal: { code: 'trial_limit_reached', isPaymentRequired: true } };
    }

    const now = new Date(this.time).toISOString();
    const isRepeated = JSON.stringify(record) === JSON.stringify(current);
    if (Date.parse(record.updatedAt) > this.time + MAX_CLOCK_SKEW_MS) record.updatedAt = now;
    const isWinner = !current || (!isRepeated && record.updatedAt >= current.updatedAt);
    if (isWinner && record.updatedAt === current?.updatedAt) {
      record.updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
    }
    if (kind === 'entries' && current && !isRepeated) {
      this.state.history.push(isWinner ? current : record);
    }
    // A losing or repeated PUT also moves the row into the next pull.
    this.writeRow(key, kind, isWinner ? record : current);
    if (isNewEntry) this.state.entriesUsed += 1;
    if (isWinner && kind === 'entries' && !record.deletedAt) this.revivePlots(record.plotIds, now);
    return copyAsJson({ winner: { kind, record: this.findRecord(key) } });
  }

  private validateReferences(synced) {
    // A product reference may be a register id, so the server cannot require it.
    const isMissing = getReferencedKeys(synced).some(
      (key) => !key.startsWith('products/') && !this.state.rows.has(key),
    );
    return isMissing ? 'unknown_reference' : null;
  }

  private revivePlots(plotIds, updatedAt) {
    for (const key of plotIds.map((id) => `plots/${id}`)) {
      const plot = this.findRecord(key);
      if (!plot.deletedAt) continue;
      this.writeRow(key, 'plots', { ...plot, deletedAt: null, archived: true, updatedAt });
    }
  }

  private writeRow(key, kind, record) {
    this.lastStamp += 1;
    this.state.stamps.push(this.lastStamp);
    this.state.rows.set(key, { kind, record, stamp: this.lastStamp });
  }
}

function copyAsJson(value) {
  return JSON.parse(JSON.stringify(value));
}
