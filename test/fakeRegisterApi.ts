import { AxiosError, type AxiosAdapter } from 'axios';

import { client } from '@/src/api/generated/client.gen';
import type { RegisterProduct } from '@/src/domain/records';

const EDITION = { date: '2026-10-16', source: 'full', productCount: 2997 };

/**
 * Answers register requests of the API client with `products`, and fails every other request as a
 * network error. A search matches names only. Returns the state that a test may read or change.
 */
export function serveRegister(products: RegisterProduct[]) {
  const server = { isReachable: true, searches: [] as URLSearchParams[] };

  function findResponseData({ pathname, searchParams }: URL) {
    const [, , registerId, labelSegment] = pathname.split('/');
    if (labelSegment) return Uint8Array.from(Buffer.from('%PDF-sample')).buffer;
    if (registerId) return products.find((product) => product.registerId === registerId);
    server.searches.push(searchParams);
    const query = (searchParams.get('q') ?? '').toLowerCase();
    const items = products
      .filter(({ name }) => name.toLowerCase().includes(query))
      .map(({ uses: _uses, ...summary }) => ({ ...summary, matchingCrops: [] }));
    return { items, totalCount: items.length, edition: EDITION };
  }

  // An online app opens its live updates socket, which Jest's environment lacks.
  globalThis.WebSocket = function () {
    return { close: () => undefined };
  } as unknown as typeof WebSocket;

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url);
    if (!server.isReachable || !url.pathname.startsWith('/register')) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const data = findResponseData(url);
    const response = { data, status: data ? 200 : 404, statusText: '', headers: {}, config };
    if (!data)
      throw new AxiosError('Not Found', AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  };
  client.setConfig({ adapter });
  return server;
}
