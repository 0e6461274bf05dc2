import { createId } from '@/src/core/ids';
import { matchesQuery, normalizeName } from '@/src/core/text';
import { getCropKey } from '@/src/domain/crops';
import type { Draft, Entry, MyProduct } from '@/src/domain/records';

import type { RegisterProductBase } from './register/types';

export type ProductKind = MyProduct['kind'];
export type LabelValues = MyProduct['labelValues'][number];

export const PRODUCT_KINDS: readonly ProductKind[] = ['ppp', 'fertiliser', 'other'];

const RECENT_ENTRY_COUNT = 200;
const RECENT_PRODUCT_COUNT = 5;

export function areNamesEqual(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

export function buildOwnProduct(name: string, kind: ProductKind): Draft<MyProduct> {
  return {
    id: createId(),
    registerId: null,
    name,
    kind,
    permitNo: null,
    notes: null,
    labelValues: [],
  };
}

/**
 * Links `summary` to the product that was typed in under its name, so that its stock and history
 * carry over. Without such a product it returns a new one with `newId`.
 */
export function buildRegisterLinkedProduct(
  { registerId, name, permitNo }: RegisterProductBase,
  products: readonly MyProduct[],
  newId: string,
): Draft<MyProduct> {
  const typedProduct = products.find(
    (product) =>
      !product.registerId &&
      product.kind === 'ppp' &&
      areNamesEqual(product.name, name) &&
      areNamesEqual(product.permitNo ?? permitNo, permitNo),
  );
  const product = typedProduct ?? { ...buildOwnProduct(name, 'ppp'), id: newId };
  return { ...product, registerId, name, permitNo };
}

/** Returns the products of the newest treatments, most recent first. `entries` is newest first. */
export function listRecentProducts(
  entries: readonly Entry[],
  products: readonly MyProduct[],
): MyProduct[] {
  const productRefs = entries
    .slice(0, RECENT_ENTRY_COUNT)
    .flatMap((entry) => entry.treatment?.productLines.map((line) => line.productRef) ?? []);
  const recentProducts = [...new Set(productRefs)].flatMap(
    (productRef) =>
      products.find(({ id, registerId }) => productRef === id || productRef === registerId) ?? [],
  );
  return [...new Set(recentProducts)].slice(0, RECENT_PRODUCT_COUNT);
}

export function findLabelValues(
  product: MyProduct | undefined,
  crop: string,
): LabelValues | undefined {
  return product?.labelValues.find((values) => getCropKey(values.crop) === getCropKey(crop));
}

/** Replaces the values of one crop. Two null values remove the crop from the list. */
export function replaceLabelValues(product: MyProduct, values: LabelValues): MyProduct {
  const previousValues = findLabelValues(product, values.crop);
  const otherValues = product.labelValues.filter((item) => item !== previousValues);
  const isEmpty = values.phiDays === null && values.maxApplications === null;
  return { ...product, labelValues: isEmpty ? otherValues : [...otherValues, values] };
}

export function searchMyProducts(products: readonly MyProduct[], query: string): MyProduct[] {
  return products.filter(({ name, permitNo }) => matchesQuery(`${name} ${permitNo ?? ''}`, query));
}
