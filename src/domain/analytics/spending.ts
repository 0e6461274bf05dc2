import { Decimal, sumDecimals } from '@/src/core/decimal';

import type { MyProduct, Purchase } from '../records';

export interface ProductSpending {
  productRef: string;
  /** Null when the product is not in My products and no purchase has a snapshot of its name. */
  name: string | null;
  totalPln: Decimal;
}

export interface Spending {
  totalPln: Decimal;
  /** Twelve totals, January first. */
  monthlyPln: Decimal[];
  /** Highest total first. */
  products: ProductSpending[];
}

export function getPurchasesInYear(purchases: readonly Purchase[], year: number): Purchase[] {
  const prefix = `${year}-`;
  return purchases.filter(({ date }) => date.startsWith(prefix));
}

export function calculateSpending(
  purchases: readonly Purchase[],
  productsByRef: ReadonlyMap<string, MyProduct>,
): Spending {
  const monthlyPln = Array.from({ length: 12 }, () => new Decimal(0));
  const products = new Map<string, ProductSpending>();
  for (const purchase of purchases) {
    const pricePln = new Decimal(purchase.pricePln);
    const monthIndex = Number(purchase.date.slice(5, 7)) - 1;
    monthlyPln[monthIndex] = pricePln.plus(monthlyPln[monthIndex] ?? 0);
    const product = productsByRef.get(purchase.productRef);
    const productRef = product?.id ?? purchase.productRef;
    const previous = products.get(productRef);
    products.set(productRef, {
      productRef,
      name: product?.name || previous?.name || purchase.productName || null,
      totalPln: pricePln.plus(previous?.totalPln ?? 0),
    });
  }
  return {
    totalPln: sumDecimals(monthlyPln),
    monthlyPln,
    products: [...products.values()].sort((first, second) =>
      second.totalPln.comparedTo(first.totalPln),
    ),
  };
}
