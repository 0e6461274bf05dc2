/** Stock is purchases minus done treatments, per product. */
import { Decimal } from '@/src/core/decimal';

import { calculateTotalAmount, getTreatmentExtent, type Amount, type Measure } from '../doses';
import type { MyProduct, Purchase, TreatmentDetail } from '../records';
import {
  getPurchasedAmount,
  indexProductsByRef,
  listProductRefs,
  resolveMeasure,
} from './purchases';
import type { Usage } from './usage';

export type Stock =
  /** Neither purchased nor used. */
  | { status: 'untracked' }
  /** More was used than purchased. */
  | { status: 'missingPurchases' }
  /** A treatment's amount is unknown, or is in a measure in which nothing was purchased. */
  | { status: 'unknown' }
  | { status: 'known'; amounts: Amount[] };

export interface Shortage {
  product: MyProduct;
  required: Amount;
  /** Null when more was used than purchased. */
  available: Amount | null;
}

interface StockRecords {
  products: readonly MyProduct[];
  purchases: readonly Purchase[];
}

const ZERO = new Decimal(0);

function sumPurchases(
  product: MyProduct,
  { products, purchases }: StockRecords,
): Map<Measure, Decimal> {
  const productRefs = listProductRefs(product, products);
  const totals = new Map<Measure, Decimal>();
  for (const purchase of purchases) {
    if (!productRefs.includes(purchase.productRef)) continue;
    const { value, measure } = getPurchasedAmount(purchase);
    totals.set(measure, value.plus(totals.get(measure) ?? ZERO));
  }
  return totals;
}

export function calculateStock(product: MyProduct, records: StockRecords, usage: Usage): Stock {
  const balances = sumPurchases(product, records);
  let isKnown = true;
  for (const productRef of listProductRefs(product, records.products)) {
    const productUsage = usage.byProductRef.get(productRef);
    if (productUsage?.unknownLineCount) isKnown = false;
    for (const [usedMeasure, used] of productUsage?.amounts ?? []) {
      const measure = resolveMeasure(usedMeasure, balances);
      const balance = balances.get(measure);
      if (balance) balances.set(measure, balance.minus(used));
      else if (!used.isZero()) isKnown = false;
    }
  }
  if (balances.size === 0) return { status: isKnown ? 'untracked' : 'missingPurchases' };
  const amounts = [...balances].map(([measure, value]) => ({ measure, value }));
  if (amounts.some(({ value }) => value.lessThan(0))) return { status: 'missingPurchases' };
  return isKnown ? { status: 'known', amounts } : { status: 'unknown' };
}

/** Returns the products that a planned treatment lacks. One never purchased is not tracked. */
export function findShortages(
  treatment: TreatmentDetail,
  records: StockRecords,
  usage: Usage,
): Shortage[] {
  const productsByRef = indexProductsByRef(records.products);
  const extent = getTreatmentExtent(treatment);
  const requirements = new Map<string, { product: MyProduct; required: Amount }>();
  for (const line of treatment.productLines) {
    const product = productsByRef.get(line.productRef);
    const amount = calculateTotalAmount(line, extent);
    if (!product || !amount) continue;
    const purchased = sumPurchases(product, records);
    const measure = resolveMeasure(amount.measure, purchased);
    if (!purchased.has(measure)) continue;
    const key = `${product.id} ${measure}`;
    const value = amount.value.plus(requirements.get(key)?.required.value ?? ZERO);
    requirements.set(key, { product, required: { value, measure } });
  }
  return [...requirements.values()].flatMap(({ product, required }): Shortage[] => {
    const stock = calculateStock(product, records, usage);
    if (stock.status === 'missingPurchases') return [{ product, required, available: null }];
    if (stock.status !== 'known') return [];
    const available = stock.amounts.find(({ measure }) => measure === required.measure);
    return available?.value.lessThan(required.value) ? [{ product, required, available }] : [];
  });
}
