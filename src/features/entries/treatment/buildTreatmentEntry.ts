/** Turns the Treatment editor's values into an entry, with its snapshots. */
import { findPhiDays } from '@/src/domain/checks/labelValues';
import { convertToHectares } from '@/src/domain/ground';
import type {
  AreaUnit,
  Draft,
  Entry,
  EntryStatus,
  ProductLine,
  RegisterProduct,
  TreatedPlot,
  TreatmentDetail,
} from '@/src/domain/records';
import { findThreatByName } from '@/src/domain/threats';
import { findLineProduct, getLineRegisterId } from '@/src/domain/treatments/lineProducts';
import {
  applyTreatedAreas,
  refreshLineSnapshot,
  resolveTreatedPlots,
  type CurrentRecords,
} from '@/src/domain/treatments/snapshots';
import { completeTreatment, listTreatedCrops } from '@/src/domain/treatments/treatedPlots';

import { applyEntryValues } from '../editor/entryValues';
import { parsePositiveInput, type TreatmentOutput } from './treatmentValues';

export interface TreatmentContext extends CurrentRecords {
  draft: Draft<Entry>;
  original: Entry | null;
  areaUnit: AreaUnit;
  findRegisterProduct: (registerId: string) => RegisterProduct | null;
}

interface PlotSelection {
  status: EntryStatus;
  plotIds: string[];
  treatedAreas: Record<string, string | null>;
}

interface LineSelection extends Pick<TreatmentOutput, 'status' | 'kind' | 'threatName'> {
  productLines: readonly ProductLine[];
}

/** Returns the stored detail while it is a record of done work, whose snapshots an edit must keep. */
function getKeptTreatment(original: Entry | null, status: EntryStatus): TreatmentDetail | null {
  return original && original.status !== 'planned' && status !== 'planned'
    ? (original.treatment ?? null)
    : null;
}

export function buildTreatedPlots(
  { status, plotIds, treatedAreas }: PlotSelection,
  { original, plots, areaUnit }: TreatmentContext,
): TreatedPlot[] {
  const keptPlots = getKeptTreatment(original, status)?.treatedPlots;
  const deletedPlots = original?.treatment?.treatedPlots.filter(
    ({ plotId }) => !plots.some(({ id }) => id === plotId),
  );
  const areasHa = new Map(plots.map(({ id, areaHa }) => [id, areaHa]));
  for (const [plotId, text] of Object.entries(treatedAreas)) {
    const area = parsePositiveInput(text ?? '');
    if (area) areasHa.set(plotId, convertToHectares(area, areaUnit).toString());
  }
  return applyTreatedAreas(
    resolveTreatedPlots(plotIds, plots, keptPlots ?? deletedPlots ?? []),
    areasHa,
  );
}

/** Returns the lines as a save stores them: with their snapshots, and the entry's threat as the default reason. */
export function buildProductLines(
  { status, kind, threatName, productLines }: LineSelection,
  crops: readonly string[],
  { original, plots, products, findRegisterProduct }: TreatmentContext,
): ProductLine[] {
  const keptTreatment = getKeptTreatment(original, status);
  const defaultReason = kind === 'protection' ? threatName : null;
  const storedCrops = original?.treatment
    ? listTreatedCrops(completeTreatment(original.treatment, original, plots))
    : [];
  // A stored interval belongs to the crops and the reason that it was stored for.
  const areCropsUnchanged =
    crops.length === storedCrops.length && crops.every((crop) => storedCrops.includes(crop));
  return productLines.map((line) => {
    const product = findLineProduct(products, line);
    const registerId = getLineRegisterId(line, product);
    const reason = line.reason ?? defaultReason;
    const sources = {
      product,
      registerProduct: registerId ? findRegisterProduct(registerId) : null,
      reason,
    };
    const storedReason = original?.treatment?.productLines.find(({ id }) => id === line.id)?.reason;
    const isReasonChanged = Boolean(product && storedReason) && storedReason !== reason;
    const phiDays = areCropsUnchanged && !isReasonChanged ? line.phiDays : null;
    return keptTreatment?.productLines.some(({ id }) => id === line.id)
      ? { ...line, reason, phiDays: phiDays ?? findPhiDays(sources, crops) }
      : refreshLineSnapshot({ ...line, reason, phiDays }, sources, crops);
  });
}

function getContractorName(
  { status, contractorId }: TreatmentOutput,
  { original, contractors }: TreatmentContext,
): string | null {
  const storedName =
    original?.contractorId === contractorId ? (original.treatment?.contractorName ?? null) : null;
  const currentName = contractors.find(({ id }) => id === contractorId)?.name ?? null;
  return getKeptTreatment(original, status)
    ? (storedName ?? currentName)
    : (currentName ?? storedName);
}

function getThreatId({ kind, threatId, threatName, productLines }: TreatmentOutput): string | null {
  if (kind === 'fertilising') return null;
  return threatId ?? findThreatByName(threatName ?? productLines[0]?.reason ?? '')?.id ?? null;
}

export function buildTreatmentEntry(
  output: TreatmentOutput,
  context: TreatmentContext,
): Draft<Entry> {
  const { kind, useType, bbchStage, waterLHa, sprayer, treatedQuantity, temperature } = output;
  const treatedPlots = buildTreatedPlots(output, context);
  return {
    ...applyEntryValues(context.draft, output),
    temperatureC: temperature,
    tempSource: temperature === null ? null : (output.tempSource ?? 'manual'),
    treatment: {
      kind,
      useType,
      bbchStage,
      waterLHa,
      sprayer,
      treatedPlots,
      treatedQuantity,
      treatedQuantityUnit: treatedQuantity === null ? null : output.treatedQuantityUnit,
      windMs: output.wind,
      threatId: getThreatId(output),
      contractorName: getContractorName(output, context),
      productLines: buildProductLines(output, listTreatedCrops({ treatedPlots }), context),
    },
  };
}
