/** The form values that every entry type shares, and their mapping to and from an entry. */
import * as v from 'valibot';

import { toEntryDate, type Day, type Time, type WallClock } from '@/src/core/dates';
import { i18n } from '@/src/core/i18n/i18n';
import { createOptionalTextSchema, MAX_NOTES_LENGTH } from '@/src/core/validation';
import { getEntryWallClock } from '@/src/domain/entries';
import type { Draft, Entry, EntryStatus } from '@/src/domain/records';
import { getDefaultReminderAt, moveReminder } from '@/src/domain/reminders';

import { MAX_PLOT_COUNT } from './limits';

export interface EntryValues {
  status: EntryStatus;
  day: Day;
  time: Time;
  reminderAt: string | null;
  plotIds: string[];
  contractorId: string | null;
  notes: string;
}

const plotIdsSchema = v.pipe(
  v.array(v.string()),
  v.maxLength(MAX_PLOT_COUNT, () =>
    i18n.t('entries.validation.tooManyItems', { limit: MAX_PLOT_COUNT }),
  ),
);

export const requiredPlotIdsSchema = v.pipe(
  plotIdsSchema,
  v.nonEmpty(() => i18n.t('entries.validation.plotsRequired')),
);

export const entrySchema = v.object({
  status: v.picklist(['planned', 'done', 'cancelled']),
  day: v.string(),
  time: v.string(),
  reminderAt: v.nullable(v.string()),
  plotIds: plotIdsSchema,
  contractorId: v.nullable(v.string()),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
});

export type EntryOutput = v.InferOutput<typeof entrySchema>;

export function getEntryValues(draft: Draft<Entry>): EntryValues {
  const { status, reminderAt = null, plotIds, contractorId = null, notes } = draft;
  return {
    status,
    ...getEntryWallClock(draft),
    reminderAt,
    plotIds,
    contractorId,
    notes: notes ?? '',
  };
}

/** An unchanged wall clock keeps the draft's instant and offset, whatever the device's time zone. */
export function resolveEntryDate(
  draft: Draft<Entry>,
  { day, time }: WallClock,
): Pick<Entry, 'date' | 'utcOffsetMinutes'> {
  const draftClock = getEntryWallClock(draft);
  if (draftClock.day !== day || draftClock.time !== time) return toEntryDate({ day, time });
  return { date: draft.date, utcOffsetMinutes: draft.utcOffsetMinutes };
}

export function applyEntryValues(draft: Draft<Entry>, output: EntryOutput): Draft<Entry> {
  const { status, reminderAt, plotIds, contractorId, notes } = output;
  return {
    ...draft,
    ...resolveEntryDate(draft, output),
    status,
    reminderAt,
    plotIds,
    contractorId,
    notes,
  };
}

/** A plan starts with a reminder; any other status has none. */
export function getStatusChanges(
  draft: Draft<Entry>,
  wallClock: WallClock,
  status: EntryStatus,
  reminderLeadMin: number,
): Pick<EntryValues, 'status' | 'reminderAt'> {
  const { date } = resolveEntryDate(draft, wallClock);
  return {
    status,
    reminderAt: status === 'planned' ? getDefaultReminderAt(date, reminderLeadMin) : null,
  };
}

/** The reminder moves with the entry. */
export function getWallClockChanges(
  draft: Draft<Entry>,
  values: EntryValues,
  wallClock: WallClock,
): Pick<EntryValues, 'day' | 'time' | 'reminderAt'> {
  const oldInstant = resolveEntryDate(draft, values).date;
  const newInstant = resolveEntryDate(draft, wallClock).date;
  return { ...wallClock, reminderAt: moveReminder(values.reminderAt, oldInstant, newInstant) };
}
