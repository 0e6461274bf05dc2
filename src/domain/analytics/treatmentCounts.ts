import { compareText } from '@/src/core/text';

import type { Entry, Plot } from '../records';

export interface PlotTreatmentCount {
  plot: Plot;
  /** Treatments of the plot or of any of its quarters, each counted once. */
  count: number;
  /** Empty when every treatment covered the whole plot. */
  quarters: { plot: Plot; count: number }[];
}

function incrementCount(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

/** Counts done treatments per top-level plot, the most treated first. */
export function countTreatmentsPerPlot(
  entries: readonly Entry[],
  plotsById: ReadonlyMap<string, Plot>,
): PlotTreatmentCount[] {
  const rootCounts = new Map<string, number>();
  const directCounts = new Map<string, number>();
  for (const { treatment, status, plotIds } of entries) {
    if (!treatment || status !== 'done') continue;
    const rootIds = new Set<string>();
    for (const plotId of plotIds) {
      const parentId = plotsById.get(plotId)?.parentId;
      rootIds.add(parentId ?? plotId);
      if (!parentId || !plotIds.includes(parentId)) incrementCount(directCounts, plotId);
    }
    for (const rootId of rootIds) incrementCount(rootCounts, rootId);
  }
  const plots = [...plotsById.values()];
  return plots
    .flatMap((plot) => {
      const count = rootCounts.get(plot.id);
      if (!count) return [];
      const wholePlotCount = directCounts.get(plot.id) ?? 0;
      const quarters = (wholePlotCount === count ? [] : plots)
        .filter(({ id, parentId, archived }) => {
          return parentId === plot.id && (!archived || directCounts.has(id));
        })
        .map((quarter) => ({
          plot: quarter,
          count: wholePlotCount + (directCounts.get(quarter.id) ?? 0),
        }));
      return [{ plot, count, quarters }];
    })
    .sort(
      (first, second) =>
        second.count - first.count || compareText(first.plot.name, second.plot.name),
    );
}
