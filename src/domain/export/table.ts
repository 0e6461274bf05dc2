import type { Entry } from '../records';

export type CellType = 'text' | 'number' | 'date' | 'time';

/**
 * A page is too narrow for every column, so a column either starts a printed column of the given
 * relative width, or joins the preceding one: on a second line, or as the unit after its value.
 */
export type PrintLayout = number | 'secondLine' | 'unit';

export interface ExportColumn {
  header: string;
  type: CellType;
  /** Spreadsheet column width, in characters. */
  width: number;
  printLayout: PrintLayout;
}

/** By column type: any text, a decimal with a point, YYYY-MM-DD or HH:mm. Nullish when empty. */
export type ExportCell = string | null | undefined;

export type ExportRow = readonly ExportCell[];

/** The format-independent content of an export. */
export interface ExportTable {
  columns: readonly ExportColumn[];
  rows: readonly ExportRow[];
}

export interface ColumnDefinition<Item> extends ExportColumn {
  /** `rowNumber` starts at 1. */
  getCell(item: Item, rowNumber: number): ExportCell;
}

/** Describes one kind of export. An item holds the values of one row. */
export interface TableDefinition<Item> {
  columns: readonly ColumnDefinition<Item>[];
  listItems(entry: Entry): Item[];
}

const ROWS_PER_BATCH = 500;

export function defineColumn<Item>(
  header: string,
  type: CellType,
  width: number,
  printLayout: PrintLayout,
  getCell: ColumnDefinition<Item>['getCell'],
): ColumnDefinition<Item> {
  return { header, type, width, printLayout, getCell };
}

/**
 * Builds the rows that every format writes. `onProgress` receives the completed fraction after
 * each batch and is awaited, so that the caller can yield to the UI, or throw to cancel.
 */
export async function buildTable<Item>(
  { columns, listItems }: TableDefinition<Item>,
  entries: readonly Entry[],
  onProgress?: (fraction: number) => Promise<void>,
): Promise<ExportTable> {
  const rows: ExportRow[] = [];
  let reportedRowCount = 0;
  for (const [entryIndex, entry] of entries.entries()) {
    for (const item of listItems(entry)) {
      const rowNumber = rows.length + 1;
      rows.push(columns.map((column) => column.getCell(item, rowNumber)));
    }
    if (rows.length - reportedRowCount >= ROWS_PER_BATCH) {
      reportedRowCount = rows.length;
      await onProgress?.((entryIndex + 1) / entries.length);
    }
  }
  return { columns, rows };
}
