import type { Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../../dev/device/fakeDeviceState';
import { buildEntry } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, openApp, type AccountOptions } from '../support/fixtures';

async function openSubscription(
  page: Page,
  deviceOptions: FakeDeviceOptions = {},
  {
    status = 'trial',
    entryCount = 3,
  }: { status?: AccountOptions['status']; entryCount?: number } = {},
) {
  const entries = Array.from({ length: entryCount }, () => buildEntry());
  const account = await createAccount({ status, records: { entries } });
  await openApp(page, account, '/subscription', { deviceOptions });
}

function pressBuy(page: Page) {
  return page.getByRole('button', { name: 'Kup abonament' }).click();
}

captureScreen('subscription-trial-used', ({ page }) => openSubscription(page), { isMain: true });

captureScreen('subscription-trial', ({ page }) => openSubscription(page, {}, { entryCount: 1 }));

for (const status of ['active', 'expired'] as const) {
  captureScreen(`subscription-${status}`, ({ page }) => openSubscription(page, {}, { status }));
}

captureScreen('subscription-browser', ({ page }) => openSubscription(page, { isBrowser: true }));

captureScreen('subscription-store-unavailable', ({ page }) =>
  openSubscription(page, { isStoreUnavailable: true }),
);

for (const billingOutcome of ['pending', 'refused'] as const) {
  captureScreen(`subscription-${billingOutcome}`, async ({ page }) => {
    await openSubscription(page, { billingOutcome });
    await pressBuy(page);
  });
}

captureScreen('subscription-unconfirmed', async ({ page }) => {
  await openSubscription(page);
  await page.route('**/billing/purchases', (route) => route.abort());
  await pressBuy(page);
});

captureScreen('subscription-nothing-to-restore', async ({ page }) => {
  await openSubscription(page);
  await page.getByRole('button', { name: 'Przywróć zakup' }).click();
});
