import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './FileSharing';
import { prepareExportFile } from './prepareExportFile';

export function createFileSharing(): FileSharing {
  return {
    method: 'shareSheet',
    async shareFile({ name, mimeType, content }) {
      const file = prepareExportFile(name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
  };
}
