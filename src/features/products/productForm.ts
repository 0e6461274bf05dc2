import * as v from 'valibot';

import { i18n } from '@/src/core/i18n/i18n';
import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import { getCropKey } from '@/src/domain/crops';
import type { Draft, MyProduct } from '@/src/domain/records';

import { areNamesEqual, PRODUCT_KINDS, type LabelValues, type ProductKind } from './myProducts';

const MAX_PHI_DAYS = 365;
const MAX_APPLICATION_COUNT = 99;

export interface LabelFormValues {
  crop: string;
  phiDays: string;
  maxApplications: string;
}

export interface ProductFormValues {
  kind: ProductKind;
  name: string;
  permitNo: string;
  notes: string;
  labelValues: LabelFormValues[];
}

type ProductFields = Omit<Draft<MyProduct>, 'id' | 'registerId'>;

export const labelValuesSchema = v.object({
  crop: createRequiredTextSchema(MAX_TEXT_LENGTH),
  phiDays: createOptionalIntegerSchema(0, MAX_PHI_DAYS),
  maxApplications: createOptionalIntegerSchema(1, MAX_APPLICATION_COUNT),
});

const labelRowSchema = v.pipe(
  labelValuesSchema,
  v.forward(
    v.check(
      ({ phiDays, maxApplications }) => phiDays !== null || maxApplications !== null,
      () => i18n.t('products.labelValues.valueRequired'),
    ),
    ['phiDays'],
  ),
);

/** `takenNames` are the names that the product must not be given. */
export function createProductSchema(
  takenNames: readonly string[],
): v.GenericSchema<unknown, ProductFields> {
  return v.object({
    kind: v.picklist(PRODUCT_KINDS),
    name: v.pipe(
      createRequiredTextSchema(MAX_TEXT_LENGTH),
      v.check(
        (name) => !takenNames.some((takenName) => areNamesEqual(takenName, name)),
        () => i18n.t('products.editor.duplicateName'),
      ),
    ),
    permitNo: createOptionalTextSchema(MAX_TEXT_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    labelValues: v.pipe(
      v.array(labelRowSchema),
      v.checkItems(
        (row, index, rows) =>
          rows.findIndex(({ crop }) => getCropKey(crop) === getCropKey(row.crop)) === index,
        () => i18n.t('products.labelValues.duplicateCrop'),
      ),
    ),
  });
}

export function toLabelFormValues(crop: string, values?: LabelValues): LabelFormValues {
  return {
    crop,
    phiDays: String(values?.phiDays ?? ''),
    maxApplications: String(values?.maxApplications ?? ''),
  };
}

export function toProductFormValues(product: Draft<MyProduct>): ProductFormValues {
  return {
    kind: product.kind,
    name: product.name,
    permitNo: product.permitNo ?? '',
    notes: product.notes ?? '',
    labelValues: product.labelValues.map((values) => toLabelFormValues(values.crop, values)),
  };
}
