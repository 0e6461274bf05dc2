import {
  buildContractor,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatment,
} from '../test/factories';
import { openEntryEditor } from './support/entryActions';
import {
  configureApp,
  createAccount,
  createEmail,
  expect,
  openApp,
  pullRecords,
  signIn,
  test,
} from './support/fixtures';

const LAST_SPRAY_DATE = '2026-05-13T04:15:00.000Z';

async function createSprayedFarm() {
  const plot = buildPlot();
  const product = buildMyProduct();
  const contractor = buildContractor();
  const lastSpray = buildTreatment(
    [plot],
    { sprayer: 'Wulkan 1000', productLines: [buildProductLine({ productRef: product.id })] },
    { date: LAST_SPRAY_DATE, contractorId: contractor.id },
  );
  const account = await createAccount({
    records: {
      plots: [plot],
      products: [product],
      contractors: [contractor],
      entries: [lastSpray],
    },
  });
  return { account, plot, lastSpray };
}

/** Counts the pointer and keyboard input that the page itself receives. */
async function startInputCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, keyboardEventCount: 0 };
    addEventListener('pointerdown', () => (counts.tapCount += 1), true);
    for (const type of ['keydown', 'input'])
      addEventListener(type, () => (counts.keyboardEventCount += 1), true);
    return counts;
  });
  return () => counter.jsonValue();
}

async function pullNewEntry(account, knownEntry) {
  return (await pullRecords(account)).entries.find(({ id }) => id !== knownEntry.id);
}

const REMEMBERED_TREATMENT = {
  waterLHa: '500',
  sprayer: 'Wulkan 1000',
  contractorName: 'Usługi Sadownicze',
  productLines: [
    { productName: 'Score 250 EC', dose: '0.2', doseUnit: 'l/ha', reason: 'parch jabłoni' },
  ],
};

test('a new user logs a registered product on a new plot and sees it in a second browser', async ({
  page,
  createDevice,
}) => {
  const email = createEmail();
  await configureApp(page);
  await page.goto('/');
  await signIn(page, email);
  await page.getByRole('radio', { name: 'Zawodowo' }).click();
  await page.getByRole('button', { name: 'Otwórz dziennik' }).click();

  await page.getByRole('tab', { name: 'Pola' }).click();
  await page.getByRole('button', { name: 'Dodaj pole' }).click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Sad za domem');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('2,5');
  await page.getByRole('button', { name: 'Uprawa' }).click();
  await page.getByRole('textbox', { name: 'Szukaj uprawy' }).fill('jabłoń');
  await page
    .getByRole('radio', { name: /^Jabłoń/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Zapisz pole' }).click();

  await page.getByRole('tab', { name: 'Dziennik' }).click();
  await openEntryEditor(page, 'Zabieg');
  await page.getByRole('checkbox', { name: 'Sad za domem' }).click();
  await page.getByRole('button', { name: 'Dodaj środek' }).click();
  await page.getByRole('textbox', { name: 'Szukaj w moich i w rejestrze' }).fill('Score 250');
  await page.getByRole('button', { name: /Score 250 EC.*R-100\/2014/ }).click();
  await page.getByRole('button', { name: 'parch jabłoni' }).click();
  await page.getByRole('textbox', { name: 'Dawka' }).fill('0,2');
  await expect(page.getByText('500 ml')).toBeVisible();
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  const rowName = /Score 250 EC.*Sad za domem · 2,5\sha · parch jabłoni/;
  await expect(page.getByRole('button', { name: rowName })).toBeVisible();

  const secondPage = await createDevice();
  await openApp(secondPage, { email });
  await secondPage.getByRole('button', { name: rowName }).click();
  await expect(secondPage.getByText('R-100/2014 · parch jabłoni')).toBeVisible();
  await expect(secondPage.getByText('0,2 l/ha')).toBeVisible();
});

test('repeating the last spray takes 3 taps', async ({ page }) => {
  const { account, plot, lastSpray } = await createSprayedFarm();
  await openApp(page, account);
  const getInputCounts = await startInputCounter(page);

  await page.getByRole('button', { name: 'Dodaj wpis' }).click();
  await page.getByRole('button', { name: 'Powtórz ostatni oprysk' }).click();
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  await expect
    .poll(() => pullNewEntry(account, lastSpray))
    .toMatchObject({ status: 'done', plotIds: [plot.id], treatment: REMEMBERED_TREATMENT });
  expect(await getInputCounts()).toEqual({ tapCount: 3, keyboardEventCount: 0 });
});

test('a new spray with a known plot and product takes 5 taps and no keyboard', async ({ page }) => {
  const { account, plot, lastSpray } = await createSprayedFarm();
  await openApp(page, account);
  const getInputCounts = await startInputCounter(page);

  await openEntryEditor(page, 'Zabieg');
  await page.getByRole('checkbox', { name: 'Sad za domem' }).click();
  await page.getByRole('button', { name: 'Score 250 EC', exact: true }).click();
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  await expect
    .poll(() => pullNewEntry(account, lastSpray))
    .toMatchObject({ status: 'done', plotIds: [plot.id], treatment: REMEMBERED_TREATMENT });
  expect(await getInputCounts()).toEqual({ tapCount: 5, keyboardEventCount: 0 });
});

test('a repeated spray shows its remembered values without scrolling', async ({ page }) => {
  const { account, lastSpray } = await createSprayedFarm();

  await openApp(page, account, `/entries/new?repeatId=${lastSpray.id}`);

  await expect(page.getByRole('textbox', { name: 'Dawka' })).toBeInViewport();
  await expect(page.getByText('R-100/2014 · parch jabłoni')).toBeInViewport();
  await expect(page.getByText('500 l/ha · Wulkan 1000 · Usługi Sadownicze')).toBeInViewport();
});

test('an empty account adds its first plot without leaving the editor', async ({ page }) => {
  await openApp(page, await createAccount(), '/entries/new?type=treatment');

  await page.getByRole('button', { name: 'Dodaj pole' }).click();
  await page.getByRole('textbox', { name: 'Nazwa' }).fill('Sad za domem');
  await page.getByRole('textbox', { name: 'Powierzchnia' }).fill('2,5');
  await page.getByRole('button', { name: 'Uprawa' }).click();
  await page.getByRole('radio', { name: /^Agrest/ }).click();
  await page.getByRole('button', { name: 'Zapisz pole' }).click();

  await expect(page.getByRole('checkbox', { name: 'Sad za domem' })).toBeChecked();
});

test('a line of a deleted product is still checked against the register', async ({ page }) => {
  const plot = buildPlot();
  const { id: productRef } = buildMyProduct();
  const productLines = [buildProductLine({ productRef, dose: '0.25' })];
  const spray = buildTreatment([plot], { productLines }, { date: LAST_SPRAY_DATE });
  const account = await createAccount({ records: { plots: [plot], entries: [spray] } });

  await openApp(page, account, `/entries/${spray.id}`);

  await expect(page.getByText(/Jabłoń: najwyżej 0,2\sl\/ha/)).toBeVisible();
});

test('moving a plan moves its reminder', async ({ page }) => {
  const plot = buildPlot();
  const plan = buildTreatment(
    [plot],
    {},
    { status: 'planned', date: '2040-05-14T06:00:00.000Z', reminderAt: '2040-05-14T05:00:00.000Z' },
  );
  const account = await createAccount({ records: { plots: [plot], entries: [plan] } });
  await openApp(page, account, `/entries/${plan.id}/edit`);

  await page.getByLabel('Data', { exact: true }).fill('2040-05-16');
  await page.getByRole('button', { name: 'Zapisz zabieg' }).click();

  await expect
    .poll(async () => (await pullRecords(account)).entries[0].reminderAt)
    .toBe('2040-05-16T05:00:00.000Z');
});

test.describe('on a device in UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('a spray at 00:30 on 1 January in Warsaw opens on that day and time', async ({ page }) => {
    const plot = buildPlot();
    const spray = buildTreatment(
      [plot],
      {},
      { date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 },
    );
    const account = await createAccount({ records: { plots: [plot], entries: [spray] } });

    await openApp(page, account, `/entries/${spray.id}/edit`);

    await expect(page.getByLabel('Data', { exact: true })).toHaveValue('2027-01-01');
    await expect(page.getByLabel('Godzina')).toHaveValue('00:30');
  });
});
