import { buildMyProduct, buildProductLine, buildTreatment } from '@/test/factories';
import { buildRegisterProduct } from '@/test/registerFactories';

import {
  buildRegisterLinkedProduct,
  listRecentProducts,
  replaceLabelValues,
  searchMyProducts,
} from './myProducts';

describe('buildRegisterLinkedProduct', () => {
  test('builds a protection product from the register', () => {
    expect(buildRegisterLinkedProduct(buildRegisterProduct(), [], 'new')).toMatchObject({
      id: 'new',
      registerId: 'score-250-ec',
      name: 'Score 250 EC',
      permitNo: 'R-100/2014',
      kind: 'ppp',
    });
  });

  test('links a product that was typed in under the same name', () => {
    const typedProduct = buildMyProduct({ id: 'typed', name: 'score 250 ec', permitNo: null });

    expect(buildRegisterLinkedProduct(buildRegisterProduct(), [typedProduct], 'new')).toMatchObject(
      {
        id: 'typed',
        registerId: 'score-250-ec',
      },
    );
  });

  test('does not link a namesake with another permit number', () => {
    const namesake = buildMyProduct({ id: 'typed', permitNo: 'R-1/2020' });

    expect(buildRegisterLinkedProduct(buildRegisterProduct(), [namesake], 'new').id).toBe('new');
  });
});

describe('listRecentProducts', () => {
  const score = buildMyProduct({ id: 'score', registerId: 'score-250-ec' });
  const delan = buildMyProduct({ id: 'delan' });
  const buildSpray = (productRef) =>
    buildTreatment([], { productLines: [buildProductLine({ productRef })] });

  test('lists each product once, in the order of its latest use', () => {
    const entries = ['delan', 'score-250-ec', 'score', 'delan'].map(buildSpray);

    expect(listRecentProducts(entries, [score, delan])).toEqual([delan, score]);
  });

  test('omits a deleted product', () => {
    expect(listRecentProducts([buildSpray('deleted')], [score])).toEqual([]);
  });
});

describe('replaceLabelValues', () => {
  const product = buildMyProduct({
    labelValues: [
      { crop: 'Jabłoń', phiDays: 14, maxApplications: 3 },
      { crop: 'grusza', phiDays: 7, maxApplications: null },
    ],
  });

  test('replaces the values of the crop under any spelling', () => {
    const values = { crop: 'jabłoń', phiDays: 0, maxApplications: null };

    expect(replaceLabelValues(product, values).labelValues).toEqual([
      { crop: 'grusza', phiDays: 7, maxApplications: null },
      { crop: 'jabłoń', phiDays: 0, maxApplications: null },
    ]);
  });

  test('removes the crop when both values are null', () => {
    const values = { crop: 'jabłoń', phiDays: null, maxApplications: null };

    expect(replaceLabelValues(product, values).labelValues.map(({ crop }) => crop)).toEqual([
      'grusza',
    ]);
  });
});

test('searchMyProducts matches the permit number', () => {
  const products = [buildMyProduct(), buildMyProduct({ name: 'Mocznik', permitNo: null })];

  expect(searchMyProducts(products, '100/2014').map(({ name }) => name)).toEqual(['Score 250 EC']);
});
