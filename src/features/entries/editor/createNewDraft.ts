import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { MAX_DAY, MIN_DAY } from '@/src/components/form/dateTimeInputProps';
import type { Day, WallClock } from '@/src/core/dates';
import { createId } from '@/src/core/ids';
import type { Draft, Entry, EntryType, ProductLine } from '@/src/domain/records';
import {
  createBlankDraft,
  createBlankTreatment,
  duplicateAsPlanned,
  ENTRY_TYPES,
  repeatEntry,
} from '@/src/domain/treatments/drafts';
import { findLineProduct } from '@/src/domain/treatments/lineProducts';
import {
  findLastProductUse,
  findLastSpray,
  listRecentEntries,
} from '@/src/domain/treatments/rememberedValues';
import type { CurrentRecords } from '@/src/domain/treatments/snapshots';

import { parseTreatmentPrefill } from './treatmentPrefill';

export type NewEntryParams = {
  type?: string;
  day?: string;
  plotId?: string;
  repeatId?: string;
  duplicateId?: string;
  prefill?: string;
};

interface DraftContext extends CurrentRecords {
  entries: readonly Entry[];
  /** The entry that `repeatId` or `duplicateId` names. */
  source: Entry | undefined;
  now: WallClock;
  reminderLeadMin: number;
}

const DAY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function parseDay(text = ''): Day | null {
  return DAY_PATTERN.test(text) && isValid(parseISO(text)) && text >= MIN_DAY && text <= MAX_DAY
    ? text
    : null;
}

function parseEntryType(text: string | undefined): EntryType {
  return ENTRY_TYPES.find((type) => type === text) ?? 'treatment';
}

/** Adds the last spray's water rate, sprayer and contractor, and whatever the calculator passed. */
function prefillTreatment(
  draft: Draft<Entry>,
  parameter: string | undefined,
  context: DraftContext,
): Draft<Entry> {
  const recentEntries = listRecentEntries(context.entries, context.now.day);
  const lastSpray = findLastSpray(recentEntries);
  const prefill = parseTreatmentPrefill(parameter);
  const plotIds = prefill?.plotIds ?? draft.plotIds;
  const crops = context.plots.filter(({ id }) => plotIds.includes(id)).map(({ crop }) => crop);
  const productLines = (prefill?.productLines ?? []).map((line): ProductLine => {
    const product = findLineProduct(context.products, line);
    const reason = product && findLastProductUse(recentEntries, product, crops)?.line.reason;
    return {
      ...line,
      id: createId(),
      permitNo: product?.permitNo ?? null,
      phiDays: null,
      reason: reason ?? null,
    };
  });
  const isFertilising =
    productLines.length > 0 &&
    productLines.every((line) => findLineProduct(context.products, line)?.kind === 'fertiliser');
  return {
    ...draft,
    plotIds,
    contractorId: lastSpray?.contractorId ?? null,
    treatment: {
      ...createBlankTreatment(),
      kind: isFertilising ? 'fertilising' : 'protection',
      waterLHa: (prefill ?? lastSpray?.treatment)?.waterLHa ?? null,
      sprayer: lastSpray?.treatment?.sprayer ?? null,
      productLines,
    },
  };
}

function selectDraft(params: NewEntryParams, context: DraftContext): Draft<Entry> {
  const { source, now, reminderLeadMin } = context;
  if (source && params.duplicateId) return duplicateAsPlanned(source, now);
  const blankDraft = createBlankDraft(
    parseEntryType(params.type),
    parseDay(params.day) ?? now.day,
    now,
    reminderLeadMin,
  );
  const draft = source ? repeatEntry(source, blankDraft) : blankDraft;
  const plotDraft = params.plotId ? { ...draft, plotIds: [params.plotId] } : draft;
  return !source && draft.type === 'treatment'
    ? prefillTreatment(plotDraft, params.prefill, context)
    : plotDraft;
}

/** Ignores malformed route parameters, archived or deleted plots, and a deleted contractor. */
export function createNewDraft(params: NewEntryParams, context: DraftContext): Draft<Entry> {
  const draft = selectDraft(params, context);
  return {
    ...draft,
    plotIds: draft.plotIds.filter((plotId) =>
      context.plots.some(({ id, archived }) => id === plotId && !archived),
    ),
    contractorId: context.contractors.find(({ id }) => id === draft.contractorId)?.id ?? null,
  };
}
