/** The Treatment editor's values as typed, and their schema. */
import * as v from 'valibot';

import { parseDecimalInput } from '@/src/core/decimal';
import type { Formatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import {
  createOptionalDecimalSchema,
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import { DOSE_UNITS } from '@/src/domain/doses';
import { convertFromHectares } from '@/src/domain/ground';
import type {
  AreaUnit,
  Draft,
  Entry,
  Plot,
  ProductLine,
  TreatmentDetail,
} from '@/src/domain/records';
import { findThreatById } from '@/src/domain/threats';
import { createBlankTreatment } from '@/src/domain/treatments/drafts';
import { mergeTreatedPlots } from '@/src/domain/treatments/snapshots';

import {
  entrySchema,
  getEntryValues,
  requiredPlotIdsSchema,
  type EntryValues,
} from '../editor/entryValues';
import { MAX_PRODUCT_LINE_COUNT, MAX_QUANTITY } from '../editor/limits';

export const TREATMENT_KINDS = ['protection', 'fertilising'] as const;
export const USE_TYPES = ['surface', 'closedSpace', 'seed'] as const;

/** `dose` holds the typed text. */
export type LineValues = Required<ProductLine>;

export interface TreatmentValues
  extends
    EntryValues,
    Required<
      Pick<TreatmentDetail, 'kind' | 'threatId' | 'useType' | 'bbchStage' | 'treatedQuantityUnit'>
    >,
    Required<Pick<Entry, 'tempSource'>> {
  /** Per plot id, in the profile's area unit. Blank or absent means the whole plot. */
  treatedAreas: Record<string, string>;
  productLines: LineValues[];
  /** The Polish name of `threatId`, or a free-text reason. */
  threatName: string | null;
  waterLHa: string;
  sprayer: string;
  temperature: string;
  wind: string;
  treatedQuantity: string;
}

const lineSchema = v.object({
  id: v.string(),
  productRef: v.string(),
  productName: v.string(),
  permitNo: v.nullable(v.string()),
  phiDays: v.nullable(v.number()),
  reason: v.nullable(v.string()),
  dose: createRequiredDecimalSchema({ max: MAX_QUANTITY }),
  doseUnit: v.picklist(DOSE_UNITS),
});

export const treatmentSchema = v.object({
  ...entrySchema.entries,
  plotIds: requiredPlotIdsSchema,
  treatedAreas: v.record(v.string(), createOptionalDecimalSchema({ max: MAX_QUANTITY })),
  productLines: v.pipe(
    v.array(lineSchema),
    v.nonEmpty(() => i18n.t('entries.validation.productsRequired')),
    v.maxLength(MAX_PRODUCT_LINE_COUNT, () =>
      i18n.t('entries.validation.tooManyItems', { limit: MAX_PRODUCT_LINE_COUNT }),
    ),
  ),
  kind: v.picklist(TREATMENT_KINDS),
  threatId: v.nullable(v.string()),
  threatName: v.nullable(v.string()),
  waterLHa: createOptionalDecimalSchema({ min: 0, max: MAX_QUANTITY }),
  sprayer: createOptionalTextSchema(MAX_TEXT_LENGTH),
  temperature: createOptionalDecimalSchema({ min: -60, max: 60 }),
  tempSource: v.nullable(v.picklist(['auto', 'manual'])),
  wind: createOptionalDecimalSchema({ min: 0, max: 100 }),
  useType: v.nullable(v.picklist(USE_TYPES)),
  bbchStage: v.nullable(v.string()),
  treatedQuantity: createOptionalDecimalSchema({ max: MAX_QUANTITY }),
  treatedQuantityUnit: v.nullable(v.picklist(['m2', 'm3', 'kg', 't'])),
});

export type TreatmentOutput = v.InferOutput<typeof treatmentSchema>;

/** Returns the wire form of typed text for live totals and checks; null unless it is above zero. */
export function parsePositiveInput(text: string): string | null {
  const value = parseDecimalInput(text);
  return value?.gt(0) ? value.toString() : null;
}

export function getTreatmentValues(
  draft: Draft<Entry>,
  plots: readonly Plot[],
  areaUnit: AreaUnit,
  { formatInput }: Formatter,
): TreatmentValues {
  const treatment = draft.treatment ?? createBlankTreatment();
  const {
    kind,
    threatId = null,
    useType = null,
    bbchStage = null,
    treatedQuantityUnit = null,
  } = treatment;
  const partlyTreatedPlots = mergeTreatedPlots(treatment.treatedPlots).filter(
    ({ plotId, areaHa }) =>
      draft.plotIds.includes(plotId) && plots.find(({ id }) => id === plotId)?.areaHa !== areaHa,
  );
  return {
    ...getEntryValues(draft),
    kind,
    threatId,
    useType,
    bbchStage,
    treatedQuantityUnit,
    treatedAreas: Object.fromEntries(
      partlyTreatedPlots.map(({ plotId, areaHa }) => [
        plotId,
        formatInput(convertFromHectares(areaHa, areaUnit)),
      ]),
    ),
    productLines: treatment.productLines.map((line) => ({
      permitNo: null,
      phiDays: null,
      reason: null,
      ...line,
      dose: formatInput(line.dose),
    })),
    threatName: findThreatById(threatId)?.name ?? null,
    waterLHa: formatInput(treatment.waterLHa),
    sprayer: treatment.sprayer ?? '',
    temperature: formatInput(draft.temperatureC),
    tempSource: draft.tempSource ?? null,
    wind: formatInput(treatment.windMs),
    treatedQuantity: formatInput(treatment.treatedQuantity),
  };
}
