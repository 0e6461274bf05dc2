/** Which entries and plots an export covers, and the current records that complete snapshots. */
import type { Day } from '@/src/core/dates';
import { Decimal, sumDecimals } from '@/src/core/decimal';

import { findLabelValue } from '../checks/labelValues';
import { findCrop } from '../crops';
import { getEntriesInRange } from '../entries';
import { getOverlappingPlotIds } from '../ground';
import type {
  Contractor,
  Entry,
  MyProduct,
  Plot,
  ProductLine,
  TreatedPlot,
  TreatmentDetail,
} from '../records';
import { indexProductsByRef } from '../stock/purchases';
import { findThreatById } from '../threats';
import { completeEntry } from '../treatments/treatedPlots';

export type ExportKind = 'statutory' | 'journal';

export interface ExportRecords {
  /** Sorted by `compareEntries`. */
  entries: readonly Entry[];
  plots: readonly Plot[];
  products: readonly MyProduct[];
  contractors: readonly Contractor[];
}

export interface ExportOptions {
  kind: ExportKind;
  /** Both days are included. */
  fromDay: Day;
  toDay: Day;
  /** Empty for every plot. */
  plotIds: readonly string[];
}

export interface ExportScope {
  /** Oldest first. Each treatment of a plot has `treatedPlots`. */
  entries: Entry[];
  /** The entries of the same period and plots that this kind of export leaves out. */
  excludedEntries: Entry[];
  /** The chosen plots with their parents and quarters, or null for every plot. */
  plotIds: ReadonlySet<string> | null;
  plotsById: ReadonlyMap<string, Plot>;
  productsByRef: ReadonlyMap<string, MyProduct>;
  contractorsById: ReadonlyMap<string, Contractor>;
}

const SHARE_SIGNIFICANT_DIGITS = 6;

function isStatutoryTreatment({ status, treatment }: Entry): boolean {
  return status === 'done' && treatment?.kind === 'protection';
}

export function createExportScope(records: ExportRecords, options: ExportOptions): ExportScope {
  const chosenPlots = records.plots.filter(({ id }) => options.plotIds.includes(id));
  const plotIds = options.plotIds.length
    ? new Set(chosenPlots.flatMap((plot) => [...getOverlappingPlotIds(plot, records.plots)]))
    : null;
  const entries = getEntriesInRange(records.entries, options.fromDay, options.toDay)
    .filter((entry) => !plotIds || entry.plotIds.some((plotId) => plotIds.has(plotId)))
    .map((entry) => completeEntry(entry, records.plots))
    .reverse();
  const isExported = (entry: Entry): boolean =>
    options.kind === 'journal' || isStatutoryTreatment(entry);
  return {
    entries: entries.filter(isExported),
    excludedEntries: entries.filter((entry) => !isExported(entry)),
    plotIds,
    plotsById: new Map(records.plots.map((plot) => [plot.id, plot])),
    productsByRef: indexProductsByRef(records.products),
    contractorsById: new Map(records.contractors.map((contractor) => [contractor.id, contractor])),
  };
}

/** Fills only the fields that the snapshot lacks. A quarter inherits its plot's location. */
function completeTreatedPlot(snapshot: TreatedPlot, scope: ExportScope): TreatedPlot {
  const plot = scope.plotsById.get(snapshot.plotId);
  const parent = plot?.parentId ? scope.plotsById.get(plot.parentId) : undefined;
  // After replanting, the plot's code belongs to another crop.
  const plotEppoCode = plot?.crop === snapshot.crop ? plot.eppoCode : null;
  return {
    ...snapshot,
    parcelIds: [snapshot, plot, parent].find((source) => source?.parcelIds.length)?.parcelIds ?? [],
    aidFieldLabel: snapshot.aidFieldLabel || plot?.aidFieldLabel || parent?.aidFieldLabel || null,
    eppoCode: snapshot.eppoCode || plotEppoCode || findCrop(snapshot.crop)?.eppoCode || null,
  };
}

/** Returns the entry's plots within the scope. Only a treatment has snapshots of them. */
export function getExportedPlots(entry: Entry, scope: ExportScope): TreatedPlot[] {
  const snapshots: TreatedPlot[] =
    entry.treatment?.treatedPlots ??
    entry.plotIds.flatMap((plotId) => {
      const plot = scope.plotsById.get(plotId);
      return plot ? { ...plot, plotId } : [];
    });
  return snapshots
    .filter(({ plotId }) => !scope.plotIds || scope.plotIds.has(plotId))
    .map((snapshot) => completeTreatedPlot(snapshot, scope));
}

/** Returns the part of `treatedQuantity` that belongs to `plots`, in proportion to their area. */
export function calculateQuantityShare(
  { treatedQuantity, treatedPlots }: TreatmentDetail,
  plots: readonly TreatedPlot[],
): string | null {
  if (!treatedQuantity) return null;
  if (plots.length === 0 || plots.length === treatedPlots.length) return treatedQuantity;
  return new Decimal(treatedQuantity)
    .times(sumDecimals(plots.map(({ areaHa }) => areaHa)))
    .dividedBy(sumDecimals(treatedPlots.map(({ areaHa }) => areaHa)))
    .toSignificantDigits(SHARE_SIGNIFICANT_DIGITS)
    .toString();
}

export function getPermitNo(line: ProductLine, scope: ExportScope): string | null {
  return line.permitNo || scope.productsByRef.get(line.productRef)?.permitNo || null;
}

/** A line without an interval takes the one that the user has since typed from the label. */
export function getPhiDays(
  line: ProductLine,
  plot: TreatedPlot | null,
  scope: ExportScope,
): number | null {
  const product = scope.productsByRef.get(line.productRef) ?? null;
  return (
    line.phiDays ??
    (plot && findLabelValue({ product, registerProduct: null }, plot.crop, 'phiDays'))
  );
}

export function getReason(line: ProductLine, { threatId }: TreatmentDetail): string | null {
  return line.reason || findThreatById(threatId)?.name || null;
}

export function getContractorName(entry: Entry, scope: ExportScope): string | null {
  const contractor = entry.contractorId ? scope.contractorsById.get(entry.contractorId) : undefined;
  return entry.treatment?.contractorName || contractor?.name || null;
}
