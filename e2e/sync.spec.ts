import { buildEntry, buildMyProduct, buildPlot } from '../test/factories';
import { API_URL } from './support/environment';
import {
  callApi,
  createAccount,
  expect,
  openApp,
  pullRecords,
  putRecords,
  setEntitlementStatus,
  signIn,
  test,
} from './support/fixtures';
import {
  addNote,
  ALL_SENT,
  getButton,
  getRow,
  getSyncIndicator,
  pullNotes,
  buildSprayedPlot,
  startEntry,
} from './support/sync';

async function addTreatment(page, productName) {
  await startEntry(page, 'Zabieg');
  await page.getByRole('checkbox', { name: 'Sad za domem' }).check();
  await getButton(page, 'Dodaj środek').click();
  await getRow(page.getByRole('dialog'), productName).click();
  await page.getByRole('textbox', { name: `Dawka: ${productName}` }).fill('150');
  await getButton(page, 'Zapisz zabieg').click();
}

function createAccountWithPlot() {
  const product = buildMyProduct({ name: 'Saletra', kind: 'fertiliser', permitNo: null });
  const plot = buildPlot();
  return createAccount({ records: { plots: [plot], products: [product] } });
}

test(
  '8: a treatment created in airplane mode appears on a second device after reconnecting',
  { tag: '@acceptance' },
  async ({ page, context, createDevice }) => {
    const account = await createAccountWithPlot();
    const secondDevice = await createDevice();
    await openApp(page, account);
    await openApp(secondDevice, account);
    await context.setOffline(true);
    await addTreatment(page, 'Saletra');
    await getSyncIndicator(page, 'offline, czeka na wysłanie: 1').waitFor();
    await expect(getRow(secondDevice, 'Saletra')).toBeHidden();

    await context.setOffline(false);

    await expect(getRow(secondDevice, 'Saletra')).toBeVisible();
    await expect(getSyncIndicator(page, ALL_SENT)).toBeVisible();
  },
);

test('a write whose response is lost three times is stored and counted once', async ({ page }) => {
  const account = await createAccount({ status: 'trial' });
  await openApp(page, account);
  let committedCount = 0;
  await page.route(`${API_URL}/entries/*`, async (route) => {
    const response = await route.fetch();
    committedCount += 1;
    await (committedCount <= 3 ? route.abort() : route.fulfill({ response }));
  });

  await addNote(page, 'Mszyce');

  await expect.poll(() => committedCount).toBe(4);
  await getSyncIndicator(page, ALL_SENT).waitFor();
  expect(await pullRecords(account)).toMatchObject({
    entries: [{ notes: 'Mszyce' }],
    entitlement: { entriesUsed: 1 },
  });
});

test('an offline dose edit loses to a later edit of the notes, and can be restored', async ({
  page,
  context,
}) => {
  const { spray, records } = buildSprayedPlot();
  const account = await createAccount({ records });
  await openApp(page, account, `/entries/${spray.id}`);
  await context.setOffline(true);
  await getButton(page, 'Edytuj').click();
  await page.getByRole('textbox', { name: 'Dawka: Score 250 EC' }).fill('0,25');
  await getButton(page, 'Zapisz zabieg').click();
  await page.getByText('Zabieg zapisany').waitFor();
  const laterEdit = { ...spray, notes: 'Z biura', updatedAt: new Date().toISOString() };
  await putRecords(account, { entries: [laterEdit] });

  await context.setOffline(false);
  await expect(page.getByText('Twoja wersja jest w historii zmian')).toBeVisible();
  await expect(page.getByText('Z biura')).toBeVisible();
  await getButton(page, 'Historia zmian').click();
  await expect(page.getByText('0,25 l/ha')).toBeVisible();
  await getButton(page, 'Przywróć tę wersję').first().click();
  await getButton(page, 'Przywróć').click();

  await expect
    .poll(async () => (await pullRecords(account)).entries)
    .toMatchObject([{ treatment: { productLines: [{ dose: '0.25' }] } }]);
});

test('of two offline entries at 2 of 3, one syncs and the other after subscribing', async ({
  page,
  createDevice,
}) => {
  const entries = [buildEntry({ notes: 'A' }), buildEntry({ notes: 'B' })];
  const account = await createAccount({ status: 'trial', records: { entries } });
  const secondDevice = await createDevice();
  for (const [device, text] of [
    [page, 'C'],
    [secondDevice, 'D'],
  ]) {
    await openApp(device, account);
    await device.context().setOffline(true);
    await addNote(device, text);
  }

  await page.context().setOffline(false);
  await getSyncIndicator(page, ALL_SENT).waitFor();
  await secondDevice.context().setOffline(false);
  await expect(secondDevice).toHaveURL('/subscription');
  expect(await pullNotes(account)).toEqual(['A', 'B', 'C']);
  await setEntitlementStatus(account, 'active');

  await expect.poll(() => pullNotes(account)).toEqual(['A', 'B', 'C', 'D']);
});

test('entries queued before a 401 reach their own account and no other', async ({
  page,
  context,
}) => {
  const [account, otherAccount] = [await createAccount(), await createAccount()];
  const verification = page.waitForResponse('**/auth/verify').then((response) => response.json());
  await openApp(page, account);
  await context.setOffline(true);
  await addNote(page, 'Pierwsza');
  await addNote(page, 'Druga');
  await callApi('POST', '/auth/sign-out', undefined, (await verification).token);

  await context.setOffline(false);
  await page.getByText('Zaloguj się ponownie').waitFor();
  await signIn(page, otherAccount.email);
  await getSyncIndicator(page, ALL_SENT).waitFor();
  await page.goto('/settings');
  await getRow(page, 'Wyloguj się').click();
  await getButton(page.getByRole('dialog'), 'Wyloguj się').click();
  await signIn(page, account.email);

  await expect.poll(() => pullNotes(account)).toEqual(['Druga', 'Pierwsza']);
  expect(await pullNotes(otherAccount)).toEqual([]);
});

test('a plot deleted while an offline device sprays it returns as archived', async ({
  page,
  context,
}) => {
  const account = await createAccountWithPlot();
  await openApp(page, account);
  await context.setOffline(true);
  await addTreatment(page, 'Saletra');
  await getSyncIndicator(page, 'offline, czeka na wysłanie: 1').waitFor();
  const [plot] = (await pullRecords(account)).plots;
  const deletedAt = new Date().toISOString();
  await putRecords(account, { plots: [{ ...plot, deletedAt, updatedAt: deletedAt }] });

  await context.setOffline(false);
  await getSyncIndicator(page, ALL_SENT).waitFor();

  expect(await pullRecords(account)).toMatchObject({
    entries: [{ plotIds: [plot.id] }],
    plots: [{ archived: true, deletedAt: null }],
  });
  await page.goto('/plots/archive');
  await expect(getRow(page, 'Sad za domem')).toBeVisible();
});

test('a plot, a product and a spray created offline all reach the second device', async ({
  page,
  context,
  createDevice,
}) => {
  const account = await createAccount();
  await openApp(page, account, '/fields');
  await context.setOffline(true);
  await getButton(page, 'Dodaj pole').click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Sad za domem');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('2,5');
  await getButton(page, 'Uprawa').click();
  await page.getByRole('textbox', { name: 'Szukaj uprawy' }).fill('jabłoń');
  await page.getByRole('radio', { name: 'Jabłoń' }).first().click();
  await getButton(page, 'Zapisz pole').click();
  await page.getByRole('tab', { name: 'Dziennik' }).click();
  await startEntry(page, 'Zabieg');
  await page.getByRole('checkbox', { name: 'Sad za domem' }).check();
  await getButton(page, 'Dodaj środek').click();
  await page.getByRole('textbox', { name: 'Szukaj w moich i w rejestrze' }).fill('Saletra');
  await getButton(page.getByRole('dialog'), 'Nawóz').click();
  await page.getByRole('textbox', { name: 'Dawka: Saletra' }).fill('150');
  await getButton(page, 'Zapisz zabieg').click();
  await getSyncIndicator(page, 'offline, czeka na wysłanie: 3').waitFor();

  await context.setOffline(false);
  const secondDevice = await createDevice();
  await openApp(secondDevice, account);

  for (const [tabName, title] of [
    ['Dziennik', 'Saletra'],
    ['Pola', 'Sad za domem'],
    ['Środki', 'Saletra'],
  ]) {
    await secondDevice.getByRole('tab', { name: tabName }).click();
    await expect(getRow(secondDevice, title)).toBeVisible();
  }
});
