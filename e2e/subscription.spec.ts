import type { Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../dev/device/fakeDeviceState';
import { buildEntry, buildMyProduct, buildPlot } from '../test/factories';
import { addFieldWork, addHarvest, addNote, addTreatment } from './support/entryActions';
import { approvePendingPurchase } from './support/fakeDevice';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';

const NOTE = 'Czwarty wpis';

function buildThreeEntries() {
  return [buildEntry(), buildEntry(), buildEntry()];
}

function getEntryRows(page: Page) {
  return page.getByRole('button', { name: /\d\d:\d\d/ });
}

/** Leaves the Subscription screen open over the editor of a fourth entry. */
async function reachTrialLimit(page: Page, deviceOptions: FakeDeviceOptions = {}) {
  const account = await createAccount({
    status: 'trial',
    records: { entries: buildThreeEntries() },
  });
  await openApp(page, account, '/', { deviceOptions });
  await addNote(page, NOTE);
  return account;
}

test('the fourth entry of a trial opens Subscription', { tag: '@acceptance' }, async ({ page }) => {
  const records = { plots: [buildPlot({ name: 'Gala' })], products: [buildMyProduct()] };
  await openApp(page, await createAccount({ status: 'trial', records }));

  await addTreatment(page, 'Gala', 'Score 250 EC');
  await addFieldWork(page, 'Gala');
  await addHarvest(page, 'Gala');
  await addNote(page, NOTE);

  await expect(page.getByRole('heading', { name: 'Abonament', exact: true })).toBeVisible();
  await expect(page.getByText('3/3').filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Wstecz' }).click();
  await page.getByRole('button', { name: 'Zamknij' }).click();
  await page.getByRole('button', { name: 'Odrzuć zmiany' }).click();
  await expect(getEntryRows(page)).toHaveCount(3);
});

test('a subscriber saves a fourth entry', { tag: '@acceptance' }, async ({ page }) => {
  const account = await createAccount({ records: { entries: buildThreeEntries() } });
  await openApp(page, account);

  await addNote(page, NOTE);

  await expect(getEntryRows(page)).toHaveCount(4);
  await expect.poll(async () => (await pullRecords(account)).entries.length).toBe(4);
});

test('a purchase saves the entry that the trial limit blocked', async ({ page }) => {
  const account = await reachTrialLimit(page);

  await page.getByRole('button', { name: 'Kup abonament' }).click();

  await expect(getEntryRows(page)).toHaveCount(4);
  await expect.poll(async () => (await pullRecords(account)).entries.length).toBe(4);
});

test('a deferred payment saves the blocked entry once it is approved', async ({ page }) => {
  await reachTrialLimit(page, { billingOutcome: 'pending' });
  await page.getByRole('button', { name: 'Kup abonament' }).click();
  await page.getByText('Płatność czeka na potwierdzenie.').waitFor();

  await approvePendingPurchase(page);

  await expect(getEntryRows(page)).toHaveCount(4);
});

test('a refused payment keeps the typed entry in its editor', async ({ page }) => {
  await reachTrialLimit(page, { billingOutcome: 'refused' });
  await page.getByRole('button', { name: 'Kup abonament' }).click();
  await page.getByText('Płatność się nie powiodła.').waitFor();

  await page.getByRole('button', { name: 'Wstecz' }).click();

  await expect(page.getByRole('textbox', { name: 'Treść notatki' })).toHaveValue(NOTE);
});

test('a purchase on the phone unblocks the entry in the browser', async ({
  page,
  createDevice,
}) => {
  const account = await reachTrialLimit(page, { isBrowser: true });
  const phone = await createDevice();
  await openApp(phone, account, '/subscription');

  await phone.getByRole('button', { name: 'Kup abonament' }).click();

  await expect(getEntryRows(page)).toHaveCount(4);
});
