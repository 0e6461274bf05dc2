import { captureScreen } from '../support/captureScreen';
import { getDemoAccount, openApp } from '../support/fixtures';

captureScreen('threats', ({ page }) => openApp(page, getDemoAccount(), '/threats'), {
  isMain: true,
});

captureScreen('threats-search', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/threats');
  await page.getByRole('textbox').fill('zgnil');
});

captureScreen('threats-no-results', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/threats');
  await page.getByRole('textbox').fill('przymrozek');
});

captureScreen(
  'threat',
  async ({ page }) => {
    await openApp(page, getDemoAccount(), '/threats/apple-scab');
    await page.getByText(/MRiRW/).waitFor();
  },
  { isMain: true },
);

captureScreen('threat-group', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/threats/aphids');
  await page.getByText(/MRiRW/).waitFor();
});

captureScreen('threat-offline', async ({ page, context }) => {
  await openApp(page, getDemoAccount(), '/threats');
  await context.setOffline(true);
  await page.getByRole('textbox').fill('przędziorek owoc');
  await page.getByRole('button', { name: /^Przędziorek owocowiec/ }).click();
  await page.getByText('Offline.', { exact: true }).waitFor();
});

captureScreen('threat-picker', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/entries/new?type=treatment');
  await page.getByRole('button', { name: /^Agrofag/ }).click();
});

captureScreen('threat-picker-free-text', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/entries/new?type=treatment');
  await page.getByRole('button', { name: /^Agrofag/ }).click();
  await page.getByRole('textbox', { name: 'Szukaj lub wpisz własną' }).fill('parch');
});
