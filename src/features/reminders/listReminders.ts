import { addDays, getWallClock, type Day } from '@/src/core/dates';
import { getFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { getEntriesInRange, getEntryWallClock } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import { describeEntry, type DescriptionContext } from '@/src/features/entries/describeEntry';
import type { ScheduledReminder } from '@/src/services/device/Reminders';

type EntryWithReminder = Entry & { reminderAt: string };

/** Starts a day early: an entry's day is in its own time zone, not the device's. */
export function listEntriesWithReminder(
  entries: readonly Entry[],
  today: Day,
): EntryWithReminder[] {
  return getEntriesInRange(entries, addDays(today, -1), null).filter(
    (entry): entry is EntryWithReminder => entry.status === 'planned' && Boolean(entry.reminderAt),
  );
}

/** The text names the entry's day as seen from the day on which the reminder is delivered. */
export function buildReminder(
  entry: EntryWithReminder,
  context: DescriptionContext,
): ScheduledReminder {
  const { day, time } = getEntryWallClock(entry);
  const deliveryDay = getWallClock(entry.reminderAt, entry.utcOffsetMinutes).day;
  const { formatRelativeDay, formatDay } = getFormatter(context.language);
  const dayText = formatRelativeDay(day, deliveryDay) ?? formatDay(day, 'dayMonth');
  const { title, subtitle } = describeEntry(entry, context);
  return {
    entryId: entry.id,
    at: new Date(entry.reminderAt),
    title,
    body: joinDetails([`${dayText}, ${time}`, subtitle]),
  };
}
