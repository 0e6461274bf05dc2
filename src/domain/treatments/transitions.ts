/** The status changes of an entry of any type, and their effect on its reminder. */
import { toEntryDate, type WallClock } from '@/src/core/dates';

import type { Entry, EntryStatus } from '../records';
import { getDefaultReminderAt } from '../reminders';

const NEXT_STATUSES: Record<EntryStatus, readonly EntryStatus[]> = {
  planned: ['done', 'cancelled'],
  done: ['planned'],
  cancelled: [],
};

export function canChangeStatus(fromStatus: EntryStatus, toStatus: EntryStatus): boolean {
  return NEXT_STATUSES[fromStatus].includes(toStatus);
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
  const reminderAt = getDefaultReminderAt(entry.date, reminderLeadMin);
  return {
    ...changeStatus(entry, 'planned'),
    reminderAt: new Date(reminderAt) > now ? reminderAt : null,
  };
}
