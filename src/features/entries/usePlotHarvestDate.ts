import type { Day, Time } from '@/src/core/dates';
import {
  getPlotHarvestDate,
  indexHarvestDates,
  type HarvestDate,
  type HarvestDateIndex,
} from '@/src/domain/checks/harvestDates';
import type { Entry, MyProduct, Plot } from '@/src/domain/records';
import { useEntries, useMyProducts, usePlots } from '@/src/stores/records';

const END_OF_DAY = '23:59';

// Every row of the plot list asks for the same index, so one pass over the season serves them all.
const indexCache = new WeakMap<readonly Entry[], { inputs: unknown[]; index: HarvestDateIndex }>();

function getHarvestDateIndex(
  entries: readonly Entry[],
  plots: readonly Plot[],
  products: readonly MyProduct[],
  day: Day,
  time: Time,
): HarvestDateIndex {
  const inputs = [plots, products, day, time];
  const cached = indexCache.get(entries);
  if (cached?.inputs.every((input, inputIndex) => input === inputs[inputIndex]))
    return cached.index;
  const index = indexHarvestDates(entries, { plots, products }, { day, time });
  indexCache.set(entries, { inputs, index });
  return index;
}

/** Returns the plot's earliest harvest date from the treatments done up to `day` and `time`. */
export function usePlotHarvestDate(
  plotId: string | undefined,
  day: Day,
  time: Time = END_OF_DAY,
): HarvestDate | null {
  const entries = useEntries();
  const products = useMyProducts();
  const plots = usePlots();
  const plot = plots.find(({ id }) => id === plotId);
  if (!plot) return null;
  return getPlotHarvestDate(plot, plots, getHarvestDateIndex(entries, plots, products, day, time));
}
