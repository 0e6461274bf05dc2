import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

captureScreen('journal', ({ page }) => openApp(page, getDemoAccount()), { isMain: true });

captureScreen('journal-long', ({ page }) => openApp(page, getDemoAccount()), { height: 1700 });

captureScreen('journal-empty', async ({ page }) => openApp(page, await createAccount()));

for (const [facet, label] of Object.entries({
  type: 'Rodzaj',
  product: 'Środek',
  crop: 'Uprawa',
  plot: 'Pole',
})) {
  captureScreen(`journal-filter-${facet}`, async ({ page }) => {
    await openApp(page, getDemoAccount());
    await page.getByRole('button', { name: label, exact: true }).click();
    await page.getByRole('checkbox').first().click();
  });
}

captureScreen('journal-filter-dates', async ({ page }) => {
  await openApp(page, getDemoAccount());
  await page.getByRole('button', { name: 'Okres' }).click();
  await page.getByRole('radio', { name: 'Wybierz daty' }).click();
});

captureScreen('journal-overdue', async ({ page }) => {
  await openApp(page, getDemoAccount());
  await page.getByRole('button', { name: /zaległ.* plan/ }).click();
});

for (const [name, query] of Object.entries({
  'journal-search': 'parch',
  'journal-no-results': 'banan',
})) {
  captureScreen(name, async ({ page }) => {
    await openApp(page, getDemoAccount());
    await page.getByRole('button', { name: 'Szukaj w dzienniku' }).click();
    await page.getByRole('textbox', { name: 'Szukaj w dzienniku' }).fill(query);
  });
}
