import { Linking, Platform } from 'react-native';

import { loadStoreBillingModule } from '@/modules/store-billing/loadStoreBillingModule';

import { createStoreBilling } from './createStoreBilling';

jest.mock('@/modules/store-billing/loadStoreBillingModule');
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { android: { package: 'pl.kroplik.app' } } },
}));

const NATIVE_PURCHASE = { state: 'active', transactionId: '7', proof: 'signed' };
const PURCHASE = {
  store: Platform.select({ ios: 'apple', android: 'google' }),
  transactionId: '7',
  proof: 'signed',
};

function createBilling(nativeModule) {
  loadStoreBillingModule.mockReturnValue(nativeModule);
  return createStoreBilling();
}

test('is absent when the native module is not linked', () => {
  expect(createBilling(null)).toBeNull();
});

test("returns the store's own price", async () => {
  const billing = createBilling({ getDisplayPrice: async () => '24,99 €' });

  expect(await billing.getPlan()).toEqual({ displayPrice: '24,99 €' });
});

test('buys the yearly product for the given account', async () => {
  const purchase = jest.fn().mockResolvedValue({ outcome: 'purchased', purchase: NATIVE_PURCHASE });

  const result = await createBilling({ purchase }).buy('account-1');

  expect(purchase).toHaveBeenCalledWith('kroplik_yearly', 'account-1');
  expect(result).toEqual({ outcome: 'purchased', purchase: PURCHASE });
});

test('reports an unpaid purchase as pending', async () => {
  const unpaidPurchase = { ...NATIVE_PURCHASE, state: 'pending' };
  const billing = createBilling({
    purchase: async () => ({ outcome: 'purchased', purchase: unpaidPurchase }),
  });

  expect(await billing.buy('account-1')).toEqual({ outcome: 'pending' });
});

test.each([
  [null, { status: 'trial' }],
  [NATIVE_PURCHASE, { status: 'active', purchase: PURCHASE }],
  [
    { ...NATIVE_PURCHASE, state: 'expired' },
    { status: 'expired', purchase: PURCHASE },
  ],
  [{ ...NATIVE_PURCHASE, state: 'pending' }, { status: 'pending' }],
])('maps the latest purchase %j to its status', async (nativePurchase, expectedStatus) => {
  const billing = createBilling({ getLatestPurchase: async () => nativePurchase });

  expect(await billing.getStatus()).toEqual(expectedStatus);
});

test('restore reads the purchase after refreshing the store', async () => {
  let latestPurchase = null;
  const billing = createBilling({
    refreshPurchases: async () => (latestPurchase = NATIVE_PURCHASE),
    getLatestPurchase: async () => latestPurchase,
  });

  expect((await billing.restore()).status).toBe('active');
});

test("opens the store's subscription page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await createBilling({}).openManagement();

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=kroplik_yearly&package=pl.kroplik.app',
    }),
  );
});
