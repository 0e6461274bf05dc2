/** How much of each product the done treatments have used. */
import { Decimal } from '@/src/core/decimal';

import { calculateTotalAmount, getTreatmentExtent, type Measure } from '../doses';
import type { Entry, Plot, ProductLine, TreatmentDetail } from '../records';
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

interface LineGroup {
  line: ProductLine;
  treatment: TreatmentDetail;
  lineCount: number;
}

export const EMPTY_USAGE: Usage = { entries: [], plots: [], byProductRef: new Map() };

const ZERO = new Decimal(0);

/** Groups the done product lines that use the same amount, because decimal arithmetic is slow. */
function groupLines(entries: readonly Entry[], plots: readonly Plot[]): LineGroup[] {
  const groups = new Map<string, LineGroup>();
  for (const entry of entries) {
    if (entry.status !== 'done' || !entry.treatment) continue;
    const treatment = completeTreatment(entry.treatment, entry, plots);
    const { treatedPlots, waterLHa, treatedQuantity, treatedQuantityUnit } = treatment;
    const areas = treatedPlots.map(({ areaHa }) => areaHa).join('+');
    const extentKey = `${areas} ${waterLHa} ${treatedQuantity} ${treatedQuantityUnit}`;
    for (const line of treatment.productLines) {
      const key = `${extentKey} ${line.dose} ${line.doseUnit} ${line.productRef} ${line.productName}`;
      const group = groups.get(key);
      if (group) group.lineCount += 1;
      else groups.set(key, { line, treatment, lineCount: 1 });
    }
  }
  return [...groups.values()];
}

function applyEntries(
  usages: Map<string, MutableProductUsage>,
  entries: readonly Entry[],
  plots: readonly Plot[],
  sign: 1 | -1,
): void {
  for (const { line, treatment, lineCount } of groupLines(entries, plots)) {
    const usage = usages.get(line.productRef) ?? { amounts: new Map(), unknownLineCount: 0 };
    usages.set(line.productRef, usage);
    const amount = calculateTotalAmount(line, getTreatmentExtent(treatment));
    if (amount) {
      const total: Decimal = usage.amounts.get(amount.measure) ?? ZERO;
      usage.amounts.set(amount.measure, total.plus(amount.value.times(sign * lineCount)));
    } else {
      usage.unknownLineCount += sign * lineCount;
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
    const affected = previous.entries.filter(
      ({ treatment }) => treatment?.treatedPlots.length === 0,
    );
    applyEntries(byProductRef, affected, previous.plots, -1);
    applyEntries(byProductRef, affected, plots, 1);
  }
  const { removed, added } = diffEntries(previous.entries, entries);
  applyEntries(byProductRef, removed, plots, -1);
  applyEntries(byProductRef, added, plots, 1);
  return { entries, plots, byProductRef };
}
