import { buildPlot } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { createAccount, getDemoAccount, openApp } from '../support/fixtures';

async function openOrchard(page, ...buttonNames) {
  await openApp(page, getDemoAccount(), '/fields');
  for (const name of [/^Sad pod lasem/, ...buttonNames])
    await page.getByRole('button', { name }).click();
}

async function openReassignPicker(page) {
  await openOrchard(page, 'Usuń', 'Przenieś wpisy');
}

captureScreen('fields', ({ page }) => openApp(page, getDemoAccount(), '/fields'), { isMain: true });

captureScreen('fields-empty', async ({ page }) => openApp(page, await createAccount(), '/fields'));

captureScreen('plot', ({ page }) => openOrchard(page), { isMain: true, height: 1200 });

captureScreen('plot-delete-dialog', async ({ page }) => {
  const plot = buildPlot();
  await openApp(page, await createAccount({ records: { plots: [plot] } }), `/plots/${plot.id}`);
  await page.getByRole('button', { name: 'Usuń' }).click();
});

captureScreen('plot-editor-errors', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/plots/new');
  await page.getByRole('button', { name: 'Zapisz pole' }).click();
});

captureScreen(
  'plot-editor-warnings',
  async ({ page }) => {
    await openOrchard(page, 'Dodaj kwaterę', /Dane do ewidencji/);
    await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('1,2');
    await page.getByRole('textbox', { name: 'Identyfikatory działek' }).fill('212/1');
  },
  { height: 1300 },
);

captureScreen('plot-crop-picker', ({ page }) => openOrchard(page, 'Edytuj', 'Uprawa: Jabłoń'));

captureScreen('plot-archive-dialog', ({ page }) => openOrchard(page, 'Zarchiwizuj'));

captureScreen('plot-delete-blocked', ({ page }) => openOrchard(page, 'Usuń'));

captureScreen('plot-reassign-picker', ({ page }) => openReassignPicker(page));

captureScreen('plot-reassign-dialog', async ({ page }) => {
  await openReassignPicker(page);
  await page.getByRole('radio', { name: /Sad za domem/ }).click();
});

captureScreen('plot-new-sheet', async ({ page }) => {
  await openReassignPicker(page);
  await page.getByRole('button', { name: 'Dodaj pole' }).click();
});

captureScreen('plot-archive', ({ page }) => openApp(page, getDemoAccount(), '/plots/archive'));

captureScreen('plot-archive-empty', async ({ page }) =>
  openApp(page, await createAccount(), '/plots/archive'),
);

captureScreen('plot-picker', async ({ page }) => {
  await openApp(page, getDemoAccount(), '/calculator');
  await page.getByRole('button', { name: 'Obszar z pól' }).click();
  await page.getByRole('checkbox', { name: /^Gala/ }).click();
});
