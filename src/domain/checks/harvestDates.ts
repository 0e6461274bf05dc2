/** The earliest harvest date of a treatment and of a plot, and the check of a harvest against it. */
import { addDays, getYear, type Day, type WallClock } from '@/src/core/dates';

import { getEntriesInRange, getEntryDay, getEntryWallClock } from '../entries';
import { getOverlappingPlotIds } from '../ground';
import type { Entry, MyProduct, Plot, ProductLine, TreatmentDetail } from '../records';
import { findLineProduct } from '../treatments/lineProducts';
import type { CurrentRecords } from '../treatments/snapshots';
import { completeTreatment, listTreatedCrops } from '../treatments/treatedPlots';
import { findLabelValue } from './labelValues';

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

/**
 * A line stores the longest interval of its treatment's crops, so with several crops the label value
 * of `crop` may shorten it. A line without an interval takes the one that the user has since typed.
 */
function findLineInterval(
  line: ProductLine,
  product: MyProduct | null,
  crop: string | undefined,
  hasSeveralCrops: boolean,
): number | null {
  const labelDays =
    crop === undefined ? null : findLabelValue({ product, registerProduct: null }, crop, 'phiDays');
  if (typeof line.phiDays !== 'number') return labelDays;
  return hasSeveralCrops && labelDays !== null ? Math.min(labelDays, line.phiDays) : line.phiDays;
}

function getCropHarvestDate(
  entry: DatedTreatment,
  products: readonly MyProduct[],
  crop: string | undefined,
): HarvestDate | null {
  const { treatment } = entry;
  if (!treatment) return null;
  const hasSeveralCrops = treatment.treatedPlots.some((plot) => plot.crop !== crop);
  return mergeHarvestDates(
    treatment.productLines.map((line) => {
      const product = findLineProduct(products, line);
      const phiDays = findLineInterval(line, product, crop, hasSeveralCrops);
      if (phiDays !== null)
        return { earliestDay: addDays(getEntryDay(entry), phiDays), hasUnknownInterval: false };
      const isProtectionProduct = product
        ? product.kind === 'ppp'
        : treatment.kind === 'protection';
      return isProtectionProduct ? { earliestDay: null, hasUnknownInterval: true } : null;
    }),
  );
}

/** Returns the latest date over the treated crops, or null when no product has an interval. */
export function getTreatmentHarvestDate(
  entry: DatedTreatment,
  products: readonly MyProduct[],
): HarvestDate | null {
  const crops = entry.treatment ? listTreatedCrops(entry.treatment) : [];
  return crops.length === 0
    ? getCropHarvestDate(entry, products, undefined)
    : mergeHarvestDates(crops.map((crop) => getCropHarvestDate(entry, products, crop)));
}

/** Of an earlier season's treatment, only an interval that reaches into `year` still matters. */
function carryIntoYear(date: HarvestDate | null, year: number): HarvestDate | null {
  if (!date?.earliestDay || getYear(date.earliestDay) < year) return null;
  return { earliestDay: date.earliestDay, hasUnknownInterval: false };
}

/** Indexes by plot id the done treatments up to `until`. `entries` must be sorted by `compareEntries`. */
export function indexHarvestDates(
  entries: readonly Entry[],
  { plots, products }: Pick<CurrentRecords, 'plots' | 'products'>,
  until: WallClock,
): HarvestDateIndex {
  const year = getYear(until.day);
  const index = new Map<string, HarvestDate>();
  for (const entry of getEntriesInRange(entries, addDays(until.day, -MAX_PHI_DAYS), until.day)) {
    if (entry.status !== 'done' || !entry.treatment) continue;
    const { day, time } = getEntryWallClock(entry);
    if (day === until.day && time > until.time) continue;
    const treatment = completeTreatment(entry.treatment, entry, plots);
    const completedEntry = treatment === entry.treatment ? entry : { ...entry, treatment };
    const datesByCrop = new Map(
      listTreatedCrops(treatment).map((crop) => [
        crop,
        getCropHarvestDate(completedEntry, products, crop),
      ]),
    );
    const cropsByPlotId = new Map(treatment.treatedPlots.map(({ plotId, crop }) => [plotId, crop]));
    for (const plotId of entry.plotIds) {
      const crop = cropsByPlotId.get(plotId);
      // A quarter picked together with its plot has no snapshot.
      const plotDate =
        crop === undefined
          ? getTreatmentHarvestDate(completedEntry, products)
          : (datesByCrop.get(crop) ?? null);
      const date = getYear(day) === year ? plotDate : carryIntoYear(plotDate, year);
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
