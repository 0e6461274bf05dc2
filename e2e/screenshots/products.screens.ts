import type { Page } from '@playwright/test';

import { buildMyProduct, buildPlot } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';
import { blockApi, createAccountWithProducts, findRegisterProduct } from '../support/register';

const ORCHARD = () => ({ plots: [buildPlot(), buildPlot({ name: 'Wiśnie', crop: 'wiśnia' })] });

async function searchRegister(page: Page, query: string) {
  await page.getByRole('radio').nth(1).click();
  await page.getByRole('textbox').fill(query);
}

async function openRegisterProduct(page: Page, name: string, pathSuffix = '') {
  const account = await createAccount({ records: ORCHARD() });
  const { registerId } = await findRegisterProduct(account, name);
  await openApp(page, account, `/register/${registerId}${pathSuffix}`);
  await page.getByRole('heading', { name }).waitFor();
}

async function openMyProduct(page: Page) {
  const { account, products } = await createAccountWithProducts(['Mospilan 20 SP'], ORCHARD());
  await openApp(page, account, `/products/${products[0].id}`);
  await page.getByText('Etykieta (PDF)').waitFor();
}

async function openOwnProduct(page: Page, pathSuffix = '') {
  const product = buildMyProduct({
    name: 'Wyciąg z czosnku i pokrzywy według własnej receptury',
    permitNo: null,
    notes: 'Kanister na drugiej półce w magazynie.',
    labelValues: [{ crop: 'jabłoń', phiDays: 3, maxApplications: 4 }],
  });
  const account = await createAccount({ records: { ...ORCHARD(), products: [product] } });
  await openApp(page, account, `/products/${product.id}${pathSuffix}`);
}

captureScreen(
  'products-filled',
  async ({ page }) => {
    await openApp(page, getDemoAccount(), '/products');
    await page
      .getByText(/difenokonazol/)
      .first()
      .waitFor();
  },
  { isMain: true },
);

captureScreen('products-empty', async ({ page }) =>
  openApp(page, await createAccount(), '/products'),
);

captureScreen('products-add', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/products');
  await page.getByRole('button', { name: 'Dodaj środek' }).click();
});

captureScreen(
  'register-results',
  async ({ page }) => {
    await openApp(page, getDemoAccount(), '/products');
    await searchRegister(page, 'difeno');
    await page.getByText('difeno', { exact: true }).first().waitFor();
  },
  { isMain: true },
);

captureScreen('register-no-results', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/products');
  await searchRegister(page, 'saletra wapniowa');
  await page.getByText('Nie znaleziono środka').waitFor();
});

captureScreen('register-offline', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/products');
  await page
    .getByText(/difenokonazol/)
    .first()
    .waitFor();
  await blockApi(page);
  await searchRegister(page, 'sc');
  await page.getByText('Offline.', { exact: true }).waitFor();
});

captureScreen('register-crop-filter', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/products');
  await searchRegister(page, '');
  await page.getByRole('button', { name: 'Uprawa' }).click();
});

captureScreen('register-type-filter', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/products');
  await searchRegister(page, '');
  await page.getByRole('button', { name: 'Rodzaj' }).click();
});

captureScreen('register-product', ({ page }) => openRegisterProduct(page, 'Score 250 EC'), {
  isMain: true,
  height: 1100,
});

captureScreen('register-product-missing', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/register/unknown');
  await page.getByText('Nie ma tego środka w rejestrze').waitFor();
});

captureScreen(
  'label',
  async ({ page }) => {
    await openRegisterProduct(page, 'Score 250 EC', '/label');
    await page.frameLocator('iframe').locator('canvas').first().waitFor();
  },
  { isMain: true },
);

captureScreen('label-missing', ({ page }) => openRegisterProduct(page, 'Faban 500 SC', '/label'));

captureScreen('label-offline', async ({ page }) => {
  await openMyProduct(page);
  await blockApi(page);
  await page.getByText('Etykieta (PDF)').click();
  await page.getByRole('button', { name: 'Spróbuj ponownie' }).waitFor();
});

captureScreen('product-linked', ({ page }) => openMyProduct(page), { height: 1100 });

captureScreen('product-own', ({ page }) => openOwnProduct(page));

captureScreen('product-label-values', async ({ page }) => {
  await openMyProduct(page);
  await page
    .getByRole('button', { name: /Wpisz z etykiety/ })
    .first()
    .click();
});

captureScreen('product-delete', async ({ page }) => {
  await openOwnProduct(page);
  await page.getByRole('button', { name: 'Usuń z moich środków' }).click();
});

captureScreen('product-editor', ({ page }) => openOwnProduct(page, '/edit'), {
  isMain: true,
  height: 1100,
});

captureScreen('product-editor-invalid', async ({ page }) => {
  await openApp(page, await createAccount(), '/products/new');
  await page.getByRole('button', { name: 'Zapisz środek' }).click();
});

captureScreen('product-picker', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/entries/new?type=treatment');
  await page.getByRole('button', { name: 'Dodaj środek' }).click();
});

captureScreen('product-picker-search', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/entries/new?type=treatment');
  await page.getByRole('button', { name: 'Dodaj środek' }).click();
  await page.getByRole('textbox', { name: 'Szukaj w moich i w rejestrze' }).fill('scor');
  await page.getByRole('button', { name: /^Scorpion 325 SC/ }).waitFor();
});

captureScreen('register-loading', async ({ page }) => {
  await openApp(page, await createAccount(), '/products');
  // A route that is never answered keeps the search pending.
  await page.route('**/register?*', () => undefined);
  await searchRegister(page, 'difeno');
  await page.getByRole('progressbar', { name: 'Wczytywanie' }).waitFor();
});
