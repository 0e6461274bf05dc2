import { create } from 'zustand';

import type { AccountSyncStatus } from '@/src/sync/AccountSync';
import { buildRecordKey, RECORD_KINDS } from '@/src/sync/syncedRecords';

import { getAccountSync } from './activeAccount';
import { useRecordsStore } from './records';

export type SyncStatus = AccountSyncStatus & { isOnline: boolean };

export const IDLE_SYNC_STATUS: AccountSyncStatus = {
  isSyncing: false,
  lastError: null,
  pullProgress: null,
  conflictWinner: null,
};

export const useSyncStatus = create<SyncStatus>(() => ({ ...IDLE_SYNC_STATUS, isOnline: true }));

export function useIsOnline(): boolean {
  return useSyncStatus((state) => state.isOnline);
}

/** False while records are still being read from storage or downloaded from the server. */
export function useAreRecordsComplete(): boolean {
  return useRecordsStore((state) => state.areEntriesLoaded && !state.isPartial);
}

/** Counts the records that wait to be sent and those that the server refused. */
export function useUnsentCount(): number {
  return useRecordsStore((state) => state.unsentByKey.size);
}

export function useIsUnsent(id: string): boolean {
  return useRecordsStore((state) =>
    RECORD_KINDS.some((kind) => state.unsentByKey.has(buildRecordKey(kind, id))),
  );
}

/** Queues a refused record again, and resolves when the attempt to send it has ended. */
export async function retryUnsentRecord(key: string): Promise<void> {
  const accountSync = getAccountSync();
  await accountSync.replica.retry(key);
  await accountSync.syncNow();
}

/** Drops a record's unsent changes. The server's version, if any, is shown again. */
export async function discardUnsentRecord(key: string): Promise<void> {
  const accountSync = getAccountSync();
  await accountSync.replica.discard(key);
  accountSync.requestSync();
}
