import type { Checkpoint } from './ConfirmedStore';
import type { LocalReplica } from './LocalReplica';
import { LOST_VERSION_SEQUENCE, type OutboxItem, type QueuedVersion } from './Outbox';
import {
  getRecordKey,
  getReferencedKeys,
  isDeleted,
  isSameVersion,
  type SyncedRecord,
} from './syncedRecords';
import type { PushResult, Refusal, SyncTransport } from './transport';

/** Bounds `unverifiedKeys`, which is rewritten after every request. */
export const PUSH_BATCH_SIZE = 200;

export interface PushOptions {
  transport: SyncTransport;
  /** Called with the server's version when it is newer than the last one saved on this device. */
  onConflictLost: (winner: SyncedRecord) => void;
}

/** Versions saved while `version` was in flight stay queued. */
function removeVersion(item: OutboxItem, version: QueuedVersion): OutboxItem | null {
  const versions = item.versions.filter((queued) => !isSameVersion(queued, version));
  return versions.length > 0 ? { ...item, versions } : null;
}

function applyRefusal(item: OutboxItem, version: QueuedVersion, refusal: Refusal): OutboxItem {
  // An invalid version that a later save has corrected must not hold the correction back.
  const corrected = refusal.isPaymentRequired ? null : removeVersion(item, version);
  return corrected ?? { ...item, refusal };
}

function isConflictLost(version: QueuedVersion, winner: SyncedRecord): boolean {
  // The server adds one millisecond to a version that wins a tie.
  const lagMs = Date.parse(winner.record.updatedAt) - Date.parse(version.record.updatedAt);
  return lagMs > 1 && version.sequence !== LOST_VERSION_SEQUENCE;
}

async function confirmVersion(
  replica: LocalReplica,
  version: QueuedVersion,
  winner: SyncedRecord,
): Promise<void> {
  const key = getRecordKey(version);
  const { entitlement, unverifiedKeys } = replica.confirmed.checkpoint;
  const checkpoint: Partial<Checkpoint> = {
    unverifiedKeys: [...new Set([...unverifiedKeys, key])],
  };
  // The outbox stops counting a new entry here, before a pull brings the server's count.
  if (entitlement && version.kind === 'entries' && replica.snapshot.unsentByKey.get(key)?.isNew) {
    checkpoint.entitlement = { ...entitlement, entriesUsed: entitlement.entriesUsed + 1 };
  }

  // A crash between the two writes repeats the PUT, which is idempotent.
  await replica.applyAndPublish(async () => {
    await replica.confirmed.update({ records: [winner], checkpoint });
    await replica.outbox.editItem(key, (item) => removeVersion(item, version));
  });
}

/**
 * Sends a batch of queued versions in the order of their saves, each after its references.
 * Returns the number of requests. Rejects at the first failure that is worth retrying.
 */
export async function pushOutbox(
  replica: LocalReplica,
  { transport, onConflictLost }: PushOptions,
): Promise<number> {
  const { outbox, confirmed } = replica;
  let requestCount = 0;

  function isMissingOnServer(key: string): boolean {
    const oldest = outbox.items.get(key)?.versions[0];
    if (!oldest) return false;
    return !confirmed.get(key) || oldest.sequence === LOST_VERSION_SEQUENCE;
  }

  /** Sends `synced`. When the server has purged a deleted record that it needs, sends that first. */
  async function pushWithReferences(synced: SyncedRecord): Promise<PushResult> {
    const result = await transport.pushRecord(synced);
    if ('winner' in result || result.refusal.code !== 'unknown_reference') return result;
    for (const key of new Set(getReferencedKeys(synced))) {
      const referenced = confirmed.get(key);
      if (referenced && isDeleted(referenced)) await pushWithReferences(referenced);
    }
    return transport.pushRecord(synced);
  }

  /** Returns false when the record is refused, gone, or waits for a refused reference. */
  async function pushOldestVersion(key: string, dependentKeys: string[]): Promise<boolean> {
    const item = outbox.items.get(key);
    const version = item?.versions[0];
    if (!version || item.refusal) return false;

    const path = [...dependentKeys, key];
    for (const referencedKey of getReferencedKeys(version)) {
      if (path.includes(referencedKey)) continue;
      while (isMissingOnServer(referencedKey)) {
        if (!(await pushOldestVersion(referencedKey, path))) return false;
      }
    }

    const result = await pushWithReferences(version);
    requestCount += 1;
    if ('winner' in result) {
      await confirmVersion(replica, version, result.winner);
      if (!outbox.items.has(key) && isConflictLost(version, result.winner))
        onConflictLost(result.winner);
    } else {
      await replica.applyAndPublish(() =>
        outbox.editItem(key, (current) => applyRefusal(current, version, result.refusal)),
      );
    }
    return true;
  }

  const versions = [...outbox.items.values()]
    .flatMap((item) => item.versions)
    .sort((left, right) => left.sequence - right.sequence);
  for (const version of versions) {
    if (requestCount >= PUSH_BATCH_SIZE) break;
    await pushOldestVersion(getRecordKey(version), []);
  }
  return requestCount;
}
