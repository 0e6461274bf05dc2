import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

captureScreen(
  'calendar',
  async ({ page, texts }) => {
    await openApp(page, getDemoAccount(), '/calendar');
    await page
      .getByRole('button', { name: `${texts.calendar.legend.planned}: ` })
      .last()
      .click();
  },
  { isMain: true },
);

captureScreen('calendar-empty', async ({ page }) =>
  openApp(page, await createAccount(), '/calendar'),
);
