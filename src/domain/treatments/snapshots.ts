/** The copies of plot, product and contractor data that keep a done treatment's record fixed. */
import { sumDecimals } from '@/src/core/decimal';

import { findPhiDays, type LabelSources } from '../checks/labelValues';
import { removeCoveredQuarters } from '../ground';
import type { Contractor, Entry, MyProduct, Plot, ProductLine, TreatedPlot } from '../records';
import { findLineProduct } from './lineProducts';
import { completeTreatment, createPlotSnapshot, listTreatedCrops } from './treatedPlots';

/**
 * Returns snapshots of the ground in `plotIds`, without a quarter whose parent is also there. A
 * plot in `keptSnapshots` keeps them, even if it has since been changed, moved or deleted.
 */
export function resolveTreatedPlots(
  plotIds: readonly string[],
  plots: readonly Plot[],
  keptSnapshots: readonly TreatedPlot[],
): TreatedPlot[] {
  const plotsById = new Map(plots.map((plot) => [plot.id, plot]));
  const keptPlotIds = new Set(keptSnapshots.map(({ plotId }) => plotId));
  const uncoveredPlots = new Set(
    removeCoveredQuarters(plotIds.flatMap((id) => plotsById.get(id) ?? [])),
  );
  return plotIds.flatMap((plotId) => {
    const plot = plotsById.get(plotId);
    const snapshots = keptSnapshots.filter((snapshot) => snapshot.plotId === plotId);
    if (!plot) return snapshots;
    if (uncoveredPlots.has(plot))
      return snapshots.length > 0 ? snapshots : createPlotSnapshot(plot, plots);
    return plot.parentId && keptPlotIds.has(plot.parentId) ? snapshots : [];
  });
}

/** Joins the snapshots that share a plot id, as they do after entries are moved to another plot. */
export function mergeTreatedPlots(treatedPlots: readonly TreatedPlot[]): TreatedPlot[] {
  const mergedPlots = new Map<string, TreatedPlot>();
  for (const snapshot of treatedPlots) {
    const merged = mergedPlots.get(snapshot.plotId);
    mergedPlots.set(
      snapshot.plotId,
      merged
        ? { ...merged, areaHa: sumDecimals([merged.areaHa, snapshot.areaHa]).toString() }
        : snapshot,
    );
  }
  return [...mergedPlots.values()];
}

/** Sets the treated area of each plot in `areasHa`. An unchanged area leaves its snapshots as they are. */
export function applyTreatedAreas(
  treatedPlots: readonly TreatedPlot[],
  areasHa: ReadonlyMap<string, string>,
): TreatedPlot[] {
  return mergeTreatedPlots(treatedPlots).flatMap((merged) => {
    const areaHa = areasHa.get(merged.plotId) ?? merged.areaHa;
    return areaHa === merged.areaHa
      ? treatedPlots.filter(({ plotId }) => plotId === merged.plotId)
      : { ...merged, areaHa };
  });
}

/** Takes the product's current name, permit number and interval. A deleted product changes nothing. */
export function refreshLineSnapshot(
  line: ProductLine,
  sources: LabelSources,
  crops: readonly string[],
): ProductLine {
  const { product, registerProduct } = sources;
  return {
    ...line,
    productRef: product?.id ?? line.productRef,
    productName: product?.name ?? line.productName,
    permitNo: product?.permitNo ?? registerProduct?.permitNo ?? line.permitNo,
    phiDays: findPhiDays(sources, crops) ?? line.phiDays,
  };
}

export interface CurrentRecords {
  plots: readonly Plot[];
  products: readonly MyProduct[];
  contractors: readonly Contractor[];
}

/** Brings a plan's snapshots up to date at the moment when it is done. Treated areas stay as planned. */
export function refreshSnapshots(
  entry: Entry,
  { plots, products, contractors }: CurrentRecords,
): Entry {
  const { treatment } = entry;
  if (!treatment) return entry;
  const treatedPlots = completeTreatment(treatment, entry, plots).treatedPlots.map((snapshot) => {
    const plot = plots.find(({ id }) => id === snapshot.plotId);
    return plot ? { ...createPlotSnapshot(plot, plots), areaHa: snapshot.areaHa } : snapshot;
  });
  const crops = listTreatedCrops({ treatedPlots });
  const productLines = treatment.productLines.map((line) =>
    refreshLineSnapshot(
      line,
      { product: findLineProduct(products, line), registerProduct: null },
      crops,
    ),
  );
  const contractorName =
    contractors.find(({ id }) => id === entry.contractorId)?.name ?? treatment.contractorName;
  return { ...entry, treatment: { ...treatment, treatedPlots, productLines, contractorName } };
}
