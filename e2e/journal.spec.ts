import {
  buildEntry,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatment,
} from '../test/factories';
import { createAccount, expect, openApp, test } from './support/fixtures';

function buildFarm() {
  const apples = buildPlot();
  const cherries = buildPlot({ name: 'Wiśnie przy drodze', crop: 'wiśnia', eppoCode: 'PRNCE' });
  const score = buildMyProduct();
  const delan = buildMyProduct({ name: 'Delan 700 WG' });
  const buildSpray = (plot, product, date) =>
    buildTreatment(
      [plot],
      { productLines: [buildProductLine({ productRef: product.id, productName: product.name })] },
      { date },
    );
  return {
    plots: [apples, cherries],
    products: [score, delan],
    entries: [
      buildSpray(apples, score, '2026-05-13T04:15:00.000Z'),
      buildSpray(apples, delan, '2026-05-12T04:15:00.000Z'),
      buildSpray(cherries, score, '2026-04-20T04:15:00.000Z'),
      buildEntry({ notes: 'Żółte liście', date: '2026-04-01T04:15:00.000Z' }),
    ],
  };
}

function getRows(page) {
  return page.getByRole('button', { name: /06:15/ });
}

async function applyFilter(page, facet, option) {
  await page.getByRole('button', { name: facet, exact: true }).click();
  await page.getByRole('checkbox', { name: option }).click();
  await page.getByRole('button', { name: /^Pokaż \d/ }).click();
}

test('filtering by product A lists only its entries', { tag: '@acceptance' }, async ({ page }) => {
  await openApp(page, await createAccount({ records: buildFarm() }));
  await expect(getRows(page)).toHaveCount(4);

  await applyFilter(page, 'Środek', 'Score 250 EC');

  await expect(getRows(page)).toHaveText([/Score 250 EC/, /Score 250 EC/]);
});

test('filters combine, and one tap clears them', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildFarm() }));
  await applyFilter(page, 'Środek', 'Score 250 EC');
  await applyFilter(page, 'Uprawa', 'Wiśnia');
  await expect(getRows(page)).toHaveText([/Wiśnie przy drodze/]);
  await expect(page.getByText('1 wpis · Score 250 EC · Wiśnia')).toBeVisible();

  await page.getByRole('button', { name: 'Wyczyść filtry' }).click();

  await expect(getRows(page)).toHaveCount(4);
});

test('a custom date range includes both of its days', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildFarm() }));
  await page.getByRole('button', { name: 'Okres' }).click();
  await page.getByRole('radio', { name: 'Wybierz daty' }).click();

  await page.getByLabel('Od', { exact: true }).fill('2026-04-20');
  await page.getByLabel('Do', { exact: true }).fill('2026-05-12');
  await page.getByRole('button', { name: 'Pokaż 2 wpisy' }).click();

  await expect(page.getByText('Żółte liście')).toBeHidden();
  await expect(page.getByText('Delan 700 WG')).toBeVisible();
  await expect(page.getByText(/Wiśnie przy drodze/)).toBeVisible();
});

test('search ignores case and diacritics', async ({ page }) => {
  await openApp(page, await createAccount({ records: buildFarm() }));
  await page.getByRole('button', { name: 'Szukaj w dzienniku' }).click();

  await page.getByRole('textbox', { name: 'Szukaj w dzienniku' }).fill('ZOLTE');

  await expect(getRows(page)).toHaveText([/Żółte liście/]);
});

test('scrolling reaches the oldest entry with a bounded number of mounted rows', async ({
  page,
}) => {
  const entries = Array.from({ length: 220 }, (_item, index) =>
    buildEntry({
      notes: `Lustracja ${index + 1}`,
      date: new Date(Date.UTC(2026, 0, index + 1, 4, 15)).toISOString(),
    }),
  );
  await openApp(page, await createAccount({ records: { entries } }));
  await page.getByText('Lustracja 220').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByText('Lustracja 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  expect(await getRows(page).count()).toBeLessThan(50);
});

test('an entry changed offline is marked until it is sent', async ({ page, context }) => {
  const plot = buildPlot();
  const plan = buildTreatment(
    [plot],
    {},
    { status: 'planned', date: new Date(Date.now() - 3 * 86_400_000).toISOString() },
  );
  await openApp(page, await createAccount({ records: { plots: [plot], entries: [plan] } }));
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Oznacz jako wykonany' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Dziś|^Dzisiaj/ })
    .click();

  await expect(page.getByText('Czeka na wysłanie')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('Czeka na wysłanie')).toBeHidden();
});

test.describe('on a device in UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('a spray at 00:30 in Warsaw is listed under 1 January', async ({ page }) => {
    const plot = buildPlot();
    const spray = buildTreatment(
      [plot],
      {},
      { date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 },
    );

    await openApp(page, await createAccount({ records: { plots: [plot], entries: [spray] } }));

    await expect(page.getByRole('heading', { name: /piątek, 1 stycznia/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /Score 250 EC/ })).toContainText('00:30');
  });
});
