import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { read } from 'xlsx';

import { buildEntry, buildPlot, buildTreatment } from '../test/factories';
import { createAccount, expect, openApp, test } from './support/fixtures';

const SEASON = new Date().getFullYear();
const DATE = `${SEASON}-01-02T08:00:00.000Z`;
const PARCEL_ID = '141201_1.0001.1867/2';

function buildRecords(notes: string | null = null) {
  const plots = [buildPlot(), buildPlot({ name: 'Wiśnie', parcelIds: ['141201_1.0001.12'] })];
  const spray = buildTreatment(plots, { bbchStage: '07' }, { date: DATE, notes });
  return { plots, entries: [spray, buildEntry({ date: DATE })] };
}

async function downloadFile(page: Page, format: string) {
  await page.getByRole('radio', { name: format }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Pobierz plik' }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test(
  'the statutory record appears after switching from hobby to pro',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openApp(page, await createAccount({ profile: { userType: 'hobby' } }), '/export');
    const statutoryOption = page.getByRole('radio', { name: /Ewidencja zabiegów/ });
    await expect(page.getByRole('radio', { name: /Cały dziennik/ })).toBeChecked();
    await expect(statutoryOption).toHaveCount(0);

    await page.goto('/settings/profile');
    await page.getByRole('radio', { name: /Zawodowo/ }).click();
    await page.getByRole('button', { name: 'Zapisz' }).click();
    await page.getByRole('tab', { name: 'Więcej' }).click();
    await page.getByRole('button', { name: /Eksport/ }).click();

    await expect(statutoryOption).toBeChecked();
  },
);

test('an expired account downloads the record as CSV while offline', async ({ page, context }) => {
  await openApp(
    page,
    await createAccount({ status: 'expired', records: buildRecords() }),
    '/export',
  );
  await context.setOffline(true);

  const { name, content } = await downloadFile(page, 'CSV');

  expect(name).toBe(`ewidencja-${SEASON}.csv`);
  expect(content.subarray(0, 3).toString('hex')).toBe('efbbbf');
  expect(content.toString().split('\r\n').slice(1, -1)).toEqual([
    `1;powierzchniowe;${SEASON}-01-02;10:00;Sad za domem;;2,5;ha;jabłoń;MABSD;07;Score 250 EC;R-100/2014;0,2;l/ha;parch jabłoni;;;;;`,
    `2;powierzchniowe;${SEASON}-01-02;10:00;Wiśnie;141201_1.0001.12;2,5;ha;jabłoń;MABSD;07;Score 250 EC;R-100/2014;0,2;l/ha;parch jabłoni;;;;;`,
  ]);
});

test('the downloaded XLSX keeps a note with Polish letters and a leading = as text', async ({
  page,
}) => {
  const notes = '=1+1; "żółć" 🍎\n<b>';
  await openApp(page, await createAccount({ records: buildRecords(notes) }), '/export');

  const { content } = await downloadFile(page, 'Excel');

  expect(read(content).Sheets.Ewidencja?.U2).toMatchObject({ t: 's', v: notes });
});

test('the PDF action prints the document instead of the screen', async ({ page }) => {
  const account = await createAccount({
    profile: { farmName: 'Sady Żółć' },
    records: buildRecords(),
  });
  await page.addInitScript(() => {
    window.print = () =>
      Object.assign(window.top ?? window, { printedText: document.body.innerText });
  });
  await openApp(page, account, '/export');

  await page.getByRole('radio', { name: 'PDF' }).click();
  await page.getByRole('button', { name: 'Drukuj lub zapisz PDF' }).click();

  await expect
    .poll(() => page.evaluate('window.printedText'))
    .toMatch(/^Ewidencja zabiegów ochrony roślin\s+Sady Żółć/);
});

test('the record holds only the chosen plot', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildRecords() }), '/export');
  await page.getByRole('radio', { name: 'Wybrane' }).click();
  await page.getByRole('checkbox', { name: /Wiśnie/ }).click();
  await page.getByRole('button', { name: /Gotowe/ }).click();

  const { content } = await downloadFile(page, 'CSV');

  expect(content.toString().match(/Wiśnie|Sad za domem/g)).toEqual(['Wiśnie']);
});

test('a range without entries says so and offers no file', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildRecords() }), '/export');

  await page.getByRole('radio', { name: 'Wybierz daty' }).click();
  await page.getByLabel('Od', { exact: true }).fill(`${SEASON}-01-03`);

  await expect(page.getByText('Brak wpisów w tym okresie')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pobierz plik' })).toBeDisabled();
});

test('a crop picked from the readiness card gives a replanted treatment its EPPO code', async ({
  page,
}) => {
  const plot = buildPlot({ parcelIds: [PARCEL_ID] });
  const formerPlot = { ...plot, crop: 'stare grusze', eppoCode: null };
  const entries = [buildTreatment([formerPlot], {}, { date: `${SEASON}-01-02T08:00:00.000Z` })];
  await openApp(page, await createAccount({ records: { plots: [plot], entries } }), '/export');

  await page.getByRole('button', { name: /Brak kodu EPPO/ }).click();
  await page
    .getByRole('dialog')
    .getByLabel(/Szukaj/)
    .fill('grusza');
  await page.getByRole('dialog').getByRole('radio', { name: /PYUCO/ }).first().click();

  await expect(page.getByText('1 z 1')).toBeVisible();
  expect((await downloadFile(page, 'CSV')).content.toString()).toContain(';stare grusze;PYUCO;');
});

test('a parcel id entered from the readiness card completes a past treatment', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildRecords() }), '/export');
  await expect(page.getByText('0 z 1')).toBeVisible();

  await page.getByRole('button', { name: /Brak numeru działki/ }).click();
  await page.getByRole('textbox', { name: 'Identyfikatory działek' }).fill(PARCEL_ID);
  await page.getByRole('button', { name: 'Zapisz pole' }).click();

  await expect(page.getByText('1 z 1')).toBeVisible();
  expect((await downloadFile(page, 'CSV')).content.toString()).toContain(PARCEL_ID);
});
