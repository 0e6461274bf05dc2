import type { Page } from '@playwright/test';

import {
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildPurchase,
  buildTreatment,
} from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

const SEASON = new Date().getFullYear();
const LAST_SEASON = String(SEASON - 1);
const DATE = `${SEASON}-01-02T08:00:00.000Z`;

async function fillTextFields(page: Page, values: string[]) {
  for (const [index, value] of values.entries()) {
    await page.getByRole('textbox').nth(index).fill(value);
  }
  await page.getByRole('heading', { level: 1 }).last().click();
}

async function openDemoExport(page: Page) {
  await openApp(page, getDemoAccount(), '/export');
  await page.getByRole('radio', { name: LAST_SEASON }).click();
  await page.getByText(/\d+ (z|of) \d+/).waitFor();
}

async function openPurchaseEditor(page: Page) {
  const product = buildMyProduct();
  const purchase = buildPurchase({
    productRef: product.id,
    quantity: '5',
    pricePln: '1149.5',
    seller: 'Agrosklep Grójec',
    invoiceNo: 'FV 128/2027',
  });
  const account = await createAccount({ records: { products: [product], purchases: [purchase] } });
  await openApp(page, account, `/purchases/${purchase.id}`);
  await page.getByRole('textbox').first().waitFor();
}

captureScreen('export', ({ page }) => openDemoExport(page), { isMain: true });

captureScreen('export-journal-dates', async ({ page }) => {
  await openDemoExport(page);
  for (const name of [/Cały dziennik/, 'Wybierz daty', 'PDF']) {
    await page.getByRole('radio', { name }).click();
  }
});

captureScreen('export-hobby-empty', async ({ page }) => {
  await openApp(page, await createAccount({ profile: { userType: 'hobby' } }), '/export');
  await page.getByText('Brak wpisów w tym okresie').waitFor();
});

captureScreen(
  'export-gaps',
  async ({ page }) => {
    const plot = buildPlot({
      name: 'Poletko doświadczalne',
      crop: 'Mieszanka własna',
      eppoCode: null,
    });
    const productLines = [buildProductLine({ doseUnit: 'ml/100l', permitNo: null, reason: null })];
    const entries = [
      buildTreatment([plot], { waterLHa: null, productLines }, { date: DATE }),
      buildTreatment([plot], { kind: 'fertilising' }, { date: DATE }),
    ];
    await openApp(page, await createAccount({ records: { plots: [plot], entries } }), '/export');
    await page.getByText('0 z 2').waitFor();
  },
  { height: 1100 },
);

captureScreen('export-progress', async ({ page }) => {
  const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });
  const entries = Array.from({ length: 100 }, () => buildTreatment([plot], {}, { date: DATE }));
  await openApp(page, await createAccount({ records: { plots: [plot], entries } }), '/export');
  // The export stays in progress while the request for the XLSX library is unanswered.
  await page.route('**/xlsx*.js', () => undefined);
  await page.getByRole('button', { name: 'Pobierz plik' }).click();
  await page.getByText('Tworzenie pliku…').waitFor();
});

captureScreen('export-failed', async ({ page }) => {
  await openDemoExport(page);
  await page.route('**/xlsx*.js', (route) => route.abort());
  await page.getByRole('button', { name: 'Pobierz plik' }).click();
  await page.getByText(/Nie udało się utworzyć pliku/).waitFor();
});

captureScreen(
  'analytics',
  async ({ page }) => {
    await openApp(page, getDemoAccount(), `/analytics?season=${LAST_SEASON}`);
    await page.getByTestId('season-spending').waitFor();
  },
  { isMain: true, height: 2300 },
);

captureScreen('analytics-empty', async ({ page }) => {
  await openApp(page, await createAccount(), '/analytics');
  await page.getByText(/Brak danych/).waitFor();
});

captureScreen(
  'purchases',
  async ({ page, texts }) => {
    await openApp(page, getDemoAccount(), '/purchases');
    await page.getByRole('button', { name: texts.purchases.add }).waitFor();
  },
  { isMain: true },
);

captureScreen('purchases-empty', async ({ page }) => {
  await openApp(page, await createAccount(), '/purchases');
  await page.getByText('Nie ma jeszcze zakupów').waitFor();
});

captureScreen('purchase-editor', ({ page }) => openPurchaseEditor(page), { isMain: true });

captureScreen('purchase-editor-invalid', async ({ page }) => {
  await openApp(page, await createAccount(), '/purchases/new');
  await page.getByRole('textbox', { name: 'Ilość' }).fill('1,2,3');
  await page.getByRole('button', { name: 'Zapisz zakup' }).click();
});

captureScreen('purchase-delete', async ({ page }) => {
  await openPurchaseEditor(page);
  await page.getByRole('button', { name: 'Usuń zakup' }).click();
});

captureScreen(
  'calculator',
  async ({ page, texts }) => {
    const product = buildMyProduct({ name: 'Miedzian 50 WP', permitNo: 'R-134/2015' });
    await openApp(page, await createAccount({ records: { products: [product] } }), '/calculator');
    await page.getByRole('button', { name: texts.calculator.addProduct }).click();
    await page.getByRole('dialog').getByRole('button', { name: product.name }).click();
    await fillTextFields(page, ['2,5', '400', '600', '1,5']);
  },
  { isMain: true },
);

captureScreen('calculator-empty', async ({ page }) => {
  await openApp(page, await createAccount(), '/calculator');
  await page.getByText('Ile wlać do zbiornika?').waitFor();
});

captureScreen('calculator-invalid', async ({ page }) => {
  await openApp(page, await createAccount(), '/calculator');
  await fillTextFields(page, ['12000', '30', '0,5', '1,2,3']);
});

captureScreen('calculator-garden', async ({ page }) => {
  await openApp(page, await createAccount({ profile: { userType: 'hobby' } }), '/calculator');
  await page.getByRole('combobox', { name: 'Jednostka obszaru' }).selectOption('m2');
  await page.getByRole('combobox', { name: /Jednostka dawki/ }).selectOption('ml/100m2');
  await fillTextFields(page, ['200', '600', '5', '2,5']);
});

captureScreen(
  'calculator-treatment',
  async ({ page }) => {
    const plot = buildPlot({ areaHa: '8.6' });
    const productLines = [
      buildProductLine(),
      buildProductLine({ productName: 'Miedzian Extra 350 SC', dose: '150', doseUnit: 'ml/100l' }),
    ];
    const plan = buildTreatment([plot], { productLines }, { status: 'planned' });
    const account = await createAccount({ records: { plots: [plot], entries: [plan] } });
    await openApp(page, account, `/calculator?entryId=${plan.id}`);
    await page.getByRole('textbox', { name: 'Zbiornik' }).fill('1000');
  },
  { height: 1100 },
);
