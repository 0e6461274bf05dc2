import { buildMyProduct } from '@/test/factories';
import { buildRegisterProduct, buildRegisterUse } from '@/test/registerFactories';

import { findPhiDays } from './labelValues';

const registerProduct = buildRegisterProduct({
  uses: [buildRegisterUse({ phiDays: 14 }), buildRegisterUse({ crop: 'grusza', phiDays: 21 })],
});

test("the user's interval wins over the register's, even when it is zero", () => {
  const product = buildMyProduct({
    labelValues: [{ crop: 'jabłoń', phiDays: 0, maxApplications: null }],
  });

  expect(findPhiDays({ product, registerProduct }, ['jabłoń'])).toBe(0);
});

test('several crops take the longest interval', () => {
  expect(findPhiDays({ product: null, registerProduct }, ['jabłoń', 'grusza'])).toBe(21);
});

test('one crop without an interval makes it unknown', () => {
  expect(findPhiDays({ product: null, registerProduct }, ['jabłoń', 'wiśnia'])).toBeNull();
});

describe('intervals that differ by threat', () => {
  const uses = [
    buildRegisterUse({ threat: 'owocówka jabłkóweczka', phiDays: 28 }),
    buildRegisterUse({ threat: 'mszyce', phiDays: 14 }),
    buildRegisterUse({ threat: 'bawełnica korówka', phiDays: null }),
  ];

  test.each([
    ['mszyce', 14],
    ['bawełnica korówka', null],
    [null, null],
  ])('the reason %p takes %p', (reason, expectedDays) => {
    const sources = { product: null, registerProduct: buildRegisterProduct({ uses }), reason };

    expect(findPhiDays(sources, ['jabłoń'])).toBe(expectedDays);
  });
});
