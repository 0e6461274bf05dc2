import { getWallClock, type Day, type Time, type WallClock } from '@/src/core/dates';

import type { Entry } from './records';

type DatedEntry = Pick<Entry, 'date' | 'utcOffsetMinutes'>;

// Records are immutable, so sorting and range searches parse each entry's date once.
const wallClocks = new WeakMap<DatedEntry, WallClock>();

/** Returns the date and time at which the entry was made, whatever the device's time zone. */
export function getEntryWallClock(entry: DatedEntry): WallClock {
  let wallClock = wallClocks.get(entry);
  if (!wallClock) {
    wallClock = getWallClock(entry.date, entry.utcOffsetMinutes);
    wallClocks.set(entry, wallClock);
  }
  return wallClock;
}

export function getEntryDay(entry: DatedEntry): Day {
  return getEntryWallClock(entry).day;
}

export function getEntryTime(entry: DatedEntry): Time {
  return getEntryWallClock(entry).time;
}

function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? -1 : 1;
}

/** Orders entries newest first by wall clock, then by creation time and id. */
export function compareEntries(first: Entry, second: Entry): number {
  const firstClock = getEntryWallClock(first);
  const secondClock = getEntryWallClock(second);
  return (
    compareDescending(firstClock.day, secondClock.day) ||
    compareDescending(firstClock.time, secondClock.time) ||
    compareDescending(first.createdAt, second.createdAt) ||
    compareDescending(first.id, second.id)
  );
}

/** Binary search: the first index at which `predicate` is true, given that it then stays true. */
export function findPartitionIndex<T>(
  items: readonly T[],
  predicate: (item: T) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(items[middleIndex] as T)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/**
 * Returns the entries from `fromDay` to `toDay`, both included; null leaves that end open.
 * `entries` must be sorted by `compareEntries`.
 */
export function getEntriesInRange(
  entries: readonly Entry[],
  fromDay: Day | null,
  toDay: Day | null,
): Entry[] {
  const startIndex = toDay
    ? findPartitionIndex(entries, (entry) => getEntryDay(entry) <= toDay)
    : 0;
  const endIndex = fromDay
    ? findPartitionIndex(entries, (entry) => getEntryDay(entry) < fromDay)
    : entries.length;
  return entries.slice(startIndex, endIndex);
}

export function getEntriesInYear(entries: readonly Entry[], year: number): Entry[] {
  return getEntriesInRange(entries, `${year}-01-01`, `${year}-12-31`);
}
