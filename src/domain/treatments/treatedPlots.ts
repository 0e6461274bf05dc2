/** The ground and the crops that a treatment covers. */
import { Decimal } from '@/src/core/decimal';

import { getQuarters, removeCoveredQuarters } from '../ground';
import type { Entry, Plot, TreatedPlot, TreatmentDetail } from '../records';

/** A quarter without a location of its own stores that of its parent in `plots`. */
export function createPlotSnapshot(plot: Plot, plots: readonly Plot[]): TreatedPlot {
  const { id: plotId, areaHa, name, crop, eppoCode } = plot;
  const parent = plots.find(({ id }) => id === plot.parentId);
  const { parcelIds } = plot.parcelIds.length === 0 && parent ? parent : plot;
  const aidFieldLabel = plot.aidFieldLabel ?? parent?.aidFieldLabel ?? null;
  return { plotId, areaHa, name, crop, eppoCode, parcelIds, aidFieldLabel };
}

/** The API accepts a treatment without snapshots, which then covers its plots as they are now. */
export function completeTreatment(
  treatment: TreatmentDetail,
  { plotIds }: Pick<Entry, 'plotIds'>,
  plots: readonly Plot[],
): TreatmentDetail {
  if (treatment.treatedPlots.length > 0) return treatment;
  const entryPlots = plots.filter(({ id }) => plotIds.includes(id));
  const treatedPlots = removeCoveredQuarters(entryPlots).map((plot) =>
    createPlotSnapshot(plot, plots),
  );
  return { ...treatment, treatedPlots };
}

/** Returns `entry` itself, unless it is a treatment without snapshots. */
export function completeEntry(entry: Entry, plots: readonly Plot[]): Entry {
  if (entry.treatment?.treatedPlots.length !== 0) return entry;
  return { ...entry, treatment: completeTreatment(entry.treatment, entry, plots) };
}

export function listTreatedCrops({
  treatedPlots,
}: {
  treatedPlots: readonly TreatedPlot[];
}): string[] {
  return [...new Set(treatedPlots.map(({ crop }) => crop))];
}

/** Adds the crops of the quarters of each wholly treated plot, which its snapshot does not name. */
export function listCoveredCrops(
  treatedPlots: readonly TreatedPlot[],
  plots: readonly Plot[],
): string[] {
  const crops = treatedPlots.flatMap(({ plotId, areaHa, crop }) => {
    const plot = plots.find(({ id }) => id === plotId);
    const isWhole = plot && !plot.parentId && new Decimal(areaHa).gte(plot.areaHa);
    const quarters = isWhole ? getQuarters(plotId, plots).filter(({ archived }) => !archived) : [];
    return [crop, ...quarters.map((quarter) => quarter.crop)];
  });
  return [...new Set(crops)];
}
