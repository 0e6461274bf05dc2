import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRegisterLabel } from '@/src/api/generated/sdk.gen';
import { MINUTE_MS } from '@/src/core/dates';

export interface LabelFile {
  pdfBase64: string;
  pdfJsSources: string[];
}

/** On a first request the server downloads the file from the ministry before it answers. */
const LABEL_TIMEOUT_MS = MINUTE_MS;
/** Far below the engines' limit on the number of arguments of a call. */
const CHUNK_BYTE_COUNT = 8192;

function encodeBase64(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer);
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    chunks.push(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTE_COUNT)));
  }
  return btoa(chunks.join(''));
}

async function loadLabelFile(registerId: string): Promise<LabelFile> {
  const { data } = await getRegisterLabel({
    path: { id: registerId },
    responseType: 'arraybuffer',
    timeout: LABEL_TIMEOUT_MS,
  });
  const { PDF_JS_SOURCES } = await import('./pdfJsSources');
  // The generated type assumes the default `responseType`.
  return { pdfBase64: encodeBase64(data as unknown as ArrayBuffer), pdfJsSources: PDF_JS_SOURCES };
}

export function useLabelFile(registerId: string): UseQueryResult<LabelFile> {
  return useQuery({
    queryKey: ['register', 'label', registerId],
    queryFn: () => loadLabelFile(registerId),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
}
