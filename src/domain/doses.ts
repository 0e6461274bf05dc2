/** Dose units, conversions between them, and the amount of product that a treatment uses. */
import { Decimal, sumDecimals, type DecimalValue } from '@/src/core/decimal';

import type { DoseUnit, TreatmentDetail } from './records';

/** `lOrKg` is a concentration in % of a product whose name does not tell liquid from solid. */
export type Measure = 'l' | 'kg' | 'pcs' | 'lOrKg';
export type DoseBasis = 'ha' | 'waterL' | 'm3' | '100kg';

export interface Amount {
  value: Decimal;
  measure: Measure;
}

export interface NormalizedDose extends Amount {
  basis: DoseBasis;
}

export interface Dose {
  dose: DecimalValue;
  doseUnit: DoseUnit;
  productName?: string;
}

/** What a treatment covers. A missing value makes the totals that need it unknown. */
export interface TreatmentExtent {
  areaHa?: DecimalValue | null;
  waterLHa?: DecimalValue | null;
  volumeM3?: DecimalValue | null;
  seedKg?: DecimalValue | null;
}

/** `factor` converts a dose to litres, kilograms or pieces per one unit of `basis`. */
const UNIT_DEFINITIONS: Record<DoseUnit, { measure: Measure; basis: DoseBasis; factor: string }> = {
  'l/ha': { measure: 'l', basis: 'ha', factor: '1' },
  'kg/ha': { measure: 'kg', basis: 'ha', factor: '1' },
  'ml/ha': { measure: 'l', basis: 'ha', factor: '0.001' },
  'g/ha': { measure: 'kg', basis: 'ha', factor: '0.001' },
  'ml/100l': { measure: 'l', basis: 'waterL', factor: '0.00001' },
  'g/100l': { measure: 'kg', basis: 'waterL', factor: '0.00001' },
  '%': { measure: 'lOrKg', basis: 'waterL', factor: '0.01' },
  'ml/100m2': { measure: 'l', basis: 'ha', factor: '0.1' },
  'g/100m2': { measure: 'kg', basis: 'ha', factor: '0.1' },
  'ml/m3': { measure: 'l', basis: 'm3', factor: '0.001' },
  'g/m3': { measure: 'kg', basis: 'm3', factor: '0.001' },
  'ml/100kg': { measure: 'l', basis: '100kg', factor: '0.001' },
  'g/100kg': { measure: 'kg', basis: '100kg', factor: '0.001' },
  'pcs/ha': { measure: 'pcs', basis: 'ha', factor: '1' },
};

export const DOSE_UNITS = Object.keys(UNIT_DEFINITIONS) as DoseUnit[];

const SQUARE_METRES_PER_HECTARE = 10_000;
// Formulation codes of the CropLife catalogue, as they end a product's name ("Score 250 EC").
const SOLID_FORMULATION_PATTERN = /\d\s*(WG|WP|SP|SG|DF|GR|GB|DP|DS|WS|EG)\b/;
const LIQUID_FORMULATION_PATTERN = /\d\s*(EC|SC|SL|OD|EW|SE|CS|FS|ME|DC|ZC|AL|ES)\b/;

export function getDoseBasis(doseUnit: DoseUnit): DoseBasis {
  return UNIT_DEFINITIONS[doseUnit].basis;
}

export function inferMeasure(productName: string): Measure {
  if (SOLID_FORMULATION_PATTERN.test(productName)) return 'kg';
  return LIQUID_FORMULATION_PATTERN.test(productName) ? 'l' : 'lOrKg';
}

/**
 * Converts a dose to l, kg or pieces per unit of its basis. A concentration becomes a dose per
 * hectare when `waterLHa` is above zero, and keeps the basis `waterL` otherwise.
 */
export function normalizeDose(
  { dose, doseUnit, productName = '' }: Dose,
  waterLHa?: DecimalValue | null,
): NormalizedDose {
  const { basis, factor, measure: unitMeasure } = UNIT_DEFINITIONS[doseUnit];
  const measure = unitMeasure === 'lOrKg' ? inferMeasure(productName) : unitMeasure;
  const value = factor === '1' ? new Decimal(dose) : new Decimal(dose).times(factor);
  const hasWaterRate = waterLHa && new Decimal(waterLHa).gt(0);
  if (basis === 'waterL' && hasWaterRate)
    return { value: value.times(waterLHa), measure, basis: 'ha' };
  return { value, measure, basis };
}

/** Returns the product used over `extent`, or null when the dose's basis is missing from it. */
export function calculateTotalAmount(dose: Dose, extent: TreatmentExtent): Amount | null {
  const { value, measure, basis } = normalizeDose(dose, extent.waterLHa);
  if (basis === 'ha' && extent.areaHa) return { value: value.times(extent.areaHa), measure };
  if (basis === 'm3' && extent.volumeM3) return { value: value.times(extent.volumeM3), measure };
  if (basis === '100kg' && extent.seedKg) {
    return { value: value.times(extent.seedKg).dividedBy(100), measure };
  }
  return null;
}

type ExtentSource = Pick<
  TreatmentDetail,
  'waterLHa' | 'treatedQuantity' | 'treatedQuantityUnit'
> & {
  treatedPlots: readonly { areaHa: string }[];
};

export function getTreatmentExtent(treatment: ExtentSource): TreatmentExtent {
  const { treatedPlots, treatedQuantity, treatedQuantityUnit, waterLHa } = treatment;
  const areaHa = treatedPlots.length ? sumDecimals(treatedPlots.map((plot) => plot.areaHa)) : null;
  const extent = { areaHa, waterLHa };
  if (!treatedQuantity) return extent;
  const quantity = new Decimal(treatedQuantity);
  switch (treatedQuantityUnit) {
    case 'm2':
      return { ...extent, areaHa: quantity.dividedBy(SQUARE_METRES_PER_HECTARE) };
    case 'm3':
      return { ...extent, volumeM3: quantity };
    case 'kg':
      return { ...extent, seedKg: quantity };
    case 't':
      return { ...extent, seedKg: quantity.times(1000) };
    default:
      return extent;
  }
}

export type AmountUnit = Measure | 'ml' | 'g' | 'mlOrG';

const SMALL_UNITS: Partial<Record<Measure, AmountUnit>> = { l: 'ml', kg: 'g', lOrKg: 'mlOrG' };

/** Expresses an amount below 1 l or 1 kg in millilitres or grams. */
export function scaleAmount({ value, measure }: Amount): { value: Decimal; unit: AmountUnit } {
  const smallUnit = SMALL_UNITS[measure];
  if (!smallUnit || value.isZero() || value.abs().gte(1)) return { value, unit: measure };
  return { value: value.times(1000), unit: smallUnit };
}
