import { getCropKey } from '../crops';
import type { MyProduct, RegisterProduct } from '../records';
import { findApplicableUses } from './registerUses';

/** The two sources of label values. Either may be missing. */
export interface LabelSources {
  product: MyProduct | null;
  registerProduct: RegisterProduct | null;
  /** Narrows the register's uses, whose values may differ by threat. */
  reason?: string | null;
}

type LabelField = 'phiDays' | 'maxApplications';

/**
 * The user's value wins over the register's. The register's is the highest of the applicable uses,
 * and unknown unless each of them states one.
 */
export function findLabelValue(
  { product, registerProduct, reason = null }: LabelSources,
  crop: string,
  field: LabelField,
): number | null {
  const userValue = product?.labelValues.find(
    (values) => getCropKey(values.crop) === getCropKey(crop),
  )?.[field];
  if (typeof userValue === 'number') return userValue;
  const uses = registerProduct ? findApplicableUses(registerProduct, crop, reason) : [];
  const registerValues = uses.flatMap((use) => use[field] ?? []);
  return uses.length > 0 && registerValues.length === uses.length
    ? Math.max(...registerValues)
    : null;
}

/** Returns the longest pre-harvest interval over `crops`, or null when any crop has none. */
export function findPhiDays(sources: LabelSources, crops: readonly string[]): number | null {
  const intervals = crops.flatMap((crop) => findLabelValue(sources, crop, 'phiDays') ?? []);
  return crops.length > 0 && intervals.length === crops.length ? Math.max(...intervals) : null;
}
