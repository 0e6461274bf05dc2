import {
  buildPrintColumns,
  buildPrintRow,
  PAGE,
  paginateRows,
  type PrintCell,
  type PrintColumn,
  type PrintRow,
} from './printLayout';
import type { ExportTable } from './table';

export interface PrintHeading {
  language: 'pl' | 'en';
  title: string;
  farmName: string | null;
  period: string;
  /** Shown beside the title on the first page. */
  details: readonly { label: string; value: string }[];
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

// The fixed body width makes WebKit scale the page to the same geometry as Chromium's.
const STYLE_SHEET = `
@page { size: A4 landscape; margin: 10mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; width: ${PAGE.width}px; color: #1b1f1a; -webkit-text-size-adjust: none;
  font: ${PAGE.fontSize}px/${PAGE.lineHeight}px Arial, Helvetica, Roboto, sans-serif; }
section + section { break-before: page; page-break-before: always; }
header { display: flex; align-items: flex-end; gap: 32px; min-height: ${PAGE.titleHeight}px;
  padding-bottom: 14px; }
hgroup { flex: 1; }
h1, h2 { margin: 0; font-family: Georgia, 'Noto Serif', 'Times New Roman', serif; }
h1 { font-size: 22px; line-height: 28px; color: #24452f; }
h2 { font-size: 15px; line-height: 20px; font-weight: normal; }
dl { display: flex; margin: 0; }
dl div { max-width: 220px; padding: 0 14px; border-left: 1px solid #dad6c4; }
dl div:last-child { padding-right: 0; }
dt { color: #4d5448; font-size: 8px; letter-spacing: 0.6px; text-transform: uppercase; }
dd { margin: 2px 0 0; font-size: 11px; line-height: 14px; font-weight: bold; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: ${PAGE.cellPaddingY}px ${PAGE.cellPaddingX}px; text-align: left;
  vertical-align: top; overflow-wrap: anywhere; }
th { height: ${PAGE.tableHeaderHeight}px; font-size: 8.5px; line-height: 11px; color: #24452f;
  vertical-align: middle; background: #e4ede1; border-bottom: 1px solid #24452f; }
td { white-space: pre-line; border-bottom: 1px solid #dad6c4; }
tr:nth-child(even) td { background: #faf9f3; }
small { display: block; font-size: inherit; font-weight: normal; color: #4d5448; }
footer { display: flex; justify-content: space-between; gap: 24px; height: ${PAGE.footerHeight}px;
  padding-top: 8px; font-size: 8.5px; color: #4d5448; white-space: nowrap; }
footer span:first-child { overflow: hidden; text-overflow: ellipsis; }
`;

const MARKUP_CHARACTERS = /[&<>]/;

/** For element content only: the document puts no user text in attributes. */
function escapeHtml(text: string): string {
  if (!MARKUP_CHARACTERS.test(text)) return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function renderCellContent({ firstLine, secondLine }: PrintCell): string {
  if (!secondLine) return escapeHtml(firstLine);
  return `${escapeHtml(firstLine) || '–'}<small>${escapeHtml(secondLine)}</small>`;
}

function renderTableHeader(columns: readonly PrintColumn[]): string {
  const cells = columns.map(({ width, value, secondLine }) => {
    const cell = { firstLine: value.header, secondLine: secondLine?.header ?? '' };
    return `<th scope="col" style="width:${width}px">${renderCellContent(cell)}</th>`;
  });
  return `<thead><tr>${cells.join('')}</tr></thead>`;
}

function renderRow(row: PrintRow): string {
  return `<tr><td>${row.map(renderCellContent).join('</td><td>')}</td></tr>`;
}

function renderTitle({ title, farmName, details }: PrintHeading): string {
  const subtitle = farmName ? `<h2>${escapeHtml(farmName)}</h2>` : '';
  const items = details.map(
    ({ label, value }) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<header><hgroup><h1>${escapeHtml(title)}</h1>${subtitle}</hgroup><dl>${items.join('')}</dl></header>`;
}

function renderFooter(heading: PrintHeading, pageNumber: number, pageCount: number): string {
  const summary = [heading.title, heading.farmName, heading.period].filter(Boolean).join(' · ');
  const pageLabel = heading.formatPageNumber(pageNumber, pageCount);
  return `<footer><span>${escapeHtml(summary)}</span><span>Kroplik · ${escapeHtml(pageLabel)}</span></footer>`;
}

/** Writes the landscape A4 document that the platform's print engine turns into a PDF. */
export function writePrintHtml(table: ExportTable, heading: PrintHeading): string {
  const columns = buildPrintColumns(table.columns);
  const decimalSeparator = heading.language === 'pl' ? ',' : '.';
  const rows = table.rows.map((row) => buildPrintRow(row, columns, decimalSeparator));
  const tableHeader = renderTableHeader(columns);
  const sections = paginateRows(rows, columns).map((pageRows, index, pages) => {
    const title = index === 0 ? renderTitle(heading) : '';
    const body = `<table>${tableHeader}<tbody>${pageRows.map(renderRow).join('')}</tbody></table>`;
    return `<section>${title}${body}${renderFooter(heading, index + 1, pages.length)}</section>`;
  });
  return [
    `<!doctype html><html lang="${heading.language}"><head><meta charset="utf-8">`,
    `<title>${escapeHtml(heading.title)}</title><style>${STYLE_SHEET}</style></head>`,
    `<body>${sections.join('\n')}</body></html>`,
  ].join('');
}
