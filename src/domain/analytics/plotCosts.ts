/** The cost of the products used on each plot, at their average purchase price. */
import { Decimal, sumDecimals } from '@/src/core/decimal';
import { compareText } from '@/src/core/text';

import {
  calculateTotalAmount,
  getTreatmentExtent,
  normalizeDose,
  type Amount,
  type Measure,
} from '../doses';
import type { Entry, MyProduct, Plot, ProductLine, Purchase, TreatmentDetail } from '../records';
import { getPurchasedAmount, resolveMeasure } from '../stock/purchases';

/** PLN per litre, kilogram or piece, by product id and measure. */
export type UnitPrices = ReadonlyMap<string, ReadonlyMap<Measure, Decimal>>;

export interface PlotCost {
  plot: Plot;
  totalPln: Decimal;
  /** Unrounded, so that it can be converted to another area unit. */
  perHectarePln: Decimal;
}

export interface PlotCosts {
  /** Top-level plots with their quarters included, the highest total first. */
  plots: PlotCost[];
  /** Left out: no purchase in the dose's measure. */
  unpricedProductNames: string[];
  /** Left out: the amount used is unknown. */
  unmeasuredProductNames: string[];
}

interface CostContext {
  plotsById: ReadonlyMap<string, Plot>;
  productsByRef: ReadonlyMap<string, MyProduct>;
  unitPrices: UnitPrices;
}

// Far beyond a grosz, and short enough to keep thousands of multiplications fast.
const PRICE_SIGNIFICANT_DIGITS = 14;
const ZERO = new Decimal(0);

/** Returns the total paid divided by the total quantity. */
export function calculateUnitPrices(
  purchases: readonly Purchase[],
  productsByRef: ReadonlyMap<string, MyProduct>,
): UnitPrices {
  const totals = new Map<string, Map<Measure, { paid: Decimal; quantity: Decimal }>>();
  for (const purchase of purchases) {
    const productId = productsByRef.get(purchase.productRef)?.id ?? purchase.productRef;
    const productTotals = totals.get(productId) ?? new Map();
    const { value, measure } = getPurchasedAmount(purchase);
    const { paid, quantity } = totals.get(productId)?.get(measure) ?? {
      paid: ZERO,
      quantity: ZERO,
    };
    productTotals.set(measure, {
      paid: paid.plus(purchase.pricePln),
      quantity: quantity.plus(value),
    });
    totals.set(productId, productTotals);
  }
  const unitPrices = new Map<string, Map<Measure, Decimal>>();
  for (const [productId, productTotals] of totals) {
    const prices = new Map<Measure, Decimal>();
    for (const [measure, { paid, quantity }] of productTotals) {
      prices.set(measure, paid.dividedBy(quantity).toSignificantDigits(PRICE_SIGNIFICANT_DIGITS));
    }
    unitPrices.set(productId, prices);
  }
  return unitPrices;
}

/** A closed-space or seed treatment is spread over its plots in proportion to their areas. */
function calculateAmountPerHectare(line: ProductLine, treatment: TreatmentDetail): Amount | null {
  if (!treatment.treatedQuantity) {
    const dose = normalizeDose(line, treatment.waterLHa);
    return dose.basis === 'ha' ? dose : null;
  }
  const total = calculateTotalAmount(line, getTreatmentExtent(treatment));
  const areaHa = sumDecimals(treatment.treatedPlots.map((plot) => plot.areaHa));
  return total && { value: total.value.dividedBy(areaHa), measure: total.measure };
}

export function calculatePlotCosts(
  entries: readonly Entry[],
  { plotsById, productsByRef, unitPrices }: CostContext,
): PlotCosts {
  const totals = new Map<string, Decimal>();
  const unpricedNames = new Set<string>();
  const unmeasuredNames = new Set<string>();
  for (const { treatment, status } of entries) {
    if (!treatment?.treatedPlots.length || status !== 'done') continue;
    let costPerHectare = ZERO;
    for (const line of treatment.productLines) {
      const product = productsByRef.get(line.productRef);
      const prices = unitPrices.get(product?.id ?? line.productRef);
      const amount = calculateAmountPerHectare(line, treatment);
      const price = amount && prices?.get(resolveMeasure(amount.measure, prices));
      if (amount && price) costPerHectare = costPerHectare.plus(amount.value.times(price));
      else (amount ? unpricedNames : unmeasuredNames).add(product?.name ?? line.productName);
    }
    if (costPerHectare.isZero()) continue;
    for (const { plotId, areaHa } of treatment.treatedPlots) {
      const rootId = plotsById.get(plotId)?.parentId ?? plotId;
      totals.set(rootId, costPerHectare.times(areaHa).plus(totals.get(rootId) ?? ZERO));
    }
  }
  const plots = [...totals].flatMap(([plotId, total]): PlotCost[] => {
    const plot = plotsById.get(plotId);
    if (!plot) return [];
    const perHectarePln = total.dividedBy(plot.areaHa);
    return [{ plot, totalPln: total.toDecimalPlaces(2), perHectarePln }];
  });
  return {
    plots: plots.sort((first, second) => second.totalPln.comparedTo(first.totalPln)),
    unpricedProductNames: [...unpricedNames].sort(compareText),
    unmeasuredProductNames: [...unmeasuredNames].sort(compareText),
  };
}
