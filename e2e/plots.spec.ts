import {
  buildEntry,
  buildPlot,
  buildProfile,
  buildTreatedPlot,
  buildTreatment,
} from '../test/factories';
import { callApi, createAccount, expect, openApp, pullRecords, test } from './support/fixtures';
import { getButton } from './support/sync';

async function pullLivePlots(account) {
  return (await pullRecords(account)).plots.filter(({ deletedAt }) => !deletedAt);
}

async function pickCrop(page, query, name) {
  await getButton(page, 'Uprawa').click();
  await page.getByRole('textbox', { name: 'Szukaj uprawy' }).fill(query);
  await page.getByRole('radio', { name }).first().click();
}

test(
  'deleting a plot with 2 entries is blocked and offers to archive',
  { tag: '@acceptance' },
  async ({ page }) => {
    const plot = buildPlot();
    const account = await createAccount({
      records: {
        plots: [plot],
        entries: [buildTreatment([plot]), buildEntry({ plotIds: [plot.id] })],
      },
    });
    await openApp(page, account, '/fields');
    await getButton(page, /Sad za domem/).click();

    await getButton(page, 'Usuń').click();

    const dialog = page.getByRole('dialog', { name: 'Nie można usunąć „Sad za domem”' });
    await expect(dialog).toContainText('2 wpisy');
    await getButton(dialog, 'Zarchiwizuj').click();
    await expect
      .poll(() => pullLivePlots(account))
      .toMatchObject([{ id: plot.id, archived: true }]);
  },
);

test('a new plot and its quarter reach the server', async ({ page }) => {
  const account = await createAccount();
  await openApp(page, account, '/fields');
  await getButton(page, 'Dodaj pole').click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Sad za domem');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('2,5');
  await pickCrop(page, 'jablon', 'Jabłoń');
  await getButton(page, 'Zapisz pole').click();

  await getButton(page, /Sad za domem/).click();
  await getButton(page, 'Dodaj kwaterę').click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Gala');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('1,2');
  await getButton(page, 'Zapisz kwaterę').click();

  await expect(getButton(page, /^Gala/)).toBeVisible();
  await expect
    .poll(() => pullLivePlots(account))
    .toMatchObject([
      { name: 'Sad za domem', areaHa: '2.5', crop: 'jabłoń', eppoCode: 'MABSD', parentId: null },
      { name: 'Gala', areaHa: '1.2', eppoCode: 'MABSD', parentId: expect.any(String) },
    ]);
});

test('a plot of 35 ares keeps its stored area through unit changes and three saves', async ({
  page,
}) => {
  const plot = buildPlot({ areaHa: '0.35' });
  const account = await createAccount({ records: { plots: [plot] } });
  await openApp(page, account, `/plots/${plot.id}`);

  for (const [areaUnit, expectedText] of [
    ['a', '35'],
    ['ha', '0,35'],
    ['a', '35'],
  ]) {
    await callApi(
      'PUT',
      '/profile',
      buildProfile({ areaUnit, updatedAt: new Date().toISOString() }),
      account.token,
    );
    await expect(page.getByText(`${expectedText} ${areaUnit}`, { exact: true })).toBeVisible();
    await getButton(page, 'Edytuj').click();
    await expect(page.getByRole('textbox', { name: 'Powierzchnia' })).toHaveValue(expectedText);
    await getButton(page, 'Zapisz pole').click();
  }

  await expect
    .poll(async () => (await pullLivePlots(account))[0].updatedAt)
    .not.toBe(plot.updatedAt);
  expect(await pullLivePlots(account)).toMatchObject([{ areaHa: '0.35' }]);
});

test('a plot can be deleted after its only entry', async ({ page }) => {
  const plot = buildPlot();
  const account = await createAccount({
    records: { plots: [plot], entries: [buildTreatment([plot])] },
  });
  await openApp(page, account, `/plots/${plot.id}`);
  await getButton(page, /Score 250 EC/).click();
  await getButton(page, /^Usuń/).click();
  await getButton(page.getByRole('dialog'), /^Usuń/).click();
  await expect(page.getByText('Nie ma tu jeszcze żadnych wpisów.')).toBeVisible();

  await getButton(page, 'Usuń').click();
  await getButton(page.getByRole('dialog'), 'Usuń').click();

  await expect.poll(() => pullLivePlots(account)).toEqual([]);
});

test("reassigning deletes the plot and keeps a done treatment's record", async ({ page }) => {
  const orchard = buildPlot({ name: 'Stary sad', areaHa: '4.3' });
  const gala = buildPlot({ name: 'Gala', areaHa: '2.4', parentId: orchard.id });
  const ligol = buildPlot({ name: 'Ligol', areaHa: '1.9', parentId: orchard.id });
  const pears = buildPlot({ name: 'Grusze', crop: 'grusza', eppoCode: 'PYUCO' });
  const account = await createAccount({
    records: { plots: [orchard, gala, ligol, pears], entries: [buildTreatment([gala, ligol])] },
  });
  await openApp(page, account, `/plots/${orchard.id}`);

  await getButton(page, 'Usuń').click();
  await getButton(page, 'Przenieś wpisy').click();
  await page.getByRole('radio', { name: /Grusze/ }).click();
  await getButton(page, 'Przenieś i usuń').click();

  await expect.poll(() => pullLivePlots(account)).toMatchObject([{ name: 'Grusze' }]);
  const [entry] = (await pullRecords(account)).entries;
  expect(entry.plotIds).toEqual([pears.id]);
  expect(entry.treatment.treatedPlots).toMatchObject([
    { plotId: pears.id, name: 'Gala', crop: 'jabłoń', areaHa: '2.4' },
    { plotId: pears.id, name: 'Ligol', crop: 'jabłoń', areaHa: '1.9' },
  ]);
});

test('editing a reassigned treatment keeps the rows that share a plot', async ({ page }) => {
  const pears = buildPlot({ name: 'Grusze', crop: 'grusza' });
  const treatedPlots = [
    buildTreatedPlot(pears, { name: 'Gala', crop: 'jabłoń', areaHa: '2.4' }),
    buildTreatedPlot(pears, { name: 'Ligol', crop: 'jabłoń', areaHa: '1.9' }),
  ];
  const spray = buildTreatment([pears], { treatedPlots });
  const account = await createAccount({ records: { plots: [pears], entries: [spray] } });
  await openApp(page, account, `/entries/${spray.id}/edit`);

  await page.getByRole('textbox', { name: /^Woda/ }).fill('650');
  await getButton(page, /^Zapisz/).click();

  await expect
    .poll(async () => (await pullRecords(account)).entries[0].treatment)
    .toMatchObject({ waterLHa: '650', treatedPlots });
});

test('deselecting the search results keeps the other picked plots', async ({ page }) => {
  const plots = ['Sad północny', 'Sad południowy', 'Truskawki'].map((name) =>
    buildPlot({ name, areaHa: '2' }),
  );
  await openApp(page, await createAccount({ records: { plots } }), '/calculator');
  await getButton(page, /Obszar z pól/).click();
  await getButton(page, 'Zaznacz wszystkie').click();

  await page.getByRole('textbox', { name: 'Szukaj pola' }).fill('sad');
  await getButton(page, 'Odznacz wszystkie').click();

  await expect(getButton(page, /^Gotowe · 2\sha$/)).toBeVisible();
});

test('the crop search keeps its focus after the list was scrolled', async ({ page }) => {
  await openApp(page, await createAccount(), '/plots/new');
  await getButton(page, 'Uprawa').click();
  await page.getByRole('radio', { name: /^Agrest/ }).hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('radio', { name: /^Agrest/ })).not.toBeInViewport();
  const searchField = page.getByRole('textbox', { name: 'Szukaj uprawy' });

  await searchField.pressSequentially('aronia', { delay: 100 });

  await expect(searchField).toHaveValue('aronia');
});

test('an archived plot returns to Fields when restored', async ({ page }) => {
  await openApp(
    page,
    await createAccount({ records: { plots: [buildPlot({ archived: true })] } }),
    '/fields',
  );
  await getButton(page, 'Archiwum pól').click();

  await getButton(page, 'Przywróć „Sad za domem”').click();
  await getButton(page, 'Wstecz').click();

  await expect(getButton(page, /Sad za domem.*2,5/)).toBeVisible();
});

test('a parcel id of another form warns and saves', async ({ page }) => {
  const plot = buildPlot();
  const account = await createAccount({ records: { plots: [plot] } });
  await openApp(page, account, `/plots/${plot.id}/edit?focus=parcelIds`);

  await page
    .getByRole('textbox', { name: 'Identyfikatory działek' })
    .fill('141201_1.0001.1867/2\n12/3');
  await expect(page.getByText(/Nietypowy zapis: 12\/3\./)).toBeVisible();
  await getButton(page, 'Zapisz pole').click();

  await expect
    .poll(() => pullLivePlots(account))
    .toMatchObject([{ parcelIds: ['141201_1.0001.1867/2', '12/3'] }]);
});

test('a link to a missing EPPO code focuses that field', async ({ page }) => {
  const plot = buildPlot({ crop: 'szafran', eppoCode: null });

  await openApp(
    page,
    await createAccount({ records: { plots: [plot] } }),
    `/plots/${plot.id}/edit?focus=eppoCode`,
  );

  await expect(page.getByRole('textbox', { name: 'Kod EPPO' })).toBeFocused();
});

test('a plot added in the picker is selected', async ({ page }) => {
  await openApp(page, await createAccount(), '/calculator');
  await getButton(page, /Obszar z pól/).click();

  await getButton(page, 'Dodaj pole').click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Wiśnie');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).last().fill('1,8');
  await pickCrop(page, 'wisnia', 'Wiśnia');
  await getButton(page, 'Zapisz pole').click();

  await expect(page.getByRole('checkbox', { name: /Wiśnie/ })).toBeChecked();
});
