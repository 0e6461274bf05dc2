import { configureApp, createAccount, expect, openApp, test } from './support/fixtures';
import {
  addNote,
  ALL_SENT,
  getButton,
  getRow,
  getSyncIndicator,
  pullNotes,
  refuseWrites,
} from './support/sync';

test('a refused entry is sent after it is fixed from Not sent', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await refuseWrites(page, 'Błędna');
  await addNote(page, 'Błędna');

  await getSyncIndicator(page, 'wymaga uwagi: 1').click();
  await getButton(page, 'Popraw').click();
  await page.getByRole('textbox', { name: 'Treść notatki' }).fill('Poprawiona');
  await getButton(page, 'Zapisz notatkę').click();

  await expect.poll(() => pullNotes(account)).toEqual(['Poprawiona']);
});

test('a refused entry survives a restart and is sent on retry', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account);
  await refuseWrites(page, 'Mszyce');
  await addNote(page, 'Mszyce');
  await getSyncIndicator(page, 'wymaga uwagi: 1').waitFor();
  await page.unrouteAll();
  await page.goto('/not-sent');

  await getButton(page, 'Ponów').click();

  await expect.poll(() => pullNotes(account)).toEqual(['Mszyce']);
});

test('a storage failure is reported and leaves the editor open', async ({ page }) => {
  await openApp(page, await createAccount(), '/entries/new?type=note');
  await page.getByRole('textbox', { name: 'Treść notatki' }).fill('Mszyce');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Injected', 'QuotaExceededError');
    };
  });

  await getButton(page, 'Zapisz notatkę').click();

  await expect(page.getByText('Nie udało się zapisać na tym urządzeniu')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Treść notatki' })).toHaveValue('Mszyce');
});

test.describe('two browser tabs', () => {
  let account;
  let secondTab;

  test.beforeEach(async ({ page, context }) => {
    account = await createAccount();
    await openApp(page, account);
    secondTab = await context.newPage();
    await configureApp(secondTab);
    await secondTab.goto('/');
    await getSyncIndicator(secondTab, ALL_SENT).waitFor();
  });

  test('see and keep the offline writes of each other', async ({ page, context }) => {
    await context.setOffline(true);
    await addNote(page, 'Pierwsza');
    await addNote(secondTab, 'Druga');
    await expect(getRow(page, 'Druga')).toBeVisible();
    await expect(getRow(secondTab, 'Pierwsza')).toBeVisible();

    await context.setOffline(false);

    await expect.poll(() => pullNotes(account)).toEqual(['Druga', 'Pierwsza']);
  });

  test('sign out together', async ({ page }) => {
    await page.goto('/settings');
    await getRow(page, 'Wyloguj się').click();

    await getButton(page.getByRole('dialog'), 'Wyloguj się').click();

    await expect(secondTab.getByRole('textbox', { name: 'Adres e-mail' })).toBeVisible();
  });
});
