import {
  buildEntry,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildPurchase,
  buildTreatment,
} from '@/test/factories';

import { compareEntries } from '../entries';
import { analyzeSeason, listSeasons } from './season';

const orchard = buildPlot({ name: 'Sad', areaHa: '4' });
const gala = buildPlot({ name: 'Gala', areaHa: '1', parentId: orchard.id });
const ligol = buildPlot({ name: 'Ligol', areaHa: '3', parentId: orchard.id });
const score = buildMyProduct({ id: 'score-250-ec' });

function analyzeRecords({ entries = [], purchases = [], products = [score] }) {
  const records = {
    entries: entries.sort(compareEntries),
    purchases: purchases.sort((first, second) => second.date.localeCompare(first.date)),
    plots: [orchard, gala, ligol],
    products,
  };
  return analyzeSeason(records, 2027);
}

function buildHarvest(quantity, unit, overrides = {}) {
  return buildEntry({ type: 'harvest', harvest: { crop: 'jabłoń', quantity, unit }, ...overrides });
}

function getCosts({ plotCosts }) {
  return plotCosts.plots.map((cost) => [
    cost.plot.name,
    `${cost.totalPln}`,
    `${cost.perHectarePln}`,
  ]);
}

describe('spending', () => {
  test('is split by month', () => {
    const purchases = [
      buildPurchase({ date: '2027-03-10', pricePln: '100' }),
      buildPurchase({ date: '2027-05-02', pricePln: '50' }),
    ];

    expect(analyzeRecords({ purchases }).spending.monthlyPln.join()).toBe(
      '0,0,100,0,50,0,0,0,0,0,0,0',
    );
  });

  test('is summed as decimals', () => {
    const purchases = [buildPurchase({ pricePln: '0.1' }), buildPurchase({ pricePln: '0.2' })];

    expect(analyzeRecords({ purchases }).spending.totalPln.toString()).toBe('0.3');
  });

  test('lists the product with the highest total first', () => {
    const purchases = [
      buildPurchase({ pricePln: '60' }),
      buildPurchase({ productRef: 'delan', productName: 'Delan 700 WG', pricePln: '100' }),
      buildPurchase({ pricePln: '60' }),
    ];

    const { products } = analyzeRecords({ purchases }).spending;

    expect(products.map(({ name, totalPln }) => `${name} ${totalPln}`)).toEqual([
      'Score 250 EC 120',
      'Delan 700 WG 100',
    ]);
  });

  test('joins two copies of one register product', () => {
    const products = [
      buildMyProduct({ registerId: 'score' }),
      buildMyProduct({ registerId: 'score' }),
    ];
    const purchases = products.map(({ id }) => buildPurchase({ productRef: id }));

    const { spending } = analyzeRecords({ products, purchases });

    expect(spending.products.map(({ totalPln }) => `${totalPln}`)).toEqual(['200']);
  });

  test('of 31 December belongs to the previous season', () => {
    const { spending, previous } = analyzeRecords({
      purchases: [buildPurchase({ date: '2026-12-31' })],
    });

    expect([`${spending.totalPln}`, `${previous.spending.totalPln}`]).toEqual(['0', '100']);
  });
});

describe('treatment counts', () => {
  test('count one treatment of two quarters once for their plot', () => {
    const { treatmentCounts } = analyzeRecords({ entries: [buildTreatment([gala, ligol])] });

    expect(treatmentCounts).toMatchObject([{ plot: { name: 'Sad' }, count: 1 }]);
  });

  test('count a treatment of the whole plot for each quarter', () => {
    const entries = [buildTreatment([orchard]), buildTreatment([gala])];

    expect(analyzeRecords({ entries }).treatmentCounts[0].quarters).toMatchObject([
      { plot: { name: 'Gala' }, count: 2 },
      { plot: { name: 'Ligol' }, count: 1 },
    ]);
  });

  test('leave out planned treatments', () => {
    const entries = [buildTreatment([orchard], {}, { status: 'planned' })];

    expect(analyzeRecords({ entries }).treatmentCounts).toEqual([]);
  });
});

test('harvests add kilograms and tonnes, and keep boxes apart', () => {
  const entries = [buildHarvest('1.2', 't'), buildHarvest('300', 'kg'), buildHarvest('40', 'box')];

  const { harvests } = analyzeRecords({ entries });

  expect(harvests.map(({ quantity, unit }) => `${quantity} ${unit}`)).toEqual([
    '1500 kg',
    '40 box',
  ]);
});

describe('plot costs', () => {
  test('use the average price weighted by quantity', () => {
    const purchases = [
      buildPurchase({ quantity: '1', pricePln: '200' }),
      buildPurchase({ quantity: '3000', unit: 'ml', pricePln: '300' }),
    ];

    const analytics = analyzeRecords({ purchases, entries: [buildTreatment([ligol])] });

    expect(getCosts(analytics)).toEqual([['Sad', '75', '18.75']]);
  });

  test('use the latest earlier season when nothing was purchased in this one', () => {
    const purchases = [
      buildPurchase({ date: '2025-04-01', pricePln: '50' }),
      buildPurchase({ date: '2026-04-01', pricePln: '100' }),
      buildPurchase({ date: '2028-04-01', pricePln: '900' }),
    ];

    const analytics = analyzeRecords({ purchases, entries: [buildTreatment([orchard])] });

    expect(getCosts(analytics)).toEqual([['Sad', '80', '20']]);
  });

  test('include a treatment without snapshots', () => {
    const entries = [buildTreatment([orchard, gala], { treatedPlots: [] })];

    expect(getCosts(analyzeRecords({ purchases: [buildPurchase()], entries }))).toEqual([
      ['Sad', '80', '20'],
    ]);
  });

  test('include a treatment measured in cubic metres', () => {
    const fumigation = buildTreatment([orchard], {
      treatedQuantity: '500',
      treatedQuantityUnit: 'm3',
      productLines: [buildProductLine({ dose: '2', doseUnit: 'ml/m3' })],
    });

    const analytics = analyzeRecords({ purchases: [buildPurchase()], entries: [fumigation] });

    expect(getCosts(analytics)).toEqual([['Sad', '100', '25']]);
  });

  test('name the products that have no price', () => {
    const { plotCosts } = analyzeRecords({ entries: [buildTreatment([orchard])] });

    expect(plotCosts).toMatchObject({ plots: [], unpricedProductNames: ['Score 250 EC'] });
  });

  test('name the products whose amount is unknown', () => {
    const productLines = [buildProductLine({ doseUnit: 'ml/100l' })];
    const entries = [buildTreatment([orchard], { waterLHa: null, productLines })];

    const { plotCosts } = analyzeRecords({ purchases: [buildPurchase()], entries });

    expect(plotCosts.unmeasuredProductNames).toEqual(['Score 250 EC']);
  });
});

test('listSeasons returns the current year and the years with records', () => {
  const entries = ['2026-05-01', '2026-04-01', '2023-06-01'].map((day) =>
    buildEntry({ date: `${day}T10:00:00.000Z` }),
  );
  const purchases = [buildPurchase({ date: '2024-03-01' })];

  expect(listSeasons({ entries, purchases }, 2027)).toEqual([2027, 2026, 2024, 2023]);
});
