import { AxiosError } from 'axios';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { submitStorePurchase } from '@/src/api/generated/sdk.gen';
import { getRecords } from '@/src/stores/records';
import { renderApp } from '@/test/renderApp';

jest.mock('@/src/api/generated/sdk.gen');
// Going online opens the live socket, and Node 20 has no WebSocket.
globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));

const TRIAL = { status: 'trial', expiresAt: null, entriesUsed: 3 };
const ACTIVE = { status: 'active', expiresAt: '2090-05-13T10:00:00.000Z', entriesUsed: 3 };

function buildApiError(status, code) {
  return new AxiosError('Request failed', undefined, undefined, null, { status, data: { code } });
}

function renderSubscription(options = {}) {
  return renderApp({ url: '/subscription', entitlement: TRIAL, ...options });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => submitStorePurchase.mockReset().mockResolvedValue({ data: ACTIVE }));

test("shows the trial usage and the store's price", async () => {
  await renderSubscription({ entitlement: { ...TRIAL, entriesUsed: 2 } });

  expect(screen.getByText('2/3')).toBeVisible();
  expect(await screen.findByText('99,99 zł')).toBeVisible();
});

test('a purchase stores the granted entitlement and returns to the previous screen', async () => {
  await renderSubscription({ url: '/more' });
  act(() => router.push('/subscription'));

  await pressButton('Kup abonament');

  expect(getRecords().entitlement.status).toBe('active');
  expect(screen).toHavePathname('/more');
});

test('the transaction is finished only after the server has recorded it', async () => {
  submitStorePurchase.mockRejectedValueOnce(buildApiError(503, 'store_unavailable'));
  const { deviceState } = await renderSubscription();

  await pressButton('Kup abonament');
  expect(deviceState.finishedTransactionIds).toHaveLength(0);

  await pressButton('Sprawdź płatność');
  expect(deviceState.finishedTransactionIds).toHaveLength(1);
});

test("another account's transaction is finished, so that it does not block a purchase", async () => {
  submitStorePurchase.mockRejectedValue(buildApiError(409, 'purchase_of_other_account'));
  const { deviceState } = await renderSubscription();

  await pressButton('Kup abonament');

  expect(deviceState.finishedTransactionIds).toHaveLength(1);
});

test.each([
  ['refused', 'Płatność się nie powiodła.'],
  ['pending', 'Płatność czeka na potwierdzenie.'],
  ['alreadyOwned', 'Nie znaleźliśmy zakupu.'],
])('the store outcome %s is explained and leaves the trial', async (billingOutcome, message) => {
  await renderSubscription({ deviceState: { billingOutcome } });

  await pressButton('Kup abonament');

  expect(screen.getByText(message)).toBeVisible();
  expect(getRecords().entitlement.status).toBe('trial');
});

test('a cancelled purchase shows no error', async () => {
  await renderSubscription({ deviceState: { billingOutcome: 'cancelled' } });

  await pressButton('Kup abonament');

  expect(screen.queryByText(/Płatność/)).toBeNull();
});

test.each([
  [409, 'purchase_of_other_account', 'Ten zakup należy do innego konta.'],
  [422, 'invalid_purchase', 'Nie udało się zweryfikować zakupu.'],
  [503, 'store_unavailable', 'Zakup czeka na potwierdzenie.'],
])('the server answer %i %s is explained and grants nothing', async (status, code, message) => {
  submitStorePurchase.mockRejectedValue(buildApiError(status, code));
  await renderSubscription();

  await pressButton('Kup abonament');

  expect(screen.getByText(message)).toBeVisible();
  expect(getRecords().entitlement.status).toBe('trial');
});

test('a purchase made without a connection is confirmed on reconnect', async () => {
  submitStorePurchase.mockRejectedValueOnce(new AxiosError('Network Error'));
  const network = createFakeNetworkMonitor({ isOnline: false });
  await renderSubscription({ services: { network } });
  await pressButton('Kup abonament');

  act(() => network.setIsOnline(true));

  await waitFor(() => expect(getRecords().entitlement.status).toBe('active'));
});

test('Restore activates a purchase that the store already knows', async () => {
  await renderSubscription({ deviceState: { storeStatus: 'active' } });

  await pressButton('Przywróć zakup');

  expect(getRecords().entitlement.status).toBe('active');
});

test('a retry loads the price once the store is reachable', async () => {
  const { deviceState } = await renderSubscription({ deviceState: { isStoreUnavailable: true } });
  expect(await screen.findByText('Sklep Google Play jest niedostępny.')).toBeVisible();

  deviceState.isStoreUnavailable = false;
  await pressButton('Spróbuj ponownie');

  expect(screen.getByText('99,99 zł')).toBeVisible();
});

test('an active subscription shows its end date instead of the offer', async () => {
  await renderSubscription({ entitlement: ACTIVE });

  expect(screen.getByText('Opłacony do 13 maja 2090')).toBeVisible();
  expect(screen.queryByText('Kup abonament')).toBeNull();
});

test('an expired subscription shows when it ended', async () => {
  const entitlement = { ...TRIAL, status: 'expired', expiresAt: '2026-05-13T10:00:00.000Z' };

  await renderSubscription({ entitlement });

  expect(screen.getByText('Abonament wygasł 13 maja 2026.')).toBeVisible();
});

test('a browser is told to buy on the phone', async () => {
  await renderSubscription({ deviceState: { isBrowser: true } });

  expect(screen.getByText('Abonament kupisz na telefonie.')).toBeVisible();
  expect(screen.queryByText('Kup abonament')).toBeNull();
});
