import { buildRegisterProduct } from '@/test/registerFactories';

import { checkCrop } from './checkCrop';

const product = buildRegisterProduct();

test('passes a crop among the uses', () => {
  expect(checkCrop(product, ['jabłoń'])).toEqual({ status: 'ok' });
});

test('names only the crops that are not among the uses', () => {
  expect(checkCrop(product, ['jabłoń', 'wiśnia'])).toEqual({
    status: 'warning',
    crops: ['wiśnia'],
  });
});

test('answers unknown for a free-text crop', () => {
  expect(checkCrop(product, ['grządka babci'])).toEqual({ status: 'unknown' });
});

test('answers unknown for a product without uses', () => {
  expect(checkCrop(buildRegisterProduct({ uses: [] }), ['jabłoń'])).toEqual({ status: 'unknown' });
});
