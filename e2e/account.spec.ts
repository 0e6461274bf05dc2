import { buildPlot } from '../test/factories';
import {
  configureApp,
  createAccount,
  expect,
  openApp,
  pullRecords,
  signIn,
  test,
} from './support/fixtures';

test('opens a link that was followed while signed out, after the sign-in', async ({ page }) => {
  const account = await createAccount();
  await configureApp(page);
  await page.goto('/settings');

  await signIn(page, account.email);

  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
});

test('keeps the chosen language after a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/settings');
  await page.getByRole('button', { name: 'Język' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('sends an edited profile to the server', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/settings/profile');

  await page.getByRole('textbox', { name: 'Nazwa gospodarstwa' }).fill('Sad pod Lasem');
  await page.getByRole('button', { name: 'Zapisz' }).click();

  await expect
    .poll(async () => (await pullRecords(account)).profile.farmName)
    .toBe('Sad pod Lasem');
});

test('leaves an editor when its changes are discarded', async ({ page }) => {
  await openApp(page, await createAccount(), '/settings');
  await page.getByRole('button', { name: 'Profil' }).click();
  await page.getByRole('textbox', { name: 'Nazwa gospodarstwa' }).fill('Sad pod Lasem');

  await page.getByRole('button', { name: 'Zamknij' }).click();
  await page.getByRole('button', { name: 'Odrzuć zmiany' }).click();

  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
});

test('stays signed out after a sign-out and a restart', async ({ page }) => {
  await openApp(page, await createAccount(), '/settings');
  await page.getByRole('button', { name: 'Wyloguj się' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Wyloguj się' }).click();
  await page.getByRole('textbox', { name: 'Adres e-mail' }).waitFor();

  await page.goto('/settings');

  await expect(page.getByRole('textbox', { name: 'Adres e-mail' })).toBeVisible();
});

test('starts from Onboarding when a deleted account signs in again', async ({ page }) => {
  const account = await createAccount({ records: { plots: [buildPlot()] } });
  await openApp(page, account, '/settings/delete-account');
  await page.getByRole('button', { name: 'Usuń konto' }).click();
  await page.getByRole('button', { name: 'Usuń konto na zawsze' }).click();

  await signIn(page, account.email);

  await expect(page.getByRole('heading', { name: 'Poznajmy się' })).toBeVisible();
});
