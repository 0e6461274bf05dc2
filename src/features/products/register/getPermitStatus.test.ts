import { buildRegisterProduct } from '@/test/registerFactories';

import { getPermitStatus } from './getPermitStatus';

const PRODUCT = buildRegisterProduct({ permitExpiry: '2027-03-15', useByDate: '2028-03-15' });

test.each([
  ['2027-03-15', { state: 'valid', day: '2027-03-15' }],
  ['2027-03-16', { state: 'useUp', day: '2028-03-15' }],
  ['2028-03-15', { state: 'useUp', day: '2028-03-15' }],
  ['2028-03-16', { state: 'expired', day: '2027-03-15' }],
])('on %s returns %j', (today, expectedStatus) => {
  expect(getPermitStatus(PRODUCT, today)).toEqual(expectedStatus);
});

test('reports a withdrawal before the permit expires', () => {
  expect(getPermitStatus({ ...PRODUCT, isWithdrawn: true }, '2027-01-01')).toEqual({
    state: 'withdrawn',
  });
});

test('is unknown without an expiry date', () => {
  expect(getPermitStatus({ ...PRODUCT, permitExpiry: null }, '2027-01-01')).toEqual({
    state: 'unknown',
  });
});
