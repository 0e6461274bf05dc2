/** The plot tree, cadastral parcel ids, and what deleting a plot does to its entries. */
import type { Day } from '@/src/core/dates';
import { Decimal, sumDecimals } from '@/src/core/decimal';

import { getEntriesInRange } from './entries';
import { getQuarters } from './ground';
import type { Entry, Plot, TreatedPlot } from './records';
import { mergeTreatedPlots } from './treatments/snapshots';
import { completeTreatment, createPlotSnapshot } from './treatments/treatedPlots';

export interface PlotNode {
  plot: Plot;
  quarters: Plot[];
}

export interface PlotListItem extends PlotNode {
  /** True for a quarter that is listed under its parent. */
  isNested: boolean;
}

/** Commune (TERYT), precinct, an optional map sheet, and the parcel number. */
const PARCEL_ID_PATTERN = /^\d{6}_\d\.\d{4}\.(?:AR_\d+\.)?\d+(?:\/\d+)*$/;

/** Splits on commas, semicolons and line breaks, and drops blanks and duplicates. */
export function parseParcelIds(text: string): string[] {
  return [
    ...new Set(
      text
        .split(/[,;\n]/)
        .map((parcelId) => parcelId.trim())
        .filter(Boolean),
    ),
  ];
}

export function isStandardParcelId(parcelId: string): boolean {
  return PARCEL_ID_PATTERN.test(parcelId);
}

/** Nests quarters in the order of `plots`. A quarter whose parent is absent becomes a root. */
export function buildPlotTree(plots: readonly Plot[]): PlotNode[] {
  const rootIds = new Set(plots.filter(({ parentId }) => !parentId).map(({ id }) => id));
  return plots
    .filter(({ parentId }) => !parentId || !rootIds.has(parentId))
    .map((plot) => ({ plot, quarters: rootIds.has(plot.id) ? getQuarters(plot.id, plots) : [] }));
}

export function listPlotRows(node: PlotNode): PlotListItem[] {
  return [
    { ...node, isNested: false },
    ...node.quarters.map((plot) => ({ plot, quarters: [], isNested: true })),
  ];
}

export function getPlotWithQuarters(plot: Plot, plots: readonly Plot[]): Plot[] {
  return [plot, ...getQuarters(plot.id, plots)];
}

interface EditedGround {
  /** Undefined for a new plot. */
  id?: string;
  parent?: Plot;
  areaHa: Decimal;
}

/** Returns both areas when, after the edit, the active quarters add up to more than their plot. */
export function findAreaOverflow(
  { id, parent, areaHa }: EditedGround,
  plots: readonly Plot[],
): { quartersAreaHa: Decimal; plotAreaHa: Decimal } | null {
  const rootId = parent?.id ?? id;
  if (!rootId) return null;
  const otherQuarters = getQuarters(rootId, plots).filter(
    (quarter) => !quarter.archived && quarter.id !== id,
  );
  const quartersAreaHa = sumDecimals(otherQuarters.map((quarter) => quarter.areaHa)).plus(
    parent ? areaHa : 0,
  );
  const plotAreaHa = parent ? new Decimal(parent.areaHa) : areaHa;
  return quartersAreaHa.gt(plotAreaHa) ? { quartersAreaHa, plotAreaHa } : null;
}

/** Maps each plot id to its earliest planned treatment from `today` on. */
export function indexNextTreatments(entries: readonly Entry[], today: Day): Map<string, Entry> {
  const nextTreatments = new Map<string, Entry>();
  // Entries run newest first, so the last one set for a plot is its earliest.
  for (const entry of getEntriesInRange(entries, today, null)) {
    if (entry.type !== 'treatment' || entry.status !== 'planned') continue;
    for (const plotId of entry.plotIds) nextTreatments.set(plotId, entry);
  }
  return nextTreatments;
}

/** Returns the changed records: archiving a plot archives its quarters. */
export function archivePlot(plot: Plot, plots: readonly Plot[]): Plot[] {
  return getPlotWithQuarters(plot, plots)
    .filter(({ archived }) => !archived)
    .map((changedPlot) => ({ ...changedPlot, archived: true }));
}

/** Returns the changed records: a plot returns with its quarters, and a quarter with its parent. */
export function restorePlot(plot: Plot, plots: readonly Plot[]): Plot[] {
  return [...plots.filter(({ id }) => id === plot.parentId), ...getPlotWithQuarters(plot, plots)]
    .filter(({ archived }) => archived)
    .map((changedPlot) => ({ ...changedPlot, archived: false }));
}

/** Returns the entries that name `plot` or one of its quarters. Any of them blocks its deletion. */
export function findBlockingEntries(
  plot: Plot,
  plots: readonly Plot[],
  entries: readonly Entry[],
): Entry[] {
  const plotIds = new Set(getPlotWithQuarters(plot, plots).map(({ id }) => id));
  return entries.filter((entry) => entry.plotIds.some((plotId) => plotIds.has(plotId)));
}

/** A plan describes future work, so its rows for `target` merge and take the target's details. */
function mergePlannedRows(
  treatedPlots: readonly TreatedPlot[],
  target: Plot,
  plots: readonly Plot[],
): TreatedPlot[] {
  return mergeTreatedPlots(treatedPlots).map((row) =>
    row.plotId === target.id ? { ...createPlotSnapshot(target, plots), areaHa: row.areaHa } : row,
  );
}

/**
 * Links `entry` to `target` instead of `sourceIds`. The treated area never changes. A done or
 * cancelled treatment keeps every snapshot row, so several rows may then share one `plotId`.
 */
export function reassignEntry(
  entry: Entry,
  sourceIds: ReadonlySet<string>,
  target: Plot,
  plots: readonly Plot[],
): Entry {
  const replaceId = (plotId: string): string => (sourceIds.has(plotId) ? target.id : plotId);
  const plotIds = [...new Set(entry.plotIds.map(replaceId))];
  if (!entry.treatment) return { ...entry, plotIds };

  const rows = completeTreatment(entry.treatment, entry, plots).treatedPlots.map((row) => ({
    ...row,
    plotId: replaceId(row.plotId),
  }));
  const treatedPlots = entry.status === 'planned' ? mergePlannedRows(rows, target, plots) : rows;
  return { ...entry, plotIds, treatment: { ...entry.treatment, treatedPlots } };
}
