import { useShallow } from 'zustand/react/shallow';

import type { Entry } from '@/src/domain/records';
import { buildRecordKey, type SyncedRecord } from '@/src/sync/syncedRecords';

import { findAccountSync } from './activeAccount';
import { useRecordsStore } from './records';

function selectEntries(candidates: (SyncedRecord | undefined)[]): Entry[] {
  return candidates.flatMap((synced) => (synced?.kind === 'entries' ? [synced.record] : []));
}

function listLocalVersions(entryId: string): Entry[] {
  const replica = findAccountSync()?.replica;
  if (!replica) return [];
  const key = buildRecordKey('entries', entryId);
  const queuedVersions = replica.outbox.items.get(key)?.versions ?? [];
  return selectEntries([replica.confirmed.get(key), ...queuedVersions]).reverse();
}

function listDeletedEntries(): Entry[] {
  const replica = findAccountSync()?.replica;
  if (!replica) return [];
  const keys = new Set([...replica.confirmed.listKeys(), ...replica.outbox.items.keys()]);
  return selectEntries([...keys].map((key) => replica.getCurrent(key)))
    .filter((entry) => entry.deletedAt)
    .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}

/** The versions that this device holds, the current one first. Empty for an unknown entry. */
export function useLocalEntryVersions(entryId: string): Entry[] {
  return useRecordsStore(useShallow(() => listLocalVersions(entryId)));
}

/** The most recently deleted first. It scans every record on each change. */
export function useDeletedEntries(): Entry[] {
  return useRecordsStore(useShallow(listDeletedEntries));
}
