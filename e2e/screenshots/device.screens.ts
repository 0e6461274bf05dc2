import type { Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../../dev/device/fakeDeviceState';
import { buildPlot, buildTreatment } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, expect, openApp, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;

async function openPlan(page: Page, deviceOptions: FakeDeviceOptions, isEditorOpen = true) {
  const plot = buildPlot();
  const dateMs = (Math.floor(Date.now() / HOUR_MS) + 20) * HOUR_MS;
  const entry = buildTreatment(
    [plot],
    {},
    {
      status: 'planned',
      date: new Date(dateMs).toISOString(),
      reminderAt: new Date(dateMs - HOUR_MS).toISOString(),
    },
  );
  const account = await createAccount({ records: { plots: [plot], entries: [entry] } });
  await openApp(page, account, isEditorOpen ? `/entries/${entry.id}/edit` : '/', { deviceOptions });
}

async function openWeatherFields(page: Page, deviceOptions: FakeDeviceOptions = {}) {
  await openApp(page, await createAccount(), '/entries/new?type=treatment', { deviceOptions });
  await page.getByRole('textbox', { name: 'Temperatura' }).waitFor();
}

captureScreen('reminder-banner', ({ page }) =>
  openPlan(page, { notificationPermission: 'denied' }, false),
);

captureScreen('reminder-denied', ({ page }) =>
  openPlan(page, { notificationPermission: 'denied' }),
);

captureScreen('reminder-inexact', ({ page }) => openPlan(page, { areExactAlarmsDenied: true }));

captureScreen('reminder-browser', ({ page }) => openPlan(page, { isBrowser: true }));

captureScreen('reminder-custom-past', async ({ page }) => {
  await openPlan(page, {});
  await page.getByRole('combobox', { name: 'Przypomnienie' }).selectOption('Inna pora');
  await page.getByLabel('Dzień przypomnienia').fill('2026-05-13');
  await page.getByLabel('Dzień przypomnienia').blur();
});

captureScreen(
  'weather-fetched',
  async ({ page }) => {
    await openWeatherFields(page);
    await page.getByRole('button', { name: 'Pobierz temperaturę' }).click();
    await page.getByText('Dane pogodowe').waitFor();
  },
  { height: 1100 },
);

captureScreen(
  'weather-location-denied',
  ({ page }) => openWeatherFields(page, { locationPermission: 'denied' }),
  { height: 1100 },
);

// captureScreen rejects the console error that React logs for a render error.
test('error-screen [pl]', async ({ page }) => {
  await page.route('**/sync*', async (route) => {
    const response = await route.fetch();
    const syncPage = await response.json();
    const entitlement = { ...syncPage.entitlement, expiresAt: 'not a date' };
    await route.fulfill({ response, json: { ...syncPage, entitlement } });
  });
  await openApp(page, await createAccount(), '/subscription');

  await expect(page.getByRole('button', { name: 'Uruchom ponownie' })).toBeVisible();
  await page.screenshot({ path: 'screenshots/error-screen.pl.png' });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
