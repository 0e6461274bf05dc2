import * as v from 'valibot';

import { validateWithSchema } from '@/src/core/validation';

import { createProductSchema } from './productForm';

const VALUES = { kind: 'ppp', name: ' Siarkol ', permitNo: '', notes: '', labelValues: [] };
const APPLE_ROW = { crop: 'jabłoń', phiDays: '14', maxApplications: '' };

function validateProduct(changes, takenNames = []) {
  return validateWithSchema(createProductSchema(takenNames), { ...VALUES, ...changes });
}

test('outputs trimmed text, numbers, and null for blank fields', () => {
  expect(v.parse(createProductSchema([]), { ...VALUES, labelValues: [APPLE_ROW] })).toEqual({
    kind: 'ppp',
    name: 'Siarkol',
    permitNo: null,
    notes: null,
    labelValues: [{ crop: 'jabłoń', phiDays: 14, maxApplications: null }],
  });
});

test('rejects a name that is taken in another case', () => {
  expect(validateProduct({}, ['SIARKOL'])).toEqual({ name: 'Masz już środek o tej nazwie.' });
});

test('accepts an interval of 0 days', () => {
  expect(validateProduct({ labelValues: [{ ...APPLE_ROW, phiDays: '0' }] })).toEqual({});
});

test('rejects a fractional interval', () => {
  expect(validateProduct({ labelValues: [{ ...APPLE_ROW, phiDays: '1,5' }] })).toEqual({
    labelValues: [{ phiDays: 'Wpisz liczbę całkowitą, np. 14.' }],
  });
});

test('rejects a crop without any value', () => {
  expect(validateProduct({ labelValues: [{ ...APPLE_ROW, phiDays: '' }] })).toEqual({
    labelValues: [{ phiDays: 'Wpisz karencję albo liczbę zabiegów.' }],
  });
});

test('rejects the second row of one crop', () => {
  expect(validateProduct({ labelValues: [APPLE_ROW, { ...APPLE_ROW, crop: 'Jabłoń' }] })).toEqual({
    labelValues: [undefined, 'Ta uprawa jest już na liście.'],
  });
});
