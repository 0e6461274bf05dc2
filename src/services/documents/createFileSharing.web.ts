import type { FileSharing } from './FileSharing';

// Safari reads the object URL after click() returns, so it cannot be revoked synchronously.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function createFileSharing(): FileSharing {
  return {
    method: 'download',
    async shareFile({ name, mimeType, content }) {
      const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
      const link = document.createElement('a');
      link.href = url;
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
    },
  };
}
