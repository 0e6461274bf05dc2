import { buildPlot, buildTreatment } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

const DAY_MS = 86_400_000;

captureScreen('journal', ({ page }) => openApp(page, getDemoAccount()), { isMain: true });

captureScreen('journal-long', ({ page }) => openApp(page, getDemoAccount()), { height: 1700 });

captureScreen('journal-empty', async ({ page }) => openApp(page, await createAccount()));

for (const [facet, label] of Object.entries({
  type: 'Rodzaj',
  product: 'Środek',
  crop: 'Uprawa',
  plot: 'Pole',
})) {
  captureScreen(`journal-filter-${facet}`, async ({ page }) => {
    await openApp(page, getDemoAccount());
    await page.getByRole('button', { name: label, exact: true }).click();
    await page.getByRole('checkbox').first().click();
  });
}

captureScreen('journal-filter-dates', async ({ page }) => {
  await openApp(page, getDemoAccount());
  await page.getByRole('button', { name: 'Okres' }).click();
  await page.getByRole('radio', { name: 'Wybierz daty' }).click();
});

async function openJournalWithPlans(page) {
  const plot = buildPlot({ name: 'Sad za domem, część północna przy starej stodole' });
  const buildPlan = (dayCount) => {
    const date = new Date(Date.now() + dayCount * DAY_MS).toISOString();
    return buildTreatment([plot], {}, { status: 'planned', date, reminderAt: date });
  };
  const account = await createAccount({
    records: { plots: [plot], entries: [30, 23, 16, 9, 2, -2, -5].map(buildPlan) },
  });
  await openApp(page, account, '/', { deviceOptions: { notificationPermission: 'denied' } });
}

captureScreen('journal-notices', ({ page }) => openJournalWithPlans(page), { isMain: true });

captureScreen('journal-overdue', async ({ page }) => {
  await openJournalWithPlans(page);
  await page.getByRole('button', { name: '2 zaległe plany' }).click();
});

captureScreen('journal-unsent', async ({ page, context }) => {
  await openJournalWithPlans(page);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Oznacz jako wykonany' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: /^Dziś/ }).click();
});

for (const [name, query] of Object.entries({
  'journal-search': 'parch',
  'journal-no-results': 'banan',
})) {
  captureScreen(name, async ({ page }) => {
    await openApp(page, getDemoAccount());
    await page.getByRole('button', { name: 'Szukaj w dzienniku' }).click();
    await page.getByRole('textbox', { name: 'Szukaj w dzienniku' }).fill(query);
  });
}
