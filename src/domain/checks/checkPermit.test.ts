import { buildRegisterProduct } from '@/test/registerFactories';

import { checkPermit } from './checkPermit';

const product = buildRegisterProduct({ permitExpiry: '2027-03-15', useByDate: '2028-09-15' });

test('passes a treatment on the last day of the permit', () => {
  expect(checkPermit(product, '2027-03-15')).toEqual({ status: 'ok' });
});

test('reports the grace period up to the use-by date', () => {
  expect(checkPermit(product, '2028-09-15')).toEqual({
    status: 'warning',
    cause: 'gracePeriod',
    permitExpiry: '2027-03-15',
    useByDate: '2028-09-15',
  });
});

test('reports expiry after the use-by date', () => {
  expect(checkPermit(product, '2028-09-16')).toEqual({
    status: 'warning',
    cause: 'expired',
    lastUseDay: '2028-09-15',
  });
});

test('passes a back-dated treatment with a product that has since expired', () => {
  const expiredProduct = buildRegisterProduct({
    permitExpiry: '2020-06-30',
    useByDate: '2020-06-30',
  });

  expect(checkPermit(expiredProduct, '2020-05-01')).toEqual({ status: 'ok' });
});

test('answers unknown without an expiry date', () => {
  expect(checkPermit(buildRegisterProduct({ permitExpiry: null }), '2027-05-13')).toEqual({
    status: 'unknown',
  });
});

test('warns about a withdrawn product after the last edition that listed it', () => {
  expect(checkPermit(buildRegisterProduct({ isWithdrawn: true }), '2026-10-17')).toEqual({
    status: 'warning',
    cause: 'withdrawn',
  });
});
