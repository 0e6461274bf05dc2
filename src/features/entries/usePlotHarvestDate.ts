import type { Day } from '@/src/core/dates';
import {
  getPlotHarvestDate,
  indexHarvestDates,
  type HarvestDate,
  type HarvestDateIndex,
} from '@/src/domain/checks/harvestDates';
import type { Entry, MyProduct } from '@/src/domain/records';
import { useEntries, useMyProducts, usePlots } from '@/src/stores/records';

// Every row of the plot list asks for the same index, so one pass over the season serves them all.
const indexCache = new WeakMap<
  readonly Entry[],
  { products: readonly MyProduct[]; day: Day; index: HarvestDateIndex }
>();

function getHarvestDateIndex(
  entries: readonly Entry[],
  products: readonly MyProduct[],
  day: Day,
): HarvestDateIndex {
  const cached = indexCache.get(entries);
  if (cached?.products === products && cached.day === day) return cached.index;
  const index = indexHarvestDates(entries, products, day);
  indexCache.set(entries, { products, day, index });
  return index;
}

/** Returns the plot's earliest harvest date from the treatments done up to `day`. */
export function usePlotHarvestDate(plotId: string | undefined, day: Day): HarvestDate | null {
  const entries = useEntries();
  const products = useMyProducts();
  const plots = usePlots();
  const plot = plots.find(({ id }) => id === plotId);
  return plot ? getPlotHarvestDate(plot, plots, getHarvestDateIndex(entries, products, day)) : null;
}
