import { createFileSharing } from './createFileSharing';
import { createPrinting } from './createPrinting';
import type { FileSharing } from './FileSharing';
import type { Printing } from './Printing';

export interface DocumentServices {
  fileSharing: FileSharing;
  printing: Printing;
}

export function createDocumentServices(): DocumentServices {
  return { fileSharing: createFileSharing(), printing: createPrinting() };
}
