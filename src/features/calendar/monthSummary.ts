import type { Day } from '@/src/core/dates';
import { getEntriesInRange, getEntryDay } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';

/** A year and a month: "2027-05". */
export type Month = string;

export interface DaySummary {
  doneCount: number;
  plannedCount: number;
}

export type DotKind = 'done' | 'planned';

const MAX_DOT_COUNT = 3;

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Counts the done and planned entries of each day. Cancelled entries are not counted. */
export function summarizeMonth(entries: readonly Entry[], month: Month): Map<Day, DaySummary> {
  const summaries = new Map<Day, DaySummary>();
  // Days compare as strings, so day 31 bounds a month of any length.
  for (const entry of getEntriesInRange(entries, `${month}-01`, `${month}-31`)) {
    if (entry.status === 'cancelled') continue;
    const day = getEntryDay(entry);
    const summary = summaries.get(day) ?? { doneCount: 0, plannedCount: 0 };
    summary[entry.status === 'done' ? 'doneCount' : 'plannedCount'] += 1;
    summaries.set(day, summary);
  }
  return summaries;
}

/** Returns at most `MAX_DOT_COUNT` dots, with at least one of each kind that the day has. */
export function listDayDots({ doneCount, plannedCount }: DaySummary): DotKind[] {
  const doneDotCount = Math.min(doneCount, MAX_DOT_COUNT - Math.min(plannedCount, 1));
  const plannedDotCount = Math.min(plannedCount, MAX_DOT_COUNT - doneDotCount);
  return [
    ...Array<DotKind>(doneDotCount).fill('done'),
    ...Array<DotKind>(plannedDotCount).fill('planned'),
  ];
}
