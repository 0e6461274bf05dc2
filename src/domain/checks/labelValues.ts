import { getCropKey } from '../crops';
import type { MyProduct, RegisterProduct } from '../records';
import { findCropUses } from './registerUses';

/** The two sources of label values. Either may be missing. */
export interface LabelSources {
  product: MyProduct | null;
  registerProduct: RegisterProduct | null;
}

type LabelField = 'phiDays' | 'maxApplications';

/** The user's value wins over the register's; of several register values the highest is taken. */
export function findLabelValue(
  { product, registerProduct }: LabelSources,
  crop: string,
  field: LabelField,
): number | null {
  const userValue = product?.labelValues.find(
    (values) => getCropKey(values.crop) === getCropKey(crop),
  )?.[field];
  if (typeof userValue === 'number') return userValue;
  const uses = registerProduct ? findCropUses(registerProduct, crop) : [];
  const registerValues = uses.flatMap((use) => use[field] ?? []);
  return registerValues.length > 0 ? Math.max(...registerValues) : null;
}

/** Returns the longest pre-harvest interval over `crops`, or null when any crop has none. */
export function findPhiDays(sources: LabelSources, crops: readonly string[]): number | null {
  const intervals = crops.flatMap((crop) => findLabelValue(sources, crop, 'phiDays') ?? []);
  return crops.length > 0 && intervals.length === crops.length ? Math.max(...intervals) : null;
}

/** `productRef` is the id of one of the user's products, or a register id. */
export function findProductByRef(
  products: readonly MyProduct[],
  productRef: string,
): MyProduct | null {
  return (
    products.find(({ id, registerId }) => id === productRef || registerId === productRef) ?? null
  );
}
