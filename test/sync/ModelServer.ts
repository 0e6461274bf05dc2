/**
 * An in-memory model of the server's sync rules, for tests that need thousands of exchanges.
 * e2e/syncModel.spec.ts compares its write rules with the real server's.
 */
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

  /** A deleted plot or contractor stays while another row references it. */
  purgeDeletedRecords() {
    const { rows } = this.state;
    // Referencing rows go first; the second pass over plots is for those with purged quarters.
    for (const kind of ['entries', 'purchases', 'products', 'contractors', 'plots', 'plots']) {
      const requiredKeys = new Set([...rows.values()].flatMap(getRequiredKeys));
      for (const [key, row] of rows) {
        if (row.kind !== kind || !row.record.deletedAt || requiredKeys.has(key)) continue;
        if (kind === 'entries') this.state.history.push(row.record);
        rows.delete(key);
        this.state.purgedStamp = Math.max(this.state.purgedStamp, row.stamp);
      }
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
    const stored = this.findRecord(key);
    const isNewEntry =
      kind === 'entries' && !stored && !this.history.some(({ id }) => id === record.id);
    const code = this.validateRecord(synced) ?? this.validateReferences(synced);
    if (code) return { refusal: { code, isPaymentRequired: false } };
    if (isNewEntry && this.status !== 'active' && this.entriesUsed >= 3) {
      return { refusal: { code: 'trial_limit_reached', isPaymentRequired: true } };
    }

    const { winner, loser } = this.resolveConflict(stored, record);
    // A losing or repeated PUT also moves the row into the next pull.
    this.writeRow(key, kind, winner);
    if (kind === 'entries' && loser) this.state.history.push(loser);
    if (isNewEntry) this.state.entriesUsed += 1;
    if (kind === 'plots' && winner.deletedAt) this.applyPlotDeletion(winner);
    if (!winner.deletedAt) this.restoreDeletedPlots(winner.plotIds ?? [winner.parentId]);
    return copyAsJson({ winner: { kind, record: this.findRecord(key) } });
  }

  private resolveConflict(stored, incoming) {
    const isInFuture = Date.parse(incoming.updatedAt) > this.time + MAX_CLOCK_SKEW_MS;
    const clamped = { ...incoming, updatedAt: getUpdateTime(this.time, stored) };
    if (!stored) return { winner: isInFuture ? clamped : incoming };
    if (hasEqualContent(stored, incoming)) {
      return { winner: incoming.updatedAt > stored.updatedAt && !isInFuture ? incoming : stored };
    }
    if (isInFuture) return { winner: clamped, loser: stored };
    if (incoming.updatedAt < stored.updatedAt) return { winner: stored, loser: incoming };
    const updatedAt = getUpdateTime(Date.parse(incoming.updatedAt), stored);
    return { winner: { ...incoming, updatedAt }, loser: stored };
  }

  private validateReferences(synced) {
    const isMissing = getRequiredKeys(synced).some((key) => !this.state.rows.has(key));
    return isMissing ? 'unknown_reference' : null;
  }

  private applyPlotDeletion({ id, deletedAt }) {
    const quarters = this.listRecords('plots').filter(({ parentId }) => parentId === id);
    const plotIds = [id, ...quarters.map((quarter) => quarter.id)];
    const hasEntries = this.listRecords('entries').some((entry) =>
      entry.plotIds.some((plotId) => plotIds.includes(plotId)),
    );
    if (hasEntries) this.restoreDeletedPlots([id]);
    else quarters.forEach((quarter) => this.changePlot(quarter, { deletedAt }));
  }

  private restoreDeletedPlots(plotIds) {
    for (const id of plotIds) {
      const plot = this.findRecord(`plots/${id}`);
      if (!plot?.deletedAt) continue;
      this.changePlot(plot, { deletedAt: null, archived: true });
      this.restoreDeletedPlots([plot.parentId]);
    }
  }

  private changePlot(plot, changes) {
    const updatedAt = getUpdateTime(this.time, plot);
    this.writeRow(`plots/${plot.id}`, 'plots', { ...plot, ...changes, updatedAt });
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

/** A product reference may be a register id, so the server cannot require it. */
function getRequiredKeys(synced) {
  return getReferencedKeys(synced).filter((key) => !key.startsWith('products/'));
}

/** Returns `time` as a timestamp, moved forward if needed to be later than `stored`. */
function getUpdateTime(time, stored) {
  return new Date(Math.max(time, stored ? Date.parse(stored.updatedAt) + 1 : 0)).toISOString();
}

function hasEqualContent(left, right) {
  const times = { createdAt: null, updatedAt: null };
  return JSON.stringify({ ...left, ...times }) === JSON.stringify({ ...right, ...times });
}
