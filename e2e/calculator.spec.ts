import type { Page } from '@playwright/test';

import { buildMyProduct, buildPlot } from '../test/factories';
import { createAccount, expect, openApp, test } from './support/fixtures';

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(value);
  }
}

test(
  '2.5 ha at 400 l/ha and 1.5 kg/ha fills a 600 l tank twice',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openApp(page, await createAccount(), '/more');
    await page.getByRole('button', { name: /Kalkulator oprysku/ }).click();

    await fillFields(page, { Obszar: '2,5', Woda: '400', Zbiornik: '600', Dawka: '1,5' });

    await expect(page.getByTestId('spray-totals')).toHaveText('1000 lwody3,75 kgśrodka2zbiorniki');
    await expect(page.getByTestId('fill')).toHaveText([
      'Zbiornik 1 · pełnyCiecz robocza600 lŚrodek 12,25 kg',
      'Zbiornik 2 · niepełnyCiecz robocza400 lŚrodek 11,5 kg',
    ]);
  },
);

test('a gardener gets grams for 200 m² and a 5 l sprayer', async ({ page }) => {
  await openApp(page, await createAccount({ profile: { userType: 'hobby' } }), '/calculator');

  await page.getByRole('combobox', { name: 'Jednostka obszaru' }).selectOption('m2');
  await fillFields(page, { Obszar: '200', Woda: '500', Zbiornik: '5', Dawka: '1,5' });

  await expect(page.getByTestId('fill')).toHaveText([/Zbiorniki 1–2 · pełne.*5\sl.*15\sg$/]);
});

test('the tank and the water rate are remembered', async ({ page }) => {
  await openApp(page, await createAccount(), '/more');
  await page.getByRole('button', { name: /Kalkulator oprysku/ }).click();
  await fillFields(page, { Obszar: '1', Woda: '750', Zbiornik: '550' });

  await page.getByRole('button', { name: 'Wstecz' }).click();
  await page.getByRole('button', { name: /Kalkulator oprysku/ }).click();

  await expect(page.getByRole('textbox', { name: 'Woda' })).toHaveValue('750');
  await expect(page.getByRole('textbox', { name: 'Zbiornik' })).toHaveValue('550');
});

test('"Create treatment" asks for the product and fills the editor', async ({ page }) => {
  const records = { plots: [buildPlot()], products: [buildMyProduct({ name: 'Miedzian 50 WP' })] };
  await openApp(page, await createAccount({ records }), '/calculator');
  await page.getByRole('button', { name: 'Obszar z pól' }).click();
  await page.getByRole('checkbox', { name: /Sad za domem/ }).click();
  await page.getByRole('button', { name: /Gotowe/ }).click();
  await fillFields(page, { Woda: '400', Zbiornik: '600', Dawka: '1,5' });

  await page.getByRole('button', { name: 'Utwórz zabieg' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Miedzian 50 WP/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Nowy zabieg' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Sad za domem' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Dawka' })).toHaveValue('1,5');
  await expect(page.getByRole('textbox', { name: 'Woda' })).toHaveValue('400');
});
