import { randomUUID } from 'node:crypto';

import { act, screen } from 'expo-router/testing-library';

import { pressControl } from '@/test/entryScreens';
import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';
import { serveRegister } from '@/test/fakeRegisterApi';
import { buildRegisterProduct } from '@/test/registerFactories';
import { renderApp } from '@/test/renderApp';

const DOSE_WARNING = /Jabłoń: najwyżej 0,2\sl\/ha/;
const plot = buildPlot();

function buildSpray(lineOverrides, overrides = {}, detail = {}) {
  const productLines = [buildProductLine({ dose: '0.25', ...lineOverrides })];
  return buildTreatment([plot], { productLines, ...detail }, overrides);
}

async function openEntry(entry, { records = {}, path = '' } = {}) {
  await renderApp({
    url: `/entries/${entry.id}${path}`,
    records: { plots: [plot], entries: [entry], ...records },
  });
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('checks a line that refers to the register directly', async () => {
  serveRegister([buildRegisterProduct()]);

  await openEntry(buildSpray({ productRef: 'score-250-ec' }));

  expect(screen.getByText(DOSE_WARNING)).toBeOnTheScreen();
});

test('checks a treatment saved without plot snapshots', async () => {
  serveRegister([buildRegisterProduct()]);

  await openEntry(buildSpray({}, {}, { treatedPlots: [] }));

  expect(screen.getByText(DOSE_WARNING)).toBeOnTheScreen();
});

test('says that nothing was checked for a deleted product while the server is unreachable', async () => {
  serveRegister([]).isReachable = false;

  await openEntry(buildSpray({ productRef: randomUUID() }));

  expect(screen.getByText(/Nie sprawdzono zezwolenia, uprawy ani dawki/)).toBeOnTheScreen();
});

test('words in the future a permit that expires before a planned treatment', async () => {
  serveRegister([buildRegisterProduct({ permitExpiry: '2090-03-15', useByDate: '2090-03-15' })]);

  await openEntry(buildSpray({}, { status: 'planned', date: '2090-05-13T06:00:00.000Z' }));

  expect(screen.getByText('Zezwolenie wygasa przed tym zabiegiem.')).toBeOnTheScreen();
});

test('warns a professional who files a registered product under fertilising', async () => {
  serveRegister([]);
  await openEntry(buildSpray({}), { path: '/edit' });

  await pressControl('Nawożenie', 'radio');

  expect(screen.getByText(/Nawożenie nie trafia do ewidencji/)).toBeOnTheScreen();
});

describe('two sprays of a product limited to one', () => {
  const product = buildMyProduct({ labelValues: [{ crop: 'jabłoń', maxApplications: 1 }] });
  const firstSpray = buildSpray({ productRef: randomUUID() }, { date: '2026-05-01T06:00:00.000Z' });
  const secondSpray = buildSpray({ productRef: product.id }, { date: '2026-05-20T06:00:00.000Z' });
  const records = { products: [product], entries: [firstSpray, secondSpray] };

  test('counts the spray made before the product was deleted and added again', async () => {
    await openEntry(secondSpray, { records });

    expect(screen.getByText('Za dużo zabiegów w sezonie.')).toBeOnTheScreen();
  });

  test('does not count the later spray while the first is edited', async () => {
    await openEntry(firstSpray, { records, path: '/edit' });

    expect(screen.getByText(/zabieg\s1\sz\s1/)).toBeOnTheScreen();
  });
});
