import type { CellType, ExportCell, ExportColumn, ExportRow } from './table';

/** Dimensions in CSS pixels, shared by the pagination and the style sheet. */
export const PAGE = {
  // Landscape A4 less 10 mm margins is 1047 x 718.
  width: 1046,
  height: 704,
  titleHeight: 66,
  tableHeaderHeight: 46,
  footerHeight: 22,
  fontSize: 9.5,
  lineHeight: 12,
  cellPaddingX: 4,
  cellPaddingY: 3,
} as const;

// Wider than the mean glyph of Arial, Helvetica and Roboto, so that row heights are overestimated.
const CHARACTER_WIDTH = PAGE.fontSize * 0.52;

interface CellSource {
  index: number;
  header: string;
  type: CellType;
}

export interface PrintColumn {
  width: number;
  value: CellSource;
  unit?: CellSource;
  secondLine?: CellSource;
}

export interface PrintCell {
  firstLine: string;
  secondLine: string;
}

export type PrintRow = readonly PrintCell[];

export function buildPrintColumns(columns: readonly ExportColumn[]): PrintColumn[] {
  const printColumns: PrintColumn[] = [];
  columns.forEach(({ header, type, printLayout }, index) => {
    const source = { index, header, type };
    const previous = printColumns.at(-1);
    if (typeof printLayout === 'number') printColumns.push({ width: printLayout, value: source });
    else if (previous) previous[printLayout] = source;
  });
  const totalWidth = printColumns.reduce((sum, { width }) => sum + width, 0);
  return printColumns.map((column) => ({
    ...column,
    width: Math.floor((column.width * PAGE.width) / totalWidth),
  }));
}

function formatPrintDay(day: string): string {
  return `${day.slice(8)}.${day.slice(5, 7)}.${day.slice(0, 4)}`;
}

function formatCell(cell: ExportCell, type: CellType, separator: string): string {
  if (!cell) return '';
  if (type === 'date') return formatPrintDay(cell);
  return type === 'number' ? cell.replace('.', separator) : cell;
}

export function buildPrintRow(
  row: ExportRow,
  columns: readonly PrintColumn[],
  decimalSeparator: string,
): PrintRow {
  const readCell = (source: CellSource | undefined): string =>
    source ? formatCell(row[source.index], source.type, decimalSeparator) : '';
  return columns.map((column) => {
    const value = readCell(column.value);
    const unit = readCell(column.unit);
    return {
      firstLine: unit ? `${value} ${unit}` : value,
      secondLine: readCell(column.secondLine),
    };
  });
}

function estimateLineCount(text: string, lineLength: number): number {
  if (text.length <= lineLength && !text.includes('\n')) return text ? 1 : 0;
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let usedLength = Infinity;
    for (const { length } of paragraph.split(' ')) {
      if (usedLength + 1 + length <= lineLength) {
        usedLength += 1 + length;
      } else {
        lineCount += Math.max(1, Math.ceil(length / lineLength));
        usedLength = length % lineLength || length;
      }
    }
  }
  return lineCount;
}

function estimateRowHeight(row: PrintRow, lineLengths: readonly number[]): number {
  const lineCounts = row.map(({ firstLine, secondLine }, index) => {
    const lineLength = lineLengths[index] ?? 1;
    return (
      Math.max(1, estimateLineCount(firstLine, lineLength)) +
      estimateLineCount(secondLine, lineLength)
    );
  });
  const borderWidth = 1;
  return Math.max(...lineCounts) * PAGE.lineHeight + 2 * PAGE.cellPaddingY + borderWidth;
}

/**
 * Splits rows into pages. WebKit, which prints on iOS, neither repeats a table header nor numbers
 * pages, so each page is a table of its own. A page that exceeds the estimate continues on an
 * additional sheet; no row is clipped.
 */
export function paginateRows(
  rows: readonly PrintRow[],
  columns: readonly PrintColumn[],
): PrintRow[][] {
  const lineLengths = columns.map(({ width }) =>
    Math.floor((width - 2 * PAGE.cellPaddingX) / CHARACTER_WIDTH),
  );
  const bodyHeight = PAGE.height - PAGE.tableHeaderHeight - PAGE.footerHeight;
  let page: PrintRow[] = [];
  const pages = [page];
  let remainingHeight = bodyHeight - PAGE.titleHeight;
  for (const row of rows) {
    const rowHeight = estimateRowHeight(row, lineLengths);
    if (rowHeight > remainingHeight && page.length > 0) {
      page = [];
      pages.push(page);
      remainingHeight = bodyHeight;
    }
    page.push(row);
    remainingHeight -= rowHeight;
  }
  return pages;
}
