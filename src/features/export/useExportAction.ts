import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { useServices } from '@/src/services/Services';
import { getRecords } from '@/src/stores/records';

import {
  createExportDocument,
  type ExportProgress,
  type ExportRequest,
} from './createExportDocument';

interface ExportAction {
  start: (request: ExportRequest) => Promise<void>;
  cancel: () => void;
  isPending: boolean;
  /** Null until the export has run long enough to need a progress bar. */
  progress: ExportProgress | null;
  errorMessage: string | null;
}

// A longer yield than one frame, so that the progress is painted before the next batch blocks.
const RENDER_DELAY_MS = 20;
const PROGRESS_THRESHOLD_ENTRY_COUNT = 100;

class ExportCancelledError extends Error {}

export function useExportAction(entryCount: number): ExportAction {
  const { t } = useTranslation();
  const { fileSharing, printing } = useServices();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isCancelledRef = useRef(false);

  function cancel(): void {
    isCancelledRef.current = true;
  }

  // The share sheet must not open over another screen.
  useEffect(() => cancel, []);

  async function reportProgress(nextProgress: ExportProgress): Promise<void> {
    if (entryCount >= PROGRESS_THRESHOLD_ENTRY_COUNT) setProgress(nextProgress);
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
    if (isCancelledRef.current) throw new ExportCancelledError();
  }

  async function exportDocument(request: ExportRequest): Promise<void> {
    isCancelledRef.current = false;
    const document = await createExportDocument(getRecords(), request, reportProgress);
    await reportProgress({ stage: 'file', fraction: 1 });
    setProgress(null);
    if ('html' in document) {
      await printing.exportPdf(document);
      return;
    }
    await fileSharing.shareFile(document);
    if (fileSharing.method === 'download') {
      showToast(t('exporting.downloaded', { name: document.name }));
    }
  }

  const { run, isPending, errorMessage } = useAsyncAction(
    (request: ExportRequest) =>
      exportDocument(request).catch((error: unknown) => {
        setProgress(null);
        if (!(error instanceof ExportCancelledError)) throw error;
      }),
    () => t('exporting.failed'),
  );

  return { start: run, cancel, isPending, progress, errorMessage };
}
