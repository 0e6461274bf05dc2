import {
  getDeviceOffsetMinutes,
  getDeviceWallClock,
  getWallClock,
  MINUTE_MS,
  toDeviceDate,
  type WallClock,
} from '@/src/core/dates';

import type { Entry } from './records';

type DatedEntry = Pick<Entry, 'date' | 'utcOffsetMinutes'>;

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

function isInDeviceZone({ date, utcOffsetMinutes }: DatedEntry): boolean {
  return getDeviceOffsetMinutes(new Date(date)) === utcOffsetMinutes;
}

/**
 * Returns the reminder's time on the entry's clock. An entry stores only an offset, so a clock
 * change between the two is known only when the device is in the entry's time zone.
 */
export function getReminderWallClock(reminderAt: string, entry: DatedEntry): WallClock {
  return isInDeviceZone(entry)
    ? getDeviceWallClock(new Date(reminderAt))
    : getWallClock(reminderAt, entry.utcOffsetMinutes);
}

/** The inverse of `getReminderWallClock`. */
export function toReminderAt({ day, time }: WallClock, entry: DatedEntry): string {
  if (isInDeviceZone(entry)) return toDeviceDate(day, time).toISOString();
  return new Date(Date.parse(`${day}T${time}Z`) - entry.utcOffsetMinutes * MINUTE_MS).toISOString();
}
