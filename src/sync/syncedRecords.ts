import type { Draft, Profile, RecordKind, RecordsByKind } from '@/src/domain/records';

export interface SyncedRecordsByKind extends RecordsByKind {
  profile: Profile;
}

export type SyncedKind = keyof SyncedRecordsByKind;

/** A record with its kind, as a discriminated union. */
export type SyncedRecord<Kind extends SyncedKind = SyncedKind> = {
  [K in Kind]: { kind: K; record: SyncedRecordsByKind[K] };
}[Kind];

/** A save. The engine sets the timestamps; any `deletedAt` marks the record as deleted. */
export type RecordChange<Kind extends SyncedKind = SyncedKind> = {
  [K in Kind]: { kind: K; draft: Draft<SyncedRecordsByKind[K]> & { deletedAt?: string | null } };
}[Kind];

export const RECORD_KINDS: readonly RecordKind[] = [
  'entries',
  'plots',
  'products',
  'purchases',
  'contractors',
];

/** An account has one profile, whichever device generated its id. */
export const PROFILE_KEY = 'profile';

export function buildRecordKey(kind: SyncedKind, id: string): string {
  return kind === 'profile' ? PROFILE_KEY : `${kind}/${id}`;
}

export function getRecordKey({ kind, record }: SyncedRecord): string {
  return buildRecordKey(kind, record.id);
}

export function isDeleted(synced: SyncedRecord): boolean {
  return synced.kind !== 'profile' && Boolean(synced.record.deletedAt);
}

export function isSameVersion(left: SyncedRecord, right: SyncedRecord): boolean {
  return (
    left.record.updatedAt === right.record.updatedAt &&
    JSON.stringify(left.record) === JSON.stringify(right.record)
  );
}

/** Returns the keys of the records that the server must have before it accepts `synced`. */
export function getReferencedKeys(synced: SyncedRecord): string[] {
  const buildKeys = (kind: RecordKind, ids: (string | null | undefined)[]): string[] =>
    ids.flatMap((id) => (id ? [buildRecordKey(kind, id)] : []));

  switch (synced.kind) {
    case 'plots':
      return buildKeys('plots', [synced.record.parentId]);
    case 'purchases':
      return buildKeys('products', [synced.record.productRef]);
    case 'entries': {
      const { plotIds, contractorId, treatment } = synced.record;
      return [
        ...buildKeys('plots', plotIds),
        ...buildKeys('plots', treatment?.treatedPlots.map((plot) => plot.plotId) ?? []),
        ...buildKeys('products', treatment?.productLines.map((line) => line.productRef) ?? []),
        ...buildKeys('contractors', [contractorId]),
      ];
    }
    default:
      return [];
  }
}
