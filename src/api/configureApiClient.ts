import { getApiErrorStatus } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized: () => void;
}

export function buildAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Sets up the client behind the generated SDK functions. A later call replaces the set-up. */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  const { request, response } = client.instance.interceptors;
  request.clear();
  response.clear();
  request.use(
    (config) => {
      const token = getToken();
      if (token) config.headers.set(buildAuthorizationHeaders(token), false);
      return config;
    },
    null,
    { synchronous: true },
  );
  response.use(null, (error: { config?: { headers: { Authorization?: unknown } } }) => {
    const token = getToken();
    // A late response to a previous session's request must not end the current session.
    const isCurrentToken =
      token !== null &&
      error.config?.headers.Authorization === buildAuthorizationHeaders(token).Authorization;
    if (isCurrentToken && getApiErrorStatus(error) === 401) onUnauthorized();
    throw error;
  });
}
