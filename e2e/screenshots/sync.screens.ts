import { buildEntry, buildProductLine } from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { configureApp, createAccount, openApp, putRecords, signIn } from '../support/fixtures';
import { addNote, buildSprayedPlot, getSyncIndicator, refuseWrites } from '../support/sync';

function getMinutesAgo(minuteCount) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

async function openHistory(page, texts) {
  const { spray, records } = buildSprayedPlot();
  const account = await createAccount({ records });
  const productLines = [buildProductLine({ dose: '0.25' })];
  const entries = [
    { ...spray, notes: 'Rosa do 7:00, bez opadów', updatedAt: getMinutesAgo(10) },
    { ...spray, treatment: { ...spray.treatment, productLines }, updatedAt: getMinutesAgo(95) },
  ];
  await putRecords(account, { entries });
  await openApp(page, account, `/entries/${spray.id}/history`);
  await page.getByText(texts.sync.history.conflict).waitFor();
}

/** Leaves one refused note and one that the server could not take yet. */
async function openNotSent(page, texts) {
  await openApp(page, await createAccount());
  await page.route(`${API_URL}/entries/*`, (route) => route.fulfill({ status: 503, json: {} }));
  await refuseWrites(page, 'mszyc');
  for (const text of ['Pierwsze kolonie mszyc na Gali', 'Grad po południu, sprawdzić zawiązki']) {
    await page.goto('/entries/new?type=note');
    await page.getByRole('textbox', { name: texts.entries.fields.noteText }).fill(text);
    const response = page.waitForResponse(`${API_URL}/entries/*`);
    await page.getByRole('button', { name: texts.entries.editor.save.note }).click();
    await response;
    await page.getByRole('button', { name: /: 1$/ }).waitFor();
  }
  await page.goto('/not-sent');
  await page.getByText(texts.sync.notSent.failingTitle).waitFor();
}

/** Presents the first page as unfinished, and passes the next request to `handleNextPage`. */
async function startFirstSync(page, handleNextPage) {
  const account = await createAccount({ records: buildSprayedPlot().records });
  await page.route(`${API_URL}/sync*`, async (route) => {
    if (route.request().url().includes('since')) return handleNextPage(route);
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, hasMore: true, remainingCount: 5 } });
  });
  await configureApp(page);
  await page.goto('/');
  await signIn(page, account.email);
}

captureScreen('sync-not-sent', ({ page, texts }) => openNotSent(page, texts), { isMain: true });

captureScreen('sync-discard-dialog', async ({ page, texts }) => {
  await openNotSent(page, texts);
  await page.getByRole('button', { name: 'Odrzuć' }).click();
});

captureScreen('sync-all-sent', async ({ page }) => {
  await openApp(page, await createAccount(), '/not-sent');
});

captureScreen('sync-journal-offline', async ({ page, context }) => {
  await openApp(page, await createAccount({ records: buildSprayedPlot().records }));
  await context.setOffline(true);
  await addNote(page, 'Pierwsze kolonie mszyc na Gali');
});

captureScreen('sync-journal-refused', async ({ page }) => {
  await openApp(page, await createAccount());
  await refuseWrites(page, 'mszyc');
  await addNote(page, 'Pierwsze kolonie mszyc na Gali');
  await getSyncIndicator(page, 'wymaga uwagi: 1').waitFor();
});

captureScreen('sync-not-sent-trial', async ({ page, context }) => {
  const account = await createAccount({ status: 'trial' });
  await openApp(page, account);
  await context.setOffline(true);
  await addNote(page, 'Pierwsze kolonie mszyc na Gali');
  await putRecords(account, { entries: [buildEntry(), buildEntry(), buildEntry()] });
  await context.setOffline(false);
  await page.waitForURL('/subscription');
  await page.goto('/not-sent');
  await page.getByRole('button', { name: 'Wykup abonament' }).waitFor();
  await context.setOffline(true);
});

captureScreen('sync-first-progress', async ({ page }) => {
  await startFirstSync(page, () => {});
  await page.getByRole('progressbar', { name: 'Pobieramy Twój dziennik' }).waitFor();
});

captureScreen('sync-first-interrupted', async ({ page }) => {
  await startFirstSync(page, (route) => route.abort());
  await page.getByText('Dziennik nie jest jeszcze kompletny').waitFor();
});

captureScreen('history', ({ page, texts }) => openHistory(page, texts), {
  isMain: true,
  height: 1000,
});

captureScreen('history-restore-dialog', async ({ page, texts }) => {
  await openHistory(page, texts);
  await page.getByRole('button', { name: 'Przywróć tę wersję' }).first().click();
});

captureScreen('history-empty', async ({ page }) => {
  const { spray, records } = buildSprayedPlot();
  await openApp(page, await createAccount({ records }), `/entries/${spray.id}/history`);
  await page.getByText('Bez zmian').waitFor();
});

captureScreen('history-error', async ({ page }) => {
  const { spray, records } = buildSprayedPlot();
  await page.route('**/versions', (route) => route.abort());
  await openApp(page, await createAccount({ records }), `/entries/${spray.id}/history`);
  await page.getByRole('alert').waitFor();
});

async function openDeletedEntries(page) {
  const { spray, records } = buildSprayedPlot();
  const account = await createAccount({ records });
  const deletedAt = getMinutesAgo(30);
  await putRecords(account, { entries: [{ ...spray, deletedAt, updatedAt: deletedAt }] });
  await openApp(page, account, '/deleted-entries');
}

captureScreen('deleted-entries', ({ page }) => openDeletedEntries(page));

captureScreen('history-deleted', async ({ page }) => {
  await openDeletedEntries(page);
  await page.getByRole('button', { name: /^Score 250 EC/ }).click();
  await page.getByText('Treść taka sama jak obecnie').waitFor();
});

captureScreen('deleted-entries-empty', async ({ page }) => {
  await openApp(page, await createAccount(), '/deleted-entries');
});
