import { configureApiClient } from '@/src/api/configureApiClient';
import { getApiErrorCode } from '@/src/api/errors';
import { buildEntry } from '@/test/factories';
import { startStubApi } from '@/test/sync/startStubApi';

import { createHttpTransport } from './createHttpTransport';

const transport = createHttpTransport('outbox-token', new AbortController().signal);
const onUnauthorized = jest.fn();
let api;
let response;

beforeAll(async () => {
  api = await startStubApi(() => response);
  configureApiClient({ apiUrl: api.apiUrl, getToken: () => 'current-token', onUnauthorized });
});
afterAll(() => api.close());

function pushEntry(nextResponse) {
  response = nextResponse;
  return transport.pushRecord({ kind: 'entries', record: buildEntry() });
}

test.each([400, 403, 404, 409, 413, 422])('status %i is a refusal', async (status) => {
  expect(await pushEntry([status, { code: 'some_code' }])).toEqual({
    refusal: { code: 'some_code', isPaymentRequired: false },
  });
});

test('status 402 is a refusal that requires payment', async () => {
  expect(await pushEntry([402, { code: 'trial_limit_reached' }])).toEqual({
    refusal: { code: 'trial_limit_reached', isPaymentRequired: true },
  });
});

test.each([401, 408, 429, 500, 503])('status %i rejects, so the record stays queued', (status) =>
  expect(pushEntry([status, {}])).rejects.toMatchObject({ status }),
);

test('a dropped connection rejects with the code "network"', async () => {
  expect(await pushEntry(null).catch(getApiErrorCode)).toBe('network');
});

test('status 200 without a record does not confirm the write', () =>
  expect(pushEntry([200, '<html>Hotel Wi-Fi</html>'])).rejects.toThrow('not a record'));

test('sends its own token when another account has signed in', async () => {
  await pushEntry([200, buildEntry()]);

  expect(api.requests.at(-1).token).toBe('outbox-token');
});

test('a 401 for a previous token does not end the current session', async () => {
  await expect(pushEntry([401, {}])).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
