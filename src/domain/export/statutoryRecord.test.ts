import { buildStatutoryRows } from '@/test/buildStatutoryRows';
import {
  buildEntry,
  buildPlot,
  buildProductLine,
  buildTreatedPlot,
  buildTreatment,
} from '@/test/factories';

const PARCEL_ID = '141201_1.0001.1867/2';
const plot = buildPlot();

function buildRows(request) {
  return buildStatutoryRows({ plots: [plot], ...request });
}

function buildSpray(line, detail = {}) {
  return buildTreatment([plot], { productLines: [buildProductLine(line)], ...detail });
}

test('fills every column of a complete treatment', async () => {
  const locatedPlot = buildPlot({ parcelIds: [PARCEL_ID], aidFieldLabel: 'A' });
  const spray = buildTreatment(
    [locatedPlot],
    {
      bbchStage: '07',
      windMs: '1.5',
      contractorName: 'Jan Kowalski',
      productLines: [buildProductLine({ phiDays: 0 })],
    },
    { temperatureC: '-0.5', notes: 'Po deszczu' },
  );

  expect(await buildRows({ entries: [spray] })).toEqual([
    {
      'Lp.': '1',
      'Rodzaj zastosowania': 'powierzchniowe',
      Data: '2027-05-13',
      'Godzina rozpoczęcia': '06:15',
      'Pole / kwatera': 'Sad za domem',
      'Identyfikator działki': '141201_1.0001.1867/2 (A)',
      'Wielkość obszaru': '2.5',
      'Jednostka obszaru': 'ha',
      Uprawa: 'jabłoń',
      'Kod EPPO': 'MABSD',
      'Faza BBCH': '07',
      'Nazwa środka': 'Score 250 EC',
      'Nr zezwolenia': 'R-100/2014',
      Dawka: '0.2',
      'Jednostka dawki': 'l/ha',
      'Przyczyna zabiegu': 'parch jabłoni',
      Wykonawca: 'Jan Kowalski',
      'Temperatura (°C)': '-0.5',
      'Wiatr (m/s)': '1.5',
      'Karencja (dni)': '0',
      Uwagi: 'Po deszczu',
    },
  ]);
});

describe('rows', () => {
  test('a note and a spray of 2 products on 2 plots give 4 rows', async () => {
    const plots = [buildPlot({ name: 'Gala' }), buildPlot({ name: 'Ligol' })];
    const productLines = [buildProductLine(), buildProductLine({ productName: 'Delan 700 WG' })];
    const entries = [buildEntry(), buildTreatment(plots, { productLines })];

    const rows = await buildRows({ entries, plots });

    expect(rows.map((row) => [row['Lp.'], row['Pole / kwatera'], row['Nazwa środka']])).toEqual([
      ['1', 'Gala', 'Score 250 EC'],
      ['2', 'Gala', 'Delan 700 WG'],
      ['3', 'Ligol', 'Score 250 EC'],
      ['4', 'Ligol', 'Delan 700 WG'],
    ]);
  });

  test('40 quarters and 5 products give 200 rows', async () => {
    const plots = Array.from({ length: 40 }, () => buildPlot({ areaHa: '0.25' }));
    const productLines = Array.from({ length: 5 }, () => buildProductLine());

    const rows = await buildRows({ entries: [buildTreatment(plots, { productLines })], plots });

    expect(rows).toHaveLength(200);
  });

  test('planned, cancelled and fertilising treatments are left out', async () => {
    const entries = [
      buildTreatment([plot], {}, { status: 'planned' }),
      buildTreatment([plot], {}, { status: 'cancelled' }),
      buildTreatment([plot], { kind: 'fertilising' }),
    ];

    expect(await buildRows({ entries })).toEqual([]);
  });

  test('both ends of the range are included, oldest first', async () => {
    const entries = ['04-30', '05-01', '05-31', '06-01'].map((day) =>
      buildTreatment([plot], {}, { date: `2027-${day}T10:00:00.000Z` }),
    );

    const rows = await buildRows({ entries, fromDay: '2027-05-01', toDay: '2027-05-31' });

    expect(rows.map((row) => row.Data)).toEqual(['2027-05-01', '2027-05-31']);
  });

  test.each([
    ['2026', []],
    ['2027', ['2027-01-01 00:30']],
  ])('a spray at 00:30 on 1 January 2027 in Warsaw, exported for %s', async (year, expected) => {
    const spray = buildTreatment(
      [plot],
      {},
      { date: '2026-12-31T23:30:00.000Z', utcOffsetMinutes: 60 },
    );

    const rows = await buildRows({
      entries: [spray],
      fromDay: `${year}-01-01`,
      toDay: `${year}-12-31`,
    });

    expect(rows.map((row) => `${row.Data} ${row['Godzina rozpoczęcia']}`)).toEqual(expected);
  });

  test('a chosen quarter includes treatments of its whole plot, but not of a sibling', async () => {
    const gala = buildPlot({ name: 'Gala', parentId: plot.id });
    const ligol = buildPlot({ name: 'Ligol', parentId: plot.id });
    const entries = [buildTreatment([plot]), buildTreatment([gala, ligol])];

    const rows = await buildRows({ entries, plots: [plot, gala, ligol], plotIds: [gala.id] });

    expect(rows.map((row) => row['Pole / kwatera']).sort()).toEqual(['Gala', 'Sad za domem']);
  });

  test('a chosen plot includes treatments of its quarters', async () => {
    const gala = buildPlot({ name: 'Gala', parentId: plot.id });
    const otherPlot = buildPlot({ name: 'Wiśnie' });
    const entries = [buildTreatment([gala, otherPlot])];

    const rows = await buildRows({ entries, plots: [plot, gala, otherPlot], plotIds: [plot.id] });

    expect(rows.map((row) => row['Pole / kwatera'])).toEqual(['Gala']);
  });

  test('a plot and its quarter give one row in a treatment without snapshots', async () => {
    const plots = [plot, buildPlot({ name: 'Gala', parentId: plot.id })];

    const rows = await buildRows({ entries: [buildTreatment(plots, { treatedPlots: [] })], plots });

    expect(rows.map((row) => row['Pole / kwatera'])).toEqual(['Sad za domem']);
  });
});

describe('dose and size', () => {
  test.each([
    ['5', 'g/ha', {}, '0.005 kg/ha'],
    ['150', 'ml/100l', { waterLHa: '500' }, '0.75 l/ha'],
    ['150', 'ml/100l', { waterLHa: null }, '150 ml/100 l'],
    ['0.15', '%', { waterLHa: '500' }, '0.75 l/ha'],
    ['500', 'pcs/ha', {}, '500 szt./ha'],
    ['20', 'ml/100m2', { treatedQuantity: '300', treatedQuantityUnit: 'm2' }, '0.0002 l/m²'],
    ['5', 'g/m3', { treatedQuantity: '300', treatedQuantityUnit: 'm3' }, '0.005 kg/m³'],
    ['200', 'ml/100kg', { treatedQuantity: '1', treatedQuantityUnit: 't' }, '0.2 l/100 kg'],
  ])('%s %s with %j is exported as %s', async (dose, doseUnit, detail, expected) => {
    const [row] = await buildRows({ entries: [buildSpray({ dose, doseUnit }, detail)] });

    expect(`${row.Dawka} ${row['Jednostka dawki']}`).toBe(expected);
  });

  test('herbicide strips export their own area', async () => {
    const treatedPlots = [buildTreatedPlot(plot, { areaHa: '0.8' })];

    const [row] = await buildRows({ entries: [buildSpray({}, { treatedPlots })] });

    expect(row['Wielkość obszaru']).toBe('0.8');
  });

  test('a closed space without a typed size is exported in square metres', async () => {
    const tunnel = buildPlot({ areaHa: '0.03' });
    const entries = [buildTreatment([tunnel], { useType: 'closedSpace' })];

    expect(await buildRows({ entries, plots: [tunnel] })).toMatchObject([
      {
        'Wielkość obszaru': '300',
        'Jednostka obszaru': 'm²',
        Dawka: '0.00002',
        'Jednostka dawki': 'l/m²',
      },
    ]);
  });

  test.each([
    ['with snapshots', {}],
    ['without snapshots', { treatedPlots: [] }],
  ])('seed for two plots %s is split by their areas', async (_name, snapshots) => {
    const plots = [buildPlot({ areaHa: '1' }), buildPlot({ areaHa: '3' })];
    const detail = {
      useType: 'seed',
      treatedQuantity: '800',
      treatedQuantityUnit: 'kg',
      ...snapshots,
    };

    const rows = await buildRows({ entries: [buildTreatment(plots, detail)], plots });

    expect(rows.map((row) => `${row['Wielkość obszaru']} ${row['Jednostka obszaru']}`)).toEqual([
      '200 kg',
      '600 kg',
    ]);
  });
});
