import type { ConfirmedStore } from './ConfirmedStore';
import type { Outbox } from './Outbox';
import { getReferencedKeys, type SyncedRecord } from './syncedRecords';
import type { Refusal } from './transport';

export interface UnsentRecord {
  key: string;
  latest: SyncedRecord;
  /** The server has no version of the record, so discarding it removes it altogether. */
  isNew: boolean;
  refusal: Refusal | null;
  /** A refused record that the server must accept before this one can be sent. */
  blockedBy: SyncedRecord | null;
}

/** Describes the outbox for the UI, by record key. */
export function describeOutbox(
  outbox: Outbox,
  confirmed: ConfirmedStore,
): Map<string, UnsentRecord> {
  function findRefusedReference(key: string, visitedKeys: Set<string>): SyncedRecord | null {
    visitedKeys.add(key);
    for (const referencedKey of outbox.items.get(key)?.versions.flatMap(getReferencedKeys) ?? []) {
      const item = outbox.items.get(referencedKey);
      if (!item || confirmed.get(referencedKey) || visitedKeys.has(referencedKey)) continue;
      const refused = item.refusal
        ? outbox.getLatestVersion(referencedKey)
        : findRefusedReference(referencedKey, visitedKeys);
      if (refused) return refused;
    }
    return null;
  }

  const hasRefusal = [...outbox.items.values()].some((item) => item.refusal);
  const unsentByKey = new Map<string, UnsentRecord>();
  outbox.items.forEach(({ versions, isNew, refusal }, key) => {
    const latest = versions.at(-1);
    if (!latest) return;
    const blockedBy = hasRefusal && !refusal ? findRefusedReference(key, new Set()) : null;
    unsentByKey.set(key, { key, latest, isNew: isNew && !confirmed.get(key), refusal, blockedBy });
  });
  return unsentByKey;
}
