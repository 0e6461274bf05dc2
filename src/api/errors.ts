import { AxiosError, isAxiosError } from 'axios';

/** Returns the HTTP status of a failed request, or null when there was no response. */
export function getApiErrorStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

/** Returns 'network', 'timeout', the server's error code, or 'unknown'. */
export function getApiErrorCode(error: unknown): string {
  if (!isAxiosError<{ code?: unknown } | null>(error)) return 'unknown';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!error.response) return 'network';
  const code = error.response.data?.code;
  return typeof code === 'string' ? code : 'unknown';
}
