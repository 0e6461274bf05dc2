import type { Page } from '@playwright/test';

import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '../test/factories';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';
import { blockApi, createAccountWithProducts, findRegisterProduct } from './support/register';
import { ALL_SENT, getSyncIndicator } from './support/sync';

async function searchRegister(page: Page, query: string) {
  await page.getByRole('radio', { name: 'Rejestr' }).click();
  await page.getByRole('textbox', { name: 'Nazwa, substancja lub nr zezwolenia' }).fill(query);
}

function getScoreRow(page: Page) {
  return page.getByRole('button', { name: /^Score 250 EC/ });
}

test(
  '6: a register result shows the permit number, active substances and label PDF',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openApp(page, await createAccount(), '/products');

    await searchRegister(page, 'Score 250 EC');
    await getScoreRow(page).click();

    const detail = page.getByRole('main');
    await expect(detail.getByText('R-100/2014', { exact: true })).toBeVisible();
    await expect(detail.getByText('difenokonazol · 250 g')).toBeVisible();
    await page.getByRole('button', { name: 'Etykieta (PDF)' }).click();
    const firstLabelPage = page.frameLocator('iframe').locator('section').first();
    await expect(firstLabelPage).toContainText('Score 250 EC');
    await expect(firstLabelPage.locator('canvas')).toBeVisible();
  },
);

test('downloads pdf.js only when a label opens', async ({ page }) => {
  const pdfJsUrls: string[] = [];
  page.on('response', async (response) => {
    if (!response.url().endsWith('.js')) return;
    if ((await response.text().catch(() => '')).includes('WorkerMessageHandler'))
      pdfJsUrls.push(response.url());
  });
  const { account, products } = await createAccountWithProducts(['Score 250 EC']);
  await openApp(page, account, `/products/${products[0].id}`);
  await page.getByText('parch jabłoni').waitFor();
  expect(pdfJsUrls).toEqual([]);

  await page.getByRole('button', { name: 'Etykieta (PDF)' }).click();

  await expect.poll(() => pdfJsUrls.length).toBe(1);
});

test('the crop filter leaves out products that are not registered for the crop', async ({
  page,
}) => {
  await openApp(page, await createAccount(), '/products');
  await searchRegister(page, 'Score 250 EC');
  await getScoreRow(page).waitFor();

  await page.getByRole('button', { name: 'Uprawa' }).click();
  await page.getByRole('textbox', { name: 'Szukaj uprawy' }).fill('ziemniak');
  await page.getByRole('radio', { name: 'Ziemniak', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Ziemniak' })).toBeVisible();
  await expect(getScoreRow(page)).toBeHidden();
});

test('loads the next page of results on request', async ({ page }) => {
  await openApp(page, await createAccount(), '/products');
  await searchRegister(page, '');
  await page.getByText(/^\d+ środk/).waitFor();
  const nextPage = page.waitForResponse(/\/register\?.*offset=30/);

  await page.getByRole('button', { name: 'Pokaż więcej' }).dispatchEvent('click');
  const { items } = await (await nextPage).json();

  await expect(async () => {
    await page.mouse.move(200, 600);
    await page.mouse.wheel(0, 500);
    await expect(page.getByText(items[0].name, { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('shows earlier results with an offline label after a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/products');
  await searchRegister(page, 'Score 250 EC');
  await page.getByText(/MRiRW/).waitFor();
  await getScoreRow(page).waitFor();

  await blockApi(page);
  await page.reload();
  await searchRegister(page, 'R-100/2014');

  await expect(page.getByText('Offline.', { exact: true })).toBeVisible();
  await expect(getScoreRow(page)).toBeVisible();
});

test('drops the offline label when the connection returns', async ({ page, context }) => {
  await openApp(page, await createAccount(), '/products');
  await context.setOffline(true);
  await searchRegister(page, 'Score 250 EC');
  await page.getByText('Offline.', { exact: true }).waitFor();

  await context.setOffline(false);

  await expect(getScoreRow(page)).toBeVisible();
  await expect(page.getByText('Offline.', { exact: true })).toBeHidden();
});

test('has the uses of an own product offline without it ever being opened', async ({ page }) => {
  const { account, products } = await createAccountWithProducts(['Score 250 EC']);
  const download = page.waitForResponse(`**/register/${products[0].registerId}`, {
    timeout: 60_000,
  });
  await openApp(page, account);
  await (await download).finished();
  await page.getByRole('tab', { name: 'Pola' }).click();

  await blockApi(page);
  await page.goto(`/products/${products[0].id}`);

  await expect(page.getByText('parch jabłoni')).toBeVisible();
});

test('keeps typed label values while the user reads the label', async ({ page }) => {
  const { account, products } = await createAccountWithProducts(['Score 250 EC'], {
    plots: [buildPlot()],
  });
  await openApp(page, account, `/products/${products[0].id}`);
  await page.getByRole('button', { name: /Wpisz z etykiety/ }).click();
  await page.getByRole('textbox', { name: 'Karencja' }).fill('14');

  await page.getByRole('button', { name: 'Otwórz etykietę' }).click();
  await page.locator('iframe').waitFor();
  await page.getByRole('button', { name: 'Wstecz' }).click();
  await page.getByRole('button', { name: 'Zapisz', exact: true }).click();

  await expect
    .poll(async () => (await pullRecords(account)).products[0].labelValues)
    .toEqual([{ crop: 'jabłoń', phiDays: 14, maxApplications: null }]);
});

test('a product added from the register appears in My products', async ({ page }) => {
  const account = await createAccount();
  const { registerId } = await findRegisterProduct(account, 'Score 250 EC');
  await openApp(page, account, `/register/${registerId}`);

  await page.getByRole('button', { name: 'Dodaj do moich środków' }).click();
  await page.getByRole('button', { name: 'Otwórz w moich środkach' }).waitFor();
  await page.goto('/products');

  await expect(getScoreRow(page)).toBeVisible();
});

test('a treatment stays readable after its product is deleted', async ({ page }) => {
  const plot = buildPlot();
  const product = buildMyProduct();
  const entry = buildTreatment([plot], {
    productLines: [buildProductLine({ productRef: product.id })],
  });
  const records = { plots: [plot], products: [product], entries: [entry] };
  await openApp(page, await createAccount({ records }), '/products');

  await getScoreRow(page).click();
  await page.getByRole('button', { name: 'Usuń z moich środków' }).click();
  await page.getByRole('button', { name: 'Usuń', exact: true }).click();
  await page.getByText('Nie masz jeszcze środków').waitFor();
  await page.goto(`/entries/${entry.id}`);

  await expect(page.getByRole('main').getByText('Score 250 EC').first()).toBeVisible();
});

test("a threat leads to the register products for the user's crop", async ({ page }) => {
  await openApp(page, await createAccount({ records: { plots: [buildPlot()] } }), '/threats');

  await page.getByRole('textbox').fill('maczniak jabloni');
  await page.getByRole('button', { name: /^Mączniak jabłoni/ }).click();

  await expect(page.getByRole('button', { name: /R-\d+\/\d{4}.*Jabłoń/ }).nth(3)).toBeVisible();
});

test('two offline devices that add one register product share one record', async ({
  page,
  createDevice,
}) => {
  const account = await createAccount();
  const { registerId } = await findRegisterProduct(account, 'Score 250 EC');
  const devices = [page, await createDevice()];
  for (const device of devices) {
    await openApp(device, account, `/register/${registerId}`);
    await device.getByRole('button', { name: 'Dodaj do moich środków' }).waitFor();
    await device.context().setOffline(true);
    await device.getByRole('button', { name: 'Dodaj do moich środków' }).click();
    await device.getByRole('button', { name: 'Wstecz' }).click();
  }

  for (const device of devices) {
    await device.context().setOffline(false);
    await getSyncIndicator(device, ALL_SENT).waitFor();
  }

  expect((await pullRecords(account)).products).toMatchObject([{ registerId }]);
});

test('a register product that is deleted and added again keeps its id', async ({ page }) => {
  const account = await createAccount();
  const { registerId } = await findRegisterProduct(account, 'Score 250 EC');
  const pullProducts = async () => (await pullRecords(account)).products;
  await openApp(page, account, `/register/${registerId}`);
  await page.getByRole('button', { name: 'Dodaj do moich środków' }).click();
  await expect.poll(pullProducts).toHaveLength(1);
  const [{ id }] = await pullProducts();
  await page.getByRole('button', { name: 'Otwórz w moich środkach' }).click();
  await page.getByRole('button', { name: 'Usuń z moich środków' }).click();
  await page.getByRole('button', { name: 'Usuń', exact: true }).click();
  await expect.poll(pullProducts).not.toMatchObject([{ deletedAt: null }]);

  await page.getByRole('button', { name: 'Dodaj do moich środków' }).click();

  await expect.poll(pullProducts).toMatchObject([{ id, deletedAt: null }]);
});
