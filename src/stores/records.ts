import { create } from 'zustand';

import { createId } from '@/src/core/ids';
import type {
  Contractor,
  Draft,
  Entitlement,
  Entry,
  MyProduct,
  Plot,
  Profile,
  Purchase,
  RecordKind,
  RecordsByKind,
} from '@/src/domain/records';
import type { AccountCache } from '@/src/sync/accountCache';
import { EMPTY_SNAPSHOT, type RecordsSnapshot } from '@/src/sync/LocalReplica';
import type { RecordChange } from '@/src/sync/syncedRecords';

import { findAccountSync, getAccountSync } from './activeAccount';

const DEFAULT_PROFILE = {
  userType: 'hobby',
  farmName: null,
  areaUnit: 'ha',
  reminderLeadMin: 60,
} as const;

/** The signed-in account's records. Only the session store writes to it. */
export const useRecordsStore = create<RecordsSnapshot>(() => EMPTY_SNAPSHOT);

/** Newest first, by `compareEntries`. */
export function useEntries(): readonly Entry[] {
  return useRecordsStore((state) => state.entries);
}

/** False for a moment after a start, while the older entries and the purchases load. */
export function useAreEntriesLoaded(): boolean {
  return useRecordsStore((state) => state.areEntriesLoaded);
}

export function usePlots(): readonly Plot[] {
  return useRecordsStore((state) => state.plots);
}

export function useMyProducts(): readonly MyProduct[] {
  return useRecordsStore((state) => state.products);
}

export function useContractors(): readonly Contractor[] {
  return useRecordsStore((state) => state.contractors);
}

export function usePurchases(): readonly Purchase[] {
  return useRecordsStore((state) => state.purchases);
}

/** Null until onboarding has saved it. */
export function useProfile(): Profile | null {
  return useRecordsStore((state) => state.profile);
}

export function useEntitlement(): Entitlement {
  return useRecordsStore((state) => state.entitlement);
}

/** Returns undefined for a missing or deleted record. */
export function findRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordsByKind[Kind] | undefined {
  return id ? (findAccountSync()?.replica.view.get(kind, id) as RecordsByKind[Kind]) : undefined;
}

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | null | undefined,
): RecordsByKind[Kind] | undefined {
  return useRecordsStore(() => findRecord(kind, id));
}

export function getRecords(): RecordsSnapshot {
  return useRecordsStore.getState();
}

export function subscribeToRecords(
  listener: (records: RecordsSnapshot, previousRecords: RecordsSnapshot) => void,
): () => void {
  return useRecordsStore.subscribe(listener);
}

/** Resolves once the changes are stored. Rejects with `TrialLimitError` or `StorageError`. */
export async function saveRecords(changes: readonly RecordChange[]): Promise<void> {
  const accountSync = getAccountSync();
  await accountSync.replica.save(changes);
  accountSync.requestSync();
}

export function saveRecord<Kind extends RecordKind>(
  kind: Kind,
  draft: Draft<RecordsByKind[Kind]>,
): Promise<void> {
  const change: { kind: RecordKind; draft: unknown } = { kind, draft };
  return saveRecords([change as RecordChange]);
}

export async function deleteRecord(kind: RecordKind, id: string): Promise<void> {
  const record = findRecord(kind, id);
  if (!record) return;
  const draft = { ...record, deletedAt: new Date().toISOString() };
  await saveRecords([{ kind, draft } as RecordChange]);
}

export function saveProfile(changes: Partial<Draft<Profile>>): Promise<void> {
  const current = getRecords().profile ?? { id: createId(), ...DEFAULT_PROFILE };
  return saveRecords([{ kind: 'profile', draft: { ...current, ...changes } }]);
}

/** Stores an entitlement that the server returned, and sends the entries that waited for it. */
export async function setEntitlement(entitlement: Entitlement): Promise<void> {
  const accountSync = getAccountSync();
  await accountSync.replica.updateConfirmed({ checkpoint: { entitlement } });
  accountSync.requestSync();
}

/** Resolves when a sync cycle has ended, whether or not it succeeded. */
export async function syncNow(): Promise<void> {
  await findAccountSync()?.syncNow();
}

export function getAccountCache(): AccountCache {
  return getAccountSync().cache;
}
