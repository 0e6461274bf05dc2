import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { configureApp, createEmail, getDemoAccount, openApp, signIn } from '../support/fixtures';

async function openSignIn(page: Page) {
  await configureApp(page);
  await page.goto('/');
  await page.getByRole('textbox').waitFor();
}

async function requestCode(page: Page) {
  await openSignIn(page);
  await page.getByRole('textbox').fill(createEmail());
  await page.getByRole('button', { name: 'Wyślij kod' }).click();
}

captureScreen('sign-in', ({ page }) => openSignIn(page), { isMain: true });

captureScreen('sign-in-invalid', async ({ page }) => {
  await openSignIn(page);
  await page.getByRole('textbox').fill('sad@');
  await page.getByRole('button', { name: 'Wyślij kod' }).click();
});

captureScreen('sign-in-offline', async ({ page }) => {
  await page.route('**/auth/code', (route) => route.abort());
  await requestCode(page);
  await page.getByRole('alert').waitFor();
});

captureScreen('sign-in-code', async ({ page }) => {
  await requestCode(page);
  await page.getByRole('textbox', { name: 'Kod z wiadomości' }).fill('4821');
});

captureScreen('sign-in-code-wrong', async ({ page }) => {
  await requestCode(page);
  await page.getByRole('textbox', { name: 'Kod z wiadomości' }).fill('482100');
  await page.getByRole('alert').waitFor();
});

captureScreen(
  'onboarding',
  async ({ page, texts }) => {
    await openSignIn(page);
    await signIn(page, createEmail());
    await page.getByText(texts.auth.onboarding.title).waitFor();
  },
  { isMain: true },
);

captureScreen('more', ({ page }) => openApp(page, getDemoAccount(), '/more'), { isMain: true });

captureScreen('settings', ({ page }) => openApp(page, getDemoAccount(), '/settings'), {
  isMain: true,
});

captureScreen(
  'settings-lead-time',
  async ({ page, texts }) => {
    await openApp(page, getDemoAccount(), '/settings');
    await page.getByRole('button', { name: texts.settings.leadTime }).click();
  },
  { isMain: true },
);

captureScreen('settings-sign-out', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/settings');
  await page.getByRole('button', { name: 'Wyloguj się' }).click();
});

captureScreen('settings-profile-discard', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/settings/profile');
  await page.getByRole('radio', { name: 'Ary', exact: true }).click();
  await page.getByRole('button', { name: 'Zamknij' }).click();
  await page.getByRole('dialog').waitFor();
});

captureScreen('settings-credits', ({ page }) =>
  openApp(page, getDemoAccount(), '/settings/credits'),
);

captureScreen('settings-delete-account', ({ page }) =>
  openApp(page, getDemoAccount(), '/settings/delete-account'),
);

captureScreen('not-found', ({ page }) => openApp(page, getDemoAccount(), '/no-such-page'));

captureScreen('storage-error', async ({ page }) => {
  await configureApp(page);
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Storage is blocked', 'SecurityError');
    };
  });
  await page.goto('/');
  await page.getByText('Nie można otworzyć dziennika').waitFor();
});
