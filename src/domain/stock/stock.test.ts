import fc from 'fast-check';

import {
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildPurchase,
  buildTreatedPlot,
  buildTreatment,
} from '@/test/factories';

import { calculateStock, findShortages } from './stock';
import { EMPTY_USAGE, updateUsage } from './usage';

const plot = buildPlot({ areaHa: '2.5' });
const product = buildMyProduct({ name: 'Agrosar', registerId: 'agrosar-r-12' });

function buildProductPurchase(quantity, unit = 'l') {
  return buildPurchase({ productRef: product.id, quantity, unit });
}

function buildSpray(line, detail = {}, overrides = {}) {
  const productLines = [
    buildProductLine({ productRef: product.id, productName: 'Agrosar', ...line }),
  ];
  return buildTreatment([plot], { productLines, ...detail }, overrides);
}

function getStock(purchases, entries, products = [product]) {
  return formatStock(
    calculateStock(product, { products, purchases }, updateUsage(EMPTY_USAGE, entries, [plot])),
  );
}

function formatStock(stock) {
  return stock.amounts?.map(({ value, measure }) => `${value} ${measure}`).join() ?? stock.status;
}

function getShortages(plan, purchases, entries = []) {
  const usage = updateUsage(EMPTY_USAGE, entries, [plot]);
  return findShortages(plan.treatment, { products: [product], purchases }, usage).map(
    ({ required, available }) => [required.value.toString(), available?.value.toString()],
  );
}

describe('calculateStock', () => {
  test('adds purchases in litres and millilitres', () => {
    expect(getStock([buildProductPurchase('5'), buildProductPurchase('250', 'ml')], [])).toBe(
      '5.25 l',
    );
  });

  test('subtracts each of several identical sprays', () => {
    const sprays = [buildSpray({ dose: '0.2' }), buildSpray({ dose: '0.2' })];

    expect(getStock([buildProductPurchase('5')], sprays)).toBe('4 l');
  });

  test('keeps apart sprays that differ only in their water rate', () => {
    const line = { dose: '100', doseUnit: 'ml/100l' };
    const sprays = [buildSpray(line, { waterLHa: '400' }), buildSpray(line, { waterLHa: '800' })];

    expect(getStock([buildProductPurchase('5')], sprays)).toBe('2 l');
  });

  test('subtracts the treated strips, not the whole quarter', () => {
    const spray = buildSpray(
      { dose: '3' },
      { treatedPlots: [buildTreatedPlot(plot, { areaHa: '0.8' })] },
    );

    expect(getStock([buildProductPurchase('5')], [spray])).toBe('2.6 l');
  });

  test('subtracts 86.3 g for 5 g/ha on 17.26 ha', () => {
    const treatedPlots = [buildTreatedPlot(plot, { areaHa: '17.26' })];
    const spray = buildSpray({ dose: '5', doseUnit: 'g/ha' }, { treatedPlots });

    expect(getStock([buildProductPurchase('100', 'g')], [spray])).toBe('0.0137 kg');
  });

  test.each(['planned', 'cancelled'])('ignores a %s treatment', (status) => {
    expect(getStock([buildProductPurchase('5')], [buildSpray({}, {}, { status })])).toBe('5 l');
  });

  test('counts a treatment that refers to the register id', () => {
    const spray = buildSpray({ productRef: 'agrosar-r-12', dose: '1' });

    expect(getStock([buildProductPurchase('5')], [spray])).toBe('2.5 l');
  });

  test('counts a treatment that refers to a copy of the register product', () => {
    const copy = buildMyProduct({ registerId: 'agrosar-r-12' });
    const spray = buildSpray({ productRef: copy.id, dose: '1' });

    expect(getStock([buildProductPurchase('5')], [spray], [product, copy])).toBe('2.5 l');
  });

  test('takes the area of a treatment without snapshots from its plots', () => {
    const spray = buildSpray({ dose: '1' }, { treatedPlots: [] });

    expect(getStock([buildProductPurchase('5')], [spray])).toBe('2.5 l');
  });

  test('subtracts a concentration in % in the purchased measure', () => {
    const spray = buildSpray({ dose: '0.2', doseUnit: '%' });

    expect(getStock([buildProductPurchase('5', 'kg')], [spray])).toBe('2.5 kg');
  });

  test('reports missing purchases instead of a negative amount', () => {
    expect(getStock([buildProductPurchase('1')], [buildSpray({ dose: '1' })])).toBe(
      'missingPurchases',
    );
  });

  test('is unknown when a concentration has no water rate', () => {
    const spray = buildSpray({ doseUnit: 'ml/100l' }, { waterLHa: null });

    expect(getStock([buildProductPurchase('5')], [spray])).toBe('unknown');
  });

  test('is unknown when litres were used and kilograms purchased', () => {
    expect(getStock([buildProductPurchase('5', 'kg')], [buildSpray({})])).toBe('unknown');
  });

  test('is untracked without purchases and treatments', () => {
    expect(getStock([], [])).toBe('untracked');
  });
});

describe('findShortages', () => {
  const plan = buildSpray({ dose: '1' }, {}, { status: 'planned' });

  test('returns the required and the available amount', () => {
    expect(getShortages(plan, [buildProductPurchase('2')])).toEqual([['2.5', '2']]);
  });

  test('returns nothing when the stock is exactly enough', () => {
    expect(getShortages(plan, [buildProductPurchase('2.5')])).toEqual([]);
  });

  test('returns nothing for a product that was never purchased', () => {
    expect(getShortages(plan, [])).toEqual([]);
  });

  test('has no available amount when more was used than purchased', () => {
    const shortages = getShortages(plan, [buildProductPurchase('1')], [buildSpray({ dose: '1' })]);

    expect(shortages).toEqual([['2.5', undefined]]);
  });
});

test('updating the usage gives the same stock as computing it from the start', () => {
  const sprays = ['0.1', '3', '0.007'].flatMap((dose) => [
    buildSpray({ dose }),
    buildSpray({ dose }, { treatedPlots: [] }),
  ]);
  const purchases = [buildProductPurchase('100')];

  fc.assert(
    fc.property(fc.shuffledSubarray(sprays), fc.shuffledSubarray(sprays), (previous, next) => {
      const usage = updateUsage(
        updateUsage(EMPTY_USAGE, previous, [{ ...plot, areaHa: '4' }]),
        next,
        [plot],
      );

      expect(formatStock(calculateStock(product, { products: [product], purchases }, usage))).toBe(
        getStock(purchases, next),
      );
    }),
  );
});
