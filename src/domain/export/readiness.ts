/** What the statutory record still lacks, and the record in which to enter it. */
import { getDoseBasis, inferMeasure } from '../doses';
import type { Entry, ProductLine, TreatedPlot, TreatmentDetail } from '../records';
import { getExportedPlots, getPermitNo, getReason, type ExportScope } from './scope';

export type MissingField =
  | 'parcelId'
  | 'eppoCode'
  | 'permitNo'
  | 'reason'
  | 'waterRate'
  | 'doseUnit'
  | 'treatedQuantity'
  | 'plot';

/** A value entered in a plot or a product completes every treatment that lacks it. */
export interface GapTarget {
  kind: 'plots' | 'products' | 'entries';
  id: string;
  /** The plot or product that lacks the value. */
  name: string;
}

interface Gap {
  field: MissingField;
  target: GapTarget;
}

export interface ReadinessGap extends Gap {
  /** The affected treatments, oldest first. */
  entries: Entry[];
}

export interface Readiness {
  treatmentCount: number;
  completeCount: number;
  /** The gap that affects the most treatments comes first. */
  gaps: ReadinessGap[];
}

function findPlotGaps(treatedPlot: TreatedPlot, entry: Entry, scope: ExportScope): Gap[] {
  const plot = scope.plotsById.get(treatedPlot.plotId);
  const parent = plot?.parentId ? scope.plotsById.get(plot.parentId) : undefined;
  const createTarget = (source: { id: string; name: string } | undefined): GapTarget =>
    source
      ? { kind: 'plots', id: source.id, name: source.name }
      : { kind: 'entries', id: entry.id, name: treatedPlot.name };
  const gaps: Gap[] = [];
  if (treatedPlot.parcelIds.length === 0) {
    gaps.push({ field: 'parcelId', target: createTarget(parent ?? plot) });
  }
  if (!treatedPlot.eppoCode) {
    const source = plot?.crop === treatedPlot.crop ? plot : undefined;
    gaps.push({ field: 'eppoCode', target: createTarget(source) });
  }
  return gaps;
}

function lacksTreatedQuantity(line: ProductLine, treatment: TreatmentDetail): boolean {
  const basis = getDoseBasis(line.doseUnit);
  const unit = treatment.treatedQuantity ? treatment.treatedQuantityUnit : null;
  if (basis === 'm3') return unit !== 'm3';
  return basis === '100kg' && unit !== 'kg' && unit !== 't';
}

function findLineGaps(
  line: ProductLine,
  entry: Entry,
  treatment: TreatmentDetail,
  scope: ExportScope,
): Gap[] {
  const entryTarget: GapTarget = { kind: 'entries', id: entry.id, name: line.productName };
  const gaps: Gap[] = [];
  const product = scope.productsByRef.get(line.productRef);
  // A fertiliser or an adjuvant in the tank mix has no permit and needs no entry in the record.
  if (product && product.kind !== 'ppp') return gaps;
  if (!getPermitNo(line, scope)) {
    gaps.push({
      field: 'permitNo',
      target: product ? { kind: 'products', id: product.id, name: product.name } : entryTarget,
    });
  }
  if (!getReason(line, treatment)) gaps.push({ field: 'reason', target: entryTarget });
  if (getDoseBasis(line.doseUnit) === 'waterL' && !treatment.waterLHa) {
    gaps.push({ field: 'waterRate', target: entryTarget });
  }
  if (line.doseUnit === '%' && inferMeasure(line.productName) === 'lOrKg') {
    gaps.push({ field: 'doseUnit', target: entryTarget });
  }
  if (lacksTreatedQuantity(line, treatment)) {
    gaps.push({ field: 'treatedQuantity', target: entryTarget });
  }
  return gaps;
}

function findEntryGaps(entry: Entry, scope: ExportScope): Gap[] {
  const { treatment } = entry;
  if (!treatment) return [];
  const plots = getExportedPlots(entry, scope);
  const gaps = [
    ...plots.flatMap((plot) => findPlotGaps(plot, entry, scope)),
    ...treatment.productLines.flatMap((line) => findLineGaps(line, entry, treatment, scope)),
  ];
  if (plots.length === 0) {
    const name = treatment.productLines.map(({ productName }) => productName).join(' + ');
    gaps.push({ field: 'plot', target: { kind: 'entries', id: entry.id, name } });
  }
  return gaps;
}

/** `scope` must be that of a statutory export. */
export function assessReadiness(scope: ExportScope): Readiness {
  const gapsByKey = new Map<string, ReadinessGap>();
  let completeCount = 0;
  for (const entry of scope.entries) {
    const entryGaps = findEntryGaps(entry, scope);
    if (entryGaps.length === 0) completeCount++;
    for (const gap of entryGaps) {
      const key = `${gap.field} ${gap.target.id}`;
      const entries = gapsByKey.get(key)?.entries;
      if (!entries) gapsByKey.set(key, { ...gap, entries: [entry] });
      else if (entries.at(-1) !== entry) entries.push(entry);
    }
  }
  return {
    treatmentCount: scope.entries.length,
    completeCount,
    gaps: [...gapsByKey.values()].sort(
      (first, second) => second.entries.length - first.entries.length,
    ),
  };
}
