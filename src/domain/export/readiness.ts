/** What the statutory record still lacks, and the record in which to enter it. */
import { normalizeDose } from '../doses';
import type { Entry, ProductLine, TreatedPlot, TreatmentDetail } from '../records';
import { getLineRegisterId } from '../treatments/lineProducts';
import { getExportedPlots, getPermitNo, getReason, type ExportScope } from './scope';

export type MissingField =
  | 'parcelId'
  | 'eppoCode'
  | 'permitNo'
  | 'reason'
  | 'waterRate'
  | 'doseUnit'
  | 'doseBasis'
  | 'treatedQuantity'
  | 'plot'
  | 'product'
  | 'treatmentKind';

/** A value entered in a plot or a product completes every treatment that lacks it. */
interface GapTarget {
  /** `crops`: a crop that only snapshots still name. Its `id` is that name. */
  kind: 'plots' | 'crops' | 'products' | 'register' | 'entries';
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
  const locationSource = parent ?? plot;
  const gaps: Gap[] = [];
  if (treatedPlot.parcelIds.length === 0) {
    const target: GapTarget = locationSource
      ? { kind: 'plots', id: locationSource.id, name: locationSource.name }
      : { kind: 'entries', id: entry.id, name: treatedPlot.name };
    gaps.push({ field: 'parcelId', target });
  }
  if (!treatedPlot.eppoCode) {
    const { crop } = treatedPlot;
    const target: GapTarget =
      plot?.crop === crop
        ? { kind: 'plots', id: plot.id, name: plot.name }
        : { kind: 'crops', id: crop, name: crop };
    gaps.push({ field: 'eppoCode', target });
  }
  return gaps;
}

/** Returns what keeps the dose from being recorded in l or kg per unit of the treated size. */
function findDoseGap(line: ProductLine, treatment: TreatmentDetail): MissingField | null {
  const { basis, measure } = normalizeDose(line, treatment.waterLHa);
  const unit = treatment.treatedQuantity ? treatment.treatedQuantityUnit : null;
  const hasSeedWeight = unit === 'kg' || unit === 't';
  const isPerArea = basis === 'ha' || basis === 'waterL';
  if (isPerArea && (treatment.useType === 'seed' || hasSeedWeight || unit === 'm3')) {
    return 'doseBasis';
  }
  if (basis === 'waterL') return 'waterRate';
  if (measure === 'lOrKg') return 'doseUnit';
  if (basis === 'm3' && unit !== 'm3') return 'treatedQuantity';
  return basis === '100kg' && !hasSeedWeight ? 'treatedQuantity' : null;
}

/** A fertiliser or an adjuvant has no permit and needs no reason. */
function isProtectionProduct(line: ProductLine, scope: ExportScope): boolean {
  return (scope.productsByRef.get(line.productRef)?.kind ?? 'ppp') === 'ppp';
}

/** Adding a register product to My products stores its permit number. */
function findPermitTarget(line: ProductLine, scope: ExportScope): GapTarget | null {
  const product = scope.productsByRef.get(line.productRef);
  if (product) return { kind: 'products', id: product.id, name: product.name };
  const registerId = getLineRegisterId(line, null);
  return registerId ? { kind: 'register', id: registerId, name: line.productName } : null;
}

function findLineGaps(
  line: ProductLine,
  entry: Entry,
  treatment: TreatmentDetail,
  scope: ExportScope,
): Gap[] {
  const entryTarget: GapTarget = { kind: 'entries', id: entry.id, name: line.productName };
  const doseField = findDoseGap(line, treatment);
  const gaps: Gap[] = doseField ? [{ field: doseField, target: entryTarget }] : [];
  if (!isProtectionProduct(line, scope)) return gaps;
  if (!getPermitNo(line, scope)) {
    gaps.push({ field: 'permitNo', target: findPermitTarget(line, scope) ?? entryTarget });
  }
  if (!getReason(line, treatment)) gaps.push({ field: 'reason', target: entryTarget });
  return gaps;
}

function findEntryGaps(entry: Entry, scope: ExportScope): Gap[] {
  const { id, treatment } = entry;
  if (!treatment) return [];
  const plots = getExportedPlots(entry, scope);
  const gaps = [
    ...plots.flatMap((plot) => findPlotGaps(plot, entry, scope)),
    ...treatment.productLines.flatMap((line) => findLineGaps(line, entry, treatment, scope)),
  ];
  if (plots.length === 0) {
    const name = treatment.productLines.map(({ productName }) => productName).join(' + ');
    gaps.push({ field: 'plot', target: { kind: 'entries', id, name } });
  }
  if (treatment.productLines.length === 0) {
    const name = plots.map((plot) => plot.name).join(', ');
    gaps.push({ field: 'product', target: { kind: 'entries', id, name } });
  }
  return gaps;
}

/** The record leaves out a fertilising treatment, even one with a protection product in its tank. */
function findTreatmentKindGap(entry: Entry, scope: ExportScope): ReadinessGap[] {
  if (entry.status !== 'done') return [];
  const line = entry.treatment?.productLines.find(
    (item) => isProtectionProduct(item, scope) && getPermitNo(item, scope),
  );
  if (!line) return [];
  const target: GapTarget = { kind: 'entries', id: entry.id, name: line.productName };
  return [{ field: 'treatmentKind', target, entries: [entry] }];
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
  const kindGaps = scope.excludedEntries.flatMap((entry) => findTreatmentKindGap(entry, scope));
  return {
    treatmentCount: scope.entries.length + kindGaps.length,
    completeCount,
    gaps: [...kindGaps, ...gapsByKey.values()].sort(
      (first, second) => second.entries.length - first.entries.length,
    ),
  };
}

/** Stores `eppoCode` in the entry's snapshots of `crop` that have none. */
export function fillEppoCode(entry: Entry, crop: string, eppoCode: string): Entry {
  if (!entry.treatment) return entry;
  const treatedPlots = entry.treatment.treatedPlots.map((snapshot) =>
    snapshot.crop === crop && !snapshot.eppoCode ? { ...snapshot, eppoCode } : snapshot,
  );
  return { ...entry, treatment: { ...entry.treatment, treatedPlots } };
}
