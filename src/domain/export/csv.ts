import type { CellType, ExportCell, ExportTable } from './table';

const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^\s*[=+\-@]/;
const QUOTED_CHARACTERS = /[;"\r\n]/;

function formatText(text: string): string {
  // Spreadsheets evaluate a field that starts with an operator even when it is quoted.
  const literal = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return QUOTED_CHARACTERS.test(literal) ? `"${literal.replaceAll('"', '""')}"` : literal;
}

function formatField(cell: ExportCell, type: CellType): string {
  if (!cell) return '';
  if (type === 'text') return formatText(cell);
  return type === 'number' ? cell.replace('.', ',') : cell;
}

/** Writes the dialect that Polish Excel opens directly: BOM, semicolons, decimal commas, CRLF. */
export function writeCsv({ columns, rows }: ExportTable): string {
  const headerLine = columns.map(({ header }) => formatText(header)).join(';');
  const lines = rows.map((row) =>
    columns.map(({ type }, index) => formatField(row[index], type)).join(';'),
  );
  return `${BYTE_ORDER_MARK}${[headerLine, ...lines].join('\r\n')}\r\n`;
}
