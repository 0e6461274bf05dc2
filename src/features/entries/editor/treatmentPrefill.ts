import * as v from 'valibot';

import { DOSE_UNITS } from '@/src/domain/doses';

const decimalSchema = v.pipe(v.string(), v.decimal());
const prefillSchema = v.object({
  plotIds: v.array(v.string()),
  waterLHa: v.nullable(decimalSchema),
  productLines: v.array(
    v.object({
      productRef: v.string(),
      productName: v.string(),
      dose: decimalSchema,
      doseUnit: v.picklist(DOSE_UNITS),
    }),
  ),
});

export type TreatmentPrefill = v.InferOutput<typeof prefillSchema>;

/** Returns null for a missing or malformed route parameter. */
export function parseTreatmentPrefill(parameter: string | undefined): TreatmentPrefill | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), prefillSchema), parameter);
  return result.success ? result.output : null;
}
