import { compareText } from '@/src/core/text';
import { compareEntries } from '@/src/domain/entries';
import type { RecordKind, RecordsByKind } from '@/src/domain/records';

import { updateSortedList } from './sortedList';
import {
  buildRecordKey,
  isDeleted,
  RECORD_KINDS,
  type SyncedRecordsByKind,
  type SyncedKind,
  type SyncedRecord,
} from './syncedRecords';

export type RecordLists = { [Kind in RecordKind]: readonly RecordsByKind[Kind][] };

export const EMPTY_LISTS: RecordLists = {
  entries: [],
  plots: [],
  products: [],
  purchases: [],
  contractors: [],
};

function compareCodeUnits(left: string, right: string): number {
  return left < right ? -1 : Number(left > right);
}

function compareByName(
  left: { id: string; name: string },
  right: { id: string; name: string },
): number {
  return compareText(left.name, right.name) || compareCodeUnits(left.id, right.id);
}

const COMPARATORS: {
  [Kind in RecordKind]: (left: RecordsByKind[Kind], right: RecordsByKind[Kind]) => number;
} = {
  entries: compareEntries,
  plots: compareByName,
  products: compareByName,
  contractors: compareByName,
  purchases: (left, right) =>
    compareCodeUnits(right.date, left.date) ||
    compareCodeUnits(right.createdAt, left.createdAt) ||
    compareCodeUnits(left.id, right.id),
};

/** The records that the user sees, sorted. A list's identity changes only with its records. */
export class RecordView {
  lists = EMPTY_LISTS;
  private readonly recordsByKey = new Map<string, SyncedRecord>();

  get<Kind extends SyncedKind>(kind: Kind, id: string): SyncedRecordsByKind[Kind] | undefined {
    return this.recordsByKey.get(buildRecordKey(kind, id))?.record as
      SyncedRecordsByKind[Kind] | undefined;
  }

  update(keys: Iterable<string>, getCurrent: (key: string) => SyncedRecord | undefined): void {
    const removed: SyncedRecord[] = [];
    const added: SyncedRecord[] = [];
    for (const key of keys) {
      const previous = this.recordsByKey.get(key);
      const current = getCurrent(key);
      if (previous?.record === current?.record) continue;
      if (previous) removed.push(previous);
      if (current && !isDeleted(current)) {
        added.push(current);
        this.recordsByKey.set(key, current);
      } else {
        this.recordsByKey.delete(key);
      }
    }
    for (const kind of RECORD_KINDS) {
      this.updateList(kind, removed, added);
    }
  }

  private updateList<Kind extends RecordKind>(
    kind: Kind,
    removed: SyncedRecord[],
    added: SyncedRecord[],
  ): void {
    const selectRecords = (candidates: SyncedRecord[]): RecordsByKind[Kind][] =>
      candidates
        .filter((synced) => synced.kind === kind)
        .map((synced) => synced.record as RecordsByKind[Kind]);
    const removedRecords = selectRecords(removed);
    const addedRecords = selectRecords(added);
    if (removedRecords.length + addedRecords.length === 0) return;
    this.lists = {
      ...this.lists,
      [kind]: updateSortedList(this.lists[kind], removedRecords, addedRecords, COMPARATORS[kind]),
    };
  }
}
