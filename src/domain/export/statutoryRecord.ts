/** The plant protection record: one row per product and plot, always in Polish. */
import { Decimal } from '@/src/core/decimal';

import { normalizeDose, type DoseBasis, type Measure } from '../doses';
import { getEntryDay, getEntryTime } from '../entries';
import type { Entry, ProductLine, TreatedPlot, TreatmentDetail } from '../records';
import {
  calculateQuantityShare,
  getContractorName,
  getExportedPlots,
  getPermitNo,
  getPhiDays,
  getReason,
  type ExportScope,
} from './scope';
import { defineColumn, type ColumnDefinition, type TableDefinition } from './table';

interface Quantity {
  value: string;
  unit: string;
}

interface RecordItem {
  entry: Entry;
  treatment: TreatmentDetail;
  contractorName: string | null;
  /** Null for a treatment that names no plot. */
  plot: TreatedPlot | null;
  size: Quantity | null;
  line: ProductLine;
  dose: Quantity;
  permitNo: string | null;
  phiDays: number | null;
  reason: string | null;
}

const USE_TYPE_LABELS = {
  surface: 'powierzchniowe',
  closedSpace: 'w pomieszczeniu zamkniętym',
  seed: 'zaprawianie nasion',
};
const SIZE_UNIT_LABELS = { ha: 'ha', m2: 'm²', m3: 'm³', kg: 'kg', t: 't' };
const MEASURE_LABELS: Record<Measure, string> = {
  l: 'l',
  kg: 'kg',
  pcs: 'szt.',
  lOrKg: 'l lub kg',
};
const BASIS_LABELS: Record<Exclude<DoseBasis, 'waterL'>, string> = {
  ha: 'ha',
  m3: 'm³',
  '100kg': '100 kg',
};
const SQUARE_METRES_PER_HECTARE = 10_000;

/** A closed space whose size was not typed is recorded with the area of its plots. */
function getSizeUnit(treatment: TreatmentDetail): keyof typeof SIZE_UNIT_LABELS {
  const { treatedQuantity, treatedQuantityUnit, useType } = treatment;
  if (treatedQuantity && treatedQuantityUnit) return treatedQuantityUnit;
  return useType === 'closedSpace' ? 'm2' : 'ha';
}

/** A concentration without a water rate cannot be converted, and is exported as it was typed. */
function getRecordedDose(line: ProductLine, treatment: TreatmentDetail): Quantity {
  const { value, measure, basis } = normalizeDose(line, treatment.waterLHa);
  if (basis === 'waterL') return { value: line.dose, unit: line.doseUnit.replace('100l', '100 l') };
  if (basis === 'ha' && getSizeUnit(treatment) === 'm2') {
    const perSquareMetre = value.dividedBy(SQUARE_METRES_PER_HECTARE);
    return { value: perSquareMetre.toString(), unit: `${MEASURE_LABELS[measure]}/m²` };
  }
  return { value: value.toString(), unit: `${MEASURE_LABELS[measure]}/${BASIS_LABELS[basis]}` };
}

function getTreatedSize(plot: TreatedPlot | null, treatment: TreatmentDetail): Quantity | null {
  const sizeUnit = getSizeUnit(treatment);
  const unit = SIZE_UNIT_LABELS[sizeUnit];
  const share = calculateQuantityShare(treatment, plot ? [plot] : []);
  if (share && treatment.treatedQuantityUnit) return { value: share, unit };
  if (!plot) return null;
  if (sizeUnit === 'ha') return { value: plot.areaHa, unit };
  return { value: new Decimal(plot.areaHa).times(SQUARE_METRES_PER_HECTARE).toString(), unit };
}

function formatLocation({ parcelIds, aidFieldLabel }: TreatedPlot): string {
  const parcels = parcelIds.join(', ');
  return aidFieldLabel ? `${parcels} (${aidFieldLabel})`.trimStart() : parcels;
}

function listRecordItems(entry: Entry, scope: ExportScope): RecordItem[] {
  const { treatment } = entry;
  if (!treatment) return [];
  const contractorName = getContractorName(entry, scope);
  const plots = getExportedPlots(entry, scope);
  const lineValues = treatment.productLines.map((line) => ({
    line,
    dose: getRecordedDose(line, treatment),
    permitNo: getPermitNo(line, scope),
    reason: getReason(line, treatment),
  }));
  return (plots.length ? plots : [null]).flatMap((plot) => {
    const size = getTreatedSize(plot, treatment);
    return lineValues.map((values) => ({
      entry,
      treatment,
      contractorName,
      plot,
      size,
      phiDays: getPhiDays(values.line, plot, scope),
      ...values,
    }));
  });
}

const define = defineColumn<RecordItem>;

// Header, cell type, spreadsheet width, print layout, cell value.
const COLUMNS: ColumnDefinition<RecordItem>[] = [
  define('Lp.', 'number', 7, 36, (_item, rowNumber) => String(rowNumber)),
  define(
    'Rodzaj zastosowania',
    'text',
    22,
    82,
    ({ treatment }) => USE_TYPE_LABELS[treatment.useType ?? 'surface'],
  ),
  define('Data', 'date', 12, 62, ({ entry }) => getEntryDay(entry)),
  define('Godzina rozpoczęcia', 'time', 22, 'secondLine', ({ entry }) => getEntryTime(entry)),
  define('Pole / kwatera', 'text', 24, 142, ({ plot }) => plot?.name),
  define(
    'Identyfikator działki',
    'text',
    42,
    'secondLine',
    ({ plot }) => plot && formatLocation(plot),
  ),
  define('Wielkość obszaru', 'number', 19, 52, ({ size }) => size?.value),
  define('Jednostka obszaru', 'text', 20, 'unit', ({ size }) => size?.unit),
  define('Uprawa', 'text', 20, 72, ({ plot }) => plot?.crop),
  define('Kod EPPO', 'text', 12, 'secondLine', ({ plot }) => plot?.eppoCode),
  define('Faza BBCH', 'text', 13, 35, ({ treatment }) => treatment.bbchStage),
  define('Nazwa środka', 'text', 28, 112, ({ line }) => line.productName),
  define('Nr zezwolenia', 'text', 17, 'secondLine', ({ permitNo }) => permitNo),
  define('Dawka', 'number', 10, 66, ({ dose }) => dose.value),
  define('Jednostka dawki', 'text', 18, 'unit', ({ dose }) => dose.unit),
  define('Przyczyna zabiegu', 'text', 30, 96, ({ reason }) => reason),
  define('Wykonawca', 'text', 26, 84, ({ contractorName }) => contractorName),
  define('Temperatura (°C)', 'number', 19, 62, ({ entry }) => entry.temperatureC),
  define('Wiatr (m/s)', 'number', 14, 'secondLine', ({ treatment }) => treatment.windMs),
  define('Karencja (dni)', 'number', 16, 46, ({ phiDays }) => phiDays?.toString()),
  define('Uwagi', 'text', 48, 110, ({ entry }) => entry.notes),
];

export function defineStatutoryTable(scope: ExportScope): TableDefinition<RecordItem> {
  return { columns: COLUMNS, listItems: (entry) => listRecordItems(entry, scope) };
}
