import { buildMyProduct, buildPlot } from '../test/factories';
import { fillTreatment, openEntryEditor } from './support/entryActions';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';

test('with location denied the temperature is manual', { tag: '@acceptance' }, async ({ page }) => {
  const deviceOptions = { locationPermission: 'denied' } as const;
  await openApp(page, await createAccount(), '/', { deviceOptions });

  await openEntryEditor(page, 'Zabieg');

  await expect(page.getByText('Brak dostępu do lokalizacji.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Temperatura' })).toBeEditable();
  await expect(page.getByRole('button', { name: 'Pobierz temperaturę' })).toBeHidden();
});

test('a fetched temperature is saved as automatic', async ({ page }) => {
  const records = { plots: [buildPlot({ name: 'Gala' })], products: [buildMyProduct()] };
  const account = await createAccount({ records });
  await openApp(page, account);
  await openEntryEditor(page, 'Zabieg');
  await fillTreatment(page, 'Gala', 'Score 250 EC');

  await page.getByRole('button', { name: 'Pobierz temperaturę' }).click();
  await expect(page.getByRole('textbox', { name: 'Temperatura' })).toHaveValue('18,5');
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  await expect
    .poll(async () => (await pullRecords(account)).entries[0])
    .toMatchObject({ temperatureC: '18.5', tempSource: 'auto' });
});

test('a failed weather request moves the focus to the manual field', async ({ page }) => {
  await page.route('**/weather?*', (route) => route.abort());
  await openApp(page, await createAccount());
  await openEntryEditor(page, 'Zabieg');

  await page.getByRole('button', { name: 'Pobierz temperaturę' }).click();

  await expect(page.getByRole('textbox', { name: 'Temperatura' })).toBeFocused();
});
