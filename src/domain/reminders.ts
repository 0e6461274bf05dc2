import { MINUTE_MS } from '@/src/core/dates';

import type { Entry } from './records';

/** Subtracts elapsed time, so the lead is the same on a night when the clocks change. */
export function getDefaultReminderAt(entryInstant: string, leadMinutes: number): string {
  return new Date(Date.parse(entryInstant) - leadMinutes * MINUTE_MS).toISOString();
}

export function getLeadMinutes(entryInstant: string, reminderAt: string): number {
  return Math.round((Date.parse(entryInstant) - Date.parse(reminderAt)) / MINUTE_MS);
}

/** Returns the reminder for an entry that moved to `newInstant`, with its lead unchanged. */
export function moveReminder(
  reminderAt: string | null,
  oldInstant: string,
  newInstant: string,
): string | null {
  return reminderAt && getDefaultReminderAt(newInstant, getLeadMinutes(oldInstant, reminderAt));
}

/**
 * Returns updated copies of the future planned entries whose reminder has `oldLeadMinutes`. A
 * reminder with another lead stays, as does one that the new lead would move into the past.
 */
export function applyLeadChange(
  entries: readonly Entry[],
  oldLeadMinutes: number,
  newLeadMinutes: number,
  now: Date,
): Entry[] {
  return entries
    .filter(
      ({ status, date, reminderAt }) =>
        status === 'planned' && reminderAt && getLeadMinutes(date, reminderAt) === oldLeadMinutes,
    )
    .map((entry) => ({ ...entry, reminderAt: getDefaultReminderAt(entry.date, newLeadMinutes) }))
    .filter(({ reminderAt }) => Date.parse(reminderAt) > now.getTime());
}
