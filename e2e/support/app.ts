import { expect, type Page } from '@playwright/test';

import type { FakeDeviceOptions } from '../../dev/device/fakeDeviceState';
import { readSignInCode, type Account } from './accounts';
import { API_URL } from './environment';

interface OpenAppOptions {
  deviceOptions?: FakeDeviceOptions;
}

/** Sets the API's address and the fake services' options for every later load of `page`. */
export async function configureApp(page: Page, deviceOptions: FakeDeviceOptions = {}) {
  await page.addInitScript((options) => Object.assign(globalThis, { kroplikDev: options }), {
    apiUrl: API_URL,
    ...deviceOptions,
  });
}

/** Signs in through the two sign-in screens, in either language. */
export async function signIn(page: Page, email: string) {
  await page.getByRole('textbox', { name: /Adres e-mail|Email address/ }).fill(email);
  await page.getByRole('button', { name: /Wyślij kod|Send code/ }).click();
  const codeField = page.getByRole('textbox', { name: /Kod z wiadomości|Code from the email/ });
  await codeField.waitFor();
  const verification = page.waitForResponse('**/auth/verify');
  await codeField.fill(await readSignInCode(email));
  expect((await verification).ok()).toBe(true);
}

function hasStoredText(page: Page, text: string) {
  return page.evaluate(
    (expectedText) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('kroplik');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('values').objectStore('values').getAll();
          reading.onsuccess = () => {
            opening.result.close();
            resolve(reading.result.some((value) => value.includes(expectedText)));
          };
        };
      }),
    text,
  );
}

/** Signs in to `account`, waits until the first sync is stored, and opens `path`. */
export async function openApp(
  page: Page,
  account: Account,
  path = '/',
  { deviceOptions }: OpenAppOptions = {},
) {
  await configureApp(page, deviceOptions);
  let finalCursor: string | undefined;
  page.on('response', async (response) => {
    if (new URL(response.url()).pathname !== '/sync' || !response.ok()) return;
    const syncPage = await response.json().catch(() => null);
    if (syncPage && !syncPage.hasMore) finalCursor = syncPage.nextSince;
  });
  // Parallel workers that sign in to one shared account can replace each other's code.
  await expect(async () => {
    await page.goto('/');
    await signIn(page, account.email);
  }).toPass({ timeout: 40_000 });
  await expect
    .poll(async () => finalCursor !== undefined && hasStoredText(page, finalCursor), {
      intervals: [100],
      timeout: 60_000,
    })
    .toBe(true);
  if (path !== '/') await page.goto(path);
  await page.getByRole('main').first().waitFor();
}
