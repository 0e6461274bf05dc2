import type { Day } from '@/src/core/dates';
import { getEntryDay } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';

export type EntryListItem =
  | { kind: 'day'; key: string; day: Day }
  | { kind: 'entry'; key: string; entry: Entry; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Flattens the first `windowSize` sorted entries into day headings and rows. */
export function buildEntryListItems(
  entries: readonly Entry[],
  windowSize: number,
): EntryListItem[] {
  const visibleEntries = entries.slice(0, windowSize);
  const days = visibleEntries.map(getEntryDay);
  return visibleEntries.flatMap((entry, index): EntryListItem[] => {
    const day = getEntryDay(entry);
    const isFirstOfDay = days[index - 1] !== day;
    const isLastOfDay = days[index + 1] !== day;
    const row: EntryListItem = { kind: 'entry', key: entry.id, entry, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ kind: 'day', key: day, day }, row] : [row];
  });
}
