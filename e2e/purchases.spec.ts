import type { Page } from '@playwright/test';

import {
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildPurchase,
  buildTreatment,
} from '../test/factories';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';

async function savePurchase(page: Page, date: string, price: string) {
  await page.getByRole('button', { name: /Dodaj (pierwszy )?zakup/ }).click();
  await page.getByRole('button', { name: 'Środek', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Score 250 EC/ })
    .click();
  await page.getByLabel('Data zakupu').fill(date);
  await page.getByRole('textbox', { name: 'Ilość' }).fill('1');
  await page.getByRole('textbox', { name: 'Zapłacono łącznie' }).fill(price);
  await page.getByRole('button', { name: 'Zapisz zakup' }).click();
}

test(
  'purchases of 100 zł in March and 50 zł in May total 150 zł',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openApp(
      page,
      await createAccount({ records: { products: [buildMyProduct()] } }),
      '/purchases',
    );
    await savePurchase(page, '2026-03-10', '100');
    await savePurchase(page, '2026-05-20', '50');

    await page.getByRole('button', { name: /Analizy/ }).click();

    await expect(page.getByRole('radio', { name: '2026' })).toBeChecked();
    await expect(page.getByTestId('season-spending')).toHaveText('Wydatki w sezonie150 zł');
    await expect(page.getByRole('list').first().getByRole('listitem')).toHaveText([
      'Marzec100 zł',
      'Maj50 zł',
    ]);
  },
);

test('a price with a space and a comma reaches the server as a decimal', async ({ page }) => {
  const account = await createAccount({ records: { products: [buildMyProduct()] } });
  await openApp(page, account, '/purchases');

  await savePurchase(page, '2026-03-10', '1 234,50');

  await expect
    .poll(async () => (await pullRecords(account)).purchases)
    .toMatchObject([{ date: '2026-03-10', pricePln: '1234.5', quantity: '1', unit: 'l' }]);
});

test('My products shows the purchases minus the done treatments', async ({ page }) => {
  const plot = buildPlot();
  const product = buildMyProduct();
  const productLines = [buildProductLine({ productRef: product.id })];
  const records = {
    plots: [plot],
    products: [product],
    purchases: [buildPurchase({ productRef: product.id, quantity: '2' })],
    entries: [buildTreatment([plot], { productLines })],
  };

  await openApp(page, await createAccount({ records }), '/products');

  await expect(page.getByText('Zapas: 1,5 l')).toBeVisible();
});

test('a planned treatment stops reporting a shortage once the product is purchased', async ({
  page,
}) => {
  const plot = buildPlot();
  const product = buildMyProduct();
  const productLines = [buildProductLine({ productRef: product.id })];
  const plan = buildTreatment([plot], { productLines }, { status: 'planned' });
  const purchases = [buildPurchase({ productRef: product.id, quantity: '0.2' })];
  const records = { plots: [plot], products: [product], purchases, entries: [plan] };
  await openApp(page, await createAccount({ records }), `/entries/${plan.id}`);
  const shortage = page.getByText('Potrzeba 500 ml, a w zapasie jest 200 ml.');
  await expect(shortage).toBeVisible();

  await page.getByRole('button', { name: 'Dodaj zakup' }).click();
  await page.getByRole('textbox', { name: 'Ilość' }).fill('1');
  await page.getByRole('textbox', { name: 'Zapłacono łącznie' }).fill('230');
  await page.getByRole('button', { name: 'Zapisz zakup' }).click();

  await expect(page).toHaveURL(`/entries/${plan.id}`);
  await expect(shortage).toHaveCount(0);
});
