import { getFormatter } from '@/src/core/formatter';
import { buildMyProduct, buildProductLine } from '@/test/factories';

import { addLine, changeThreat, removeLine } from './lineChanges';

const formatter = getFormatter('pl');
const BLANK_VALUES = { kind: 'protection', threatId: null, threatName: null, productLines: [] };
const scabLine = buildProductLine({ reason: 'parch jabłoni' });
const aphidLine = buildProductLine({ reason: 'mszyce' });

test('a product used before brings its dose, unit and reason', () => {
  const lastUse = { line: buildProductLine({ dose: '37.5', doseUnit: 'ml/100l' }) };

  expect(addLine(BLANK_VALUES, buildMyProduct(), lastUse, formatter).productLines).toMatchObject([
    { dose: '37,5', doseUnit: 'ml/100l', reason: 'parch jabłoni' },
  ]);
});

test('a new solid product starts with no dose, in kg/ha', () => {
  expect(
    addLine(BLANK_VALUES, buildMyProduct({ name: 'Delan 700 WG' }), null, formatter).productLines,
  ).toMatchObject([{ dose: '', doseUnit: 'kg/ha' }]);
});

test('a fertiliser as the first product makes it a fertilising treatment', () => {
  expect(addLine(BLANK_VALUES, buildMyProduct({ kind: 'fertiliser' }), null, formatter).kind).toBe(
    'fertilising',
  );
});

test('a plant protection product makes a fertilising treatment a protection one', () => {
  const values = { ...BLANK_VALUES, kind: 'fertilising', productLines: [buildProductLine()] };

  expect(addLine(values, buildMyProduct(), null, formatter).kind).toBe('protection');
});

test('a new threat replaces only the reasons that followed the previous one', () => {
  const { productLines } = changeThreat(
    { ...BLANK_VALUES, productLines: [scabLine, aphidLine] },
    null,
    'mączniak',
  );

  expect(productLines.map(({ reason }) => reason)).toEqual(['mączniak', 'mszyce']);
});

test('removing the only line against the threat clears the threat', () => {
  const values = {
    threatId: 'apple-scab',
    threatName: 'parch jabłoni',
    productLines: [scabLine, aphidLine],
  };

  expect(removeLine(values, scabLine.id)).toEqual({
    productLines: [aphidLine],
    threatId: null,
    threatName: null,
  });
});
