import { formatDecimal, formatDecimalInput, formatMoney, parseDecimalInput } from './decimal';

test.each([
  ['0,75', '0.75'],
  ['0.75', '0.75'],
  ['1 234,50', '1234.5'],
  ['1\u00a0234,50', '1234.5'],
  [' ,5 ', '0.5'],
  ['2,', '2'],
  ['-3,5', '-3.5'],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimalInput(text)?.toString()).toBe(expected);
});

test.each(['1,2,3', '1.234,5', '1 5', '1e3', '0x10', 'NaN', '-', ''])('rejects %p', (text) => {
  expect(parseDecimalInput(text)).toBeNull();
});

test.each([
  ['1.0754', '1,075'],
  ['1000', '1000'],
  ['12480.5', '12\u00a0480,5'],
  ['0.00004', '0,00004'],
  ['0.0014', '0,0014'],
  ['0', '0'],
])('displays %p as %p in Polish', (value, expected) => {
  expect(formatDecimal(value, 'pl')).toBe(expected);
});

test('keeps every digit in the text of a form field', () => {
  expect(formatDecimalInput('0.0000001', 'pl')).toBe('0,0000001');
});

test.each([
  ['1234.5', '1\u00a0234,50\u00a0zł'],
  ['150', '150\u00a0zł'],
])('displays %p PLN as %p', (value, expected) => {
  expect(formatMoney(value, 'pl')).toBe(expected);
});
