import { formatDay, getYear, type Day } from '@/src/core/dates';
import { getFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import { writeCsv } from '@/src/domain/export/csv';
import { defineJournalTable } from '@/src/domain/export/journalTable';
import { writePrintHtml, type PrintHeading } from '@/src/domain/export/printHtml';
import {
  createExportScope,
  type ExportOptions,
  type ExportRecords,
  type ExportScope,
} from '@/src/domain/export/scope';
import { defineStatutoryTable } from '@/src/domain/export/statutoryRecord';
import { buildTable, type ExportTable } from '@/src/domain/export/table';
import { writeXlsx } from '@/src/domain/export/xlsx';
import type { SharedFile } from '@/src/services/documents/FileSharing';
import type { PrintableDocument } from '@/src/services/documents/Printing';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'pdf'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportDocument = SharedFile | PrintableDocument;

export interface ExportProgress {
  stage: 'rows' | 'file';
  /** Of the whole export, from 0 to 1. */
  fraction: number;
}

export interface ExportRequest extends ExportOptions {
  format: ExportFormat;
  farmName: string | null;
  /** The journal's language. The statutory record is always Polish. */
  language: Language;
  today: Day;
}

type ProgressListener = (progress: ExportProgress) => Promise<void>;

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ROWS_STAGE_FRACTION = 0.5;
const MAX_LISTED_PLOT_COUNT = 4;

function createFileName({ kind, fromDay, toDay, format, language }: ExportRequest): string {
  const year = getYear(fromDay);
  const isSeason = fromDay === `${year}-01-01` && toDay === `${year}-12-31`;
  const baseName = i18n.getFixedT(language)(`exporting.document.${kind}.fileName`);
  return `${baseName}-${isSeason ? year : `${fromDay}_${toDay}`}.${format}`;
}

function describePlots({ plotIds, language }: ExportRequest, scope: ExportScope): string {
  const t = i18n.getFixedT(language);
  if (plotIds.length === 0) return t('exporting.plots.all');
  if (plotIds.length > MAX_LISTED_PLOT_COUNT) {
    return t('exporting.plots.chosenCount', { total: plotIds.length });
  }
  return plotIds.flatMap((plotId) => scope.plotsById.get(plotId)?.name ?? []).join(', ');
}

function createPrintHeading(request: ExportRequest, scope: ExportScope): PrintHeading {
  const { kind, language, farmName, fromDay, toDay, today } = request;
  const t = i18n.getFixedT(language);
  const period = [fromDay, toDay].map((day) => formatDay(day, 'numeric', language)).join(' – ');
  return {
    language,
    title: t(`exporting.document.${kind}.title`),
    farmName,
    period,
    details: [
      { label: t('exporting.period.title'), value: period },
      { label: t('exporting.plots.title'), value: describePlots(request, scope) },
      { label: t(`exporting.document.${kind}.count`), value: String(scope.entries.length) },
      { label: t('exporting.document.createdOn'), value: formatDay(today, 'numeric', language) },
    ],
    formatPageNumber: (pageNumber, pageCount) =>
      t('exporting.document.pageNumber', { pageNumber, pageCount }),
  };
}

function buildExportTable(
  { kind, language }: ExportRequest,
  scope: ExportScope,
  onProgress: ProgressListener | undefined,
): Promise<ExportTable> {
  const reportRows = async (fraction: number): Promise<void> =>
    onProgress?.({ stage: 'rows', fraction: fraction * ROWS_STAGE_FRACTION });
  if (kind === 'statutory') {
    return buildTable(defineStatutoryTable(scope), scope.entries, reportRows);
  }
  const labels = i18n.getFixedT(language)('exporting.journalTable', { returnObjects: true });
  const definition = defineJournalTable(scope, labels, getFormatter(language).formatUnit);
  return buildTable(definition, scope.entries, reportRows);
}

/** `onProgress` is awaited, so that the caller can yield to the UI, or throw to cancel. */
export async function createExportDocument(
  records: ExportRecords,
  options: ExportRequest,
  onProgress?: ProgressListener,
): Promise<ExportDocument> {
  const request: ExportRequest =
    options.kind === 'statutory' ? { ...options, language: 'pl' } : options;
  const scope = createExportScope(records, request);
  const table = await buildExportTable(request, scope, onProgress);
  await onProgress?.({ stage: 'file', fraction: ROWS_STAGE_FRACTION });
  const name = createFileName(request);
  switch (request.format) {
    case 'csv':
      return { name, mimeType: 'text/csv', content: writeCsv(table) };
    case 'xlsx': {
      const t = i18n.getFixedT(request.language);
      const sheetName = t(`exporting.document.${request.kind}.sheetName`);
      return { name, mimeType: XLSX_MIME_TYPE, content: await writeXlsx(table, sheetName) };
    }
    case 'pdf':
      return { name, html: writePrintHtml(table, createPrintHeading(request, scope)) };
  }
}
