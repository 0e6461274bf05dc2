/** The journal export: every entry type and status, with one row per product of a treatment. */
import type { Formatter } from '@/src/core/formatter';
import type { exporting } from '@/src/core/i18n/locales/pl/exporting';

import { calculateTotalAmount, getTreatmentExtent } from '../doses';
import { getEntryDay, getEntryTime } from '../entries';
import type { Entry, TreatedPlot } from '../records';
import {
  calculateQuantityShare,
  getContractorName,
  getExportedPlots,
  getReason,
  type ExportScope,
} from './scope';
import { defineColumn, type ColumnDefinition, type TableDefinition } from './table';

type JournalLabels = typeof exporting.journalTable;

interface Activity {
  typeLabel: string;
  subject?: string;
  crop?: string;
  areaHa?: string;
  dose?: { value: string; unit: string };
  quantity?: { value: string; unit: string } | null;
  reason?: string | null;
}

interface JournalItem extends Activity {
  entry: Entry;
  plotNames: string;
  contractorName: string | null;
}

function joinCrops(plots: readonly TreatedPlot[]): string {
  return [...new Set(plots.map(({ crop }) => crop))].join(', ');
}

function listActivities(entry: Entry, plots: TreatedPlot[], labels: JournalLabels): Activity[] {
  const { treatment, fieldWork, harvest } = entry;
  if (treatment) {
    const extent = getTreatmentExtent({
      ...treatment,
      treatedPlots: plots,
      treatedQuantity: calculateQuantityShare(treatment, plots),
    });
    const shared = {
      typeLabel: labels.types[treatment.kind],
      crop: joinCrops(plots),
      areaHa: extent.areaHa?.toString(),
    };
    if (treatment.productLines.length === 0) return [shared];
    return treatment.productLines.map((line) => {
      const total = calculateTotalAmount(line, extent);
      return {
        ...shared,
        subject: line.productName,
        dose: { value: line.dose, unit: line.doseUnit },
        quantity: total && { value: total.value.toString(), unit: total.measure },
        reason: getReason(line, treatment),
      };
    });
  }
  if (fieldWork) {
    const { workType, otherLabel, hours } = fieldWork;
    const subject = (workType === 'other' && otherLabel) || labels.workTypes[workType];
    const quantity = hours ? { value: hours, unit: 'hours' } : null;
    return [{ typeLabel: labels.types.fieldwork, subject, quantity }];
  }
  if (harvest) {
    const quantity = { value: harvest.quantity, unit: harvest.unit };
    return [{ typeLabel: labels.types.harvest, crop: harvest.crop, quantity }];
  }
  return [{ typeLabel: labels.types.note }];
}

function defineColumns(
  { columns: headers, statuses }: JournalLabels,
  formatUnit: Formatter['formatUnit'],
): ColumnDefinition<JournalItem>[] {
  const define = defineColumn<JournalItem>;
  // Header, cell type, spreadsheet width, print layout, cell value.
  return [
    define(headers.rowNumber, 'number', 7, 36, (_item, rowNumber) => String(rowNumber)),
    define(headers.date, 'date', 12, 62, ({ entry }) => getEntryDay(entry)),
    define(headers.time, 'time', 11, 'secondLine', ({ entry }) => getEntryTime(entry)),
    define(headers.type, 'text', 18, 84, ({ typeLabel }) => typeLabel),
    define(headers.status, 'text', 14, 'secondLine', ({ entry }) => statuses[entry.status]),
    define(headers.plots, 'text', 30, 140, ({ plotNames }) => plotNames),
    define(headers.crop, 'text', 20, 'secondLine', ({ crop }) => crop),
    define(headers.area, 'number', 14, 44, ({ areaHa }) => areaHa),
    define(headers.subject, 'text', 28, 140, ({ subject }) => subject),
    define(headers.reason, 'text', 28, 'secondLine', ({ reason }) => reason),
    define(headers.dose, 'number', 10, 72, ({ dose }) => dose?.value),
    define(headers.doseUnit, 'text', 18, 'unit', ({ dose }) => dose && formatUnit(dose.unit)),
    define(headers.quantity, 'number', 12, 66, ({ quantity }) => quantity?.value),
    define(
      headers.quantityUnit,
      'text',
      18,
      'unit',
      ({ quantity }) => quantity && formatUnit(quantity.unit),
    ),
    define(headers.water, 'number', 14, 40, ({ entry }) => entry.treatment?.waterLHa),
    define(headers.contractor, 'text', 26, 110, ({ contractorName }) => contractorName),
    define(headers.sprayer, 'text', 22, 'secondLine', ({ entry }) => entry.treatment?.sprayer),
    define(headers.temperature, 'number', 19, 64, ({ entry }) => entry.temperatureC),
    define(headers.wind, 'number', 14, 'secondLine', ({ entry }) => entry.treatment?.windMs),
    define(headers.notes, 'text', 48, 190, ({ entry }) => entry.notes),
  ];
}

export function defineJournalTable(
  scope: ExportScope,
  labels: JournalLabels,
  formatUnit: Formatter['formatUnit'],
): TableDefinition<JournalItem> {
  return {
    columns: defineColumns(labels, formatUnit),
    listItems(entry) {
      const plots = getExportedPlots(entry, scope);
      const plotNames = plots.map(({ name }) => name).join(', ');
      const contractorName = getContractorName(entry, scope);
      return listActivities(entry, plots, labels).map((activity) => ({
        ...activity,
        entry,
        plotNames,
        contractorName,
      }));
    },
  };
}
