import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareExportFile } from './prepareExportFile';
import type { Printing } from './Printing';

const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };
// iOS takes the 10 mm page margins from this option; Android takes them from the @page rule.
const MARGIN_POINTS = { top: 28, right: 28, bottom: 28, left: 28 };

export function createPrinting(): Printing {
  return {
    async exportPdf({ name, html }) {
      const { uri } = await printToFileAsync({
        html,
        ...A4_LANDSCAPE_POINTS,
        margins: MARGIN_POINTS,
        // Android otherwise scales the document's text by the system font size.
        textZoom: 100,
      });
      const file = prepareExportFile(name);
      await new File(uri).move(file);
      await shareAsync(file.uri, { mimeType: 'application/pdf', dialogTitle: name });
    },
  };
}
