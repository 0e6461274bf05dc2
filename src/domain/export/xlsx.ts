import type { CellObject } from 'xlsx';

import { DAY_MS } from '@/src/core/dates';

import type { CellType, ExportCell, ExportTable } from './table';

const UNIX_EPOCH_SERIAL = 25_569;
// Readers decode "_x0041_" as "A" unless its first underscore is itself escaped.
const CHARACTER_ESCAPE_PATTERN = /_(?=x[\da-f]{4}_)/gi;

// Serial numbers are computed here because the library converts Date objects in the device's zone.
function createCell(cell: ExportCell, type: CellType): CellObject | null {
  if (!cell) return null;
  switch (type) {
    case 'text':
      return { t: 's', v: cell.replace(CHARACTER_ESCAPE_PATTERN, '_x005F_') };
    case 'number':
      return { t: 'n', v: Number(cell) };
    case 'date':
      return {
        t: 'n',
        v: Date.parse(cell) / DAY_MS + UNIX_EPOCH_SERIAL,
        z: 'yyyy-mm-dd',
      };
    case 'time':
      return { t: 'n', v: Date.parse(`1970-01-01T${cell}:00Z`) / DAY_MS, z: 'hh:mm' };
  }
}

export async function writeXlsx(
  { columns, rows }: ExportTable,
  sheetName: string,
): Promise<Uint8Array<ArrayBuffer>> {
  // The dynamic import keeps the library out of the first web load.
  const { utils, write } = await import('xlsx');
  const cells = rows.map((row) => columns.map(({ type }, index) => createCell(row[index], type)));
  const sheet = utils.aoa_to_sheet([columns.map(({ header }) => header), ...cells]);
  sheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
  sheet['!autofilter'] = {
    ref: utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 }),
  };
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, sheetName);
  const buffer: ArrayBuffer = write(workbook, {
    type: 'array',
    bookType: 'xlsx',
    bookSST: true,
    compression: true,
  });
  return new Uint8Array(buffer);
}
