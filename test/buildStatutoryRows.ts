import { compareEntries } from '@/src/domain/entries';
import {
  createExportScope,
  type ExportOptions,
  type ExportRecords,
} from '@/src/domain/export/scope';
import { defineStatutoryTable } from '@/src/domain/export/statutoryRecord';
import { buildTable, type ExportCell } from '@/src/domain/export/table';

/** Returns each row of the record, by default that of 2027, as an object keyed by column header. */
export async function buildStatutoryRows({
  entries = [],
  plots = [],
  products = [],
  contractors = [],
  ...options
}: Partial<ExportRecords & ExportOptions>): Promise<Record<string, ExportCell>[]> {
  const scope = createExportScope(
    { entries: [...entries].sort(compareEntries), plots, products, contractors },
    { kind: 'statutory', fromDay: '2027-01-01', toDay: '2027-12-31', plotIds: [], ...options },
  );
  const { columns, rows } = await buildTable(defineStatutoryTable(scope), scope.entries);
  return rows.map((row) =>
    Object.fromEntries(columns.map(({ header }, index) => [header, row[index]])),
  );
}
