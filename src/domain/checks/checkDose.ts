import type { Decimal } from '@/src/core/decimal';
import { joinDetails } from '@/src/core/text';

import { normalizeDose, type Dose, type NormalizedDose } from '../doses';
import type { RegisterProduct } from '../records';
import { splitThreatNames } from '../threats';
import { findApplicableUses, type DoseLimit, type RegisterUse } from './registerUses';

const MAX_LISTED_THREAT_COUNT = 3;

type UnknownCause = 'noLimit' | 'otherMeasure' | 'noWaterRate' | 'severalLimits';

export type DoseCheck =
  | { status: 'ok' }
  | { status: 'unknown'; cause: UnknownCause; registerTexts: string[] }
  | { status: 'warning'; crop: string; limit: DoseLimit };

export interface DoseCheckInput {
  dose: Dose;
  waterLHa: string | null;
  crops: readonly string[];
  reason: string | null;
}

function haveSameMeasure(
  { measure: first }: NormalizedDose,
  { measure: second }: NormalizedDose,
): boolean {
  if (first === 'pcs' || second === 'pcs') return first === second;
  return first === second || first === 'lOrKg' || second === 'lOrKg';
}

function isConvertibleByWaterRate(first: NormalizedDose, second: NormalizedDose): boolean {
  const bases = [first.basis, second.basis];
  return bases.includes('ha') && bases.includes('waterL');
}

function describeUse({ crop, threat }: RegisterUse): string {
  const names = splitThreatNames(threat);
  const listedNames = names.slice(0, MAX_LISTED_THREAT_COUNT).join(', ');
  return joinDetails([
    crop,
    names.length > MAX_LISTED_THREAT_COUNT ? `${listedNames}…` : listedNames,
  ]);
}

/** Of several uses with different doses, each text is headed by its crop and threats. */
function createUnknownCheck(cause: UnknownCause, uses: readonly RegisterUse[]): DoseCheck {
  const dosedUses = uses.filter(({ dose }) => dose);
  const hasSeveralTexts = dosedUses.some(({ dose }) => dose !== dosedUses[0]?.dose);
  const texts = dosedUses.map((use) =>
    hasSeveralTexts ? `${describeUse(use)}\n${use.dose}` : use.dose,
  );
  return { status: 'unknown', cause, registerTexts: [...new Set(texts)] };
}

function checkCropDose(product: RegisterProduct, crop: string, input: DoseCheckInput): DoseCheck {
  const uses = findApplicableUses(product, crop, input.reason);
  const dose = normalizeDose(input.dose, input.waterLHa);
  const limits = uses
    .flatMap((use) =>
      use.maxDoses.map((limit) => ({
        use,
        limit,
        normalized: normalizeDose(
          { dose: limit.value, doseUnit: limit.unit, productName: product.name },
          input.waterLHa,
        ),
      })),
    )
    .filter(({ normalized }) => haveSameMeasure(dose, normalized));
  if (limits.length === 0 && uses.some(({ maxDoses }) => maxDoses.length > 0)) {
    return createUnknownCheck('otherMeasure', uses);
  }
  if (limits.some(({ normalized }) => isConvertibleByWaterRate(dose, normalized))) {
    return createUnknownCheck('noWaterRate', uses);
  }

  const comparableLimits = limits
    .filter(({ normalized }) => normalized.basis === dose.basis)
    .sort((first, second) => first.normalized.value.comparedTo(second.normalized.value));
  const lowest = comparableLimits[0];
  const highest = comparableLimits.at(-1);
  // A use without a comparable limit may allow more, or less, than the others.
  const isEveryUseLimited = uses.every((use) =>
    comparableLimits.some((limit) => limit.use === use),
  );
  if (!lowest || !highest || !isEveryUseLimited) return createUnknownCheck('noLimit', uses);

  if (dose.value.gt(highest.normalized.value))
    return { status: 'warning', crop, limit: highest.limit };
  return dose.value.gt(lowest.normalized.value)
    ? createUnknownCheck('severalLimits', uses)
    : { status: 'ok' };
}

/** Returns the most severe result over `input.crops`. */
export function checkDose(product: RegisterProduct, input: DoseCheckInput): DoseCheck {
  const checks = input.crops.map((crop) => checkCropDose(product, crop, input));
  return (
    checks.find(({ status }) => status === 'warning') ??
    checks.find(({ status }) => status === 'unknown') ??
    checks[0] ??
    createUnknownCheck('noLimit', [])
  );
}

/** Lists the distinct limits of the applicable uses, lowest first, except those above another crop's. */
export function listOfferedDoses(
  product: RegisterProduct,
  input: Omit<DoseCheckInput, 'dose'>,
): DoseLimit[] {
  const toDose = ({ value, unit }: DoseLimit): Dose => ({
    dose: value,
    doseUnit: unit,
    productName: product.name,
  });
  const getValue = (limit: DoseLimit): Decimal => normalizeDose(toDose(limit)).value;
  const limits = input.crops
    .flatMap((crop) => findApplicableUses(product, crop, input.reason))
    .flatMap((use) => use.maxDoses);
  return [...new Map(limits.map((limit) => [`${limit.value} ${limit.unit}`, limit])).values()]
    .filter((limit) => checkDose(product, { ...input, dose: toDose(limit) }).status !== 'warning')
    .sort((first, second) => getValue(first).comparedTo(getValue(second)));
}
