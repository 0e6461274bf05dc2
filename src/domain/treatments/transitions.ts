/** The status changes of an entry of any type, and their effect on its reminder. */
import { MINUTE_MS, toEntryDate, type WallClock } from '@/src/core/dates';

import type { Entry, EntryStatus } from '../records';

const NEXT_STATUSES: Record<EntryStatus, readonly EntryStatus[]> = {
  planned: ['done', 'cancelled'],
  done: ['planned'],
  cancelled: [],
};

export function canChangeStatus(fromStatus: EntryStatus, toStatus: EntryStatus): boolean {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
}

export function calculateReminderAt(entryInstant: string, reminderLeadMin: number): string {
  return new Date(Date.parse(entryInstant) - reminderLeadMin * MINUTE_MS).toISOString();
}

function changeStatus(entry: Entry, status: EntryStatus): Entry {
  if (!canChangeStatus(entry.status, status)) {
    throw new Error(`Invalid status transition from "${entry.status}" to "${status}"`);
  }
  return { ...entry, status, reminderAt: null };
}

/** Without `doneAt` the entry keeps its planned date. */
export function markEntryDone(entry: Entry, doneAt?: WallClock): Entry {
  return { ...changeStatus(entry, 'done'), ...(doneAt && toEntryDate(doneAt)) };
}

export function cancelEntry(entry: Entry): Entry {
  return changeStatus(entry, 'cancelled');
}

/** The entry gets a reminder again if its reminder time is after `now`. */
export function returnEntryToPlanned(entry: Entry, reminderLeadMin: number, now: Date): Entry {
  const reminderAt = calculateReminderAt(entry.date, reminderLeadMin);
  return {
    ...changeStatus(entry, 'planned'),
    reminderAt: new Date(reminderAt) > now ? reminderAt : null,
  };
}
