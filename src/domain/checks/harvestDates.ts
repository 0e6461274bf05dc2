/** The earliest harvest date of a treatment and of a plot, and the check of a harvest against it. */
import { addDays, getYear, type Day } from '@/src/core/dates';

import { getEntriesInRange, getEntryDay } from '../entries';
import { getOverlappingPlotIds } from '../ground';
import type { Entry, MyProduct, Plot, TreatmentDetail } from '../records';
import { findPhiDays, findProductByRef } from './labelValues';

/** The longest interval that the server accepts, and so the furthest that a plot looks back. */
const MAX_PHI_DAYS = 365;

export interface HarvestDate {
  /** The latest end of the known intervals. With `hasUnknownInterval` it is only a lower bound. */
  earliestDay: Day | null;
  hasUnknownInterval: boolean;
}

export type HarvestDateIndex = ReadonlyMap<string, HarvestDate>;

export type HarvestCheck =
  | { status: 'ok' }
  | { status: 'unknown' }
  | { status: 'warning'; earliestDay: Day; isLowerBound: boolean };

interface DatedTreatment extends Pick<Entry, 'date' | 'utcOffsetMinutes'> {
  treatment?: Pick<TreatmentDetail, 'kind' | 'treatedPlots' | 'productLines'> | null;
}

function mergeHarvestDates(dates: readonly (HarvestDate | null | undefined)[]): HarvestDate | null {
  const knownDates = dates.flatMap((date) => date ?? []);
  if (knownDates.length === 0) return null;
  const days = knownDates.flatMap(({ earliestDay }) => earliestDay ?? []);
  return {
    earliestDay: days.sort().at(-1) ?? null,
    hasUnknownInterval: knownDates.some(({ hasUnknownInterval }) => hasUnknownInterval),
  };
}

export function listTreatedCrops({
  treatedPlots,
}: Pick<TreatmentDetail, 'treatedPlots'>): string[] {
  return [...new Set(treatedPlots.map(({ crop }) => crop))];
}

/**
 * Returns null when no product of the entry has an interval, as with fertilisers. A line saved
 * without an interval takes the one that the user has since typed from the label.
 */
export function getTreatmentHarvestDate(
  entry: DatedTreatment,
  products: readonly MyProduct[],
): HarvestDate | null {
  const { treatment } = entry;
  if (!treatment) return null;
  const crops = listTreatedCrops(treatment);
  return mergeHarvestDates(
    treatment.productLines.map((line) => {
      const product = findProductByRef(products, line.productRef);
      const phiDays = line.phiDays ?? findPhiDays({ product, registerProduct: null }, crops);
      if (phiDays !== null)
        return { earliestDay: addDays(getEntryDay(entry), phiDays), hasUnknownInterval: false };
      const isProtectionProduct = product
        ? product.kind === 'ppp'
        : treatment.kind === 'protection';
      return isProtectionProduct ? { earliestDay: null, hasUnknownInterval: true } : null;
    }),
  );
}

/** Of an earlier season's treatment, only an interval that reaches into `year` still matters. */
function carryIntoYear(date: HarvestDate | null, year: number): HarvestDate | null {
  if (!date?.earliestDay || getYear(date.earliestDay) < year) return null;
  return { earliestDay: date.earliestDay, hasUnknownInterval: false };
}

/** Indexes by plot id the done treatments up to `day`. `entries` must be sorted by `compareEntries`. */
export function indexHarvestDates(
  entries: readonly Entry[],
  products: readonly MyProduct[],
  day: Day,
): HarvestDateIndex {
  const year = getYear(day);
  const index = new Map<string, HarvestDate>();
  for (const entry of getEntriesInRange(entries, addDays(day, -MAX_PHI_DAYS), day)) {
    if (entry.status !== 'done') continue;
    const entryDate = getTreatmentHarvestDate(entry, products);
    const date = getYear(getEntryDay(entry)) === year ? entryDate : carryIntoYear(entryDate, year);
    for (const plotId of entry.plotIds) {
      const mergedDate = mergeHarvestDates([index.get(plotId), date]);
      if (mergedDate) index.set(plotId, mergedDate);
    }
  }
  return index;
}

/** Returns null when nothing with an interval was applied to the plot's ground this season. */
export function getPlotHarvestDate(
  plot: Plot,
  plots: readonly Plot[],
  index: HarvestDateIndex,
): HarvestDate | null {
  return mergeHarvestDates([...getOverlappingPlotIds(plot, plots)].map((id) => index.get(id)));
}

export function checkHarvest(date: HarvestDate | null, harvestDay: Day): HarvestCheck {
  if (date?.earliestDay && harvestDay < date.earliestDay) {
    return {
      status: 'warning',
      earliestDay: date.earliestDay,
      isLowerBound: date.hasUnknownInterval,
    };
  }
  return date?.hasUnknownInterval ? { status: 'unknown' } : { status: 'ok' };
}
