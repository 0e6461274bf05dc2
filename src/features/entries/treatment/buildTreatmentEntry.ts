/** Turns the Treatment editor's values into an entry, with its snapshots. */
import { listTreatedCrops } from '@/src/domain/checks/harvestDates';
import { findPhiDays, findProductByRef } from '@/src/domain/checks/labelValues';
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
import {
  applyTreatedAreas,
  refreshLineSnapshot,
  resolveTreatedPlots,
  type CurrentRecords,
} from '@/src/domain/treatments/snapshots';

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

export function buildProductLines(
  { status, productLines }: { status: EntryStatus; productLines: readonly ProductLine[] },
  crops: readonly string[],
  { original, products, findRegisterProduct }: TreatmentContext,
): ProductLine[] {
  const keptTreatment = getKeptTreatment(original, status);
  const storedCrops = original?.treatment ? listTreatedCrops(original.treatment) : [];
  // A stored interval belongs to the crops that it was stored for.
  const areCropsUnchanged =
    crops.length === storedCrops.length && crops.every((crop) => storedCrops.includes(crop));
  return productLines.map((line) => {
    const product = findProductByRef(products, line.productRef);
    const sources = {
      product,
      registerProduct: product?.registerId ? findRegisterProduct(product.registerId) : null,
    };
    const phiDays = areCropsUnchanged ? line.phiDays : null;
    return keptTreatment?.productLines.some(({ id }) => id === line.id)
      ? { ...line, phiDays: phiDays ?? findPhiDays(sources, crops) }
      : refreshLineSnapshot({ ...line, phiDays }, sources, crops);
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
  const defaultReason = kind === 'protection' ? output.threatName : null;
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
      productLines: buildProductLines(output, listTreatedCrops({ treatedPlots }), context).map(
        (line) => ({ ...line, reason: line.reason ?? defaultReason }),
      ),
    },
  };
}
