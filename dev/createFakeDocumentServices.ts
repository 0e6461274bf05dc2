import type { DocumentServices } from '@/src/services/documents/createDocumentServices';
import type { SharedFile } from '@/src/services/documents/FileSharing';
import type { PrintableDocument } from '@/src/services/documents/Printing';

export interface FakeDocumentServices extends DocumentServices {
  fileSharing: DocumentServices['fileSharing'] & { sharedFiles: SharedFile[] };
  printing: DocumentServices['printing'] & { printedDocuments: PrintableDocument[] };
}

/** Records the documents in memory instead of opening the share sheet. */
export function createFakeDocumentServices(): FakeDocumentServices {
  const sharedFiles: SharedFile[] = [];
  const printedDocuments: PrintableDocument[] = [];
  return {
    fileSharing: {
      method: 'shareSheet',
      sharedFiles,
      async shareFile(file) {
        sharedFiles.push(file);
      },
    },
    printing: {
      printedDocuments,
      async exportPdf(printable) {
        printedDocuments.push(printable);
      },
    },
  };
}
