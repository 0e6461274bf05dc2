import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

async function openFirstContractor(page) {
  await openApp(page, getDemoAccount(), '/contractors');
  await page
    .getByRole('button', { name: /\d{3} \d{3}/ })
    .first()
    .click();
}

captureScreen('contractors', ({ page }) => openApp(page, getDemoAccount(), '/contractors'));

captureScreen('contractors-empty', async ({ page }) =>
  openApp(page, await createAccount(), '/contractors'),
);

captureScreen('contractor', ({ page }) => openFirstContractor(page));

captureScreen('contractor-delete', async ({ page }) => {
  await openFirstContractor(page);
  await page.getByRole('button', { name: 'Usuń' }).click();
});

captureScreen('contractor-editor', ({ page }) =>
  openApp(page, getDemoAccount(), '/contractors/new'),
);

captureScreen('contractor-picker', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/entries/new?type=fieldwork');
  await page.getByRole('button', { name: /^Wykonawca/ }).click();
});
