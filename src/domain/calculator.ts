/** Sprayer calculator: total water and product, and their split into tank fills. */
import { Decimal, type DecimalValue } from '@/src/core/decimal';

import { calculateTotalAmount, DOSE_UNITS, getDoseBasis, type Amount, type Dose } from './doses';

export const MAX_AREA_HA = 10_000;
export const TANK_LIMITS_L = { min: 1, max: 20_000 };
export const TYPICAL_WATER_L_HA = { min: 50, max: 3000 };

/** The units of a dose that is sprayed over an area: not per cubic metre, seed or piece. */
export const SPRAY_DOSE_UNITS = DOSE_UNITS.filter(
  (unit) => unit !== 'pcs/ha' && ['ha', 'waterL'].includes(getDoseBasis(unit)),
);

// Half of Decimal's precision, so that multiplying a share by the fill count is exact.
const SHARE_SIGNIFICANT_DIGITS = 20;

export interface SprayInput {
  areaHa: DecimalValue;
  waterLHa: DecimalValue;
  tankL: DecimalValue;
  productLines: readonly Dose[];
}

export interface Mixture {
  waterL: Decimal;
  /** In the order of `SprayInput.productLines`. */
  amounts: Amount[];
}

export interface SprayPlan {
  total: Mixture;
  fillCount: number;
  /** Each fill before the last. */
  fullFill: Mixture;
  /** The remainder, so that the fills add up exactly to `total`. */
  lastFill: Mixture;
}

/** Consecutive fills with the same contents. */
export interface FillGroup extends Mixture {
  firstNumber: number;
  lastNumber: number;
  isFull: boolean;
}

export function isTypicalWaterRate(waterLHa: DecimalValue): boolean {
  const rate = new Decimal(waterLHa);
  return rate.gte(TYPICAL_WATER_L_HA.min) && rate.lte(TYPICAL_WATER_L_HA.max);
}

function calculateSprayAmount(line: Dose, input: SprayInput): Amount {
  const amount = calculateTotalAmount(line, input);
  if (!amount) throw new RangeError(`doseUnit ${line.doseUnit} is not in SPRAY_DOSE_UNITS`);
  return amount;
}

/** `areaHa`, `waterLHa` and `tankL` must be above zero. */
export function calculateSprayPlan(input: SprayInput): SprayPlan {
  const tankL = new Decimal(input.tankL);
  const totalWaterL = new Decimal(input.areaHa).times(input.waterLHa);
  const fillCount = totalWaterL.dividedBy(tankL).ceil();
  const leadingFillCount = fillCount.minus(1);
  const shares = input.productLines.map((line) => {
    const { value, measure } = calculateSprayAmount(line, input);
    const fullShare = value
      .times(tankL)
      .dividedBy(totalWaterL)
      .toSignificantDigits(SHARE_SIGNIFICANT_DIGITS, Decimal.ROUND_DOWN);
    return {
      total: { value, measure },
      full: { value: fullShare, measure },
      last: { value: value.minus(fullShare.times(leadingFillCount)), measure },
    };
  });
  return {
    total: { waterL: totalWaterL, amounts: shares.map(({ total }) => total) },
    fillCount: fillCount.toNumber(),
    fullFill: { waterL: tankL, amounts: shares.map(({ full }) => full) },
    lastFill: {
      waterL: totalWaterL.minus(tankL.times(leadingFillCount)),
      amounts: shares.map(({ last }) => last),
    },
  };
}

/** Returns the full fills as one group, followed by the partial fill if there is one. */
export function groupFills({ fillCount, fullFill, lastFill }: SprayPlan): FillGroup[] {
  const fullCount = lastFill.waterL.equals(fullFill.waterL) ? fillCount : fillCount - 1;
  const groups: FillGroup[] = [];
  if (fullCount > 0) {
    groups.push({ ...fullFill, firstNumber: 1, lastNumber: fullCount, isFull: true });
  }
  if (fullCount < fillCount) {
    groups.push({ ...lastFill, firstNumber: fillCount, lastNumber: fillCount, isFull: false });
  }
  return groups;
}
