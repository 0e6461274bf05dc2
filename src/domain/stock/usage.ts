/** How much of each product the done treatments have used. */
import { Decimal } from '@/src/core/decimal';

import { calculateTotalAmount, getTreatmentExtent, type Measure } from '../doses';
import type { Entry, Plot } from '../records';
import { completeTreatment } from '../treatments/treatedPlots';

export interface ProductUsage {
  amounts: ReadonlyMap<Measure, Decimal>;
  /** Product lines whose amount is unknown, such as a concentration without a water rate. */
  unknownLineCount: number;
}

export interface Usage {
  /** The entries that `byProductRef` sums. */
  entries: readonly Entry[];
  /** The source of the area of each treatment that has no snapshots. */
  plots: readonly Plot[];
  byProductRef: ReadonlyMap<string, ProductUsage>;
}

interface MutableProductUsage extends ProductUsage {
  amounts: Map<Measure, Decimal>;
}

export const EMPTY_USAGE: Usage = { entries: [], plots: [], byProductRef: new Map() };

const ZERO = new Decimal(0);

function applyEntry(
  usages: Map<string, MutableProductUsage>,
  entry: Entry,
  plots: readonly Plot[],
  sign: 1 | -1,
): void {
  if (entry.status !== 'done' || !entry.treatment) return;
  const extent = getTreatmentExtent(completeTreatment(entry.treatment, entry, plots));
  for (const line of entry.treatment.productLines) {
    const usage = usages.get(line.productRef) ?? { amounts: new Map(), unknownLineCount: 0 };
    usages.set(line.productRef, usage);
    const amount = calculateTotalAmount(line, extent);
    if (amount) {
      const total: Decimal = usage.amounts.get(amount.measure) ?? ZERO;
      const { measure, value } = amount;
      usage.amounts.set(measure, sign > 0 ? total.plus(value) : total.minus(value));
    } else {
      usage.unknownLineCount += sign;
    }
  }
}

/** Compares by identity, after skipping the common prefix and suffix. */
function diffEntries(
  previous: readonly Entry[],
  next: readonly Entry[],
): { removed: Entry[]; added: Entry[] } {
  let startIndex = 0;
  let previousEndIndex = previous.length;
  let nextEndIndex = next.length;
  while (startIndex < previousEndIndex && previous[startIndex] === next[startIndex]) startIndex++;
  while (
    previousEndIndex > startIndex &&
    nextEndIndex > startIndex &&
    previous[previousEndIndex - 1] === next[nextEndIndex - 1]
  ) {
    previousEndIndex--;
    nextEndIndex--;
  }
  const removed = new Set(previous.slice(startIndex, previousEndIndex));
  const added = next.slice(startIndex, nextEndIndex).filter((entry) => !removed.delete(entry));
  return { removed: [...removed], added };
}

/** Returns the usage of `entries`, computing amounts only for those that differ from `previous`. */
export function updateUsage(
  previous: Usage,
  entries: readonly Entry[],
  plots: readonly Plot[],
): Usage {
  if (previous.entries === entries && previous.plots === plots) return previous;
  const byProductRef = new Map<string, MutableProductUsage>();
  for (const [productRef, usage] of previous.byProductRef) {
    byProductRef.set(productRef, { ...usage, amounts: new Map(usage.amounts) });
  }
  if (previous.plots !== plots) {
    for (const entry of previous.entries) {
      if (entry.treatment?.treatedPlots.length !== 0) continue;
      applyEntry(byProductRef, entry, previous.plots, -1);
      applyEntry(byProductRef, entry, plots, 1);
    }
  }
  const { removed, added } = diffEntries(previous.entries, entries);
  for (const entry of removed) applyEntry(byProductRef, entry, plots, -1);
  for (const entry of added) applyEntry(byProductRef, entry, plots, 1);
  return { entries, plots, byProductRef };
}
