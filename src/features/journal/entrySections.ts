import { addDays, type Day } from '@/src/core/dates';
import { getEntriesInRange, getEntryDay } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';

/** Up to this many future entries leave today on the first screen. */
const MAX_UNCOLLAPSED_COUNT = 3;
/** The nearest future entries, which stay visible in a collapsed list. */
const NEAREST_ENTRY_COUNT = 2;

/** Counts the leading entries that a collapsed list hides. `entries` is newest first. */
export function countLaterEntries(entries: readonly Entry[], today: Day): number {
  const futureCount = getEntriesInRange(entries, addDays(today, 1), null).length;
  return futureCount > MAX_UNCOLLAPSED_COUNT ? futureCount - NEAREST_ENTRY_COUNT : 0;
}

/** Keeps the order of `entries`. */
export function groupEntriesByDay(entries: readonly Entry[]): { day: Day; rows: Entry[] }[] {
  const groups: { day: Day; rows: Entry[] }[] = [];
  for (const entry of entries) {
    const day = getEntryDay(entry);
    const lastGroup = groups.at(-1);
    if (lastGroup?.day === day) lastGroup.rows.push(entry);
    else groups.push({ day, rows: [entry] });
  }
  return groups;
}
