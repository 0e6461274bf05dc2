/** What quick entry takes from the latest treatments. */
import type { Day } from '@/src/core/dates';

import { findPartitionIndex, getEntryDay } from '../entries';
import type { Entry, MyProduct, Plot, ProductLine, TreatmentDetail } from '../records';
import { isLineOfProduct } from './lineProducts';

/** Bounds the look-back, so that its cost does not grow with the journal. */
const MAX_SCANNED_ENTRY_COUNT = 500;

/** Returns the latest entries up to `today`, newest first. `entries` must be sorted by `compareEntries`. */
export function listRecentEntries(entries: readonly Entry[], today: Day): Entry[] {
  const startIndex = findPartitionIndex(entries, (entry) => getEntryDay(entry) <= today);
  return entries
    .slice(startIndex, startIndex + MAX_SCANNED_ENTRY_COUNT)
    .filter(({ status }) => status !== 'cancelled');
}

export function findLastSpray(recentEntries: readonly Entry[]): Entry | null {
  return (
    recentEntries.find(
      ({ status, treatment }) => status === 'done' && treatment?.kind === 'protection',
    ) ?? null
  );
}

export interface ProductUse {
  line: ProductLine;
  treatment: TreatmentDetail;
}

/** Prefers the product's last use on one of `crops`. A use on another crop comes without its reason. */
export function findLastProductUse(
  recentEntries: readonly Entry[],
  product: MyProduct,
  crops: readonly string[],
): ProductUse | null {
  const uses = recentEntries.flatMap(({ treatment }) => {
    const line = treatment?.productLines.find((item) => isLineOfProduct(item, product));
    return treatment && line ? { line, treatment } : [];
  });
  const cropUse = uses.find(({ treatment }) =>
    treatment.treatedPlots.some(({ crop }) => crops.includes(crop)),
  );
  const use = cropUse ?? uses[0];
  if (!use) return null;
  return cropUse || crops.length === 0 ? use : { ...use, line: { ...use.line, reason: null } };
}

function sortByRecentIds<T extends { id: string }>(
  records: readonly T[],
  recentIds: readonly string[],
): T[] {
  const ranks = new Map([...new Set(recentIds)].map((id, index) => [id, index]));
  const getRank = ({ id }: T): number => ranks.get(id) ?? ranks.size;
  return [...records].sort((first, second) => getRank(first) - getRank(second));
}

export function sortPlotsByRecentUse(
  plots: readonly Plot[],
  recentEntries: readonly Entry[],
): Plot[] {
  return sortByRecentIds(
    plots,
    recentEntries.flatMap(({ plotIds }) => plotIds),
  );
}

export function sortProductsByRecentUse(
  products: readonly MyProduct[],
  recentEntries: readonly Entry[],
): MyProduct[] {
  const lines = recentEntries.flatMap(({ treatment }) => treatment?.productLines ?? []);
  return sortByRecentIds(
    products,
    lines.map(({ productRef }) => productRef),
  );
}
