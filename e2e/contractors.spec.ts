import { buildContractor, buildEntry, buildPlot, buildTreatment } from '../test/factories';
import { createAccount, expect, openApp, pullRecords, test } from './support/fixtures';

test('a contractor is added and edited', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/contractors');
  await page.getByRole('button', { name: 'Dodaj wykonawcę' }).click();
  await page.getByRole('textbox', { name: 'Imię i nazwisko lub firma' }).fill('Jan Kowalski');
  await page.getByRole('button', { name: 'Zapisz wykonawcę' }).click();

  await page.getByRole('button', { name: 'Jan Kowalski' }).click();
  await page.getByRole('button', { name: 'Edytuj' }).click();
  await page.getByRole('textbox', { name: 'Telefon' }).fill('600 100 200');
  await page.getByRole('button', { name: 'Zapisz wykonawcę' }).click();

  await expect(page.getByRole('button', { name: 'Zadzwoń', exact: true })).toBeVisible();
  await expect
    .poll(async () => (await pullRecords(account)).contractors)
    .toMatchObject([{ name: 'Jan Kowalski', phone: '600 100 200' }]);
});

test("deleting a contractor keeps their name in a treatment's record", async ({ page }) => {
  const plot = buildPlot();
  const contractor = buildContractor({ name: 'Jan Kowalski' });
  const spray = buildTreatment(
    [plot],
    { contractorName: 'Jan Kowalski' },
    { contractorId: contractor.id },
  );
  await openApp(
    page,
    await createAccount({
      records: { plots: [plot], contractors: [contractor], entries: [spray] },
    }),
    `/contractors/${contractor.id}`,
  );

  await page.getByRole('button', { name: 'Usuń' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Usuń' }).click();
  await page.getByRole('heading', { name: 'Dziennik' }).waitFor();
  await page.getByRole('button', { name: /Score 250 EC/ }).click();

  await expect(page.getByText('Jan Kowalski')).toBeVisible();
});

test('deleting a contractor keeps their name in the notes of field work', async ({ page }) => {
  const plot = buildPlot();
  const contractor = buildContractor({ name: 'Jan Kowalski' });
  const pruning = buildEntry({
    type: 'fieldwork',
    plotIds: [plot.id],
    contractorId: contractor.id,
    notes: null,
    fieldWork: { workType: 'pruning', otherLabel: null, hours: null },
  });
  const account = await createAccount({
    records: { plots: [plot], contractors: [contractor], entries: [pruning] },
  });
  await openApp(page, account, `/contractors/${contractor.id}`);

  await page.getByRole('button', { name: 'Usuń' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Usuń' }).click();

  await expect
    .poll(async () => (await pullRecords(account)).entries)
    .toMatchObject([{ notes: 'Wykonawca: Jan Kowalski' }]);
});

test('a contractor is added from an editor without leaving it', async ({ page }) => {
  await openApp(page, await createAccount(), '/entries/new?type=fieldwork');
  await page.getByRole('button', { name: 'Wykonawca' }).click();

  await page.getByRole('button', { name: 'Dodaj wykonawcę' }).click();
  await page.getByRole('textbox', { name: 'Imię i nazwisko lub firma' }).fill('Sad-Serwis');
  await page.getByRole('button', { name: 'Zapisz wykonawcę' }).click();

  await expect(page.getByRole('button', { name: 'Wykonawca: Sad-Serwis' })).toBeVisible();
});
