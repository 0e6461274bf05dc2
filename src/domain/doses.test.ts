import { calculateTotalAmount, getTreatmentExtent, normalizeDose, scaleAmount } from './doses';

test.each([
  ['5', 'g/ha', '0.005'],
  ['150', 'ml/100l', '0.75'],
  ['0.1', '%', '0.5'],
  ['20', 'ml/100m2', '2'],
])('converts %s %s at 500 l/ha to %s per hectare', (dose, doseUnit, expected) => {
  expect(normalizeDose({ dose, doseUnit }, '500').value.toString()).toBe(expected);
});

test('has no total for a concentration without a water rate', () => {
  expect(calculateTotalAmount({ dose: '150', doseUnit: 'ml/100l' }, { areaHa: '1' })).toBeNull();
});

test('expresses a total below one kilogram in grams', () => {
  const amount = calculateTotalAmount({ dose: '5', doseUnit: 'g/ha' }, { areaHa: '17.26' });

  const { value, unit } = scaleAmount(amount);

  expect(`${value} ${unit}`).toBe('86.3 g');
});

test('totals a seed dressing over the tonnes of seed', () => {
  const extent = getTreatmentExtent({
    treatedPlots: [],
    treatedQuantity: '2',
    treatedQuantityUnit: 't',
  });

  const amount = calculateTotalAmount({ dose: '200', doseUnit: 'ml/100kg' }, extent);

  expect(amount.value.toString()).toBe('4');
});

test.each([
  ['Miedzian 50 WP', 'kg'],
  ['Score 250 EC', 'l'],
  ['Saletra', 'lOrKg'],
])('measures a percentage of %s in %s', (productName, expected) => {
  expect(normalizeDose({ dose: '0.3', doseUnit: '%', productName }).measure).toBe(expected);
});
