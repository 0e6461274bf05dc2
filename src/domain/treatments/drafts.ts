/** The drafts that an editor starts from: a blank entry, a duplicate, or a repeat. */
import { addDays, toEntryDate, type Day, type WallClock } from '@/src/core/dates';
import { createId } from '@/src/core/ids';

import { getEntryTime } from '../entries';
import type { Draft, Entry, EntryType, TreatmentDetail } from '../records';
import { getDefaultReminderAt } from '../reminders';

export const ENTRY_TYPES = ['treatment', 'fieldwork', 'harvest', 'note'] as const;

const DEFAULT_TIME = '08:00';

/** An entry on a later day than `now` is a plan, with a reminder. */
export function createBlankDraft(
  type: EntryType,
  day: Day,
  now: WallClock,
  reminderLeadMin: number,
): Draft<Entry> {
  const isPlanned = day > now.day;
  const entryDate = toEntryDate({ day, time: day === now.day ? now.time : DEFAULT_TIME });
  return {
    id: createId(),
    type,
    status: isPlanned ? 'planned' : 'done',
    ...entryDate,
    reminderAt: isPlanned ? getDefaultReminderAt(entryDate.date, reminderLeadMin) : null,
    plotIds: [],
    contractorId: null,
    notes: null,
    temperatureC: null,
    tempSource: null,
    treatment: null,
    fieldWork: null,
    harvest: null,
  };
}

export function createBlankTreatment(): TreatmentDetail {
  return {
    kind: 'protection',
    useType: 'surface',
    waterLHa: null,
    threatId: null,
    sprayer: null,
    bbchStage: null,
    windMs: null,
    treatedQuantity: null,
    treatedQuantityUnit: null,
    contractorName: null,
    treatedPlots: [],
    productLines: [],
  };
}

/** Copies what was applied and where, and none of what was observed on that day. */
function copyWork(
  source: Entry,
): Pick<Entry, 'plotIds' | 'contractorId' | 'treatment' | 'fieldWork' | 'harvest'> {
  const { plotIds, contractorId, treatment, fieldWork, harvest } = source;
  return {
    plotIds,
    contractorId,
    fieldWork,
    harvest,
    treatment: treatment && {
      ...treatment,
      windMs: null,
      bbchStage: null,
      productLines: treatment.productLines.map((line) => ({ ...line, id: createId() })),
    },
  };
}

/** Returns a plan for the day after `now`, at the source's time, without a reminder. */
export function duplicateAsPlanned(source: Entry, now: WallClock): Draft<Entry> {
  return {
    ...createBlankDraft(source.type, now.day, now, 0),
    ...toEntryDate({ day: addDays(now.day, 1), time: getEntryTime(source) }),
    ...copyWork(source),
    status: 'planned',
    notes: source.notes,
  };
}

/** Puts the source's work into `blankDraft`, which keeps its id, date and status. */
export function repeatEntry(source: Entry, blankDraft: Draft<Entry>): Draft<Entry> {
  return { ...blankDraft, ...copyWork(source), type: source.type };
}
