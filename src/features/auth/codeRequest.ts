import { create } from 'zustand';

import { requestSignInCode } from '@/src/api/generated/sdk.gen';
import { getLanguage } from '@/src/core/i18n/i18n';

interface CodeRequest {
  email: string;
  sentAtMs: number;
}

/** The last code sent. It is kept here so that the address never appears in a URL. */
export const useCodeRequest = create<{ request: CodeRequest | null }>(() => ({ request: null }));

export async function sendSignInCode(email: string): Promise<void> {
  await requestSignInCode({ body: { email, language: getLanguage() } });
  useCodeRequest.setState({ request: { email, sentAtMs: Date.now() } });
}
