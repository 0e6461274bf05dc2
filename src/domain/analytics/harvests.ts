import { Decimal } from '@/src/core/decimal';

import { getCropKey } from '../crops';
import type { Entry } from '../records';

export interface HarvestTotal {
  /** Equal for the same crop and unit in every season. */
  key: string;
  crop: string;
  /** Tonnes are converted to kilograms. A box has no fixed weight, so boxes stay apart. */
  unit: 'kg' | 'box';
  quantity: Decimal;
}

/** Returns the totals of done harvests: weights first, and the largest first within a unit. */
export function sumHarvests(entries: readonly Entry[]): HarvestTotal[] {
  const totals = new Map<string, HarvestTotal>();
  for (const { harvest, status } of entries) {
    if (!harvest || status !== 'done') continue;
    const unit = harvest.unit === 'box' ? 'box' : 'kg';
    const quantity = new Decimal(harvest.quantity).times(harvest.unit === 't' ? 1000 : 1);
    const key = `${getCropKey(harvest.crop)} ${unit}`;
    const total = totals.get(key);
    if (total) total.quantity = total.quantity.plus(quantity);
    else totals.set(key, { key, crop: harvest.crop, unit, quantity });
  }
  return [...totals.values()].sort(
    (first, second) =>
      Number(first.unit === 'box') - Number(second.unit === 'box') ||
      second.quantity.comparedTo(first.quantity),
  );
}
