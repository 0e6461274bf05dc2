import { Decimal } from '@/src/core/decimal';

import type { Amount, Measure } from '../doses';
import type { MyProduct, Purchase } from '../records';

export type PurchaseUnit = Purchase['unit'];

const UNIT_DEFINITIONS: Record<PurchaseUnit, { measure: Measure; factor: string }> = {
  l: { measure: 'l', factor: '1' },
  ml: { measure: 'l', factor: '0.001' },
  kg: { measure: 'kg', factor: '1' },
  g: { measure: 'kg', factor: '0.001' },
  t: { measure: 'kg', factor: '1000' },
  pcs: { measure: 'pcs', factor: '1' },
};

export const PURCHASE_UNITS = Object.keys(UNIT_DEFINITIONS) as PurchaseUnit[];

/** Returns the purchased quantity in litres, kilograms or pieces. */
export function getPurchasedAmount(purchase: Pick<Purchase, 'quantity' | 'unit'>): Amount {
  const { measure, factor } = UNIT_DEFINITIONS[purchase.unit];
  return { value: new Decimal(purchase.quantity).times(factor), measure };
}

/**
 * Maps both forms of a `productRef`, the product's id and its register id, to the product. Two
 * offline devices can each add one register product; all such copies map to the first of them.
 */
export function indexProductsByRef(products: readonly MyProduct[]): Map<string, MyProduct> {
  const productsByRef = new Map<string, MyProduct>();
  for (const product of products) {
    const sharedRef = product.registerId || product.id;
    const firstCopy = productsByRef.get(sharedRef) ?? product;
    productsByRef.set(sharedRef, firstCopy).set(product.id, firstCopy);
  }
  return productsByRef;
}

/** Returns every `productRef` that names `product` or a copy of it. */
export function listProductRefs(
  { id, registerId }: MyProduct,
  products: readonly MyProduct[],
): string[] {
  if (!registerId) return [id];
  const copies = products.filter(
    (product) => product.registerId === registerId && product.id !== id,
  );
  return [id, registerId, ...copies.map((copy) => copy.id)];
}

/** Resolves `lOrKg` to the measure in which the product was purchased. */
export function resolveMeasure(
  measure: Measure,
  purchased: ReadonlyMap<Measure, unknown> | undefined,
): Measure {
  if (measure !== 'lOrKg') return measure;
  if (purchased?.has('l')) return 'l';
  return purchased?.has('kg') ? 'kg' : measure;
}
