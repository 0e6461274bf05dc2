import * as v from 'valibot';

import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createRequiredDecimalSchema,
  validateWithSchema,
} from './validation';

const schema = v.object({
  lines: v.array(v.object({ dose: createRequiredDecimalSchema({ max: 100 }) })),
});

test.each([
  ['', 'Uzupełnij to pole.'],
  ['1,2,3', 'Wpisz liczbę, np. 2,5.'],
  ['0', 'Wpisz liczbę większą od zera.'],
  ['100,1', 'Wpisz najwyżej 100.'],
  ['0,1234567', 'Za dużo cyfr po przecinku. Limit: 6.'],
])('reports the dose %p under its own field', (dose, expected) => {
  expect(validateWithSchema(schema, { lines: [{ dose }] })).toEqual({
    lines: [{ dose: expected }],
  });
});

test('outputs a typed decimal in its wire form', () => {
  expect(v.parse(schema, { lines: [{ dose: '0,750' }] })).toEqual({ lines: [{ dose: '0.75' }] });
});

test('outputs null for blank optional text', () => {
  expect(v.parse(createOptionalTextSchema(10), '  ')).toBeNull();
});

test('outputs zero for an optional integer typed as 0', () => {
  expect(v.parse(createOptionalIntegerSchema(0, 365), '0')).toBe(0);
});
