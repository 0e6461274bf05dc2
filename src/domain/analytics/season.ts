/** A season is a calendar year. */
import { getYear } from '@/src/core/dates';

import { findPartitionIndex, getEntriesInYear, getEntryDay } from '../entries';
import type { Entry, MyProduct, Plot, Purchase } from '../records';
import { indexProductsByRef } from '../stock/purchases';
import { completeEntry } from '../treatments/treatedPlots';
import { sumHarvests, type HarvestTotal } from './harvests';
import { calculatePlotCosts, calculateUnitPrices, type PlotCosts } from './plotCosts';
import { calculateSpending, getPurchasesInYear, type Spending } from './spending';
import { countTreatmentsPerPlot, type PlotTreatmentCount } from './treatmentCounts';

export interface AnalyticsRecords {
  /** Sorted by `compareEntries`. */
  entries: readonly Entry[];
  plots: readonly Plot[];
  products: readonly MyProduct[];
  /** Newest first. */
  purchases: readonly Purchase[];
}

export interface SeasonTotals {
  year: number;
  spending: Spending;
  treatmentCounts: PlotTreatmentCount[];
  harvests: HarvestTotal[];
}

export interface SeasonAnalytics extends SeasonTotals {
  plotCosts: PlotCosts;
  previous: SeasonTotals;
}

/** Returns `currentYear` and every year that has an entry or a purchase, newest first. */
export function listSeasons(
  { entries, purchases }: Pick<AnalyticsRecords, 'entries' | 'purchases'>,
  currentYear: number,
): number[] {
  const years = new Set([currentYear, ...purchases.map(({ date }) => getYear(date))]);
  let entry = entries[0];
  while (entry) {
    const year = getYear(getEntryDay(entry));
    years.add(year);
    entry = entries[findPartitionIndex(entries, (other) => getYear(getEntryDay(other)) < year)];
  }
  return [...years].sort((first, second) => second - first);
}

/**
 * Selects the purchases that set a season's prices: per product, those of that season, otherwise
 * of the latest earlier season, otherwise of the earliest later one.
 */
function selectPricingPurchases(
  purchases: readonly Purchase[],
  productsByRef: ReadonlyMap<string, MyProduct>,
  year: number,
): Purchase[] {
  const getProductId = ({ productRef }: Purchase): string =>
    productsByRef.get(productRef)?.id ?? productRef;
  const pricingYears = new Map<string, number>();
  for (const purchase of purchases) {
    const productId = getProductId(purchase);
    const pricingYear = pricingYears.get(productId) ?? Infinity;
    if (pricingYear > year) pricingYears.set(productId, getYear(purchase.date));
  }
  return purchases.filter(
    (purchase) => pricingYears.get(getProductId(purchase)) === getYear(purchase.date),
  );
}

export function analyzeSeason(records: AnalyticsRecords, year: number): SeasonAnalytics {
  const plotsById = new Map(records.plots.map((plot) => [plot.id, plot]));
  const productsByRef = indexProductsByRef(records.products);

  function calculateTotals(totalsYear: number): SeasonTotals {
    const entries = getEntriesInYear(records.entries, totalsYear);
    return {
      year: totalsYear,
      spending: calculateSpending(getPurchasesInYear(records.purchases, totalsYear), productsByRef),
      treatmentCounts: countTreatmentsPerPlot(entries, plotsById),
      harvests: sumHarvests(entries),
    };
  }

  const pricingPurchases = selectPricingPurchases(records.purchases, productsByRef, year);
  const seasonEntries = getEntriesInYear(records.entries, year).map((entry) =>
    completeEntry(entry, records.plots),
  );
  return {
    ...calculateTotals(year),
    previous: calculateTotals(year - 1),
    plotCosts: calculatePlotCosts(seasonEntries, {
      plotsById,
      productsByRef,
      unitPrices: calculateUnitPrices(pricingPurchases, productsByRef),
    }),
  };
}
