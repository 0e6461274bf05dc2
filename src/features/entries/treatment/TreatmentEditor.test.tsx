import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { writeProduct } from '@/src/features/products/register/registerCache';
import { getAccountCache, getRecords, setEntitlement } from '@/src/stores/records';
import { pressControl, runPendingWork, typeInField } from '@/test/entryScreens';
import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { buildRegisterProduct } from '@/test/registerFactories';
import { renderApp } from '@/test/renderApp';

const NEW_TREATMENT_URL = '/entries/new?type=treatment';
const DOSE_LABEL = 'Dawka: Score 250 EC';
const plot = buildPlot();
const product = buildMyProduct({ registerId: 'score-250-ec' });

async function openEditor({
  url = NEW_TREATMENT_URL,
  records,
  registerProduct = buildRegisterProduct(),
  ...options
} = {}) {
  const app = await renderApp({
    url: '/more',
    records: { plots: [plot], products: [product], ...records },
    ...options,
  });
  await writeProduct(getAccountCache(), registerProduct);
  act(() => router.push(url));
  await runPendingWork();
  return app;
}

async function fillTreatment(dose = '0,2') {
  await pressControl('Sad za domem', 'checkbox');
  await pressControl('Score 250 EC');
  await typeInField(DOSE_LABEL, dose);
}

test('saves a treatment with the offered threat and dose', async () => {
  await openEditor();
  await pressControl('Sad za domem', 'checkbox');
  await pressControl('Score 250 EC');

  await pressControl('parch jabłoni');
  await pressControl('0,2 l/ha');
  await pressControl('Zapisz zabieg');

  expect(getRecords().entries).toMatchObject([
    {
      status: 'done',
      plotIds: [plot.id],
      treatment: {
        productLines: [
          { dose: '0.2', doseUnit: 'l/ha', reason: 'parch jabłoni', permitNo: 'R-100/2014' },
        ],
      },
    },
  ]);
});

test('names the missing plots and products', async () => {
  await openEditor();

  await pressControl('Zapisz zabieg');

  expect(screen.getByText('Wybierz co najmniej jedno pole.')).toBeOnTheScreen();
  expect(screen.getByText('Dodaj co najmniej jeden środek.')).toBeOnTheScreen();
});

test('keeps a malformed dose and shows its error', async () => {
  await openEditor();
  await fillTreatment('1,2,3');

  await pressControl('Zapisz zabieg');

  expect(screen.getByText('Wpisz liczbę, np. 2,5.')).toBeOnTheScreen();
  expect(screen.getByLabelText(DOSE_LABEL)).toHaveDisplayValue('1,2,3');
});

test('warns about a dose above the register while offline', async () => {
  await openEditor();

  await fillTreatment('0,25');

  expect(screen.getByText(/Jabłoń: najwyżej 0,2 l\/ha/)).toBeOnTheScreen();
});

test("words an expired permit by the treatment's date", async () => {
  const registerProduct = buildRegisterProduct({
    permitExpiry: '2020-03-15',
    useByDate: '2021-09-15',
  });
  await openEditor({ url: `${NEW_TREATMENT_URL}&day=2021-05-13`, registerProduct });

  await fillTreatment();

  expect(screen.getByText(/zapasy można zużyć do 15.09.2021/)).toBeOnTheScreen();
});

test('saves a typed interval with the product and shows the earliest harvest', async () => {
  await openEditor({ url: `${NEW_TREATMENT_URL}&day=2026-08-25` });
  await fillTreatment();

  await pressControl('Wpisz karencję');
  await typeInField('Karencja', '14');
  await pressControl('Zapisz');

  expect(screen.getByText('Zbiór najwcześniej 8 września 2026.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Wpisz karencję' })).toBeNull();
});

test('counts once the area of a plot picked with its quarter', async () => {
  await openEditor({
    records: { plots: [plot, buildPlot({ name: 'Gala', areaHa: '1', parentId: plot.id })] },
  });

  await pressControl('Gala', 'checkbox');
  await pressControl('Sad za domem', 'checkbox');

  expect(screen.getByRole('heading', { name: 'Pola · 2,5 ha' })).toBeOnTheScreen();
});

test('totals 40 quarters of 0.25 ha with 5 products', async () => {
  const quarters = Array.from({ length: 40 }, (_item, index) =>
    buildPlot({ name: `K${index}`, areaHa: '0.25', parentId: plot.id }),
  );
  const productLines = ['A', 'B', 'C', 'D', 'E'].map((name) =>
    buildProductLine({ productRef: name, productName: name }),
  );
  const entry = buildTreatment(quarters, { productLines });

  await openEditor({
    url: `/entries/${entry.id}/edit`,
    records: { plots: [plot, ...quarters], entries: [entry] },
  });

  expect(screen.getByRole('heading', { name: 'Pola · 10 ha' })).toBeOnTheScreen();
  expect(screen.getAllByText('2 l')).toHaveLength(5);
});

test('totals a closed space by its volume', async () => {
  const productLines = [buildProductLine({ dose: '5', doseUnit: 'ml/m3' })];
  const entry = buildTreatment([plot], {
    useType: 'closedSpace',
    treatedQuantityUnit: 'm3',
    productLines,
  });
  await openEditor({
    url: `/entries/${entry.id}/edit`,
    records: {
      entries: [entry],
    },
  });

  await typeInField('Wielkość pomieszczenia', '300');

  expect(screen.getByText('1,5 l')).toBeOnTheScreen();
});

test('does not warn about wind of 4.0 m/s', async () => {
  await openEditor();

  await typeInField('Wiatr', '4,0');

  expect(screen.queryByText(/Za silny wiatr/)).toBeNull();
});

test('warns about wind of 4.1 m/s, and saves it', async () => {
  await openEditor();
  await fillTreatment();

  await typeInField('Wiatr', '4,1');
  expect(screen.getByText('Za silny wiatr.')).toBeOnTheScreen();
  await pressControl('Zapisz zabieg');

  expect(getRecords().entries[0].treatment.windMs).toBe('4.1');
});

test('a double tap saves once', async () => {
  await openEditor({ entitlement: { status: 'trial', expiresAt: null } });
  await fillTreatment();
  const saveButton = screen.getByRole('button', { name: 'Zapisz zabieg' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await runPendingWork();

  expect(getRecords().entries).toHaveLength(1);
  expect(getRecords().entitlement.entriesUsed).toBe(1);
});

test('a storage failure leaves the editor open with its values', async () => {
  const { services } = await openEditor();
  await fillTreatment();
  services.keyValueStorage.failAfterWrites(0);

  await pressControl('Zapisz zabieg');

  expect(screen.getByText(/Nie udało się zapisać na tym urządzeniu/)).toBeOnTheScreen();
  expect(screen.getByLabelText(DOSE_LABEL)).toHaveDisplayValue('0,2');
});

describe('at the trial limit', () => {
  async function submitBlockedTreatment() {
    await openEditor({ entitlement: { status: 'trial', expiresAt: null, entriesUsed: 3 } });
    await fillTreatment();
    await pressControl('Zapisz zabieg');
  }

  async function leaveSubscription() {
    act(() => router.canGoBack() && router.back());
    await runPendingWork();
  }

  test('a save opens Subscription and stores nothing', async () => {
    await submitBlockedTreatment();

    expect(screen).toHavePathname('/subscription');
    expect(getRecords().entries).toEqual([]);
  });

  test('returning without a purchase keeps the draft', async () => {
    await submitBlockedTreatment();

    await leaveSubscription();

    expect(screen.getByLabelText(DOSE_LABEL)).toHaveDisplayValue('0,2');
  });

  test('the draft is saved once the account is subscribed', async () => {
    await submitBlockedTreatment();

    await act(() =>
      setEntitlement({ status: 'active', expiresAt: '2099-01-01T00:00:00.000Z', entriesUsed: 3 }),
    );
    await leaveSubscription();

    expect(getRecords().entries).toHaveLength(1);
  });
});

describe('a hobby account', () => {
  const statutoryValues = {
    useType: 'closedSpace',
    treatedQuantity: '300',
    treatedQuantityUnit: 'm3',
    bbchStage: '57',
    windMs: '2',
  };
  const entry = buildTreatment([plot], statutoryValues, { notes: 'Tunel' });
  const options = {
    url: `/entries/${entry.id}/edit`,
    profile: { userType: 'hobby' },
    records: { entries: [entry] },
  };

  test('sees no statutory field', async () => {
    await openEditor(options);

    expect(
      screen.queryByText(/Faza BBCH|Wiatr|Rodzaj zastosowania|Wielkość pomieszczenia/),
    ).toBeNull();
  });

  test('keeps the hidden values through an edit', async () => {
    await openEditor(options);

    await typeInField(DOSE_LABEL, '0,1');
    await pressControl('Zapisz zabieg');

    expect(getRecords().entries[0].treatment).toMatchObject({
      ...statutoryValues,
      productLines: [{ dose: '0.1' }],
    });
  });
});
