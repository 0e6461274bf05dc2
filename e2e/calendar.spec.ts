import { buildPlot, buildTreatment } from '../test/factories';
import { createAccount, expect, openApp, test } from './support/fixtures';

async function openCalendar(page, entryOverrides) {
  const plot = buildPlot();
  const account = await createAccount({
    records: { plots: [plot], entries: [buildTreatment([plot], {}, entryOverrides)] },
  });
  await page.clock.install({ time: new Date('2027-01-05T10:00:00Z') });
  await openApp(page, account, '/calendar');
}

test('a plan is marked done from its day', async ({ page }) => {
  await openCalendar(page, { status: 'planned', date: '2027-01-05T06:00:00.000Z' });

  await page.getByRole('button', { name: 'Oznacz jako wykonany' }).click();

  await expect(
    page.getByRole('button', { name: /^wtorek, 5 stycznia.*wykonane: 1/ }),
  ).toBeVisible();
});

test("paging shows another month's entries, and one tap returns to today", async ({ page }) => {
  await openCalendar(page, { status: 'planned', date: '2027-02-17T06:00:00.000Z' });

  await page.getByRole('button', { name: 'Następny miesiąc' }).click();
  await page.getByRole('button', { name: 'środa, 17 lutego, zaplanowane: 1' }).click();
  await expect(page.getByRole('button', { name: /Score 250 EC/ })).toBeVisible();
  await page.getByRole('button', { name: 'Wróć do dziś' }).click();

  await expect(page.getByRole('heading', { name: 'Styczeń 2027' })).toBeVisible();
});

test('a swipe to the left opens the next month', async ({ page }) => {
  await openCalendar(page, {});
  const { x, y } = await page.getByRole('button', { name: /^sobota, 16 stycznia/ }).boundingBox();

  await page.mouse.move(x, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 200, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Luty 2027' })).toBeVisible();
});

test('an entry added from a day gets that day', async ({ page }) => {
  await openCalendar(page, {});
  await page.getByRole('button', { name: /^poniedziałek, 4 stycznia/ }).click();

  await page.getByRole('button', { name: 'Dodaj wpis' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Notatka/ })
    .click();
  await page.getByRole('textbox', { name: /Treść|Notatk/ }).fill('Lustracja sadu');
  await page.getByRole('button', { name: 'Zapisz notatkę' }).click();

  await expect(
    page.getByRole('button', { name: /^poniedziałek, 4 stycznia.*wykonane: 1/ }),
  ).toBeVisible();
});

test.describe('on a device in UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('a spray at 00:30 in Warsaw marks 1 January', async ({ page }) => {
    await openCalendar(page, { date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 });

    await expect(
      page.getByRole('button', { name: 'piątek, 1 stycznia, wykonane: 1' }),
    ).toBeVisible();
  });
});
