import type { Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../dev/device/fakeDeviceState';
import { buildMyProduct, buildPlot } from '../test/factories';
import { fillTreatment, openEntryEditor } from './support/entryActions';
import { getReminderInstants } from './support/fakeDevice';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';

async function openFarm(page: Page, now: string, deviceOptions: FakeDeviceOptions = {}) {
  const account = await createAccount({
    profile: { reminderLeadMin: 60 },
    records: { plots: [buildPlot({ name: 'Gala' })], products: [buildMyProduct()] },
  });
  await page.clock.setSystemTime(now);
  await openApp(page, account, '/', { deviceOptions });
  return account;
}

async function planTreatment(page: Page, day: string, time: string) {
  await openEntryEditor(page, 'Zabieg');
  await page.getByRole('radio', { name: 'Zaplanowany' }).click();
  await page.getByLabel('Data', { exact: true }).fill(day);
  await page.getByLabel('Godzina', { exact: true }).fill(time);
  await fillTreatment(page, 'Gala', 'Score 250 EC');
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();
}

function openEntry(page: Page) {
  return page.getByRole('button', { name: /Score 250 EC.*Zaplanowany/ }).click();
}

async function markDone(page: Page) {
  await openEntry(page);
  await page.getByRole('button', { name: 'Oznacz jako wykonany' }).click();
  await page.getByRole('button', { name: /^Dziś/ }).click();
}

function expectReminders(page: Page, localInstants: string[]) {
  const expectedInstants = localInstants.map((instant) => new Date(instant).toISOString());
  return expect.poll(() => getReminderInstants(page)).toEqual(expectedInstants);
}

test(
  'a treatment planned for 08:00 reminds at 07:00 until it is marked done',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openFarm(page, '2026-05-13T12:00:00+02:00');

    await planTreatment(page, '2026-05-14', '08:00');
    await expectReminders(page, ['2026-05-14T07:00:00+02:00']);

    await markDone(page);
    await expectReminders(page, []);
  },
);

const CLOCK_CHANGES = [
  { direction: 'forward', now: '2026-03-28T12:00:00+01:00', day: '2026-03-29', offset: '+02:00' },
  { direction: 'back', now: '2026-10-24T12:00:00+02:00', day: '2026-10-25', offset: '+01:00' },
];

for (const { direction, now, day, offset } of CLOCK_CHANGES) {
  test(`the reminder stays at 07:00 on the night the clocks go ${direction}`, async ({ page }) => {
    await openFarm(page, now);

    await planTreatment(page, day, '08:00');
    await expectReminders(page, [`${day}T07:00:00${offset}`]);

    await markDone(page);
    await expectReminders(page, []);
  });
}

test('moving the planned date moves the reminder', async ({ page }) => {
  await openFarm(page, '2026-05-13T12:00:00+02:00');
  await planTreatment(page, '2026-05-14', '08:00');

  await openEntry(page);
  await page.getByRole('button', { name: 'Edytuj' }).click();
  await page.getByLabel('Data', { exact: true }).fill('2026-05-16');
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  await expectReminders(page, ['2026-05-16T07:00:00+02:00']);
});

test('a plan made in the browser is scheduled on the phone', async ({ page, createDevice }) => {
  const account = await openFarm(page, '2026-05-13T12:00:00+02:00', { isBrowser: true });
  const phone = await createDevice();
  await phone.clock.setSystemTime('2026-05-13T12:00:00+02:00');
  await openApp(phone, account);

  await planTreatment(page, '2026-05-14', '08:00');

  await expectReminders(phone, ['2026-05-14T07:00:00+02:00']);
});

test('with notifications denied the reminder is stored and a banner explains', async ({ page }) => {
  const deviceOptions = { notificationPromptResult: 'denied' } as const;
  const account = await openFarm(page, '2026-05-13T12:00:00+02:00', deviceOptions);

  await planTreatment(page, '2026-05-14', '08:00');

  await expect(page.getByRole('button', { name: 'Włącz powiadomienia' })).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).entries[0]?.reminderAt)
    .toBe('2026-05-14T05:00:00.000Z');
});
