import { addDays, getToday } from '../../src/core/dates';
import {
  buildContractor,
  buildEntry,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatment,
} from '../../test/factories';
import { captureScreen } from '../support/captureScreen';
import { callApi, createAccount, openApp, putRecords } from '../support/fixtures';

/** 06:15 at the UTC offset of the test factories. */
function getInstant(dayOffset: number) {
  return `${addDays(getToday(), dayOffset)}T04:15:00.000Z`;
}

async function buildRegisteredProduct(account, name: string, labelValues) {
  const { items } = await callApi(
    'GET',
    `/register?q=${encodeURIComponent(name)}`,
    undefined,
    account.token,
  );
  return buildMyProduct({
    name,
    registerId: items[0].registerId,
    permitNo: items[0].permitNo,
    labelValues,
  });
}

function buildLine({ id, name, permitNo }, overrides = {}) {
  return buildProductLine({ productRef: id, productName: name, permitNo, ...overrides });
}

/** Opens a small orchard at the path that `getPath` builds from its entries. */
async function openOrchard(page, getPath, accountOptions = {}) {
  const account = await createAccount(accountOptions);
  const gala = buildPlot({ name: 'Gala', areaHa: '2.4', parcelIds: ['141201_1.0001.1867/2'] });
  const ligol = buildPlot({ name: 'Ligol', areaHa: '1.9' });
  const cherries = buildPlot({ name: 'Wiśnie', areaHa: '1.8', crop: 'wiśnia', eppoCode: 'PRNCE' });
  const score = await buildRegisteredProduct(account, 'Score 250 EC', [
    { crop: 'jabłoń', phiDays: 14, maxApplications: 3 },
  ]);
  const delan = await buildRegisteredProduct(account, 'Delan 700 WG', [
    { crop: 'jabłoń', phiDays: 35, maxApplications: 1 },
  ]);
  const mospilan = await buildRegisteredProduct(account, 'Mospilan 20 SP', []);
  const contractor = buildContractor({ name: 'Jan Kowalski' });
  const plotIds = [gala.id];
  const entries = {
    spray: buildTreatment(
      [gala, ligol],
      {
        sprayer: 'Wulkan 1000',
        contractorName: contractor.name,
        bbchStage: '57',
        windMs: '2',
        productLines: [buildLine(score, { phiDays: 14 })],
      },
      {
        date: getInstant(-2),
        contractorId: contractor.id,
        temperatureC: '18.5',
        notes: 'Po nocnym deszczu.',
      },
    ),
    mix: buildTreatment(
      [gala],
      { productLines: [buildLine(delan, { dose: '0.5', doseUnit: 'kg/ha', phiDays: 35 })] },
      { date: getInstant(-3) },
    ),
    plan: buildTreatment(
      [gala],
      { productLines: [buildLine(score)] },
      { status: 'planned', date: getInstant(-1) },
    ),
    harvest: buildEntry({
      type: 'harvest',
      date: getInstant(0),
      plotIds,
      notes: null,
      harvest: { crop: 'jabłoń', quantity: '12.5', unit: 't' },
    }),
    note: buildEntry({ date: getInstant(-4), plotIds }),
  };
  // Without a subscription the server accepts three entries.
  const entryCount = accountOptions.status === 'trial' ? 3 : undefined;
  await putRecords(account, {
    plots: [gala, ligol, cherries],
    products: [score, delan, mospilan],
    contractors: [contractor],
    entries: Object.values(entries).slice(0, entryCount),
  });
  await openApp(page, account, getPath(entries));
}

const getRepeatPath = ({ spray }) => `/entries/new?repeatId=${spray.id}`;

function clickButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

captureScreen(
  'entry-type-sheet',
  async ({ page, texts }) => {
    await openOrchard(page, () => '/');
    await clickButton(page, texts.journal.addEntry);
  },
  { isMain: true },
);

captureScreen(
  'treatment-editor',
  async ({ page, texts }) => {
    await openOrchard(page, getRepeatPath);
    await page
      .getByRole('textbox', { name: texts.entries.fields.dose })
      .fill(texts.common.languageCode === 'pl' ? '0,25' : '0.25');
    await page.getByText(texts.checks.dose.title).waitFor();
  },
  { isMain: true },
);

captureScreen(
  'treatment-editor-whole',
  async ({ page }) => {
    await openOrchard(page, ({ spray }) => `/entries/${spray.id}/edit`);
    await clickButton(page, 'Tylko część pola');
    await page.getByRole('textbox', { name: 'Wiatr' }).fill('4,1');
    await page.getByLabel('Rodzaj zastosowania').waitFor();
  },
  { height: 1950 },
);

captureScreen(
  'treatment-editor-empty',
  async ({ page }) => {
    await openApp(page, await createAccount({ profile: { userType: 'hobby' } }), '/entries/new');
    await clickButton(page, 'Zapisz zabieg');
  },
  { height: 1100 },
);

captureScreen(
  'treatment-editor-offers',
  async ({ page }) => {
    await openOrchard(page, () => '/entries/new');
    await page.getByRole('radio', { name: 'Zaplanowany' }).click();
    await page.getByRole('checkbox', { name: 'Gala' }).click();
    await clickButton(page, 'Mospilan 20 SP');
    await page.getByRole('button', { name: 'Wpisz karencję' }).waitFor();
  },
  { height: 1950 },
);

captureScreen(
  'treatment-editor-warnings',
  async ({ page }) => {
    await openOrchard(page, ({ mix }) => `/entries/new?repeatId=${mix.id}`);
    await page.getByRole('textbox', { name: 'Dawka' }).fill('0,6');
    await page.getByText('Za dużo zabiegów w sezonie.').waitFor();
    await clickButton(page, 'Score 250 EC');
    await page.getByRole('checkbox', { name: 'Wiśnie' }).click();
  },
  { height: 1950 },
);

captureScreen(
  'treatment-editor-expired',
  async ({ page }) => {
    await openOrchard(page, ({ spray }) => `${getRepeatPath({ spray })}&day=2040-05-13`);
    await page.getByText('Zezwolenie wygasa przed tym zabiegiem.').waitFor();
  },
  { height: 1100 },
);

captureScreen(
  'treatment-editor-hobby',
  async ({ page }) => {
    const account = await createAccount({ profile: { userType: 'hobby', areaUnit: 'a' } });
    await putRecords(account, {
      plots: [buildPlot({ name: 'Grządka', areaHa: '0.005', crop: 'ogórek', eppoCode: 'CUMSA' })],
      products: [await buildRegisteredProduct(account, 'Mospilan 20 SP', [])],
    });
    await openApp(page, account, '/entries/new');
    await page.getByRole('checkbox', { name: 'Grządka' }).click();
    await clickButton(page, 'Mospilan 20 SP');
    await page.getByRole('button', { name: 'Wpisz karencję' }).waitFor();
  },
  { height: 1500 },
);

captureScreen('treatment-editor-trial-limit', async ({ page }) => {
  await openOrchard(page, getRepeatPath, { status: 'trial' });
  await clickButton(page, 'Zapisz zabieg');
  await page.waitForURL('**/subscription');
  await clickButton(page, /Zamknij|Wstecz/);
  await page.getByRole('heading', { name: 'Nowy zabieg' }).waitFor();
});

captureScreen('treatment-line-menu', async ({ page }) => {
  await openOrchard(page, getRepeatPath);
  await clickButton(page, 'Opcje: Score 250 EC');
});

captureScreen('treatment-bbch-sheet', async ({ page }) => {
  await openOrchard(page, getRepeatPath);
  await clickButton(page, 'Faza BBCH');
});

captureScreen('fieldwork-editor', async ({ page }) => {
  await openOrchard(page, () => '/entries/new?type=fieldwork');
  await page.getByRole('checkbox', { name: 'Gala' }).click();
});

captureScreen('harvest-editor', async ({ page }) => {
  await openOrchard(page, () => '/entries/new?type=harvest');
  await page.getByRole('checkbox', { name: 'Gala' }).click();
});

captureScreen('note-editor', ({ page }) => openOrchard(page, () => '/entries/new?type=note'));

captureScreen(
  'entry-detail',
  ({ page }) => openOrchard(page, ({ spray }) => `/entries/${spray.id}`),
  { isMain: true, height: 1950 },
);

captureScreen('entry-detail-harvest', ({ page }) =>
  openOrchard(page, ({ harvest }) => `/entries/${harvest.id}`),
);

captureScreen('entry-detail-note', ({ page }) =>
  openOrchard(page, ({ note }) => `/entries/${note.id}`),
);

captureScreen('entry-mark-done-dialog', async ({ page }) => {
  await openOrchard(page, ({ plan }) => `/entries/${plan.id}`);
  await clickButton(page, 'Oznacz jako wykonany');
  await page.getByRole('dialog').waitFor();
});

captureScreen('entry-cancel-dialog', async ({ page }) => {
  await openOrchard(page, ({ plan }) => `/entries/${plan.id}`);
  await clickButton(page, 'Anuluj plan');
});

captureScreen('entry-delete-dialog', async ({ page }) => {
  await openOrchard(page, ({ spray }) => `/entries/${spray.id}`);
  await clickButton(page, 'Usuń wpis');
});
