import * as v from 'valibot';

import { formatDecimalInput } from '@/src/core/decimal';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import { trimToNull } from '@/src/core/text';
import {
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  createRequiredTextSchema,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import { convertFromHectares, convertToHectares } from '@/src/domain/ground';
import { parseParcelIds } from '@/src/domain/plots';
import type { AreaUnit, Draft, Plot } from '@/src/domain/records';

export interface PlotFormValues {
  name: string;
  /** In the form's area unit. */
  area: string;
  crop: string;
  variety: string;
  notes: string;
  parcelIds: string;
  aidFieldLabel: string;
  eppoCode: string;
}

export type PlotDetails = Omit<Draft<Plot>, 'id' | 'parentId' | 'archived'>;

export interface PlotFormSource {
  /** The edited plot; absent for a new one. */
  plot?: Plot;
  parent?: Plot;
  areaUnit: AreaUnit;
  language: Language;
}

const MAX_NAME_LENGTH = 60;
const MAX_PARCEL_COUNT = 200;
const MAX_AREA_HA = 10_000;
/** Both keep six fraction digits of a hectare. */
const MAX_AREA_FRACTION_DIGITS: Record<AreaUnit, number> = { ha: 6, a: 4 };
const EPPO_CODE_PATTERN = /^([A-Z0-9]{5,6})?$/;

/** A new quarter starts with its parent's crop and statutory fields. */
export function getPlotFormValues({
  plot,
  parent,
  areaUnit,
  language,
}: PlotFormSource): PlotFormValues {
  const template = plot ?? parent;
  return {
    name: plot?.name ?? '',
    area: formatDecimalInput(plot && convertFromHectares(plot.areaHa, areaUnit), language),
    crop: template?.crop ?? '',
    variety: plot?.variety ?? '',
    notes: plot?.notes ?? '',
    parcelIds: template?.parcelIds.join('\n') ?? '',
    aidFieldLabel: template?.aidFieldLabel ?? '',
    eppoCode: template?.eppoCode ?? '',
  };
}

/** While the text equals `initialText`, outputs `storedValue` without validating or reparsing it. */
function keepStoredValue<Output>(
  initialText: string,
  storedValue: Output | undefined,
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output> {
  if (storedValue === undefined) return schema;
  const storedValueSchema = v.pipe(
    v.string(),
    v.transform((): Output => storedValue),
  );
  return v.lazy((text) => (text === initialText ? storedValueSchema : schema));
}

export function createPlotSchema(
  source: PlotFormSource,
): v.GenericSchema<PlotFormValues, PlotDetails> {
  const { plot, parent, areaUnit } = source;
  const template = plot ?? parent;
  const initialValues = getPlotFormValues(source);
  const areaSchema = v.pipe(
    createRequiredDecimalSchema({
      max: convertFromHectares(MAX_AREA_HA, areaUnit),
      maxFractionDigits: MAX_AREA_FRACTION_DIGITS[areaUnit],
    }),
    v.transform((area) => convertToHectares(area, areaUnit).toString()),
  );
  const parcelIdsSchema = v.pipe(
    v.string(),
    v.transform(parseParcelIds),
    v.check(
      (parcelIds) =>
        parcelIds.length <= MAX_PARCEL_COUNT &&
        parcelIds.every(({ length }) => length <= MAX_TEXT_LENGTH),
      () => i18n.t('plots.editor.parcelLimit', { limit: MAX_PARCEL_COUNT }),
    ),
  );
  const eppoCodeSchema = v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.regex(EPPO_CODE_PATTERN, () => i18n.t('plots.editor.eppoInvalid')),
    v.transform(trimToNull),
  );
  return v.pipe(
    v.object({
      name: createRequiredTextSchema(MAX_NAME_LENGTH),
      area: keepStoredValue(initialValues.area, plot?.areaHa, areaSchema),
      crop: v.pipe(
        v.string(),
        v.nonEmpty(() => i18n.t('plots.editor.cropRequired')),
      ),
      variety: createOptionalTextSchema(MAX_TEXT_LENGTH),
      notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
      parcelIds: keepStoredValue(initialValues.parcelIds, template?.parcelIds, parcelIdsSchema),
      aidFieldLabel: createOptionalTextSchema(MAX_TEXT_LENGTH),
      eppoCode: keepStoredValue(initialValues.eppoCode, template?.eppoCode, eppoCodeSchema),
    }),
    v.transform(({ area, ...details }) => ({ ...details, areaHa: area })),
  );
}
