import { getQuarters } from '../ground';
import type { Entry, Plot, ProductLine, TreatedPlot } from '../records';
import { listTreatedCrops } from '../treatments/treatedPlots';
import { findLabelValue, type LabelSources } from './labelValues';

export type ApplicationsCheck =
  | { status: 'unknown' }
  | {
      status: 'ok' | 'warning';
      plotName: string;
      applicationCount: number;
      maxApplications: number;
    };

/** Per plot id: the ids of the done treatments that applied one product to it. */
export type ApplicationIndex = ReadonlyMap<string, readonly string[]>;

/** `seasonEntries` are one calendar year's entries. `checkedEntryId` is left out of the index. */
export function indexApplications(
  seasonEntries: readonly Entry[],
  isProductLine: (line: ProductLine) => boolean,
  checkedEntryId: string,
): ApplicationIndex {
  const index = new Map<string, string[]>();
  for (const { id, status, plotIds, treatment } of seasonEntries) {
    if (status !== 'done' || id === checkedEntryId) continue;
    if (!treatment?.productLines.some(isProductLine)) continue;
    for (const plotId of plotIds) index.set(plotId, [...(index.get(plotId) ?? []), id]);
  }
  return index;
}

/** Counts the applications on the most treated part of a plot, so that sibling quarters never add up. */
function countApplications(
  plotId: string,
  plots: readonly Plot[],
  index: ApplicationIndex,
): number {
  const parentId = plots.find(({ id }) => id === plotId)?.parentId;
  const coveringIds = [...(index.get(plotId) ?? []), ...((parentId && index.get(parentId)) || [])];
  const quarterCounts = getQuarters(plotId, plots).map(
    ({ id }) => new Set([...coveringIds, ...(index.get(id) ?? [])]).size,
  );
  return Math.max(new Set(coveringIds).size, ...quarterCounts);
}

/** Counts the checked treatment too, and reports the plot that is closest to its limit, or furthest above. */
export function checkApplications(
  sources: LabelSources,
  treatedPlots: readonly TreatedPlot[],
  plots: readonly Plot[],
  index: ApplicationIndex,
): ApplicationsCheck {
  const limitsByCrop = new Map(
    listTreatedCrops({ treatedPlots }).map((crop) => [
      crop,
      findLabelValue(sources, crop, 'maxApplications'),
    ]),
  );
  const counts = treatedPlots
    .flatMap(({ plotId, name, crop }) => {
      const maxApplications = limitsByCrop.get(crop) ?? null;
      if (maxApplications === null) return [];
      return {
        plotName: name,
        maxApplications,
        applicationCount: countApplications(plotId, plots, index) + 1,
      };
    })
    .sort(
      (first, second) =>
        first.maxApplications -
        first.applicationCount -
        (second.maxApplications - second.applicationCount),
    );
  const [reportedCount] = counts;
  if (reportedCount && reportedCount.applicationCount > reportedCount.maxApplications)
    return { status: 'warning', ...reportedCount };
  return reportedCount && counts.length === treatedPlots.length
    ? { status: 'ok', ...reportedCount }
    : { status: 'unknown' };
}
